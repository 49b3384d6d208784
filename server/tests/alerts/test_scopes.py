"""Regions, flexible months and hotels, priced by the fake providers."""

from dataclasses import replace
from decimal import Decimal

import pytest

from farewing.alerts.regions import is_in_region
from farewing.locations.service import get_location
from tests.alerts.factories import check_all_alerts, create_alert
from tests.fares.factories import MONTH, StubFareProvider, build_fare, get_calendar, get_prices_by_day
from tests.pushes import deliver_pushes
from tests.search.factories import DEPARTURE_DATE, build_search_request, list_prices, run_search
from tests.search.hotel_factories import ROME_CODE

FLEXIBLE_DATES = {"startDate": None, "flexibleMonth": MONTH}

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture
def adapters(adapters):
    """One provider of each kind is enough, and faster."""
    offer_providers = {provider.kinds: provider for provider in adapters.offer_providers}
    return replace(
        adapters, offer_providers=list(offer_providers.values()), fare_providers=adapters.fare_providers[-1:]
    )


@pytest.fixture
def create_checked_alert(client, headers, worker):
    def create_and_check(**overrides):
        url = create_alert(client, headers, **overrides)
        check_all_alerts(worker)
        return client.get(url, headers=headers).json()

    return create_and_check


def change_prices(client, **change):
    client.post(
        "/dev/prices/changes", json={"origin": "BOS", "destination": "ROM"} | change
    ).raise_for_status()


@pytest.mark.parametrize(
    ("code", "region", "expected"),
    [
        ("LIS", "EUROPE", True),
        ("TYO", "EUROPE", False),
        ("SJU", "CARIBBEAN", True),
        ("DXB", "MIDDLE_EAST", True),
        ("LHR", "TOP_CITIES", True),
        ("PIT", "TOP_CITIES", False),
    ],
)
def test_region_membership(code, region, expected):
    assert is_in_region(get_location(code), region) is expected


def test_alert_price_equals_the_cheapest_search_result(client, headers, create_checked_alert):
    alert = create_checked_alert(passengers=2)

    page = run_search(client, build_search_request(passengers=2), headers)
    assert alert["price"] == min(list_prices(page), key=Decimal)


def test_region_alert_lists_its_five_cheapest_destinations(create_checked_alert):
    alert = create_checked_alert(destination="EUROPE")

    prices = [option["price"] for option in alert["options"]]
    assert (len(prices), prices[0]) == (5, alert["price"])
    assert prices == sorted(prices, key=Decimal)


def test_region_alert_lists_only_trips_in_its_region_on_its_date(create_checked_alert):
    options = create_checked_alert(destination="EUROPE")["options"]

    assert {option["startDate"] for option in options} == {str(DEPARTURE_DATE)}
    assert {option["destination"]["tz"].split("/")[0] for option in options} <= {"Europe", "Atlantic"}


def test_region_push_names_the_destination_that_became_cheapest(client, worker, create_checked_alert):
    create_checked_alert(destination="EUROPE", **FLEXIBLE_DATES)
    change_prices(client, changePercent=-80)

    [push] = deliver_pushes(worker)
    assert push.title.startswith("Boston to Europe: now $")
    assert " for Rome, " in push.body


def test_one_cheap_seat_is_not_pushed_to_two_travellers(adapters, worker, create_checked_alert):
    adapters.fare_providers[:] = [StubFareProvider("alpha", [build_fare("500")])]
    alert = create_checked_alert(passengers=2, **FLEXIBLE_DATES)
    adapters.fare_providers[0].fares = [build_fare("50")]
    check_all_alerts(worker)

    assert alert["price"] is not None
    assert deliver_pushes(worker) == []


def test_flexible_flight_alert_searches_the_three_cheapest_dates(adapters, create_checked_alert):
    fares = [build_fare(price, day) for day, price in {3: 900, 8: 400, 14: 300, 20: 500}.items()]
    adapters.fare_providers[:] = [StubFareProvider("alpha", fares)]

    alert = create_checked_alert(**FLEXIBLE_DATES)

    assert sorted(option["startDate"][-2:] for option in alert["options"]) == ["08", "14", "20"]


def test_flexible_hotel_alert_samples_check_in_dates_across_the_month(create_checked_alert):
    alert = create_checked_alert(kind="hotel", destination=ROME_CODE, nights=3, **FLEXIBLE_DATES)

    check_in_days = sorted(option["startDate"][-2:] for option in alert["options"])
    assert check_in_days[:5] == ["01", "07", "13", "19", "25"]


def test_hotel_drop_is_pushed(client, worker, create_checked_alert):
    create_checked_alert(kind="hotel", destination=ROME_CODE)
    change_prices(client, kind="hotel", changePercent=-20)

    [push] = deliver_pushes(worker)
    assert (push.kind, push.title.split(":")[0]) == ("priceDrop", "Hotels in Rome")


def test_dev_price_change_scales_the_fare_calendar(client):
    price = Decimal(get_prices_by_day(get_calendar(client))[10])
    change_prices(client, changePercent=100)

    assert Decimal(get_prices_by_day(get_calendar(client))[10]) == pytest.approx(
        2 * price, abs=Decimal("0.01")
    )
