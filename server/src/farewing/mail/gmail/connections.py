"""Creates, reports and removes a user's Gmail connection."""

import uuid
from datetime import UTC, datetime

from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from farewing.accounts.external_cleanup import schedule_cleanup
from farewing.auth.users import lock_user
from farewing.context import Context
from farewing.encryption import encrypt_text
from farewing.mail.cleanup import GMAIL_GRANT_CLEANUP
from farewing.mail.models import GmailConnection, InboundMail
from farewing.mail.schemas import GmailStatus
from farewing.mail.storage import publish_mail_change
from farewing.trips.models import Booking

SYNC_TASK_NAME = "mail.sync_gmail"


def is_gmail_available(context: Context) -> bool:
    return context.adapters.gmail_endpoint is not None and context.adapters.object_store is not None


def find_connection(session: Session, user_id: uuid.UUID) -> GmailConnection | None:
    return session.scalar(select(GmailConnection).where(GmailConnection.user_id == user_id))


def load_gmail_status(session: Session, user_id: uuid.UUID) -> GmailStatus | None:
    connection = find_connection(session, user_id)
    if connection is None:
        return None
    unparsed_count = session.scalars(
        select(func.count()).where(
            InboundMail.user_id == user_id,
            InboundMail.source == "gmail",
            InboundMail.parse_state == "received",
        )
    ).one()
    return GmailStatus(
        email=connection.email,
        state="importing" if connection.state == "connected" and unparsed_count else connection.state,
        synced_at=connection.synced_at,
        found_count=connection.found_count,
        read_count=max(connection.found_count - connection.remaining_count - unparsed_count, 0),
        booking_count=session.scalars(
            select(func.count()).where(Booking.user_id == user_id, Booking.source == "gmail")
        ).one(),
    )


def save_connection(context: Context, user_id: uuid.UUID, email: str, refresh_token: str) -> None:
    with context.database.begin() as session:
        lock_user(session, user_id)
        if previous := find_connection(session, user_id):
            # Revoking any token of a Google account also revokes its newer ones.
            if previous.email != email:
                schedule_cleanup(context, session, GMAIL_GRANT_CLEANUP, previous.encrypted_refresh_token)
            session.delete(previous)
            session.flush()
        connection = GmailConnection(
            user_id=user_id,
            email=email,
            encrypted_refresh_token=encrypt_text(context.settings, refresh_token),
            state="importing",
            due_at=datetime.now(UTC),
        )
        session.add(connection)
        publish_mail_change(context, session, user_id)
    context.adapters.task_queue.enqueue_task(SYNC_TASK_NAME, str(connection.id))


def request_sync(context: Context, user_id: uuid.UUID) -> None:
    with context.database.begin() as session:
        connection_id = session.scalar(
            update(GmailConnection)
            .where(GmailConnection.user_id == user_id, GmailConnection.state.in_(["connected", "delayed"]))
            .values(state="importing", due_at=datetime.now(UTC), found_count=0, remaining_count=0)
            .returning(GmailConnection.id)
        )
    if connection_id:
        context.adapters.task_queue.enqueue_task(SYNC_TASK_NAME, str(connection_id))


def disconnect_gmail(context: Context, user_id: uuid.UUID) -> None:
    with context.database.begin() as session:
        lock_user(session, user_id)
        if connection := find_connection(session, user_id):
            schedule_cleanup(context, session, GMAIL_GRANT_CLEANUP, connection.encrypted_refresh_token)
            session.delete(connection)
            publish_mail_change(context, session, user_id)
