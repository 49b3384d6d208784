from datetime import UTC, date, datetime, timedelta

import pytest

from dev.flight_status.seed import select_airborne_plan
from dev.flight_status.simulation import FlightOverride, simulate_status
from dev.flight_status.timetable import FlightPlan, find_timetable_plan
from dev.flights.network import get_network
from dev.flights.routing import find_legs
from farewing.flight_status.presentation import convert_to_airport_time
from farewing.locations.flight_numbers import FlightKey


def test_feed_knows_every_flight_that_search_sells():
    route = next(route for route in get_network().routes_by_carrier["UA"] if route.operating_route)
    flights = {flight for leg in find_legs((route.hub,), (route.spoke,), date(2027, 3, 9)) for flight in leg}

    assert any(flight.carrier != flight.operating_carrier for flight in flights)
    for flight in flights:
        local_date = convert_to_airport_time(flight.departure_at, flight.origin).date()
        plan = find_timetable_plan(FlightKey(flight.carrier.code, flight.number, local_date, flight.origin))
        assert (plan.carrier, plan.number) == (flight.operating_carrier.code, flight.operating_number)
        assert (plan.destination, plan.departure_at) == (flight.destination, flight.departure_at)


@pytest.mark.parametrize("hour", range(0, 24, 4))
def test_sample_flight_is_airborne_at_any_time_of_day(hour):
    now = datetime(2027, 3, 9, hour, tzinfo=UTC)

    assert simulate_status(select_airborne_plan(now), FlightOverride(), now).state == "airborne"


def test_flight_from_san_francisco_to_hong_kong_crosses_the_pacific():
    plan = FlightPlan(
        carrier="CX",
        number=879,
        origin="SFO",
        destination="HKG",
        departure_at="2027-03-09T00:00Z",
        arrival_at="2027-03-09T15:00Z",
    )

    status = simulate_status(plan, FlightOverride(), datetime(2027, 3, 9, 7, 30, tzinfo=UTC))

    assert 45 < status.lat < 55
    assert 160 < status.lon < 180
    assert 240 < status.heading < 280


@pytest.mark.parametrize("stage", ["scheduled", "boarding", "departed", "airborne", "landed"])
def test_delayed_flight_of_next_month_moves_to_the_injected_stage(client, stage):
    departure_at = datetime.now(UTC) + timedelta(days=30)
    plan = {
        "carrier": "TP",
        "number": 9218,
        "origin": "BOS",
        "destination": "LIS",
        "departureAt": departure_at.isoformat(),
        "arrivalAt": (departure_at + timedelta(hours=6)).isoformat(),
    }
    flight_key = client.post("/dev/flights", json=plan).json()["flightKey"]
    client.post("/dev/flights/changes", json={"flightKey": flight_key, "stage": "boarding", "delayMin": 50})

    status = client.post("/dev/flights/changes", json={"flightKey": flight_key, "stage": stage}).json()

    assert (status["state"], status["delayMin"]) == (stage, 50)
