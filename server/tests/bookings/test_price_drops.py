import uuid
from dataclasses import replace
from datetime import UTC, datetime
from decimal import Decimal

import pytest

from farewing.bookings.price_drops import find_price_drop
from farewing.search.cars.schemas import CarRate
from farewing.search.flights.schemas import FlightFare
from farewing.search.hotels.schemas import HotelRate
from farewing.search.schemas import Offer

DEADLINE = datetime(2027, 3, 7, 18, tzinfo=UTC)
FARE = FlightFare(
    fare_name="Flex",
    has_cabin_bag=True,
    included_checked_bags=1,
    bag_fee=Decimal(0),
    change_rule="free",
    refund_rule="free",
)
ROOM = HotelRate(
    room_id="double",
    room_name="Double room",
    beds=None,
    max_guests=2,
    has_breakfast=True,
    free_cancellation_until=DEADLINE,
    property_fee=Decimal(0),
    charge_property_fee=Decimal(0),
)
RENTAL = CarRate(
    included_km=None,
    fuel_policy="fullToFull",
    deposit=None,
    has_damage_waiver=True,
    free_cancellation_until=DEADLINE,
    young_driver_fee=Decimal(0),
    one_way_fee=Decimal(0),
)


def build_offer(price, payload=ROOM, **overrides):
    offer = Offer(
        id="offer",
        query_id=uuid.uuid4(),
        kind=payload.kind,
        item_id="item",
        provider_code="staywell",
        price=Decimal(price),
        currency="USD",
        charge_price=Decimal(price),
        charge_currency="USD",
        deal_type="none",
        bookable_in_app=True,
        payload=payload,
        fetched_at=DEADLINE,
    )
    return replace(offer, **overrides)


def is_price_drop(booked_offer, offer):
    return find_price_drop(booked_offer, booked_offer.charge_price, [offer]) is offer


@pytest.mark.parametrize(
    ("paid", "current", "expected"),
    [
        (400, 390, True),
        (400, "390.01", False),
        (100, 95, True),
        (100, 96, False),
        (400, 400, False),
        (400, 450, False),
    ],
)
def test_drop_must_reach_the_alert_threshold(paid, current, expected):
    assert is_price_drop(build_offer(paid), build_offer(current)) is expected


@pytest.mark.parametrize("payload", [FARE, ROOM, RENTAL], ids=lambda payload: payload.kind)
def test_same_terms_at_another_provider_count(payload):
    assert is_price_drop(build_offer(400, payload), build_offer(300, payload, provider_code="other"))


def test_better_terms_count():
    assert is_price_drop(build_offer(400, replace(ROOM, has_breakfast=False)), build_offer(300, ROOM))


@pytest.mark.parametrize(
    ("payload", "change"),
    [
        (ROOM, {"room_id": "single"}),
        (ROOM, {"has_breakfast": False}),
        (ROOM, {"free_cancellation_until": None}),
        (FARE, {"refund_rule": "fee"}),
        (FARE, {"change_rule": "fee"}),
        (FARE, {"included_checked_bags": 0}),
        (FARE, {"has_cabin_bag": False}),
        (FARE, {"bag_fee": None}),
        (RENTAL, {"included_km": 600}),
        (RENTAL, {"has_damage_waiver": False}),
        (RENTAL, {"fuel_policy": "prepaid"}),
        (RENTAL, {"free_cancellation_until": None}),
    ],
)
def test_cheaper_offer_on_worse_terms_is_not_a_drop(payload, change):
    assert not is_price_drop(build_offer(400, payload), build_offer(300, replace(payload, **change)))


def test_cheaper_offer_for_another_item_is_not_a_drop():
    assert not is_price_drop(build_offer(400), build_offer(300, item_id="other"))


def test_comparison_is_with_the_paid_total_and_not_the_listed_price():
    assert find_price_drop(build_offer(400), Decimal(350), [build_offer(345)]) is None


def test_cheapest_equivalent_offer_is_chosen():
    offers = [build_offer(380), build_offer(200, replace(ROOM, room_id="single")), build_offer(350)]

    assert find_price_drop(build_offer(400), Decimal(400), offers).price == 350


@pytest.mark.parametrize(("yen_price", "expected"), [(59_900, False), (58_400, True)])
def test_threshold_is_in_the_currency_of_the_user(yen_price, expected):
    booked_offer = build_offer(400, charge_price=Decimal(60_000), charge_currency="JPY")

    assert is_price_drop(booked_offer, build_offer(yen_price, currency="JPY")) is expected
