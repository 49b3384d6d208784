"""Checks each distinct search once, however many alerts share it."""

import asyncio
import time
from datetime import UTC, datetime, timedelta

import structlog
from sqlalchemy import select

from farewing.alerts.models import AlertSearch, PriceAlert, match_active_alerts
from farewing.alerts.pricing import observe_price
from farewing.alerts.recording import record_observation
from farewing.alerts.schemas import AlertCriteria
from farewing.context import Context
from farewing.currency.service import get_rates
from farewing.errors import ApiError

RETRY_DELAY = timedelta(minutes=15)
BATCH_SIZE = 10
# More would let the parsing of responses delay the event loop past the providers' timeout.
MAX_CONCURRENT_SEARCH_COUNT = 5
MAX_RUN_SECONDS = 45

logger = structlog.get_logger()


def claim_due_searches(
    context: Context, now: datetime, search_key: str | None
) -> dict[str, AlertCriteria] | None:
    """Return the criteria by search key, or None if nothing is due.

    The searches are postponed by RETRY_DELAY, so that they are due again if their check fails.
    """
    statement = select(AlertSearch).where(AlertSearch.check_due_at <= now)
    if search_key:
        statement = statement.where(AlertSearch.key == search_key)
    criteria_by_key = {}
    with context.database.begin() as session:
        searches = session.scalars(
            statement.order_by(AlertSearch.check_due_at).limit(BATCH_SIZE).with_for_update(skip_locked=True)
        ).all()
        for search in searches:
            criteria = session.scalar(
                select(PriceAlert.criteria)
                .where(PriceAlert.search_key == search.key, match_active_alerts(now))
                .limit(1)
            )
            search.check_due_at = now + RETRY_DELAY if criteria else None
            if criteria:
                criteria_by_key[search.key] = AlertCriteria.model_validate(criteria)
    return criteria_by_key if searches else None


async def check_search(
    context: Context, search_key: str, criteria: AlertCriteria, search_semaphore: asyncio.Semaphore
) -> None:
    try:
        observation = await observe_price(context, criteria, datetime.now(UTC), search_semaphore)
        rates = await get_rates(context)
        await asyncio.to_thread(record_observation, context, search_key, observation, rates)
    except ApiError as error:
        logger.warning("alert_search_not_checked", code=error.code)
    except Exception:
        # One search must not abort the others of its batch.
        logger.exception("alert_check_failed")


async def check_searches(context: Context, criteria_by_key: dict[str, AlertCriteria]) -> None:
    search_semaphore = asyncio.Semaphore(MAX_CONCURRENT_SEARCH_COUNT)
    await asyncio.gather(
        *(check_search(context, key, criteria, search_semaphore) for key, criteria in criteria_by_key.items())
    )


async def check_due_searches(context: Context, search_key: str | None = None) -> None:
    """With `search_key`, check only that search, so that a new alert does not wait behind a backlog."""
    deadline = time.monotonic() + MAX_RUN_SECONDS
    while time.monotonic() < deadline:
        criteria_by_key = await asyncio.to_thread(claim_due_searches, context, datetime.now(UTC), search_key)
        if criteria_by_key is None:
            break
        await check_searches(context, criteria_by_key)
