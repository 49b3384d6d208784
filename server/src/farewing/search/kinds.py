"""The steps of a search that differ by product kind."""

from datetime import datetime

from farewing.currency.money import Rates
from farewing.locations.schemas import Location
from farewing.locations.service import get_location
from farewing.search.cars.merger import CarMerger
from farewing.search.cars.query import build_car_query
from farewing.search.flights.merger import FlightMerger
from farewing.search.flights.query import build_flight_query
from farewing.search.hotels.merger import HotelMerger
from farewing.search.hotels.query import build_hotel_query
from farewing.search.merging import OfferMerger
from farewing.search.schemas import SearchQuery, SearchRequest


def build_query(request: SearchRequest, currency: str, now: datetime) -> SearchQuery:
    """Validate `request`, raising InvalidInputError, and return its canonical form."""
    match request.kind:
        case "flight":
            return build_flight_query(request, currency, now)
        case "hotel":
            return build_hotel_query(request, currency, now)
        case "car":
            return build_car_query(request, currency, now)


def list_query_locations(query: SearchQuery) -> list[Location]:
    match query.kind:
        case "flight":
            locations = [get_location(code) for leg in query.legs for code in (leg.origin, leg.destination)]
        case "hotel":
            locations = [query.destination]
        case "car":
            locations = [query.pickup_location, query.drop_off_location]
    return list({location.code: location for location in locations}.values())


def create_merger(query: SearchQuery, rates: Rates, now: datetime) -> OfferMerger:
    match query.kind:
        case "flight":
            return FlightMerger(query, rates, now)
        case "hotel":
            return HotelMerger(query, rates, now)
        case "car":
            return CarMerger(query, rates, now)
