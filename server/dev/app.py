from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.alerts.router import router as prices_router
from dev.apple import router as apple_router
from dev.bookings.router import router as bookings_router
from dev.fare_history import backfill_requested_fares
from dev.flight_status.router import router as flight_status_router
from dev.mail.router import build_preview_or_app_url
from dev.mail.router import router as mail_router
from dev.mailbox import router as mailbox_router
from dev.page.router import router as page_router
from dev.push import router as push_router
from dev.sessions import router as sessions_router
from dev.settings import list_preview_origins
from farewing.adapters import Adapters
from farewing.app import create_app
from farewing.forecast.router import read_forecast_request
from farewing.mail.gmail.router import build_app_url
from farewing.settings import Settings

DEV_ROUTERS = [
    sessions_router,
    mailbox_router,
    mail_router,
    apple_router,
    push_router,
    bookings_router,
    flight_status_router,
    prices_router,
    page_router,
]


def create_dev_app(settings: Settings, adapters: Adapters) -> FastAPI:
    """Return the production app with the `/dev` routes added and the browser preview's origin allowed."""
    app = create_app(settings, adapters)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=list_preview_origins(),
        allow_methods=["*"],
        allow_headers=["*"],
    )
    for router in DEV_ROUTERS:
        app.include_router(router, prefix="/dev", include_in_schema=False)
    app.dependency_overrides[read_forecast_request] = backfill_requested_fares
    app.dependency_overrides[build_app_url] = build_preview_or_app_url
    return app
