"""The offer search of the provider API: the parts that all product kinds share."""

from typing import Annotated, Protocol

from pydantic import Field, StringConstraints

from farewing.providers.http import ProviderClient
from farewing.schemas import Amount, ApiModel, DealType, ProductKind
from farewing.settings import OfferProviderEndpoint

ShortText = Annotated[str, StringConstraints(min_length=1, max_length=120)]


class OfferQuery(ApiModel):
    kind: ProductKind
    currency: str = Field(description="The user's currency. A provider may quote in any other.")


class ProviderOffer(ApiModel):
    reference: str = Field(min_length=1, max_length=2048, description="Opaque; sent back to quote and book.")
    price: Amount = Field(gt=0, description="Total for the whole party, with taxes and mandatory fees.")
    currency: str = Field(pattern=r"^[A-Z]{3}$")
    deal_type: DealType = "none"
    bookable_in_app: bool = False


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
