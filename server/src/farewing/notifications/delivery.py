"""Delivers stored notifications over the WebSocket and the push gateway."""

import asyncio
import uuid
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from typing import Literal, NamedTuple

import structlog
from sqlalchemy import delete, select, update

from farewing.context import Context
from farewing.notifications.models import PushToken, StoredNotification
from farewing.notifications.push_tokens import load_devices_by_user
from farewing.notifications.schemas import Notification, PushDevice
from farewing.providers.http import ProviderError
from farewing.providers.push import Push
from farewing.realtime.events import NotificationCreatedEvent
from farewing.realtime.publishing import publish_events
from farewing.realtime.topics import build_topic

BATCH_SIZE = 100
MAX_ATTEMPT_COUNT = 8
# Longer than the gateway's timeout, so that no other worker claims an attempt that is in progress.
FIRST_RETRY_DELAY = timedelta(seconds=30)

logger = structlog.get_logger()


class PushAttempt(NamedTuple):
    notification_id: uuid.UUID
    outcome: Literal["pushed", "skipped", "failed"]
    invalid_tokens: Sequence[str] = ()


async def deliver_due_notifications(context: Context) -> None:
    while rows := await asyncio.to_thread(claim_due_notifications, context):
        await asyncio.to_thread(publish_notifications, context, rows)
        devices_by_user = await asyncio.to_thread(
            load_devices_by_user, context, {row.user_id for row in rows}
        )
        attempts = await asyncio.gather(
            *(push_notification(context, row, devices_by_user.get(row.user_id, [])) for row in rows)
        )
        await asyncio.to_thread(save_attempts, context, attempts)


def claim_due_notifications(context: Context) -> Sequence[StoredNotification]:
    """Schedule the retry before the attempt, so that it also follows a crash of the worker."""
    now = datetime.now(UTC)
    with context.database.begin() as session:
        rows = session.scalars(
            select(StoredNotification)
            .where(StoredNotification.next_attempt_at <= now)
            .order_by(StoredNotification.next_attempt_at, StoredNotification.sequence_number)
            .limit(BATCH_SIZE)
            .with_for_update(skip_locked=True)
        ).all()
        for row in rows:
            retry_at = now + FIRST_RETRY_DELAY * 2**row.attempt_count
            row.attempt_count += 1
            row.next_attempt_at = retry_at if row.attempt_count < MAX_ATTEMPT_COUNT else None
        return rows


def publish_notifications(context: Context, rows: Sequence[StoredNotification]) -> None:
    events = [
        (
            build_topic("user", row.user_id),
            NotificationCreatedEvent(notification=Notification.model_validate(row)),
        )
        for row in rows
    ]
    publish_events(context, events)


async def push_notification(
    context: Context, row: StoredNotification, devices: list[PushDevice]
) -> PushAttempt:
    gateway = context.adapters.push_gateway
    if gateway is None or not devices or row.is_muted or row.is_read:
        return PushAttempt(row.id, "skipped")
    try:
        receipt = await gateway.deliver_push(
            Push(devices=devices, notification=Notification.model_validate(row))
        )
    except ProviderError as error:
        logger.warning("push_failed", attempt_count=row.attempt_count, reason=str(error))
        return PushAttempt(row.id, "failed")
    return PushAttempt(row.id, "pushed", receipt.invalid_tokens)


def save_attempts(context: Context, attempts: Sequence[PushAttempt]) -> None:
    pushed_ids = [attempt.notification_id for attempt in attempts if attempt.outcome == "pushed"]
    completed_ids = [attempt.notification_id for attempt in attempts if attempt.outcome != "failed"]
    invalid_tokens = {token for attempt in attempts for token in attempt.invalid_tokens}
    with context.database.begin() as session:
        session.execute(
            update(StoredNotification)
            .where(StoredNotification.id.in_(completed_ids))
            .values(next_attempt_at=None, is_pushed=StoredNotification.id.in_(pushed_ids))
        )
        session.execute(delete(PushToken).where(PushToken.token.in_(invalid_tokens)))
