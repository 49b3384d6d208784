"""The offer search of the provider API: the parts that all product kinds share."""

from typing import Annotated, Protocol
from zoneinfo import ZoneInfo

from pydantic import Field, StringConstraints

from farewing.providers.http import ProviderClient
from farewing.schemas import Amount, ApiModel, DealType, ProductKind
from farewing.settings import OfferProviderEndpoint

# PostgreSQL stores no NUL character, and an offer's text is copied there with a booking or a poll.
STORABLE_TEXT_PATTERN = r"^[^\x00]*$"

ShortText = Annotated[str, StringConstraints(min_length=1, max_length=120, pattern=STORABLE_TEXT_PATTERN)]


class OfferQuery(ApiModel):
    kind: ProductKind
    currency: str = Field(description="The user's currency. A provider may quote in any other.")
    max_budget: Amount | None = Field(
        default=None,
        exclude_if=lambda value: value is None,
        description="In `currency`. Farewing discards offers whose total is higher.",
    )


class ProviderOffer(ApiModel):
    reference: str = Field(min_length=1, max_length=2048, description="Opaque; sent back to quote and book.")
    price: Amount = Field(gt=0, description="Total for the whole party, with taxes and mandatory fees.")
    currency: str = Field(pattern=r"^[A-Z]{3}$")
    deal_type: DealType = "none"
    bookable_in_app: bool = False


class ProviderBusiness(ApiModel):
    """A hotel or a rental branch."""

    id: str = Field(description="Unique within the response.")
    name: ShortText
    address: str = Field(min_length=1, max_length=300, pattern=STORABLE_TEXT_PATTERN)
    lat: float = Field(ge=-90, le=90)
    lon: float = Field(ge=-180, le=180)
    tz: ZoneInfo | None = Field(default=None, description="Defaults to that of the searched location.")
    rating: float | None = Field(default=None, ge=0, le=10, description="Customers' rating out of 10.")


class OfferProvider(Protocol):
    code: str
    name: str
    kinds: frozenset[ProductKind]

    async def fetch_offers(self, query: OfferQuery) -> bytes:
        """Return the unvalidated JSON body of the offer batch for `query.kind`, or raise ProviderError."""


class HttpOfferProvider:
    def __init__(self, endpoint: OfferProviderEndpoint) -> None:
        self.code = endpoint.code
        self.name = endpoint.name
        self.kinds = endpoint.kinds
        self._client = ProviderClient(endpoint)

    async def fetch_offers(self, query: OfferQuery) -> bytes:
        return await self._client.request_bytes("POST", f"/offers/{query.kind}", query)
