"""The users who are notified about a flight: those who track it and those who have it in a trip."""

import uuid
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import select, union
from sqlalchemy.orm import Session

from farewing.flight_status.changes import StatusChange
from farewing.flight_status.messages import describe_change
from farewing.flight_status.models import Flight, StoredTrackedFlight
from farewing.locations.flight_numbers import FlightNumber, parse_flight_key
from farewing.locations.service import get_location
from farewing.notifications.schemas import NotificationTarget
from farewing.notifications.service import NotificationDraft
from farewing.providers.flight_status import ProviderFlightStatus
from farewing.trips.models import Segment, Trip


@dataclass(frozen=True)
class Follower:
    flight_key: str
    # The number that the user booked or searched for.
    flight_number: FlightNumber
    label: str = ""
    booked_times: tuple[datetime, datetime] | None = None


@dataclass(frozen=True)
class FlightUpdate:
    flight: Flight
    previous: ProviderFlightStatus
    current: ProviderFlightStatus
    changes: list[StatusChange]


def load_followed_keys(session: Session, flights: Iterable[Flight]) -> set[str]:
    keys = [key for flight in flights for key in flight.flight_keys]
    tracked_keys = select(StoredTrackedFlight.flight_key).where(StoredTrackedFlight.flight_key.in_(keys))
    trip_keys = select(Segment.flight_key).where(Segment.flight_key.in_(keys), ~Segment.is_cancelled)
    return {key for key in session.scalars(union(tracked_keys, trip_keys)) if key}


def load_followers(session: Session, keys: list[str]) -> dict[str, dict[uuid.UUID, Follower]]:
    """Return the followers by flight key and user id."""
    followers: dict[str, dict[uuid.UUID, Follower]] = defaultdict(dict)
    for segment, user_id in session.execute(
        select(Segment, Trip.user_id).join(Trip).where(Segment.flight_key.in_(keys), ~Segment.is_cancelled)
    ):
        draft = segment.read_draft()
        if draft.kind == "flight" and segment.flight_key:
            followers[segment.flight_key][user_id] = Follower(
                segment.flight_key,
                FlightNumber(draft.carrier, draft.number),
                booked_times=(segment.start_at, segment.end_at),
            )
    for row in session.scalars(select(StoredTrackedFlight).where(StoredTrackedFlight.flight_key.in_(keys))):
        if key := parse_flight_key(row.flight_key):
            number = FlightNumber(key.carrier, key.number)
            followers[row.flight_key][row.user_id] = Follower(row.flight_key, number, row.label)
    return followers


def build_follower_drafts(
    update: FlightUpdate, user_id: uuid.UUID, follower: Follower
) -> list[NotificationDraft]:
    current = update.current
    subject = f"{follower.flight_number} to {get_location(current.destination).city}"
    if follower.label:
        subject += f" ({follower.label})"
    has_current_schedule = follower.booked_times == (
        current.departure.scheduled_at,
        current.arrival.scheduled_at,
    )
    drafts = []
    for change in update.changes:
        if change == "schedule" and has_current_schedule:
            continue
        message = describe_change(change, subject, update.previous, current)
        drafts.append(
            NotificationDraft(
                user_id=user_id,
                change_key=f"flight:{update.flight.flight_key}:{update.flight.revision}:{change}",
                kind=message.kind,
                title=message.title,
                body=message.body,
                target=NotificationTarget(
                    type="laterFlights" if change == "cancellation" else "flight", id=follower.flight_key
                ),
            )
        )
    return drafts


def build_notification_drafts(session: Session, updates: list[FlightUpdate]) -> list[NotificationDraft]:
    """Return one draft per user and change, under however many numbers the user follows the flight."""
    notable_updates = [update for update in updates if update.changes]
    keys = [key for update in notable_updates for key in update.flight.flight_keys]
    followers_by_key = load_followers(session, keys)
    drafts = []
    for update in notable_updates:
        followers: dict[uuid.UUID, Follower] = {}
        for key in update.flight.flight_keys:
            followers |= followers_by_key.get(key, {})
        for user_id, follower in followers.items():
            drafts += build_follower_drafts(update, user_id, follower)
    return drafts
