import uuid
from datetime import date, datetime

import pytest

from farewing.accounts.models import Traveller
from farewing.locations.service import get_location
from farewing.trip_checks.rules import check_trip
from farewing.trips.drafts import CarDraft, SegmentLocation, build_segment_location
from tests.flight_status.factories import build_status
from tests.trips.factories import build_flight, build_hotel, build_return_flight
from tests.trips.live_factories import build_connecting_flight, build_live_trip

# Lands in Lisbon at 05:35 on March 10, and leaves at 11:00 on March 16.
ROUND_TRIP = [build_flight(), build_return_flight()]
HOTEL = build_hotel("2027-03-10", "2027-03-16")
HEATHROW_ARRIVAL = build_flight("BA212", "BOS-LHR", "2027-03-09T19:00", "2027-03-10T06:30")


def build_location(code):
    return build_segment_location(get_location(code))


def build_car(pickup="2027-03-10T07:00", drop_off="2027-03-13T10:00", code="LIS", **fields):
    location = build_location(code)
    return CarDraft(
        name="Strada",
        start_at=pickup,
        end_at=drop_off,
        start_location=location,
        end_location=location,
        **fields,
    )


def build_traveller(passport_expiry, first_name="Maya"):
    expiry_date = passport_expiry and date.fromisoformat(passport_expiry)
    return Traveller(id=uuid.uuid4(), first_name=first_name, last_name="Lee", passport_expiry=expiry_date)


def list_checks(*bookings, statuses=(), travellers=(), now="2027-03-01T12:00Z"):
    trip = build_live_trip(*bookings, statuses=statuses)
    return check_trip(trip, travellers, "Maya Lee", datetime.fromisoformat(now))


def list_kinds(*bookings, **options):
    return [check.kind for check in list_checks(*bookings, **options)]


def list_gap_days(*bookings, **options):
    """Return the days of the month on which each missing hotel would start and end."""
    return [
        (check.check_in_date.day, check.check_out_date.day) for check in list_checks(*bookings, **options)
    ]


def test_sound_trip_has_no_checks():
    assert list_checks(ROUND_TRIP, HOTEL, build_car(), travellers=[build_traveller("2031-01-01")]) == []


def test_finished_trip_has_no_checks():
    bookings = [ROUND_TRIP, build_hotel("2027-03-08", "2027-03-12"), build_car("2027-03-10T05:00")]

    assert list_checks(*bookings, travellers=[build_traveller("2027-04-01")], now="2027-03-16T20:00Z") == []


