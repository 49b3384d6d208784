from datetime import UTC, datetime, timedelta
from itertools import pairwise

import pytest

from farewing.fares.recording import find_query_key
from farewing.search.flights.query import build_flight_query
from farewing.search.flights.schemas import FlightSearchRequest
from tests.search.factories import (
    DEPARTURE_DATE,
    build_batch,
    build_leg,
    build_offer,
    list_prices,
    run_search,
)


def build_request(*codes, days_between_legs=3, **overrides):
    legs = [
        {
            "origin": origin,
            "destination": destination,
            "date": str(DEPARTURE_DATE + timedelta(days=index * days_between_legs)),
        }
        for index, (origin, destination) in enumerate(pairwise(codes))
    ]
    return {"kind": "flight", "legs": legs} | overrides


def build_query(*codes, **overrides):
    request = FlightSearchRequest.model_validate(build_request(*codes, **overrides))
    return build_flight_query(request, "USD", datetime.now(UTC))


def test_every_itinerary_of_a_six_leg_search_has_the_legs_in_order(client):
    page = run_search(client, build_request("BOS", "LIS", "MAD", "ATH", "VIE", "DUB", "BOS"))

    origins_by_leg_id = {leg["id"]: leg["flights"][0]["origin"] for leg in page["legs"]}
    routes = {tuple(map(origins_by_leg_id.get, itinerary["legIds"])) for itinerary in page["itineraries"]}
    assert routes == {("BOS", "LIS", "MAD", "ATH", "VIE", "DUB")}


@pytest.mark.parametrize(
    ("search_request", "expected_field"),
    [
        (build_request("BOS", "LIS", "MAD", "ATH", "VIE", "DUB", "KEF", "BOS"), "legs"),
        (build_request("BOS", "LIS", "ROM", "FCO"), "legs.2.destination"),
        (build_request("BOS", "LIS", "ROM", days_between_legs=-1), "legs.1.date"),
    ],
)
def test_invalid_leg_is_reported_at_its_field(client, search_request, expected_field):
    response = client.post("/searches", json=search_request)

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, [expected_field])


def test_offer_whose_leg_departs_before_the_previous_one_arrives_is_omitted(search_batches):
    onward_flight = {"origin": "FCO", "destination": "LIS", "arrivalAt": f"{DEPARTURE_DATE}T23:55:00Z"}
    batch = build_batch(
        build_offer(price="400", legIds=["outbound", "overlapping"]),
        build_offer(price="500", legIds=["outbound", "later"]),
        legs=[
            build_leg(arrivalAt=f"{DEPARTURE_DATE}T20:00:00Z"),
            build_leg("overlapping", departureAt=f"{DEPARTURE_DATE}T19:00:00Z", **onward_flight),
            build_leg("later", departureAt=f"{DEPARTURE_DATE}T21:30:00Z", **onward_flight),
        ],
    )

    page = search_batches(build_request("BOS", "ROM", "LIS", days_between_legs=0), batch)

    assert list_prices(page) == ["500.00"]


def test_nearby_airports_are_not_searched_by_default():
    assert build_query("SFO", "MIA").legs[0].origin_airports == ["SFO"]


def test_nearby_airports_follow_the_chosen_one_at_both_ends_busiest_first():
    [leg] = build_query("SFO", "MIA", includeNearbyAirports=True).legs

    assert leg.origin_airports[:3] == ["SFO", "SJC", "OAK"]
    assert leg.destination_airports[:3] == ["MIA", "FLL", "PBI"]


def test_airport_outside_the_radius_is_not_nearby():
    [leg] = build_query("AMS", "ROM", includeNearbyAirports=True).legs

    assert leg.origin_airports == ["AMS", "EIN", "RTM"]


def test_ends_of_a_short_leg_share_no_airport():
    [leg] = build_query("BOS", "PVD", includeNearbyAirports=True).legs

    assert set(leg.origin_airports).isdisjoint(leg.destination_airports)


@pytest.mark.parametrize(("include_nearby", "expected_prices"), [(True, ["500.00"]), (False, [])])
def test_offer_from_a_nearby_airport_is_listed_only_on_request(
    search_batches, include_nearby, expected_prices
):
    batch = build_batch(build_offer(), legs=[build_leg(origin="PVD")])

    page = search_batches(build_request("BOS", "ROM", includeNearbyAirports=include_nearby), batch)

    assert list_prices(page) == expected_prices


def test_multi_city_search_is_not_recorded_in_the_fare_history():
    assert find_query_key(build_query("BOS", "LIS", "ROM")) is None


def test_search_with_nearby_airports_is_not_recorded_in_the_fare_history():
    assert find_query_key(build_query("BOS", "ROM", includeNearbyAirports=True)) is None
