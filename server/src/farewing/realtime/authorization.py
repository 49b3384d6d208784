import re
from collections.abc import Callable

from sqlalchemy import select

from farewing.auth.sessions import find_user_by_token
from farewing.context import Context
from farewing.locations.flight_numbers import parse_flight_key
from farewing.polls.models import StoredPoll
from farewing.realtime.topics import TopicKind, build_topic
from farewing.trips.models import Trip

KEY_PATTERN = re.compile(r"[A-Za-z0-9_-]{1,128}")


def find_user_id(context: Context, session_token: str) -> object:
    user = find_user_by_token(context, session_token)
    return user.id if user else None


def find_shared_trip_id(context: Context, share_token: str) -> object:
    with context.database() as session:
        return session.scalar(select(Trip.id).where(Trip.share_token == share_token))


def find_poll_id(context: Context, token: str) -> object:
    with context.database() as session:
        return session.scalar(select(StoredPoll.id).where(StoredPoll.token == token))


# Each function maps a subscription's key to the topic's subject id, or to None if the key grants no access.
SUBJECT_RESOLVERS: dict[TopicKind, Callable[[Context, str], object]] = {
    "flight": lambda _, flight_key: parse_flight_key(flight_key),
    "trip": find_shared_trip_id,
    "poll": find_poll_id,
    "user": find_user_id,
}


def find_authorized_topic(context: Context, kind: TopicKind, key: str) -> str | None:
    subject_id = SUBJECT_RESOLVERS[kind](context, key) if KEY_PATTERN.fullmatch(key) else None
    return None if subject_id is None else build_topic(kind, subject_id)
