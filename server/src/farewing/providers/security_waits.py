from typing import Protocol

from pydantic import AwareDatetime, Field

from farewing.providers.http import ProviderClient
from farewing.schemas import ApiModel
from farewing.settings import ProviderEndpoint


class CheckpointWait(ApiModel):
    checkpoint: str = Field(min_length=1, max_length=100, description="The name on the airport's signs.")
    terminal: str | None = Field(default=None, max_length=40, description="As in flight statuses: `1`, `C`.")
    minutes: int = Field(ge=0, le=600)
    updated_at: AwareDatetime = Field(description="When the wait was measured.")


class CheckpointWaits(ApiModel):
    waits: list[CheckpointWait] = Field(max_length=100, description="Empty for an airport without data.")


class SecurityWaitProvider(Protocol):
    async def fetch_waits(self, iata: str) -> CheckpointWaits: ...


class HttpSecurityWaitProvider:
    def __init__(self, endpoint: ProviderEndpoint) -> None:
        self._client = ProviderClient(endpoint)

    async def fetch_waits(self, iata: str) -> CheckpointWaits:
        return await self._client.request_model(CheckpointWaits, "GET", f"/security-waits/{iata}")
