"""A push gateway that records what it is asked to deliver."""

from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Header
from redis import Redis

from farewing.context import AppContext
from farewing.notifications.schemas import PushDevice
from farewing.providers.push import Push, PushReceipt
from farewing.settings import Settings

MAX_RECORDED_COUNT = 500
INVALID_TOKEN_PREFIX = "invalid"

router = APIRouter()
provider_router = APIRouter(tags=["push"])


def get_pushes_key(settings: Settings) -> str:
    return f"{settings.redis_key_prefix}:fake:pushes"


def get_request_counts_key(settings: Settings) -> str:
    return f"{settings.redis_key_prefix}:fake:push-requests"


def load_request_counts(settings: Settings) -> dict[tuple[str, ...], int]:
    """Return how often the relay was asked for each pair of notification id and idempotency key."""
    with Redis.from_url(settings.redis_url, decode_responses=True) as redis:
        counts = redis.hgetall(get_request_counts_key(settings))
    return {tuple(str(pair).split(" ", 1)): int(count) for pair, count in counts.items()}


class FakePushGateway:
    def __init__(self, settings: Settings) -> None:
        self._redis = Redis.from_url(settings.redis_url)
        self._key = get_pushes_key(settings)

    async def register_token(self, device: PushDevice) -> None:
        """Accept every token: each push names its devices."""

    async def deliver_push(self, push: Push) -> PushReceipt:
        if self._redis.set(f"{self._key}:{push.notification.id}", 1, nx=True, ex=timedelta(days=1)):
            self._redis.lpush(self._key, push.model_dump_json())
            self._redis.ltrim(self._key, 0, MAX_RECORDED_COUNT - 1)
        tokens = [device.token for device in push.devices]
        return PushReceipt(
            invalid_tokens=[token for token in tokens if token.startswith(INVALID_TOKEN_PREFIX)]
        )


@router.get("/pushes")
def list_recorded_pushes(context: AppContext, token: str | None = None) -> list[Push]:
    """Return the pushes to the device with `token`, or to any device, newest first."""
    pushes = map(Push.model_validate_json, context.redis.lrange(get_pushes_key(context.settings), 0, -1))
    return [push for push in pushes if token is None or token in (device.token for device in push.devices)]


@provider_router.put("/push/tokens", status_code=204)
async def register_push_token(device: PushDevice, context: AppContext) -> None:
    """Announces a device token. Repeated each time that the app starts."""
    assert context.adapters.push_gateway is not None
    await context.adapters.push_gateway.register_token(device)


@provider_router.post("/push/deliveries")
async def deliver_push(
    push: Push, idempotency_key: Annotated[str, Header()], context: AppContext
) -> PushReceipt:
    """Sends one notification to all of a user's devices. `Idempotency-Key` is the notification's id."""
    assert context.adapters.push_gateway is not None
    pair = f"{push.notification.id} {idempotency_key}"
    await context.async_redis.hincrby(get_request_counts_key(context.settings), pair, 1)
    return await context.adapters.push_gateway.deliver_push(push)
