from typing import Annotated

from fastapi import APIRouter, Depends, Query

from farewing.auth.dependencies import OptionalUser
from farewing.context import AppContext
from farewing.forecast import service
from farewing.forecast.schemas import ForecastRequest, PriceForecast

router = APIRouter(tags=["forecast"])


async def read_forecast_request(request: Annotated[ForecastRequest, Query()]) -> ForecastRequest:
    return request


@router.get("/forecast")
async def get_forecast(
    request: Annotated[ForecastRequest, Depends(read_forecast_request)],
    context: AppContext,
    user: OptionalUser,
) -> PriceForecast:
    """Buy-or-wait advice and the last 90 days of fares for a one-way or round trip."""
    return await service.get_forecast(context, request, user)
