"""Reads in-app bookings for their owner."""

import uuid

from sqlalchemy import select
from sqlalchemy.orm import Session

from farewing.bookings.models import Checkout
from farewing.bookings.price_watch import find_watch_state
from farewing.bookings.schemas import Contact, InAppBooking
from farewing.bookings.transitions import fail_checkout, has_timed_out
from farewing.context import Context
from farewing.errors import NotFoundError
from farewing.trips.models import Booking


def load_booking(context: Context, user_id: uuid.UUID, booking_id: uuid.UUID) -> InAppBooking:
    """A read also applies the timeout, so that the user gets an answer even when no worker is running."""
    with context.database() as session:
        checkout = session.scalar(select(Checkout).filter_by(id=booking_id, user_id=user_id))
        if checkout is None:
            raise NotFoundError("We can't find this booking.")
        if not has_timed_out(checkout):
            return describe_checkout(session, checkout)
    fail_checkout(context, checkout, "timedOut")
    return load_booking(context, user_id, booking_id)


def list_pending_bookings(context: Context, user_id: uuid.UUID) -> list[InAppBooking]:
    statement = select(Checkout).filter_by(user_id=user_id, status="pending").order_by(Checkout.created_at)
    with context.database() as session:
        checkouts = session.scalars(statement).all()
        return [describe_checkout(session, checkout) for checkout in checkouts if not has_timed_out(checkout)]


def describe_checkout(session: Session, checkout: Checkout) -> InAppBooking:
    is_paid = checkout.status in ("confirmed", "cancelled")
    return InAppBooking(
        id=checkout.id,
        quote_id=checkout.quote_id,
        status=checkout.status,
        failure_reason=checkout.failure_reason,
        confirmation_code=checkout.confirmation_code if is_paid else None,
        trip_id=session.scalar(select(Booking.trip_id).filter_by(id=checkout.id)) if is_paid else None,
        snapshot=checkout.read_snapshot(),
        price=checkout.read_price(),
        refund_amount=checkout.refund_amount,
        traveller_names=checkout.traveller_names,
        contact=Contact.model_validate(checkout.contact),
        card_brand=checkout.card_brand,
        card_last4=checkout.card_last4,
        price_watch=find_watch_state(session, checkout) if is_paid else None,
    )
