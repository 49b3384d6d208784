"""Fixed-window request counters in Redis, shared by all API processes."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Annotated

from fastapi import Depends
from starlette.requests import HTTPConnection

from farewing.context import Context
from farewing.errors import RateLimitError


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta
    message: str = "That's a lot of requests. Wait a moment and try again."


async def enforce_rate_limit(context: Context, limit: RateLimit, subject: object) -> None:
    """Count one request of `subject` (a user id or an IP address) and raise RateLimitError past `limit`."""
    key = context.build_redis_key("rate-limit", limit.name, subject)
    pipeline = context.async_redis.pipeline()
    pipeline.incr(key)
    pipeline.expire(key, limit.window, nx=True)
    pipeline.ttl(key)
    request_count, _, remaining_seconds = await pipeline.execute()
    if request_count > limit.max_count:
        raise RateLimitError(limit.message, retry_after_seconds=max(remaining_seconds, 1))


async def get_client_address(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]
