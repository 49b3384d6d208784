"""The state changes of a checkout.

Each takes the checkout as its caller last read it, and changes nothing if the stored step differs. Of two
workers that hold the same checkout, or a worker and the timeout, only the first therefore has an effect.
"""

import uuid
from datetime import UTC, datetime, timedelta

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from farewing.auth.users import serialize_user_changes
from farewing.bookings.messages import build_status_notification
from farewing.bookings.models import Checkout, CheckoutStep
from farewing.bookings.price_watch import start_price_watch
from farewing.bookings.schemas import FailureReason
from farewing.bookings.segments import build_segments
from farewing.context import Context
from farewing.notifications.service import create_notification
from farewing.payments.models import PaymentCard
from farewing.trips.booking_import import add_booking
from farewing.trips.changes import change_trips
from farewing.trips.drafts import BookingDraft
from farewing.trips.models import Booking

BOOKING_TIMEOUT = timedelta(seconds=120)
# Longer than the timeout of one outside call. After it, another worker repeats the step.
STEP_LEASE = timedelta(seconds=20)
MIN_RETRY_DELAY = timedelta(seconds=2)
MAX_RETRY_DELAY = timedelta(hours=1)


def is_overdue(checkout: Checkout) -> bool:
    return checkout.status == "pending" and datetime.now(UTC) >= checkout.created_at + BOOKING_TIMEOUT


def has_timed_out(checkout: Checkout) -> bool:
    """During the capture the card may already be charged, so only the processor can decide the outcome."""
    return is_overdue(checkout) and checkout.step != "capture"


def claim_checkout(context: Context, checkout_id: uuid.UUID) -> Checkout | None:
    """Return None when the checkout is finished, not yet due, or leased to another worker."""
    now = datetime.now(UTC)
    with context.database.begin() as session:
        return session.scalar(
            update(Checkout)
            .where(Checkout.id == checkout_id, Checkout.due_at <= now)
            .values(due_at=now + STEP_LEASE)
            .returning(Checkout)
        )


def lock_unchanged_checkout(session: Session, checkout: Checkout) -> Checkout | None:
    # Account deletion locks the user before the checkout. The same order here prevents a deadlock.
    serialize_user_changes(session, checkout.user_id)
    return session.scalar(select(Checkout).filter_by(id=checkout.id, step=checkout.step).with_for_update())


def advance_checkout(
    context: Context, checkout: Checkout, step: CheckoutStep | None, confirmation_code: str | None = None
) -> None:
    with context.database.begin() as session:
        if stored := lock_unchanged_checkout(session, checkout):
            stored.step = step
            stored.due_at = datetime.now(UTC) if step else None
            stored.confirmation_code = confirmation_code or stored.confirmation_code


def postpone_checkout(context: Context, checkout: Checkout) -> None:
    """Repeat the step after a delay that grows with the age of the checkout."""
    now = datetime.now(UTC)
    delay = min(max((now - checkout.created_at) / 20, MIN_RETRY_DELAY), MAX_RETRY_DELAY)
    with context.database.begin() as session:
        if stored := lock_unchanged_checkout(session, checkout):
            stored.due_at = now + delay


def fail_checkout(context: Context, checkout: Checkout, reason: FailureReason) -> None:
    with context.database.begin() as session:
        stored = lock_unchanged_checkout(session, checkout)
        if stored is None:
            return
        stored.status = "failed"
        stored.failure_reason = reason
        stored.step = "release"
        stored.due_at = datetime.now(UTC)
        stored.encrypted_reservation = None
        session.get_one(Booking, stored.id).status = "failed"
        create_notification(context, session, build_status_notification(stored))


def confirm_checkout(context: Context, checkout: Checkout) -> None:
    with change_trips(context, checkout.user_id) as session:
        stored = lock_unchanged_checkout(session, checkout)
        if stored is None:
            return
        stored.status = "confirmed"
        stored.step = None
        stored.due_at = None
        stored.encrypted_reservation = None
        add_booking(session, stored.user_id, build_booking_draft(stored), session.get_one(Booking, stored.id))
        session.execute(update(PaymentCard).filter_by(id=stored.card_id).values(used_at=datetime.now(UTC)))
        start_price_watch(session, stored)
        create_notification(context, session, build_status_notification(stored))


def build_booking_draft(checkout: Checkout) -> BookingDraft:
    snapshot = checkout.read_snapshot()
    return BookingDraft(
        source="inApp",
        segments=[
            segment.model_copy(update={"traveller_names": checkout.traveller_names})
            for segment in build_segments(snapshot)
        ],
        confirmation_code=checkout.confirmation_code,
        provider_name=snapshot.provider_name,
        issued_at=checkout.created_at,
    )
