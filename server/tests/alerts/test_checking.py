"""Checks of fixed-date flight alerts against two stub providers."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from dataclasses import replace
from datetime import timedelta
from decimal import Decimal

import pytest

from dev.alerts.router import discard_reused_results
from dev.exchange_rates import build_daily_rates
from farewing.alerts.checking import check_searches
from farewing.alerts.criteria import compute_search_key
from farewing.alerts.schemas import AlertCriteria
from farewing.alerts.tasks import CHECK_ALERTS_TASK
from farewing.context import create_context
from farewing.currency.service import get_rates, save_rates
from farewing.providers.http import ProviderError
from farewing.task_queue import Task
from farewing.worker import TaskRunner
from tests.alerts.factories import build_alert_request, check_all_alerts, create_alert, list_push_titles
from tests.pushes import deliver_pushes, sign_in_with_device
from tests.search.factories import DEPARTURE_DATE, StubOfferProvider, build_batch, build_offer

OUTAGE = ProviderError("POST returned status 500")

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture
def providers():
    return [StubOfferProvider("alpha", build_batch()), StubOfferProvider("beta", build_batch())]


@pytest.fixture
def adapters(adapters, providers):
    return replace(adapters, offer_providers=providers, fare_providers=[])


def set_prices(providers, prices, currency="USD"):
    for provider, price in zip(providers, prices, strict=False):
        provider.response = (
            price if price is OUTAGE else build_batch(build_offer(price=price, currency=currency))
        )


@pytest.fixture
def check_prices(worker, providers):
    """Return a function that checks every alert while the providers quote `prices`, one each."""

    def run_check(*prices, currency="USD"):
        set_prices(providers, prices, currency)
        check_all_alerts(worker)

    return run_check


@pytest.fixture
def get_alert(client, headers):
    """Create an alert, and return a function that reads it."""
    url = create_alert(client, headers)
    return lambda: client.get(url, headers=headers).json()


def list_history(alert):
    return [point["price"] for point in alert["history"]]


def test_creation_queues_the_first_price_without_a_push(get_alert, providers, worker):
    set_prices(providers, [500, 480])

    assert list_push_titles(worker) == []
    assert (get_alert()["price"], get_alert()["lastPrice"]) == ("480.00", "480.00")


def test_drop_of_8_percent_is_pushed(get_alert, check_prices, worker):
    check_prices(500)
    check_prices(460)

    [push] = deliver_pushes(worker)
    assert (push.kind, push.title) == ("priceDrop", "Boston to Rome: now $460")
    assert push.body == f"Down $40 (8%) for {DEPARTURE_DATE:%b} {DEPARTURE_DATE.day}."
    assert (push.target.type, push.target.id) == ("alert", get_alert()["id"])


def test_rise_is_pushed(get_alert, check_prices, worker):
    check_prices(400)
    check_prices(410)

    assert [push.kind for push in deliver_pushes(worker)] == ["priceRise"]


def test_fare_that_falls_2_percent_a_day_is_pushed_on_the_third_day(get_alert, check_prices, worker, clock):
    check_prices(100)
    states = []
    for price in ("98", "96.04", "94.12"):
        clock.shift(timedelta(days=1))
        check_prices(price)
        states.append((get_alert()["price"], get_alert()["lastPrice"], len(deliver_pushes(worker))))

    assert states == [("98.00", "100.00", 0), ("96.04", "100.00", 0), ("94.12", "94.12", 1)]


def test_threshold_of_10_units_is_in_the_alerts_currency(client, headers, check_prices, worker):
    create_alert(client, headers, currency="JPY")
    check_prices(40_000, currency="JPY")
    check_prices(39_990, currency="JPY")

    assert list_push_titles(worker) == ["Boston to Rome: now ¥39,990"]


def test_second_drop_of_the_day_is_listed_but_not_pushed(get_alert, check_prices, worker):
    for price in (500, 460, 400):
        check_prices(price)

    alert = get_alert()
    assert list_push_titles(worker) == ["Boston to Rome: now $460"]
    assert (alert["price"], alert["lastPrice"], alert["change"]["amount"]) == ("400.00", "460.00", "-60.00")


@pytest.mark.parametrize(("next_day_price", "push_count"), [(400, 2), (458, 1)])
def test_second_drop_is_pushed_the_next_day_only_if_it_holds(
    get_alert, check_prices, worker, clock, next_day_price, push_count
):
    for price in (500, 460, 400):
        check_prices(price)
    clock.shift(timedelta(days=1))
    check_prices(next_day_price)

    assert len(deliver_pushes(worker)) == push_count


@pytest.mark.parametrize(
    ("time_zone", "hours_after_noon_utc", "push_count"),
    [("Asia/Tokyo", 4, 2), ("America/Los_Angeles", 14, 1)],
)
def test_daily_limit_follows_the_users_local_day(
    client, headers, get_alert, check_prices, worker, clock, time_zone, hours_after_noon_utc, push_count
):
    client.patch("/account", json={"timeZone": time_zone}, headers=headers).raise_for_status()
    check_prices(500)
    check_prices(460)
    clock.shift(timedelta(hours=hours_after_noon_utc))
    check_prices(400)

    assert len(deliver_pushes(worker)) == push_count


def test_exchange_rate_movement_is_not_a_price_change(get_alert, check_prices, worker):
    check_prices(1000, currency="CAD")
    rates = build_daily_rates()
    rates.usd_values["CAD"] = Decimal("0.60")
    save_rates(worker.context, rates)
    get_rates.cache_clear()
    check_prices(1000, currency="CAD")

    assert list_push_titles(worker) == []
    assert (list_history(get_alert()), get_alert()["change"]) == (["730.00", "600.00"], None)


def test_drops_only_measures_the_next_drop_from_an_unreported_rise(client, headers, check_prices, worker):
    create_alert(client, headers, dropsOnly=True)
    for price in (500, 600, 550):
        check_prices(price)

    assert list_push_titles(worker) == ["Boston to Rome: now $550"]


def test_target_price_is_pushed_once_it_is_met(client, headers, check_prices, worker):
    create_alert(client, headers, targetPrice=400)
    for price in (500, 403, 399):
        check_prices(price)

    [push] = deliver_pushes(worker)
    assert push.title == "Boston to Rome: now $399"
    assert push.body.endswith("That meets your target of $400.")


@pytest.mark.parametrize("outage_prices", [(OUTAGE, 700), (OUTAGE, OUTAGE)])
def test_provider_outage_is_not_a_price_change(get_alert, check_prices, worker, outage_prices):
    for prices in ((500, 700), outage_prices, (500, 700)):
        check_prices(*prices)

    assert list_push_titles(worker) == []
    assert list_history(get_alert()) == ["500.00"]


def test_drop_is_pushed_while_another_provider_is_down(get_alert, check_prices, worker):
    check_prices(500, 700)
    check_prices(450, OUTAGE)

    assert list_push_titles(worker) == ["Boston to Rome: now $450"]


def test_drop_at_a_provider_is_pushed_after_its_outage(get_alert, check_prices, worker):
    for prices in ((500, 700), (500, OUTAGE), (500, 420)):
        check_prices(*prices)

    assert list_push_titles(worker) == ["Boston to Rome: now $420"]


def test_provider_that_missed_the_first_check_causes_no_push(get_alert, check_prices, worker):
    check_prices(OUTAGE, 700)
    check_prices(500, 700)

    assert list_push_titles(worker) == []
    assert get_alert()["lastPrice"] == "500.00"


def test_outage_of_over_a_day_updates_the_price_without_a_push(get_alert, check_prices, worker, clock):
    check_prices(500, 700)
    clock.shift(timedelta(hours=25))
    check_prices(OUTAGE, 700)

    assert list_push_titles(worker) == []
    assert get_alert()["price"] == "700.00"


def test_failed_check_is_retried_after_15_minutes(get_alert, check_prices, providers, worker, clock):
    check_prices(OUTAGE, OUTAGE)
    set_prices(providers, [500, 700])
    clock.shift(timedelta(minutes=15))
    worker.run_task(CHECK_ALERTS_TASK.name)

    assert get_alert()["price"] == "500.00"


@pytest.mark.parametrize(("elapsed_hours", "call_count"), [(5, 1), (6, 2)])
def test_search_is_checked_every_6_hours(
    get_alert, check_prices, providers, worker, clock, elapsed_hours, call_count
):
    check_prices(500)
    discard_reused_results(worker.context)
    clock.shift(timedelta(hours=elapsed_hours))
    worker.run_task(CHECK_ALERTS_TASK.name)

    assert len(providers[0].queries) == call_count


def test_sold_out_trip_keeps_its_last_price_and_has_no_options(get_alert, check_prices, providers, worker):
    check_prices(500)
    providers[0].response = build_batch()
    check_all_alerts(worker)

    assert (get_alert()["price"], get_alert()["options"]) == ("500.00", [])


def test_unchanged_price_adds_one_point_a_day(get_alert, check_prices, clock):
    for _ in range(4):
        check_prices(500)
        clock.shift(timedelta(hours=6))

    assert list_history(get_alert()) == ["500.00", "500.00"]


def test_list_updates_when_push_delivery_fails(get_alert, check_prices, worker, adapters, monkeypatch):
    async def fail_delivery(push):
        raise OUTAGE

    monkeypatch.setattr(adapters.push_gateway, "deliver_push", fail_delivery)
    check_prices(500)
    check_prices(460)

    assert list_push_titles(worker) == []
    assert get_alert()["change"]["percent"] == -8


def test_equal_alerts_of_different_users_share_one_provider_call(client, check_prices, providers, worker):
    for index in range(3):
        create_alert(client, sign_in_with_device(client, f"user{index}@example.com"))
    check_prices(500)
    check_prices(460)

    assert (len(providers[0].queries), len(deliver_pushes(worker))) == (2, 3)


def test_paused_alert_is_not_checked(client, headers, check_prices, providers):
    client.patch(create_alert(client, headers), json={"active": False}, headers=headers)
    check_prices(500)

    assert providers[0].queries == []


@pytest.mark.parametrize(
    ("changes", "history"), [({"targetPrice": 400}, ["500.00"]), ({"passengers": 2}, [])]
)
def test_edit_keeps_the_history_only_for_the_same_trip(client, headers, check_prices, changes, history):
    url = create_alert(client, headers)
    check_prices(500)

    assert (
        list_history(client.put(url, json=build_alert_request(**changes), headers=headers).json()) == history
    )


def test_two_workers_checking_one_alert_send_one_push(
    get_alert, check_prices, providers, worker, settings, adapters
):
    check_prices(500)
    discard_reused_results(worker.context)
    set_prices(providers, [460])
    criteria = AlertCriteria.model_validate(get_alert())
    # Skips the claim, as happens when one worker outlasts its claim and another takes over.
    task = Task("check", lambda context: check_searches(context, {compute_search_key(criteria): criteria}))

    def run_worker(_):
        with closing(TaskRunner(create_context(settings, adapters))) as runner:
            runner.run_task(task)

    with ThreadPoolExecutor(2) as executor:
        list(executor.map(run_worker, range(2)))

    assert list_push_titles(worker) == ["Boston to Rome: now $460"]
    assert list_history(get_alert()) == ["500.00", "460.00"]
