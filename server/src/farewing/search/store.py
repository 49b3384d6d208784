"""Searches in Redis.

A search is a summary key and a stream with one entry per provider. An entry holds its offers and records as
serialized JSON arrays, so that readers concatenate them without parsing. A cursor is a count of entries.
A lease key, named after the query, lets identical searches share one fan-out.
"""

import hashlib
import uuid
from dataclasses import dataclass
from datetime import timedelta
from typing import Any

from pydantic import TypeAdapter
from pydantic_core import from_json, to_json

from farewing.context import Context
from farewing.search.batches import OfferBatch
from farewing.search.schemas import Offer, OfferCatalog, ProviderState, Search, SearchQuery

# Longer than the 15 minutes after which an offer is stale, so that a stale offer can still be re-quoted.
RETENTION = timedelta(hours=1)

OFFER_LIST = TypeAdapter(list[Offer])
RECORD_LISTS: dict[str, TypeAdapter[Any]] = {
    name: TypeAdapter(field.rebuild_annotation()) for name, field in OfferCatalog.model_fields.items()
}
PROVIDER_STATES = TypeAdapter(dict[str, ProviderState])


@dataclass(frozen=True)
class StoredBatch:
    # provider_states and deal_count are cumulative, so the latest batch describes the whole search.
    provider_states: dict[str, ProviderState]
    deal_count: int
    public_offers_json: bytes
    deal_offers_json: bytes
    records_json: dict[str, bytes]


def build_lease_key(context: Context, query: SearchQuery) -> str:
    return context.build_redis_key(
        "search-lease", hashlib.sha256(query.model_dump_json().encode()).hexdigest()
    )


def build_search_key(context: Context, search_id: uuid.UUID, *parts: str) -> str:
    return context.build_redis_key("search", search_id, *parts)


async def acquire_lease(context: Context, search: Search, duration: timedelta) -> Search | None:
    """Store `search` and return None, or return the identical search that already holds the lease."""
    summary_key = build_search_key(context, search.id, "summary")
    summary_json = search.model_dump_json()
    pipeline = context.async_redis.pipeline()
    pipeline.set(summary_key, summary_json, ex=RETENTION)
    pipeline.set(build_lease_key(context, search.query), summary_json, px=duration, nx=True, get=True)
    _, holder_json = await pipeline.execute()
    if holder_json is None:
        return None
    await context.async_redis.delete(summary_key)
    return Search.model_validate_json(holder_json)


async def set_lease_duration(context: Context, query: SearchQuery, duration: timedelta) -> None:
    """Let new searches reuse the current result for `duration`. A duration of zero releases the lease."""
    await context.async_redis.pexpire(build_lease_key(context, query), duration)


async def find_search(context: Context, search_id: uuid.UUID) -> Search | None:
    summary_json = await context.async_redis.get(build_search_key(context, search_id, "summary"))
    return Search.model_validate_json(summary_json) if summary_json else None


async def find_provider_reference(context: Context, offer: Offer) -> str | None:
    references_key = build_search_key(context, offer.query_id, "references")
    references_json = await context.async_redis.hget(references_key, offer.provider_code)
    references: dict[str, str] = from_json(references_json or "{}")
    return references.get(offer.id)


class BatchWriter:
    """Appends the batches of one search. Calls must not overlap, because entry ids have to increase."""

    def __init__(self, context: Context, search_id: uuid.UUID) -> None:
        self._redis = context.async_redis
        self._stream_key = build_search_key(context, search_id, "batches")
        self._references_key = build_search_key(context, search_id, "references")
        self._provider_states: dict[str, ProviderState] = {}
        self._deal_count = 0

    async def append_batch(self, batch: OfferBatch) -> None:
        deal_offers = [offer for offer in batch.offers if offer.deal_type != "none"]
        public_offers = [offer for offer in batch.offers if offer.deal_type == "none"]
        self._provider_states[batch.provider_code] = batch.state
        self._deal_count += len(deal_offers)
        fields: dict[Any, Any] = {
            "provider_states": to_json(self._provider_states),
            "deal_count": self._deal_count,
            "public_offers": OFFER_LIST.dump_json(public_offers),
            "deal_offers": OFFER_LIST.dump_json(deal_offers),
            **{name: RECORD_LISTS[name].dump_json(records) for name, records in batch.new_records},
        }
        pipeline = self._redis.pipeline()
        pipeline.hset(self._references_key, batch.provider_code, to_json(batch.references))
        pipeline.xadd(self._stream_key, fields, id=f"{len(self._provider_states)}-0")
        pipeline.expire(self._references_key, RETENTION)
        pipeline.expire(self._stream_key, RETENTION)
        await pipeline.execute()


async def read_batches(
    context: Context, search_id: uuid.UUID, cursor: int, max_wait: timedelta | None = None
) -> list[StoredBatch]:
    """Return the batches after `cursor`. With none stored yet, wait up to `max_wait` for the next one."""
    streams: Any = await context.async_redis.xread(
        {build_search_key(context, search_id, "batches"): f"{cursor}-0"},
        block=max_wait // timedelta(milliseconds=1) if max_wait else None,
    )
    return [parse_entry(fields) for _, entries in streams for _, fields in entries]


async def read_batch_at(context: Context, search_id: uuid.UUID, cursor: int) -> StoredBatch | None:
    stream_key = build_search_key(context, search_id, "batches")
    entries: Any = await context.async_redis.xrevrange(stream_key, max=f"{cursor}-0", count=1)
    return parse_entry(entries[0][1]) if entries else None


def parse_entry(fields: dict[bytes, bytes]) -> StoredBatch:
    return StoredBatch(
        provider_states=PROVIDER_STATES.validate_json(fields[b"provider_states"]),
        deal_count=int(fields[b"deal_count"]),
        public_offers_json=fields[b"public_offers"],
        deal_offers_json=fields[b"deal_offers"],
        records_json={name: fields.get(name.encode(), b"[]") for name in OfferCatalog.model_fields},
    )
