from datetime import datetime, timedelta

import pytest

from tests.trips.factories import build_draft, build_flight, build_hotel, build_return_flight
from tests.trips.requests import build_flight_input, list_trips, post_flight, post_hotel, put_flights


def get_elapsed_minutes(response):
    (segment,) = response.json()["segments"]
    elapsed = datetime.fromisoformat(segment["endAt"]) - datetime.fromisoformat(segment["startAt"])
    return elapsed / timedelta(minutes=1)


@pytest.mark.parametrize(
    ("route", "start", "end", "expected_minutes"),
    [
        ("HND-EWR", "2027-02-10T18:00", "2027-02-10T16:45", 765),
        ("AKL-HNL", "2027-02-10T10:00", "2027-02-09T19:45", 525),
        ("BNE-SYD", "2027-01-15T09:00", "2027-01-15T11:35", 95),
        (" bos-lis ", "2027-03-09 18:05:00", "2027-03-10 05:35:00", 390),
    ],
)
def test_flight_times_are_local_to_each_airport(owner, route, start, end, expected_minutes):
    assert get_elapsed_minutes(post_flight(owner, "UA1", route, start, end)) == expected_minutes


@pytest.mark.parametrize(("start", "expected_minutes"), [("2027-11-06T23:55", 80), ("2027-11-07T00:50", 85)])
def test_repeated_hour_is_read_so_that_the_duration_fits_the_distance(owner, start, expected_minutes):
    response = post_flight(owner, "B6123", "BOS-JFK", start, "2027-11-07T01:15")

    assert get_elapsed_minutes(response) == expected_minutes


@pytest.mark.parametrize(
    ("field", "value", "expected_text"),
    [
        ("flightNumber", "218", "like TP 218"),
        ("flightNumber", "TP\x00218", "can't save"),
        ("origin", "NYC", "Choose one of JFK"),
        ("origin", "Q\x00Q", "don't know an airport"),
        ("destination", "BOS", "different airport"),
        ("departureLocal", "2027-03-14T02:30", "clocks go forward"),
        ("departureLocal", "2027-03-09", "date and time"),
        ("departureLocal", "2027-02-30T10:00", "real local date"),
        ("departureLocal", "2027-03-09T18:05Z", "no time zone"),
        ("arrivalLocal", "9999-12-31T23:59", "1970 to 2099"),
        ("arrivalLocal", "2027-03-09T05:35", "lands before it takes off"),
        ("arrivalLocal", "2027-03-11T05:35", "would take 30 hours"),
    ],
)
def test_invalid_flight_is_refused_with_the_field_and_the_cause(owner, field, value, expected_text):
    response = post_flight(owner, **{field: value})

    assert response.status_code == 422
    assert expected_text in response.json()["fieldErrors"][f"segments.0.{field}"]


def test_check_out_before_check_in_is_refused(owner):
    response = post_hotel(owner, "2027-03-10", "2027-03-09")

    assert response.json()["fieldErrors"] == {"segments.0.checkOutLocal": "Check-out must be after check-in."}


def test_one_way_car_has_the_time_zone_of_each_end(owner):
    car = {
        "name": "Strada Rent",
        "pickupLocation": "LIS",
        "pickupLocal": "2027-03-10T09:00",
        "dropOffLocation": "MAD",
        "dropOffLocal": "2027-03-12T09:00",
    }

    (segment,) = owner.post("/bookings/manual", json={"kind": "car", "segments": [car]}).json()["segments"]

    assert (segment["startAt"], segment["endAt"]) == ("2027-03-10T09:00:00Z", "2027-03-12T09:00:00+01:00")


def test_repeated_request_adds_one_booking(owner):
    assert post_flight(owner).json()["id"] == post_flight(owner, "tap 0218").json()["id"]


def test_second_flight_with_the_same_reference_and_route_replaces_nothing(owner):
    post_flight(owner, confirmationCode="K7QX2M")

    response = post_flight(owner, start="2027-03-16T18:05", end="2027-03-17T04:35", confirmationCode="K7QX2M")

    assert len(response.json()["segments"]) == 2


def test_placeholder_reference_does_not_join_two_bookings(owner):
    post_flight(owner, confirmationCode="n/a")

    post_flight(owner, start="2027-06-09T18:05", end="2027-06-10T05:35", confirmationCode="n/a")

    assert len(list_trips(owner)) == 2


def test_flight_across_the_date_line_is_unchanged_by_an_edit(owner):
    arguments = ("QF12", "LAX-SYD", "2027-02-10T22:30", "2027-02-12T08:30")
    booking = post_flight(owner, *arguments, confirmationCode="K7QX2M").json()

    response = put_flights(
        owner, booking["id"], build_flight_input(*arguments, id=booking["segments"][0]["id"])
    )

    assert response.json() == booking


def test_edit_survives_a_newer_message_that_changes_other_fields(owner, add_draft):
    booking = add_draft(build_draft(build_flight(seat="30C"))).booking
    put_flights(owner, booking.id, build_flight_input(id=str(booking.segments[0].id), seat="12A"))

    result = add_draft(build_draft(build_flight(start="2027-03-09T18:45", seat="30C"), issue_day=2))

    flight = result.booking.segments[0].read_draft()
    assert (flight.seat, flight.start_at.minute) == ("12A", 45)


def test_removed_flight_is_not_imported_again(owner, add_draft):
    draft = build_draft(build_flight(), build_return_flight())
    booking = add_draft(draft).booking
    put_flights(owner, booking.id, build_flight_input(id=str(booking.segments[0].id)))

    assert len(add_draft(draft).booking.segments) == 1


def test_edit_keeps_imported_fields_that_the_form_lacks(owner, add_draft):
    booking = add_draft(build_draft(build_flight(aircraft="Airbus A321LR"))).booking

    response = put_flights(owner, booking.id, build_flight_input(id=str(booking.segments[0].id), seat="12A"))

    assert response.json()["segments"][0]["aircraft"] == "Airbus A321LR"


def test_corrected_date_moves_the_booking_to_the_overlapping_trip(owner, add_draft):
    add_draft(build_draft(build_hotel(), code="1001"))
    booking = post_flight(owner, start="2027-05-09T18:05", end="2027-05-10T05:35").json()

    put_flights(owner, booking["id"], build_flight_input())

    assert [trip["segmentCounts"] for trip in list_trips(owner)] == [{"flight": 1, "hotel": 1, "car": 0}]


def test_booking_past_the_limit_is_not_saved(owner, monkeypatch):
    monkeypatch.setattr("farewing.trips.manual_entry.MAX_MANUAL_BOOKING_COUNT", 1)
    post_flight(owner)

    response = post_hotel(owner, "2027-06-01", "2027-06-03")

    assert (response.json()["code"], len(list_trips(owner))) == ("booking_limit", 1)


def test_repeated_booking_at_the_limit_succeeds(owner, monkeypatch):
    monkeypatch.setattr("farewing.trips.manual_entry.MAX_MANUAL_BOOKING_COUNT", 1)
    post_flight(owner)

    assert post_flight(owner).status_code == 200
