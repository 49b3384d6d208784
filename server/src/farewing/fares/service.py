"""Fare calendars and Budget Search. Neither needs a request, so background tasks can call them too."""

import asyncio
from collections.abc import Sequence
from datetime import UTC, datetime
from functools import cache

from farewing.auth.models import User
from farewing.context import Context
from farewing.currency.service import require_rates, select_currency
from farewing.fares.fetching import FaresUnavailableError, ensure_fresh_fares
from farewing.fares.latest_fares import load_latest_fares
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
from farewing.providers.fares import FareQuery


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
    summary, [fares] = await read_fresh_fare_lists(context, [query], currency)
    return summary, fares


async def read_fresh_fare_lists(
    context: Context, queries: Sequence[FareQuery], currency: str
) -> tuple[FareResponse, list[list[DestinationFare]]]:
    """Return one summary of all `queries`, and the fares of each."""
    rates = await require_rates(context, currency)
    fetches = await asyncio.gather(*(ensure_fresh_fares(context, query) for query in queries))

    def load_fare_lists() -> list[list[DestinationFare]]:
        with context.database() as session:
            return [
                load_latest_fares(session, query, fetch.started_at, currency, rates)
                for query, fetch in zip(queries, fetches, strict=True)
            ]

    summary = FareResponse(
        currency=currency,
        checked_at=min(fetch.started_at for fetch in fetches),
        unanswered_providers=sorted({name for fetch in fetches for name in fetch.unanswered_providers}),
    )
    return summary, await asyncio.to_thread(load_fare_lists)
