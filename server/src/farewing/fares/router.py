import math
from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Depends, Query

from farewing.auth.dependencies import OptionalUser, RateLimitSubject
from farewing.context import AppContext
from farewing.fares import meet_up, service
from farewing.fares.schemas import (
    BudgetSearchRequest,
    BudgetSearchResult,
    FareCalendar,
    FareCalendarRequest,
    MeetUpRequest,
    MeetUpResult,
)
from farewing.rate_limit import RateLimit, enforce_rate_limit

# A meet-up search makes dozens of fare queries.
MEET_UP_RATE_LIMIT_SHARE = 0.1


async def enforce_fare_rate_limit(context: AppContext, subject: RateLimitSubject) -> None:
    limit = RateLimit("fares", context.settings.searches_per_minute, timedelta(minutes=1))
    await enforce_rate_limit(context, limit, subject)


async def enforce_meet_up_rate_limit(context: AppContext, subject: RateLimitSubject) -> None:
    max_count = math.ceil(context.settings.searches_per_minute * MEET_UP_RATE_LIMIT_SHARE)
    limit = RateLimit("meet-up", max_count, timedelta(minutes=1))
    await enforce_rate_limit(context, limit, subject)


router = APIRouter(prefix="/fares", tags=["fares"], dependencies=[Depends(enforce_fare_rate_limit)])


@router.get("/calendar")
async def get_fare_calendar(
    request: Annotated[FareCalendarRequest, Query()], context: AppContext, user: OptionalUser
) -> FareCalendar:
    """The lowest one-adult fare of each departure date in a month."""
    return await service.get_fare_calendar(context, request, user)


@router.get("/destinations")
async def search_within_budget(
    request: Annotated[BudgetSearchRequest, Query()], context: AppContext, user: OptionalUser
) -> BudgetSearchResult:
    """The lowest one-adult fare in a month to each destination, up to `maxBudget` after conversion."""
    return await service.search_within_budget(context, request, user)


@router.get("/meet-up", dependencies=[Depends(enforce_meet_up_rate_limit)])
async def search_meet_up(
    request: Annotated[MeetUpRequest, Query()], context: AppContext, user: OptionalUser
) -> MeetUpResult:
    """The destinations that every origin reaches on the same dates, by the sum of the one-adult fares."""
    return await meet_up.search_meet_up(context, request, user)
