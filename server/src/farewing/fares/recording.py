"""Adds a finished flight search to the fare history."""

import asyncio
from collections.abc import Sequence
from datetime import datetime

import structlog
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import SQLAlchemyError

from farewing.context import Context
from farewing.currency.money import Rates
from farewing.fares.history import FareKey, FareQuote, build_key_values, record_fares
from farewing.fares.models import SearchedFare
from farewing.fares.tasks import REFRESH_FARES_TASK
from farewing.locations.service import get_location
from farewing.providers.fares import LegSummary
from farewing.providers.flight_offers import FlightQuery
from farewing.search.batches import OfferBatch
from farewing.search.schemas import Search

logger = structlog.get_logger()


def includes_nearby_airports(query: FlightQuery) -> bool:
    return any(
        leg.origin_airports != get_location(leg.origin).airport_codes
        or leg.destination_airports != get_location(leg.destination).airport_codes
        for leg in query.legs
    )


def find_query_key(query: FlightQuery) -> FareKey | None:
    """Return None for a multi-city or nearby-airport query, whose prices are not those of one route."""
    if includes_nearby_airports(query):
        return None
    first_leg, *other_legs = query.legs
    key = FareKey(first_leg.origin, first_leg.destination, first_leg.date, None, query.cabin)
    if not other_legs:
        return key
    if [(leg.origin, leg.destination) for leg in other_legs] == [(key.destination, key.origin)]:
        return key._replace(return_date=other_legs[0].date)
    return None


def find_lowest_quote(key: FareKey, query: FlightQuery, batches: Sequence[OfferBatch]) -> FareQuote | None:
    """Return None unless `query` is for one adult without bags; a party's total is not divisible."""
    if (query.adults, query.children, query.infants, query.checked_bags) != (1, 0, 0, 0):
        return None
    public_offers = (offer for batch in batches for offer in batch.offers if offer.deal_type == "none")
    offer = min(public_offers, key=lambda offer: offer.price, default=None)
    if offer is None:
        return None
    outbound = summarize_outbound_leg(offer.item_id, batches)
    return FareQuote(key, offer.charge_price, offer.charge_currency, offer.fetched_at, outbound)


def summarize_outbound_leg(itinerary_id: str, batches: Sequence[OfferBatch]) -> LegSummary:
    itineraries = (itinerary for batch in batches for itinerary in batch.new_records.itineraries)
    leg_id = next(itinerary.leg_ids[0] for itinerary in itineraries if itinerary.id == itinerary_id)
    leg = next(leg for batch in batches for leg in batch.new_records.legs if leg.id == leg_id)
    return LegSummary(stop_count=len(leg.flights) - 1, duration_minutes=leg.duration_minutes)


def save_searched_fare(
    context: Context, key: FareKey, searched_at: datetime, quote: FareQuote | None, rates: Rates
) -> None:
    with context.database.begin() as session:
        session.execute(
            insert(SearchedFare)
            .values(**build_key_values(key), searched_at=searched_at, refresh_due_at=searched_at)
            .on_conflict_do_update(constraint="pk_searched_fares", set_={"searched_at": searched_at})
        )
        record_fares(session, [quote] if quote else [], rates)
    if quote is None:
        context.adapters.task_queue.enqueue_task(REFRESH_FARES_TASK.name)


async def record_search(
    context: Context, search: Search, batches: Sequence[OfferBatch], rates: Rates
) -> None:
    if search.query.kind != "flight" or not any(batch.offers for batch in batches):
        return
    if key := find_query_key(search.query):
        quote = find_lowest_quote(key, search.query, batches)
        try:
            await asyncio.to_thread(save_searched_fare, context, key, search.created_at, quote, rates)
        except SQLAlchemyError:
            logger.exception("search_fare_not_recorded")
