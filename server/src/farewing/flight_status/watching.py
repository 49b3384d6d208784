"""Adds flights to the set that is polled.

Every transaction inserts its flights first and locks them second, both in key order, so that none deadlock.
"""

import uuid
from collections.abc import Collection, Sequence
from datetime import UTC, date, datetime, timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from farewing.flight_status.models import Flight
from farewing.locations.flight_numbers import parse_flight_key
from farewing.trips.models import Segment, Trip

MAX_PAST_PERIOD = timedelta(days=7)
MAX_FUTURE_PERIOD = timedelta(days=366)


def is_date_covered(departure_date: date) -> bool:
    today = datetime.now(UTC).date()
    return today - MAX_PAST_PERIOD <= departure_date <= today + MAX_FUTURE_PERIOD


def insert_flights(session: Session, flight_keys: Collection[str]) -> None:
    now = datetime.now(UTC)
    values = [
        {"flight_key": text, "flight_keys": [text], "departure_date": key.departure_date, "next_poll_at": now}
        for text in sorted(flight_keys)
        if (key := parse_flight_key(text))
    ]
    if values:
        session.execute(insert(Flight).on_conflict_do_nothing(), values)


def watch_flights(session: Session, flight_keys: Collection[str]) -> Sequence[Flight]:
    """Start or resume polling for `flight_keys`, and return their locked rows."""
    has_key = Flight.flight_keys.overlap(list(flight_keys))
    known_keys = {key for keys in session.scalars(select(Flight.flight_keys).where(has_key)) for key in keys}
    insert_flights(session, set(flight_keys) - known_keys)
    flights = session.scalars(
        select(Flight).where(has_key).order_by(Flight.flight_key).with_for_update()
    ).all()
    for flight in flights:
        flight.is_watched = True
    return flights


def watch_trip_flights(session: Session, user_id: uuid.UUID) -> None:
    segment_keys = session.scalars(
        select(Segment.flight_key)
        .join(Trip)
        .where(Trip.user_id == user_id, ~Segment.is_cancelled)
        .where(Segment.end_at > datetime.now(UTC) - timedelta(days=1))
    )
    if flight_keys := {key for key in segment_keys if key}:
        watch_flights(session, flight_keys)
