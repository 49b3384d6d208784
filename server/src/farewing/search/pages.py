"""Builds the gzip-compressed `OfferPage` bodies of `GET /offers`."""

import asyncio
import uuid
from collections.abc import Iterable
from datetime import timedelta

from async_lru import alru_cache
from pydantic.alias_generators import to_camel
from zlib_ng import gzip_ng

from farewing.context import Context
from farewing.errors import NotFoundError
from farewing.search import store
from farewing.search.fan_out import is_search_overdue
from farewing.search.schemas import OfferCatalog, ProviderStatus, Search, SearchProgress
from farewing.search.store import StoredBatch

# Below redis-py's socket timeout of 5 s.
LONG_POLL_TIMEOUT = timedelta(seconds=3)
COMPRESSION_LEVEL = 5


async def get_compressed_page(
    context: Context, search_id: uuid.UUID, cursor: int, include_deals: bool
) -> bytes:
    """Concurrent equal requests share one read. A complete page never changes, so only it stays cached."""
    body, is_complete = await load_compressed_page(context, search_id, cursor, include_deals)
    if not is_complete:
        load_compressed_page.cache_invalidate(context, search_id, cursor, include_deals)
    return body


@alru_cache(maxsize=512, ttl=60)
async def load_compressed_page(
    context: Context, search_id: uuid.UUID, cursor: int, include_deals: bool
) -> tuple[bytes, bool]:
    search = await store.find_search(context, search_id)
    if search is None:
        raise NotFoundError(
            "These results have expired. Search again for current prices.", code="search_expired"
        )

    is_overdue = is_search_overdue(context, search)
    should_wait = cursor < len(search.providers) and not is_overdue
    batches = await store.read_batches(context, search_id, cursor, LONG_POLL_TIMEOUT if should_wait else None)
    # Without new batches, the progress is that of the batch at `cursor`.
    latest_batch = batches[-1] if batches else await store.read_batch_at(context, search_id, cursor)

    progress = build_progress(search, latest_batch, is_overdue, include_deals)
    body = serialize_page(progress, batches, include_deals)
    return await asyncio.to_thread(gzip_ng.compress, body, COMPRESSION_LEVEL), progress.is_complete


def build_progress(
    search: Search, latest_batch: StoredBatch | None, is_overdue: bool, include_deals: bool
) -> SearchProgress:
    states = latest_batch.provider_states if latest_batch else {}
    return SearchProgress(
        cursor=len(states),
        is_complete=is_overdue or len(states) == len(search.providers),
        providers=[
            ProviderStatus(
                code=provider.code,
                name=provider.name,
                state=states.get(provider.code, "timedOut" if is_overdue else "pending"),
            )
            for provider in search.providers
        ],
        locked_deal_count=latest_batch.deal_count if latest_batch and not include_deals else 0,
    )


def serialize_page(progress: SearchProgress, batches: list[StoredBatch], include_deals: bool) -> bytes:
    offer_arrays = [batch.public_offers_json for batch in batches]
    if include_deals:
        offer_arrays += [batch.deal_offers_json for batch in batches]

    members = [
        progress.model_dump_json().encode()[1:-1],
        b'"offers":' + concatenate_json_arrays(offer_arrays),
    ]
    for name in OfferCatalog.model_fields:
        records_json = concatenate_json_arrays(batch.records_json[name] for batch in batches)
        members.append(b'"%b":%b' % (to_camel(name).encode(), records_json))
    return b"{%b}" % b",".join(members)


def concatenate_json_arrays(arrays: Iterable[bytes]) -> bytes:
    return b"[%b]" % b",".join(array[1:-1] for array in arrays if array != b"[]")
