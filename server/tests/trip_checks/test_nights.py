import pytest

from tests.trip_checks.factories import (
    HOTEL,
    ROUND_TRIP,
    list_checks,
)
from tests.trips.factories import build_flight, build_hotel, build_return_flight
from tests.trips.live_factories import build_connecting_flight


def list_gap_days(*bookings, **options):
    """Return the days of the month on which each missing hotel would start and end."""
    return [
        (check.check_in_date.day, check.check_out_date.day) for check in list_checks(*bookings, **options)
    ]


def test_last_night_without_a_hotel_is_a_gap():
    assert list_gap_days(ROUND_TRIP, build_hotel("2027-03-10", "2027-03-15")) == [(15, 16)]


def test_consecutive_nights_are_one_check_without_the_night_on_the_plane():
    assert list_gap_days(ROUND_TRIP) == [(10, 16)]


def test_search_is_for_the_town_instead_of_its_airport():
    [check] = list_checks(ROUND_TRIP)

    assert (check.destination.kind, check.destination.city) == ("town", "Lisbon")


def test_gap_longer_than_a_hotel_search_has_no_destination():
    late_return = build_flight("TP217", "LIS-BOS", "2027-04-16T11:00", "2027-04-16T14:40")

    assert list_checks([build_flight(), late_return])[0].destination is None


def test_night_between_two_hotels_of_a_trip_without_flights():
    hotels = [build_hotel("2027-03-10", "2027-03-12"), build_hotel("2027-03-13", "2027-03-16")]

    assert list_gap_days(*hotels) == [(12, 13)]


def test_arrival_after_midnight_needs_the_night_of_the_previous_date():
    flights = [build_flight(start="2027-03-09T13:00", end="2027-03-10T00:30"), build_return_flight()]

    assert list_gap_days(flights, HOTEL) == [(9, 10)]


def test_departure_after_midnight_needs_no_hotel():
    flights = [build_flight(), build_flight("TP217", "LIS-BOS", "2027-03-17T01:30", "2027-03-17T05:10")]

    assert list_gap_days(flights, HOTEL) == []


@pytest.mark.parametrize(("arrival_time", "expected_days"), [("20:00", [(9, 10)]), ("23:45", [])])
def test_overnight_layover_needs_a_hotel_from_eight_hours(arrival_time, expected_days):
    inbound = build_flight(start="2027-03-09T09:00", end=f"2027-03-09T{arrival_time}")

    assert list_gap_days([inbound, build_connecting_flight()]) == expected_days


def test_date_skipped_at_the_date_line_is_not_a_night():
    flights = [
        build_flight("QF12", "LAX-SYD", "2027-03-10T22:30", "2027-03-12T08:30"),
        build_flight("QF11", "SYD-LAX", "2027-03-16T10:00", "2027-03-16T06:00"),
    ]

    assert list_gap_days(flights) == [(12, 16)]


def test_one_way_flight_has_no_check():
    assert list_gap_days(build_flight()) == []


def test_nights_at_home_between_two_journeys_have_no_check():
    next_journey = build_flight("B6117", "BOS-JFK", "2027-03-18T09:00", "2027-03-18T10:20")

    assert list_gap_days(ROUND_TRIP, HOTEL, next_journey) == []


def test_travellers_on_different_flights_share_one_check():
    maya_flights = [
        build_flight(traveller_names=["Maya Lee"]),
        build_return_flight(traveller_names=["Maya Lee"]),
    ]
    jonas_flights = [
        build_flight(
            "TP535", "BER-LIS", "2027-03-11T12:00", "2027-03-11T14:40", traveller_names=["Jonas Berg"]
        ),
        build_flight(
            "TP536", "LIS-BER", "2027-03-17T12:00", "2027-03-17T16:30", traveller_names=["Jonas Berg"]
        ),
    ]

    assert list_gap_days(maya_flights, jonas_flights) == [(10, 17)]


def test_past_nights_are_left_out():
    assert list_gap_days(ROUND_TRIP, now="2027-03-13T12:00Z") == [(13, 16)]


def test_key_stays_the_same_as_nights_pass():
    assert list_checks(ROUND_TRIP, now="2027-03-13T12:00Z")[0].key == list_checks(ROUND_TRIP)[0].key
