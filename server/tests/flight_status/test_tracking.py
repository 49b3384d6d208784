from datetime import timedelta

from tests.flight_status.factories import add_flight, inject_change, track_flight
from tests.pushes import deliver_pushes
from tests.sign_in import sign_in


def list_labels(client, headers):
    return [flight["label"] for flight in client.get("/tracked-flights", headers=headers).json()]


def test_tracked_flights_are_listed_earliest_first(client, headers):
    track_flight(client, headers, add_flight(client, timedelta(days=2))["flightKey"], "Later")
    track_flight(client, headers, add_flight(client)["flightKey"], "Sooner")

    assert list_labels(client, headers) == ["Sooner", "Later"]


def test_following_again_under_a_codeshare_changes_the_label(client, headers):
    operating_key, codeshare_key = add_flight(client, codeshares=[{"carrier": "UA", "number": 8840}])[
        "flightKeys"
    ]

    track_flight(client, headers, operating_key, "Mum")
    track_flight(client, headers, codeshare_key, "Mum and Dad")

    assert list_labels(client, headers) == ["Mum and Dad"]


def test_unfollowed_flight_is_not_pushed(client, worker, headers):
    tracked = track_flight(client, headers, add_flight(client)["flightKey"]).json()

    client.delete(f"/tracked-flights/{tracked['id']}", headers=headers)
    inject_change(client, tracked["flightKey"], depGate="C17")

    assert deliver_pushes(worker) == []


def test_another_user_cannot_see_a_tracked_flight(client, headers):
    track_flight(client, headers, add_flight(client)["flightKey"])

    assert list_labels(client, sign_in(client, "other@example.com")) == []


def test_another_user_cannot_delete_a_tracked_flight(client, headers):
    tracked = track_flight(client, headers, add_flight(client)["flightKey"]).json()
    other_headers = sign_in(client, "other@example.com")

    assert client.delete(f"/tracked-flights/{tracked['id']}", headers=other_headers).status_code == 404


def test_unknown_flight_cannot_be_followed(client, headers):
    assert track_flight(client, headers, "TP218-9999-12-31-BOS").status_code == 404


def test_51st_flight_is_refused(client, headers):
    responses = [
        track_flight(client, headers, add_flight(client, number=number)["flightKey"])
        for number in range(1, 52)
    ]

    assert [response.status_code for response in responses] == [200] * 50 + [409]


def test_flight_leaves_the_list_a_week_after_departure(client, worker, clock, headers):
    track_flight(client, headers, add_flight(client)["flightKey"])

    clock.shift(timedelta(days=8))
    worker.run_task("flight_status.delete_expired")

    assert list_labels(client, headers) == []
