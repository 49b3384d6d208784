"""Asks all providers at once and stores each response as it arrives."""

import asyncio
import uuid
from collections.abc import AsyncIterator, Sequence
from concurrent.futures import ThreadPoolExecutor
from contextvars import copy_context
from datetime import UTC, datetime, timedelta

import structlog

from farewing.context import Context
from farewing.currency.money import Rates
from farewing.fares.recording import record_search
from farewing.providers.http import ProviderError
from farewing.providers.offers import OfferProvider
from farewing.search import store
from farewing.search.batches import OfferBatch, price_batch
from farewing.search.kinds import create_merger
from farewing.search.schemas import Search

REUSE_DURATION = timedelta(minutes=5)
# Short, so that a provider that did not answer is asked again soon.
PARTIAL_RESULT_REUSE_DURATION = timedelta(seconds=15)
PROCESSING_ALLOWANCE = timedelta(seconds=5)

logger = structlog.get_logger()

# Keeps a large response from blocking the event loop. With one thread, batches complete in the order of
# merging, which matters because each omits the records of the earlier ones.
_merge_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="merge")

# The event loop holds only weak references to tasks.
_running_fan_outs: dict[uuid.UUID, asyncio.Task[None]] = {}


def get_max_fan_out_duration(context: Context) -> timedelta:
    """Return the time after which an incomplete fan-out counts as lost with its process."""
    return timedelta(seconds=context.settings.provider_timeout_seconds) + PROCESSING_ALLOWANCE


def is_search_overdue(context: Context, search: Search) -> bool:
    return datetime.now(UTC) > search.created_at + get_max_fan_out_duration(context)


def start_fan_out(context: Context, search: Search, providers: Sequence[OfferProvider], rates: Rates) -> None:
    task = asyncio.create_task(run_fan_out(context, search, providers, rates))
    _running_fan_outs[search.id] = task
    task.add_done_callback(lambda _: _running_fan_outs.pop(search.id))


async def wait_for_fan_out(search_id: uuid.UUID) -> None:
    """Return at once unless the fan-out is running on the current event loop."""
    task = _running_fan_outs.get(search_id)
    if task and task.get_loop() is asyncio.get_running_loop():
        await asyncio.wait([task])


async def wait_for_fan_outs() -> None:
    loop = asyncio.get_running_loop()
    if tasks := [task for task in _running_fan_outs.copy().values() if task.get_loop() is loop]:
        await asyncio.wait(tasks)


async def run_fan_out(
    context: Context, search: Search, providers: Sequence[OfferProvider], rates: Rates
) -> None:
    writer = store.BatchWriter(context, search.id)
    batches: list[OfferBatch] = []
    async for batch in fetch_batches(search, providers, rates, context.settings.provider_timeout_seconds):
        batches.append(batch)
        # Before the last batch is visible, so that an immediate retry does not rejoin a failed search.
        if len(batches) == len(providers):
            await store.set_lease_duration(context, search.query, get_reuse_duration(batches))
        await writer.append_batch(batch)
    await record_search(context, search, batches, rates)


def get_reuse_duration(batches: Sequence[OfferBatch]) -> timedelta:
    answered_count = sum(batch.state == "answered" for batch in batches)
    if answered_count == len(batches):
        return REUSE_DURATION
    return PARTIAL_RESULT_REUSE_DURATION if answered_count else timedelta(0)


async def fetch_batches(
    search: Search, providers: Sequence[OfferProvider], rates: Rates, timeout_seconds: float
) -> AsyncIterator[OfferBatch]:
    """Yield exactly one batch per provider, in order of arrival."""
    merger = create_merger(search.query, rates, search.created_at)

    def build_batch(provider_code: str, response_body: bytes) -> OfferBatch:
        return price_batch(search, provider_code, merger.merge_batch(response_body), rates, datetime.now(UTC))

    async def fetch_batch(provider: OfferProvider) -> OfferBatch:
        structlog.contextvars.bind_contextvars(provider=provider.code)
        try:
            async with asyncio.timeout(timeout_seconds):
                response_body = await provider.fetch_offers(search.query)
            return await asyncio.wrap_future(
                _merge_executor.submit(copy_context().run, build_batch, provider.code, response_body)
            )
        except TimeoutError:
            logger.warning("provider_timed_out", timeout_seconds=timeout_seconds)
            return OfferBatch(provider.code, "timedOut")
        except ProviderError as error:
            logger.warning("provider_failed", reason=str(error))
        except Exception:
            # One provider's response must never cost the user the results of the others.
            logger.exception("provider_response_not_processed")
        return OfferBatch(provider.code, "failed")

    for next_batch in asyncio.as_completed(
        [asyncio.create_task(fetch_batch(provider)) for provider in providers]
    ):
        yield await next_batch
