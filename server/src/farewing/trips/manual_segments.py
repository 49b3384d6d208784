"""Validates one typed segment and converts it to a draft. Field errors are relative to that segment."""

from datetime import UTC, datetime, timedelta
from itertools import product

from farewing.errors import InvalidInputError
from farewing.locations.destinations import require_destination
from farewing.locations.distance import compute_distance_km
from farewing.locations.flight_numbers import parse_flight_number
from farewing.locations.schemas import Location
from farewing.locations.service import find_location, get_location
from farewing.trips.drafts import (
    CarDraft,
    FlightDraft,
    HotelDraft,
    SegmentDraft,
    build_segment_location,
    localize_time,
)
from farewing.trips.manual_schemas import ManualCar, ManualFlight, ManualHotel

# Allows for stops under one flight number, but not for an arrival date that is a day late.
MAX_EXTRA_FLIGHT_TIME = timedelta(hours=18)
MAX_STAY_DURATION = timedelta(days=366)
TYPICAL_SPEED_KMH = 820
TYPICAL_TAXI_TIME = timedelta(minutes=45)


def require_airport(code: str, field_name: str) -> Location:
    location = find_location(code)
    if location is None:
        raise InvalidInputError({field_name: f"We don't know an airport with the code {code}."})
    if len(location.airport_codes) > 1:
        codes = ", ".join(location.airport_codes)
        raise InvalidInputError({field_name: f"{location.name} has several airports. Choose one of {codes}."})
    return get_location(location.airport_codes[0])


def list_instants(wall_time: datetime, location: Location, field_name: str) -> list[datetime]:
    """Return the instants at which clocks in `location` show `wall_time`: two in the hour when DST ends."""
    instants = sorted({localize_time(wall_time.replace(fold=fold), location.tz) for fold in (0, 1)})
    if localize_time(instants[0].astimezone(UTC), location.tz).replace(tzinfo=None) != wall_time:
        raise InvalidInputError(
            {field_name: f"{location.city} skips {wall_time:%H:%M} that day, as clocks go forward."}
        )
    return instants


def resolve_flight_times(
    flight: ManualFlight, origin: Location, destination: Location
) -> tuple[datetime, datetime]:
    """Of two readings of a repeated hour, take the one whose duration fits the distance."""
    typical_duration = TYPICAL_TAXI_TIME + timedelta(
        hours=compute_distance_km(origin, destination) / TYPICAL_SPEED_KMH
    )
    readings = [
        (departure_at, arrival_at)
        for departure_at, arrival_at in product(
            list_instants(flight.departure_local, origin, "departureLocal"),
            list_instants(flight.arrival_local, destination, "arrivalLocal"),
        )
        if departure_at < arrival_at
    ]
    if not readings:
        raise InvalidInputError(
            {"arrivalLocal": "This flight lands before it takes off. Check the arrival date."}
        )
    departure_at, arrival_at = min(readings, key=lambda times: abs(times[1] - times[0] - typical_duration))
    if arrival_at - departure_at > typical_duration + MAX_EXTRA_FLIGHT_TIME:
        hour_count = (arrival_at - departure_at) // timedelta(hours=1)
        raise InvalidInputError(
            {"arrivalLocal": f"This flight would take {hour_count} hours. Check the arrival date."}
        )
    return departure_at, arrival_at


def build_flight_draft(flight: ManualFlight) -> FlightDraft:
    flight_number = parse_flight_number(flight.flight_number)
    if flight_number is None:
        raise InvalidInputError({"flightNumber": "Enter the airline's code and the number, like TP 218."})
    origin = require_airport(flight.origin, "origin")
    destination = require_airport(flight.destination, "destination")
    if origin == destination:
        raise InvalidInputError({"destination": "Choose a different airport from the one you leave from."})
    departure_at, arrival_at = resolve_flight_times(flight, origin, destination)
    return FlightDraft(
        carrier=flight_number.carrier,
        number=flight_number.number,
        start_at=departure_at,
        end_at=arrival_at,
        start_location=build_segment_location(origin),
        end_location=build_segment_location(destination),
        confirmation_code=flight.confirmation_code or None,
        seat=flight.seat or None,
    )


def validate_stay(start_at: datetime, end_at: datetime, field_name: str, order_message: str) -> None:
    if end_at <= start_at:
        raise InvalidInputError({field_name: order_message})
    if end_at - start_at > MAX_STAY_DURATION:
        raise InvalidInputError({field_name: "A booking can be at most a year long."})


def build_hotel_draft(hotel: ManualHotel) -> HotelDraft:
    town = require_destination(hotel.location, "location")
    check_in_at = list_instants(hotel.check_in_local, town, "checkInLocal")[0]
    check_out_at = list_instants(hotel.check_out_local, town, "checkOutLocal")[0]
    validate_stay(check_in_at, check_out_at, "checkOutLocal", "Check-out must be after check-in.")
    location = build_segment_location(town, address=hotel.address or None)
    return HotelDraft(
        name=hotel.name,
        start_at=check_in_at,
        end_at=check_out_at,
        start_location=location,
        end_location=location,
        room=hotel.room or None,
        phone=hotel.phone or None,
    )


def build_car_draft(car: ManualCar) -> CarDraft:
    pickup = require_destination(car.pickup_location, "pickupLocation")
    drop_off = require_destination(car.drop_off_location or car.pickup_location, "dropOffLocation")
    pickup_at = list_instants(car.pickup_local, pickup, "pickupLocal")[0]
    drop_off_at = list_instants(car.drop_off_local, drop_off, "dropOffLocal")[0]
    validate_stay(pickup_at, drop_off_at, "dropOffLocal", "Drop-off must be after pick-up.")
    start_location = build_segment_location(pickup, address=car.pickup_address or None)
    return CarDraft(
        name=car.name,
        start_at=pickup_at,
        end_at=drop_off_at,
        start_location=start_location,
        end_location=start_location if drop_off == pickup else build_segment_location(drop_off),
        vehicle=car.vehicle or None,
        phone=car.phone or None,
    )


def build_segment_draft(segment: ManualFlight | ManualHotel | ManualCar) -> SegmentDraft:
    """`model_fields_set` of the result names exactly the fields that the user can type."""
    if isinstance(segment, ManualFlight):
        return build_flight_draft(segment)
    return build_hotel_draft(segment) if isinstance(segment, ManualHotel) else build_car_draft(segment)
