from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime
from decimal import Decimal

import pytest
import time_machine

from dev.provider_api import PROVIDER_KEY
from farewing.providers.fares import HttpFareProvider
from farewing.settings import OfferProviderEndpoint
from tests.fares.factories import (
    MONTH,
    StubFareProvider,
    build_failing_provider,
    build_fare,
    get_calendar,
    get_destinations,
    get_prices_by_day,
)
from tests.search.factories import build_search_request, list_prices, run_search


def expire_fetches(context):
    context.redis.delete(*context.redis.keys(context.build_redis_key("fare-fetch", "*")))


def test_each_day_has_the_lowest_fare_after_conversion(create_client):
    alpha = StubFareProvider("alpha", [build_fare("80", day=10), build_fare("60", day=11)])
    beta = StubFareProvider("beta", [build_fare("100", day=10, currency="CAD")])

    response = get_calendar(create_client(fare_providers=[alpha, beta]))

    assert get_prices_by_day(response) == {10: "73.00", 11: "60.00"}


def test_round_trip_returns_after_the_requested_nights(create_client_with_fares):
    response = get_calendar(create_client_with_fares(build_fare(day=10)), nights=7)

    assert response.json()["fares"] == [
        {"departureDate": f"{MONTH}-10", "returnDate": f"{MONTH}-17", "price": "500.00"}
    ]


def test_fresh_history_serves_other_instances_and_currencies(create_client):
    provider = StubFareProvider("alpha", [build_fare("73")])
    get_calendar(create_client(fare_providers=[provider]))

    response = get_calendar(create_client(fare_providers=[provider]), currency="CAD")

    assert (get_prices_by_day(response), len(provider.queries)) == ({10: "100.00"}, 1)


def test_concurrent_requests_share_one_fetch(create_client):
    provider = StubFareProvider("alpha", [build_fare()], delay_seconds=0.2)
    client = create_client(fare_providers=[provider])

    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(get_calendar, [client] * 4))

    assert [get_prices_by_day(response) for response in responses] == [{10: "500.00"}] * 4
    assert len(provider.queries) == 1


def test_later_fetch_replaces_a_lower_price_and_drops_a_sold_out_day(create_client, context):
    provider = StubFareProvider("alpha", [build_fare("400", day=10), build_fare("450", day=11)])
    client = create_client(fare_providers=[provider])
    get_calendar(client)
    provider.fares = [build_fare("520", day=10)]
    expire_fetches(context)

    assert get_prices_by_day(get_calendar(client)) == {10: "520.00"}


def test_failure_of_every_provider_is_an_error(create_client):
    response = get_calendar(create_client(fare_providers=[build_failing_provider()]))

    assert (response.status_code, response.json()["code"]) == (503, "fares_unavailable")


def test_failure_is_not_cached(create_client):
    provider = build_failing_provider()
    client = create_client(fare_providers=[provider])
    get_calendar(client)
    provider.fares = [build_fare()]

    assert get_prices_by_day(get_calendar(client)) == {10: "500.00"}


def test_slow_provider_is_named_beside_the_other_fares(create_client):
    providers = [StubFareProvider("alpha", [build_fare()]), StubFareProvider("beta", [], delay_seconds=60)]
    client = create_client({"provider_timeout_seconds": 1}, fare_providers=providers)

    response = get_calendar(client)

    assert (get_prices_by_day(response), response.json()["unansweredProviders"]) == ({10: "500.00"}, ["Beta"])


@pytest.mark.parametrize(
    "overrides",
    [
        {"price": "0"},
        {"currency": "XAF"},
        {"destination": "PAR"},
        {"destination": "???"},
        {"departureDate": "9999-12-31"},
    ],
)
def test_unusable_fare_is_omitted(create_client_with_fares, overrides):
    client = create_client_with_fares(build_fare(day=10), build_fare(day=11, **overrides))

    assert get_prices_by_day(get_calendar(client, nights=7)) == {10: "500.00"}


def test_response_of_only_unusable_fares_is_an_error(create_client_with_fares):
    assert get_calendar(create_client_with_fares(build_fare(currency="XAF"))).status_code == 503


def test_month_without_flights_is_empty(create_client_with_fares):
    assert get_calendar(create_client_with_fares()).json()["fares"] == []


def test_currency_without_a_rate_is_an_error(create_client_with_fares):
    assert (
        get_calendar(create_client_with_fares(build_fare()), currency="XAF").json()["code"]
        == "no_exchange_rate"
    )


def test_missing_providers_are_reported_as_not_configured(create_client):
    assert get_calendar(create_client(fare_providers=[])).json()["code"] == "not_configured"


@pytest.mark.parametrize(
    ("month", "expected_dates"),
    [("2027-03", ("2027-03-19", "2027-03-31")), ("2028-03", ("2028-03-01", "2028-03-11"))],
)
def test_query_covers_only_dates_that_are_bookable_at_the_origin(create_client, month, expected_dates):
    provider = StubFareProvider("alpha", [])

    with time_machine.travel(datetime(2027, 3, 20, 1, tzinfo=UTC)):
        get_calendar(create_client(fare_providers=[provider]), month=month, nights=7)

    [query] = provider.queries
    assert (str(query.first_departure_date), str(query.last_departure_date)) == expected_dates


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("month", "2020-01"),
        ("month", "2099-01"),
        ("month", "9999-12"),
        ("month", "2027-13"),
        ("origin", "B\0S"),
        ("destination", "BOS"),
        ("nights", -1),
        ("nights", 10**9),
    ],
)
def test_invalid_input_names_its_field(client, field, value):
    response = get_calendar(client, **{field: value})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, [field])


@pytest.mark.parametrize(
    ("route", "trip"),
    [
        ({"origin": "BOS", "destination": "ROM"}, {"nights": 7}),
        ({"origin": "LON", "destination": "BCN", "currency": "JPY", "cabin": "business"}, {}),
    ],
)
def test_fake_calendar_agrees_with_the_search(client, route, trip):
    fare = get_calendar(client, **route, **trip).json()["fares"][9]

    page = run_search(
        client, build_search_request(**route, startDate=fare["departureDate"], endDate=fare["returnDate"])
    )

    assert min(list_prices(page), key=Decimal) == fare["price"]


@pytest.mark.parametrize("get_fares", [get_calendar, get_destinations])
def test_fares_are_fetched_over_the_provider_api(create_client, provider_api_url, get_fares):
    endpoint = OfferProviderEndpoint(
        code="volaro", name="Volaro", kinds={"flight"}, url=f"{provider_api_url}/volaro", key=PROVIDER_KEY
    )

    response = get_fares(create_client(fare_providers=[HttpFareProvider(endpoint)]))

    assert len(response.json()["fares"]) >= 28
