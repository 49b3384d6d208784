"""The daily timetable of the generated network."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from functools import lru_cache
from zoneinfo import ZoneInfo

from dev.flights.network import Carrier, Route, get_distance_km
from dev.randomness import sample_item, sample_uniform
from farewing.locations.service import get_location

LONG_HAUL_KM = 3800
CRUISE_SPEED_KMH = 860
JET_STREAM_KMH = 55
TAXI_AND_CLIMB_MINUTES = 40


@dataclass(frozen=True)
class ScheduledFlight:
    carrier: Carrier
    number: int
    operating_carrier: Carrier
    operating_number: int
    origin: str
    destination: str
    departure_at: datetime
    arrival_at: datetime
    aircraft: str


def is_eastbound(origin: str, destination: str) -> bool:
    return (get_location(destination).lon - get_location(origin).lon) % 360 < 180


def compute_duration(origin: str, destination: str) -> timedelta:
    speed_kmh = CRUISE_SPEED_KMH + (JET_STREAM_KMH if is_eastbound(origin, destination) else -JET_STREAM_KMH)
    minutes = TAXI_AND_CLIMB_MINUTES + get_distance_km(origin, destination) / speed_kmh * 60
    return timedelta(minutes=5 * round(minutes / 5))


def get_departure_window_hours(origin: str, destination: str) -> tuple[float, float]:
    if get_distance_km(origin, destination) < LONG_HAUL_KM:
        return 6, 21.5
    return (16.5, 22.5) if is_eastbound(origin, destination) else (10, 17)


def select_aircraft(route: Route) -> str:
    distance_km = get_distance_km(route.hub, route.spoke)
    if distance_km > 5500:
        types = ["Airbus A330-900", "Airbus A350-900", "Boeing 777-300ER", "Boeing 787-9"]
    elif distance_km > LONG_HAUL_KM:
        types = ["Airbus A321LR", "Airbus A330-300"]
    elif distance_km > 600:
        types = ["Airbus A320neo", "Airbus A321neo", "Airbus A220-300", "Boeing 737-800"]
    else:
        types = ["Embraer E190", "Airbus A220-100", "Airbus A319"]
    return sample_item(types, "aircraft", route.carrier.code, route.spoke)


@lru_cache(maxsize=50_000)
def list_route_flights(route: Route, origin: str, local_date: date) -> tuple[ScheduledFlight, ...]:
    """Return the flights of `route` that leave `origin` on `local_date`, earliest first. Times are in UTC."""
    operating_route = route.operating_route or route
    is_outbound = origin == route.hub
    destination = route.spoke if is_outbound else route.hub
    start_hour, end_hour = get_departure_window_hours(origin, destination)
    slot_hours = (end_hour - start_hour) / route.daily_count
    midnight = datetime.combine(local_date, time(), ZoneInfo(get_location(origin).tz))
    duration = compute_duration(origin, destination)
    aircraft = select_aircraft(operating_route)

    flights = []
    for index in range(route.daily_count):
        number_offset = 2 * index + (0 if is_outbound else 1)
        operating_number = operating_route.first_number + number_offset
        slot_position = index + sample_uniform(
            0, 0.8, "departure", operating_route.carrier.code, operating_number
        )
        minutes = 5 * round((start_hour + slot_position * slot_hours) * 12)
        departure_at = (midnight + timedelta(minutes=minutes)).astimezone(UTC)
        flights.append(
            ScheduledFlight(
                carrier=route.carrier,
                number=route.first_number + number_offset,
                operating_carrier=operating_route.carrier,
                operating_number=operating_number,
                origin=origin,
                destination=destination,
                departure_at=departure_at,
                arrival_at=departure_at + duration,
                aircraft=aircraft,
            )
        )
    return tuple(flights)
