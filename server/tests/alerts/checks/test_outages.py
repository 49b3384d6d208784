from datetime import timedelta

import pytest

from farewing.alerts.tasks import CHECK_ALERTS_TASK
from tests.alerts.checks.prices import OUTAGE, list_history, set_prices
from tests.alerts.factories import list_push_titles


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
