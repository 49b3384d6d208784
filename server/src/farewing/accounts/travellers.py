"""Saved travellers. Only `load_traveller` returns a whole passport number."""

import uuid
from datetime import UTC, datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from farewing.accounts.countries import get_country_names
from farewing.accounts.models import Traveller
from farewing.accounts.schemas import TravellerDetail, TravellerInput, TravellerSummary
from farewing.auth.users import lock_user
from farewing.context import Context
from farewing.encryption import decrypt_text, encrypt_text
from farewing.errors import ConflictError, InvalidInputError, NotFoundError

MAX_TRAVELLER_COUNT = 20
MAX_PASSPORT_VALIDITY_YEARS = 20


def list_travellers(context: Context, user_id: uuid.UUID) -> list[TravellerSummary]:
    with context.database() as session:
        return [summarize_traveller(context, traveller) for traveller in select_travellers(session, user_id)]


def load_traveller(context: Context, user_id: uuid.UUID, traveller_id: uuid.UUID) -> TravellerDetail:
    with context.database() as session:
        traveller = get_owned_traveller(session, user_id, traveller_id)
    summary = summarize_traveller(context, traveller)
    return TravellerDetail(**dict(summary), passport_no=decrypt_passport_no(context, traveller))


def create_traveller(context: Context, user_id: uuid.UUID, details: TravellerInput) -> TravellerSummary:
    validate_passport(details)
    with context.database.begin() as session:
        lock_user(session, user_id)
        others = select_travellers(session, user_id)
        reject_duplicate(details, others)
        if len(others) >= MAX_TRAVELLER_COUNT:
            raise ConflictError(
                f"You can save up to {MAX_TRAVELLER_COUNT} travellers. Remove one to add another.",
                code="traveller_limit",
            )
        traveller = Traveller(id=uuid.uuid4(), user_id=user_id)
        write_details(context, traveller, details)
        session.add(traveller)
    return summarize_traveller(context, traveller)


def update_traveller(
    context: Context, user_id: uuid.UUID, traveller_id: uuid.UUID, details: TravellerInput
) -> TravellerSummary:
    validate_passport(details)
    with context.database.begin() as session:
        lock_user(session, user_id)
        traveller = get_owned_traveller(session, user_id, traveller_id)
        reject_duplicate(
            details, [other for other in select_travellers(session, user_id) if other is not traveller]
        )
        write_details(context, traveller, details)
    return summarize_traveller(context, traveller)


def delete_traveller(context: Context, user_id: uuid.UUID, traveller_id: uuid.UUID) -> None:
    with context.database.begin() as session:
        lock_user(session, user_id)
        session.delete(get_owned_traveller(session, user_id, traveller_id))


def select_travellers(session: Session, user_id: uuid.UUID) -> list[Traveller]:
    return list(session.scalars(select(Traveller).filter_by(user_id=user_id).order_by(Traveller.created_at)))


def get_owned_traveller(session: Session, user_id: uuid.UUID, traveller_id: uuid.UUID) -> Traveller:
    traveller = session.scalar(select(Traveller).filter_by(id=traveller_id, user_id=user_id))
    if traveller is None:
        raise NotFoundError("This traveller is no longer saved.")
    return traveller


def validate_passport(details: TravellerInput) -> None:
    """An expired passport is accepted, so that the traveller's other details can still be edited."""
    expiry = details.passport_expiry
    if details.passport_no and not expiry:
        raise InvalidInputError({"passportExpiry": "Add the passport's expiry date."})
    if expiry and not details.passport_no:
        raise InvalidInputError({"passportNo": "Add the passport number, or clear the expiry date."})
    max_year = datetime.now(UTC).year + MAX_PASSPORT_VALIDITY_YEARS
    if expiry and (expiry <= details.birth_date or expiry.year > max_year):
        raise InvalidInputError({"passportExpiry": "Check the year of the expiry date."})


def build_identity_key(person: Traveller | TravellerInput) -> str:
    return f"{person.first_name} {person.last_name} {person.birth_date}".casefold()


def reject_duplicate(details: TravellerInput, others: list[Traveller]) -> None:
    if build_identity_key(details) in map(build_identity_key, others):
        raise ConflictError(
            f"{details.first_name} {details.last_name} is already saved.", code="duplicate_traveller"
        )


def write_details(context: Context, traveller: Traveller, details: TravellerInput) -> None:
    traveller.first_name = details.first_name
    traveller.last_name = details.last_name
    traveller.birth_date = details.birth_date
    traveller.nationality = details.nationality
    traveller.encrypted_passport_no = details.passport_no and encrypt_text(
        context.settings, details.passport_no
    )
    traveller.passport_expiry = details.passport_expiry


def decrypt_passport_no(context: Context, traveller: Traveller) -> str | None:
    return traveller.encrypted_passport_no and decrypt_text(context.settings, traveller.encrypted_passport_no)


def summarize_traveller(context: Context, traveller: Traveller) -> TravellerSummary:
    passport_no = decrypt_passport_no(context, traveller)
    return TravellerSummary(
        id=traveller.id,
        first_name=traveller.first_name,
        last_name=traveller.last_name,
        birth_date=traveller.birth_date,
        nationality=traveller.nationality,
        nationality_name=get_country_names()[traveller.nationality],
        passport_last4=passport_no and passport_no[-4:],
        passport_expiry=traveller.passport_expiry,
    )
