from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date
from typing import NamedTuple

import numpy as np
from numpy.typing import ArrayLike, NDArray

Floats = NDArray[np.float64]
Integers = NDArray[np.int64]
Booleans = NDArray[np.bool_]

# Greater than every date ordinal, so that keys sort by departure date and then by observed date.
DEPARTURE_STRIDE = 2**22


class FareDates(NamedTuple):
    departure_date: date
    observed_date: date


@dataclass(frozen=True)
class FareTable:
    """The daily fares of one market: one route, cabin and trip length, in any one currency.

    Each key encodes a departure date and an observed date. Keys are sorted, and `prices` is parallel to them.
    """

    route: str
    keys: Integers
    prices: Floats

    @property
    def departure_ordinals(self) -> Integers:
        return self.keys // DEPARTURE_STRIDE

    @property
    def lead_days(self) -> Integers:
        return self.departure_ordinals - self.keys % DEPARTURE_STRIDE

    def get_dates(self, row: int) -> FareDates:
        return FareDates(*map(date.fromordinal, divmod(int(self.keys[row]), DEPARTURE_STRIDE)))

    def find_rows(self, dates: FareDates) -> Integers:
        return np.flatnonzero(self.keys == encode_key(dates))

    def look_up_prices(
        self,
        rows: Integers,
        *,
        departure_offsets: ArrayLike = 0,
        days_ago: ArrayLike = 0,
        max_age_days: int = 0,
    ) -> Floats:
        """Return a matrix with a row per item of `rows` and a column per offset from that row's dates.

        A missing fare is replaced by the latest one at most `max_age_days` before it, or else by NaN.
        """
        offsets = np.asarray(departure_offsets) * DEPARTURE_STRIDE - np.asarray(days_ago)
        target_keys = self.keys[rows, np.newaxis] + offsets
        found_rows = np.searchsorted(self.keys, target_keys, side="right") - 1
        is_found = (found_rows >= 0) & (target_keys - self.keys[found_rows] <= max_age_days)
        return np.where(is_found, self.prices[found_rows], np.nan)


def encode_key(dates: FareDates) -> int:
    return dates.departure_date.toordinal() * DEPARTURE_STRIDE + dates.observed_date.toordinal()


def build_fare_table(route: str, prices: Mapping[FareDates, float]) -> FareTable:
    sorted_dates = sorted(prices)
    return FareTable(
        route=route,
        keys=np.array([encode_key(dates) for dates in sorted_dates], dtype=np.int64),
        prices=np.array([prices[dates] for dates in sorted_dates], dtype=np.float64),
    )
