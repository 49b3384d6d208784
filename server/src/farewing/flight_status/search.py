"""Finds flights by number and date, or by airline and route."""

import asyncio
import re

from anyascii import anyascii

from farewing.context import Context
from farewing.errors import InvalidInputError, NotConfiguredError, UnavailableError
from farewing.flight_status.schemas import FlightMatch, FlightSearchParameters
from farewing.flight_status.service import load_statuses
from farewing.flight_status.updates import save_statuses
from farewing.flight_status.watching import is_date_covered
from farewing.locations.airlines import get_airlines
from farewing.locations.flight_numbers import parse_flight_number
from farewing.locations.service import find_location
from farewing.providers.flight_status import FlightStatusQuery, ProviderFlightStatus
from farewing.providers.http import ProviderError


def resolve_carrier(text: str) -> str:
    name = " ".join(anyascii(text).upper().split())
    if re.fullmatch(r"[A-Z0-9]{2}", name):
        return name
    for airline in get_airlines().values():
        if name and name in (airline.icao_code, anyascii(airline.name).upper()):
            return airline.code
    raise InvalidInputError({"airline": "Choose an airline from the list."})


def resolve_airports(field: str, code: str | None) -> list[str]:
    location = find_location(code or "")
    if location is None or not location.airport_codes:
        raise InvalidInputError({field: "Choose an airport or city from the list."})
    return location.airport_codes


def build_provider_query(parameters: FlightSearchParameters) -> FlightStatusQuery:
    if not is_date_covered(parameters.date):
        raise InvalidInputError({"date": "Choose a date from a week ago to a year ahead."})
    if parameters.airline is not None and parameters.flight_number is None:
        return FlightStatusQuery(
            carrier=resolve_carrier(parameters.airline),
            departure_date=parameters.date,
            origin_airports=resolve_airports("origin", parameters.origin),
            destination_airports=resolve_airports("destination", parameters.destination),
        )
    flight_number = parse_flight_number(parameters.flight_number or "")
    if flight_number is None:
        raise InvalidInputError({"flightNumber": "Enter the airline code and number, like TP 218."})
    return FlightStatusQuery(
        carrier=flight_number.carrier, number=flight_number.number, departure_date=parameters.date
    )


def find_searched_key(status: ProviderFlightStatus, query: FlightStatusQuery) -> str | None:
    for designator, key in zip((status, *status.codeshares), status.list_flight_keys(), strict=True):
        if designator.carrier == query.carrier and query.number in (None, designator.number):
            return key
    return None


async def search_flights(context: Context, parameters: FlightSearchParameters) -> list[FlightMatch]:
    """Return one match per leg, earliest first."""
    query = build_provider_query(parameters)
    provider = context.adapters.flight_status_provider
    if provider is None:
        raise NotConfiguredError("Flight status isn't available on this server.")
    try:
        replies = await provider.search_statuses(query)
    except ProviderError as error:
        raise UnavailableError("We couldn't get flight status just now. Please try again.") from error

    replies_by_key = {
        key: reply
        for reply in replies
        if reply.departure_date == query.departure_date and (key := find_searched_key(reply, query))
    }
    await asyncio.to_thread(save_statuses, context, list(replies_by_key.values()))
    statuses = await asyncio.to_thread(load_statuses, context, replies_by_key)
    matches = [FlightMatch(flight_key=key, status=status) for key, status in statuses.items()]
    return sorted(matches, key=lambda match: match.status.departure.scheduled_at)
