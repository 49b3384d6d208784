import datetime
from decimal import Decimal
from typing import Annotated, Protocol

from pydantic import Field

from farewing.providers.http import ProviderClient
from farewing.schemas import ApiModel
from farewing.settings import ProviderEndpoint


class DailyRates(ApiModel):
    date: datetime.date
    usd_values: dict[str, Annotated[Decimal, Field(gt=0)]] = Field(
        min_length=1, description="The value in USD of one unit of each ISO 4217 currency."
    )


class ExchangeRateProvider(Protocol):
    async def fetch_rates(self) -> DailyRates: ...


class HttpExchangeRateProvider:
    def __init__(self, endpoint: ProviderEndpoint) -> None:
        self._client = ProviderClient(endpoint)

    async def fetch_rates(self) -> DailyRates:
        return await self._client.request_model(DailyRates, "GET", "/exchange-rates")
