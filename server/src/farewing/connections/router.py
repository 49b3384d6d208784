from typing import Annotated

from fastapi import APIRouter, Depends, Query

from farewing.airports.security_waits import enforce_wait_rate_limit
from farewing.auth.dependencies import CurrentUser
from farewing.connections import later_flights, service
from farewing.connections.schemas import (
    Connection,
    ConnectionEstimate,
    ConnectionQuery,
    LaterFlightSearch,
    TripConnection,
)
from farewing.context import AppContext
from farewing.flight_status.schemas import FlightKeyText

router = APIRouter(tags=["connections"])


@router.get("/connections")
async def list_trip_connections(context: AppContext, user: CurrentUser) -> list[TripConnection]:
    """The connections of all upcoming trips, under the current gates and security waits."""
    return await service.list_trip_connections(context, user.id)


@router.get("/connections/estimate", dependencies=[Depends(enforce_wait_rate_limit)])
async def estimate_connection(
    context: AppContext, query: Annotated[ConnectionQuery, Query()]
) -> ConnectionEstimate:
    """The time needed between two flights that are not booked yet."""
    [estimate] = await service.estimate_connections(context, [Connection(**dict(query))])
    return estimate


@router.get("/connections/later-flights")
def get_later_flight_search(
    context: AppContext, user: CurrentUser, flight_key: Annotated[FlightKeyText, Query(alias="flightKey")]
) -> LaterFlightSearch:
    return later_flights.get_later_flight_search(context, user.id, flight_key)
