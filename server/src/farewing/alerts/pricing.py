"""Finds an alert's current price. Lowest fares only nominate candidates: a search prices the whole party."""

import asyncio
from datetime import date, datetime
from typing import NamedTuple

from farewing.alerts.criteria import (
    build_flight_request,
    build_hotel_request,
    get_end_date,
    get_night_count,
    get_start_location,
    list_start_dates,
)
from farewing.alerts.observations import Observation, Quote
from farewing.alerts.regions import is_in_region, parse_region
from farewing.alerts.schemas import AlertCriteria, AlertOption
from farewing.context import Context
from farewing.fares.query import add_destination, build_bookable_query
from farewing.fares.service import read_fresh_fares, select_lowest_city_fares
from farewing.locations.destinations import require_destination
from farewing.locations.schemas import Location
from farewing.search.results import SearchResults, get_offer_rank, run_search

DESTINATION_COUNT = 5
FLIGHT_DATE_COUNT = 3
# Hotels have no calendar of lowest prices. A step of six days samples a different weekday each week.
HOTEL_DATE_STEP = 6


class Candidate(NamedTuple):
    destination: Location
    start_date: date


async def list_candidates(
    context: Context, criteria: AlertCriteria, now: datetime
) -> tuple[list[Candidate], list[str]]:
    """Return what to search for, and the names of the fare providers that did not answer."""
    start_dates = list_start_dates(criteria, now)
    region = parse_region(criteria.destination)
    if criteria.kind == "hotel" or not (region or criteria.flexible_month):
        destination = require_destination(criteria.destination, "destination")
        # Counted from the month's start, so that the samples stay the same from one day to the next.
        sampled_dates = [start_date for start_date in start_dates if start_date.day % HOTEL_DATE_STEP == 1]
        return [Candidate(destination, start_date) for start_date in sampled_dates or start_dates[-1:]], []

    query = build_bookable_query(
        get_start_location(criteria),
        start_dates[0],
        start_dates[-1],
        get_night_count(criteria),
        criteria.cabin or "economy",
        now,
    )
    if query is None:
        return [], []
    if region:
        summary, fares = await read_fresh_fares(context, query, criteria.currency)
        regional_fares = [fare for fare in fares if is_in_region(fare.destination, region)]
        fares = select_lowest_city_fares(regional_fares)[:DESTINATION_COUNT]
    else:
        query = add_destination(query, require_destination(criteria.destination, "destination"))
        summary, fares = await read_fresh_fares(context, query, criteria.currency)
        fares = sorted(fares, key=lambda fare: (fare.price, fare.departure_date))[:FLIGHT_DATE_COUNT]
    return [Candidate(fare.destination, fare.departure_date) for fare in fares], summary.unanswered_providers


async def search_candidate(
    context: Context, criteria: AlertCriteria, candidate: Candidate, search_semaphore: asyncio.Semaphore
) -> SearchResults:
    request = (
        build_hotel_request(criteria, candidate.start_date)
        if criteria.kind == "hotel"
        else build_flight_request(criteria, candidate.destination.code, candidate.start_date)
    )
    async with search_semaphore:
        # Only signed-in users have alerts, and their results include deals.
        return await run_search(context, request, include_deals=True)


async def observe_price(
    context: Context, criteria: AlertCriteria, now: datetime, search_semaphore: asyncio.Semaphore
) -> Observation:
    """Raises ApiError when the providers are unavailable or the dates have passed."""
    candidates, unanswered_providers = await list_candidates(context, criteria, now)
    searches = await asyncio.gather(
        *(search_candidate(context, criteria, candidate, search_semaphore) for candidate in candidates)
    )
    providers = [provider for results in searches for provider in results.page.providers]
    unanswered_providers += [provider.name for provider in providers if provider.state != "answered"]

    cheapest_offers = [
        (min(results.page.offers, key=get_offer_rank), candidate)
        for candidate, results in zip(candidates, searches, strict=True)
        if results.page.offers
    ]
    cheapest_offers.sort(key=lambda pair: get_offer_rank(pair[0]))
    options = [
        AlertOption(
            destination=candidate.destination,
            start_date=candidate.start_date,
            end_date=get_end_date(criteria, candidate.start_date),
            price=offer.price,
        )
        for offer, candidate in cheapest_offers
    ]
    quote = None
    if cheapest_offers:
        offer, _ = cheapest_offers[0]
        quote = Quote(
            price=offer.price,
            charge_price=offer.charge_price,
            charge_currency=offer.charge_currency,
            provider_name=next(
                provider.name for provider in providers if provider.code == offer.provider_code
            ),
        )
    return Observation(
        observed_at=now, quote=quote, options=options, missing_providers=set(unanswered_providers)
    )
