import asyncio
from datetime import UTC, datetime

from fastapi import APIRouter, HTTPException, Request, Response

from dev.flights.calendars import generate_destination_fares, generate_fare_calendar
from dev.price_factors import PriceFactors
from dev.provider_profiles import PROVIDER_PROFILES, ProviderProfile
from farewing.context import AppContext, Context
from farewing.providers.fares import FareBatch, FareCalendarQuery, FareProvider, FareQuery
from farewing.settings import Settings

# Sites answer from a cache of fares, which is faster than their live search.
SEARCH_DELAY_SHARE = 0.2

provider_router = APIRouter(prefix="/fares", tags=["fares"])


class FakeFareProvider:
    def __init__(self, profile: ProviderProfile, factors: PriceFactors, *, has_delay: bool) -> None:
        self.code = profile.code
        self.name = profile.name
        self._profile = profile
        self._factors = factors
        self._delay_seconds = profile.delay_seconds * SEARCH_DELAY_SHARE if has_delay else 0

    async def fetch_fare_calendar(self, query: FareCalendarQuery) -> bytes:
        await asyncio.sleep(self._delay_seconds)
        batch = generate_fare_calendar(self._profile, query, datetime.now(UTC).date())
        self._factors.scale_fares(query, batch.fares)
        return batch.model_dump_json().encode()

    async def fetch_destination_fares(self, query: FareQuery) -> bytes:
        await asyncio.sleep(self._delay_seconds)
        batch = generate_destination_fares(self._profile, query, datetime.now(UTC).date())
        self._factors.scale_fares(query, batch.fares)
        return batch.model_dump_json().encode()


def build_fake_fare_providers(settings: Settings, *, has_delays: bool) -> list[FakeFareProvider]:
    factors = PriceFactors(settings)
    return [
        FakeFareProvider(profile, factors, has_delay=has_delays)
        for profile in PROVIDER_PROFILES
        if profile.kind == "flight"
    ]


def get_fare_provider(request: Request, context: Context) -> FareProvider:
    for provider in context.adapters.fare_providers:
        if provider.code == request.path_params["provider_code"]:
            return provider
    raise HTTPException(404)


@provider_router.post("/calendar", response_model=FareBatch)
async def get_fare_calendar(query: FareCalendarQuery, request: Request, context: AppContext) -> Response:
    """The lowest public one-adult fare of each departure date that has flights."""
    body = await get_fare_provider(request, context).fetch_fare_calendar(query)
    return Response(body, media_type="application/json")


@provider_router.post("/destinations", response_model=FareBatch)
async def list_destination_fares(query: FareQuery, request: Request, context: AppContext) -> Response:
    """The lowest public one-adult fare to each destination, on its cheapest departure date."""
    body = await get_fare_provider(request, context).fetch_destination_fares(query)
    return Response(body, media_type="application/json")
