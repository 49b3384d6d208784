from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

from dev.flight_status.simulation import FlightOverride
from dev.flight_status.timetable import FlightPlan
from farewing.flight_status.updates import save_statuses
from tests.flight_status.factories import (
    ARRIVAL_AT,
    DEPARTURE_AT,
    add_flight,
    book_flight,
    build_status,
    inject_change,
    track_flight,
)
from tests.pushes import deliver_pushes, sign_in_with_device
from tests.sockets import subscribe_to_topic

FLIGHT_KEY = "TP218-2027-03-09-BOS"
CODESHARE_KEY = "UA8840-2027-03-09-BOS"
CODESHARES = [{"carrier": "UA", "number": 8840}]


def list_push_bodies(worker, token=None):
    return [push.body for push in deliver_pushes(worker, token)]


def test_gate_change_is_pushed_once_with_the_label(client, worker, headers):
    add_flight(client)
    track_flight(client, headers, FLIGHT_KEY, "Mum")

    inject_change(client, FLIGHT_KEY, depGate="C17")
    inject_change(client, FLIGHT_KEY, depGate="C17")

    assert list_push_bodies(worker) == ["TP 218 to Lisbon (Mum) moved from C12. Still leaves at 18:05."]


def test_gate_that_changes_back_and_forth_is_pushed_each_time(client, worker, headers):
    add_flight(client)
    track_flight(client, headers, FLIGHT_KEY)

    for gate in ("C17", "C12", "C17"):
        inject_change(client, FLIGHT_KEY, depGate=gate)

    assert [push.title for push in deliver_pushes(worker)] == [
        "New gate: C17",
        "New gate: C12",
        "New gate: C17",
    ]


def test_concurrent_replies_with_one_change_push_once(client, worker, headers):
    add_flight(client)
    track_flight(client, headers, FLIGHT_KEY)

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(lambda _: save_statuses(worker.context, [build_status(dep_gate="C17")]), range(4)))

    assert len(deliver_pushes(worker)) == 1


def test_growing_delay_is_pushed_at_20_and_40_minutes(client, worker, headers):
    add_flight(client)
    track_flight(client, headers, FLIGHT_KEY)

    for minutes in (10, 20, 25, 40):
        inject_change(client, FLIGHT_KEY, delayMin=minutes)

    assert [push.title for push in deliver_pushes(worker)] == ["Delayed 20 min", "Delayed 40 min"]


def test_flight_followed_under_two_numbers_is_pushed_once(client, worker, headers):
    add_flight(client, codeshares=CODESHARES)
    book_flight(worker.context, headers, "UA", 8840)
    track_flight(client, headers, FLIGHT_KEY)

    inject_change(client, FLIGHT_KEY, isCancelled=True)

    assert list_push_bodies(worker) == ["UA 8840 to Lisbon on Mar 9 is cancelled. Tap to see later flights."]


def test_each_follower_is_told_their_own_number(client, worker, headers):
    add_flight(client, codeshares=CODESHARES)
    track_flight(client, headers, FLIGHT_KEY)
    track_flight(client, sign_in_with_device(client, "other@example.com"), CODESHARE_KEY)

    inject_change(client, FLIGHT_KEY, baggageBelt="7")

    assert list_push_bodies(worker, "traveller@example.com") == [
        "Bags from TP 218 to Lisbon arrive on belt 7."
    ]
    assert list_push_bodies(worker, "other@example.com") == ["Bags from UA 8840 to Lisbon arrive on belt 7."]


def test_trip_flight_that_moves_ten_days_ahead_is_pushed_by_the_daily_poll(worker, adapters, clock, headers):
    feed = adapters.flight_status_provider
    feed.add_plan(
        FlightPlan(
            carrier="TP",
            number=218,
            codeshares=CODESHARES,
            origin="BOS",
            destination="LIS",
            departure_at=DEPARTURE_AT,
            arrival_at=ARRIVAL_AT,
        )
    )
    clock.shift(timedelta(days=-11))
    book_flight(worker.context, headers, "UA", 8840)
    worker.run_task("flight_status.poll")

    feed.inject_change(FLIGHT_KEY, FlightOverride(schedule_shift_min=-120))
    clock.shift(timedelta(days=1))
    worker.run_task("flight_status.poll")

    assert list_push_bodies(worker) == ["UA 8840 to Lisbon leaves at 16:05 on Mar 9 instead of 18:05."]


def test_schedule_change_to_the_booked_times_is_not_pushed(client, worker, headers):
    add_flight(client, departs_in=timedelta(hours=5))
    book_flight(worker.context, headers)

    inject_change(client, FLIGHT_KEY, scheduleShiftMin=-120)

    assert deliver_pushes(worker) == []


def test_cancelled_booking_is_not_notified(client, worker, headers):
    add_flight(client)
    book_flight(worker.context, headers, is_cancelled=True)

    inject_change(client, FLIGHT_KEY, depGate="C17")

    assert deliver_pushes(worker) == []


def add_airborne_flight_to_chicago(client):
    return add_flight(client, timedelta(hours=-5), origin="LHR", destination="ORD")["flightKey"]


def test_diverted_status_has_the_new_airport_and_its_utc_offset(client, clock):
    status = inject_change(client, add_airborne_flight_to_chicago(client), divertedTo="DTW")

    arrival = status["arrival"]
    assert (status["state"], status["divertedTo"]["code"]) == ("diverted", "DTW")
    assert (arrival["scheduledAt"][-6:], arrival["estimatedAt"][-6:]) == ("-06:00", "-05:00")


def test_diversion_is_pushed_with_the_local_time_of_the_new_airport(client, worker, headers):
    flight_key = add_airborne_flight_to_chicago(client)
    track_flight(client, headers, flight_key)

    arrival_at = inject_change(client, flight_key, divertedTo="DTW")["arrival"]["estimatedAt"]

    [push] = deliver_pushes(worker)
    assert push.title == "Diverted to Detroit (DTW)"
    assert push.body == f"TP 218 to Chicago lands at DTW at {arrival_at[11:16]} local time."


def test_socket_of_a_codeshare_receives_the_new_and_the_previous_gate(client, clock):
    add_flight(client, codeshares=CODESHARES)
    with client.websocket_connect("/realtime") as socket:
        subscribe_to_topic(socket, "flight", CODESHARE_KEY)

        inject_change(client, FLIGHT_KEY, depGate="C17")

        status = socket.receive_json()["event"]["status"]
    assert (status["depGate"], status["previous"]["depGate"]) == ("C17", "C12")
