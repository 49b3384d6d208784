from datetime import timedelta

from farewing.auth.dependencies import RateLimitSubject
from farewing.context import AppContext
from farewing.rate_limit import RateLimit, enforce_rate_limit


async def enforce_search_rate_limit(context: AppContext, subject: RateLimitSubject) -> None:
    limit = RateLimit(
        "search",
        context.settings.searches_per_minute,
        timedelta(minutes=1),
        "That's a lot of searches. Wait a minute and try again.",
    )
    await enforce_rate_limit(context, limit, subject)
