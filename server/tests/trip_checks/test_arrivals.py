import pytest

from farewing.trips.drafts import SegmentLocation
from tests.flight_status.factories import build_status
from tests.trip_checks.factories import (
    HOTEL,
    ROUND_TRIP,
    build_car,
    build_location,
    list_kinds,
)
from tests.trips.factories import build_flight, build_hotel


class TestUnusedHotelNight:
    def test_hotel_booked_from_the_departure_date_of_an_overnight_flight(self):
        assert list_kinds(ROUND_TRIP, build_hotel("2027-03-09", "2027-03-16")) == ["unusedHotelNight"]

    def test_hotel_without_coordinates_is_matched_by_city(self):
        hotel = build_hotel(
            "2027-03-09", "2027-03-16", location=SegmentLocation(city="LISBON", tz="Europe/Lisbon")
        )

        assert list_kinds(ROUND_TRIP, hotel) == ["unusedHotelNight"]

    def test_arrival_after_midnight_uses_the_night(self):
        flight = build_flight(start="2027-03-09T13:00", end="2027-03-10T00:30")

        assert list_kinds(flight, build_hotel("2027-03-09", "2027-03-16")) == []

    def test_hotel_before_the_first_departure_has_no_check(self):
        airport_hotel = build_hotel("2027-03-08", "2027-03-09", location=build_location("BOS"))

        assert list_kinds(ROUND_TRIP, HOTEL, airport_hotel) == []

    def test_second_traveller_who_arrives_later_has_no_check(self):
        later_arrival = build_flight("TP535", "BER-LIS", "2027-03-12T12:00", "2027-03-12T14:40")

        assert list_kinds(ROUND_TRIP, HOTEL, later_arrival) == []

    def test_room_kept_during_a_side_trip_has_no_check(self):
        side_trip = [
            build_flight("TP1012", "LIS-MAD", "2027-03-12T09:00", "2027-03-12T11:20"),
            build_flight("TP1013", "MAD-LIS", "2027-03-13T18:00", "2027-03-13T18:20"),
        ]

        assert list_kinds(ROUND_TRIP, HOTEL, side_trip) == []


class TestEarlyCarPickup:
    @pytest.mark.parametrize(("time", "expected_kinds"), [("05:00", ["earlyCarPickup"]), ("05:35", [])])
    def test_pickup_is_compared_with_the_landing(self, time, expected_kinds):
        assert list_kinds(ROUND_TRIP, HOTEL, build_car(f"2027-03-10T{time}")) == expected_kinds

    def test_delay_moves_the_landing_past_the_pickup(self):
        statuses = [build_status(delay_minutes=120)]

        assert list_kinds(ROUND_TRIP, HOTEL, build_car(), statuses=statuses) == ["earlyCarPickup"]

    def test_car_for_the_drive_to_the_departure_airport_has_no_check(self):
        assert list_kinds(ROUND_TRIP, HOTEL, build_car("2027-03-09T09:00", "2027-03-09T15:00", "BOS")) == []

    def test_driver_who_is_not_on_the_flight_has_no_check(self):
        car = build_car("2027-03-09T12:00", traveller_names=["Jonas Berg"])

        assert list_kinds(build_flight(traveller_names=["Maya Lee"]), car) == []
