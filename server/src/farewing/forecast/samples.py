"""Training samples, and the replay of a traveller who follows advice through them."""

from collections.abc import Sequence
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from farewing.forecast.fare_table import Booleans, FareTable, Floats, Integers
from farewing.forecast.features import LEAD_DAY_KNOTS, MAX_FARE_AGE_DAYS, compute_features, count_history_days
from farewing.forecast.policy import MIN_HISTORY_DAY_COUNT
from farewing.forecast.schemas import TrackRecord

MAX_TRAINING_LEAD_DAYS = LEAD_DAY_KNOTS[-1]
MIN_TRAINING_HISTORY_DAY_COUNT = 7
BUY_HORIZON_DAYS = 7


class Samples(NamedTuple):
    """Parallel arrays with an item per observation. Each departure's items are adjacent, oldest first."""

    routes: NDArray[np.str_]
    features: Floats
    lead_days: Integers
    history_day_counts: Integers
    prices: Floats
    next_week_prices: Floats
    # The last observation before departure, when the traveller has to buy.
    is_final: Booleans

    @property
    def is_trainable(self) -> Booleans:
        return ~self.is_final & (self.history_day_counts >= MIN_TRAINING_HISTORY_DAY_COUNT)

    @property
    def is_advised(self) -> Booleans:
        return ~self.is_final & (self.history_day_counts >= MIN_HISTORY_DAY_COUNT)


def build_market_samples(table: FareTable) -> Samples:
    """Use the departures that were observed until their last days: no other has a known outcome."""
    lead_days = table.lead_days
    final_rows = np.searchsorted(table.keys, table.keys + lead_days) - 1
    rows = np.flatnonzero(
        (lead_days >= 1)
        & (lead_days <= MAX_TRAINING_LEAD_DAYS)
        & (lead_days[final_rows] <= MAX_FARE_AGE_DAYS)
    )
    next_week_rows = np.searchsorted(table.keys, table.keys[rows] + BUY_HORIZON_DAYS)
    return Samples(
        routes=np.full(len(rows), table.route),
        features=compute_features(table, rows),
        lead_days=lead_days[rows],
        history_day_counts=count_history_days(table, rows),
        prices=table.prices[rows],
        next_week_prices=table.prices[np.minimum(next_week_rows, final_rows[rows])],
        is_final=rows == final_rows[rows],
    )


def build_samples(tables: Sequence[FareTable]) -> Samples:
    columns = zip(*map(build_market_samples, tables), strict=True)
    return Samples._make(np.concatenate(column) for column in columns)


def compute_wait_gains(samples: Samples, is_wait: Booleans) -> Floats:
    """Return the share of each fare that is saved by waiting one day and then following `is_wait`."""
    buy_indexes = np.flatnonzero(~is_wait | samples.is_final)
    next_indexes = np.arange(len(is_wait)) + ~samples.is_final
    paid_prices = samples.prices[buy_indexes[np.searchsorted(buy_indexes, next_indexes)]]
    return np.asarray(1 - paid_prices / samples.prices)


def measure_track_record(samples: Samples, is_wait: Booleans) -> TrackRecord:
    gains = compute_wait_gains(samples, is_wait)[is_wait & samples.is_advised]
    return TrackRecord(
        forecast_count=int(samples.is_advised.sum()),
        wait_count=len(gains),
        wait_loss_count=int((gains < 0).sum()),
        average_wait_saving=float(gains.mean()) if len(gains) else 0,
    )
