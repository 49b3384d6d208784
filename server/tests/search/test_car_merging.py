import pytest

from tests.search.car_factories import (
    build_branch,
    build_car,
    build_car_batch,
    build_car_offer,
    build_car_request,
)
from tests.search.factories import list_prices


def test_same_car_from_two_providers_is_one_result(search_batches):
    other_batch = build_car_batch(branches=[build_branch(name="ROADWISE", lat=41.801)])

    page = search_batches(build_car_request(), build_car_batch(), other_batch)

    [car] = page["cars"]
    assert [offer["itemId"] for offer in page["offers"]] == [car["id"], car["id"]]


@pytest.mark.parametrize(
    "other_batch",
    [
        build_car_batch(cars=[build_car(transmission="automatic")]),
        build_car_batch(branches=[build_branch(name="Sunmile")]),
        build_car_batch(branches=[build_branch(lat=41.85)]),
    ],
)
def test_cars_that_differ_in_transmission_supplier_or_branch_stay_separate(search_batches, other_batch):
    assert len(search_batches(build_car_request(), build_car_batch(), other_batch)["cars"]) == 2


def test_car_keeps_its_id_in_another_search(search_batches):
    [first] = search_batches(build_car_request(), build_car_batch())["cars"]
    [second] = search_batches(build_car_request(startTime="14:30"), build_car_batch())["cars"]

    assert first["id"] == second["id"]


def test_car_with_too_few_seats_is_omitted(search_batches):
    batch = build_car_batch(
        build_car_offer(),
        build_car_offer(carId="c2", price="300"),
        cars=[build_car(), build_car(id="c2", seats=5)],
    )

    assert list_prices(search_batches(build_car_request(passengers=5), batch)) == ["300.00"]


def test_one_way_search_omits_a_car_that_returns_to_the_pickup_branch(search_batches):
    assert search_batches(build_car_request(destination="MXP"), build_car_batch())["offers"] == []


def test_each_handover_has_the_local_time_of_its_location(search_batches):
    branches = [build_branch(lat=36.08, lon=-115.15), build_branch(id="b2", lat=33.43, lon=-112.01)]
    batch = build_car_batch(cars=[build_car(dropOffBranchId="b2")], branches=branches)

    [car] = search_batches(build_car_request(origin="LAS", destination="PHX", endTime="18:30"), batch)["cars"]

    assert (car["pickup"]["tz"], car["pickup"]["at"][11:16]) == ("America/Los_Angeles", "10:00")
    assert (car["dropOff"]["tz"], car["dropOff"]["at"][11:]) == ("America/Phoenix", "18:30:00-07:00")


@pytest.mark.parametrize(("deposit", "expected_deposit"), [("1000", "730.00"), ("0", "0"), (None, None)])
def test_deposit_is_converted_and_stays_null_when_unknown(search_batches, deposit, expected_deposit):
    batch = build_car_batch(build_car_offer(currency="CAD", deposit=deposit))

    [offer] = search_batches(build_car_request(), batch)["offers"]

    assert offer["payload"]["deposit"] == expected_deposit
