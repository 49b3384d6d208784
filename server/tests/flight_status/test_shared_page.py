from datetime import timedelta

import pytest

from tests.flight_status.factories import add_flight, book_flight, inject_change

FLIGHT_KEY = "TP218-2027-03-09-BOS"


@pytest.fixture
def read_page(context, client, headers):
    book_flight(context, headers)
    trip_id = client.get("/trips", headers=headers).json()["trips"][0]["id"]
    token = client.post(f"/trips/{trip_id}/share", headers=headers).json()["shareToken"]
    return lambda: client.get(f"/t/{token}").raise_for_status().text


def test_flight_without_status_is_not_called_on_time(read_page):
    assert "On time" not in read_page()


def test_punctual_flight_is_on_time(client, read_page):
    add_flight(client)

    assert "On time" in read_page()


def test_status_of_another_route_is_ignored(client, read_page):
    add_flight(client, destination="OPO")

    assert "Gate C12" not in read_page()


@pytest.mark.parametrize(
    ("change", "expected_text"),
    [
        ({"depGate": "C17"}, "Gate C17"),
        ({"depGate": "<b>"}, "Gate &lt;"),
        ({"delayMin": 77}, "1h 17m late"),
        ({"delayMin": 77}, "Lands 06:52 <s>05:35</s>"),
        ({"isCancelled": True}, "Cancelled"),
    ],
)
def test_change_appears_on_the_page(client, read_page, change, expected_text):
    add_flight(client)

    inject_change(client, FLIGHT_KEY, **change)

    assert expected_text in read_page()


def test_diverted_flight_names_its_new_destination(client, clock, read_page):
    add_flight(client)
    clock.shift(timedelta(hours=5))

    inject_change(client, FLIGHT_KEY, divertedTo="OPO")

    assert "Boston to Porto" in read_page()


def test_airborne_flight_shows_its_progress(client, clock, read_page):
    add_flight(client)
    clock.shift(timedelta(hours=6, minutes=15))

    inject_change(client, FLIGHT_KEY, arrGate="N43")

    assert '<progress max="100" value="50"' in read_page()


@pytest.mark.parametrize(("minutes_later", "expected_label"), [(179, "On time"), (180, "No recent update")])
def test_old_status_is_outdated_once_the_flight_is_due(
    client, clock, read_page, minutes_later, expected_label
):
    add_flight(client, departs_in=timedelta(minutes=180))

    clock.shift(timedelta(minutes=minutes_later))

    assert expected_label in read_page()
