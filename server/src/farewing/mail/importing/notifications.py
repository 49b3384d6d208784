"""Tells a user what a message did to their trips."""

from sqlalchemy.orm import Session

from farewing.context import Context
from farewing.mail.models import InboundMail
from farewing.notifications.schemas import NotificationTarget
from farewing.notifications.service import NotificationDraft, create_notification
from farewing.trips.booking_import import AddBookingResult
from farewing.trips.models import Trip

KIND_NAMES = {"flight": "Flight", "hotel": "Hotel", "car": "Rental car"}
OUTCOME_VERBS = {"created": "added", "updated": "updated", "cancelled": "cancelled"}


def notify_imported(context: Context, session: Session, mail: InboundMail, result: AddBookingResult) -> None:
    if result.booking is None or result.outcome not in OUTCOME_VERBS:
        return
    trip = session.get_one(Trip, result.booking.trip_id)
    draft = NotificationDraft(
        user_id=mail.user_id,
        change_key=f"mail:{mail.id}:imported",
        kind="mailImported",
        title=f"{KIND_NAMES[result.booking.kind]} {OUTCOME_VERBS[result.outcome]}: {trip.title}",
        body=f"From your e-mail “{mail.subject}”." if mail.subject else "From your e-mail.",
        target=NotificationTarget(type="trip", id=str(trip.id)),
    )
    create_notification(context, session, draft)


def notify_unrecognized(context: Context, session: Session, mail: InboundMail) -> None:
    draft = NotificationDraft(
        user_id=mail.user_id,
        change_key=f"mail:{mail.id}:unrecognized",
        kind="mailUnrecognized",
        title="We couldn't read your e-mail",
        body=f"Tap to add “{mail.subject}” yourself." if mail.subject else "Tap to add the booking yourself.",
        target=NotificationTarget(type="mail", id=str(mail.id)),
    )
    create_notification(context, session, draft)
