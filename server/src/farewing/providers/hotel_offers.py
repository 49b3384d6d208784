"""Request and response of the provider API's `POST /offers/hotel`."""

import datetime
from decimal import Decimal
from typing import Annotated, Literal

from pydantic import AwareDatetime, Field, StringConstraints

from farewing.locations.schemas import Location
from farewing.providers.offers import (
    STORABLE_TEXT_PATTERN,
    OfferQuery,
    ProviderBusiness,
    ProviderOffer,
    ShortText,
)
from farewing.schemas import Amount, ApiModel

HotelAmenity = Literal[
    "wifi", "pool", "parking", "gym", "spa", "restaurant", "airConditioning", "petFriendly", "accessible"
]
# HTTPS, or a photo in Farewing's own object store.
PhotoUrl = Annotated[str, StringConstraints(pattern=r"^(https://|/photos/)[!-~]+$", max_length=500)]


class HotelQuery(OfferQuery):
    kind: Literal["hotel"] = "hotel"
    destination: Location
    check_in_date: datetime.date
    check_out_date: datetime.date
    guests: int = Field(description="In all rooms together.")
    rooms: int

    @property
    def night_count(self) -> int:
        return (self.check_out_date - self.check_in_date).days


class ProviderHotel(ProviderBusiness):
    stars: int | None = Field(default=None, ge=1, le=5)
    review_count: int = Field(default=0, ge=0, le=10**7)
    description: str | None = Field(default=None, max_length=2000, pattern=STORABLE_TEXT_PATTERN)
    amenities: tuple[HotelAmenity, ...] = Field(default=(), max_length=20)
    photo_urls: tuple[PhotoUrl, ...] = Field(default=(), max_length=50)
    check_in_time: datetime.time = Field(default=datetime.time(15), description="Local time.")
    check_out_time: datetime.time = Field(default=datetime.time(11), description="Local time.")


class ProviderHotelOffer(ProviderOffer):
    hotel_id: str
    room_name: ShortText = Field(description="The type of all the requested rooms.")
    beds: ShortText | None = None
    max_guests: int = Field(ge=1, le=20, description="Per room.")
    has_breakfast: bool = False
    free_cancellation_until: AwareDatetime | None = Field(default=None, description="Null: not refundable.")
    property_fee: Amount = Field(
        default=Decimal(0),
        description="Mandatory taxes and fees for the whole stay that the hotel collects on top of `price`.",
    )


class HotelOfferBatch(ApiModel):
    hotels: list[ProviderHotel]
    offers: list[ProviderHotelOffer]
