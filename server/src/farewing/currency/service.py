import asyncio
from datetime import UTC, datetime, timedelta
from decimal import Decimal

import structlog
from async_lru import alru_cache
from babel.numbers import get_currency_name
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from farewing.auth.models import User
from farewing.context import Context
from farewing.currency.models import ExchangeRate
from farewing.currency.money import DEFAULT_CURRENCY, KNOWN_CURRENCIES, Rates
from farewing.currency.schemas import Currency
from farewing.errors import UnavailableError
from farewing.providers.exchange_rates import DailyRates
from farewing.providers.http import ProviderError

# Markets close on weekends and holidays, so the last published rate stays valid for a while.
MAX_RATE_AGE = timedelta(days=7)
INITIAL_FETCH_TIMEOUT_SECONDS = 3

logger = structlog.get_logger()


@alru_cache(maxsize=1, ttl=60)
async def get_rates(context: Context) -> Rates:
    """Return the current rates. With none stored, as on a new installation, fetch them first."""
    rates = await asyncio.to_thread(load_rates, context)
    if rates.keys() != {"USD"}:
        return rates
    try:
        await asyncio.wait_for(refresh_rates(context), INITIAL_FETCH_TIMEOUT_SECONDS)
    except (ProviderError, TimeoutError) as error:
        logger.warning("exchange_rates_unavailable", reason=repr(error))
    return await asyncio.to_thread(load_rates, context)


async def require_rates(context: Context, currency: str) -> Rates:
    """Return the current rates, or raise UnavailableError when they lack `currency`."""
    rates = await get_rates(context)
    if currency not in rates:
        raise UnavailableError(f"We can't show fares in {currency} right now.", code="no_exchange_rate")
    return rates


def select_currency(requested_currency: str | None, user: User | None) -> str:
    return requested_currency or (user.currency if user else DEFAULT_CURRENCY)


def load_rates(context: Context) -> Rates:
    oldest_date = datetime.now(UTC).date() - MAX_RATE_AGE
    with context.database() as session:
        rows = session.scalars(select(ExchangeRate).where(ExchangeRate.rate_date >= oldest_date))
        return {row.currency: row.usd_value for row in rows} | {"USD": Decimal(1)}


async def refresh_rates(context: Context) -> None:
    if provider := context.adapters.exchange_rate_provider:
        await asyncio.to_thread(save_rates, context, await provider.fetch_rates())


def save_rates(context: Context, daily_rates: DailyRates) -> None:
    statement = insert(ExchangeRate).values(
        [
            {"currency": currency, "usd_value": usd_value, "rate_date": daily_rates.date}
            for currency, usd_value in sorted(daily_rates.usd_values.items())
        ]
    )
    with context.database.begin() as session:
        session.execute(
            statement.on_conflict_do_update(
                index_elements=[ExchangeRate.currency],
                set_={"usd_value": statement.excluded.usd_value, "rate_date": statement.excluded.rate_date},
                where=ExchangeRate.rate_date <= statement.excluded.rate_date,
            )
        )


async def list_currencies(context: Context) -> list[Currency]:
    codes = KNOWN_CURRENCIES.intersection(await get_rates(context))
    return [Currency(code=code, name=get_currency_name(code, locale="en")) for code in sorted(codes)]
