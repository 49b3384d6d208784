"""Changes a market's prices at the fake providers, and checks the alerts on it at once."""

import asyncio
from datetime import UTC, datetime
from decimal import Decimal

from fastapi import APIRouter
from pydantic import Field
from sqlalchemy import select

from dev.price_factors import PriceFactors, build_market
from farewing.alerts.checking import check_searches
from farewing.alerts.criteria import get_start_location
from farewing.alerts.models import PriceAlert, match_active_alerts
from farewing.alerts.regions import is_in_region, parse_region
from farewing.alerts.schemas import AlertCriteria
from farewing.context import AppContext, Context
from farewing.errors import InvalidInputError
from farewing.locations.destinations import require_destination
from farewing.locations.schemas import Location
from farewing.schemas import ApiModel, LocationCode, ProductKind

REUSED_RESULT_KEY_NAMES = ("search-lease", "fare-fetch")

router = APIRouter(prefix="/prices")


class PriceChangeRequest(ApiModel):
    kind: ProductKind = "flight"
    origin: LocationCode | None = None
    destination: LocationCode
    change_percent: Decimal = Field(ge=-90, le=200)


class MarketFactor(ApiModel):
    market: str
    factor: Decimal


def list_market_locations(change: PriceChangeRequest) -> list[Location]:
    destination = require_destination(change.destination, "destination")
    if change.kind != "flight":
        return [destination]
    if not change.origin:
        raise InvalidInputError({"origin": "A flight market needs an origin."})
    return [require_destination(change.origin, "origin"), destination]


def is_on_market(criteria: AlertCriteria, kind: ProductKind, locations: list[Location]) -> bool:
    if criteria.kind != kind or get_start_location(criteria).city != locations[0].city:
        return False
    if region := parse_region(criteria.destination):
        return is_in_region(locations[-1], region)
    return require_destination(criteria.destination, "destination").city == locations[-1].city


def load_market_alerts(context: Context, kind: ProductKind, locations: list[Location]) -> list[PriceAlert]:
    with context.database() as session:
        rows = session.scalars(select(PriceAlert).where(match_active_alerts(datetime.now(UTC))))
        return [
            row for row in rows if is_on_market(AlertCriteria.model_validate(row.criteria), kind, locations)
        ]


def discard_reused_results(context: Context) -> None:
    for key_name in REUSED_RESULT_KEY_NAMES:
        for key in context.redis.scan_iter(context.build_redis_key(key_name, "*"), count=10_000):
            context.redis.delete(key)


async def check_alerts(context: Context, alerts: list[PriceAlert]) -> None:
    await check_searches(
        context, {alert.search_key: AlertCriteria.model_validate(alert.criteria) for alert in alerts}
    )


@router.get("")
def list_price_factors(context: AppContext) -> list[MarketFactor]:
    factors = PriceFactors(context.settings).load_factors()
    return [
        MarketFactor(market=market, factor=round(factor, 3)) for market, factor in sorted(factors.items())
    ]


@router.post("/changes", status_code=204)
async def change_prices(change: PriceChangeRequest, context: AppContext) -> None:
    locations = list_market_locations(change)
    alerts = await asyncio.to_thread(load_market_alerts, context, change.kind, locations)
    # An alert that the worker has not reached yet needs a price from before the change.
    await check_alerts(context, [alert for alert in alerts if alert.checked_at is None])
    market = build_market(change.kind, *locations)
    PriceFactors(context.settings).multiply_factor(market, 1 + change.change_percent / 100)
    discard_reused_results(context)
    await check_alerts(context, alerts)
