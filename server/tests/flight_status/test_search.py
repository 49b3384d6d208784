import pytest

from dev.provider_api import PROVIDER_KEY
from farewing.providers.flight_status import FlightStatusBatch, HttpFlightStatusProvider
from farewing.settings import ProviderEndpoint
from tests.flight_status.factories import add_flight, build_status, read_status

pytestmark = pytest.mark.usefixtures("clock")


def search_flights(client, **parameters):
    return client.get("/flight-statuses/search", params={"date": "2027-03-09", **parameters})


def list_keys(client, **parameters):
    return [match["flightKey"] for match in search_flights(client, **parameters).json()]


def create_http_client(create_client, url):
    return create_client(
        flight_status_provider=HttpFlightStatusProvider(ProviderEndpoint(url=url, key=PROVIDER_KEY))
    )


@pytest.mark.parametrize("text", ["B6123", "b6 0123", "JBU123", " B6-123 "])
def test_flight_number_is_found_however_it_is_typed(client, text):
    add_flight(client, carrier="B6", number=123)

    assert list_keys(client, flightNumber=text) == ["B6123-2027-03-09-BOS"]


def test_ba1_does_not_match_ba11(client):
    add_flight(client, carrier="BA", number=11)

    assert list_keys(client, flightNumber="BA1") == []


@pytest.mark.parametrize("text", ["UA8840", "LH400"])
def test_codeshare_is_one_flight_under_both_numbers(client, text):
    add_flight(client, carrier="LH", number=400, codeshares=[{"carrier": "UA", "number": 8840}])

    [match] = search_flights(client, flightNumber=text).json()

    assert match["flightKey"] == f"{text}-2027-03-09-BOS"
    assert match["status"]["flightKeys"] == ["LH400-2027-03-09-BOS", "UA8840-2027-03-09-BOS"]


def test_multi_leg_flight_has_one_match_per_leg(client):
    assert list_keys(client, flightNumber="QF1") == ["QF1-2027-03-09-SYD", "QF1-2027-03-09-SIN"]


@pytest.mark.parametrize("airline", ["ba", "BAW", " british  airways"])
def test_route_search_covers_the_airports_of_a_city(client, airline):
    matches = search_flights(client, airline=airline, origin="LON", destination="NYC").json()

    assert {match["status"]["destination"]["code"] for match in matches} == {"JFK", "EWR"}
    assert {match["flightKey"][:2] for match in matches} == {"BA"}


@pytest.mark.parametrize(
    ("parameters", "expected_field"),
    [
        ({}, "flightNumber"),
        ({"flightNumber": "218"}, "flightNumber"),
        ({"flightNumber": "TP218", "date": "9999-12-31"}, "date"),
        ({"airline": "No Such Air", "origin": "BOS", "destination": "LIS"}, "airline"),
        ({"airline": "TP", "origin": "B\0S", "destination": "LIS"}, "origin"),
        ({"airline": "TP", "origin": "BOS"}, "destination"),
    ],
)
def test_invalid_search_names_its_field(client, parameters, expected_field):
    assert list(search_flights(client, **parameters).json()["fieldErrors"]) == [expected_field]


def test_search_without_a_provider_says_so(create_client):
    client = create_client(flight_status_provider=None)

    assert search_flights(client, flightNumber="QF1").json()["code"] == "not_configured"


def test_unreachable_provider_is_an_error_and_not_an_empty_result(create_client, refusing_port):
    client = create_http_client(create_client, f"http://127.0.0.1:{refusing_port}")

    assert search_flights(client, flightNumber="QF1").json()["code"] == "unavailable"


def test_http_adapter_searches_and_fetches(create_client, provider_api_url):
    client = create_http_client(create_client, f"{provider_api_url}/status")

    assert len(list_keys(client, flightNumber="QF1")) == 2
    assert read_status(client, "QF1-2027-03-12-SIN")["destination"]["code"] == "LHR"


def test_malformed_flight_does_not_discard_its_batch():
    flight = build_status().model_dump(mode="json")

    batch = FlightStatusBatch.model_validate({"flights": [flight | {"origin": "???"}, flight]})

    assert batch.flights == [build_status()]
