import json
import math

import pytest

from farewing.fares import meet_up
from tests.fares.factories import MONTH, build_failing_provider, build_fare
from tests.search.factories import build_search_request, list_prices, run_search


class RouteFareProvider:
    """Answers from `prices`, which maps a route such as `BOS-LIS` to its price by day of the month."""

    code = "alpha"
    name = "Alpha"

    def __init__(self, prices):
        self.prices = prices
        self.calendar_routes = []

    async def fetch_fare_calendar(self, query):
        self.calendar_routes.append(f"{query.origin}-{query.destination}")
        fares = [
            build_fare(price, day, destination=code)
            for code in {query.destination, *query.destination_airports}
            for day, price in self.prices.get(f"{query.origin}-{code}", {}).items()
        ]
        return json.dumps({"fares": fares}).encode()

    async def fetch_destination_fares(self, query):
        fares = [
            build_fare(min(prices.values()), min(prices, key=prices.get), destination=route[4:])
            for route, prices in self.prices.items()
            if route.startswith(query.origin)
        ]
        return json.dumps({"fares": fares}).encode()


def get_meet_up(client, **overrides):
    return client.get("/fares/meet-up", params={"origins": ["BOS", "DUB"], "month": MONTH} | overrides)


@pytest.fixture
def search_prices(create_client):
    """Return a function that gives the destination, day, total and individual fares of each result."""

    def run_request(prices, **overrides):
        response = get_meet_up(create_client(fare_providers=[RouteFareProvider(prices)]), **overrides)
        return [
            (
                fare["destination"]["code"],
                int(fare["departureDate"][-2:]),
                fare["price"],
                [origin_fare["price"] for origin_fare in fare["originFares"]],
            )
            for fare in response.json()["fares"]
        ]

    return run_request


def test_best_common_date_can_be_the_cheapest_date_of_no_traveller(search_prices):
    prices = {"BOS-LIS": {3: 400, 10: 420, 17: 600}, "DUB-LIS": {3: 300, 10: 110, 17: 90}}

    assert search_prices(prices) == [("LIS", 10, "530", ["420", "110"])]


def test_destinations_rank_by_the_total_on_common_dates(search_prices):
    prices = {
        "BOS-LIS": {3: 300, 10: 700},
        "DUB-LIS": {3: 400, 10: 50},
        "BOS-MAD": {5: 450},
        "DUB-MAD": {5: 100},
    }

    assert search_prices(prices) == [("MAD", 5, "550", ["450", "100"]), ("LIS", 3, "700", ["300", "400"])]


def test_destination_that_one_origin_cannot_reach_is_omitted(search_prices):
    assert search_prices({"BOS-MIA": {3: 100}, "DUB-LIS": {3: 90}}) == []


def test_destination_without_a_common_date_is_omitted(search_prices):
    assert search_prices({"BOS-LIS": {3: 400}, "DUB-LIS": {4: 90}}) == []


def test_city_of_a_traveller_is_not_a_destination(search_prices):
    assert search_prices({"BOS-JFK": {3: 90}, "EWR-JFK": {3: 200}}, origins=["BOS", "EWR"]) == []


def test_budget_is_inclusive_and_applies_to_each_traveller(search_prices):
    prices = {"BOS-LIS": {3: 401, 10: 400}, "DUB-LIS": {3: 50, 10: 300}}

    assert search_prices(prices, maxBudget=400) == [("LIS", 10, "700", ["400", "300"])]


def test_two_airports_of_one_city_are_one_destination(search_prices):
    assert search_prices({"BOS-FCO": {3: 450}, "DUB-CIA": {3: 60}}) == [("ROM", 3, "510", ["450", "60"])]


def test_two_travellers_from_one_origin_both_count(search_prices):
    prices = {"BOS-LIS": {3: 400}, "DUB-LIS": {3: 90}}

    assert search_prices(prices, origins=["DUB", "BOS", "DUB"]) == [("LIS", 3, "580", ["90", "400", "90"])]


def test_rounded_fares_add_up_to_the_total_after_conversion(search_prices):
    prices = {"BOS-LIS": {3: 400}, "DUB-LIS": {3: 90}}

    assert search_prices(prices, currency="CAD") == [("LIS", 3, "672", ["548", "124"])]


def test_destination_of_a_later_batch_replaces_a_dearer_result(search_prices, monkeypatch):
    monkeypatch.setattr(meet_up, "RESULT_COUNT", 1)
    prices = {"BOS-LIS": {3: 300}, "DUB-LIS": {3: 400, 10: 50}, "BOS-MAD": {5: 450}, "DUB-MAD": {5: 100}}

    assert search_prices(prices) == [("MAD", 5, "550", ["450", "100"])]


def test_no_calendar_is_fetched_for_a_destination_that_cannot_rank(create_client, monkeypatch):
    monkeypatch.setattr(meet_up, "RESULT_COUNT", 1)
    provider = RouteFareProvider(
        {"BOS-LIS": {3: 400}, "DUB-LIS": {3: 90}, "BOS-MAD": {5: 450}, "DUB-MAD": {5: 100}}
    )

    get_meet_up(create_client(fare_providers=[provider]))

    assert sorted(provider.calendar_routes) == ["BOS-LIS", "DUB-LIS"]


def test_unanswered_provider_is_named_once_beside_the_results(create_client):
    provider = RouteFareProvider({"BOS-LIS": {3: 400}, "DUB-LIS": {3: 90}})

    result = get_meet_up(create_client(fare_providers=[provider, build_failing_provider()])).json()

    assert (len(result["fares"]), result["unansweredProviders"]) == (1, ["Beta"])


def test_empty_result_with_an_unanswered_provider_is_an_error(create_client):
    response = get_meet_up(create_client(fare_providers=[RouteFareProvider({}), build_failing_provider()]))

    assert (response.status_code, response.json()["code"]) == (503, "fares_unavailable")


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"origins": ["BOS"]}, "origins"),
        ({"origins": ["BOS", "DUB", "LIS", "FRA", "MAD"]}, "origins"),
        ({"origins": ["BOS", "QQ9"]}, "origins.1"),
        ({"month": "2020-01"}, "month"),
    ],
)
def test_invalid_request_is_reported_at_its_field(client, overrides, expected_field):
    response = get_meet_up(client, **overrides)

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, [expected_field])


def test_fare_of_a_traveller_is_the_cheapest_offer_of_their_flight_search(client):
    fare = get_meet_up(client, nights=4).json()["fares"][0]

    page = run_search(
        client,
        build_search_request(
            origin="DUB",
            destination=fare["destination"]["code"],
            startDate=fare["departureDate"],
            endDate=fare["returnDate"],
        ),
    )

    assert math.ceil(min(map(float, list_prices(page)))) == int(fare["originFares"][1]["price"])
