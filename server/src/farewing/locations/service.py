from functools import cache, lru_cache

from farewing.locations.areas import find_area
from farewing.locations.catalog import get_catalog
from farewing.locations.index import LocationIndex
from farewing.locations.schemas import Location

MAX_RESULT_COUNT = 12


def find_location(code: str) -> Location | None:
    entry = get_catalog().get(code)
    return entry.location if entry else None


def find_airport(code: str) -> Location | None:
    location = find_location(code)
    return location if location and location.kind == "airport" else None


def get_location(code: str) -> Location:
    """Return the location of a `code` that has already been validated."""
    return get_catalog()[code].location


@cache
def get_location_index() -> LocationIndex:
    return LocationIndex(get_catalog().values())


@lru_cache(maxsize=10_000)
def search_locations(query: str) -> list[Location]:
    """Return the best matches first, each city followed by its airports."""
    area = find_area(query)
    codes = list(area.airport_codes) if area else []
    for location in get_location_index().search(query, MAX_RESULT_COUNT):
        if len(location.airport_codes) > 1:
            codes.append(location.code)
        codes += location.airport_codes
    return [get_location(code) for code in dict.fromkeys(codes)][:MAX_RESULT_COUNT]
