"""The status of a planned flight at a given time."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from pydantic import Field

from dev.airports.gates import SAMPLE_TERMINALS
from dev.flight_status.geometry import (
    Point,
    compute_heading,
    get_airport_point,
    interpolate_point,
)
from dev.flight_status.timetable import FlightPlan
from dev.flights.schedule import CRUISE_SPEED_KMH
from dev.randomness import sample_boolean, sample_item
from farewing.locations.distance import compute_distance_km
from farewing.providers.flight_status import (
    AirportCode,
    FlightState,
    GateTimes,
    OptionalLabel,
    ProviderFlightStatus,
)
from farewing.schemas import ApiModel

GATE_NOTICE = timedelta(hours=24)
DELAY_NOTICE = timedelta(hours=3)
BELT_NOTICE = timedelta(minutes=30)
BOARDING_DURATION = timedelta(minutes=40)
TAXI_DURATION = timedelta(minutes=12)
CLIMB_DURATION = timedelta(minutes=25)
CRUISE_ALTITUDE_FT = 37_000
KM_PER_NAUTICAL_MILE = 1.852
MAX_SHIFT_MINUTES = 400 * 24 * 60


class FlightOverride(ApiModel):
    """Injected changes. A field that is None leaves the simulation in control."""

    dep_gate: OptionalLabel = None
    arr_gate: OptionalLabel = None
    baggage_belt: OptionalLabel = None
    delay_min: int | None = Field(default=None, ge=0, le=1440)
    schedule_shift_min: int | None = Field(default=None, ge=-MAX_SHIFT_MINUTES, le=MAX_SHIFT_MINUTES)
    is_cancelled: bool | None = None
    diverted_to: AirportCode | None = None
    diverted_at: datetime | None = None


@dataclass(frozen=True)
class Track:
    start: Point
    end: Point
    start_at: datetime
    end_at: datetime

    def compute_point(self, time: datetime) -> Point:
        return interpolate_point(self.start, self.end, (time - self.start_at) / (self.end_at - self.start_at))

    def compute_speed_kt(self) -> int:
        hours = (self.end_at - self.start_at) / timedelta(hours=1)
        return min(round(compute_distance_km(self.start, self.end) / KM_PER_NAUTICAL_MILE / hours), 700)


def divert_track(track: Track, airport_code: str, diverted_at: datetime) -> Track:
    """A diversion that is injected before take-off begins halfway."""
    if not track.start_at < diverted_at < track.end_at:
        diverted_at = track.start_at + (track.end_at - track.start_at) / 2
    start, end = track.compute_point(diverted_at), get_airport_point(airport_code)
    duration = CLIMB_DURATION + timedelta(
        minutes=round(compute_distance_km(start, end) / CRUISE_SPEED_KMH * 60)
    )
    return Track(start, end, diverted_at, diverted_at + duration)


def select_terminal(airport_code: str, carrier: str) -> str:
    if terminal := SAMPLE_TERMINALS.get(airport_code):
        return terminal.name
    return sample_item("123", "terminal", airport_code, carrier)


def select_gate(airport_code: str, flight_key: str) -> str:
    if terminal := SAMPLE_TERMINALS.get(airport_code):
        return sample_item(terminal.gates, "gate", airport_code, flight_key)
    pier = sample_item("ABCD", "pier", airport_code, flight_key)
    return f"{pier}{sample_item(range(1, 40), 'gate', airport_code, flight_key)}"


def select_delay(plan: FlightPlan, override: FlightOverride, now: datetime) -> timedelta:
    if override.delay_min is not None:
        return timedelta(minutes=override.delay_min)
    flight_key = plan.list_flight_keys()[0]
    is_announced = plan.has_random_delay and now >= plan.departure_at - DELAY_NOTICE
    if is_announced and sample_boolean(0.2, "is delayed", flight_key):
        return timedelta(minutes=sample_item(range(8, 80), "delay", flight_key))
    return timedelta()


def select_state(departure_at: datetime, arrival_at: datetime, now: datetime) -> FlightState:
    if now >= arrival_at:
        return "landed"
    if now >= departure_at + TAXI_DURATION:
        return "airborne"
    if now >= departure_at:
        return "departed"
    return "boarding" if now >= departure_at - BOARDING_DURATION else "scheduled"


def build_gate_times(scheduled_at: datetime, expected_at: datetime, now: datetime) -> GateTimes:
    actual_at = expected_at if now >= expected_at else None
    return GateTimes(scheduled_at=scheduled_at, estimated_at=expected_at, actual_at=actual_at)


def add_position(status: ProviderFlightStatus, track: Track, now: datetime) -> None:
    point = track.compute_point(now)
    take_off_at = status.departure.expected_at + TAXI_DURATION
    climb_fraction = min(now - take_off_at, track.end_at - now, CLIMB_DURATION) / CLIMB_DURATION
    status.lat, status.lon = round(point.lat, 4), round(point.lon, 4)
    status.heading = round(compute_heading(point, track.end))
    status.altitude_ft = int(round(CRUISE_ALTITUDE_FT * climb_fraction, -2))
    status.ground_speed_kt = track.compute_speed_kt()


def add_gates(status: ProviderFlightStatus, now: datetime) -> None:
    flight_key = status.list_flight_keys()[0]
    if now >= status.departure.scheduled_at - GATE_NOTICE:
        status.dep_gate = status.dep_gate or select_gate(status.origin, flight_key)
        status.arr_gate = status.arr_gate or select_gate(status.diverted_to or status.destination, flight_key)
    if now >= status.arrival.expected_at - BELT_NOTICE:
        status.baggage_belt = status.baggage_belt or str(sample_item(range(1, 13), "belt", flight_key))


def simulate_status(plan: FlightPlan, override: FlightOverride, now: datetime) -> ProviderFlightStatus:
    shift = timedelta(minutes=override.schedule_shift_min or 0)
    status = ProviderFlightStatus(
        carrier=plan.carrier,
        number=plan.number,
        codeshares=plan.codeshares,
        departure_date=plan.departure_date,
        origin=plan.origin,
        destination=plan.destination,
        state="cancelled",
        departure=GateTimes(scheduled_at=plan.departure_at + shift),
        arrival=GateTimes(scheduled_at=plan.arrival_at + shift),
        dep_terminal=select_terminal(plan.origin, plan.carrier),
        arr_terminal=select_terminal(override.diverted_to or plan.destination, plan.carrier),
        dep_gate=override.dep_gate or plan.dep_gate,
        arr_gate=override.arr_gate or (None if override.diverted_to else plan.arr_gate),
        baggage_belt=override.baggage_belt,
        aircraft=plan.aircraft,
        updated_at=now,
    )
    if override.is_cancelled:
        return status

    delay = select_delay(plan, override, now)
    departure_at = status.departure.scheduled_at + delay
    planned_track = final_track = Track(
        get_airport_point(plan.origin),
        get_airport_point(plan.destination),
        departure_at + TAXI_DURATION,
        status.arrival.scheduled_at + delay,
    )
    if override.diverted_to:
        final_track = divert_track(planned_track, override.diverted_to, override.diverted_at or now)

    status.state = select_state(departure_at, final_track.end_at, now)
    status.boarding_at = departure_at - BOARDING_DURATION
    status.departure = build_gate_times(status.departure.scheduled_at, departure_at, now)
    status.arrival = build_gate_times(status.arrival.scheduled_at, final_track.end_at, now)
    if status.state == "airborne":
        add_position(status, final_track if now >= final_track.start_at else planned_track, now)
    if override.diverted_to:
        status.state, status.diverted_to = "diverted", override.diverted_to
    add_gates(status, now)
    return status
