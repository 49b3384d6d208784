import pytest

from farewing.flight_status.changes import detect_status_changes
from farewing.flight_status.messages import describe_change
from tests.flight_status.factories import build_status


def list_messages(previous, current, notified_delay_minutes=0):
    changes = detect_status_changes(previous, current, notified_delay_minutes).changes
    return [describe_change(change, "TP 218 to Lisbon", previous, current)[1:] for change in changes]


def list_notified_delays(delays):
    previous, notified_delay, notified_delays = build_status(), 0, []
    for delay in delays:
        current = build_status(delay)
        changes, notified_delay = detect_status_changes(previous, current, notified_delay)
        notified_delays += [delay] * len(changes)
        previous = current
    return notified_delays


@pytest.mark.parametrize(
    ("delays", "expected_delays"),
    [([14], []), ([15], [15]), ([10, 20, 25, 40], [20, 40]), ([40, 30, 25], [40, 25]), ([-20], [])],
)
def test_delay_is_compared_with_the_last_notified_delay(delays, expected_delays):
    assert list_notified_delays(delays) == expected_delays


@pytest.mark.parametrize(
    ("previous_fields", "current_fields", "expected_title", "expected_body"),
    [
        (
            {"dep_gate": "C12"},
            {"dep_gate": "C17"},
            "New gate: C17",
            "TP 218 to Lisbon moved from C12. Still leaves at 18:05.",
        ),
        (
            {},
            {"dep_gate": "C17", "dep_terminal": "C"},
            "Gate C17",
            "TP 218 to Lisbon leaves from Terminal C at 18:05.",
        ),
        (
            {"arr_gate": "N41"},
            {"arr_gate": "N43"},
            "New arrival gate: N43",
            "TP 218 to Lisbon arrives at N43 instead of N41.",
        ),
        ({}, {"baggage_belt": "7"}, "Baggage belt 7", "Bags from TP 218 to Lisbon arrive on belt 7."),
        (
            {"baggage_belt": "3"},
            {"baggage_belt": "7"},
            "New baggage belt: 7",
            "Bags from TP 218 to Lisbon arrive on belt 7.",
        ),
        (
            {},
            {"delay_minutes": 77},
            "Delayed 1h 17m",
            "TP 218 to Lisbon now leaves at 19:22 instead of 18:05.",
        ),
        (
            {},
            {"delay_minutes": 20, "state": "airborne"},
            "Delayed 20 min",
            "TP 218 to Lisbon now lands at 05:55 instead of 05:35.",
        ),
        (
            {},
            {"shift_minutes": 420},
            "Now leaves 7h later",
            "TP 218 to Lisbon leaves at 01:05 on Mar 10 instead of 18:05 on Mar 9.",
        ),
        (
            {},
            {"shift_minutes": -4 * 24 * 60},
            "Now leaves on Mar 5",
            "TP 218 to Lisbon leaves at 18:05 on Mar 5 instead of 18:05 on Mar 9.",
        ),
        ({}, {"state": "diverted"}, "Flight diverted", "TP 218 to Lisbon has been diverted."),
        (
            {"state": "cancelled"},
            {},
            "No longer cancelled",
            "TP 218 to Lisbon is back on the schedule for 18:05 on Mar 9.",
        ),
    ],
)
def test_change_creates_one_message(previous_fields, current_fields, expected_title, expected_body):
    messages = list_messages(build_status(**previous_fields), build_status(**current_fields))

    assert messages == [(expected_title, expected_body)]


def test_recovered_delay_is_notified():
    assert list_messages(build_status(40), build_status(0), notified_delay_minutes=40) == [
        ("Back on time", "TP 218 to Lisbon now leaves at 18:05.")
    ]


def test_cancellation_suppresses_other_changes():
    current = build_status(60, state="cancelled", dep_gate="C17")

    assert detect_status_changes(build_status(), current).changes == ["cancellation"]


@pytest.mark.parametrize("fields", [{"state": "cancelled"}, {"state": "diverted", "diverted_to": "OPO"}])
def test_unchanged_disruption_is_not_notified_again(fields):
    assert detect_status_changes(build_status(**fields), build_status(**fields)).changes == []


def test_departure_gate_is_not_notified_after_departure():
    current = build_status(state="airborne", dep_gate="C17")

    assert detect_status_changes(build_status(dep_gate="C12"), current).changes == []


def test_gate_of_the_first_status_is_not_a_change():
    assert detect_status_changes(None, build_status(dep_gate="C17")).changes == []


def test_cancellation_in_the_first_status_is_a_change():
    assert detect_status_changes(None, build_status(state="cancelled")).changes == ["cancellation"]
