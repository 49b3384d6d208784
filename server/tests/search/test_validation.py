from datetime import UTC, datetime, timedelta

import pytest

from farewing.errors import InvalidInputError
from farewing.search.flights.query import build_flight_query
from farewing.search.flights.schemas import FlightSearchRequest
from tests.search.factories import DEPARTURE_DATE, build_search_request, start_search


@pytest.mark.parametrize(
    ("overrides", "expected_errors"),
    [
        ({"destination": "BOS"}, {"destination": "Choose somewhere other than where you're leaving from."}),
        ({"origin": "FCO"}, {"destination": "Choose somewhere other than where you're leaving from."}),
        ({"startDate": "2020-01-01"}, {"startDate": "That date has already passed in Boston."}),
        ({"startDate": "9999-12-31"}, {"startDate": "You can search up to a year ahead."}),
        (
            {"endDate": str(DEPARTURE_DATE - timedelta(days=1))},
            {"endDate": "This flight can't leave before the one you take first."},
        ),
        ({"passengers": 3, "infants": 2}, {"infants": "Each infant needs an adult's lap."}),
        ({"passengers": 1, "children": 1}, {"passengers": "At least one adult has to travel."}),
        ({"passengers": 10}, {"passengers": "Input should be less than or equal to 9"}),
        ({"origin": "QQ9"}, {"origin": "We don't know an airport or city called QQ9."}),
        ({"destination": None}, {"destination": "Choose where you're flying to."}),
        ({"currency": "ZZZ"}, {"currency": "We don't know that currency."}),
    ],
)
def test_invalid_search_is_reported_at_its_field(client, overrides, expected_errors):
    response = client.post("/searches", json=build_search_request(**overrides))

    assert response.status_code == 422
    assert response.json()["fieldErrors"] == expected_errors


def test_error_in_a_list_of_legs_names_the_leg(client):
    legs = [
        {"origin": "BOS", "destination": "ROM", "date": str(DEPARTURE_DATE)},
        {"origin": "ROM", "destination": "QQ9", "date": str(DEPARTURE_DATE)},
    ]

    response = client.post("/searches", json={"kind": "flight", "legs": legs})

    assert list(response.json()["fieldErrors"]) == ["legs.1.destination"]


def test_legs_and_flat_fields_describe_the_same_search(client):
    legs = [{"origin": "BOS", "destination": "ROM", "date": str(DEPARTURE_DATE)}]

    assert start_search(client, {"kind": "flight", "legs": legs}) == start_search(client)


def test_codes_ignore_letter_case_and_surrounding_spaces(client):
    request = build_search_request(origin=" bos ", destination="Rom", currency="usd ")

    assert start_search(client, request) == start_search(client)


def test_date_that_has_passed_in_utc_but_not_at_the_origin_is_accepted():
    request = FlightSearchRequest(kind="flight", origin="HNL", destination="LAX", start_date="2027-03-09")

    query = build_flight_query(request, "USD", now=datetime(2027, 3, 10, 5, tzinfo=UTC))

    assert str(query.legs[0].date) == "2027-03-09"


def test_date_that_has_passed_at_the_origin_but_not_in_utc_is_rejected():
    request = FlightSearchRequest(kind="flight", origin="AKL", destination="SYD", start_date="2027-03-09")

    with pytest.raises(InvalidInputError, match="already passed in Auckland"):
        build_flight_query(request, "USD", now=datetime(2027, 3, 9, 15, tzinfo=UTC))
