"""Push delivery through the operator's relay."""

from typing import Annotated, Protocol

from pydantic import Field

from farewing.notifications.schemas import Notification, PushDevice
from farewing.providers.http import ProviderClient
from farewing.schemas import ApiModel
from farewing.settings import ProviderEndpoint


class Push(ApiModel):
    devices: list[PushDevice]
    notification: Notification


class PushReceipt(ApiModel):
    invalid_tokens: list[Annotated[str, Field(pattern=r"^[!-~]+$")]] = Field(
        default=[], max_length=100, description="Tokens that the platform has rejected permanently."
    )


class PushGateway(Protocol):
    async def register_token(self, device: PushDevice) -> None: ...

    async def deliver_push(self, push: Push) -> PushReceipt:
        """Deliver at most once per notification id and device, or raise ProviderError."""


class RelayPushGateway:
    def __init__(self, endpoint: ProviderEndpoint) -> None:
        self._client = ProviderClient(endpoint)

    async def register_token(self, device: PushDevice) -> None:
        await self._client.request_bytes("PUT", "/push/tokens", device)

    async def deliver_push(self, push: Push) -> PushReceipt:
        headers = {"Idempotency-Key": str(push.notification.id)}
        return await self._client.request_model(PushReceipt, "POST", "/push/deliveries", push, headers)
