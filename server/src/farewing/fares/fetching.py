"""Asks all fare providers at once and stores their lowest fares in the history."""

import asyncio
import hashlib
from collections.abc import Iterable
from datetime import UTC, datetime, timedelta
from decimal import Decimal

import structlog
from pydantic import BaseModel

from farewing.context import Context
from farewing.currency.money import Rates
from farewing.currency.service import get_rates
from farewing.errors import NotConfiguredError, UnavailableError
from farewing.fares.history import FareKey, FareQuote, record_fares
from farewing.locations.service import find_location
from farewing.providers.fares import FareBatch, FareCalendarQuery, FareProvider, FareQuery, ProviderFare
from farewing.providers.http import ProviderError
from farewing.search.merging import parse_batch

FRESHNESS = timedelta(hours=1)
# Short, so that a provider that did not answer is asked again soon.
PARTIAL_RESULT_FRESHNESS = timedelta(seconds=15)
LOCK_TIMEOUT_SECONDS = 18

logger = structlog.get_logger()


class FaresUnavailableError(UnavailableError):
    code = "fares_unavailable"

    def __init__(self) -> None:
        super().__init__("We couldn't get fares from the travel sites. Please try again.")


class FareFetch(BaseModel):
    """States that the history holds the providers' whole answer to a query, as of `started_at`."""

    started_at: datetime
    unanswered_providers: list[str]


def find_fare_key(fare: ProviderFare, query: FareQuery) -> FareKey | None:
    """Return None when `fare` does not answer `query`."""
    location = find_location(fare.destination)
    if location is None or not query.first_departure_date <= fare.departure_date <= query.last_departure_date:
        return None
    airport_codes = set(location.airport_codes)
    if airport_codes & set(query.origin_airports):
        return None

    return_date = None if query.nights is None else fare.departure_date + timedelta(days=query.nights)
    key = FareKey(query.origin, location.code, fare.departure_date, return_date, query.cabin)
    if not isinstance(query, FareCalendarQuery):
        return key
    return (
        key._replace(destination=query.destination)
        if airport_codes <= set(query.destination_airports)
        else None
    )


async def fetch_provider_quotes(
    provider: FareProvider, query: FareQuery, rates: Rates, now: datetime
) -> list[FareQuote]:
    if isinstance(query, FareCalendarQuery):
        response_body = await provider.fetch_fare_calendar(query)
    else:
        response_body = await provider.fetch_destination_fares(query)
    fares = parse_batch(FareBatch, response_body).fares
    quotes = [
        FareQuote(key, fare.price, fare.currency, now, fare.outbound)
        for fare in fares
        if fare.currency in rates and (key := find_fare_key(fare, query))
    ]
    if fares and not quotes:
        raise ProviderError(f"None of {len(fares)} fares matches the query and has an exchange rate")
    return quotes


def select_lowest_quotes(quotes: Iterable[FareQuote], rates: Rates) -> list[FareQuote]:
    def get_usd_value(quote: FareQuote) -> Decimal:
        return quote.price * rates[quote.currency]

    return list({quote.key: quote for quote in sorted(quotes, key=get_usd_value, reverse=True)}.values())


def save_quotes(context: Context, quotes: list[FareQuote], rates: Rates) -> None:
    with context.database.begin() as session:
        record_fares(session, quotes, rates)


async def fetch_fares(context: Context, query: FareQuery) -> FareFetch:
    """Record the providers' answers to `query`. Raises FaresUnavailableError when none answers."""
    providers = context.adapters.fare_providers
    if not providers:
        raise NotConfiguredError("Comparing fares across dates and destinations isn't available yet.")
    rates = await get_rates(context)
    fetch = FareFetch(started_at=datetime.now(UTC), unanswered_providers=[])
    quotes: list[FareQuote] = []

    async def collect_quotes(provider: FareProvider) -> None:
        try:
            async with asyncio.timeout(context.settings.provider_timeout_seconds):
                quotes.extend(await fetch_provider_quotes(provider, query, rates, fetch.started_at))
        except (ProviderError, TimeoutError) as error:
            logger.warning("fare_provider_failed", provider=provider.code, reason=repr(error))
            fetch.unanswered_providers.append(provider.name)

    await asyncio.gather(*map(collect_quotes, providers))
    if len(fetch.unanswered_providers) == len(providers):
        raise FaresUnavailableError
    await asyncio.to_thread(save_quotes, context, select_lowest_quotes(quotes, rates), rates)
    return fetch


async def ensure_fresh_fares(context: Context, query: FareQuery) -> FareFetch:
    """Return a recent fetch of `query`, or make one. Concurrent callers share it."""
    redis = context.async_redis
    query_hash = hashlib.sha256(query.model_dump_json().encode()).hexdigest()
    # History rows are per UTC date, so a fetch does not outlast its date.
    key = context.build_redis_key("fare-fetch", datetime.now(UTC).date(), query_hash)
    if fetch_json := await redis.get(key):
        return FareFetch.model_validate_json(fetch_json)

    async with redis.lock(
        f"{key}:lock",
        timeout=LOCK_TIMEOUT_SECONDS,
        blocking_timeout=LOCK_TIMEOUT_SECONDS,
        raise_on_release_error=False,
    ):
        if fetch_json := await redis.get(key):
            return FareFetch.model_validate_json(fetch_json)
        fetch = await fetch_fares(context, query)
        freshness = PARTIAL_RESULT_FRESHNESS if fetch.unanswered_providers else FRESHNESS
        await redis.set(key, fetch.model_dump_json(), ex=freshness)
        return fetch
