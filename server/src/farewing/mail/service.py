"""What the app reads about a user's mail, and how the user settles an unrecognized message."""

import uuid

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from farewing.auth.models import User
from farewing.context import Context
from farewing.errors import NotFoundError
from farewing.mail.attachments import load_attachments
from farewing.mail.forwarding import load_forwarding
from farewing.mail.gmail.connections import is_gmail_available, load_gmail_status
from farewing.mail.models import InboundMail, MailBookingLink
from farewing.mail.schemas import MailDetail, MailImport, MailPrefill, MailSummary
from farewing.mail.storage import discard_mail, publish_mail_change
from farewing.trips.models import Booking
from farewing.trips.queries import require_booking

MAX_LISTED_MAIL_COUNT = 100

TRIP_ID_OF_MAIL = (
    select(Booking.trip_id)
    .join(MailBookingLink)
    .where(MailBookingLink.mail_id == InboundMail.id)
    .limit(1)
    .scalar_subquery()
)


def get_mail_import(context: Context, user: User) -> MailImport:
    with context.database.begin() as session:
        pending_count, unrecognized_count = session.execute(
            select(
                func.count().filter(InboundMail.parse_state == "received", InboundMail.source == "email"),
                func.count().filter(InboundMail.parse_state == "unrecognized"),
            ).where(InboundMail.user_id == user.id, ~InboundMail.is_discarded)
        ).one()
        return MailImport(
            forwarding=load_forwarding(context, session, user),
            is_gmail_available=is_gmail_available(context),
            gmail=load_gmail_status(session, user.id),
            pending_count=pending_count,
            unrecognized_count=unrecognized_count,
        )


def build_summary(mail: InboundMail, trip_id: uuid.UUID | None) -> MailSummary:
    return MailSummary.model_validate(mail, from_attributes=True).model_copy(update={"trip_id": trip_id})


def list_mails(context: Context, user_id: uuid.UUID) -> list[MailSummary]:
    with context.database() as session:
        rows = session.execute(
            select(InboundMail, TRIP_ID_OF_MAIL)
            .where(InboundMail.user_id == user_id, ~InboundMail.is_discarded)
            .order_by(InboundMail.parse_state != "unrecognized", InboundMail.received_at.desc())
            .limit(MAX_LISTED_MAIL_COUNT)
        )
        return [build_summary(mail, trip_id) for mail, trip_id in rows]


def lock_mail(session: Session, user_id: uuid.UUID, mail_id: uuid.UUID) -> InboundMail:
    mail = session.scalar(
        select(InboundMail)
        .where(InboundMail.id == mail_id, InboundMail.user_id == user_id, ~InboundMail.is_discarded)
        .with_for_update()
    )
    if mail is None:
        raise NotFoundError("This e-mail has been deleted.")
    return mail


def get_mail(context: Context, user_id: uuid.UUID, mail_id: uuid.UUID) -> MailDetail:
    with context.database() as session:
        mail = lock_mail(session, user_id, mail_id)
        return MailDetail(
            **dict(build_summary(mail, find_trip_id(session, mail_id))),
            text=mail.text,
            prefill=MailPrefill.model_validate(mail.prefill or {}),
            attachments=load_attachments(session, InboundMail.id == mail_id),
        )


def find_trip_id(session: Session, mail_id: uuid.UUID) -> uuid.UUID | None:
    return session.scalar(select(TRIP_ID_OF_MAIL).select_from(InboundMail).where(InboundMail.id == mail_id))


def mark_parsed(mail: InboundMail) -> None:
    mail.parse_state, mail.due_at, mail.text, mail.prefill = "parsed", None, "", None


def resolve_mail(context: Context, user_id: uuid.UUID, mail_id: uuid.UUID, booking_id: uuid.UUID) -> None:
    with context.database.begin() as session:
        mail = lock_mail(session, user_id, mail_id)
        require_booking(session, user_id, booking_id)
        session.merge(MailBookingLink(mail_id=mail_id, booking_id=booking_id))
        mark_parsed(mail)
        mail.outcome = mail.outcome or "created"
        publish_mail_change(context, session, user_id)


def dismiss_mail(context: Context, user_id: uuid.UUID, mail_id: uuid.UUID) -> None:
    with context.database.begin() as session:
        mail = lock_mail(session, user_id, mail_id)
        mark_parsed(mail)
        if find_trip_id(session, mail_id) is None:
            discard_mail(context, session, mail)
        publish_mail_change(context, session, user_id)
