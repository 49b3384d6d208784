from datetime import UTC, datetime, timedelta

import pytest

from farewing.errors import InvalidInputError
from farewing.search.cars.query import build_car_query
from farewing.search.cars.schemas import CarSearchRequest
from tests.search.car_factories import PICKUP_DATE, build_car_request
from tests.search.factories import start_search
from tests.search.hotel_factories import CHECK_IN_DATE, build_hotel_request


def build_rome_car_query(now=datetime(2027, 1, 9, tzinfo=UTC), **request_fields):
    return build_car_query(CarSearchRequest(kind="car", origin="FCO", **request_fields), "USD", now)


@pytest.mark.parametrize(
    ("overrides", "expected_errors"),
    [
        ({"destination": None}, {"destination": "Choose where you're staying."}),
        ({"destination": "G1"}, {"destination": "We don't know a place with the code G1."}),
        ({"startDate": "2020-01-01"}, {"startDate": "That date has already passed in Rome."}),
        ({"startDate": "9999-12-31", "endDate": None}, {"startDate": "You can search up to a year ahead."}),
        ({"endDate": str(CHECK_IN_DATE)}, {"endDate": "Check out at least one day after you check in."}),
        ({"endDate": "9999-12-31"}, {"endDate": "You can search for up to 30 nights."}),
        ({"passengers": 1, "rooms": 2}, {"rooms": "Each room needs at least one guest."}),
        ({"passengers": 10}, {"passengers": "Input should be less than or equal to 9"}),
    ],
)
def test_invalid_hotel_search_is_reported_at_its_field(client, overrides, expected_errors):
    assert (
        client.post("/searches", json=build_hotel_request(**overrides)).json()["fieldErrors"]
        == expected_errors
    )


@pytest.mark.parametrize(
    ("overrides", "expected_errors"),
    [
        ({"origin": None}, {"origin": "Choose where you're picking up the car."}),
        ({"destination": "QQ9"}, {"destination": "We don't know a place with the code QQ9."}),
        (
            {"endDate": str(PICKUP_DATE)},
            {"endTime": "Drop the car off at least an hour after you pick it up."},
        ),
        ({"endDate": "0001-01-01"}, {"endDate": "Drop the car off at least an hour after you pick it up."}),
        ({"endDate": "9999-12-31"}, {"endDate": "You can rent a car for up to 60 days."}),
        ({"startTime": "10:00Z"}, {"startTime": "Give the local time, without a time zone."}),
        ({"driverAge": 17}, {"driverAge": "Input should be greater than or equal to 18"}),
    ],
)
def test_invalid_car_search_is_reported_at_its_field(client, overrides, expected_errors):
    assert (
        client.post("/searches", json=build_car_request(**overrides)).json()["fieldErrors"] == expected_errors
    )


def test_hotel_search_defaults_to_one_night_and_a_room_for_every_two_guests(client):
    query = client.post("/searches", json=build_hotel_request(endDate=None, passengers=3)).json()["query"]

    assert (query["checkOutDate"], query["rooms"]) == (str(CHECK_IN_DATE + timedelta(days=1)), 2)


def test_hotel_search_accepts_an_origin_in_place_of_the_destination(client):
    search_id = start_search(client, build_hotel_request(origin="rom", destination=None))

    assert search_id == start_search(client, build_hotel_request(destination="ROM"))


def test_car_search_with_only_a_destination_starts_and_ends_there(client):
    search_id = start_search(client, build_car_request(origin=None, destination="FCO"))

    assert search_id == start_search(client, build_car_request(origin="FCO", destination="FCO"))


def test_pickup_earlier_today_is_rejected():
    with pytest.raises(InvalidInputError, match="That time has already passed in Rome"):
        build_rome_car_query(now=datetime(2027, 1, 9, 9, 30, tzinfo=UTC), start_date="2027-01-09")


def test_pickup_time_that_summer_time_skips_moves_forward():
    query = build_rome_car_query(start_date="2027-03-28", start_time="02:30")

    assert query.pickup_at.isoformat() == "2027-03-28T03:30:00+02:00"


@pytest.mark.parametrize(("end_time", "expected_day_count"), [("10:00", 2), ("10:30", 3)])
def test_rental_days_follow_the_local_clock_when_summer_time_ends(end_time, expected_day_count):
    query = build_rome_car_query(start_date="2027-10-30", end_date="2027-11-01", end_time=end_time)

    assert query.day_count == expected_day_count
