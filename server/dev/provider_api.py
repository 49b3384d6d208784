"""The provider API, implemented by the fakes. Each provider has the base address `/{provider_code}`."""

from fastapi import Depends, FastAPI, HTTPException

from dev.airports.security_waits import provider_router as security_waits_router
from dev.bookings.provider_api import card_entry_router, payments_router, reservations_router
from dev.exchange_rates import provider_router as exchange_rates_router
from dev.fares import provider_router as fares_router
from dev.flight_status.feed import provider_router as flight_status_router
from dev.offers import provider_router as offers_router
from dev.push import provider_router as push_router
from farewing.adapters import Adapters
from farewing.auth.dependencies import BearerCredentials
from farewing.context import create_context
from farewing.settings import Settings

PROVIDER_KEY = "dev-only-provider-key"

PROVIDER_ROUTERS = [
    offers_router,
    reservations_router,
    payments_router,
    fares_router,
    exchange_rates_router,
    security_waits_router,
    push_router,
    flight_status_router,
]


async def require_provider_key(credentials: BearerCredentials) -> None:
    if credentials is None or credentials.credentials != PROVIDER_KEY:
        raise HTTPException(401)


def define_provider_api() -> FastAPI:
    api = FastAPI(
        title="Farewing provider API",
        version="1",
        dependencies=[Depends(require_provider_key)],
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
    )
    for router in PROVIDER_ROUTERS:
        api.include_router(router)
    return api


def create_provider_api(settings: Settings, adapters: Adapters) -> FastAPI:
    api = define_provider_api()
    api.state.context = create_context(settings, adapters)
    app = FastAPI(openapi_url=None)
    app.state.context = api.state.context
    app.include_router(card_entry_router)
    app.mount("/{provider_code}", api)
    return app
