import uuid
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta

from farewing.auth.models import User
from farewing.context import Context
from farewing.currency.service import get_rates, select_currency
from farewing.errors import NotConfiguredError
from farewing.fares.flexible_search import resolve_flexible_month
from farewing.providers.offers import OfferProvider
from farewing.schemas import ProductKind
from farewing.search import store
from farewing.search.fan_out import get_max_fan_out_duration, start_fan_out
from farewing.search.kinds import build_query, list_query_locations
from farewing.search.schemas import Provider, Search, SearchQuery, SearchRequest

OFFER_FRESHNESS = timedelta(minutes=15)


async def start_search(context: Context, request: SearchRequest, user: User | None) -> Search:
    """Return a running or recent identical search, or start a new one in the background."""
    currency = select_currency(request.currency, user)
    if request.kind == "flight":
        request = await resolve_flexible_month(context, request, currency)
    return await start_query_search(context, build_query(request, currency, datetime.now(UTC)))


async def start_query_search(context: Context, query: SearchQuery) -> Search:
    providers = get_providers(context, query.kind)
    rates = await get_rates(context)

    search = build_search(query, providers, datetime.now(UTC))
    if existing_search := await store.acquire_lease(context, search, get_max_fan_out_duration(context)):
        return existing_search
    start_fan_out(context, search, providers, rates)
    return search


def get_providers(context: Context, kind: ProductKind) -> list[OfferProvider]:
    providers = [provider for provider in context.adapters.offer_providers if kind in provider.kinds]
    if not providers:
        raise NotConfiguredError(f"{kind.capitalize()} search isn't available yet.")
    return providers


def build_search(query: SearchQuery, providers: Sequence[OfferProvider], now: datetime) -> Search:
    return Search(
        id=uuid.uuid4(),
        query=query,
        locations=list_query_locations(query),
        providers=[Provider(code=provider.code, name=provider.name) for provider in providers],
        created_at=now,
        stale_at=now + OFFER_FRESHNESS,
    )
