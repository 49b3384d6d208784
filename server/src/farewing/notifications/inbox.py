import uuid
from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, func, select, update

from farewing.context import Context
from farewing.errors import NotFoundError
from farewing.notifications.models import StoredNotification
from farewing.notifications.schemas import InboxPage, Notification
from farewing.realtime.events import NotificationsReadEvent
from farewing.realtime.publishing import publish_event
from farewing.realtime.topics import build_topic

PAGE_SIZE = 30
RETENTION_PERIOD = timedelta(days=90)


def load_inbox_page(context: Context, user_id: uuid.UUID, cursor: int | None) -> InboxPage:
    is_owned = StoredNotification.user_id == user_id
    statement = select(StoredNotification).where(is_owned).order_by(StoredNotification.sequence_number.desc())
    if cursor is not None:
        statement = statement.where(StoredNotification.sequence_number <= cursor)
    with context.database() as session:
        rows = session.scalars(statement.limit(PAGE_SIZE + 1)).all()
        unread_count = session.scalars(
            select(func.count()).where(is_owned, ~StoredNotification.is_read)
        ).one()
    return InboxPage(
        notifications=[Notification.model_validate(row) for row in rows[:PAGE_SIZE]],
        unread_count=unread_count,
        next_cursor=rows[PAGE_SIZE].sequence_number if len(rows) > PAGE_SIZE else None,
    )


def mark_notification_read(context: Context, user_id: uuid.UUID, notification_id: uuid.UUID) -> None:
    with context.database.begin() as session:
        row = session.get(StoredNotification, notification_id)
        if row is None or row.user_id != user_id:
            raise NotFoundError("That notification is no longer in your inbox.")
        row.is_read = True
    publish_event(context, build_topic("user", user_id), NotificationsReadEvent())


def mark_inbox_read(context: Context, user_id: uuid.UUID) -> None:
    with context.database.begin() as session:
        session.execute(
            update(StoredNotification)
            .where(StoredNotification.user_id == user_id, ~StoredNotification.is_read)
            .values(is_read=True)
        )
    publish_event(context, build_topic("user", user_id), NotificationsReadEvent())


def delete_expired_notifications(context: Context) -> None:
    oldest_time = datetime.now(UTC) - RETENTION_PERIOD
    with context.database.begin() as session:
        session.execute(delete(StoredNotification).where(StoredNotification.created_at < oldest_time))
