"""Pure rules that apply the estimate to the layovers of a trip."""

from collections.abc import Sequence
from datetime import datetime

from farewing.connections.estimate import estimate_connection
from farewing.connections.schemas import Connection, ConnectionEstimate
from farewing.locations.service import find_airport
from farewing.trips.drafts import FlightDraft
from farewing.trips.layovers import Layover, count_layover_minutes, find_layovers
from farewing.trips.live_trips import LiveFlight
from farewing.trips.matching import normalize_reference

# A connection that was unlikely as booked is notified once it has lost this much more time.
MIN_FURTHER_LOSS_MINUTES = 10


def has_known_airports(flight: LiveFlight) -> bool:
    locations = (flight.booked.start_location, flight.booked.end_location)
    return all(find_airport(location.code or "") for location in locations)


def list_estimable_layovers(flights: Sequence[LiveFlight]) -> list[Layover]:
    """A trip can hold a retired airport code, for which there is no estimate."""
    return [layover for layover in find_layovers(flights) if all(map(has_known_airports, layover))]


def has_separate_tickets(layover: Layover) -> bool:
    """One ticket can have a reference per airline, and one ticket's flights can be typed in one by one."""
    inbound, outbound = layover
    if inbound.booking_id == outbound.booking_id:
        return outbound.booked.is_self_transfer
    references = {normalize_reference(flight.booked.confirmation_code) for flight in layover}
    if "" in references:
        return inbound.booked.carrier != outbound.booked.carrier
    return len(references) > 1


def build_connection(inbound: FlightDraft, outbound: FlightDraft, *, is_self_transfer: bool) -> Connection:
    return Connection(
        origin=inbound.start_location.code or "",
        arrival_airport=inbound.end_location.code or "",
        departure_airport=outbound.start_location.code or "",
        destination=outbound.end_location.code or "",
        arrival_at=inbound.end_at,
        arrival_terminal=inbound.arrival_terminal,
        departure_terminal=outbound.departure_terminal,
        is_self_transfer=is_self_transfer,
    )


def build_current_connection(layover: Layover) -> Connection:
    inbound, outbound = layover
    connection = build_connection(
        inbound.current, outbound.current, is_self_transfer=has_separate_tickets(layover)
    )
    connection.arrival_gate = inbound.status.arr_gate if inbound.status else None
    connection.departure_gate = outbound.status.dep_gate if outbound.status else None
    return connection


def is_over(layover: Layover, now: datetime) -> bool:
    return max(layover.inbound.current.end_at, layover.outbound.current.start_at) < now


def has_become_unlikely(layover: Layover, current_estimate: ConnectionEstimate) -> bool:
    """Return False for a connection that is only as short as it was when it was booked."""
    inbound, outbound = layover
    shortfall = current_estimate.min_likely_minutes - count_layover_minutes(inbound.current, outbound.current)
    if shortfall <= 0:
        return False
    booked_estimate = estimate_connection(
        build_connection(inbound.booked, outbound.booked, is_self_transfer=current_estimate.is_self_transfer)
    )
    booked_shortfall = booked_estimate.min_likely_minutes - count_layover_minutes(
        inbound.booked, outbound.booked
    )
    return booked_shortfall <= 0 or shortfall - booked_shortfall >= MIN_FURTHER_LOSS_MINUTES
