"""Validates a request for a month of fares and converts it to the query that providers receive."""

import calendar
from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from farewing.errors import InvalidInputError
from farewing.fares.schemas import FareCalendarRequest, FareRequest, MonthRequest
from farewing.locations.schemas import Location
from farewing.locations.service import find_location
from farewing.providers.fares import FareCalendarQuery, FareQuery
from farewing.schemas import Cabin
from farewing.search.dates import BOOKING_HORIZON


def resolve_location(code: str, field_name: str) -> Location:
    location = find_location(code)
    if location is None:
        raise InvalidInputError({field_name: f"We don't know an airport or city called {code}."})
    return location


def build_bookable_query(
    origin: Location, first_date: date, last_date: date, nights: int | None, cabin: Cabin, now: datetime
) -> FareQuery | None:
    """Return the query for the departure dates that a search accepts, or None if there are none."""
    local_today = now.astimezone(ZoneInfo(origin.tz)).date()
    query = FareQuery(
        origin=origin.code,
        origin_airports=origin.airport_codes,
        first_departure_date=max(first_date, local_today),
        last_departure_date=min(last_date, local_today + BOOKING_HORIZON - timedelta(days=nights or 0)),
        nights=nights,
        cabin=cabin,
    )
    return query if query.first_departure_date <= query.last_departure_date else None


def add_destination(query: FareQuery, destination: Location) -> FareCalendarQuery:
    return FareCalendarQuery(
        **dict(query), destination=destination.code, destination_airports=destination.airport_codes
    )


def build_month_query(request: FareRequest, now: datetime) -> FareQuery:
    return build_origin_query(resolve_location(request.origin, "origin"), request, now)


def build_origin_query(origin: Location, request: MonthRequest, now: datetime) -> FareQuery:
    first_date = date.fromisoformat(f"{request.month}-01")
    last_date = first_date.replace(day=calendar.monthrange(first_date.year, first_date.month)[1])
    if query := build_bookable_query(origin, first_date, last_date, request.nights, request.cabin, now):
        return query
    if last_date <= now.date():
        raise InvalidInputError({"month": f"That month has already passed in {origin.city}."})
    raise InvalidInputError({"month": "You can search up to a year ahead."})


def build_calendar_query(request: FareCalendarRequest, now: datetime) -> FareCalendarQuery:
    query = build_month_query(request, now)
    destination = resolve_location(request.destination, "destination")
    if set(destination.airport_codes) & set(query.origin_airports):
        raise InvalidInputError({"destination": "Choose somewhere other than where you're leaving from."})
    return add_destination(query, destination)
