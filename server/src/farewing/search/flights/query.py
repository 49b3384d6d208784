"""Validates a flight search request and converts it to the query that providers receive."""

from dataclasses import dataclass
from datetime import date, datetime

from farewing.errors import InvalidInputError
from farewing.locations.nearby import expand_airport_codes
from farewing.locations.service import find_location, get_location
from farewing.providers.flight_offers import FlightQuery, FlightQueryLeg
from farewing.search.dates import find_date_error
from farewing.search.flights.schemas import FlightSearchRequest, SearchLeg


@dataclass(frozen=True)
class RequestedLeg:
    """A leg with the names of the request fields that its errors are reported at."""

    leg: SearchLeg
    origin_field: str
    destination_field: str
    date_field: str


def build_flight_query(request: FlightSearchRequest, currency: str, now: datetime) -> FlightQuery:
    requested_legs = list_requested_legs(request)
    adults = request.passengers - request.children - request.infants

    field_errors = find_party_errors(adults, request.infants)
    previous_date = date.min
    for requested_leg in requested_legs:
        leg_errors = find_leg_errors(requested_leg, previous_date, now)
        if leg_errors:
            field_errors = leg_errors | field_errors
            break
        previous_date = requested_leg.leg.date
    if field_errors:
        raise InvalidInputError(field_errors)

    return FlightQuery(
        currency=currency,
        legs=[
            build_query_leg(requested_leg.leg, include_nearby=request.include_nearby_airports)
            for requested_leg in requested_legs
        ],
        adults=adults,
        children=request.children,
        infants=request.infants,
        cabin=request.cabin or "economy",
        checked_bags=request.checked_bags,
        max_budget=request.max_budget,
    )


def build_query_leg(leg: SearchLeg, *, include_nearby: bool) -> FlightQueryLeg:
    origin, destination = get_location(leg.origin), get_location(leg.destination)
    return FlightQueryLeg(
        origin=leg.origin,
        destination=leg.destination,
        origin_airports=expand_airport_codes(origin, destination) if include_nearby else origin.airport_codes,
        destination_airports=(
            expand_airport_codes(destination, origin) if include_nearby else destination.airport_codes
        ),
        date=leg.date,
    )


def list_requested_legs(request: FlightSearchRequest) -> list[RequestedLeg]:
    if request.legs:
        if request.origin or request.destination or request.start_date or request.end_date:
            raise InvalidInputError({"legs": "Give either legs, or an origin, a destination and dates."})
        return [
            RequestedLeg(leg, f"legs.{index}.origin", f"legs.{index}.destination", f"legs.{index}.date")
            for index, leg in enumerate(request.legs)
        ]

    if not request.origin:
        raise InvalidInputError({"origin": "Choose where you're flying from."})
    if not request.destination:
        raise InvalidInputError({"destination": "Choose where you're flying to."})
    if not request.start_date:
        raise InvalidInputError({"startDate": "Choose when you're leaving."})
    outbound_leg = SearchLeg(origin=request.origin, destination=request.destination, date=request.start_date)
    requested_legs = [RequestedLeg(outbound_leg, "origin", "destination", "startDate")]
    if request.end_date:
        return_leg = SearchLeg(origin=request.destination, destination=request.origin, date=request.end_date)
        requested_legs.append(RequestedLeg(return_leg, "destination", "origin", "endDate"))
    return requested_legs


def find_party_errors(adults: int, infants: int) -> dict[str, str]:
    if adults < 1:
        return {"passengers": "At least one adult has to travel."}
    if infants > adults:
        return {"infants": "Each infant needs an adult's lap."}
    return {}


def find_leg_errors(requested_leg: RequestedLeg, previous_date: date, now: datetime) -> dict[str, str]:
    leg = requested_leg.leg
    origin = find_location(leg.origin)
    destination = find_location(leg.destination)
    field_errors: dict[str, str] = {}

    if not origin:
        field_errors[requested_leg.origin_field] = f"We don't know an airport or city called {leg.origin}."
    if not destination:
        field_errors[requested_leg.destination_field] = (
            f"We don't know an airport or city called {leg.destination}."
        )
    elif origin and set(origin.airport_codes) & set(destination.airport_codes):
        field_errors[requested_leg.destination_field] = (
            "Choose somewhere other than where you're leaving from."
        )

    if leg.date < previous_date:
        field_errors[requested_leg.date_field] = "This flight can't leave before the one you take first."
    elif origin and (date_error := find_date_error(leg.date, origin, now)):
        field_errors[requested_leg.date_field] = date_error
    return field_errors
