"""Validates a booking request and stores it as a pending checkout."""

import uuid
from datetime import UTC, datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from farewing.accounts.models import Traveller
from farewing.accounts.travellers import decrypt_passport_no, get_owned_traveller, summarize_traveller
from farewing.auth.models import User
from farewing.auth.users import lock_user
from farewing.bookings.models import Checkout, StoredQuote
from farewing.bookings.processing import PROCESS_TASK_NAME
from farewing.bookings.quotes import require_quote
from farewing.bookings.requirements import build_requirements, find_traveller_errors
from farewing.bookings.schemas import BookingRequest, PriceBreakdown, TravellerRequirements
from farewing.bookings.segments import build_item_key
from farewing.context import Context
from farewing.encryption import encrypt_text
from farewing.errors import ConflictError, InvalidInputError
from farewing.payments.cards import describe_card, require_card
from farewing.payments.processor import get_payment_processor
from farewing.providers.bookings import ReservationRequest, ReservationTraveller
from farewing.search.snapshots import ReferencedOffer
from farewing.trips.models import Booking


def submit_booking(
    context: Context, user_id: uuid.UUID, idempotency_key: str, request: BookingRequest
) -> uuid.UUID:
    """Return the id of the booking. A key or a quote that already has a booking returns that one."""
    get_payment_processor(context)
    with context.database.begin() as session:
        # Serializes a user's submissions with each other, and with the removal of a card or the account.
        user = lock_user(session, user_id)
        if submitted := find_submitted_checkout(session, user_id, idempotency_key, request.quote_id):
            return submitted.id
        checkout = build_checkout(context, session, user, request)
        checkout.idempotency_key = idempotency_key
        reject_concurrent_duplicate(session, checkout)
        session.add_all([checkout, build_pending_booking(checkout)])
    context.adapters.task_queue.enqueue_task(PROCESS_TASK_NAME, str(checkout.id))
    return checkout.id


def find_submitted_checkout(
    session: Session, user_id: uuid.UUID, idempotency_key: str, quote_id: uuid.UUID
) -> Checkout | None:
    checkouts = select(Checkout).filter_by(user_id=user_id)
    checkout = session.scalar(checkouts.filter_by(idempotency_key=idempotency_key))
    if checkout is None:
        return session.scalar(checkouts.filter_by(quote_id=quote_id))
    # A client may quote the offer again before it retries.
    quote = session.get(StoredQuote, quote_id)
    if quote and quote.offer_id != checkout.read_snapshot().offer.id:
        raise InvalidInputError({"Idempotency-Key": "This key was already used for another offer."})
    return checkout


def reject_concurrent_duplicate(session: Session, checkout: Checkout) -> None:
    """Covers a second submission under a new key, as after the app was closed during the first."""
    if session.scalar(
        select(Checkout.id).filter_by(user_id=checkout.user_id, item_key=checkout.item_key, status="pending")
    ):
        raise ConflictError(
            "We're already booking this for you, and will tell you when it's done.",
            code="booking_in_progress",
        )


def build_checkout(context: Context, session: Session, user: User, request: BookingRequest) -> Checkout:
    now = datetime.now(UTC)
    quote = require_quote(session, user.id, request.quote_id)
    offer = ReferencedOffer.model_validate(quote.offer)
    snapshot = offer.snapshot
    price = PriceBreakdown.model_validate(quote.price)
    if not snapshot.offer.bookable_in_app:
        raise ConflictError(f"This offer is booked on {snapshot.provider_name}'s site.", code="hand_off_only")
    if quote.expires_at <= now:
        raise ConflictError("This price needs checking again before you pay.", code="quote_expired")
    if request.confirmed_total != price.total:
        raise ConflictError("The price has changed. Confirm the new price to book.", code="price_changed")

    card = require_card(session, user.id, request.card_id)
    if describe_card(card, user).is_expired:
        raise InvalidInputError({"cardId": "This card has expired. Choose another one."})
    travellers = [
        get_owned_traveller(session, user.id, traveller_id) for traveller_id in request.traveller_ids
    ]
    reservation = ReservationRequest(
        reference=offer.provider_reference,
        query=snapshot.query,
        price=price.card_amount,
        currency=price.currency,
        travellers=build_reservation_travellers(context, build_requirements(snapshot), travellers),
        contact_email=request.contact.email,
        contact_phone=request.contact.phone,
    )
    return Checkout(
        id=uuid.uuid4(),
        user_id=user.id,
        quote_id=quote.id,
        item_key=build_item_key(snapshot),
        provider_code=snapshot.offer.provider_code,
        snapshot=snapshot.model_dump(mode="json"),
        price=quote.price,
        traveller_names=[f"{traveller.first_name} {traveller.last_name}" for traveller in travellers],
        contact=request.contact.model_dump(mode="json"),
        encrypted_reservation=encrypt_text(context.settings, reservation.model_dump_json()),
        card_id=card.id,
        card_brand=card.brand,
        card_last4=card.last4,
        status="pending",
        step="authorize",
        due_at=now,
        created_at=now,
    )


def build_reservation_travellers(
    context: Context, requirements: TravellerRequirements, travellers: list[Traveller]
) -> list[ReservationTraveller]:
    """Raise InvalidInputError unless `travellers` meet `requirements`."""
    summaries = [summarize_traveller(context, traveller) for traveller in travellers]
    if field_errors := find_traveller_errors(requirements, summaries):
        raise InvalidInputError(field_errors)
    needs_passport = requirements.passport_valid_through is not None
    return [
        ReservationTraveller(
            role=slot.role,
            first_name=traveller.first_name,
            last_name=traveller.last_name,
            birth_date=traveller.birth_date,
            nationality=traveller.nationality,
            passport_no=decrypt_passport_no(context, traveller) if needs_passport else None,
            passport_expiry=traveller.passport_expiry if needs_passport else None,
        )
        for slot, traveller in zip(requirements.slots, travellers, strict=True)
    ]


def build_pending_booking(checkout: Checkout) -> Booking:
    snapshot, price = checkout.read_snapshot(), checkout.read_price()
    return Booking(
        id=checkout.id,
        user_id=checkout.user_id,
        kind=snapshot.offer.kind,
        source="inApp",
        status="pending",
        provider_name=snapshot.provider_name,
        amount=price.total,
        currency=price.currency,
    )
