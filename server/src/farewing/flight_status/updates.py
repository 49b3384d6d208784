"""Stores a provider's reply together with the notifications that it causes, then publishes it."""

from collections.abc import Collection, Sequence
from datetime import UTC, datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from farewing.context import Context
from farewing.flight_status.changes import detect_status_changes
from farewing.flight_status.followers import FlightUpdate, build_notification_drafts
from farewing.flight_status.merging import merge_status, update_previous_values
from farewing.flight_status.models import Flight
from farewing.flight_status.poll_schedule import compute_next_poll_time
from farewing.flight_status.presentation import build_flight_status
from farewing.flight_status.schemas import PreviousValues
from farewing.flight_status.watching import insert_flights
from farewing.notifications.service import create_notifications
from farewing.providers.flight_status import ProviderFlightStatus
from farewing.realtime.events import FlightStatusEvent
from farewing.realtime.publishing import publish_events
from farewing.realtime.topics import build_topic

CONNECTION_CHECK_TASK_NAME = "connections.check_changed_flights"


def save_statuses(
    context: Context, statuses: Sequence[ProviderFlightStatus], polled_keys: Collection[str] = ()
) -> None:
    """A flight of `polled_keys` that `statuses` omits keeps its status, and only its next poll is set."""
    now = datetime.now(UTC)
    statuses_by_key = {
        status.list_flight_keys()[0]: status
        for status in sorted(statuses, key=lambda status: status.updated_at)
    }
    updates = []
    with context.database.begin() as session:
        flights = lock_flights(session, statuses_by_key, polled_keys)
        for flight in flights.values():
            status = flight.read_status()
            incoming = statuses_by_key.get(flight.flight_key)
            if incoming and (update := apply_status(flight, status, incoming)):
                updates.append(update)
                status = update.current
            flight.next_poll_at = compute_next_poll_time(flight.departure_date, status, now)
        create_notifications(context, session, build_notification_drafts(session, updates))

    events = [
        FlightStatusEvent(status=build_flight_status(update.flight, update.current)) for update in updates
    ]
    publish_events(
        context, [(build_topic("flight", key), event) for event in events for key in event.status.flight_keys]
    )
    if keys := [
        key for update in updates if affects_connections(update) for key in update.flight.flight_keys
    ]:
        context.adapters.task_queue.enqueue_task(CONNECTION_CHECK_TASK_NAME, *keys)


def affects_connections(update: FlightUpdate) -> bool:
    """A few minutes can decide a connection, although they are too few for `update.changes`."""
    return bool(update.changes) or (
        update.current.arrival.expected_at > update.previous.arrival.expected_at
        or update.current.departure.expected_at < update.previous.departure.expected_at
    )


def lock_flights(
    session: Session, statuses_by_key: dict[str, ProviderFlightStatus], polled_keys: Collection[str]
) -> dict[str, Flight]:
    """Return one row per operating flight. A row under a codeshare's key is merged into it."""
    insert_flights(session, statuses_by_key.keys() - polled_keys)
    keys = {key for status in statuses_by_key.values() for key in status.list_flight_keys()}.union(
        polled_keys
    )
    rows = session.scalars(
        select(Flight).where(Flight.flight_key.in_(keys)).order_by(Flight.flight_key).with_for_update()
    )
    flights = {flight.flight_key: flight for flight in rows}
    for operating_key, status in statuses_by_key.items():
        if flight := flights.get(operating_key):
            flight.flight_keys = list(dict.fromkeys([*flight.flight_keys, *status.list_flight_keys()]))
            for codeshare_key in flight.flight_keys[1:]:
                if duplicate := flights.pop(codeshare_key, None):
                    flight.is_watched |= duplicate.is_watched
                    flight.viewed_at = duplicate.viewed_at or flight.viewed_at
                    session.delete(duplicate)
    return flights


def apply_status(
    flight: Flight, previous: ProviderFlightStatus | None, incoming: ProviderFlightStatus
) -> FlightUpdate | None:
    """Return None if `incoming` adds nothing to `previous`, the status that `flight` holds."""
    current = merge_status(previous, incoming) if previous else incoming
    if current == previous:
        return None
    if previous:
        values = update_previous_values(
            PreviousValues.model_validate(flight.previous_values), previous, current
        )
        flight.previous_values = values.model_dump(mode="json", exclude_none=True)
    changes, flight.notified_delay_minutes = detect_status_changes(
        previous, current, flight.notified_delay_minutes
    )
    flight.status = current.model_dump(mode="json", exclude_none=True)
    flight.revision += 1
    return FlightUpdate(flight, previous or current, current, changes)
