from datetime import date, timedelta

import pytest
import time_machine
from sqlalchemy import event

from farewing.trips import queries
from tests.sign_in import sign_in
from tests.trips.factories import build_draft, build_flight, build_hotel
from tests.trips.requests import list_trips, post_flight, post_hotel


@pytest.fixture(autouse=True)
def fixed_date():
    with time_machine.travel("2027-01-10"):
        yield


def post_open_jaw(client):
    outbound = post_flight(client, "BA5", "LHR-NRT", "2027-04-01T13:00", "2027-04-02T10:30").json()
    inbound = post_flight(client, "BA20", "KIX-LHR", "2027-04-15T10:00", "2027-04-15T16:30").json()
    return outbound["tripId"], inbound["tripId"]


@pytest.mark.parametrize(("check_in", "expected_trip_count"), [("2027-03-11", 1), ("2027-03-12", 2)])
def test_booking_joins_a_trip_within_one_day(owner, check_in, expected_trip_count):
    post_flight(owner, end="2027-03-10T05:35")

    post_hotel(owner, check_in, "2027-03-15")

    assert len(list_trips(owner)) == expected_trip_count


def test_booking_that_overlaps_two_trips_joins_the_larger_overlap(owner):
    post_hotel(owner, "2027-03-01", "2027-03-05", "First")
    second_trip_id = post_hotel(owner, "2027-03-10", "2027-03-20", "Second").json()["tripId"]

    assert post_hotel(owner, "2027-03-04", "2027-03-14", "Third").json()["tripId"] == second_trip_id


def test_trip_is_named_after_its_destination_and_not_its_connection(owner, add_draft):
    add_draft(
        build_draft(
            build_flight(),
            build_flight("TP832", "LIS-FCO", "2027-03-10T07:30", "2027-03-10T11:30"),
            build_flight("AZ614", "FCO-BOS", "2027-03-16T10:00", "2027-03-16T14:30"),
        )
    )

    (trip,) = list_trips(owner)

    assert (trip["title"], trip["startDate"], trip["endDate"]) == ("Rome", "2027-03-09", "2027-03-16")


def test_renamed_trip_keeps_its_title_when_a_booking_joins(owner):
    trip_id = post_flight(owner).json()["tripId"]
    owner.patch(f"/trips/{trip_id}", json={"title": "  Spring  break "})

    post_hotel(owner, "2027-03-10", "2027-03-15")

    assert [trip["title"] for trip in list_trips(owner)] == ["Spring break"]


def test_open_jaw_on_separate_tickets_is_two_trips_with_a_merge_suggestion(owner):
    outbound_id, inbound_id = post_open_jaw(owner)

    assert owner.get("/trips").json()["mergeSuggestions"] == [
        {"tripId": outbound_id, "otherTripId": inbound_id}
    ]


def test_dismissed_merge_suggestion_is_not_repeated(owner):
    outbound_id, _ = post_open_jaw(owner)

    owner.patch(f"/trips/{outbound_id}", json={"isMergeSuggestionDismissed": True})

    assert owner.get("/trips").json()["mergeSuggestions"] == []


def test_merged_trip_spans_both_trips(owner):
    outbound_id, inbound_id = post_open_jaw(owner)

    owner.post(f"/trips/{outbound_id}/merge", json={"otherTripId": inbound_id})

    assert [(trip["title"], trip["endDate"]) for trip in list_trips(owner)] == [("Tokyo", "2027-04-15")]


def test_booking_moves_to_a_new_trip(owner):
    post_flight(owner)
    hotel_id = post_hotel(owner, "2027-03-10", "2027-03-15").json()["id"]

    owner.post(f"/bookings/{hotel_id}/move", json={"tripId": None})

    assert [trip["endDate"] for trip in list_trips(owner)] == ["2027-03-10", "2027-03-15"]


def test_moving_the_last_booking_deletes_its_trip(owner):
    trip_id = post_flight(owner).json()["tripId"]
    hotel_id = post_hotel(owner, "2027-06-10", "2027-06-15").json()["id"]

    response = owner.post(f"/bookings/{hotel_id}/move", json={"tripId": trip_id})

    assert response.json()["tripId"] == trip_id
    assert [trip["id"] for trip in list_trips(owner)] == [trip_id]


@pytest.mark.parametrize(
    ("path", "field"), [("/trips/{tripId}/merge", "otherTripId"), ("/bookings/{id}/move", "tripId")]
)
def test_trip_of_another_user_is_not_found(owner, client, path, field):
    client.headers.update(sign_in(client, "other@example.com"))
    other_trip_id = post_flight(client).json()["tripId"]
    booking = post_flight(owner).json()

    assert owner.post(path.format(**booking), json={field: other_trip_id}).status_code == 404


@pytest.mark.parametrize("path", ["/bookings/{0.id}", "/trips/{0.trip_id}"])
def test_deleted_booking_is_not_imported_again(owner, add_draft, path):
    owner.delete(path.format(add_draft(build_draft(build_flight())).booking))

    assert add_draft(build_draft(build_flight(), source="gmail")).outcome == "deleted"
    assert list_trips(owner) == []


def test_deleted_flight_is_imported_under_a_new_confirmation_code(owner, add_draft):
    owner.delete(f"/bookings/{add_draft(build_draft(build_flight())).booking.id}")

    assert add_draft(build_draft(build_flight(), code="NEW123")).outcome == "created"


def test_list_holds_the_details_of_upcoming_trips_only(owner):
    post_hotel(owner, "2026-03-10", "2026-03-15")
    upcoming_trip_id = post_flight(owner).json()["tripId"]

    assert owner.get("/trips").json()["upcomingTrips"] == [owner.get(f"/trips/{upcoming_trip_id}").json()]


@pytest.mark.parametrize(("booking_count", "interval_days"), [(1, 10), (8, 10), (8, 2)])
def test_query_count_is_constant(context, user_id, add_draft, booking_count, interval_days):
    for index in range(booking_count):
        check_in = date(2027, 3, 1) + timedelta(days=interval_days * index)
        booking = add_draft(
            build_draft(build_hotel(check_in, check_in + timedelta(days=2)), code=None)
        ).booking
    statements = []
    event.listen(context.engine, "before_cursor_execute", lambda *arguments: statements.append(arguments[2]))

    queries.list_trips(context, user_id)
    list_query_count = len(statements)
    queries.get_trip(context, user_id, booking.trip_id)

    assert (list_query_count, len(statements) - list_query_count) == (4, 3)
