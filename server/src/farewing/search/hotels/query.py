"""Validates a hotel search request and converts it to the query that providers receive."""

import math
from datetime import datetime, timedelta

from farewing.errors import InvalidInputError
from farewing.locations.destinations import require_destination
from farewing.providers.hotel_offers import HotelQuery
from farewing.search.dates import find_date_error
from farewing.search.hotels.schemas import HotelSearchRequest

MAX_NIGHT_COUNT = 30
DEFAULT_GUESTS_PER_ROOM = 2


def build_hotel_query(request: HotelSearchRequest, currency: str, now: datetime) -> HotelQuery:
    destination_code = request.destination or request.origin
    if not destination_code:
        raise InvalidInputError({"destination": "Choose where you're staying."})
    destination = require_destination(destination_code, "destination")

    if not request.start_date:
        raise InvalidInputError({"startDate": "Choose when you're checking in."})
    if date_error := find_date_error(request.start_date, destination, now):
        raise InvalidInputError({"startDate": date_error})

    query = HotelQuery(
        currency=currency,
        max_budget=request.max_budget,
        destination=destination,
        check_in_date=request.start_date,
        check_out_date=request.end_date or request.start_date + timedelta(days=1),
        guests=request.passengers,
        rooms=request.rooms or math.ceil(request.passengers / DEFAULT_GUESTS_PER_ROOM),
    )
    if query.night_count < 1:
        raise InvalidInputError({"endDate": "Check out at least one day after you check in."})
    if query.night_count > MAX_NIGHT_COUNT:
        raise InvalidInputError({"endDate": f"You can search for up to {MAX_NIGHT_COUNT} nights."})
    if query.rooms > query.guests:
        raise InvalidInputError({"rooms": "Each room needs at least one guest."})
    return query
