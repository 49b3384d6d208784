from datetime import timedelta

import pytest

from tests.alerts.checks.prices import OUTAGE, list_history
from tests.alerts.factories import build_alert_request, check_all_alerts, create_alert, list_push_titles
from tests.search.factories import build_batch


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


@pytest.mark.parametrize(
    ("changes", "history"), [({"targetPrice": 400}, ["500.00"]), ({"passengers": 2}, [])]
)
def test_edit_keeps_the_history_only_for_the_same_trip(client, headers, check_prices, changes, history):
    url = create_alert(client, headers)
    check_prices(500)

    assert (
        list_history(client.put(url, json=build_alert_request(**changes), headers=headers).json()) == history
    )


def test_list_has_the_30_latest_points_of_each_alert(client, headers, check_prices):
    create_alert(client, headers)
    for price in range(500, 530):
        check_prices(price)
    create_alert(client, headers)
    check_prices(530)

    alerts = client.get("/alerts", headers=headers).json()

    assert list(map(list_history, alerts)) == [["530.00"], [f"{price}.00" for price in range(501, 531)]]
