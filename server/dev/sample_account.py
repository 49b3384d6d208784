from datetime import UTC, date, datetime

from farewing.accounts.schemas import TravellerInput
from farewing.accounts.travellers import create_traveller, list_travellers
from farewing.auth.users import get_or_create_user
from farewing.context import Context

SAMPLE_EMAIL = "maya@example.com"


def build_sample_travellers() -> list[TravellerInput]:
    return [
        TravellerInput(
            first_name="Maya",
            last_name="Okafor",
            birth_date=date(1991, 4, 18),
            nationality="US",
            passport_no="A00004417",
            passport_expiry=date(datetime.now(UTC).year + 4, 5, 20),
        ),
        TravellerInput(
            first_name="Jonah", last_name="Okafor", birth_date=date(1989, 11, 2), nationality="US"
        ),
    ]


def seed_sample_account(context: Context) -> None:
    with context.database.begin() as session:
        user = get_or_create_user(session, SAMPLE_EMAIL)
        user.display_name = user.display_name or "Maya Okafor"
    if not list_travellers(context, user.id):
        for details in build_sample_travellers():
            create_traveller(context, user.id, details)
