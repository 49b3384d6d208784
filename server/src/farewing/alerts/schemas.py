import datetime
import uuid
from decimal import Decimal
from typing import Annotated, Literal

from pydantic import Field

from farewing.alerts.regions import Region
from farewing.currency.money import CurrencyCode
from farewing.fares.schemas import Budget, Month, Nights
from farewing.locations.schemas import Location
from farewing.schemas import ApiModel, Cabin, LocationCode

AlertKind = Literal["flight", "hotel"]
AlertScope = Literal["route", "city", "region"]
AlertStatus = Literal["active", "paused", "ended"]


class AlertRequest(ApiModel):
    """Give either `startDate` and an optional `endDate`, or `flexibleMonth` and optional `nights`."""

    kind: AlertKind
    scope: AlertScope | None = Field(default=None, description="Follows from `kind` and `destination`.")
    origin: LocationCode | None = Field(default=None, description="Required for flights.")
    destination: LocationCode = Field(description="A code from `GET /locations` or, for flights, a region.")
    start_date: datetime.date | None = None
    end_date: datetime.date | None = None
    flexible_month: Month | None = None
    nights: Nights | None = Field(default=None, description="Omit for a one-way flight or one hotel night.")
    passengers: int | None = Field(default=None, ge=1, le=9, description="Defaults to 1, or 2 for a hotel.")
    children: int = Field(default=0, ge=0, le=8)
    infants: int = Field(default=0, ge=0, le=8)
    cabin: Cabin | None = None
    checked_bags: int = Field(default=0, ge=0, le=2)
    rooms: int | None = Field(default=None, ge=1, le=9)
    currency: CurrencyCode | None = Field(default=None, description="Defaults to the user's.")
    active: bool | None = Field(default=None, description="Defaults to true, or to the current value.")
    drops_only: bool = False
    target_price: Annotated[Budget, Field(gt=0)] | None = Field(
        default=None, description="Notify only of drops to this total or below."
    )


class AlertActivation(ApiModel):
    active: bool


class AlertCriteria(ApiModel):
    """What an alert prices, in canonical form. Alerts with equal criteria share their provider calls."""

    kind: AlertKind
    scope: AlertScope
    origin: str | None = None
    destination: str
    start_date: datetime.date | None = None
    end_date: datetime.date | None = None
    flexible_month: str | None = None
    nights: int | None = None
    passengers: int
    children: int = 0
    infants: int = 0
    cabin: Cabin | None = None
    checked_bags: int = 0
    rooms: int | None = None
    currency: str


class AlertOption(ApiModel):
    """A destination and dates that match an alert."""

    destination: Location
    start_date: datetime.date
    end_date: datetime.date | None
    price: Decimal = Field(description="Lowest total for the whole party.")


class PricePoint(ApiModel):
    price: Decimal
    observed_at: datetime.datetime


class PriceChange(ApiModel):
    amount: Decimal = Field(description="Negative for a drop. Excludes movements of the exchange rate.")
    percent: float
    changed_at: datetime.datetime


class Alert(AlertCriteria):
    id: uuid.UUID
    active: bool
    status: AlertStatus
    origin_location: Location | None
    destination_location: Location | None = Field(description="Null when `region` is set.")
    region: Region | None
    drops_only: bool
    target_price: Decimal | None
    price: Decimal | None = Field(description="The latest total for the whole party.")
    last_price: Decimal | None = Field(description="The price that the thresholds are measured against.")
    change: PriceChange | None = Field(description="The most recent movement of `price`.")
    checked_at: datetime.datetime | None
    options: list[AlertOption] = Field(
        description="Cheapest first. Empty if the alert is not active, or nothing was on sale at `checkedAt`."
    )
    history: list[PricePoint] = Field(description="Oldest first.")
