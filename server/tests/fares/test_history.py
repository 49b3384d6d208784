from datetime import UTC, date, datetime, timedelta
from decimal import Decimal

import pytest
import time_machine
from sqlalchemy import func, select

from farewing.fares.history import FareKey, FareQuote, load_daily_prices, record_fares
from farewing.fares.models import DailyFare, SearchedFare
from farewing.providers.http import ProviderError
from farewing.search.fan_out import wait_for_fan_outs
from tests.fares.factories import StubFareProvider, build_fare, get_calendar, get_prices_by_day
from tests.search.factories import (
    DEPARTURE_DATE,
    StubOfferProvider,
    build_batch,
    build_offer,
    build_search_request,
    run_search,
)

REFRESH_TASK = "fares.refresh_searched_fares"


@pytest.fixture
def fare_provider(adapters):
    provider = StubFareProvider("alpha", [build_fare("310", day=DEPARTURE_DATE.day)])
    adapters.fare_providers[:] = [provider]
    return provider


@pytest.fixture
def client(create_client, fare_provider):
    offers = [
        build_offer(price="500"),
        build_offer(price="600", currency="CAD"),
        build_offer(price="200", dealType="private"),
    ]
    return create_client(offer_providers=[StubOfferProvider("alpha", build_batch(*offers))])


def run_recorded_search(client, **overrides):
    run_search(client, build_search_request(**overrides))
    client.portal.call(wait_for_fan_outs)


def list_recorded_prices(context):
    with context.database() as session:
        return list(session.scalars(select(DailyFare.lowest_price_usd).order_by(DailyFare.observed_date)))


def count_searched_fares(context):
    with context.database() as session:
        return session.scalar(select(func.count()).select_from(SearchedFare))


def run_task_after(worker, name, delay):
    with time_machine.travel(datetime.now(UTC) + delay):
        worker.run_task(name)


def test_each_utc_date_keeps_its_lowest_fare(context):
    key = FareKey("BOS", "ROM", date(2027, 3, 9), None, "economy")
    with context.database.begin() as session:
        for price, day, hour in [(500, 1, 8), (450, 1, 12), (480, 1, 23), (520, 2, 0)]:
            quote = FareQuote(key, Decimal(price), "USD", datetime(2027, 1, day, hour, tzinfo=UTC))
            record_fares(session, [quote], {})

        prices = load_daily_prices(session, key, date(2027, 1, 1), date(2027, 1, 2))

    assert prices == {date(2027, 1, 1): 450, date(2027, 1, 2): 520}


def test_search_records_its_lowest_public_fare(client, context):
    run_recorded_search(client, currency="JPY")

    assert list_recorded_prices(context) == [438]


def test_search_updates_a_fresh_calendar(client):
    get_calendar(client)

    run_recorded_search(client)

    assert get_prices_by_day(get_calendar(client)) == {DEPARTURE_DATE.day: "438.00"}


@pytest.mark.parametrize("party", [{"passengers": 2}, {"checkedBags": 1}])
def test_search_for_another_party_records_the_providers_one_adult_fare(client, context, worker, party):
    run_recorded_search(client, **party)

    worker.run_queued_tasks()

    assert list_recorded_prices(context) == [310]


def test_multi_city_search_is_not_recorded(create_client, context):
    legs = [
        {"origin": "BOS", "destination": "ROM", "date": str(DEPARTURE_DATE)},
        {"origin": "PAR", "destination": "BOS", "date": str(DEPARTURE_DATE + timedelta(days=7))},
    ]

    run_recorded_search(create_client(), origin=None, destination=None, startDate=None, legs=legs)

    assert (list_recorded_prices(context), count_searched_fares(context)) == ([], 0)


def test_refresh_observes_a_searched_fare_on_later_days(client, context, worker):
    run_recorded_search(client)

    run_task_after(worker, REFRESH_TASK, timedelta(days=1))

    assert list_recorded_prices(context) == [438, 310]


def test_refreshed_fare_is_not_due_again_within_12_hours(client, worker, fare_provider):
    run_recorded_search(client)
    worker.run_task(REFRESH_TASK)

    run_task_after(worker, REFRESH_TASK, timedelta(hours=11))

    assert len(fare_provider.queries) == 1


def test_failed_refresh_is_retried_after_30_minutes(client, worker, fare_provider):
    fare_provider.fares = ProviderError("POST returned status 500")
    run_recorded_search(client)
    worker.run_task(REFRESH_TASK)

    run_task_after(worker, REFRESH_TASK, timedelta(minutes=31))

    assert len(fare_provider.queries) == 2


@pytest.mark.parametrize(("day_count", "expected_count"), [(59, 1), (61, 0)])
def test_searched_fare_expires_after_60_days_and_keeps_its_history(
    client, context, worker, day_count, expected_count
):
    run_recorded_search(client)

    run_task_after(worker, "fares.delete_expired_fares", timedelta(days=day_count))

    assert (count_searched_fares(context), list_recorded_prices(context)) == (expected_count, [438])
