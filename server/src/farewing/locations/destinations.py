"""Where a hotel or a car can be searched: any city or town, or an airport."""

from functools import lru_cache
from typing import Literal

from farewing.errors import InvalidInputError
from farewing.locations.areas import find_area
from farewing.locations.catalog import get_catalog
from farewing.locations.distance import compute_distance_km
from farewing.locations.index import tokenize_text
from farewing.locations.schemas import Location
from farewing.locations.service import MAX_RESULT_COUNT, find_location, search_locations
from farewing.locations.towns import find_town, search_towns

MAX_AIRPORT_COUNT = 3
NEARBY_AIRPORT_KM = 80


def find_destination(code: str) -> Location | None:
    """Return the location for an IATA airport code, an IATA metropolitan code or a town's code."""
    town = find_town(code)
    return town.location if town else find_location(code)


def require_destination(code: str, field_name: str) -> Location:
    destination = find_destination(code)
    if destination is None:
        raise InvalidInputError({field_name: f"We don't know a place with the code {code}."})
    return destination


def find_area_towns(query: str) -> list[Location]:
    area = find_area(query)
    return [town for town_query in area.town_queries for town in search_towns(town_query, 1)] if area else []


def find_served_towns(airport: Location, query: str) -> list[Location]:
    """Return the airport's town if `query` is part of the airport's name, as an island's name often is."""
    if not set(tokenize_text(query)) <= set(tokenize_text(airport.name)):
        return []
    towns = search_towns(f"{airport.city} {airport.country_code}", 1)
    return [town for town in towns if compute_distance_km(town, airport) <= NEARBY_AIRPORT_KM] or [airport]


@lru_cache(maxsize=1000)
def search_destinations(query: str, kind: Literal["hotel", "car"]) -> list[Location]:
    """Return the best town and its airports, then the other matches. For a car, those airports come first."""
    airports = [
        location
        for location in search_locations(query)
        if location.kind == "airport" and get_catalog()[location.code].rank
    ][:MAX_AIRPORT_COUNT]
    towns = find_area_towns(query) + (find_served_towns(airports[0], query) if airports else [])
    towns += search_towns(query, MAX_RESULT_COUNT - len(airports) - len(towns))
    if not towns:
        return airports
    best_town, *other_towns = towns
    nearby_airports = [
        airport
        for airport in airports
        if compute_distance_km(airport, best_town) <= NEARBY_AIRPORT_KM or airport.code == query.strip()
    ]
    best_matches = [*nearby_airports, best_town] if kind == "car" else [best_town, *nearby_airports]
    return list({location.code: location for location in [*best_matches, *other_towns, *airports]}.values())
