import pytest

from farewing.airports.schemas import GateWalk
from farewing.connections.estimate import AirportConditions, estimate_connection
from farewing.connections.schemas import Connection
from farewing.providers.security_waits import CheckpointWait
from tests.flight_status.factories import ARRIVAL_AT


def build_wait(checkpoint, terminal, minutes):
    return CheckpointWait(checkpoint=checkpoint, terminal=terminal, minutes=minutes, updated_at=ARRIVAL_AT)


def estimate_route(route, gate_walk=None, waits=(), **fields):
    """`route` has three airport codes, or four for a change of airports."""
    origin, *stops, destination = route.split("-")
    connection = Connection(
        origin=origin,
        arrival_airport=stops[0],
        departure_airport=stops[-1],
        destination=destination,
        arrival_at=ARRIVAL_AT,
        **fields,
    )
    return estimate_connection(connection, AirportConditions(gate_walk, waits))


def get_step_minutes(route, **options):
    return {step.kind: step.minutes for step in estimate_route(route, **options).steps}


def test_entering_schengen_from_the_us_takes_an_hour():
    assert get_step_minutes("BOS-LIS-FCO") == {
        "deplaning": 10,
        "passportControl": 20,
        "walk": 15,
        "gateClosing": 15,
    }


def test_thresholds_surround_the_sum_of_the_steps():
    estimate = estimate_route("BOS-LIS-FCO")

    assert (estimate.min_likely_minutes, estimate.required_minutes, estimate.min_comfortable_minutes) == (
        50,
        60,
        75,
    )


@pytest.mark.parametrize(
    "route",
    [
        pytest.param("BOS-ORD-SFO", id="domestic"),
        pytest.param("LIS-FRA-OSL", id="within Schengen"),
        pytest.param("SJU-MIA-BOS", id="US territory"),
        pytest.param("DUB-JFK-SFO", id="US preclearance"),
        pytest.param("SFO-JFK-LHR", id="no exit control"),
    ],
)
def test_connection_without_formalities(route):
    assert list(get_step_minutes(route)) == ["deplaning", "walk", "gateClosing"]


def test_leaving_schengen_has_exit_control():
    assert get_step_minutes("FCO-LIS-BOS")["passportControl"] == 15


def test_airside_transit_has_security_but_no_passport_control():
    assert list(get_step_minutes("LHR-DXB-SIN")) == ["deplaning", "security", "walk", "gateClosing"]


def test_transit_through_the_us_enters_it_with_bags():
    assert get_step_minutes("LHR-MIA-BOG") == {
        "deplaning": 10,
        "passportControl": 35,
        "bagRecheck": 15,
        "security": 15,
        "walk": 15,
        "gateClosing": 15,
    }


def test_self_transfer_adds_bags_and_security():
    assert get_step_minutes("BOS-ORD-SFO", is_self_transfer=True) == {
        "deplaning": 10,
        "bagRecheck": 45,
        "security": 15,
        "walk": 15,
        "gateClosing": 15,
    }


def test_international_self_transfer_passes_entry_and_exit_control():
    assert get_step_minutes("LHR-DXB-SIN", is_self_transfer=True)["passportControl"] == 35


@pytest.mark.parametrize(("route", "expected_minutes"), [("BOS-LHR-LGW-FCO", 80), ("BOS-LGA-JFK-SFO", 55)])
def test_airport_change_grows_with_distance(route, expected_minutes):
    assert get_step_minutes(route)["airportChange"] == expected_minutes


@pytest.mark.parametrize(("departure_terminal", "expected_minutes"), [("3", 25), ("1", 15), (None, 15)])
def test_only_a_known_terminal_change_lengthens_the_walk(departure_terminal, expected_minutes):
    minutes = get_step_minutes("BOS-ORD-SFO", arrival_terminal="1", departure_terminal=departure_terminal)

    assert minutes["walk"] == expected_minutes


def test_mapped_walk_replaces_the_typical_one():
    assert get_step_minutes("BOS-LIS-FCO", gate_walk=GateWalk(walk_minutes=7, checkpoint=None))["walk"] == 7


def test_mapped_walk_does_not_apply_to_a_self_transfer():
    gate_walk = GateWalk(walk_minutes=2, checkpoint=None)

    assert get_step_minutes("BOS-LIS-FCO", gate_walk=gate_walk, is_self_transfer=True)["walk"] == 15


def test_checkpoint_on_the_mapped_walk_adds_its_own_wait():
    waits = [build_wait("North", "1", 8), build_wait("South", "1", 30)]
    gate_walk = GateWalk(walk_minutes=7, checkpoint="North")

    assert get_step_minutes("BOS-ORD-SFO", gate_walk=gate_walk, waits=waits)["security"] == 8


def test_security_uses_the_longest_wait_of_the_departure_terminal():
    waits = [build_wait("A", "3", 8), build_wait("B", "3", 22), build_wait("C", "1", 50)]

    assert get_step_minutes("LHR-DXB-SIN", waits=waits, departure_terminal="3")["security"] == 22


def test_security_wait_is_ignored_when_the_traveller_stays_airside():
    assert "security" not in get_step_minutes("BOS-ORD-SFO", waits=[build_wait("North", "1", 50)])
