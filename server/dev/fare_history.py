"""The fares that the server would have recorded, had it been asking the fake providers for months."""

from datetime import UTC, date, datetime, timedelta
from decimal import Decimal
from typing import Annotated

from fastapi import Query
from sqlalchemy import text
from sqlalchemy.orm import Session

from dev.exchange_rates import USD_VALUES, convert_from_usd
from dev.flights.calendars import build_market_legs
from dev.flights.fares import compute_market_fare_usd, get_provider_markup
from dev.provider_profiles import PROVIDER_PROFILES
from farewing.context import AppContext, Context
from farewing.fares.history import FareKey, build_key_values, load_daily_prices
from farewing.forecast.features import HISTORY_DAYS, NEIGHBOR_HISTORY_DAYS, NEIGHBOR_OFFSETS
from farewing.forecast.samples import MAX_TRAINING_LEAD_DAYS
from farewing.forecast.schemas import ForecastRequest
from farewing.forecast.service import build_fare_key
from farewing.forecast.tasks import REFIT_POLICY_TASK

TRAINING_ROUTES = [("BOS", "ROM"), ("NYC", "LON"), ("SFO", "TYO")]
TRAINING_DEPARTURE_COUNT = 28
TRAINING_TRIP_LENGTH = timedelta(days=7)

INSERT_FARES = text("""
    INSERT INTO daily_fares (origin, destination, cabin, trip_days, departure_date, observed_date,
                             lowest_price_usd, latest_price, latest_currency, latest_observed_at)
    SELECT :origin, :destination, :cabin, :trip_days, :departure_date, observed_date,
           price, price, 'USD', CAST(observed_date AS timestamp) AT TIME ZONE 'UTC'
    FROM unnest(CAST(:observed_dates AS date[]), CAST(:prices AS numeric(12, 2)[]))
         AS fare(observed_date, price)
    ON CONFLICT DO NOTHING
""")


def compute_lowest_prices_usd(key: FareKey, observed_dates: list[date]) -> list[Decimal]:
    """Return the cheapest public offer of each date, rounded in its site's currency as a search rounds it."""
    nights = key.trip_days if key.return_date else None
    legs = build_market_legs(key.origin, key.destination, key.departure_date, nights)
    markups = [
        (profile.currency, get_provider_markup(profile, legs[0]))
        for profile in PROVIDER_PROFILES
        if profile.kind == "flight"
    ]
    market_fares = [
        compute_market_fare_usd(legs, key.cabin, observed_date) for observed_date in observed_dates
    ]
    return [
        min(convert_from_usd(fare * markup, currency) * USD_VALUES[currency] for currency, markup in markups)
        for fare in market_fares
    ]


def insert_past_fares(session: Session, key: FareKey, day_count: int, today: date) -> None:
    """Insert the missing fares of the `day_count` days before the earlier of `today` and departure."""
    end_date = min(today, key.departure_date)
    observed_dates = [end_date + timedelta(days=offset) for offset in range(-day_count, 0)]
    prices = compute_lowest_prices_usd(key, observed_dates)
    session.execute(
        INSERT_FARES, {**build_key_values(key), "observed_dates": observed_dates, "prices": prices}
    )


def backfill_requested_fares(
    request: Annotated[ForecastRequest, Query()], context: AppContext
) -> ForecastRequest:
    """Replaces the dependency `read_forecast_request`, so that a forecast finds a full history."""
    key = build_fare_key(request)
    today = datetime.now(UTC).date()
    past_day_count = HISTORY_DAYS - 1
    with context.database.begin() as session:
        past_prices = load_daily_prices(
            session, key, today - timedelta(days=past_day_count), today - timedelta(days=1)
        )
        if len(past_prices) < past_day_count:
            for offset in NEIGHBOR_OFFSETS.tolist():
                neighbor_key = key.move_departure(key.departure_date + timedelta(days=offset))
                insert_past_fares(
                    session, neighbor_key, NEIGHBOR_HISTORY_DAYS if offset else past_day_count, today
                )
    return request


def seed_training_fares(context: Context) -> None:
    """Insert departed flights for the policy to be fitted to, and leave the fit to the worker."""
    today = datetime.now(UTC).date()
    departure_dates = [today + timedelta(days=offset) for offset in range(-TRAINING_DEPARTURE_COUNT, 0)]
    with context.database.begin() as session:
        for origin, destination in TRAINING_ROUTES:
            for departure_date in departure_dates:
                key = FareKey(
                    origin, destination, departure_date, departure_date + TRAINING_TRIP_LENGTH, "economy"
                )
                insert_past_fares(session, key, MAX_TRAINING_LEAD_DAYS, today)
    context.adapters.task_queue.enqueue_task(REFIT_POLICY_TASK.name)
