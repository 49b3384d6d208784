from datetime import timedelta
from decimal import Decimal

import pytest

from dev.exchange_rates import build_daily_rates
from farewing.currency.service import get_rates, save_rates
from tests.alerts.checks.prices import list_history
from tests.alerts.factories import create_alert, list_push_titles
from tests.pushes import deliver_pushes
from tests.search.factories import DEPARTURE_DATE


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
