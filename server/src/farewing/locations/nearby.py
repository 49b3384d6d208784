"""Airports that are close enough to stand in for a searched airport or city."""

import heapq
from functools import cache

from farewing.locations.catalog import get_catalog
from farewing.locations.distance import compute_distance_km
from farewing.locations.schemas import Location
from farewing.locations.service import get_location

NEARBY_RADIUS_KM = 110
MAX_NEARBY_AIRPORT_COUNT = 8
MIN_AIRPORT_RANK = 0.005
KM_PER_LATITUDE_DEGREE = 111


@cache
def list_nearby_airports(code: str) -> list[Location]:
    """Return the busiest airports within NEARBY_RADIUS_KM of location `code`, other than its own."""
    center = get_location(code)
    entries = (
        entry
        for entry in get_catalog().values()
        if entry.rank >= MIN_AIRPORT_RANK
        and abs(entry.location.lat - center.lat) * KM_PER_LATITUDE_DEGREE <= NEARBY_RADIUS_KM
        and entry.location.kind == "airport"
        and entry.location.code not in center.airport_codes
        and compute_distance_km(center, entry.location) <= NEARBY_RADIUS_KM
    )
    busiest_entries = heapq.nlargest(MAX_NEARBY_AIRPORT_COUNT, entries, key=lambda entry: entry.rank)
    return [entry.location for entry in busiest_entries]


def expand_airport_codes(location: Location, other_end: Location) -> list[str]:
    """Return the airports of `location` and the nearby ones that do not belong to the leg's `other_end`.

    The results for the two ends of a leg are disjoint.
    """
    return location.airport_codes + [
        airport.code
        for airport in list_nearby_airports(location.code)
        if airport.code not in other_end.airport_codes
        and compute_distance_km(airport, location) < compute_distance_km(airport, other_end)
    ]
