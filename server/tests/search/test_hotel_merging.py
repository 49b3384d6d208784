from datetime import timedelta

import pytest

from tests.search.factories import list_prices
from tests.search.hotel_factories import (
    CHECK_IN_DATE,
    build_hotel,
    build_hotel_batch,
    build_hotel_offer,
    build_hotel_request,
)

TOKYO_REQUEST = build_hotel_request(destination="TYO")
TOKYO_HOTEL = build_hotel(lat=35.68, lon=139.7)
RENAMED_HOTEL = build_hotel(name="The BELMÓRA hotel", address="24 V. Serena, Roma", lat=41.9008)


def test_property_with_differently_written_names_is_one_hotel(search_batches):
    page = search_batches(
        build_hotel_request(), build_hotel_batch(), build_hotel_batch(hotels=[RENAMED_HOTEL])
    )

    [hotel] = page["hotels"]
    assert [offer["itemId"] for offer in page["offers"]] == [hotel["id"], hotel["id"]]


@pytest.mark.parametrize("difference", [{"lat": 41.92}, {"name": "Belmora Suites"}])
def test_properties_that_differ_in_position_or_name_stay_separate(search_batches, difference):
    page = search_batches(
        build_hotel_request(), build_hotel_batch(), build_hotel_batch(hotels=[build_hotel(**difference)])
    )

    assert len({hotel["id"] for hotel in page["hotels"]}) == 2


def test_hotel_and_room_keep_their_ids_in_another_search(search_batches):
    other_batch = build_hotel_batch(
        build_hotel_offer(roomName="Double Room, standard"), hotels=[RENAMED_HOTEL]
    )

    [first] = search_batches(build_hotel_request(), build_hotel_batch())["offers"]
    [second] = search_batches(build_hotel_request(destination="ROM"), other_batch)["offers"]

    assert (first["itemId"], first["payload"]["roomId"]) == (second["itemId"], second["payload"]["roomId"])


def test_total_includes_the_fees_that_the_hotel_collects(search_batches):
    batch = build_hotel_batch(build_hotel_offer(price="400", propertyFee="100", currency="CAD"))

    [offer] = search_batches(build_hotel_request(), batch)["offers"]

    assert (offer["price"], offer["payload"]["propertyFee"]) == ("365.00", "73.00")
    assert (offer["chargePrice"], offer["payload"]["chargePropertyFee"]) == ("500.00", "100.00")


def test_room_that_is_too_small_for_the_party_is_omitted(search_batches):
    batch = build_hotel_batch(build_hotel_offer(), build_hotel_offer(price="700", maxGuests=3))

    assert list_prices(search_batches(build_hotel_request(passengers=5, rooms=2), batch)) == ["700.00"]


@pytest.mark.parametrize(
    "defect",
    [
        {"lat": 45.5},
        {"stars": 7},
        {"tz": "Europe/Atlantis"},
        {"name": "A\0"},
        {"photoUrls": ["file:///photo.jpg"]},
    ],
)
def test_invalid_hotel_is_omitted_and_the_others_stand(search_batches, defect):
    batch = build_hotel_batch(
        build_hotel_offer(),
        build_hotel_offer(hotelId="h2", price="1"),
        hotels=[build_hotel(), build_hotel(id="h2", **defect)],
    )

    assert list_prices(search_batches(build_hotel_request(), batch)) == ["500.00"]


def test_check_in_is_in_the_time_zone_of_the_destination(search_batches):
    batch = build_hotel_batch(hotels=[TOKYO_HOTEL | {"checkInTime": "14:00"}])

    [hotel] = search_batches(TOKYO_REQUEST, batch)["hotels"]

    assert (hotel["tz"], hotel["checkInAt"]) == ("Asia/Tokyo", f"{CHECK_IN_DATE}T14:00:00+09:00")


def test_cancellation_deadline_is_converted_to_the_time_zone_of_the_hotel(search_batches):
    hotel_offer = build_hotel_offer(freeCancellationUntil=f"{CHECK_IN_DATE - timedelta(days=1)}T20:00:00Z")

    [offer] = search_batches(TOKYO_REQUEST, build_hotel_batch(hotel_offer, hotels=[TOKYO_HOTEL]))["offers"]

    assert offer["payload"]["freeCancellationUntil"] == f"{CHECK_IN_DATE}T05:00:00+09:00"


def test_rate_whose_cancellation_deadline_has_passed_is_not_refundable(search_batches):
    batch = build_hotel_batch(build_hotel_offer(freeCancellationUntil="2020-01-01T00:00:00Z"))

    [offer] = search_batches(build_hotel_request(), batch)["offers"]

    assert offer["payload"]["freeCancellationUntil"] is None


def test_budget_applies_to_the_total_with_fees(search_batches):
    batch = build_hotel_batch(build_hotel_offer(), build_hotel_offer(price="480", propertyFee="40"))

    assert list_prices(search_batches(build_hotel_request(maxBudget=500), batch)) == ["500.00"]
