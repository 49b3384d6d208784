"""Validation and normalization of the legs that providers send."""

import hashlib
from datetime import datetime, timedelta
from functools import lru_cache
from itertools import pairwise
from zoneinfo import ZoneInfo

from farewing.locations.service import find_airport
from farewing.providers.flight_offers import FlightQuery, FlightQueryLeg, ProviderFlight, ProviderLeg
from farewing.search.flights.schemas import Flight, Leg

MAX_FLIGHT_DURATION = timedelta(hours=26)


@lru_cache(maxsize=10_000)
def find_airport_zone(code: str) -> ZoneInfo | None:
    airport = find_airport(code)
    return ZoneInfo(airport.tz) if airport else None


def compute_leg_id(leg: ProviderLeg) -> str:
    """Return an id that is equal for the same flights and ticketing, across providers and searches."""
    identity = " ".join(
        f"{flight.carrier}{flight.number}{flight.origin}{flight.destination}{int(flight.departure_at.timestamp())}"
        f"{'*' if flight.is_self_transfer else ''}"
        for flight in leg.flights
    )
    return hashlib.blake2b(identity.encode(), digest_size=6).hexdigest()


def is_possible_leg(leg: ProviderLeg) -> bool:
    return all(is_possible_flight(flight) for flight in leg.flights) and all(
        inbound.arrival_at < outbound.departure_at for inbound, outbound in pairwise(leg.flights)
    )


def is_possible_flight(flight: ProviderFlight) -> bool:
    return (
        find_airport_zone(flight.origin) is not None
        and find_airport_zone(flight.destination) is not None
        and timedelta(0) < flight.arrival_at - flight.departure_at <= MAX_FLIGHT_DURATION
    )


def matches_query(legs: list[Leg], query: FlightQuery) -> bool:
    return len(legs) == len(query.legs) and all(map(matches_query_leg, legs, query.legs))


def matches_query_leg(leg: Leg, query_leg: FlightQueryLeg) -> bool:
    return (
        leg.flights[0].origin in query_leg.origin_airports
        and leg.flights[-1].destination in query_leg.destination_airports
        and leg.flights[0].departure_at.date() == query_leg.date
    )


def is_possible_itinerary(legs: list[Leg]) -> bool:
    return all(
        count_minutes(earlier.flights[-1].arrival_at, later.flights[0].departure_at) > 0
        for earlier, later in pairwise(legs)
    )


def build_leg(leg_id: str, leg: ProviderLeg) -> Leg:
    return Leg(
        id=leg_id,
        duration_minutes=count_minutes(leg.flights[0].departure_at, leg.flights[-1].arrival_at),
        flights=[build_flight(flight) for flight in leg.flights],
    )


def build_flight(flight: ProviderFlight) -> Flight:
    return Flight(
        carrier=flight.carrier,
        number=flight.number,
        operating_carrier=flight.operating_carrier if flight.operating_carrier != flight.carrier else None,
        origin=flight.origin,
        destination=flight.destination,
        departure_at=flight.departure_at.astimezone(find_airport_zone(flight.origin)),
        arrival_at=flight.arrival_at.astimezone(find_airport_zone(flight.destination)),
        duration_minutes=count_minutes(flight.departure_at, flight.arrival_at),
        aircraft=flight.aircraft,
        amenities=flight.amenities,
        is_self_transfer=flight.is_self_transfer,
    )


def count_minutes(start: datetime, end: datetime) -> int:
    return round((end.timestamp() - start.timestamp()) / 60)
