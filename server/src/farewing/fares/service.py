"""Fare calendars and Budget Search. Neither needs a request, so background tasks can call them too."""

import asyncio
from collections.abc import Sequence
from datetime import UTC, datetime
from functools import cache

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import distinct_on

from farewing.auth.models import User
from farewing.context import Context
from farewing.currency.money import Rates, convert_amount
from farewing.currency.service import require_rates, select_currency
from farewing.fares.fetching import FaresUnavailableError, ensure_fresh_fares
from farewing.fares.history import LATEST_QUOTE_COLUMNS, get_return_date
from farewing.fares.models import ONE_WAY_TRIP_DAYS, DailyFare
from farewing.fares.query import build_calendar_query, build_month_query
from farewing.fares.schemas import (
    BudgetSearchRequest,
    BudgetSearchResult,
    DestinationFare,
    FareCalendar,
    FareCalendarRequest,
    FareResponse,
)
from farewing.locations.catalog import get_catalog
from farewing.locations.service import get_location
from farewing.providers.fares import FareCalendarQuery, FareQuery, LegSummary


async def get_fare_calendar(
    context: Context, request: FareCalendarRequest, user: User | None = None
) -> FareCalendar:
    query = build_calendar_query(request, datetime.now(UTC))
    summary, fares = await read_fresh_fares(context, query, select_currency(request.currency, user))
    reject_uncertain_emptiness(summary, fares)
    return FareCalendar(**dict(summary), fares=sorted(fares, key=lambda fare: fare.departure_date))


async def search_within_budget(
    context: Context, request: BudgetSearchRequest, user: User | None = None
) -> BudgetSearchResult:
    query = build_month_query(request, datetime.now(UTC))
    summary, all_fares = await read_fresh_fares(context, query, select_currency(request.currency, user))
    fares = [
        fare
        for fare in select_lowest_city_fares(all_fares)
        if request.max_budget is None or fare.price <= request.max_budget
    ]
    reject_uncertain_emptiness(summary, fares)
    return BudgetSearchResult(**dict(summary), fares=fares)


def reject_uncertain_emptiness(summary: FareResponse, fares: Sequence[DestinationFare]) -> None:
    """An empty result is true only if every provider answered."""
    if not fares and summary.unanswered_providers:
        raise FaresUnavailableError


@cache
def get_city_codes_by_airport() -> dict[str, str]:
    cities = [entry.location for entry in get_catalog().values() if entry.location.kind == "city"]
    return {airport_code: city.code for city in cities for airport_code in city.airport_codes}


def get_city_code(code: str) -> str:
    """Return the metropolitan code that covers `code`, or else `code` itself."""
    return get_city_codes_by_airport().get(code, code)


def select_lowest_city_fares(fares: list[DestinationFare]) -> list[DestinationFare]:
    """Return one fare per city, cheapest first. The history can hold both a city and its airports."""
    fares_by_city: dict[str, DestinationFare] = {}
    for fare in sorted(fares, key=lambda fare: (fare.price, fare.departure_date)):
        fares_by_city.setdefault(get_city_code(fare.destination.code), fare)
    return list(fares_by_city.values())


async def read_fresh_fares(
    context: Context, query: FareQuery, currency: str
) -> tuple[FareResponse, list[DestinationFare]]:
    rates = await require_rates(context, currency)
    fetch = await ensure_fresh_fares(context, query)
    fares = await asyncio.to_thread(load_latest_fares, context, query, fetch.started_at, currency, rates)
    summary = FareResponse(
        currency=currency, checked_at=fetch.started_at, unanswered_providers=fetch.unanswered_providers
    )
    return summary, fares


def load_latest_fares(
    context: Context, query: FareQuery, since: datetime, currency: str, rates: Rates
) -> list[DestinationFare]:
    """Return the fares observed from `since`, which includes those of searches made after the fetch."""
    trip_days = ONE_WAY_TRIP_DAYS if query.nights is None else query.nights
    statement = select(DailyFare.destination, DailyFare.departure_date, *LATEST_QUOTE_COLUMNS).where(
        DailyFare.observed_date == since.date(),
        DailyFare.origin == query.origin,
        DailyFare.cabin == query.cabin,
        DailyFare.trip_days == trip_days,
        DailyFare.departure_date.in_(query.list_departure_dates()),
        DailyFare.latest_observed_at >= since,
    )
    if isinstance(query, FareCalendarQuery):
        statement = statement.where(DailyFare.destination == query.destination)
    else:
        group_columns = (DailyFare.destination, DailyFare.latest_currency)
        statement = statement.ext(distinct_on(*group_columns)).order_by(
            *group_columns, DailyFare.latest_price, DailyFare.departure_date
        )

    with context.database() as session:
        rows = session.execute(statement).all()
    return [
        DestinationFare(
            destination=get_location(row.destination),
            departure_date=row.departure_date,
            return_date=get_return_date(row.departure_date, trip_days),
            price=price,
            outbound=build_leg_summary(row.latest_stop_count, row.latest_duration_minutes),
        )
        for row in rows
        if (price := convert_amount(row.latest_price, row.latest_currency, currency, rates))
    ]


def build_leg_summary(stop_count: int | None, duration_minutes: int | None) -> LegSummary | None:
    if stop_count is None or duration_minutes is None:
        return None
    return LegSummary(stop_count=stop_count, duration_minutes=duration_minutes)
