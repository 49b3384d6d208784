"""Request and response of the provider API's `POST /offers/flight`."""

import datetime
from typing import Annotated, Literal

from pydantic import AwareDatetime, Field, StringConstraints

from farewing.providers.offers import OfferQuery, ProviderOffer, ShortText
from farewing.schemas import Amount, ApiModel, Cabin

CarrierCode = Annotated[str, StringConstraints(pattern=r"^[A-Z0-9]{2}$")]
FlightAmenity = Literal["wifi", "power", "meal", "entertainment"]
FareRule = Literal["free", "fee", "notAllowed", "unknown"]


class FlightQueryLeg(ApiModel):
    origin: str = Field(description="IATA airport or metropolitan code, as the user chose it.")
    destination: str
    origin_airports: list[str] = Field(
        description="The airports to search: those of `origin`, and nearby ones if the user asked."
    )
    destination_airports: list[str]
    date: datetime.date = Field(description="Local date of departure.")


class FlightQuery(OfferQuery):
    kind: Literal["flight"] = "flight"
    legs: list[FlightQueryLeg]
    adults: int
    children: int
    infants: int = Field(description="Under two years old, without a seat.")
    cabin: Cabin
    checked_bags: int = Field(description="Per adult and child.")

    @property
    def seat_count(self) -> int:
        return self.adults + self.children


class ProviderFlight(ApiModel):
    carrier: CarrierCode
    number: int = Field(ge=1, le=9999)
    operating_carrier: CarrierCode | None = None
    origin: str
    destination: str
    departure_at: AwareDatetime
    arrival_at: AwareDatetime
    aircraft: ShortText | None = None
    amenities: tuple[FlightAmenity, ...] = ()
    is_self_transfer: bool = Field(
        default=False, description="On a separate ticket from the previous flight of the leg."
    )


class ProviderLeg(ApiModel):
    id: str = Field(description="Unique within the response.")
    flights: list[ProviderFlight] = Field(min_length=1, max_length=6)


class ProviderFlightOffer(ProviderOffer):
    leg_ids: tuple[str, ...] = Field(description="One id per leg of the query, in the same order.")
    fare_name: ShortText | None = None
    has_cabin_bag: bool = True
    included_checked_bags: int = Field(default=0, ge=0, le=9, description="Per adult and child.")
    checked_bag_fee: Amount | None = Field(
        default=None, description="Price of one more bag for the whole itinerary; null when unknown."
    )
    change_rule: FareRule = "unknown"
    refund_rule: FareRule = "unknown"


class FlightOfferBatch(ApiModel):
    legs: list[ProviderLeg]
    offers: list[ProviderFlightOffer]
