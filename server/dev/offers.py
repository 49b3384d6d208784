import asyncio
import time
from datetime import UTC, datetime

from fastapi import APIRouter, HTTPException, Request, Response

from dev.cars.offers import generate_car_offers
from dev.flights.offers import generate_flight_offers
from dev.hotels.offers import generate_hotel_offers
from dev.price_factors import PriceFactors
from dev.provider_profiles import PROVIDER_PROFILES, ProviderProfile
from farewing.context import AppContext, Context
from farewing.providers.car_offers import CarOfferBatch, CarQuery
from farewing.providers.flight_offers import FlightOfferBatch, FlightQuery
from farewing.providers.hotel_offers import HotelOfferBatch, HotelQuery
from farewing.providers.http import ProviderError
from farewing.providers.offers import OfferQuery
from farewing.settings import Settings

provider_router = APIRouter(tags=["offers"])


class FakeOfferProvider:
    def __init__(self, profile: ProviderProfile, factors: PriceFactors, *, has_delay: bool) -> None:
        self.code = profile.code
        self.name = profile.name
        self.kinds = frozenset([profile.kind])
        self._profile = profile
        self._factors = factors
        self._delay_seconds = profile.delay_seconds if has_delay else 0

    async def fetch_offers(self, query: OfferQuery) -> bytes:
        response_time = time.monotonic() + self._delay_seconds
        batch = self._generate_batch(query)
        self._factors.scale_offers(query, batch.offers)
        body = batch.model_dump_json().encode()
        await asyncio.sleep(response_time - time.monotonic())
        return body

    def _generate_batch(self, query: OfferQuery) -> FlightOfferBatch | HotelOfferBatch | CarOfferBatch:
        today = datetime.now(UTC).date()
        if isinstance(query, FlightQuery):
            return generate_flight_offers(self._profile, query, today)
        if isinstance(query, HotelQuery):
            return generate_hotel_offers(self._profile, query, today)
        if isinstance(query, CarQuery):
            return generate_car_offers(self._profile, query, today)
        raise ProviderError(f"Provider {self.code} does not sell kind {query.kind}")


def build_fake_offer_providers(settings: Settings, *, has_delays: bool) -> list[FakeOfferProvider]:
    factors = PriceFactors(settings)
    return [FakeOfferProvider(profile, factors, has_delay=has_delays) for profile in PROVIDER_PROFILES]


async def respond_with_offers(request: Request, context: Context, query: OfferQuery) -> Response:
    for provider in context.adapters.offer_providers:
        if provider.code == request.path_params["provider_code"] and query.kind in provider.kinds:
            return Response(await provider.fetch_offers(query), media_type="application/json")
    raise HTTPException(404)


@provider_router.post("/offers/flight", response_model=FlightOfferBatch)
async def search_flight_offers(query: FlightQuery, request: Request, context: AppContext) -> Response:
    """All flight offers for the query."""
    return await respond_with_offers(request, context, query)


@provider_router.post("/offers/hotel", response_model=HotelOfferBatch)
async def search_hotel_offers(query: HotelQuery, request: Request, context: AppContext) -> Response:
    """All hotel offers for the query."""
    return await respond_with_offers(request, context, query)


@provider_router.post("/offers/car", response_model=CarOfferBatch)
async def search_car_offers(query: CarQuery, request: Request, context: AppContext) -> Response:
    """All car offers for the query."""
    return await respond_with_offers(request, context, query)
