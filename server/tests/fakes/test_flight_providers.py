import random
from datetime import UTC, date, datetime

import pytest

from dev.flights.fares import MarketLeg, compute_leg_fare_usd
from dev.flights.network import get_network
from dev.flights.offers import generate_flight_offers
from dev.flights.routing import find_legs
from dev.flights.schedule import compute_duration
from dev.provider_profiles import PROVIDER_PROFILES
from farewing.locations.catalog import get_catalog
from farewing.search.flights.query import build_flight_query
from farewing.search.flights.schemas import FlightSearchRequest
from tests.search.factories import get_provider_states, run_search


def get_lowest_price(**request_fields):
    request = FlightSearchRequest(
        kind="flight", origin="BOS", destination="ROM", start_date="2027-03-09", **request_fields
    )
    query = build_flight_query(request, "USD", datetime(2027, 1, 9, tzinfo=UTC))
    return min(
        offer.price for offer in generate_flight_offers(PROVIDER_PROFILES[0], query, date(2027, 1, 9)).offers
    )


def test_all_eight_providers_answer_a_search(client):
    assert list(get_provider_states(run_search(client)).values()) == ["answered"] * 8


def test_providers_sell_overlapping_inventory(client):
    page = run_search(client)

    assert len(page["offers"]) > 2 * len(page["itineraries"])


def test_random_airport_pairs_are_connected():
    generator = random.Random(1)
    codes = sorted(code for code, entry in get_catalog().items() if entry.location.kind == "airport")
    pairs = [generator.sample(codes, 2) for _ in range(30)]

    assert [pair for pair in pairs if not find_legs(pair[:1], pair[1:], date(2027, 3, 9))] == []


def test_flight_numbers_have_at_most_four_digits():
    last_routes = [routes[-1] for routes in get_network().routes_by_carrier.values()]

    assert max(route.first_number + 2 * route.daily_count for route in last_routes) <= 10_000


def test_westbound_flight_takes_longer_than_eastbound():
    assert compute_duration("FCO", "BOS") > compute_duration("BOS", "FCO")


def test_fare_is_higher_the_day_before_departure_than_two_months_before():
    leg = MarketLeg("BOS", "ROM", date(2027, 3, 9))

    assert compute_leg_fare_usd(leg, date(2027, 3, 8)) > compute_leg_fare_usd(leg, date(2027, 1, 9))


def test_price_is_the_total_for_the_party():
    assert get_lowest_price(passengers=3) == pytest.approx(3 * get_lowest_price(passengers=1), abs=2)
