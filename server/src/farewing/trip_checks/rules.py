"""Pure rules that find the problems of a trip."""

from collections.abc import Iterator, Sequence
from datetime import datetime, timedelta
from itertools import combinations

from farewing.accounts.models import Traveller
from farewing.trip_checks.arrivals import check_early_car_pickups, check_unused_hotel_nights
from farewing.trip_checks.nights import check_missing_hotels
from farewing.trip_checks.schemas import (
    AirportChangeCheck,
    CancellationDeadlineCheck,
    OverlapCheck,
    PassportExpiryCheck,
    TripCheck,
)
from farewing.trips.drafts import SegmentDraft
from farewing.trips.layovers import find_layovers
from farewing.trips.live_trips import LiveFlight, LiveTrip, Stay
from farewing.trips.matching import have_different_travellers, is_same_traveller

# The longest six calendar months.
PASSPORT_VALIDITY_MARGIN = timedelta(days=184)
CANCELLATION_WARNING_PERIOD = timedelta(hours=48)
# Covers collecting the next car before returning the previous one.
MAX_CAR_HANDOVER = timedelta(hours=2)


def list_segments(trip: LiveTrip) -> list[LiveFlight | Stay]:
    return [*trip.flights, *trip.hotels, *trip.cars]


def is_overlap(earlier: SegmentDraft, later: SegmentDraft) -> bool:
    if earlier.kind == "hotel":
        return later.start_at.date() < min(earlier.end_at.date(), later.end_at.date())
    tolerance = MAX_CAR_HANDOVER if earlier.kind == "car" else timedelta(0)
    return later.start_at + tolerance < earlier.end_at


def check_overlaps(segments: Sequence[LiveFlight | Stay]) -> Iterator[OverlapCheck]:
    """`segments` are of one kind. Booked times count, because a delay is not a double booking."""
    for earlier, later in combinations(segments, 2):
        if (
            is_overlap(earlier.booked, later.booked)
            and earlier.booking_id != later.booking_id
            and not have_different_travellers(earlier.booked, later.booked)
        ):
            yield OverlapCheck(
                key="overlap:{}:{}".format(*sorted([earlier.booking_id, later.booking_id])),
                segment_id=later.id,
                expires_at=min(earlier.booked.end_at, later.booked.end_at),
                name=later.name,
                other_name=earlier.name,
                start_date=later.booked.start_at.date(),
            )


def check_airport_changes(trip: LiveTrip) -> Iterator[AirportChangeCheck]:
    for inbound, outbound in find_layovers(trip.flights):
        arrival_airport = inbound.current.end_location.code or ""
        departure_airport = outbound.current.start_location.code or ""
        if arrival_airport != departure_airport:
            yield AirportChangeCheck(
                key=f"airportChange:{arrival_airport}:{outbound.flight_key}",
                segment_id=outbound.id,
                expires_at=outbound.current.start_at,
                arrival_airport=arrival_airport,
                departure_airport=departure_airport,
            )


def select_passengers(
    flights: Sequence[LiveFlight], travellers: Sequence[Traveller], account_name: str
) -> list[Traveller]:
    """Flights that name nobody are taken by the only saved traveller, or else by the account holder."""
    names = {name for flight in flights for name in flight.booked.traveller_names}
    if not names and len(travellers) == 1:
        return list(travellers)
    if not names and account_name:
        names = {account_name}
    return [
        traveller
        for traveller in travellers
        if any(is_same_traveller(name, f"{traveller.first_name} {traveller.last_name}") for name in names)
    ]


def check_passports(
    trip: LiveTrip, travellers: Sequence[Traveller], account_name: str
) -> Iterator[PassportExpiryCheck]:
    international_flights = [
        flight
        for flight in trip.flights
        if flight.booked.start_location.country_code != flight.booked.end_location.country_code
    ]
    if not international_flights:
        return
    end_date = max(segment.booked.end_at.date() for segment in list_segments(trip))
    for traveller in select_passengers(international_flights, travellers, account_name):
        if traveller.passport_expiry and traveller.passport_expiry < end_date + PASSPORT_VALIDITY_MARGIN:
            yield PassportExpiryCheck(
                key=f"passportExpiry:{traveller.id}:{traveller.passport_expiry}",
                segment_id=international_flights[0].id,
                expires_at=international_flights[-1].current.start_at,
                traveller_id=traveller.id,
                first_name=traveller.first_name,
                expiry_date=traveller.passport_expiry,
                is_valid_for_trip=traveller.passport_expiry >= end_date,
            )


def check_cancellation_deadlines(trip: LiveTrip, now: datetime) -> Iterator[CancellationDeadlineCheck]:
    for segment in list_segments(trip):
        deadline = segment.booked.free_cancellation_until
        if deadline and deadline - now <= CANCELLATION_WARNING_PERIOD:
            yield CancellationDeadlineCheck(
                key=f"cancellationDeadline:{segment.booking_id}:{deadline.timestamp():.0f}",
                segment_id=segment.id,
                expires_at=deadline,
                name=segment.name,
            )


def check_trip(
    trip: LiveTrip, travellers: Sequence[Traveller], account_name: str, now: datetime
) -> list[TripCheck]:
    """Return the checks that have not expired, most serious first. Of those with one key, the first stays."""
    checks: list[TripCheck] = [
        *check_passports(trip, travellers, account_name),
        *check_cancellation_deadlines(trip, now),
        *check_airport_changes(trip),
        *check_overlaps(trip.flights),
        *check_overlaps(trip.hotels),
        *check_overlaps(trip.cars),
        *check_unused_hotel_nights(trip),
        *check_early_car_pickups(trip),
        *check_missing_hotels(trip, now),
    ]
    checks_by_key: dict[str, TripCheck] = {}
    for check in checks:
        if check.expires_at > now:
            checks_by_key.setdefault(check.key, check)
    return list(checks_by_key.values())
