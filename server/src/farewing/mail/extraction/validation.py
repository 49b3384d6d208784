"""Checks of segments against reference data and plausible durations."""

import math
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from functools import lru_cache
from zoneinfo import ZoneInfo

from farewing.locations.catalog import get_catalog
from farewing.locations.distance import compute_distance_km
from farewing.mail.extraction.results import FlightSegment, HotelSegment, LocalTime, Segment

CRUISE_KM_PER_MINUTE = 13.8
WIND_KM_PER_MINUTE = 0.8
MIN_FLIGHT_KM = 45
# Time that a flight with one number can spend on intermediate stops.
MAX_STOP_MINUTES = 8 * 60
STOP_COST = 3.0
MAX_STAY = timedelta(days=120)
MAX_BOOKING_LEAD = timedelta(days=2 * 366)
# A forward without a quoted header can be dated long after the trip.
MAX_BOOKING_AGE = timedelta(days=10 * 366)
# A city stands for its busiest airport if that has this share of the city's rank.
DOMINANT_RANK_SHARE = 0.6


@dataclass(frozen=True)
class DurationRange:
    """Gate-to-gate minutes of a nonstop flight."""

    minimum: float
    typical: float
    maximum: float


@lru_cache(maxsize=4096)
def get_duration_range(origin: str, destination: str) -> DurationRange | None:
    """Return None if the airports are too close for a flight."""
    first, second = get_catalog()[origin].location, get_catalog()[destination].location
    distance_km = compute_distance_km(first, second)
    if distance_km < MIN_FLIGHT_KM:
        return None
    longitude_change = (second.lon - first.lon + 180) % 360 - 180
    eastward_share = longitude_change / math.hypot(longitude_change, second.lat - first.lat)
    typical_minutes = 40 + distance_km / (CRUISE_KM_PER_MINUTE + WIND_KM_PER_MINUTE * eastward_share)
    return DurationRange(10 + distance_km / 18, typical_minutes, typical_minutes * 1.4 + 40)


def get_time_zone(location_code: str) -> ZoneInfo:
    return ZoneInfo(get_catalog()[location_code].location.tz)


def compute_arrival(
    origin: str, destination: str, departure: datetime, arrival_time: time
) -> tuple[LocalTime, float]:
    """Return the first `arrival_time` after the local time `departure`, and the minutes until then."""
    start = departure.replace(tzinfo=get_time_zone(origin)).astimezone(get_time_zone(destination))
    end = datetime.combine(start.date(), arrival_time, start.tzinfo)
    if end <= start:
        end += timedelta(days=1)
    return LocalTime.from_datetime(end), (end.timestamp() - start.timestamp()) / 60


def compute_duration_cost(duration_range: DurationRange, minutes: float) -> float:
    """Return 0 for a typical duration, up to 1.5 for a possible one, STOP_COST or infinity."""
    if duration_range.minimum <= minutes <= duration_range.maximum:
        deviation = (minutes - duration_range.typical) / (0.25 * duration_range.typical + 30)
        # Schedules are padded more often than they are tight.
        return min(max(deviation, -2 * deviation), 1.5)
    return (
        STOP_COST
        if duration_range.maximum < minutes <= duration_range.maximum + MAX_STOP_MINUTES
        else math.inf
    )


def select_location_code(airport_codes: tuple[str, ...]) -> str:
    """Return the first of `airport_codes`, or its city's code if the city's other airports are as likely."""
    catalog = get_catalog()
    first = catalog[airport_codes[0]]
    city_rank = sum(
        catalog[code].rank
        for code in airport_codes
        if catalog[code].location.city == first.location.city
        and catalog[code].location.tz == first.location.tz
    )
    if first.rank >= DOMINANT_RANK_SHARE * city_rank:
        return airport_codes[0]
    return get_city_codes().get(airport_codes[0], airport_codes[0])


@lru_cache(maxsize=1)
def get_city_codes() -> dict[str, str]:
    cities = (entry.location for entry in get_catalog().values() if entry.location.kind == "city")
    return {airport_code: city.code for city in cities for airport_code in city.airport_codes}


def is_valid_flight(flight: FlightSegment) -> bool:
    if flight.origin not in get_catalog() or flight.destination not in get_catalog():
        return False
    has_designator = (
        len(flight.carrier) == 2 and flight.carrier.isalnum() and flight.flight_number.isdecimal()
    )
    return has_designator and flight.origin != flight.destination


def is_valid_segment(segment: Segment, sent_date: date) -> bool:
    if not sent_date - MAX_BOOKING_AGE <= segment.start.date <= sent_date + MAX_BOOKING_LEAD:
        return False
    if isinstance(segment, FlightSegment):
        return is_valid_flight(segment)
    if isinstance(segment, HotelSegment):
        return timedelta(0) < segment.end.date - segment.start.date <= MAX_STAY
    return timedelta(0) < segment.end.to_datetime(time.max) - segment.start.to_datetime() <= MAX_STAY
