"""Pure rules that pair connecting flights."""

from collections.abc import Sequence
from datetime import timedelta
from typing import NamedTuple, cast

from farewing.locations.distance import Coordinates, compute_distance_km
from farewing.trips.drafts import FlightDraft, SegmentLocation
from farewing.trips.live_trips import LiveFlight
from farewing.trips.matching import MAX_LAYOVER, have_different_travellers

SAME_AREA_RADIUS_KM = 100


class Layover(NamedTuple):
    inbound: LiveFlight
    outbound: LiveFlight


def count_layover_minutes(inbound: FlightDraft, outbound: FlightDraft) -> int:
    """The result is negative when `inbound` lands after `outbound` leaves."""
    return round((outbound.start_at - inbound.end_at) / timedelta(minutes=1))


def is_same_area(first: SegmentLocation, second: SegmentLocation) -> bool:
    if None in (first.lat, first.lon, second.lat, second.lon):
        return bool(first.city) and first.city.casefold() == second.city.casefold()
    return compute_distance_km(cast(Coordinates, first), cast(Coordinates, second)) <= SAME_AREA_RADIUS_KM


def is_onward_flight(inbound: FlightDraft, outbound: FlightDraft) -> bool:
    return (
        outbound.start_at - inbound.end_at <= MAX_LAYOVER
        and is_same_area(inbound.end_location, outbound.start_location)
        and not have_different_travellers(inbound, outbound)
    )


def find_layovers(flights: Sequence[LiveFlight]) -> list[Layover]:
    """`flights` are in booked order. The time between the two flights of a day trip is not a layover."""
    layovers = []
    for index, inbound in enumerate(flights):
        outbound = next(
            (flight for flight in flights[index + 1 :] if is_onward_flight(inbound.current, flight.current)),
            None,
        )
        if outbound and not is_same_area(outbound.booked.end_location, inbound.booked.start_location):
            layovers.append(Layover(inbound, outbound))
    return layovers
