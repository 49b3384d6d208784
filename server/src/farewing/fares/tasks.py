"""Keeps observing the fares that users have searched for, so that their history has no gaps."""

import asyncio
import time
from datetime import UTC, datetime, timedelta

import structlog
from sqlalchemy import delete, or_, select, update

from farewing.context import Context
from farewing.fares.fetching import FaresUnavailableError, fetch_fares
from farewing.fares.history import FareKey, build_key_values, get_return_date
from farewing.fares.models import DailyFare, SearchedFare
from farewing.fares.query import add_destination, build_bookable_query
from farewing.locations.service import find_location
from farewing.providers.fares import FareCalendarQuery
from farewing.task_queue import Task

REFRESH_INTERVAL = timedelta(hours=12)
RETRY_DELAY = timedelta(minutes=30)
SEARCH_RETENTION = timedelta(days=60)
HISTORY_RETENTION = timedelta(days=730)
# The forecast compares a fare with those of neighbouring departure dates.
NEIGHBOR_RANGE = timedelta(days=21)
BATCH_SIZE = 10
MAX_RUN_SECONDS = 45

logger = structlog.get_logger()


def claim_due_fares(context: Context, now: datetime) -> list[FareKey]:
    """Postpone the returned fares by RETRY_DELAY, so that they are due again if their refresh fails."""
    with context.database.begin() as session:
        rows = session.scalars(
            select(SearchedFare)
            .where(SearchedFare.refresh_due_at <= now)
            .order_by(SearchedFare.refresh_due_at)
            .limit(BATCH_SIZE)
            .with_for_update(skip_locked=True)
        ).all()
        for row in rows:
            row.refresh_due_at = now + RETRY_DELAY
    return [
        FareKey(
            row.origin,
            row.destination,
            row.departure_date,
            get_return_date(row.departure_date, row.trip_days),
            row.cabin,
        )
        for row in rows
    ]


def schedule_refresh(context: Context, key: FareKey, due_at: datetime) -> None:
    with context.database.begin() as session:
        session.execute(update(SearchedFare).filter_by(**build_key_values(key)).values(refresh_due_at=due_at))


def build_refresh_query(key: FareKey, now: datetime) -> FareCalendarQuery | None:
    """Return None when the dates have passed or a location has left the catalog."""
    origin, destination = find_location(key.origin), find_location(key.destination)
    if origin is None or destination is None:
        return None
    first_date, last_date = key.departure_date - NEIGHBOR_RANGE, key.departure_date + NEIGHBOR_RANGE
    nights = key.trip_days if key.return_date else None
    query = build_bookable_query(origin, first_date, last_date, nights, key.cabin, now)
    return add_destination(query, destination) if query else None


async def refresh_fare(context: Context, key: FareKey) -> None:
    now = datetime.now(UTC)
    try:
        if query := build_refresh_query(key, now):
            await fetch_fares(context, query)
    except FaresUnavailableError:
        logger.warning("fare_not_refreshed", origin=key.origin, destination=key.destination)
    else:
        await asyncio.to_thread(schedule_refresh, context, key, now + REFRESH_INTERVAL)


async def refresh_searched_fares(context: Context) -> None:
    if not context.adapters.fare_providers:
        return
    deadline = time.monotonic() + MAX_RUN_SECONDS
    while time.monotonic() < deadline:
        keys = await asyncio.to_thread(claim_due_fares, context, datetime.now(UTC))
        if not keys:
            break
        await asyncio.gather(*(refresh_fare(context, key) for key in keys))


def delete_expired_fares(context: Context) -> None:
    now = datetime.now(UTC)
    is_finished = or_(
        SearchedFare.searched_at < now - SEARCH_RETENTION, SearchedFare.departure_date < now.date()
    )
    with context.database.begin() as session:
        session.execute(delete(SearchedFare).where(is_finished))
        session.execute(delete(DailyFare).where(DailyFare.observed_date < now.date() - HISTORY_RETENTION))


REFRESH_FARES_TASK = Task(
    "fares.refresh_searched_fares", refresh_searched_fares, interval=timedelta(minutes=1)
)
FARE_TASKS = [
    REFRESH_FARES_TASK,
    Task("fares.delete_expired_fares", delete_expired_fares, interval=timedelta(hours=1)),
]
