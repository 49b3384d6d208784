import datetime
from decimal import Decimal
from typing import Literal

from pydantic import Field

from farewing.currency.money import CurrencyCode
from farewing.schemas import ApiModel, Cabin, LocationCode

Advice = Literal["buy", "wait"]


class ForecastRequest(ApiModel):
    origin: LocationCode
    destination: LocationCode
    start_date: datetime.date
    end_date: datetime.date | None = Field(default=None, description="The return date of a round trip.")
    cabin: Cabin = "economy"
    currency: CurrencyCode | None = Field(default=None, description="Defaults to the user's, or USD.")


class DailyPrice(ApiModel):
    date: datetime.date
    min_price: Decimal


class TrackRecord(ApiModel):
    """The advice replayed on recorded fares, each route by a policy that was fitted without it."""

    forecast_count: int
    wait_count: int
    wait_loss_count: int = Field(description="How often following `wait` ended in a higher fare.")
    average_wait_saving: float = Field(description="As a share of the fare, net of those losses.")


class PriceForecast(ApiModel):
    route_key: str
    advice: Advice | None = Field(
        description="Null with fewer than `minHistoryDayCount` days of history, or without a recent fare."
    )
    confidence: float | None = Field(description="The probability that `advice` is right.")
    currency: str
    history: list[DailyPrice] = Field(
        description="The lowest public one-adult fare by UTC date, oldest first."
    )
    history_start_date: datetime.date
    history_end_date: datetime.date
    min_history_day_count: int
    track_record: TrackRecord | None = Field(description="Null until a policy has been fitted.")
