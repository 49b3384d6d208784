from datetime import timedelta

import pytest

from farewing.providers.http import ProviderError
from tests.flight_status.factories import add_flight, read_status, track_flight
from tests.sign_in import sign_in

FLIGHT_KEY = "TP218-2027-03-09-BOS"
CODESHARE_KEY = "UA6801-2027-03-09-BOS"


@pytest.fixture
def polled_keys(client, clock, adapters, monkeypatch):
    """Add the flight, then record the keys of every later request to the feed."""
    add_flight(client, codeshares=[{"carrier": "UA", "number": 6801}])
    keys = []
    fetch_statuses = adapters.flight_status_provider.fetch_statuses

    async def record_request(flight_keys):
        keys.extend(flight_keys)
        return await fetch_statuses(flight_keys)

    monkeypatch.setattr(adapters.flight_status_provider, "fetch_statuses", record_request)
    return keys


@pytest.fixture
def poll_after(clock, worker):
    def run_poll(**duration):
        clock.shift(timedelta(**duration))
        worker.run_task("flight_status.poll")

    return run_poll


def test_flight_is_polled_once_for_all_followers_and_numbers(client, headers, polled_keys, poll_after):
    track_flight(client, headers, FLIGHT_KEY)
    track_flight(client, sign_in(client, "other@example.com"), CODESHARE_KEY)

    poll_after(hours=1)

    assert polled_keys == [FLIGHT_KEY]


def test_flight_is_not_polled_again_within_five_minutes(client, polled_keys, poll_after):
    poll_after(minutes=4)
    read_status(client, FLIGHT_KEY)

    assert polled_keys == []


def test_flight_that_a_guest_has_just_read_is_polled(client, polled_keys, poll_after):
    read_status(client, FLIGHT_KEY)

    poll_after(minutes=5)

    assert polled_keys == [FLIGHT_KEY]


def test_flight_without_follower_or_viewer_is_not_polled(polled_keys, poll_after):
    poll_after(hours=1)

    assert polled_keys == []


def test_reading_an_unwatched_flight_brings_it_up_to_date(client, polled_keys, poll_after):
    poll_after(hours=5)

    assert read_status(client, FLIGHT_KEY)["state"] == "airborne"


async def return_no_statuses(_):
    return []


async def raise_provider_error(_):
    raise ProviderError("POST returned status 500")


@pytest.mark.parametrize("fetch_statuses", [return_no_statuses, raise_provider_error])
def test_empty_or_failed_reply_keeps_the_status(client, adapters, monkeypatch, poll_after, fetch_statuses):
    status = add_flight(client)
    monkeypatch.setattr(adapters.flight_status_provider, "fetch_statuses", fetch_statuses)

    poll_after(minutes=5)

    assert read_status(client, FLIGHT_KEY) == status


def test_followed_flight_passes_through_every_state(client, headers, polled_keys, poll_after):
    track_flight(client, headers, FLIGHT_KEY)

    states = []
    for minutes in (5, 145, 35, 60, 330):
        poll_after(minutes=minutes)
        states.append(client.get("/tracked-flights", headers=headers).json()[0]["status"]["state"])

    assert states == ["scheduled", "boarding", "departed", "airborne", "landed"]


def test_unknown_flight_has_no_status(client, clock):
    assert read_status(client, "ZZ1-2027-03-09-BOS") is None


def test_server_without_a_provider_has_no_status(create_client, clock):
    assert read_status(create_client(flight_status_provider=None), FLIGHT_KEY) is None


@pytest.mark.parametrize("flight_keys", ["", "TP218", "TP218-2027-02-30-BOS", "TP218-2027-03-09-BOS\0"])
def test_malformed_key_is_refused(client, flight_keys):
    assert client.get("/flight-statuses", params={"flightKeys": flight_keys}).status_code == 422
