from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from farewing.accounts.router import router as accounts_router
from farewing.adapters import Adapters
from farewing.airports.router import router as airports_router
from farewing.alerts.router import router as alerts_router
from farewing.auth.router import router as auth_router
from farewing.body_limit import BodyLimitMiddleware
from farewing.bookings.router import router as bookings_router
from farewing.connections.router import router as connections_router
from farewing.context import create_context
from farewing.currency.router import router as currency_router
from farewing.errors import ErrorResponse, add_error_handlers
from farewing.fares.router import router as fares_router
from farewing.flight_status.router import router as flight_status_router
from farewing.forecast.router import router as forecast_router
from farewing.health import router as health_router
from farewing.locations.router import router as locations_router
from farewing.logs import RequestLogMiddleware
from farewing.mail.gmail.router import router as gmail_router
from farewing.mail.router import router as mail_router
from farewing.notifications.router import router as notifications_router
from farewing.payments.router import router as cards_router
from farewing.polls.router import router as polls_router
from farewing.polls.web.router import router as poll_pages_router
from farewing.realtime.hub import Hub
from farewing.realtime.limits import SocketCounter
from farewing.realtime.router import router as realtime_router
from farewing.search.fan_out import wait_for_fan_outs
from farewing.search.router import router as search_router
from farewing.settings import Settings
from farewing.storage.router import router as photos_router
from farewing.trip_checks.router import router as trip_checks_router
from farewing.trips.router import router as trips_router
from farewing.trips.shared_router import router as shared_trips_router
from farewing.web.pages import static_files
from farewing.web.router import router as store_requirements_router

ROUTERS = [
    health_router,
    auth_router,
    accounts_router,
    locations_router,
    currency_router,
    search_router,
    fares_router,
    forecast_router,
    airports_router,
    trips_router,
    shared_trips_router,
    trip_checks_router,
    connections_router,
    cards_router,
    bookings_router,
    polls_router,
    poll_pages_router,
    store_requirements_router,
    photos_router,
    realtime_router,
    notifications_router,
    flight_status_router,
    alerts_router,
    mail_router,
    gmail_router,
]


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    yield
    await wait_for_fan_outs()
    await app.state.hub.close()
    await app.state.context.close()


def define_api() -> FastAPI:
    """Return the routes without a context, which is enough to generate the OpenAPI document."""
    app = FastAPI(
        title="Farewing API",
        version=version("farewing"),
        lifespan=manage_lifespan,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
        docs_url=None,
        redoc_url=None,
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=5)
    app.add_middleware(RequestLogMiddleware)
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    app.mount("/static", static_files)
    return app


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    app = define_api()
    app.state.context = create_context(settings, adapters)
    app.state.hub = Hub(app.state.context)
    app.state.socket_counter = SocketCounter()
    return app