class TestMissingHotel:
    def test_last_night(self):
        assert list_gap_days(ROUND_TRIP, build_hotel("2027-03-10", "2027-03-15")) == [(15, 16)]

    def test_consecutive_nights_are_one_check_without_the_night_on_the_plane(self):
        assert list_gap_days(ROUND_TRIP) == [(10, 16)]

    def test_search_is_for_the_town_instead_of_its_airport(self):
        [check] = list_checks(ROUND_TRIP)

        assert (check.destination.kind, check.destination.city) == ("town", "Lisbon")

    def test_gap_longer_than_a_hotel_search_has_no_destination(self):
        late_return = build_flight("TP217", "LIS-BOS", "2027-04-16T11:00", "2027-04-16T14:40")

        assert list_checks([build_flight(), late_return])[0].destination is None

    def test_night_between_two_hotels_of_a_trip_without_flights(self):
        hotels = [build_hotel("2027-03-10", "2027-03-12"), build_hotel("2027-03-13", "2027-03-16")]

        assert list_gap_days(*hotels) == [(12, 13)]

    def test_arrival_after_midnight_needs_the_night_of_the_previous_date(self):
        flights = [build_flight(start="2027-03-09T13:00", end="2027-03-10T00:30"), build_return_flight()]

        assert list_gap_days(flights, HOTEL) == [(9, 10)]

    def test_departure_after_midnight_needs_no_hotel(self):
        flights = [build_flight(), build_flight("TP217", "LIS-BOS", "2027-03-17T01:30", "2027-03-17T05:10")]

        assert list_gap_days(flights, HOTEL) == []

    @pytest.mark.parametrize(("arrival_time", "expected_days"), [("20:00", [(9, 10)]), ("23:45", [])])
    def test_overnight_layover_needs_a_hotel_from_eight_hours(self, arrival_time, expected_days):
        inbound = build_flight(start="2027-03-09T09:00", end=f"2027-03-09T{arrival_time}")

        assert list_gap_days([inbound, build_connecting_flight()]) == expected_days

    def test_date_skipped_at_the_date_line_is_not_a_night(self):
        flights = [
            build_flight("QF12", "LAX-SYD", "2027-03-10T22:30", "2027-03-12T08:30"),
            build_flight("QF11", "SYD-LAX", "2027-03-16T10:00", "2027-03-16T06:00"),
        ]

        assert list_gap_days(flights) == [(12, 16)]

    def test_one_way_flight_is_silent(self):
        assert list_gap_days(build_flight()) == []

    def test_nights_at_home_between_two_journeys_are_silent(self):
        next_journey = build_flight("B6117", "BOS-JFK", "2027-03-18T09:00", "2027-03-18T10:20")

        assert list_gap_days(ROUND_TRIP, HOTEL, next_journey) == []

    def test_travellers_on_different_flights_share_one_check(self):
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

    def test_past_nights_are_left_out(self):
        assert list_gap_days(ROUND_TRIP, now="2027-03-13T12:00Z") == [(13, 16)]

    def test_key_stays_the_same_as_nights_pass(self):
        assert list_checks(ROUND_TRIP, now="2027-03-13T12:00Z")[0].key == list_checks(ROUND_TRIP)[0].key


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

    def test_hotel_before_the_first_departure_is_silent(self):
        airport_hotel = build_hotel("2027-03-08", "2027-03-09", location=build_location("BOS"))

        assert list_kinds(ROUND_TRIP, HOTEL, airport_hotel) == []

    def test_second_traveller_who_arrives_later_is_silent(self):
        later_arrival = build_flight("TP535", "BER-LIS", "2027-03-12T12:00", "2027-03-12T14:40")

        assert list_kinds(ROUND_TRIP, HOTEL, later_arrival) == []

    def test_room_kept_during_a_side_trip_is_silent(self):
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

    def test_car_for_the_drive_to_the_departure_airport_is_silent(self):
        assert list_kinds(ROUND_TRIP, HOTEL, build_car("2027-03-09T09:00", "2027-03-09T15:00", "BOS")) == []

    def test_driver_who_is_not_on_the_flight_is_silent(self):
        car = build_car("2027-03-09T12:00", traveller_names=["Jonas Berg"])

        assert list_kinds(build_flight(traveller_names=["Maya Lee"]), car) == []


class TestOverlap:
    def test_two_hotels_share_a_night(self):
        [check] = list_checks(ROUND_TRIP, HOTEL, build_hotel("2027-03-15", "2027-03-16", "Tejo Inn"))

        assert (check.name, check.other_name, check.start_date) == (
            "Tejo Inn",
            "Casa Alfama",
            date(2027, 3, 15),
        )

    def test_change_of_hotels_on_one_day_is_silent(self):
        assert (
            list_kinds(build_hotel("2027-03-10", "2027-03-12"), build_hotel("2027-03-12", "2027-03-16")) == []
        )

    def test_two_rooms_of_one_booking_are_silent(self):
        assert list_kinds([HOTEL, HOTEL]) == []

    def test_two_round_trips_at_the_same_times_are_one_check(self):
        assert list_kinds(ROUND_TRIP, ROUND_TRIP, HOTEL) == ["overlap"]

    def test_simultaneous_flights_of_different_travellers_are_silent(self):
        flights = [
            build_flight(traveller_names=["Maya Lee"]),
            build_flight("DL124", traveller_names=["Jonas Berg"]),
        ]

        assert list_kinds(*flights) == []

    def test_replacement_of_a_cancelled_flight_is_silent(self):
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

    def test_connection_at_one_airport_is_silent(self):
        assert list_kinds([build_flight(), build_connecting_flight()]) == []

    def test_other_airport_after_a_stay_is_silent(self):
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

    def test_domestic_trip_is_silent(self):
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
