"""Reads flight statuses."""

import asyncio
from collections.abc import Collection

from sqlalchemy import select

from farewing.context import Context
from farewing.flight_status.models import Flight
from farewing.flight_status.polling import claim_viewed_flights, poll_flights
from farewing.flight_status.presentation import build_flight_status
from farewing.flight_status.schemas import FlightStatus
from farewing.flight_status.watching import is_date_covered
from farewing.locations.flight_numbers import parse_flight_key


def load_statuses(context: Context, flight_keys: Collection[str]) -> dict[str, FlightStatus]:
    """Return the stored status of each of `flight_keys` that has one."""
    with context.database() as session:
        flights = session.scalars(select(Flight).where(Flight.flight_keys.overlap(list(flight_keys)))).all()
    return {
        key: build_flight_status(flight, status)
        for flight in flights
        if (status := flight.read_status())
        for key in flight.flight_keys
        if key in flight_keys
    }


async def get_current_statuses(context: Context, flight_keys: Collection[str]) -> dict[str, FlightStatus]:
    """Like `load_statuses`, but first poll the flights that are due, and keep polling them for a while."""
    covered_keys = [
        text
        for text in flight_keys
        if (key := parse_flight_key(text)) and is_date_covered(key.departure_date)
    ]
    if covered_keys and context.adapters.flight_status_provider:
        await poll_flights(context, await asyncio.to_thread(claim_viewed_flights, context, covered_keys))
    return await asyncio.to_thread(load_statuses, context, flight_keys)
