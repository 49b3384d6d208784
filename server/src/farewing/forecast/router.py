from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Depends, Query

from farewing.auth.dependencies import OptionalUser, RateLimitSubject
from farewing.context import AppContext
from farewing.forecast import service
from farewing.forecast.schemas import ForecastRequest, PriceForecast
from farewing.rate_limit import RateLimit, enforce_rate_limit

FORECAST_LIMIT = RateLimit("forecasts", 1200, timedelta(minutes=1))

router = APIRouter(tags=["forecast"])


async def read_forecast_request(request: Annotated[ForecastRequest, Query()]) -> ForecastRequest:
    return request


async def enforce_forecast_rate_limit(context: AppContext, subject: RateLimitSubject) -> None:
    await enforce_rate_limit(context, FORECAST_LIMIT, subject)


@router.get("/forecast", dependencies=[Depends(enforce_forecast_rate_limit)])
async def get_forecast(
    request: Annotated[ForecastRequest, Depends(read_forecast_request)],
    context: AppContext,
    user: OptionalUser,
) -> PriceForecast:
    """Buy-or-wait advice and the last 90 days of fares for a one-way or round trip."""
    return await service.get_forecast(context, request, user)
