"""Trips with the stored status of each flight applied, as input for rules that span several bookings."""

import uuid
from dataclasses import dataclass, field
from datetime import UTC, datetime

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from farewing.flight_status.models import Flight
from farewing.locations.service import get_location
from farewing.providers.flight_status import ProviderFlightStatus
from farewing.trips.drafts import CarDraft, FlightDraft, HotelDraft, build_segment_location, localize_time
from farewing.trips.models import Segment, Trip
from farewing.trips.queries import OFFLINE_RETENTION


@dataclass(frozen=True)
class LiveFlight:
    id: uuid.UUID
    booking_id: uuid.UUID
    booked: FlightDraft
    # `booked` with the times, terminals and destination of `status`.
    current: FlightDraft
    status: ProviderFlightStatus | None

    @property
    def flight_key(self) -> str:
        return self.booked.list_flight_keys()[0]

    @property
    def name(self) -> str:
        return f"{self.booked.carrier} {self.booked.number}"

    @property
    def is_cancelled(self) -> bool:
        return self.status is not None and self.status.state == "cancelled"


@dataclass(frozen=True)
class Stay:
    """A hotel stay or a car rental."""

    id: uuid.UUID
    booking_id: uuid.UUID
    booked: HotelDraft | CarDraft

    @property
    def name(self) -> str:
        return self.booked.name


@dataclass(frozen=True)
class LiveTrip:
    """Each list is ordered by booked start, and omits the segments of cancelled bookings."""

    id: uuid.UUID
    user_id: uuid.UUID
    # Includes the flights that their airline has cancelled.
    booked_flights: list[LiveFlight] = field(default_factory=list)
    hotels: list[Stay] = field(default_factory=list)
    cars: list[Stay] = field(default_factory=list)

    @property
    def flights(self) -> list[LiveFlight]:
        return [flight for flight in self.booked_flights if not flight.is_cancelled]


def build_live_flight(
    segment_id: uuid.UUID, booking_id: uuid.UUID, booked: FlightDraft, status: ProviderFlightStatus | None
) -> LiveFlight:
    # A flight key names only the origin, so the status of a typed-in flight can be for another route.
    if status is None or status.destination != booked.end_location.code:
        return LiveFlight(segment_id, booking_id, booked, booked, None)
    end_location = (
        build_segment_location(get_location(status.diverted_to))
        if status.diverted_to
        else booked.end_location
    )
    current_values = {
        "start_at": localize_time(status.departure.expected_at, booked.start_location.tz),
        "end_at": localize_time(status.arrival.expected_at, end_location.tz),
        "end_location": end_location,
        "departure_terminal": status.dep_terminal or booked.departure_terminal,
        "arrival_terminal": status.arr_terminal or booked.arrival_terminal,
    }
    return LiveFlight(segment_id, booking_id, booked, booked.model_copy(update=current_values), status)


def load_live_trips(session: Session, *conditions: ColumnElement[bool]) -> list[LiveTrip]:
    """Return the trips that satisfy `conditions` on the Trip table, in two queries."""
    rows = session.execute(
        select(Segment, Trip.user_id)
        .join(Trip)
        .where(~Segment.is_cancelled, *conditions)
        .order_by(Segment.start_at, Segment.id)
    ).all()
    flight_keys = list({segment.flight_key for segment, _ in rows if segment.flight_key})
    statuses: dict[str | None, ProviderFlightStatus | None] = {}
    for flight in session.scalars(select(Flight).where(Flight.flight_keys.overlap(flight_keys))):
        statuses.update(dict.fromkeys(flight.flight_keys, flight.read_status()))

    trips = {segment.trip_id: LiveTrip(segment.trip_id, user_id) for segment, user_id in rows}
    for segment, _ in rows:
        trip, draft = trips[segment.trip_id], segment.read_draft()
        if draft.kind == "flight":
            status = statuses.get(segment.flight_key)
            trip.booked_flights.append(build_live_flight(segment.id, segment.booking_id, draft, status))
        else:
            stays = trip.hotels if draft.kind == "hotel" else trip.cars
            stays.append(Stay(segment.id, segment.booking_id, draft))
    return list(trips.values())


def load_upcoming_trips(session: Session, user_id: uuid.UUID) -> list[LiveTrip]:
    return load_live_trips(
        session, Trip.user_id == user_id, Trip.end_at > datetime.now(UTC) - OFFLINE_RETENTION
    )
