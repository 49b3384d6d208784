import pytest

from farewing.flight_status.updates import save_statuses
from tests.flight_status.factories import build_status
from tests.trips.factories import build_draft, build_flight
from tests.trips.live_factories import build_connecting_flight


@pytest.fixture
def read_page(owner, add_draft):
    """Return a function that shares a trip of `flights` and returns its web page."""

    def share_and_read(*flights):
        trip_id = add_draft(build_draft(*flights)).booking.trip_id
        token = owner.post(f"/trips/{trip_id}/share").json()["shareToken"]
        return owner.get(f"/t/{token}").text

    return share_and_read


@pytest.mark.parametrize(
    ("delay_minutes", "expected_text"),
    [
        (0, "1h 55m"),
        (70, "Layover in Lisbon"),
        (71, "Tight connection"),
        (116, "The next flight leaves before this one lands"),
    ],
)
def test_layover_follows_the_current_times(context, read_page, delay_minutes, expected_text):
    save_statuses(context, [build_status(delay_minutes)])

    assert expected_text in read_page(build_flight(), build_connecting_flight())


def test_layover_names_a_change_of_airports(read_page):
    page = read_page(
        build_flight("BA212", "BOS-LHR", "2027-03-09T19:00", "2027-03-10T06:30"),
        build_flight("BA2540", "LGW-FCO", "2027-03-10T12:00", "2027-03-10T15:30"),
    )

    assert "Change airports from LHR to LGW" in page


def test_cancelled_flight_has_no_layover(context, read_page):
    save_statuses(context, [build_status(state="cancelled")])

    assert "Layover" not in read_page(build_flight(), build_connecting_flight())


@pytest.mark.parametrize(
    ("status_fields", "expected_dates"),
    [
        ({"shift_minutes": 24 * 60}, "Mar 10 \u2013 11, 2027"),
        ({"state": "cancelled"}, "Mar 9 \u2013 10, 2027"),
    ],
)
def test_trip_dates_follow_the_current_times(context, read_page, status_fields, expected_dates):
    save_statuses(context, [build_status(**status_fields)])

    assert expected_dates in " ".join(read_page(build_flight()).split())
