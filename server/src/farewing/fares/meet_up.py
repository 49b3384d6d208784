"""Meet-up search: the destinations that several origins reach on the same dates, by total fare.

Providers give one fare per destination, or one calendar per route. The former yields a lower bound for each
destination, so calendars are fetched only for the destinations that can still enter the result.
"""

from collections.abc import Sequence
from datetime import UTC, datetime

from farewing.auth.models import User
from farewing.context import Context
from farewing.currency.service import select_currency
from farewing.fares.meet_up_rules import Candidate, find_cheapest_common_dates, list_candidates
from farewing.fares.query import add_destination, build_origin_query, resolve_location
from farewing.fares.schemas import DestinationFare, FareResponse, MeetUpFare, MeetUpRequest, MeetUpResult
from farewing.fares.service import read_fresh_fare_lists, reject_uncertain_emptiness
from farewing.providers.fares import FareQuery

RESULT_COUNT = 10
# Limits the provider calls of one search.
MAX_CANDIDATE_COUNT = 30


async def search_meet_up(context: Context, request: MeetUpRequest, user: User | None = None) -> MeetUpResult:
    origins = [resolve_location(code, f"origins.{index}") for index, code in enumerate(request.origins)]
    origin_queries = [build_origin_query(origin, request, datetime.now(UTC)) for origin in origins]
    currency = select_currency(request.currency, user)
    summaries: list[FareResponse] = []

    async def read_fares(queries: Sequence[FareQuery]) -> list[list[DestinationFare]]:
        summary, fare_lists = await read_fresh_fare_lists(context, queries, currency)
        summaries.append(summary)
        return fare_lists

    async def price_candidates(batch: list[Candidate]) -> list[MeetUpFare]:
        calendars = await read_fares(
            [add_destination(query, candidate.destination) for candidate in batch for query in origin_queries]
        )
        batch_fares = []
        for index, candidate in enumerate(batch):
            calendars_by_origin = calendars[index * len(origins) : (index + 1) * len(origins)]
            batch_fares.append(
                find_cheapest_common_dates(
                    candidate.destination, origins, calendars_by_origin, request.max_budget
                )
            )
        return [fare for fare in batch_fares if fare]

    lowest_fares_by_origin = await read_fares(origin_queries)
    candidates = list_candidates(origins, lowest_fares_by_origin, request.max_budget)[:MAX_CANDIDATE_COUNT]
    fares: list[MeetUpFare] = []
    while candidates:
        batch, candidates = candidates[:RESULT_COUNT], candidates[RESULT_COUNT:]
        fares = sorted(fares + await price_candidates(batch), key=lambda fare: fare.price)[:RESULT_COUNT]
        # A provider that times out would delay each further batch by the whole provider timeout.
        if any(summary.unanswered_providers for summary in summaries):
            break
        if len(fares) == RESULT_COUNT:
            candidates = [candidate for candidate in candidates if candidate.lower_bound < fares[-1].price]

    result = MeetUpResult(
        currency=currency,
        checked_at=min(summary.checked_at for summary in summaries),
        unanswered_providers=sorted({name for summary in summaries for name in summary.unanswered_providers}),
        fares=fares,
    )
    reject_uncertain_emptiness(result, fares)
    return result
