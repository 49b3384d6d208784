"""Stores and deletes messages: one row each, with the raw message and its tickets in the object store."""

import uuid
from datetime import UTC, datetime, timedelta

from sqlalchemy import Text, cast, delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from farewing.after_commit import run_after_commit
from farewing.context import Context
from farewing.errors import NotConfiguredError
from farewing.mail.headers import read_subject
from farewing.mail.models import InboundMail, MailBookingLink, StoredAttachment
from farewing.mail.schemas import MailSource
from farewing.realtime.events import MailChangedEvent
from farewing.realtime.publishing import publish_after_commit
from farewing.realtime.topics import build_topic
from farewing.storage.object_store import ObjectStore
from farewing.trips.models import Booking

PARSE_TASK_NAME = "mail.parse"
UNLINKED_MAIL_RETENTION = timedelta(days=90)


def require_object_store(context: Context) -> ObjectStore:
    if context.adapters.object_store is None:
        raise NotConfiguredError("Mail import isn't available on this server.")
    return context.adapters.object_store


def build_user_prefix(user_id: uuid.UUID) -> str:
    return f"mail/{user_id}/"


def build_mail_prefix(mail: InboundMail) -> str:
    return f"{build_user_prefix(mail.user_id)}{mail.id}/"


def build_message_key(mail: InboundMail) -> str:
    return f"{build_mail_prefix(mail)}message.eml"


def publish_mail_change(context: Context, session: Session, user_id: uuid.UUID) -> None:
    publish_after_commit(context, session, build_topic("user", user_id), MailChangedEvent())


def store_mail(
    context: Context,
    session: Session,
    user_id: uuid.UUID,
    source: MailSource,
    source_key: str,
    raw_message: bytes,
) -> None:
    """Store a message, and queue its parsing after commit. A known `source_key` stores nothing."""
    now = datetime.now(UTC)
    mail = session.scalar(
        insert(InboundMail)
        .values(
            user_id=user_id,
            source=source,
            source_key=source_key,
            subject=read_subject(raw_message),
            received_at=now,
            due_at=now,
        )
        .on_conflict_do_nothing()
        .returning(InboundMail)
    )
    if mail is None:
        return
    # The uncommitted row blocks the deletion of its user, so that deletion cannot miss this object.
    require_object_store(context).put_object(build_message_key(mail), raw_message, "message/rfc822")
    run_after_commit(session, lambda: context.adapters.task_queue.enqueue_task(PARSE_TASK_NAME, str(mail.id)))


def discard_mail(context: Context, session: Session, mail: InboundMail) -> None:
    require_object_store(context).delete_objects(build_mail_prefix(mail))
    if mail.source == "gmail":
        session.execute(delete(StoredAttachment).where(StoredAttachment.mail_id == mail.id))
        mail.subject, mail.text, mail.prefill, mail.is_discarded = "", "", None, True
    else:
        session.delete(mail)


def delete_expired_mail(context: Context) -> None:
    """Delete the messages older than UNLINKED_MAIL_RETENTION that belong to no booking."""
    expired_mail = (
        select(InboundMail)
        .where(
            InboundMail.received_at < datetime.now(UTC) - UNLINKED_MAIL_RETENTION,
            ~exists().where(MailBookingLink.mail_id == InboundMail.id),
            ~exists().where(
                Booking.user_id == InboundMail.user_id, Booking.raw_ref == cast(InboundMail.id, Text)
            ),
        )
        .limit(100)
        .with_for_update(skip_locked=True)
    )
    while True:
        with context.database.begin() as session:
            mails = session.scalars(expired_mail).all()
            if not mails:
                return
            for mail in mails:
                require_object_store(context).delete_objects(build_mail_prefix(mail))
                session.delete(mail)
