"""Validates a car search request and converts it to the query that providers receive."""

from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from farewing.errors import InvalidInputError
from farewing.locations.destinations import require_destination
from farewing.providers.car_offers import CarQuery
from farewing.search.cars.schemas import CarSearchRequest
from farewing.search.dates import build_local_datetime, find_date_error

MAX_RENTAL_DURATION = timedelta(days=60)
MIN_RENTAL_SECONDS = 3600
DROP_OFF_TOO_EARLY = "Drop the car off at least an hour after you pick it up."


def build_car_query(request: CarSearchRequest, currency: str, now: datetime) -> CarQuery:
    pickup_code = request.origin or request.destination
    if not pickup_code:
        raise InvalidInputError({"origin": "Choose where you're picking up the car."})
    pickup_location = require_destination(pickup_code, "origin" if request.origin else "destination")
    drop_off_location = require_destination(request.destination or pickup_code, "destination")

    if not request.start_date:
        raise InvalidInputError({"startDate": "Choose when you're picking up the car."})
    if date_error := find_date_error(request.start_date, pickup_location, now):
        raise InvalidInputError({"startDate": date_error})
    end_date = request.end_date or request.start_date + timedelta(days=1)
    if end_date < request.start_date:
        raise InvalidInputError({"endDate": DROP_OFF_TOO_EARLY})
    if end_date - request.start_date > MAX_RENTAL_DURATION:
        raise InvalidInputError({"endDate": f"You can rent a car for up to {MAX_RENTAL_DURATION.days} days."})

    pickup_at = build_local_datetime(request.start_date, request.start_time, ZoneInfo(pickup_location.tz))
    drop_off_at = build_local_datetime(end_date, request.end_time, ZoneInfo(drop_off_location.tz))
    if pickup_at < now:
        raise InvalidInputError({"startTime": f"That time has already passed in {pickup_location.city}."})
    if drop_off_at.timestamp() - pickup_at.timestamp() < MIN_RENTAL_SECONDS:
        raise InvalidInputError({"endTime": DROP_OFF_TOO_EARLY})

    return CarQuery(
        currency=currency,
        max_budget=request.max_budget,
        pickup_location=pickup_location,
        drop_off_location=drop_off_location,
        pickup_at=pickup_at,
        drop_off_at=drop_off_at,
        driver_age=request.driver_age,
        passengers=request.passengers,
    )
