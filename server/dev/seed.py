"""Sample rows. Every step is idempotent, because it runs at each start of the development server."""

import asyncio
from datetime import UTC, datetime

from dev.alerts.seed import seed_sample_alerts
from dev.bookings.seed import seed_price_checks, seed_sample_card
from dev.exchange_rates import build_daily_rates
from dev.fare_history import seed_training_fares
from dev.flight_status.seed import seed_flight_statuses
from dev.hotels.photo_seed import seed_hotel_photos
from dev.sample_account import seed_sample_account
from dev.sample_poll import seed_sample_poll
from dev.sample_trips import seed_sample_trips
from farewing.context import Context
from farewing.currency.service import save_rates


def seed_sample_data(context: Context) -> None:
    # Imported here, so that the API and the worker start without the geometry libraries.
    from dev.airports.seed import seed_sample_airports

    now = datetime.now(UTC)
    save_rates(context, build_daily_rates())
    seed_training_fares(context)
    seed_sample_account(context)
    seed_sample_card(context)
    seed_price_checks(context)
    seed_sample_trips(context, now)
    seed_hotel_photos(context)
    seed_sample_alerts(context)
    asyncio.run(seed_sample_poll(context, now.date()))
    seed_sample_airports(context)
    seed_flight_statuses(context)
