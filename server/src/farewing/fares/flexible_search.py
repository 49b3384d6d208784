"""Turns a flight search for a flexible month into one for its cheapest dates."""

from farewing.context import Context
from farewing.errors import InvalidInputError, NotFoundError
from farewing.fares.schemas import BudgetSearchRequest, DatedFare, FareCalendarRequest, FareRequest
from farewing.fares.service import get_fare_calendar, search_within_budget
from farewing.search.flights.schemas import FlightSearchRequest

ANYWHERE = "ANYWHERE"


async def find_cheapest_trip(
    context: Context, request: FlightSearchRequest, fare_request: FareRequest
) -> tuple[str, DatedFare]:
    """Return the destination's code and its fare."""
    if request.destination and request.destination != ANYWHERE:
        calendar_request = FareCalendarRequest(**dict(fare_request), destination=request.destination)
        calendar = await get_fare_calendar(context, calendar_request)
        if not calendar.fares:
            raise NotFoundError("We found no flights in that month.", code="no_fares")
        return request.destination, min(calendar.fares, key=lambda fare: fare.price)

    budget_request = BudgetSearchRequest(**dict(fare_request), max_budget=request.max_budget)
    result = await search_within_budget(context, budget_request)
    if not result.fares:
        raise NotFoundError("No destinations within budget", code="no_fares")
    return result.fares[0].destination.code, result.fares[0]


async def resolve_flexible_month(
    context: Context, request: FlightSearchRequest, currency: str
) -> FlightSearchRequest:
    """Fill in the cheapest dates and, if there is no destination, the cheapest destination."""
    if request.flexible_month is None:
        if request.nights is not None or request.destination == ANYWHERE:
            raise InvalidInputError({"flexibleMonth": "Choose a month to travel in."})
        return request
    if request.start_date or request.end_date or request.legs:
        raise InvalidInputError({"flexibleMonth": "Give either dates or a flexible month."})
    if not request.origin:
        raise InvalidInputError({"origin": "Choose where you're flying from."})

    fare_request = FareRequest(
        origin=request.origin,
        month=request.flexible_month,
        nights=request.nights,
        cabin=request.cabin or "economy",
        currency=currency,
    )
    try:
        destination, fare = await find_cheapest_trip(context, request, fare_request)
    except InvalidInputError as error:
        if "month" in error.field_errors:
            raise InvalidInputError({"flexibleMonth": error.message}) from error
        raise
    return request.model_copy(
        update={"destination": destination, "start_date": fare.departure_date, "end_date": fare.return_date}
    )
