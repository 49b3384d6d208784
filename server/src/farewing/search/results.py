"""The parsed results of a search, for server code that needs its offers as objects."""

from dataclasses import dataclass
from decimal import Decimal

from farewing.context import Context
from farewing.search import store
from farewing.search.fan_out import is_search_overdue, wait_for_fan_out
from farewing.search.pages import LONG_POLL_TIMEOUT, build_progress, serialize_page
from farewing.search.schemas import Offer, OfferPage, Search, SearchRequest
from farewing.search.service import start_search
from farewing.search.store import StoredBatch


@dataclass(frozen=True)
class SearchResults:
    search: Search
    page: OfferPage


def get_offer_rank(offer: Offer) -> tuple[bool, Decimal]:
    """Sort key, cheapest first. A price that lacks an unknown bag fee ranks below every complete price."""
    return offer.payload.kind == "flight" and offer.payload.bag_fee is None, offer.price


def serialize_results(
    context: Context, search: Search, batches: list[StoredBatch], include_deals: bool
) -> bytes:
    """Return the JSON of one `OfferPage` with all of `batches`."""
    latest_batch = batches[-1] if batches else None
    progress = build_progress(search, latest_batch, is_search_overdue(context, search), include_deals)
    return serialize_page(progress, batches, include_deals)


async def run_search(
    context: Context, request: SearchRequest, *, include_deals: bool = False
) -> SearchResults:
    """Start or join a search, and return its results once it is complete."""
    search = await start_search(context, request, user=None)
    return await collect_results(context, search, include_deals=include_deals)


async def collect_results(context: Context, search: Search, *, include_deals: bool) -> SearchResults:
    await wait_for_fan_out(search.id)
    batches = await store.read_batches(context, search.id, 0)
    # The fan-out may be running in another process.
    while len(batches) < len(search.providers) and not is_search_overdue(context, search):
        batches += await store.read_batches(context, search.id, len(batches), LONG_POLL_TIMEOUT)
    page_json = serialize_results(context, search, batches, include_deals)
    return SearchResults(search, OfferPage.model_validate_json(page_json))
