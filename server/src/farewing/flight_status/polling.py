import asyncio
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta

import structlog
from sqlalchemy import select

from farewing.context import Context
from farewing.flight_status.followers import load_followed_keys
from farewing.flight_status.models import Flight
from farewing.flight_status.poll_schedule import ACTIVE_INTERVAL
from farewing.flight_status.updates import save_statuses
from farewing.flight_status.watching import watch_flights
from farewing.providers.flight_status import MAX_KEYS_PER_REQUEST
from farewing.providers.http import ProviderError

CONCURRENT_REQUEST_COUNT = 4
# A flight that nobody follows is polled for this long after its status was last read.
VIEWER_TIMEOUT = timedelta(minutes=30)

logger = structlog.get_logger()


async def poll_flights(context: Context, flight_keys: list[str]) -> None:
    provider = context.adapters.flight_status_provider
    if provider is None or not flight_keys:
        return
    try:
        async with asyncio.timeout(context.settings.provider_timeout_seconds):
            statuses = await provider.fetch_statuses(flight_keys)
    except (ProviderError, TimeoutError) as error:
        logger.warning("flight_poll_failed", flight_count=len(flight_keys), reason=repr(error))
        return
    await asyncio.to_thread(save_statuses, context, statuses, flight_keys)


async def poll_due_flights(context: Context) -> None:
    async def poll_batches() -> None:
        while flights := await asyncio.to_thread(claim_due_flights, context):
            await poll_flights(context, [flight.flight_key for flight in flights if flight.is_watched])

    if context.adapters.flight_status_provider:
        async with asyncio.TaskGroup() as group:
            for _ in range(CONCURRENT_REQUEST_COUNT):
                group.create_task(poll_batches())


def claim_due_flights(context: Context) -> Sequence[Flight]:
    """Postpone a batch by one interval, which is both the lease and the retry after a failed poll."""
    now = datetime.now(UTC)
    with context.database.begin() as session:
        flights = session.scalars(
            select(Flight)
            .where(Flight.is_watched, Flight.next_poll_at <= now)
            .order_by(Flight.next_poll_at)
            .limit(MAX_KEYS_PER_REQUEST)
            .with_for_update(skip_locked=True)
        ).all()
        followed_keys = load_followed_keys(session, flights)
        for flight in flights:
            has_viewer = flight.viewed_at is not None and now - flight.viewed_at < VIEWER_TIMEOUT
            flight.is_watched = has_viewer or not followed_keys.isdisjoint(flight.flight_keys)
            if flight.is_watched:
                flight.next_poll_at = now + ACTIVE_INTERVAL
        return flights


def claim_viewed_flights(context: Context, flight_keys: list[str]) -> list[str]:
    """Record a viewer of `flight_keys`, and claim and return the flights among them that are due."""
    due_keys = []
    with context.database.begin() as session:
        flights = watch_flights(session, flight_keys)
        now = datetime.now(UTC)
        for flight in flights:
            flight.viewed_at = now
            if flight.next_poll_at and flight.next_poll_at <= now:
                flight.next_poll_at = now + ACTIVE_INTERVAL
                due_keys.append(flight.flight_key)
    return due_keys
