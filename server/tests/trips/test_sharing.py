from datetime import UTC, date, datetime
from decimal import Decimal

import pytest
from icalendar import Calendar

from tests.trips.factories import build_draft, build_flight, build_hotel

SHARED_PATHS = ["/t/{}", "/shared-trips/{}", "/t/{}/calendar.ics"]


@pytest.fixture
def trip(owner, add_draft):
    flight = build_flight(traveller_names=["Maya Okonkwo"], seat="Seat-14Z", notes="Door code")
    add_draft(build_draft(flight, amount=Decimal("612.34"), currency="USD"))
    booking = add_draft(build_draft(build_hotel(phone="+351 555 0100"), code="HOTEL77")).booking
    return owner.post(f"/trips/{booking.trip_id}/share").json()


@pytest.mark.parametrize("path", SHARED_PATHS)
def test_shared_trip_opens_without_a_session(client, trip, path):
    assert "Casa Alfama" in client.get(path.format(trip["shareToken"])).text


@pytest.mark.parametrize("path", SHARED_PATHS)
def test_shared_trip_omits_private_fields(client, trip, user_id, path):
    text = client.get(path.format(trip["shareToken"])).text

    secrets = [
        "K7QX2M",
        "HOTEL77",
        "612.34",
        "Okonkwo",
        "Seat-14Z",
        "Door code",
        "555 0100",
        "traveller@",
        str(user_id),
    ]
    assert [secret for secret in secrets if secret in text] == []


@pytest.mark.parametrize("path", SHARED_PATHS)
def test_shared_trip_is_neither_indexed_nor_cached(client, trip, path):
    headers = client.get(path.format(trip["shareToken"])).headers

    assert (headers["X-Robots-Tag"], headers["Cache-Control"]) == ("noindex, nofollow", "no-store")


@pytest.mark.parametrize("path", SHARED_PATHS)
def test_revoked_link_answers_404(owner, client, trip, path):
    owner.delete(f"/trips/{trip['id']}/share")

    assert client.get(path.format(trip["shareToken"])).status_code == 404


def test_malformed_token_answers_404(client):
    assert client.get("/t/%00").status_code == 404


def test_sharing_twice_keeps_the_link(owner, trip):
    assert owner.post(f"/trips/{trip['id']}/share").json()["shareUrl"] == trip["shareUrl"]


def test_sharing_after_revoking_creates_a_new_link(owner, trip):
    owner.delete(f"/trips/{trip['id']}/share")

    assert owner.post(f"/trips/{trip['id']}/share").json()["shareUrl"] != trip["shareUrl"]


def test_markup_in_a_title_stays_text(owner, client, trip):
    owner.patch(f"/trips/{trip['id']}", json={"title": "<i>Lisbon</i>"})

    assert "<i>" not in client.get(f"/t/{trip['shareToken']}").text


def test_calendar_feed_has_flight_instants_and_hotel_dates(client, trip):
    calendar = Calendar.from_ical(client.get(f"/t/{trip['shareToken']}/calendar.ics").content)

    assert [event.start for event in calendar.events] == [
        datetime(2027, 3, 9, 23, 5, tzinfo=UTC),
        date(2027, 3, 10),
    ]


def test_markup_in_an_imported_name_stays_text(client, trip, add_draft):
    add_draft(build_draft(build_hotel(name='"><i>Inn</i>'), code="HOTEL88"))

    page = client.get(f"/t/{trip['shareToken']}").text

    assert "<i>" not in page
    assert "&lt;i&gt;Inn" in page


def test_calendar_syntax_in_a_name_stays_text(client, trip, add_draft):
    name = "Inn; rooms, bar\nEND:VEVENT\nBEGIN:VEVENT\nSUMMARY:Extra"
    add_draft(build_draft(build_hotel("2027-03-11", name=name), code="HOTEL88"))

    calendar = Calendar.from_ical(client.get(f"/t/{trip['shareToken']}/calendar.ics").content)

    assert [event["summary"] for event in calendar.events[2:]] == [name]


def test_calendar_syntax_in_a_title_adds_no_property(owner, client, trip):
    owner.patch(f"/trips/{trip['id']}", json={"title": "Lisbon\r\nMETHOD:CANCEL"})

    calendar = Calendar.from_ical(client.get(f"/t/{trip['shareToken']}/calendar.ics").content)

    assert calendar["x-wr-calname"] == "Lisbon METHOD:CANCEL"
