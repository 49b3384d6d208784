"""Builds the API's FlightStatus from a stored one."""

from datetime import datetime

from farewing.flight_status.changes import compute_delay_minutes
from farewing.flight_status.models import Flight
from farewing.flight_status.schemas import FlightStatus, PreviousValues
from farewing.locations.airlines import get_airline
from farewing.locations.service import get_location
from farewing.providers.flight_status import GateTimes, ProviderFlightStatus
from farewing.trips.drafts import localize_time


def convert_to_airport_time(value: datetime, airport_code: str) -> datetime:
    return localize_time(value, get_location(airport_code).tz)


def convert_optional_time(value: datetime | None, airport_code: str) -> datetime | None:
    return convert_to_airport_time(value, airport_code) if value else None


def convert_gate_times(times: GateTimes, scheduled_airport: str, actual_airport: str) -> GateTimes:
    return GateTimes(
        scheduled_at=convert_to_airport_time(times.scheduled_at, scheduled_airport),
        estimated_at=convert_optional_time(times.estimated_at, actual_airport),
        actual_at=convert_optional_time(times.actual_at, actual_airport),
    )


def build_flight_status(flight: Flight, status: ProviderFlightStatus) -> FlightStatus:
    previous = PreviousValues.model_validate(flight.previous_values)
    previous.scheduled_departure_at = convert_optional_time(previous.scheduled_departure_at, status.origin)
    previous.scheduled_arrival_at = convert_optional_time(previous.scheduled_arrival_at, status.destination)
    return FlightStatus.model_validate(
        {
            **dict(status),
            "flight_key": flight.flight_key,
            "flight_keys": flight.flight_keys,
            "revision": flight.revision,
            "airline": get_airline(status.carrier),
            "origin": get_location(status.origin),
            "destination": get_location(status.destination),
            "diverted_to": get_location(status.diverted_to) if status.diverted_to else None,
            "departure": convert_gate_times(status.departure, status.origin, status.origin),
            "arrival": convert_gate_times(
                status.arrival, status.destination, status.diverted_to or status.destination
            ),
            "boarding_at": convert_optional_time(status.boarding_at, status.origin),
            "delay_min": compute_delay_minutes(status),
            "previous": previous,
        }
    )
