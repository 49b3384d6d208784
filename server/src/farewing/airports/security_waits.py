"""Security waits, fetched on demand and shared between API processes through Redis."""

import asyncio
from datetime import timedelta

import structlog

from farewing.airports.schemas import SecurityWait
from farewing.airports.service import require_airport
from farewing.auth.dependencies import RateLimitSubject
from farewing.context import AppContext, Context
from farewing.errors import NotConfiguredError, UnavailableError
from farewing.providers.http import ProviderError
from farewing.providers.security_waits import CheckpointWaits
from farewing.rate_limit import RateLimit, enforce_rate_limit

READ_LIMIT = RateLimit("security-waits", 1200, timedelta(minutes=1))
REFRESH_INTERVAL = timedelta(minutes=1)
# While the provider fails, its last answer is served for this long. Each wait carries its own time.
RETENTION = timedelta(hours=3)

logger = structlog.get_logger()


async def enforce_wait_rate_limit(context: AppContext, subject: RateLimitSubject) -> None:
    await enforce_rate_limit(context, READ_LIMIT, subject)


async def load_waits(context: Context, iata: str) -> CheckpointWaits:
    provider = context.adapters.security_wait_provider
    if provider is None:
        raise NotConfiguredError("Security wait times aren't available yet.")
    waits_key = context.build_redis_key("security-waits", iata)
    freshness_key = context.build_redis_key("security-waits", iata, "fresh")
    cached_json, is_fresh = await context.async_redis.mget(waits_key, freshness_key)
    if cached_json and is_fresh:
        return CheckpointWaits.model_validate_json(cached_json)

    try:
        waits = await asyncio.wait_for(provider.fetch_waits(iata), context.settings.provider_timeout_seconds)
    except (ProviderError, TimeoutError) as error:
        logger.warning("security_waits_unavailable", iata=iata, reason=repr(error))
        if cached_json is None:
            raise UnavailableError("We can't get security wait times right now.") from error
        return CheckpointWaits.model_validate_json(cached_json)
    await context.async_redis.set(waits_key, waits.model_dump_json(), ex=RETENTION)
    await context.async_redis.set(freshness_key, 1, ex=REFRESH_INTERVAL)
    return waits


async def list_security_waits(context: Context, iata: str) -> list[SecurityWait]:
    require_airport(iata)
    return [SecurityWait(iata=iata, **dict(wait)) for wait in (await load_waits(context, iata)).waits]
