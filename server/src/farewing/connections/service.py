"""Estimates connections under the current conditions at their airports."""

import asyncio
import uuid
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from functools import cache, partial

from farewing.airports.schemas import GateWalk, SecurityWait
from farewing.airports.security_waits import list_security_waits
from farewing.airports.service import find_gate_walk
from farewing.connections.estimate import AirportConditions, estimate_connection
from farewing.connections.layover_rules import build_current_connection, list_estimable_layovers
from farewing.connections.schemas import Connection, ConnectionEstimate, TripConnection
from farewing.context import Context
from farewing.errors import NotConfiguredError, UnavailableError
from farewing.trips.layovers import Layover
from farewing.trips.live_trips import load_upcoming_trips

# The current security wait applies to a connection whose inbound flight lands within this time of now.
LIVE_WAIT_WINDOW = timedelta(hours=6)
MAX_WAIT_AGE = timedelta(hours=1)


async def load_current_waits(context: Context, iata: str, now: datetime) -> list[SecurityWait]:
    try:
        waits = await list_security_waits(context, iata)
    except (NotConfiguredError, UnavailableError):
        return []
    return [wait for wait in waits if now - wait.updated_at <= MAX_WAIT_AGE]


def load_gate_walks(context: Context, connections: Sequence[Connection]) -> list[GateWalk | None]:
    # Travellers on the same flights share one query.
    find_walk = cache(partial(find_gate_walk, context))
    return [
        find_walk(connection.arrival_airport, connection.arrival_gate, connection.departure_gate)
        if connection.arrival_gate
        and connection.departure_gate
        and connection.arrival_airport == connection.departure_airport
        else None
        for connection in connections
    ]


def uses_current_waits(connection: Connection, now: datetime) -> bool:
    return abs(connection.arrival_at - now) <= LIVE_WAIT_WINDOW


async def estimate_connections(
    context: Context, connections: Sequence[Connection]
) -> list[ConnectionEstimate]:
    now = datetime.now(UTC)
    airport_codes = {
        connection.departure_airport for connection in connections if uses_current_waits(connection, now)
    }
    wait_lists = await asyncio.gather(*(load_current_waits(context, code, now) for code in airport_codes))
    waits_by_airport = dict(zip(airport_codes, wait_lists, strict=True))
    gate_walks = await asyncio.to_thread(load_gate_walks, context, connections)

    estimates = []
    for connection, gate_walk in zip(connections, gate_walks, strict=True):
        waits = waits_by_airport[connection.departure_airport] if uses_current_waits(connection, now) else []
        estimates.append(estimate_connection(connection, AirportConditions(gate_walk, waits)))
    return estimates


def load_upcoming_layovers(context: Context, user_id: uuid.UUID) -> list[Layover]:
    with context.database() as session:
        trips = load_upcoming_trips(session, user_id)
    return [layover for trip in trips for layover in list_estimable_layovers(trip.flights)]


async def list_trip_connections(context: Context, user_id: uuid.UUID) -> list[TripConnection]:
    layovers = await asyncio.to_thread(load_upcoming_layovers, context, user_id)
    estimates = await estimate_connections(
        context, [build_current_connection(layover) for layover in layovers]
    )
    return [
        TripConnection(inbound_segment_id=inbound.id, outbound_segment_id=outbound.id, estimate=estimate)
        for (inbound, outbound), estimate in zip(layovers, estimates, strict=True)
    ]
