"""Records and reads each day's lowest public one-adult fare."""

from collections.abc import Iterable, Sequence
from datetime import UTC, date, datetime, timedelta
from decimal import Decimal
from typing import NamedTuple

from sqlalchemy import ColumnElement, and_, case, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from farewing.currency.money import Rates, convert_amount
from farewing.fares.models import ONE_WAY_TRIP_DAYS, DailyFare
from farewing.providers.fares import LegSummary
from farewing.schemas import Cabin

LATEST_QUOTE_COLUMNS = (
    DailyFare.latest_price,
    DailyFare.latest_currency,
    DailyFare.latest_observed_at,
    DailyFare.latest_stop_count,
    DailyFare.latest_duration_minutes,
)


class FareKey(NamedTuple):
    """What a fare is for. `origin` and `destination` are airport or metropolitan codes, as searched."""

    origin: str
    destination: str
    departure_date: date
    return_date: date | None
    cabin: Cabin

    @property
    def trip_days(self) -> int:
        return (self.return_date - self.departure_date).days if self.return_date else ONE_WAY_TRIP_DAYS

    def move_departure(self, departure_date: date) -> "FareKey":
        """Return the key of a trip of the same length that leaves on `departure_date`."""
        return self._replace(
            departure_date=departure_date, return_date=get_return_date(departure_date, self.trip_days)
        )


class FareQuote(NamedTuple):
    key: FareKey
    price: Decimal
    currency: str
    observed_at: datetime
    outbound: LegSummary | None = None


class FareObservation(NamedTuple):
    key: FareKey
    observed_date: date
    price_usd: Decimal


def get_return_date(departure_date: date, trip_days: int) -> date | None:
    return None if trip_days == ONE_WAY_TRIP_DAYS else departure_date + timedelta(days=trip_days)


def build_key_values(key: FareKey) -> dict[str, object]:
    return {
        "origin": key.origin,
        "destination": key.destination,
        "cabin": key.cabin,
        "trip_days": key.trip_days,
        "departure_date": key.departure_date,
    }


def get_lock_order(key: FareKey) -> tuple[str, str, str, int, date]:
    """Concurrent upserts lock their rows in this order, so that they cannot deadlock."""
    return key.origin, key.destination, key.cabin, key.trip_days, key.departure_date


def record_fares(session: Session, quotes: Iterable[FareQuote], rates: Rates) -> None:
    """Store `quotes` under their UTC dates. A quote in a currency that `rates` lacks is skipped."""
    rows = [
        {
            **build_key_values(quote.key),
            "observed_date": quote.observed_at.astimezone(UTC).date(),
            "lowest_price_usd": price_usd,
            "latest_price": quote.price,
            "latest_currency": quote.currency,
            "latest_observed_at": quote.observed_at,
            "latest_stop_count": quote.outbound.stop_count if quote.outbound else None,
            "latest_duration_minutes": quote.outbound.duration_minutes if quote.outbound else None,
        }
        for quote in sorted(quotes, key=lambda quote: (get_lock_order(quote.key), quote.observed_at))
        if (price_usd := convert_amount(quote.price, quote.currency, "USD", rates))
    ]
    if not rows:
        return
    statement = insert(DailyFare)
    is_newer = statement.excluded.latest_observed_at >= DailyFare.latest_observed_at
    latest_values = {
        column.key: case((is_newer, statement.excluded[column.key]), else_=column)
        for column in LATEST_QUOTE_COLUMNS
    }
    lowest_price_usd = func.least(DailyFare.lowest_price_usd, statement.excluded.lowest_price_usd)
    session.connection().execute(
        statement.on_conflict_do_update(
            constraint="pk_daily_fares", set_={"lowest_price_usd": lowest_price_usd, **latest_values}
        ),
        rows,
    )


def match_departures(key: FareKey, departure_dates: Sequence[date]) -> ColumnElement[bool]:
    """Match the trips like `key` that leave on one of `departure_dates`.

    A list, unlike a range, lets the index scan skip the observed dates that the caller excludes.
    """
    return and_(
        DailyFare.origin == key.origin,
        DailyFare.destination == key.destination,
        DailyFare.cabin == key.cabin,
        DailyFare.trip_days == key.trip_days,
        DailyFare.departure_date.in_(departure_dates),
    )


def load_daily_prices(
    session: Session, key: FareKey, first_date: date, last_date: date
) -> dict[date, Decimal]:
    """Return the USD fare of `key` by observed date, oldest first. Both bounds are inclusive."""
    rows = session.execute(
        select(DailyFare.observed_date, DailyFare.lowest_price_usd)
        .where(
            match_departures(key, [key.departure_date]),
            DailyFare.observed_date.between(first_date, last_date),
        )
        .order_by(DailyFare.observed_date)
    )
    return {row.observed_date: row.lowest_price_usd for row in rows}


def load_neighbor_observations(
    session: Session, key: FareKey, max_offset_days: int, first_date: date, last_date: date
) -> list[FareObservation]:
    """Return the observations of `key` and of equally long trips that leave within `max_offset_days`."""
    departure_dates = [
        key.departure_date + timedelta(days=offset) for offset in range(-max_offset_days, max_offset_days + 1)
    ]
    rows = session.execute(
        select(DailyFare.departure_date, DailyFare.observed_date, DailyFare.lowest_price_usd)
        .where(match_departures(key, departure_dates), DailyFare.observed_date.between(first_date, last_date))
        .order_by(DailyFare.departure_date, DailyFare.observed_date)
    )
    return [
        FareObservation(key.move_departure(departure_date), observed_date, price_usd)
        for departure_date, observed_date, price_usd in rows
    ]
