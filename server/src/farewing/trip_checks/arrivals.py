"""Finds the hotels and cars that start before the traveller has arrived."""

from collections.abc import Iterator, Sequence
from datetime import datetime, timedelta

from farewing.trip_checks.nights import get_night_end
from farewing.trip_checks.schemas import EarlyCarPickupCheck, UnusedHotelNightCheck
from farewing.trips.drafts import SegmentLocation
from farewing.trips.layovers import is_same_area
from farewing.trips.live_trips import LiveFlight, LiveTrip, Stay
from farewing.trips.matching import have_different_travellers

# A flight that lands later than this after the end of a stay belongs to another visit.
MAX_TIME_AFTER_STAY = timedelta(days=1)


def has_arrived(location: SegmentLocation, past_flights: Sequence[LiveFlight]) -> bool:
    """Return whether the last of `past_flights` that leaves or reaches the area of `location` reaches it."""
    for flight in reversed(past_flights):
        if is_same_area(flight.current.start_location, location):
            return False
        if is_same_area(flight.current.end_location, location):
            return True
    return False


def find_late_arrival(stay: Stay, flights: Sequence[LiveFlight], due_at: datetime) -> LiveFlight | None:
    """Return the flight that brings the traveller to `stay`, if they are not in its area at `due_at`."""
    location, stay_start_at = stay.booked.start_location, stay.booked.start_at
    for index, flight in enumerate(flights):
        current = flight.current
        if current.end_at <= stay_start_at:
            continue
        if is_same_area(current.start_location, location):
            if current.start_at > stay_start_at:
                return None
        elif current.end_at > due_at and is_same_area(current.end_location, location):
            is_same_visit = current.end_at <= stay.booked.end_at + MAX_TIME_AFTER_STAY
            return flight if is_same_visit and not has_arrived(location, flights[:index]) else None
    return None


def check_unused_hotel_nights(trip: LiveTrip) -> Iterator[UnusedHotelNightCheck]:
    flights = trip.flights
    for hotel in trip.hotels:
        check_in_date = hotel.booked.start_at.date()
        first_night_end = get_night_end(check_in_date, hotel.booked.start_location.tz)
        if flight := find_late_arrival(hotel, flights, first_night_end):
            yield UnusedHotelNightCheck(
                key=f"unusedHotelNight:{hotel.id}:{check_in_date}:{flight.flight_key}",
                segment_id=hotel.id,
                expires_at=flight.current.end_at,
                name=hotel.name,
                check_in_date=check_in_date,
                arrival_at=flight.current.end_at,
            )


def check_early_car_pickups(trip: LiveTrip) -> Iterator[EarlyCarPickupCheck]:
    for car in trip.cars:
        driver_flights = [
            flight for flight in trip.flights if not have_different_travellers(car.booked, flight.booked)
        ]
        if flight := find_late_arrival(car, driver_flights, car.booked.start_at):
            yield EarlyCarPickupCheck(
                key=f"earlyCarPickup:{car.id}:{car.booked.start_at.isoformat()}:{flight.flight_key}",
                segment_id=car.id,
                expires_at=flight.current.end_at,
                pickup_at=car.booked.start_at,
                arrival_at=flight.current.end_at,
            )
