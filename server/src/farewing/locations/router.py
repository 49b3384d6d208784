from typing import Annotated

from fastapi import APIRouter, Query

from farewing.locations import service
from farewing.locations.schemas import Location

router = APIRouter(tags=["locations"])


@router.get("/locations")
def search_locations(query: Annotated[str, Query(max_length=80)]) -> list[Location]:
    """Airports and cities by code, name or country, best match first. Tolerates accents and typos."""
    return service.search_locations(query)
