"""A provider's notice that it has cancelled a confirmed booking."""

import uuid
from datetime import UTC, datetime

from sqlalchemy import select
from sqlalchemy.orm import Session, selectinload

from farewing.bookings.messages import build_status_notification
from farewing.bookings.models import Checkout
from farewing.bookings.processing import PROCESS_TASK_NAME
from farewing.bookings.schemas import CancellationNotice
from farewing.context import Context
from farewing.errors import ConflictError, InvalidInputError, NotFoundError
from farewing.notifications.service import create_notification
from farewing.trips.changes import change_trips
from farewing.trips.grouping import refresh_trip
from farewing.trips.models import Booking


def apply_cancellation(context: Context, provider_code: str, notice: CancellationNotice) -> None:
    """A notice for a booking that is already cancelled or has failed changes nothing."""
    with context.database() as session:
        user_id = require_provider_checkout(session, provider_code, notice.booking_id).user_id
    with change_trips(context, user_id) as session:
        checkout = require_provider_checkout(session, provider_code, notice.booking_id)
        if checkout.status == "pending":
            raise ConflictError("The booking is still pending. Repeat the notice later.")
        if checkout.status != "confirmed":
            return
        card_amount = checkout.read_price().card_amount
        if notice.refund_amount > card_amount:
            raise InvalidInputError({"refundAmount": f"refundAmount exceeds the charge of {card_amount}."})
        checkout.status = "cancelled"
        checkout.refund_amount = notice.refund_amount.quantize(card_amount)
        if checkout.refund_amount:
            checkout.step = "refund"
            checkout.due_at = datetime.now(UTC)
        cancel_trip_booking(session, checkout.id)
        create_notification(context, session, build_status_notification(checkout))
    context.adapters.task_queue.enqueue_task(PROCESS_TASK_NAME, str(checkout.id))


def require_provider_checkout(session: Session, provider_code: str, booking_id: uuid.UUID) -> Checkout:
    checkout = session.scalar(select(Checkout).filter_by(id=booking_id, provider_code=provider_code))
    if checkout is None:
        raise NotFoundError("This provider has no booking with that bookingId.")
    return checkout


def cancel_trip_booking(session: Session, booking_id: uuid.UUID) -> None:
    """Cancel by id, because another provider may use the same confirmation code."""
    booking = session.get(Booking, booking_id, options=[selectinload(Booking.segments)])
    if booking is None:
        return
    booking.status = "cancelled"
    for segment in booking.segments:
        segment.is_cancelled = True
        # A confirmation e-mail that is imported later is older than this, so it cannot undo the cancellation.
        segment.issued_at = datetime.now(UTC)
    refresh_trip(session, booking.segments[0].trip_id)
