from datetime import UTC, datetime, timedelta

import pytest

from tests.sign_in import sign_in
from tests.trips.requests import build_flight_input, post_hotel

START_DATE = datetime.now(UTC).date() + timedelta(days=30)


def get_trip_date(day_offset):
    return (START_DATE + timedelta(days=day_offset)).isoformat()


def list_checks(client):
    return [check for trip in client.get("/trip-checks").json() for check in trip["checks"]]


def dismiss_check(client, trip_id, key):
    return client.post(f"/trips/{trip_id}/dismissed-checks", json={"key": key})


@pytest.fixture
def booking(client):
    """A round trip with no hotel."""
    client.headers.update(sign_in(client, "traveller@example.com"))
    flights = [
        build_flight_input(start=f"{get_trip_date(0)}T18:05", end=f"{get_trip_date(1)}T05:35"),
        build_flight_input("TP217", "LIS-BOS", f"{get_trip_date(5)}T11:00", f"{get_trip_date(5)}T14:40"),
    ]
    return client.post("/bookings/manual", json={"kind": "flight", "segments": flights}).json()


def test_check_disappears_once_the_problem_is_fixed(client, booking):
    assert [check["kind"] for check in list_checks(client)] == ["missingHotel"]

    post_hotel(client, get_trip_date(1), get_trip_date(5))

    assert list_checks(client) == []


def test_dismissed_check_is_not_listed(client, booking):
    dismiss_check(client, booking["tripId"], list_checks(client)[0]["key"])

    assert list_checks(client) == []


def test_repeated_dismissal_succeeds(client, booking):
    key = list_checks(client)[0]["key"]
    dismiss_check(client, booking["tripId"], key)

    assert dismiss_check(client, booking["tripId"], key).status_code == 204


def test_unknown_key_dismisses_nothing(client, booking):
    dismiss_check(client, booking["tripId"], "unknown\x00").raise_for_status()

    assert len(list_checks(client)) == 1


def test_dismissal_does_not_hide_a_different_gap(client, booking):
    dismiss_check(client, booking["tripId"], list_checks(client)[0]["key"])

    post_hotel(client, get_trip_date(1), get_trip_date(4))

    assert [check["checkInDate"] for check in list_checks(client)] == [get_trip_date(4)]


def test_dismissal_follows_a_booking_to_another_trip(client, booking):
    dismiss_check(client, booking["tripId"], list_checks(client)[0]["key"])

    client.post(f"/bookings/{booking['id']}/move", json={"tripId": None}).raise_for_status()

    assert list_checks(client) == []


def test_other_user_sees_no_checks(client, booking):
    assert client.get("/trip-checks", headers=sign_in(client, "other@example.com")).json() == []
