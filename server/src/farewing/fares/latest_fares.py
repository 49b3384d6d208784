"""Reads the fares that the history has received since a fetch began."""

from datetime import datetime

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Session

from farewing.currency.money import Rates, convert_amount
from farewing.fares.history import LATEST_QUOTE_COLUMNS, get_return_date
from farewing.fares.models import ONE_WAY_TRIP_DAYS, DailyFare
from farewing.fares.schemas import DestinationFare
from farewing.locations.service import get_location
from farewing.providers.fares import FareCalendarQuery, FareQuery, LegSummary

# Built once, because a meet-up search runs dozens of them.
ORIGIN_FARES = select(DailyFare.destination, DailyFare.departure_date, *LATEST_QUOTE_COLUMNS).where(
    DailyFare.observed_date == bindparam("observed_date"),
    DailyFare.origin == bindparam("origin"),
    DailyFare.cabin == bindparam("cabin"),
    DailyFare.trip_days == bindparam("trip_days"),
    DailyFare.departure_date.in_(bindparam("departure_dates")),
    DailyFare.latest_observed_at >= bindparam("since"),
)
CALENDAR_FARES = ORIGIN_FARES.where(DailyFare.destination == bindparam("destination"))
LOWEST_DESTINATION_FARES = ORIGIN_FARES.ext(
    distinct_on(DailyFare.destination, DailyFare.latest_currency)
).order_by(DailyFare.destination, DailyFare.latest_currency, DailyFare.latest_price, DailyFare.departure_date)


def load_latest_fares(
    session: Session, query: FareQuery, since: datetime, currency: str, rates: Rates
) -> list[DestinationFare]:
    """Return the fares observed from `since`, which includes those of searches made after the fetch."""
    trip_days = ONE_WAY_TRIP_DAYS if query.nights is None else query.nights
    parameters = {
        "observed_date": since.date(),
        "origin": query.origin,
        "cabin": query.cabin,
        "trip_days": trip_days,
        "departure_dates": query.list_departure_dates(),
        "since": since,
    }
    if isinstance(query, FareCalendarQuery):
        rows = session.execute(CALENDAR_FARES, parameters | {"destination": query.destination})
    else:
        rows = session.execute(LOWEST_DESTINATION_FARES, parameters)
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
