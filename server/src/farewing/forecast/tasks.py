"""The daily fit of the policy to the recorded fares."""

from datetime import UTC, date, datetime, timedelta

import structlog
from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from farewing.context import Context
from farewing.fares.models import DailyFare
from farewing.forecast.fare_table import FareDates, FareTable, build_fare_table
from farewing.forecast.features import (
    HISTORY_DAYS,
    MAX_FARE_AGE_DAYS,
    MAX_NEIGHBOR_OFFSET_DAYS,
    POLICY_FORMAT_VERSION,
)
from farewing.forecast.models import ForecastPolicy
from farewing.forecast.samples import MAX_TRAINING_LEAD_DAYS
from farewing.task_queue import Task

MAX_POLICY_AGE = timedelta(days=1)
TRAINING_PERIOD = timedelta(days=180)
# Bounds the worker's memory: no further market is loaded past this count.
MAX_TRAINING_FARE_COUNT = 400_000
MARKET_COLUMNS = (DailyFare.origin, DailyFare.destination, DailyFare.cabin, DailyFare.trip_days)

logger = structlog.get_logger()


def load_training_tables(session: Session, today: date) -> list[FareTable]:
    """Load the markets that have the most departures with a known outcome."""
    first_date = today - TRAINING_PERIOD
    lead_days = DailyFare.departure_date - DailyFare.observed_date
    markets = session.execute(
        select(*MARKET_COLUMNS)
        .where(DailyFare.observed_date >= first_date, lead_days.between(1, MAX_FARE_AGE_DAYS))
        .group_by(*MARKET_COLUMNS)
        .order_by(func.count().desc(), *MARKET_COLUMNS)
    ).all()

    tables: list[FareTable] = []
    fare_count = 0
    for market in markets:
        rows = session.execute(
            select(DailyFare.departure_date, DailyFare.observed_date, DailyFare.lowest_price_usd)
            .filter_by(**market._asdict())
            .where(
                DailyFare.departure_date.between(
                    first_date, today + timedelta(days=MAX_NEIGHBOR_OFFSET_DAYS)
                ),
                lead_days.between(0, MAX_TRAINING_LEAD_DAYS + HISTORY_DAYS),
            )
        )
        prices = {
            FareDates(row.departure_date, row.observed_date): float(row.lowest_price_usd) for row in rows
        }
        # Both directions share a name, so that cross-validation holds them out together.
        tables.append(build_fare_table("-".join(sorted([market.origin, market.destination])), prices))
        fare_count += len(prices)
        if fare_count >= MAX_TRAINING_FARE_COUNT:
            break
    return tables


def refit_policy(context: Context) -> None:
    """Fit and store a policy, unless one of the current format is younger than MAX_POLICY_AGE."""
    now = datetime.now(UTC)
    with context.database() as session:
        stored_policy = session.get(ForecastPolicy, POLICY_FORMAT_VERSION)
        if stored_policy and now - stored_policy.fitted_at < MAX_POLICY_AGE:
            return
        tables = load_training_tables(session, now.date())

    # Imported here, so that only the process that fits pays for loading scikit-learn.
    from farewing.forecast.training import fit_policy

    policy = fit_policy(tables)
    values = {"parameters": policy.model_dump() if policy else None, "fitted_at": now}
    with context.database.begin() as session:
        session.execute(
            insert(ForecastPolicy)
            .values(format_version=POLICY_FORMAT_VERSION, **values)
            .on_conflict_do_update(index_elements=[ForecastPolicy.format_version], set_=values)
        )
    logger.info("forecast_policy_refitted", market_count=len(tables), has_policy=policy is not None)


REFIT_POLICY_TASK = Task(
    "forecast.refit_policy", refit_policy, interval=timedelta(hours=1), time_limit=timedelta(minutes=20)
)
FORECAST_TASKS = [REFIT_POLICY_TASK]
