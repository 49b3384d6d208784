"""Prices a refundable booking again each day, until its cancellation deadline or the first price drop."""

import asyncio
import uuid
from datetime import UTC, datetime, timedelta

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from farewing.auth.users import serialize_user_changes
from farewing.bookings.messages import build_price_drop_notification
from farewing.bookings.models import Checkout, PriceWatch
from farewing.bookings.price_drops import find_price_drop
from farewing.bookings.schemas import PriceDrop, PriceWatchState
from farewing.bookings.segments import get_cancellation_deadline
from farewing.context import Context
from farewing.notifications.service import create_notification
from farewing.search.results import collect_results
from farewing.search.service import start_query_search
from farewing.search.snapshots import OfferExpiredError, ReferencedOffer, load_referenced_offer
from farewing.trips.models import Booking

WATCH_TASK_NAME = "bookings.check_price_watch"
CHECK_INTERVAL = timedelta(days=1)
# A check that was lost, or that no provider answered, is repeated after this.
CHECK_LEASE = timedelta(hours=1)
# Bounds the searches that can be ahead of other tasks in the queue.
MAX_QUEUED_CHECK_COUNT = 10


def start_price_watch(session: Session, checkout: Checkout) -> None:
    if get_cancellation_deadline(checkout.read_snapshot()):
        session.add(PriceWatch(booking_id=checkout.id, due_at=datetime.now(UTC) + CHECK_INTERVAL))


def queue_due_price_watches(context: Context) -> None:
    now = datetime.now(UTC)
    with context.database.begin() as session:
        watches = session.scalars(
            select(PriceWatch)
            .where(PriceWatch.due_at <= now)
            .order_by(PriceWatch.due_at)
            .limit(MAX_QUEUED_CHECK_COUNT)
            .with_for_update(skip_locked=True)
        ).all()
        for watch in watches:
            watch.due_at = now + CHECK_LEASE
    for watch in watches:
        context.adapters.task_queue.enqueue_task(WATCH_TASK_NAME, str(watch.booking_id))


async def check_price_watch(context: Context, booking_id: str) -> None:
    checkout = await asyncio.to_thread(begin_price_check, context, uuid.UUID(booking_id))
    if checkout is None:
        return
    snapshot, price = checkout.read_snapshot(), checkout.read_price()
    # In the currency of the charge, so that a move of the user's exchange rate is not a price drop.
    query = snapshot.query.model_copy(update={"currency": price.currency, "max_budget": None})
    results = await collect_results(context, await start_query_search(context, query), include_deals=True)
    if offer := find_price_drop(snapshot.offer, price.total, results.page.offers):
        cheaper_offer = await load_referenced_offer(context, results, offer)
        await asyncio.to_thread(record_price_drop, context, checkout, cheaper_offer)
    elif any(provider.state == "answered" for provider in results.page.providers):
        await asyncio.to_thread(schedule_next_check, context, checkout.id)


def begin_price_check(context: Context, booking_id: uuid.UUID) -> Checkout | None:
    """Return the checkout to price, or end the watch and return None."""
    with context.database.begin() as session:
        checkout = session.get(Checkout, booking_id)
        if checkout and is_watching(session, checkout):
            return checkout
        session.execute(update(PriceWatch).filter_by(booking_id=booking_id).values(due_at=None))
        return None


def schedule_next_check(context: Context, booking_id: uuid.UUID) -> None:
    due_at = datetime.now(UTC) + CHECK_INTERVAL
    with context.database.begin() as session:
        session.execute(update(PriceWatch).filter_by(booking_id=booking_id).values(due_at=due_at))


def record_price_drop(context: Context, checkout: Checkout, cheaper_offer: ReferencedOffer) -> None:
    with context.database.begin() as session:
        # The booking may have been cancelled or removed during the search. Both lock the user's row.
        serialize_user_changes(session, checkout.user_id)
        if not is_watching(session, checkout):
            return
        watch = session.get_one(PriceWatch, checkout.id)
        watch.cheaper_offer = cheaper_offer.model_dump(mode="json")
        watch.due_at = None
        create_notification(context, session, build_price_drop_notification(checkout, cheaper_offer.snapshot))


def is_watching(session: Session, checkout: Checkout) -> bool:
    state = find_watch_state(session, checkout)
    return state is not None and state.drop is None


def find_watch_state(session: Session, checkout: Checkout) -> PriceWatchState | None:
    """Return None unless the booking is in a trip and can still be cancelled for free."""
    watch = session.scalar(
        select(PriceWatch).join(Booking).where(Booking.id == checkout.id, Booking.status == "confirmed")
    )
    deadline = get_cancellation_deadline(checkout.read_snapshot())
    if watch is None or deadline is None or deadline <= datetime.now(UTC):
        return None
    if watch.cheaper_offer is None:
        return PriceWatchState(ends_at=deadline, drop=None)
    cheaper = ReferencedOffer.model_validate(watch.cheaper_offer).snapshot
    drop = PriceDrop(
        total=cheaper.offer.price,
        saving=checkout.read_price().total - cheaper.offer.price,
        provider_name=cheaper.provider_name,
        found_at=cheaper.offer.fetched_at,
    )
    return PriceWatchState(ends_at=deadline, drop=drop)


def load_cheaper_offer(context: Context, user_id: uuid.UUID, booking_id: uuid.UUID) -> ReferencedOffer:
    with context.database() as session:
        offer = session.scalar(
            select(PriceWatch.cheaper_offer)
            .join(Booking)
            .where(Booking.id == booking_id, Booking.user_id == user_id)
        )
    if offer is None:
        raise OfferExpiredError
    return ReferencedOffer.model_validate(offer)
