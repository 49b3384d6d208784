"""Sends events to the sockets of every API process, through one Redis channel.

A channel message is the topic, a space, and the event's JSON or CLOSE_COMMAND. A Redis error is logged and
not raised: the change is already stored, and an API process that loses Redis closes its sockets, which makes
their clients refetch.
"""

from collections.abc import Iterable, Iterator
from contextlib import contextmanager

import structlog
from redis import RedisError
from sqlalchemy.orm import Session

from farewing.after_commit import run_after_commit
from farewing.context import Context
from farewing.realtime.events import RealtimeEvent

CLOSE_COMMAND = "close"

logger = structlog.get_logger()


def get_channel(context: Context) -> str:
    return context.build_redis_key("realtime")


@contextmanager
def log_redis_error() -> Iterator[None]:
    try:
        yield
    except RedisError as error:
        logger.warning("event_not_published", error_type=type(error).__name__)


def publish_events(context: Context, topics_and_events: Iterable[tuple[str, RealtimeEvent]]) -> None:
    pipeline = context.redis.pipeline(transaction=False)
    for topic, event in topics_and_events:
        pipeline.publish(get_channel(context), f"{topic} {event.model_dump_json()}")
    with log_redis_error():
        pipeline.execute()


def publish_event(context: Context, topic: str, event: RealtimeEvent) -> None:
    publish_events(context, [(topic, event)])


def publish_after_commit(context: Context, session: Session, topic: str, event: RealtimeEvent) -> None:
    run_after_commit(session, lambda: publish_event(context, topic, event))


def close_topic(context: Context, topic: str) -> None:
    """Close every socket that subscribes to `topic`. Call this after the commit that revokes a token."""
    with log_redis_error():
        context.redis.publish(get_channel(context), f"{topic} {CLOSE_COMMAND}")
