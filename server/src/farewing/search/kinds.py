"""The steps of a search that differ by product kind."""

from datetime import datetime

from farewing.currency.money import Rates
from farewing.locations.schemas import Location
from farewing.locations.service import get_location
from farewing.search.flights.merger import FlightMerger
from farewing.search.flights.query import build_flight_query
from farewing.search.merging import OfferMerger
from farewing.search.schemas import SearchQuery, SearchRequest


def build_query(request: SearchRequest, currency: str, now: datetime) -> SearchQuery:
    """Validate `request`, raising InvalidInputError, and return its canonical form."""
    return build_flight_query(request, currency, now)


def list_query_locations(query: SearchQuery) -> list[Location]:
    codes = dict.fromkeys(code for leg in query.legs for code in (leg.origin, leg.destination))
    return [get_location(code) for code in codes]


def create_merger(query: SearchQuery, rates: Rates) -> OfferMerger:
    return FlightMerger(query, rates)
