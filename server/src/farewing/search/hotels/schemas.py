import datetime
from dataclasses import dataclass
from decimal import Decimal
from typing import Annotated, Literal

from pydantic import Field

from farewing.currency.money import CurrencyCode
from farewing.fares.schemas import Budget
from farewing.providers.hotel_offers import HotelAmenity
from farewing.schemas import ApiModel, ApiRecord, LocationCode


class HotelSearchRequest(ApiModel):
    kind: Literal["hotel"]
    destination: LocationCode | None = Field(default=None, description="A code from `GET /locations`.")
    origin: LocationCode | None = Field(default=None, description="Used when `destination` is missing.")
    start_date: datetime.date | None = None
    end_date: datetime.date | None = Field(default=None, description="Defaults to the day after `startDate`.")
    passengers: int = Field(default=2, ge=1, le=9, description="Guests in all rooms together.")
    rooms: int | None = Field(default=None, ge=1, le=9, description="Defaults to one for every two guests.")
    max_budget: Budget | None = Field(default=None, description="Highest total price, in `currency`.")
    currency: CurrencyCode | None = Field(default=None, description="Defaults to the user's, or USD.")


@dataclass(slots=True, kw_only=True)
class Hotel(ApiRecord):
    """A property, with the check-in and check-out of the searched stay."""

    id: str
    name: str
    stars: int | None
    rating: Annotated[float | None, Field(description="Guests' rating out of 10.")]
    review_count: int
    description: str | None
    amenities: tuple[HotelAmenity, ...]
    photo_urls: Annotated[tuple[str, ...], Field(description="Absolute, or relative to the API's address.")]
    address: str
    lat: float
    lon: float
    tz: str
    distance_km: Annotated[float, Field(description="From the query's destination.")]
    check_in_at: Annotated[datetime.datetime, Field(description="With the UTC offset of `tz`.")]
    check_out_at: datetime.datetime


@dataclass(slots=True, kw_only=True)
class HotelRate(ApiRecord):
    kind: Literal["hotel"] = "hotel"
    room_id: Annotated[str, Field(description="Equal for one room type across providers and searches.")]
    room_name: str
    beds: str | None
    max_guests: Annotated[int, Field(description="Per room.")]
    has_breakfast: bool
    free_cancellation_until: Annotated[
        datetime.datetime | None, Field(description="With the hotel's UTC offset. Null: not refundable.")
    ]
    property_fee: Annotated[Decimal, Field(description="The part of `price` that is paid at the hotel.")]
    charge_property_fee: Annotated[Decimal, Field(description="The same part of `chargePrice`.")]
