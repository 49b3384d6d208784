from datetime import UTC, datetime, timedelta

import pytest

from dev.airports.seed import seed_sample_airport
from farewing.connections.monitoring import format_required_time
from farewing.providers.http import ProviderError
from farewing.providers.security_waits import CheckpointWait, CheckpointWaits
from tests.flight_status.factories import add_flight, inject_change, track_flight
from tests.pushes import deliver_pushes, sign_in_with_device
from tests.trips.requests import build_flight_input

ESTIMATE_QUERY = {"origin": "LHR", "arrivalAirport": "DXB", "departureAirport": "DXB", "destination": "SIN"}


def convert_status(status):
    return build_flight_input(
        f"{status['carrier']}{status['number']}",
        f"{status['origin']['code']}-{status['destination']['code']}",
        status["departure"]["scheduledAt"][:16],
        status["arrival"]["scheduledAt"][:16],
    )


@pytest.fixture
def flight_keys(client):
    """Book Boston to Rome with 115 minutes in Lisbon, and return the keys of both flights."""
    client.headers.update(sign_in_with_device(client))
    statuses = [
        add_flight(client, timedelta(hours=3), arrGate="N43"),
        add_flight(
            client,
            timedelta(hours=11, minutes=25),
            number=832,
            origin="LIS",
            destination="FCO",
            depGate="S14",
        ),
    ]
    booking = {"kind": "flight", "segments": [convert_status(status) for status in statuses]}
    client.post("/bookings/manual", json=booking).raise_for_status()
    return [status["flightKey"] for status in statuses]


@pytest.fixture
def set_security_wait(adapters, monkeypatch):
    def set_wait(minutes, age=timedelta(0)):
        async def fetch_waits(iata):
            return CheckpointWaits(
                waits=[CheckpointWait(checkpoint="A", minutes=minutes, updated_at=datetime.now(UTC) - age)]
            )

        monkeypatch.setattr(adapters.security_wait_provider, "fetch_waits", fetch_waits)

    return set_wait


def list_connection_pushes(worker):
    return [push for push in deliver_pushes(worker) if push.kind == "connectionAtRisk"]


def get_security_step(client, lands_in=timedelta(hours=1)):
    query = ESTIMATE_QUERY | {"arrivalAt": (datetime.now(UTC) + lands_in).isoformat()}
    steps = client.get("/connections/estimate", params=query).json()["steps"]
    return next((step["minutes"], step["isMeasured"]) for step in steps if step["kind"] == "security")


def get_search_route(client, flight_key):
    search = client.get("/connections/later-flights", params={"flightKey": flight_key}).json()
    return f"{search['origin']['code']}-{search['destination']['code']}"


def test_estimate_uses_the_current_wait_on_the_day(client, set_security_wait):
    set_security_wait(40)

    assert get_security_step(client) == (40, True)


def test_estimate_for_a_later_day_uses_the_typical_wait(client, set_security_wait):
    set_security_wait(40)

    assert get_security_step(client, lands_in=timedelta(days=3)) == (15, False)


def test_outdated_wait_is_ignored(client, set_security_wait):
    set_security_wait(40, age=timedelta(hours=2))

    assert get_security_step(client) == (15, False)


def test_estimate_survives_a_failing_wait_provider(client, adapters, monkeypatch):
    async def fetch_waits(iata):
        raise ProviderError("connection refused")

    monkeypatch.setattr(adapters.security_wait_provider, "fetch_waits", fetch_waits)

    assert get_security_step(client) == (15, False)


@pytest.mark.parametrize(
    "change", [{"origin": "ZZ9"}, {"origin": "\x00"}, {"arrivalAt": "9999-01-01T00:00:00Z"}]
)
def test_invalid_estimate_query_is_refused(client, change):
    query = ESTIMATE_QUERY | {"arrivalAt": "2027-03-10T05:35:00Z"} | change

    assert client.get("/connections/estimate", params=query).status_code == 422


def test_gate_change_updates_the_mapped_walk(client, context, flight_keys):
    def get_walk_minutes():
        [connection] = client.get("/connections").json()
        return next(step["minutes"] for step in connection["estimate"]["steps"] if step["kind"] == "walk")

    seed_sample_airport(context, "LIS")
    other_pier_minutes = get_walk_minutes()

    inject_change(client, flight_keys[1], depGate="N44")

    assert get_walk_minutes() < other_pier_minutes


def test_delay_that_leaves_enough_time_sends_no_connection_push(client, worker, flight_keys):
    inject_change(client, flight_keys[0], delayMin=40)

    assert list_connection_pushes(worker) == []


def test_changing_delay_sends_one_connection_push(client, worker, flight_keys):
    for minutes in (77, 100, 20, 150):
        inject_change(client, flight_keys[0], delayMin=minutes)
        worker.run_queued_tasks()

    assert [push.title for push in list_connection_pushes(worker)] == ["Connection at risk in Lisbon"]


@pytest.mark.parametrize(("minutes", "expected_text"), [(60, "60 min"), (90, "90 min"), (120, "2h 00m")])
def test_push_formats_the_required_time_like_the_app(minutes, expected_text):
    assert format_required_time(minutes) == expected_text


def test_earlier_outbound_flight_sends_the_push(client, worker, flight_keys):
    inject_change(client, flight_keys[1], scheduleShiftMin=-150)

    assert [push.body for push in list_connection_pushes(worker)] == [
        "TP 832 to Rome leaves before you land. Tap to see later flights."
    ]


def test_connection_push_leads_to_a_search_from_the_layover(client, worker, flight_keys):
    inject_change(client, flight_keys[0], delayMin=77)

    [push] = list_connection_pushes(worker)

    assert (push.target.type, get_search_route(client, push.target.id)) == ("laterFlights", "LIS-FCO")


def test_periodic_check_recovers_a_lost_task(client, worker, adapters, flight_keys, monkeypatch):
    with monkeypatch.context() as patch:
        worker.run_queued_tasks()
        patch.setattr(adapters.task_queue, "enqueue_task", lambda *arguments: None)
        inject_change(client, flight_keys[0], delayMin=77)
    assert list_connection_pushes(worker) == []

    adapters.task_queue.enqueue_task("connections.check_imminent")

    assert len(list_connection_pushes(worker)) == 1


def test_cancellation_sends_one_push_that_leads_to_a_search_for_the_whole_journey(
    client, worker, flight_keys
):
    inject_change(client, flight_keys[0], isCancelled=True)

    [push] = deliver_pushes(worker)

    assert (push.target.type, get_search_route(client, push.target.id)) == ("laterFlights", "BOS-FCO")


def test_search_for_a_tracked_flight_ignores_the_trips_of_other_users(client, flight_keys):
    client.headers.update(sign_in_with_device(client, "other@example.com"))
    track_flight(client, client.headers, flight_keys[0])

    assert get_search_route(client, flight_keys[0]) == "BOS-LIS"


def test_search_for_an_unknown_flight_is_not_found(client, flight_keys):
    response = client.get("/connections/later-flights", params={"flightKey": "TP1-2020-01-01-LIS"})

    assert response.status_code == 404
