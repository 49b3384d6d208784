"""How often each provider's listed price holds when it is quoted."""

import asyncio
from datetime import UTC, datetime, timedelta
from decimal import Decimal

from async_lru import alru_cache
from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert

from farewing.bookings.models import PriceCheck
from farewing.bookings.schemas import PriceAccuracy
from farewing.context import Context
from farewing.search.schemas import Offer
from farewing.search.service import OFFER_FRESHNESS

ACCURACY_WINDOW = timedelta(days=30)
MIN_OFFER_COUNT = 20


def record_price_check(context: Context, offer: Offer, quoted_total: Decimal | None) -> None:
    """`quoted_total` is None for a sold-out offer. An offer counts once, and not at all when it is stale."""
    now = datetime.now(UTC)
    if now - offer.fetched_at > OFFER_FRESHNESS:
        return
    statement = insert(PriceCheck).values(
        offer_id=offer.id,
        provider_code=offer.provider_code,
        has_held=quoted_total is not None and quoted_total <= offer.charge_price,
        checked_at=now,
    )
    with context.database.begin() as session:
        session.execute(
            statement.on_conflict_do_update(
                index_elements=[PriceCheck.offer_id],
                set_={"has_held": PriceCheck.has_held & statement.excluded.has_held},
            )
        )


@alru_cache(maxsize=1, ttl=300)
async def get_price_accuracy(context: Context) -> list[PriceAccuracy]:
    return await asyncio.to_thread(load_price_accuracy, context)


def load_price_accuracy(context: Context) -> list[PriceAccuracy]:
    statement = (
        select(PriceCheck.provider_code, func.count().filter(PriceCheck.has_held), func.count())
        .where(PriceCheck.checked_at > datetime.now(UTC) - ACCURACY_WINDOW)
        .group_by(PriceCheck.provider_code)
        .having(func.count() >= MIN_OFFER_COUNT)
    )
    with context.database() as session:
        return [
            PriceAccuracy(
                provider_code=code, held_percent=100 * held_count // offer_count, offer_count=offer_count
            )
            for code, held_count, offer_count in session.execute(statement)
        ]


def delete_old_price_checks(context: Context) -> None:
    with context.database.begin() as session:
        session.execute(delete(PriceCheck).where(PriceCheck.checked_at < datetime.now(UTC) - ACCURACY_WINDOW))
