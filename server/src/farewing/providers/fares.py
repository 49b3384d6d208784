"""The provider API's lowest fares: public prices for one adult, without checked bags."""

import datetime
from typing import Protocol

from pydantic import Field

from farewing.providers.http import ProviderClient
from farewing.schemas import Amount, ApiModel, Cabin
from farewing.settings import OfferProviderEndpoint


class FareQuery(ApiModel):
    origin: str = Field(description="IATA airport or metropolitan code.")
    origin_airports: list[str] = Field(description="The airports that `origin` covers.")
    first_departure_date: datetime.date
    last_departure_date: datetime.date = Field(description="Inclusive; at most 42 days after the first.")
    nights: int | None = Field(description="Days from departure to the return flight; null for one way.")
    cabin: Cabin

    def list_departure_dates(self) -> list[datetime.date]:
        day_count = (self.last_departure_date - self.first_departure_date).days + 1
        return [self.first_departure_date + datetime.timedelta(days=offset) for offset in range(day_count)]


class FareCalendarQuery(FareQuery):
    destination: str
    destination_airports: list[str]


class LegSummary(ApiModel):
    stop_count: int = Field(ge=0, le=5)
    duration_minutes: int = Field(ge=0, le=10**7, description="From the first departure to the last arrival.")


class ProviderFare(ApiModel):
    destination: str = Field(description="IATA airport or metropolitan code.")
    departure_date: datetime.date
    price: Amount = Field(gt=0, description="For one adult, with taxes and mandatory fees.")
    currency: str = Field(pattern=r"^[A-Z]{3}$")
    outbound: LegSummary | None = Field(default=None, description="The outbound flights that `price` is for.")


class FareBatch(ApiModel):
    fares: list[ProviderFare]


class FareProvider(Protocol):
    """Each method returns the unvalidated JSON body of a FareBatch, or raises ProviderError."""

    code: str
    name: str

    async def fetch_fare_calendar(self, query: FareCalendarQuery) -> bytes:
        """Fetch the lowest fare of each departure date."""

    async def fetch_destination_fares(self, query: FareQuery) -> bytes:
        """Fetch the lowest fare to each destination."""


class HttpFareProvider:
    def __init__(self, endpoint: OfferProviderEndpoint) -> None:
        self.code = endpoint.code
        self.name = endpoint.name
        self._client = ProviderClient(endpoint)

    async def fetch_fare_calendar(self, query: FareCalendarQuery) -> bytes:
        return await self._client.request_bytes("POST", "/fares/calendar", query)

    async def fetch_destination_fares(self, query: FareQuery) -> bytes:
        return await self._client.request_bytes("POST", "/fares/destinations", query)
