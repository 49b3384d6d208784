"""Requests and responses of the search routes."""

import uuid
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from typing import Annotated, Literal

from pydantic import Field

from farewing.locations.schemas import Airline, Location
from farewing.providers.car_offers import CarQuery
from farewing.providers.flight_offers import FlightQuery
from farewing.providers.hotel_offers import HotelQuery
from farewing.schemas import ApiModel, ApiRecord, DealType, ProductKind
from farewing.search.cars.schemas import Car, CarRate, CarSearchRequest
from farewing.search.flights.schemas import FlightFare, FlightSearchRequest, Itinerary, Leg
from farewing.search.hotels.schemas import Hotel, HotelRate, HotelSearchRequest

SearchRequest = Annotated[
    FlightSearchRequest | HotelSearchRequest | CarSearchRequest, Field(discriminator="kind")
]
SearchQuery = Annotated[FlightQuery | HotelQuery | CarQuery, Field(discriminator="kind")]
OfferPayload = Annotated[FlightFare | HotelRate | CarRate, Field(discriminator="kind")]

ProviderState = Literal["pending", "answered", "failed", "timedOut"]


class Provider(ApiModel):
    code: str
    name: str


class ProviderStatus(Provider):
    state: ProviderState


class Search(ApiModel):
    id: uuid.UUID
    query: SearchQuery
    locations: list[Location] = Field(description="The locations that `query` names.")
    providers: list[Provider]
    created_at: datetime
    stale_at: datetime = Field(description="When the offers of this search become stale.")


@dataclass(slots=True, kw_only=True)
class Offer(ApiRecord):
    id: str
    query_id: uuid.UUID
    kind: ProductKind
    item_id: Annotated[
        str, Field(description="The catalog item that is sold. Equal items share an id across providers.")
    ]
    provider_code: str
    price: Annotated[
        Decimal, Field(description="Total for the whole party, with mandatory fees, in `currency`.")
    ]
    currency: str
    charge_price: Annotated[
        Decimal, Field(description="The same total in the currency that the provider charges.")
    ]
    charge_currency: str
    deal_type: DealType
    bookable_in_app: bool
    payload: OfferPayload
    fetched_at: datetime


class OfferCatalog(ApiModel):
    """The records that offers share. Each is sent once per search, no later than its first offer."""

    itineraries: list[Itinerary] = []
    legs: list[Leg] = []
    airports: list[Location] = []
    airlines: list[Airline] = []
    hotels: list[Hotel] = []
    cars: list[Car] = []


class OfferSnapshot(OfferCatalog):
    """One offer with the catalog records of its item. Legs are in travel order."""

    offer: Offer
    query: SearchQuery
    locations: list[Location] = Field(description="The locations that `query` names.")
    provider_name: str


class SearchProgress(ApiModel):
    cursor: int = Field(description="Pass this to the next request to receive only newer offers.")
    is_complete: bool
    providers: list[ProviderStatus]
    locked_deal_count: int = Field(description="Deals found so far that are hidden until sign-in.")


class OfferPage(OfferCatalog, SearchProgress):
    offers: list[Offer] = Field(description="In order of arrival; the client sorts and filters.")
