from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from tests.bookings.factories import list_captures


def test_submitted_booking_is_pending_and_listed(customer):
    booking = customer.submit_booking()

    assert booking["status"] == "pending"
    assert customer.get("/bookings/pending") == [booking]


@pytest.mark.parametrize("price_factor", [1.95, 0.9])
def test_listed_price_is_refused_after_a_price_change(customer, price_factor):
    offer = customer.find_offer()
    customer.override_offer(offer, priceFactor=price_factor)
    request = customer.build_booking_request(offer, confirmedTotal=offer["chargePrice"])

    assert customer.post_booking(request).json()["code"] == "price_changed"


def test_quote_expires_after_five_minutes(customer, clock):
    request = customer.build_booking_request()
    clock.shift(timedelta(minutes=5))

    assert customer.post_booking(request).json()["code"] == "quote_expired"


def test_quote_expires_when_a_later_one_has_another_price(customer):
    offer = customer.find_offer()
    request = customer.build_booking_request(offer)
    customer.override_offer(offer, priceFactor=1.1)
    customer.post_quote(offer)

    assert customer.post_booking(request).json()["code"] == "quote_expired"


def test_hand_off_offer_cannot_be_paid_in_the_app(customer):
    request = customer.build_booking_request(customer.find_offer(provider_code="roamkite"))

    assert customer.post_booking(request).json()["code"] == "hand_off_only"


def test_international_flight_needs_a_passport(customer):
    customer.add_traveller(passportNo=None, passportExpiry=None)

    response = customer.post_booking(customer.build_booking_request())

    assert response.json()["fieldErrors"] == {
        "travellerIds.0": "Add a passport for Maya. International flights need one."
    }


def test_expired_card_is_refused(customer):
    customer.add_card(expYear=2020)

    assert list(customer.post_booking(customer.build_booking_request()).json()["fieldErrors"]) == ["cardId"]


@pytest.mark.parametrize("phone", ["617 555 0142", "+1 617 555 0142\x00", "+1" + "2" * 50])
def test_invalid_phone_is_refused(customer, phone):
    request = customer.build_booking_request(contact={"email": "maya@example.com", "phone": phone})

    assert list(customer.post_booking(request).json()["fieldErrors"]) == ["contact.phone"]


def test_50_concurrent_submissions_with_one_key_make_one_booking_and_one_charge(customer, worker, context):
    request = customer.build_booking_request()

    with ThreadPoolExecutor(50) as executor:
        responses = list(executor.map(lambda _: customer.post_booking(request, "one-key"), range(50)))
    worker.run_queued_tasks()

    assert len({response.json()["id"] for response in responses}) == 1
    assert list_captures(context) == [(request["confirmedTotal"], "USD")]


def test_retry_after_the_quote_expired_returns_the_first_booking(customer, worker, context, clock):
    request = customer.build_booking_request()
    booking_id = customer.post_booking(request, "one-key").json()["id"]
    worker.run_queued_tasks()
    clock.shift(timedelta(minutes=10))

    retried = customer.post_booking(request, "one-key").json()
    worker.run_queued_tasks()

    assert (retried["id"], retried["status"], len(list_captures(context))) == (booking_id, "confirmed", 1)


def test_retry_with_a_new_quote_returns_the_first_booking(customer):
    bookings = [customer.post_booking(customer.build_booking_request(), "one-key").json() for _ in range(2)]

    assert bookings[0]["id"] == bookings[1]["id"]


def test_one_quote_makes_one_booking_under_two_keys(customer, worker):
    request = customer.build_booking_request()
    booking = customer.post_booking(request, "first").json()
    worker.run_queued_tasks()

    assert customer.post_booking(request, "second").json()["id"] == booking["id"]


def test_key_cannot_be_reused_for_another_offer(customer):
    customer.post_booking(customer.build_booking_request(), "one-key")
    request = customer.build_booking_request(customer.find_offer(provider_code="maplewing"))

    assert customer.post_booking(request, "one-key").status_code == 422


def test_item_cannot_be_booked_again_while_it_is_pending(customer):
    customer.submit_booking()

    assert customer.post_booking(customer.build_booking_request()).json()["code"] == "booking_in_progress"
