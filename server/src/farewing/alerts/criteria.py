"""Validates an alert request with the rules of the matching search, and converts it to canonical form."""

import calendar
import hashlib
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from farewing.alerts.regions import parse_region
from farewing.alerts.schemas import AlertCriteria, AlertRequest, AlertScope
from farewing.errors import InvalidInputError
from farewing.fares.query import resolve_location
from farewing.locations.destinations import require_destination
from farewing.locations.schemas import Location
from farewing.search.dates import build_local_datetime, find_date_error
from farewing.search.flights.query import build_flight_query, find_party_errors
from farewing.search.flights.schemas import FlightSearchRequest
from farewing.search.hotels.query import DEFAULT_GUESTS_PER_ROOM, build_hotel_query
from farewing.search.hotels.schemas import HotelSearchRequest

FLIGHT_FIELDS = {"kind", "origin", "passengers", "children", "infants", "cabin", "checked_bags", "currency"}
HOTEL_FIELDS = {"kind", "passengers", "rooms", "currency"}
FLIGHT_SCOPES: dict[str | None, AlertScope] = {None: "route", "TOP_CITIES": "city"}


def build_criteria(request: AlertRequest, default_currency: str, now: datetime) -> AlertCriteria:
    """Raises InvalidInputError."""
    if request.flexible_month and (request.start_date or request.end_date):
        raise InvalidInputError({"flexibleMonth": "Give either dates or a flexible month."})
    if not request.flexible_month and not request.start_date:
        raise InvalidInputError({"startDate": "Choose dates or a month to travel in."})
    if not request.flexible_month and request.nights is not None:
        raise InvalidInputError({"nights": "Give an end date, or a flexible month with nights."})

    currency = request.currency or default_currency
    if request.kind == "hotel":
        return build_hotel_criteria(request, currency, now)
    return build_flight_criteria(request, currency, now)


def build_flight_criteria(request: AlertRequest, currency: str, now: datetime) -> AlertCriteria:
    region = parse_region(request.destination)
    if request.scope == "region" and not region:
        raise InvalidInputError({"destination": f"We don't know a region called {request.destination}."})
    criteria = AlertCriteria.model_validate(
        dict(request)
        | {
            "scope": FLIGHT_SCOPES.get(region, "region"),
            "destination": region or request.destination,
            "passengers": request.passengers or 1,
            "cabin": request.cabin or "economy",
            "rooms": None,
            "currency": currency,
        }
    )
    start_date = list_start_dates(criteria, now)[0]
    if not region:
        build_flight_query(build_flight_request(criteria, criteria.destination, start_date), currency, now)
        return criteria

    # The checks of a flight search that need no destination.
    adults = criteria.passengers - criteria.children - criteria.infants
    if field_errors := find_party_errors(adults, criteria.infants):
        raise InvalidInputError(field_errors)
    end_date = get_end_date(criteria, start_date) or start_date
    if end_date < start_date:
        raise InvalidInputError({"endDate": "You can't return before you leave."})
    if date_error := find_date_error(end_date, get_start_location(criteria), now):
        raise InvalidInputError({"endDate": date_error})
    return criteria


def build_hotel_criteria(request: AlertRequest, currency: str, now: datetime) -> AlertCriteria:
    if request.scope == "region" or parse_region(request.destination):
        raise InvalidInputError({"destination": "A hotel alert covers one place. Choose a city or town."})
    criteria = AlertCriteria(
        kind="hotel",
        scope="city",
        destination=request.destination,
        start_date=request.start_date,
        end_date=request.end_date,
        flexible_month=request.flexible_month,
        nights=request.nights,
        passengers=request.passengers or DEFAULT_GUESTS_PER_ROOM,
        rooms=request.rooms,
        currency=currency,
    )
    query = build_hotel_query(
        build_hotel_request(criteria, list_start_dates(criteria, now)[0]), currency, now
    )
    length = {"nights": query.night_count} if criteria.flexible_month else {"end_date": query.check_out_date}
    return criteria.model_copy(update={"rooms": query.rooms, **length})


def get_start_location(criteria: AlertCriteria) -> Location:
    """Return the location whose local date decides whether the alert's dates have passed."""
    if criteria.kind == "hotel":
        return require_destination(criteria.destination, "destination")
    if not criteria.origin:
        raise InvalidInputError({"origin": "Choose where you're flying from."})
    return resolve_location(criteria.origin, "origin")


def list_requested_dates(criteria: AlertCriteria) -> list[date]:
    if criteria.start_date:
        return [criteria.start_date]
    first_date = date.fromisoformat(f"{criteria.flexible_month}-01")
    _, day_count = calendar.monthrange(first_date.year, first_date.month)
    return [first_date + timedelta(days=offset) for offset in range(day_count)]


def list_start_dates(criteria: AlertCriteria, now: datetime) -> list[date]:
    """Return the bookable departure or check-in dates in order. Raises InvalidInputError if there is none."""
    location = get_start_location(criteria)
    start_dates = list_requested_dates(criteria)
    date_errors = [find_date_error(start_date, location, now) for start_date in start_dates]
    if all(date_errors):
        raise InvalidInputError(
            {"startDate" if criteria.start_date else "flexibleMonth": str(date_errors[0])}
        )
    return [start_date for start_date, error in zip(start_dates, date_errors, strict=True) if not error]


def get_night_count(criteria: AlertCriteria) -> int | None:
    if criteria.start_date and criteria.end_date:
        return (criteria.end_date - criteria.start_date).days
    return criteria.nights


def get_end_date(criteria: AlertCriteria, start_date: date) -> date | None:
    night_count = get_night_count(criteria)
    return None if night_count is None else start_date + timedelta(days=night_count)


def compute_end_time(criteria: AlertCriteria) -> datetime:
    """Return the local midnight after the last departure or check-in date."""
    next_date = list_requested_dates(criteria)[-1] + timedelta(days=1)
    return build_local_datetime(next_date, time.min, ZoneInfo(get_start_location(criteria).tz))


def compute_search_key(criteria: AlertCriteria) -> str:
    return hashlib.sha256(criteria.model_dump_json().encode()).hexdigest()


def build_flight_request(criteria: AlertCriteria, destination: str, start_date: date) -> FlightSearchRequest:
    return FlightSearchRequest(
        **criteria.model_dump(include=FLIGHT_FIELDS),
        destination=destination,
        start_date=start_date,
        end_date=get_end_date(criteria, start_date),
    )


def build_hotel_request(criteria: AlertCriteria, start_date: date) -> HotelSearchRequest:
    return HotelSearchRequest(
        **criteria.model_dump(include=HOTEL_FIELDS),
        destination=criteria.destination,
        start_date=start_date,
        end_date=get_end_date(criteria, start_date),
    )
