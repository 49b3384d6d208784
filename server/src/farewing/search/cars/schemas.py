import datetime
from dataclasses import dataclass
from decimal import Decimal
from typing import Annotated, Literal

from pydantic import AfterValidator, Field

from farewing.currency.money import CurrencyCode
from farewing.fares.schemas import Budget
from farewing.providers.car_offers import BranchAccess, CarClass, FuelPolicy, Transmission
from farewing.schemas import ApiModel, ApiRecord, LocationCode


def reject_utc_offset(value: datetime.time) -> datetime.time:
    if value.tzinfo:
        raise ValueError("Give the local time, without a time zone.")
    return value


LocalTime = Annotated[datetime.time, AfterValidator(reject_utc_offset)]


class CarSearchRequest(ApiModel):
    """With only one of `origin` and `destination`, the car is returned where it is picked up."""

    kind: Literal["car"]
    origin: LocationCode | None = Field(default=None, description="Pick-up: a code from `GET /locations`.")
    destination: LocationCode | None = Field(default=None, description="Drop-off.")
    start_date: datetime.date | None = None
    end_date: datetime.date | None = Field(default=None, description="Defaults to the day after `startDate`.")
    start_time: LocalTime = datetime.time(10)
    end_time: LocalTime = datetime.time(10)
    driver_age: int = Field(default=30, ge=18, le=99)
    passengers: int = Field(default=1, ge=1, le=9, description="Including the driver.")
    max_budget: Budget | None = Field(default=None, description="Highest total price, in `currency`.")
    currency: CurrencyCode | None = Field(default=None, description="Defaults to the user's, or USD.")


@dataclass(slots=True, kw_only=True)
class CarHandover(ApiRecord):
    """Where and when a car is picked up or dropped off."""

    address: str
    lat: float
    lon: float
    tz: str
    access: BranchAccess
    at: Annotated[datetime.datetime, Field(description="With the UTC offset of `tz`.")]


@dataclass(slots=True, kw_only=True)
class Car(ApiRecord):
    """A class of car from one supplier's branch, with the handovers of the searched rental."""

    id: str
    model: str
    car_class: CarClass
    transmission: Transmission
    seats: int
    bags: int
    is_electric: bool
    supplier_id: Annotated[str, Field(description="Equal for one supplier across providers and searches.")]
    supplier_name: str
    rating: Annotated[float | None, Field(description="Customers' rating of the pick-up branch, out of 10.")]
    pickup: CarHandover
    drop_off: CarHandover


@dataclass(slots=True, kw_only=True)
class CarRate(ApiRecord):
    """Amounts are in the offer's `currency`."""

    kind: Literal["car"] = "car"
    included_km: Annotated[int | None, Field(description="For the whole rental. Null: unlimited.")]
    fuel_policy: FuelPolicy
    deposit: Annotated[Decimal | None, Field(description="Held at pick-up. Null: unknown.")]
    has_damage_waiver: bool
    free_cancellation_until: Annotated[
        datetime.datetime | None, Field(description="With the pick-up's UTC offset. Null: not refundable.")
    ]
    young_driver_fee: Annotated[Decimal, Field(description="Included in `price`.")]
    one_way_fee: Annotated[Decimal, Field(description="Included in `price`.")]
