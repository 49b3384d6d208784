import asyncio
from datetime import UTC, date, datetime, timedelta
from decimal import Decimal

from sqlalchemy.orm import Session

from farewing.auth.models import User
from farewing.context import Context
from farewing.currency.money import DEFAULT_CURRENCY, Rates, convert_amount
from farewing.currency.service import require_rates, select_currency
from farewing.fares.history import FareKey, load_daily_prices, load_neighbor_observations
from farewing.forecast.fare_table import FareDates, build_fare_table
from farewing.forecast.features import (
    HISTORY_DAYS,
    MAX_FARE_AGE_DAYS,
    MAX_NEIGHBOR_OFFSET_DAYS,
    NEIGHBOR_HISTORY_DAYS,
    POLICY_FORMAT_VERSION,
)
from farewing.forecast.models import ForecastPolicy
from farewing.forecast.policy import (
    MIN_HISTORY_DAY_COUNT,
    FittedPolicy,
    Recommendation,
    compute_recommendations,
)
from farewing.forecast.schemas import DailyPrice, ForecastRequest, PriceForecast
from farewing.search.flights.query import build_flight_query
from farewing.search.flights.schemas import FlightSearchRequest


def build_fare_key(request: ForecastRequest) -> FareKey:
    """Raise InvalidInputError for a route or dates that a flight search would refuse."""
    build_flight_query(
        FlightSearchRequest(kind="flight", **dict(request)), DEFAULT_CURRENCY, datetime.now(UTC)
    )
    return FareKey(request.origin, request.destination, request.start_date, request.end_date, request.cabin)


async def get_forecast(context: Context, request: ForecastRequest, user: User | None) -> PriceForecast:
    key = build_fare_key(request)
    currency = select_currency(request.currency, user)
    rates = await require_rates(context, currency)
    return await asyncio.to_thread(build_forecast, context, key, currency, rates)


def build_forecast(context: Context, key: FareKey, currency: str, rates: Rates) -> PriceForecast:
    today = datetime.now(UTC).date()
    first_date = today - timedelta(days=HISTORY_DAYS - 1)
    with context.database() as session:
        policy = load_policy(session)
        prices_usd = load_daily_prices(session, key, first_date, today)
        recommendation = find_recommendation(session, policy, key, prices_usd, today)
    return PriceForecast(
        route_key=":".join(str(part) for part in key if part),
        advice=recommendation.advice if recommendation else None,
        confidence=recommendation.confidence if recommendation else None,
        currency=currency,
        history=[
            DailyPrice(date=observed_date, min_price=price)
            for observed_date, price_usd in prices_usd.items()
            if (price := convert_amount(price_usd, "USD", currency, rates))
        ],
        history_start_date=first_date,
        history_end_date=today,
        min_history_day_count=MIN_HISTORY_DAY_COUNT,
        track_record=policy.track_record if policy else None,
    )


def load_policy(session: Session) -> FittedPolicy | None:
    row = session.get(ForecastPolicy, POLICY_FORMAT_VERSION)
    return FittedPolicy.model_validate(row.parameters) if row and row.parameters else None


def find_recommendation(
    session: Session, policy: FittedPolicy | None, key: FareKey, prices_usd: dict[date, Decimal], today: date
) -> Recommendation | None:
    """Return the advice for the latest of `prices_usd`, or None if they are too few or too old."""
    if len(prices_usd) < MIN_HISTORY_DAY_COUNT:
        return None
    latest_date = max(prices_usd)
    if (today - latest_date).days > MAX_FARE_AGE_DAYS:
        return None

    neighbors = load_neighbor_observations(
        session,
        key,
        MAX_NEIGHBOR_OFFSET_DAYS,
        latest_date - timedelta(days=NEIGHBOR_HISTORY_DAYS),
        latest_date,
    )
    prices = {
        FareDates(fare.key.departure_date, fare.observed_date): float(fare.price_usd) for fare in neighbors
    }
    for observed_date, price_usd in prices_usd.items():
        prices[FareDates(key.departure_date, observed_date)] = float(price_usd)
    table = build_fare_table(f"{key.origin}-{key.destination}", prices)
    [recommendation] = compute_recommendations(
        policy, table, table.find_rows(FareDates(key.departure_date, latest_date))
    )
    return recommendation
