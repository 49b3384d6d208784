"""The search that replaces a missed or cancelled flight."""

import uuid
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta

from farewing.connections.estimate import estimate_connection
from farewing.connections.layover_rules import (
    build_current_connection,
    has_known_airports,
    list_estimable_layovers,
)
from farewing.connections.schemas import LaterFlightSearch
from farewing.context import Context
from farewing.errors import NotFoundError
from farewing.flight_status.service import load_statuses
from farewing.locations.schemas import Location
from farewing.locations.service import get_location
from farewing.schemas import Cabin
from farewing.trips.drafts import localize_time
from farewing.trips.live_trips import LiveFlight, load_upcoming_trips

MIN_TIME_TO_DEPARTURE = timedelta(minutes=45)
# Few flights leave after this local hour, so the search moves to the next day.
LAST_SEARCHED_HOUR = 21
MAX_PASSENGER_COUNT = 9


def build_search(
    origin: Location,
    destination: Location,
    ready_at: datetime,
    now: datetime,
    *,
    passenger_count: int = 1,
    cabin: Cabin = "economy",
) -> LaterFlightSearch:
    departs_after = localize_time(max(ready_at, now + MIN_TIME_TO_DEPARTURE), origin.tz)
    day_offset = timedelta(days=1 if departs_after.hour >= LAST_SEARCHED_HOUR else 0)
    return LaterFlightSearch(
        origin=origin,
        destination=destination,
        date=departs_after.date() + day_offset,
        departs_after=departs_after.replace(second=0, microsecond=0),
        passenger_count=passenger_count,
        cabin=cabin,
    )


def build_replacement_search(
    flight: LiveFlight, trip_flights: Sequence[LiveFlight], now: datetime
) -> LaterFlightSearch:
    """Search from the origin of `flight` to the end of its journey, once the traveller can be at the gate."""
    ready_at = flight.status.departure.scheduled_at if flight.status else flight.booked.start_at
    last_flight = flight
    for layover in list_estimable_layovers(trip_flights):
        if layover.outbound is flight:
            required_minutes = estimate_connection(build_current_connection(layover)).required_minutes
            ready_at = max(ready_at, layover.inbound.current.end_at + timedelta(minutes=required_minutes))
        if layover.inbound is last_flight:
            last_flight = layover.outbound
    return build_search(
        get_location(flight.booked.start_location.code or ""),
        get_location(last_flight.booked.end_location.code or ""),
        ready_at,
        now,
        passenger_count=min(len(flight.booked.traveller_names), MAX_PASSENGER_COUNT) or 1,
        cabin=flight.booked.cabin or "economy",
    )


def get_later_flight_search(context: Context, user_id: uuid.UUID, flight_key: str) -> LaterFlightSearch:
    """For a flight that is in none of the user's trips, search its own route."""
    now = datetime.now(UTC)
    status = load_statuses(context, [flight_key]).get(flight_key)
    flight_keys = status.flight_keys if status else [flight_key]
    with context.database() as session:
        trips = load_upcoming_trips(session, user_id)
    for trip in trips:
        for flight in trip.booked_flights:
            if flight.flight_key in flight_keys and has_known_airports(flight):
                return build_replacement_search(flight, trip.booked_flights, now)
    if status is None:
        raise NotFoundError("We no longer have this flight. You can look for a new one in Search.")
    return build_search(status.origin, status.destination, status.departure.scheduled_at, now)
