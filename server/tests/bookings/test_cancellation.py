from decimal import Decimal

import pytest

from dev.bookings.provider import NOTICE_KEY
from tests.pushes import deliver_pushes


def post_notice(client, booking, refund_amount="20", provider_code="aerobook", key=NOTICE_KEY):
    return client.post(
        f"/providers/{provider_code}/cancellations",
        json={"bookingId": booking["id"], "refundAmount": refund_amount},
        headers={"Authorization": f"Bearer {key}"} if key else {},
    )


def list_refunds(adapters):
    return [payment.refund_amount for payment in adapters.payment_processor.list_payments()]


@pytest.fixture
def booking(customer, worker):
    return customer.complete_booking(worker)


def test_notice_cancels_the_booking_and_its_segments(client, customer, booking):
    post_notice(client, booking)

    assert customer.reload_booking(booking)["status"] == "cancelled"
    assert {
        segment["isCancelled"] for segment in customer.get(f"/trips/{booking['tripId']}")["segments"]
    } == {True}


def test_repeated_notice_refunds_and_pushes_once(client, worker, adapters, booking):
    post_notice(client, booking, "20")
    post_notice(client, booking, "30")

    pushes = deliver_pushes(worker)

    assert [push.body for push in pushes if push.kind == "bookingCancelled"] == [
        f"Aerobook cancelled booking {booking['confirmationCode']}. $20.00 is going back to your card."
    ]
    assert list_refunds(adapters) == [Decimal(20)]


def test_booking_that_was_removed_from_its_trip_is_still_refunded(
    client, customer, worker, adapters, booking
):
    customer.delete(f"/bookings/{booking['id']}").raise_for_status()

    post_notice(client, booking)
    worker.run_queued_tasks()

    assert list_refunds(adapters) == [Decimal(20)]


def test_refund_survives_the_deletion_of_the_account(client, customer, worker, adapters, booking):
    post_notice(client, booking)

    customer.delete("/account")
    worker.run_queued_tasks()

    assert list_refunds(adapters) == [Decimal(20)]


def test_notice_needs_the_key_of_the_provider(client, customer, booking):
    session_token = customer.headers["Authorization"].removeprefix("Bearer ")

    responses = [post_notice(client, booking, key=key) for key in (None, "another-key", session_token)]

    assert [response.status_code for response in responses] == [401, 401, 401]


def test_provider_cannot_cancel_the_booking_of_another(client, booking):
    assert post_notice(client, booking, provider_code="maplewing").status_code == 404


def test_refund_cannot_exceed_the_charge(client, booking):
    assert post_notice(client, booking, "1000000").status_code == 422


def test_notice_for_a_pending_booking_must_be_repeated(client, customer):
    assert post_notice(client, customer.submit_booking()).status_code == 409
