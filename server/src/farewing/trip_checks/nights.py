"""Finds the nights away from home that have no hotel. A night has the date of its evening."""

from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass, replace
from datetime import date, datetime, time, timedelta
from functools import lru_cache

from farewing.locations.destinations import find_destination, find_served_towns
from farewing.locations.schemas import Location
from farewing.search.dates import BOOKING_HORIZON
from farewing.search.hotels.query import MAX_NIGHT_COUNT
from farewing.trip_checks.schemas import MissingHotelCheck
from farewing.trips.drafts import SegmentLocation, localize_time
from farewing.trips.layovers import is_same_area
from farewing.trips.live_trips import LiveFlight, LiveTrip, Stay
from farewing.trips.matching import have_different_travellers

# A traveller needs a hotel for a night if they are on the ground at this time of the next morning.
NIGHT_END = timedelta(hours=4)
MIN_HOTEL_LAYOVER = timedelta(hours=8)
MAX_GUEST_COUNT = 9


@dataclass(frozen=True)
class NightRange:
    check_in_date: date
    check_out_date: date
    # The segment that precedes these nights, and where it ends.
    segment: LiveFlight | Stay
    location: SegmentLocation


def get_coming_night(local_time: datetime) -> date:
    """Return the first night that has not ended at `local_time`."""
    return (local_time - NIGHT_END).date()


def get_night_end(night: date, tz: str) -> datetime:
    return localize_time(datetime.combine(night + timedelta(days=1), time()) + NIGHT_END, tz)


def find_flight_of_same_party(flight: LiveFlight, candidates: Iterable[LiveFlight]) -> LiveFlight | None:
    return next(
        (other for other in candidates if not have_different_travellers(flight.booked, other.booked)), None
    )


def iterate_nights_away(flights: Sequence[LiveFlight], hotels: Sequence[Stay]) -> Iterator[NightRange]:
    """Yield the nights between two bookings. Nothing is known before the first one or after the last."""
    last_check_in_date = hotels[-1].booked.start_at.date() if hotels else date.min
    if hotels:
        first_hotel = hotels[0]
        end_date = get_coming_night(flights[0].booked.start_at) if flights else last_check_in_date
        yield NightRange(
            first_hotel.booked.start_at.date(), end_date, first_hotel, first_hotel.booked.end_location
        )

    for index, flight in enumerate(flights):
        arrival_at, location = flight.current.end_at, flight.booked.end_location
        later_flights = (
            other for other in flights[index + 1 :] if other.booked.start_at >= flight.booked.end_at
        )
        next_flight = find_flight_of_same_party(flight, later_flights)
        first_flight = find_flight_of_same_party(flight, flights) or flight
        is_home = is_same_area(location, first_flight.booked.start_location)
        if is_home or (next_flight and next_flight.current.start_at - arrival_at < MIN_HOTEL_LAYOVER):
            continue
        end_date = get_coming_night(next_flight.current.start_at) if next_flight else last_check_in_date
        yield NightRange(get_coming_night(arrival_at), end_date, flight, location)


def subtract_hotels(nights: NightRange, hotels: Sequence[Stay]) -> Iterator[NightRange]:
    """Any hotel counts for the whole party, because a confirmation often names only one guest."""
    for hotel in hotels:
        check_in_date, check_out_date = hotel.booked.start_at.date(), hotel.booked.end_at.date()
        if check_out_date <= nights.check_in_date or check_in_date >= nights.check_out_date:
            continue
        if check_in_date > nights.check_in_date:
            yield replace(nights, check_out_date=check_in_date)
        location = hotel.booked.end_location if hotel.booked.end_location.code else nights.location
        nights = NightRange(check_out_date, nights.check_out_date, hotel, location)
    if nights.check_in_date < nights.check_out_date:
        yield nights


def merge_overlapping_ranges(ranges: Sequence[NightRange]) -> list[NightRange]:
    """Travellers on different flights can lack a hotel on the same nights."""
    merged: list[NightRange] = []
    for nights in sorted(ranges, key=lambda nights: nights.check_in_date):
        if merged and nights.check_in_date < merged[-1].check_out_date:
            merged[-1] = replace(
                merged[-1], check_out_date=max(merged[-1].check_out_date, nights.check_out_date)
            )
        else:
            merged.append(nights)
    return merged


@lru_cache(maxsize=1000)
def find_hotel_destination(location_code: str) -> Location | None:
    destination = find_destination(location_code)
    if destination and destination.kind == "airport":
        return find_served_towns(destination, destination.name)[0]
    return destination


def check_missing_hotels(trip: LiveTrip, now: datetime) -> Iterator[MissingHotelCheck]:
    flights = trip.flights
    gaps = [
        gap
        for nights in iterate_nights_away(flights, trip.hotels)
        for gap in subtract_hotels(nights, trip.hotels)
    ]
    party_size = max((len(flight.booked.traveller_names) for flight in flights), default=0)
    for gap in merge_overlapping_ranges(gaps):
        today = localize_time(now, gap.location.tz).date()
        check_in_date = max(gap.check_in_date, today)
        last_searchable_date = min(check_in_date + timedelta(days=MAX_NIGHT_COUNT), today + BOOKING_HORIZON)
        is_searchable = gap.check_out_date <= last_searchable_date
        yield MissingHotelCheck(
            key=f"missingHotel:{gap.check_in_date}:{gap.check_out_date}",
            segment_id=gap.segment.id,
            expires_at=localize_time(datetime.combine(gap.check_out_date, time()), gap.location.tz),
            check_in_date=check_in_date,
            check_out_date=gap.check_out_date,
            destination=find_hotel_destination(gap.location.code or "") if is_searchable else None,
            guest_count=min(party_size, MAX_GUEST_COUNT) or 1,
        )
