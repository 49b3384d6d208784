from datetime import date

import pytest

from tests.flight_status.factories import build_status
from tests.trip_checks.factories import (
    HOTEL,
    ROUND_TRIP,
    build_car,
    build_location,
    build_traveller,
    list_checks,
    list_kinds,
)
from tests.trips.factories import build_flight, build_hotel, build_return_flight
from tests.trips.live_factories import build_connecting_flight

HEATHROW_ARRIVAL = build_flight("BA212", "BOS-LHR", "2027-03-09T19:00", "2027-03-10T06:30")


def test_consistent_trip_has_no_checks():
    assert list_checks(ROUND_TRIP, HOTEL, build_car(), travellers=[build_traveller("2031-01-01")]) == []


def test_finished_trip_has_no_checks():
    bookings = [ROUND_TRIP, build_hotel("2027-03-08", "2027-03-12"), build_car("2027-03-10T05:00")]

    assert list_checks(*bookings, travellers=[build_traveller("2027-04-01")], now="2027-03-16T20:00Z") == []


class TestOverlap:
    def test_two_hotels_share_a_night(self):
        [check] = list_checks(ROUND_TRIP, HOTEL, build_hotel("2027-03-15", "2027-03-16", "Tejo Inn"))

        assert (check.name, check.other_name, check.start_date) == (
            "Tejo Inn",
            "Casa Alfama",
            date(2027, 3, 15),
        )

    def test_change_of_hotels_on_one_day_has_no_check(self):
        assert (
            list_kinds(build_hotel("2027-03-10", "2027-03-12"), build_hotel("2027-03-12", "2027-03-16")) == []
        )

    def test_two_rooms_of_one_booking_have_no_check(self):
        assert list_kinds([HOTEL, HOTEL]) == []

    def test_two_round_trips_at_the_same_times_are_one_check(self):
        assert list_kinds(ROUND_TRIP, ROUND_TRIP, HOTEL) == ["overlap"]

    def test_simultaneous_flights_of_different_travellers_have_no_check(self):
        flights = [
            build_flight(traveller_names=["Maya Lee"]),
            build_flight("DL124", traveller_names=["Jonas Berg"]),
        ]

        assert list_kinds(*flights) == []

    def test_replacement_of_a_cancelled_flight_has_no_check(self):
        assert (
            list_kinds(build_flight(), build_flight("DL124"), statuses=[build_status(state="cancelled")])
            == []
        )

    def test_delay_past_the_next_departure_is_not_an_overlap(self):
        assert (
            list_kinds(build_flight(), build_connecting_flight(), statuses=[build_status(delay_minutes=180)])
            == []
        )

    @pytest.mark.parametrize(("pickup", "expected_kinds"), [("12T10:00", ["overlap"]), ("13T09:00", [])])
    def test_cars_can_overlap_only_for_a_handover(self, pickup, expected_kinds):
        assert list_kinds(build_car(), build_car(f"2027-03-{pickup}", "2027-03-16T09:00")) == expected_kinds


class TestAirportChange:
    def test_connection_leaves_from_another_airport(self):
        outbound = build_flight("BA2540", "LGW-FCO", "2027-03-10T12:00", "2027-03-10T15:30")

        [check] = list_checks([HEATHROW_ARRIVAL, outbound])

        assert (check.arrival_airport, check.departure_airport) == ("LHR", "LGW")

    def test_connection_at_one_airport_has_no_check(self):
        assert list_kinds([build_flight(), build_connecting_flight()]) == []

    def test_other_airport_after_a_stay_has_no_check(self):
        outbound = build_flight("BA2540", "LGW-FCO", "2027-03-12T12:00", "2027-03-12T15:30")
        hotel = build_hotel("2027-03-10", "2027-03-12", location=build_location("LON"))

        assert list_kinds([HEATHROW_ARRIVAL, outbound], hotel) == []


class TestPassportExpiry:
    @pytest.mark.parametrize(
        ("expiry", "expected_kinds"), [("2027-09-15", ["passportExpiry"]), ("2027-09-16", []), (None, [])]
    )
    def test_six_months_count_from_the_end_of_the_trip(self, expiry, expected_kinds):
        assert list_kinds(ROUND_TRIP, HOTEL, travellers=[build_traveller(expiry)]) == expected_kinds

    def test_passport_that_expires_during_the_trip_is_not_valid_for_it(self):
        [check] = list_checks(ROUND_TRIP, HOTEL, travellers=[build_traveller("2027-03-12")])

        assert not check.is_valid_for_trip

    def test_domestic_trip_has_no_check(self):
        assert list_kinds(build_flight(route="BOS-SFO"), travellers=[build_traveller("2027-04-01")]) == []

    @pytest.mark.parametrize(("ticket_names", "expected_name"), [(["LEE/NOAH MR"], "Noah"), ([], "Maya")])
    def test_only_the_passenger_or_else_the_account_holder_is_checked(self, ticket_names, expected_name):
        travellers = [build_traveller("2027-04-01"), build_traveller("2027-04-01", "Noah")]

        checks = list_checks(build_flight(traveller_names=ticket_names), travellers=travellers)

        assert [check.first_name for check in checks] == [expected_name]


class TestCancellationDeadline:
    @pytest.mark.parametrize(
        ("now", "expected_kinds"),
        [
            ("2027-03-06T17:59Z", []),
            ("2027-03-06T18:00Z", ["cancellationDeadline"]),
            ("2027-03-08T18:00Z", []),
        ],
    )
    def test_is_shown_only_during_the_last_48_hours(self, now, expected_kinds):
        assert list_kinds(build_hotel(free_cancellation_until="2027-03-08T18:00"), now=now) == expected_kinds

    def test_flights_of_one_booking_are_one_check(self):
        terms = {"free_cancellation_until": "2027-03-02T12:00Z"}

        assert list_kinds([build_flight(**terms), build_return_flight(**terms)], HOTEL) == [
            "cancellationDeadline"
        ]
