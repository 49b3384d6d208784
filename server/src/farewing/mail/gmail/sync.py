"""Downloads the travel mail of one Gmail connection. Each run continues where the last one stopped."""

import uuid
from contextlib import closing
from datetime import UTC, datetime, timedelta

import structlog
from sqlalchemy import select, update
from sqlalchemy.orm import Session

from farewing.auth.models import User
from farewing.context import Context
from farewing.encryption import decrypt_text
from farewing.mail.gmail.client import GmailMailbox, GrantError
from farewing.mail.gmail.query import build_travel_query
from farewing.mail.models import GmailConnection, InboundMail
from farewing.mail.storage import publish_mail_change, store_mail
from farewing.notifications.schemas import NotificationTarget
from farewing.notifications.service import NotificationDraft, create_notification
from farewing.providers.http import ProviderError

FIRST_SYNC_PERIOD = timedelta(days=365)
# A message can enter Gmail's search index some time after the date that it carries.
SYNC_OVERLAP = timedelta(days=1)
SYNC_INTERVAL = timedelta(minutes=15)
# Longer than the task's time limit, so that a scheduled run never overlaps the previous one.
RETRY_DELAY = timedelta(minutes=6)
MAX_MESSAGE_COUNT = 2000
# Gmail's quota allows about 100 downloads per user and minute.
BATCH_SIZE = 90
BATCH_INTERVAL = timedelta(minutes=1)

logger = structlog.get_logger()


def sync_connection(context: Context, connection_id: uuid.UUID) -> None:
    endpoint = context.adapters.gmail_endpoint
    connection = claim_connection(context, connection_id)
    if endpoint is None or connection is None:
        return
    refresh_token = decrypt_text(context.settings, connection.encrypted_refresh_token)
    try:
        with closing(GmailMailbox(endpoint, refresh_token)) as mailbox:
            download_batch(context, connection, mailbox)
    except GrantError:
        request_reconnect(context, connection)
    except ProviderError as error:
        logger.warning("gmail_sync_failed", reason=str(error))
        update_connection(context, connection, state="delayed")


def claim_connection(context: Context, connection_id: uuid.UUID) -> GmailConnection | None:
    """Schedule the retry before the run, so that a killed worker loses nothing."""
    now = datetime.now(UTC)
    with context.database.begin() as session:
        return session.scalar(
            update(GmailConnection)
            .where(GmailConnection.id == connection_id, GmailConnection.due_at <= now)
            .values(due_at=now + RETRY_DELAY)
            .returning(GmailConnection)
        )


def update_connection(context: Context, connection: GmailConnection, **values: object) -> None:
    with context.database.begin() as session:
        session.execute(update(GmailConnection).where(GmailConnection.id == connection.id).values(values))
        publish_mail_change(context, session, connection.user_id)


def download_batch(context: Context, connection: GmailConnection, mailbox: GmailMailbox) -> None:
    started_at = datetime.now(UTC)
    received_after = (
        connection.synced_at - SYNC_OVERLAP if connection.synced_at else started_at - FIRST_SYNC_PERIOD
    )
    message_ids = mailbox.list_message_ids(build_travel_query(received_after), MAX_MESSAGE_COUNT)
    with context.database() as session:
        stored_ids = set(
            session.scalars(
                select(InboundMail.source_key).where(
                    InboundMail.user_id == connection.user_id, InboundMail.source_key.in_(message_ids)
                )
            )
        )
    # Oldest first, so that a boarding pass finds the confirmation that has its times.
    new_ids = [message_id for message_id in reversed(message_ids) if message_id not in stored_ids]
    update_connection(context, connection, found_count=len(message_ids), remaining_count=len(new_ids))

    for message_id in new_ids[:BATCH_SIZE]:
        if not store_message(context, connection, message_id, mailbox.fetch_raw_message(message_id)):
            return
    if len(new_ids) > BATCH_SIZE:
        update_connection(context, connection, state="importing", due_at=started_at + BATCH_INTERVAL)
    else:
        update_connection(
            context, connection, state="connected", synced_at=started_at, due_at=started_at + SYNC_INTERVAL
        )


def store_message(
    context: Context, connection: GmailConnection, message_id: str, raw_message: bytes | None
) -> bool:
    """Return False, and store nothing, if the user has disconnected in the meantime."""
    with context.database.begin() as session:
        current_connection = lock_connection(session, connection)
        if current_connection is None:
            return False
        current_connection.remaining_count = max(current_connection.remaining_count - 1, 0)
        if raw_message is not None:
            store_mail(context, session, connection.user_id, "gmail", message_id, raw_message)
        return True


def lock_connection(session: Session, connection: GmailConnection) -> GmailConnection | None:
    # Account deletion locks the user before the connection, and the opposite order could deadlock.
    session.get(User, connection.user_id, with_for_update={"read": True, "key_share": True})
    return session.get(GmailConnection, connection.id, with_for_update=True)


def request_reconnect(context: Context, connection: GmailConnection) -> None:
    with context.database.begin() as session:
        current_connection = lock_connection(session, connection)
        if current_connection is None:
            return
        current_connection.state, current_connection.due_at = "needsReconnect", None
        draft = NotificationDraft(
            user_id=connection.user_id,
            change_key=f"mail:gmail:{connection.id}",
            kind="gmailDisconnected",
            title="Reconnect Gmail",
            body="Google has ended our access, so new bookings aren't being imported.",
            target=NotificationTarget(type="gmail", id=str(connection.id)),
        )
        create_notification(context, session, draft)
        publish_mail_change(context, session, connection.user_id)
