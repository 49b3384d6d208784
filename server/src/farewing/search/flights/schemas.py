import datetime
from dataclasses import dataclass
from decimal import Decimal
from typing import Annotated, Literal

from pydantic import Field

from farewing.currency.money import CurrencyCode
from farewing.fares.schemas import Budget, Month, Nights
from farewing.providers.flight_offers import FareRule, FlightAmenity
from farewing.schemas import ApiModel, ApiRecord, Cabin, LocationCode

MAX_LEG_COUNT = 6


class SearchLeg(ApiModel):
    origin: LocationCode
    destination: LocationCode
    date: datetime.date


class FlightSearchRequest(ApiModel):
    """Give either `legs`, or `origin`, `destination`, `startDate` and, for a round trip, `endDate`."""

    kind: Literal["flight"]
    origin: LocationCode | None = None
    destination: LocationCode | None = None
    start_date: datetime.date | None = None
    end_date: datetime.date | None = None
    legs: list[SearchLeg] | None = Field(default=None, min_length=1, max_length=MAX_LEG_COUNT)
    include_nearby_airports: bool = Field(
        default=False, description="Also search the airports close to both ends of each leg."
    )
    flexible_month: Month | None = Field(
        default=None, description="In place of dates: search the cheapest departure of this month."
    )
    nights: Nights | None = Field(
        default=None, description="With `flexibleMonth`: the length of a round trip."
    )
    max_budget: Budget | None = Field(
        default=None, description="Highest total price of an offer, in `currency`."
    )
    passengers: int = Field(default=1, ge=1, le=9, description="Includes `children` and `infants`.")
    children: int = Field(default=0, ge=0, le=8)
    infants: int = Field(default=0, ge=0, le=8)
    cabin: Cabin | None = Field(default=None, description="Defaults to economy.")
    checked_bags: int = Field(default=0, ge=0, le=2, description="Per adult and child.")
    currency: CurrencyCode | None = Field(default=None, description="Defaults to the user's, or USD.")


@dataclass(slots=True, kw_only=True)
class Flight(ApiRecord):
    carrier: str
    number: int
    operating_carrier: Annotated[str | None, Field(description="Set when it differs from `carrier`.")]
    origin: str
    destination: str
    departure_at: Annotated[datetime.datetime, Field(description="With the UTC offset of `origin`.")]
    arrival_at: Annotated[datetime.datetime, Field(description="With the UTC offset of `destination`.")]
    duration_minutes: int
    aircraft: str | None
    amenities: tuple[FlightAmenity, ...]
    is_self_transfer: Annotated[
        bool, Field(description="On a separate ticket from the previous flight of the leg.")
    ] = False


@dataclass(slots=True, kw_only=True)
class Leg(ApiRecord):
    """One direction of travel: a nonstop flight, or several that connect."""

    id: str
    duration_minutes: int
    flights: list[Flight]


@dataclass(slots=True, kw_only=True)
class Itinerary(ApiRecord):
    id: str
    leg_ids: list[str]


@dataclass(slots=True, kw_only=True)
class FlightFare(ApiRecord):
    kind: Literal["flight"] = "flight"
    fare_name: str | None
    has_cabin_bag: bool
    included_checked_bags: int
    bag_fee: Annotated[
        Decimal | None,
        Field(
            description="The part of the price for the requested bags. Null: unknown, and not in the price."
        ),
    ]
    change_rule: FareRule
    refund_rule: FareRule
