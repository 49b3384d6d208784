from decimal import Decimal

import pytest
from sqlalchemy import update

from farewing.auth.models import User
from farewing.search.fan_out import wait_for_fan_outs
from tests.fares.factories import (
    StubFareProvider,
    build_failing_provider,
    build_fare,
    get_calendar,
    get_destinations,
    list_destination_prices,
)
from tests.search.factories import build_search_request, list_prices, run_search
from tests.sign_in import sign_in


def test_budget_is_inclusive_and_results_are_cheapest_first(create_client_with_fares):
    client = create_client_with_fares(
        build_fare("100.01", destination="CHI"),
        build_fare("100", destination="WAS"),
        build_fare("60", destination="NYC"),
    )

    assert list_destination_prices(get_destinations(client, maxBudget=100)) == [
        ("NYC", "60.00"),
        ("WAS", "100.00"),
    ]


def test_budget_applies_after_conversion(create_client_with_fares):
    client = create_client_with_fares(
        build_fare("130", destination="YTO", currency="CAD"),
        build_fare("90", destination="LON", currency="GBP"),
    )

    assert list_destination_prices(get_destinations(client, maxBudget=100)) == [("YTO", "94.90")]


def test_budget_is_in_the_currency_of_the_signed_in_user(create_client_with_fares, context):
    client = create_client_with_fares(
        build_fare("66", destination="NYC"), build_fare("67", destination="WAS")
    )
    headers = sign_in(client)
    with context.database.begin() as session:
        session.execute(update(User).values(currency="JPY"))

    assert list_destination_prices(get_destinations(client, headers, maxBudget=10_000)) == [("NYC", "10000")]


def test_city_and_its_airports_are_one_destination(create_client_with_fares):
    client = create_client_with_fares(
        build_fare("500", destination="ROM"),
        build_fare("450", destination="FCO"),
        build_fare("480", day=12, destination="FCO"),
    )

    assert list_destination_prices(get_destinations(client)) == [("FCO", "450.00")]


def test_origin_is_not_a_destination(create_client_with_fares):
    client = create_client_with_fares(build_fare("40", destination="JFK"), build_fare("500"))

    assert list_destination_prices(get_destinations(client, origin="NYC")) == [("ROM", "500.00")]


def test_history_of_one_route_does_not_replace_the_other_destinations(create_client_with_fares):
    client = create_client_with_fares(build_fare("500"), build_fare("60", destination="NYC"))
    get_calendar(client)

    assert list_destination_prices(get_destinations(client)) == [("NYC", "60.00"), ("ROM", "500.00")]


def test_budget_below_every_fare_gives_an_empty_result(create_client_with_fares):
    assert get_destinations(create_client_with_fares(build_fare("500")), maxBudget=100).json()["fares"] == []


def test_empty_result_with_a_failed_provider_is_an_error(create_client):
    client = create_client(
        fare_providers=[StubFareProvider("alpha", [build_fare("500")]), build_failing_provider()]
    )

    assert get_destinations(client, maxBudget=100).status_code == 503


@pytest.mark.parametrize("max_budget", ["-1", "NaN", "1e99", "1e-9999", "cheap"])
def test_invalid_budget_is_rejected(client, max_budget):
    assert list(get_destinations(client, maxBudget=max_budget).json()["fieldErrors"]) == ["maxBudget"]


@pytest.mark.parametrize("index", [0, -1])
def test_fake_destination_fare_agrees_with_the_search(client, index):
    fare = get_destinations(client, nights=3).json()["fares"][index]
    request = build_search_request(
        destination=fare["destination"]["code"], startDate=fare["departureDate"], endDate=fare["returnDate"]
    )

    assert min(list_prices(run_search(client, request)), key=Decimal) == fare["price"]


def test_fare_has_the_outbound_flights_of_the_cheapest_provider(create_client):
    providers = [
        StubFareProvider("alpha", [build_fare("500", outbound={"stopCount": 0, "durationMinutes": 480})]),
        StubFareProvider("beta", [build_fare("450", outbound={"stopCount": 1, "durationMinutes": 685})]),
    ]

    [fare] = get_destinations(create_client(fare_providers=providers)).json()["fares"]

    assert fare["outbound"] == {"stopCount": 1, "durationMinutes": 685}


def test_cheapest_fare_does_not_take_the_flights_of_a_dearer_one(create_client):
    providers = [
        StubFareProvider("alpha", [build_fare("500", outbound={"stopCount": 0, "durationMinutes": 480})]),
        StubFareProvider("beta", [build_fare("450")]),
    ]

    [fare] = get_destinations(create_client(fare_providers=providers)).json()["fares"]

    assert "outbound" not in fare


def test_search_leaves_a_fake_fare_with_the_same_outbound_flights(client):
    fare = get_destinations(client, nights=3).json()["fares"][0]
    request = build_search_request(
        destination=fare["destination"]["code"], startDate=fare["departureDate"], endDate=fare["returnDate"]
    )

    run_search(client, request)
    client.portal.call(wait_for_fan_outs)

    assert get_destinations(client, nights=3).json()["fares"][0]["outbound"] == fare["outbound"]
