import pytest

from tests.fares.factories import MONTH, build_fare
from tests.search.factories import (
    StubOfferProvider,
    build_batch,
    build_offer,
    build_search_request,
    get_provider_states,
    list_prices,
    run_search,
)


@pytest.fixture
def client(create_client):
    batch = build_batch(build_offer(price="500"), build_offer(price="600", currency="CAD"))
    return create_client(offer_providers=[StubOfferProvider("alpha", batch)])


def start_flexible_search(client, **overrides):
    return client.post(
        "/searches", json=build_search_request(startDate=None, flexibleMonth=MONTH) | overrides
    )


def list_query_legs(response):
    return [(leg["destination"], leg["date"]) for leg in response.json()["query"]["legs"]]


def test_flexible_month_searches_its_cheapest_dates(create_client_with_fares):
    client = create_client_with_fares(build_fare("500", day=10), build_fare("400", day=12))

    response = start_flexible_search(client, nights=3)

    assert list_query_legs(response) == [("ROM", f"{MONTH}-12"), ("BOS", f"{MONTH}-15")]


@pytest.mark.parametrize("destination", [None, "Anywhere"])
def test_search_to_anywhere_picks_the_cheapest_destination(create_client_with_fares, destination):
    client = create_client_with_fares(build_fare("500"), build_fare("60", destination="NYC"))

    response = start_flexible_search(client, destination=destination, maxBudget=100)

    assert list_query_legs(response) == [("NYC", f"{MONTH}-10")]


def test_search_to_anywhere_says_when_nothing_fits_the_budget(create_client_with_fares):
    response = start_flexible_search(
        create_client_with_fares(build_fare("500")), destination=None, maxBudget=100
    )

    assert (response.status_code, response.json()["message"]) == (404, "No destinations within budget")


@pytest.mark.parametrize(
    "overrides",
    [
        {"startDate": f"{MONTH}-10"},
        {"flexibleMonth": "2020-01"},
        {"flexibleMonth": None, "startDate": f"{MONTH}-10", "nights": 7},
    ],
)
def test_invalid_flexible_month_names_its_field(client, overrides):
    assert list(start_flexible_search(client, **overrides).json()["fieldErrors"]) == ["flexibleMonth"]


def test_budget_omits_offers_above_it_after_conversion(client):
    assert list_prices(run_search(client, build_search_request(maxBudget=438))) == ["438.00"]


def test_budget_below_every_offer_is_not_a_provider_failure(client):
    page = run_search(client, build_search_request(maxBudget=100))

    assert (page["offers"], get_provider_states(page)) == ([], {"alpha": "answered"})


def test_search_without_a_budget_does_not_reuse_one_with_a_budget(client):
    run_search(client, build_search_request(maxBudget=438))

    assert list_prices(run_search(client)) == ["500.00", "438.00"]
