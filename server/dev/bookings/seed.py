from datetime import UTC, datetime

from sqlalchemy.dialects.postgresql import insert

from dev.bookings.payments import APPROVED_CARD_NUMBER, CardEntry, FakePaymentProcessor
from dev.provider_profiles import PROVIDER_PROFILES
from dev.randomness import sample_boolean
from dev.sample_account import SAMPLE_EMAIL
from farewing.auth.users import get_or_create_user
from farewing.bookings.models import PriceCheck
from farewing.context import Context
from farewing.payments.cards import save_card

CHECKS_PER_PROVIDER = 60
# The smaller sites get no checks, to show a provider with too few quotes.
MIN_INVENTORY_SHARE = 0.4


def seed_sample_card(context: Context) -> None:
    with context.database.begin() as session:
        user = get_or_create_user(session, SAMPLE_EMAIL)
    entry = CardEntry(
        number=APPROVED_CARD_NUMBER,
        exp_month=8,
        exp_year=datetime.now(UTC).year + 2,
        security_code="123",
        holder_name="Maya Okafor",
    )
    save_card(context, user.id, FakePaymentProcessor(context.settings).tokenize_card(entry))


def seed_price_checks(context: Context) -> None:
    rows = [
        {
            "offer_id": f"sample.{profile.code}.{index}",
            "provider_code": profile.code,
            "has_held": sample_boolean(
                0.97 if profile.bookable_in_app else 0.85, "held", profile.code, index
            ),
            "checked_at": datetime.now(UTC),
        }
        for profile in PROVIDER_PROFILES
        if profile.inventory_share >= MIN_INVENTORY_SHARE
        for index in range(CHECKS_PER_PROVIDER)
    ]
    with context.database.begin() as session:
        session.execute(insert(PriceCheck).on_conflict_do_nothing(), rows)
