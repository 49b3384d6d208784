import uuid
from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Path, Query

from farewing.auth.dependencies import CurrentUser, RateLimitSubject
from farewing.context import AppContext
from farewing.errors import InvalidInputError
from farewing.flight_status import search, service, tracking
from farewing.flight_status.schemas import (
    FlightMatch,
    FlightSearchParameters,
    FlightStatuses,
    TrackedFlight,
    TrackFlightRequest,
)
from farewing.locations.airlines import get_airlines
from farewing.locations.flight_numbers import parse_flight_key
from farewing.locations.schemas import Airline
from farewing.providers.flight_status import MAX_KEYS_PER_REQUEST
from farewing.rate_limit import RateLimit, enforce_rate_limit

READ_LIMIT = RateLimit("flight-status-reads", 600, timedelta(minutes=1))

router = APIRouter(tags=["flight status"])


@router.get("/airlines")
async def list_airlines() -> list[Airline]:
    return sorted(get_airlines().values(), key=lambda airline: airline.name.casefold())


@router.get("/flight-statuses")
async def get_flight_statuses(
    flight_keys: Annotated[
        str, Query(alias="flightKeys", max_length=4000, description="Separated by commas.")
    ],
    context: AppContext,
    subject: RateLimitSubject,
) -> FlightStatuses:
    """Reading a flight keeps it polled for 30 minutes, even if nobody follows it."""
    keys = {key.strip().upper() for key in flight_keys.split(",")}
    if len(keys) > MAX_KEYS_PER_REQUEST or not all(map(parse_flight_key, keys)):
        raise InvalidInputError({"flightKeys": f"Ask for 1 to {MAX_KEYS_PER_REQUEST} flights by their keys."})
    await enforce_rate_limit(context, READ_LIMIT, subject)
    return FlightStatuses(statuses=await service.get_current_statuses(context, keys))


@router.get("/flight-statuses/search")
async def search_flight_statuses(
    parameters: Annotated[FlightSearchParameters, Query()],
    context: AppContext,
    subject: RateLimitSubject,
) -> list[FlightMatch]:
    """One match per leg, earliest first."""
    limit = RateLimit("flight-status-searches", context.settings.searches_per_minute, timedelta(minutes=1))
    await enforce_rate_limit(context, limit, subject)
    return await search.search_flights(context, parameters)


@router.get("/tracked-flights")
def list_tracked_flights(context: AppContext, user: CurrentUser) -> list[TrackedFlight]:
    """Earliest first. A flight leaves the list a week after its departure."""
    return tracking.list_tracked_flights(context, user.id)


@router.post("/tracked-flights")
async def track_flight(request: TrackFlightRequest, context: AppContext, user: CurrentUser) -> TrackedFlight:
    """Follow a flight, or change the label of one that the user follows under any of its numbers."""
    await enforce_rate_limit(context, READ_LIMIT, user.id)
    return await tracking.track_flight(context, user.id, request)


@router.delete("/tracked-flights/{trackedFlightId}", status_code=204)
def untrack_flight(
    tracked_flight_id: Annotated[uuid.UUID, Path(alias="trackedFlightId")],
    context: AppContext,
    user: CurrentUser,
) -> None:
    tracking.untrack_flight(context, user.id, tracked_flight_id)
