from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Depends, Query

from farewing.auth.dependencies import OptionalUser
from farewing.context import AppContext
from farewing.fares import service
from farewing.fares.schemas import BudgetSearchRequest, BudgetSearchResult, FareCalendar, FareCalendarRequest
from farewing.rate_limit import ClientAddress, RateLimit, enforce_rate_limit


async def enforce_fare_rate_limit(
    context: AppContext, user: OptionalUser, client_address: ClientAddress
) -> None:
    limit = RateLimit("fares", context.settings.searches_per_minute, timedelta(minutes=1))
    await enforce_rate_limit(context, limit, user.id if user else client_address)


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
