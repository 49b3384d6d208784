from typing import Annotated

from fastapi import APIRouter, Query

from farewing.locations import service
from farewing.locations.destinations import search_destinations
from farewing.locations.schemas import Location
from farewing.schemas import ProductKind

router = APIRouter(tags=["locations"])


@router.get("/locations")
def search_locations(
    query: Annotated[str, Query(max_length=80)], kind: ProductKind = "flight"
) -> list[Location]:
    """Airports and cities by code, name or country, best match first. Tolerates accents and typos.

    For the kinds `hotel` and `car`, towns without an airport match too.
    """
    return service.search_locations(query) if kind == "flight" else search_destinations(query, kind)
