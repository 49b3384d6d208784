"""The production adapters against the fake provider API, and the data that a booking stores and logs."""

import logging

import httpx2
import pytest

from dev.bookings.payments import APPROVED_CARD_NUMBER, CAPTURE_REFUSED_CARD_NUMBER
from dev.provider_api import PROVIDER_KEY
from farewing.models import load_metadata
from farewing.providers.bookings import HttpBookingProvider
from farewing.providers.payments import HttpPaymentProcessor
from farewing.settings import OfferProviderEndpoint, ProviderEndpoint
from tests.bookings.factories import Customer, build_card_entry, get_reservation_state, list_captures
from tests.sign_in import sign_in

PASSPORT_NO = "X98765432"


class HttpCustomer(Customer):
    def post_card(self, **overrides):
        card_session = self.post("/cards/sessions").json()
        httpx2.post(
            card_session["url"], json=build_card_entry(**overrides), trust_env=False
        ).raise_for_status()
        return self.post("/cards", {"sessionId": card_session["id"]})


@pytest.fixture
def http_adapters(provider_api_url):
    provider = OfferProviderEndpoint(
        code="aerobook",
        name="Aerobook",
        kinds={"flight"},
        url=f"{provider_api_url}/aerobook",
        key=PROVIDER_KEY,
    )
    processor = ProviderEndpoint(url=f"{provider_api_url}/payments", key=PROVIDER_KEY)
    return {
        "booking_providers": [HttpBookingProvider(provider)],
        "payment_processor": HttpPaymentProcessor(processor),
    }


@pytest.fixture
def customer(create_client, http_adapters):
    client = create_client(**http_adapters)
    return HttpCustomer(client, sign_in(client))


@pytest.fixture
def http_worker(create_worker, http_adapters):
    return create_worker(**http_adapters)


def test_booking_is_captured_once(customer, http_worker, context):
    booking = customer.complete_booking(http_worker)

    assert booking["status"] == "confirmed"
    assert list_captures(context) == [(booking["price"]["total"], "USD")]


def test_refused_capture_cancels_the_reservation(customer, http_worker, context):
    customer.add_card(number=CAPTURE_REFUSED_CARD_NUMBER)

    assert get_reservation_state(context, customer.complete_booking(http_worker)) == "cancelled"


def test_status_410_means_sold_out(customer, client):
    offer = customer.find_offer()
    Customer(client, {}).override_offer(offer, isSoldOut=True)

    assert customer.post_quote(offer).json()["code"] == "offer_sold_out"


def test_notice_with_the_configured_key_is_refunded(customer, http_worker, adapters):
    notice = {"bookingId": customer.complete_booking(http_worker)["id"], "refundAmount": "20"}

    customer.post("/providers/aerobook/cancellations", notice, {"Authorization": f"Bearer {PROVIDER_KEY}"})
    http_worker.run_queued_tasks()

    assert adapters.payment_processor.list_payments()[0].refund_amount == 20


def test_removed_card_is_deleted_at_the_processor(customer, http_worker, adapters):
    customer.delete(f"/cards/{customer.add_card()}")
    http_worker.run_queued_tasks()

    assert adapters.payment_processor.count_cards() == 0


def dump_database(context):
    with context.engine.connect() as connection:
        tables = load_metadata().sorted_tables
        return repr([tuple(row) for table in tables for row in connection.execute(table.select())])


def test_card_and_passport_numbers_are_in_no_log_row_or_response(
    customer, http_worker, context, capfd, caplog
):
    caplog.set_level(logging.DEBUG)
    customer.add_traveller(passportNo=PASSPORT_NO)
    booking = customer.submit_booking()
    pending_rows = dump_database(context)
    queued_calls = repr(context.adapters.task_queue.queued_calls)
    http_worker.run_queued_tasks()

    logs = "".join(capfd.readouterr()) + caplog.text
    text = (
        logs + pending_rows + dump_database(context) + queued_calls + repr(customer.reload_booking(booking))
    )

    assert "/bookings/quote" in logs
    assert "Maya Okafor" in pending_rows
    assert APPROVED_CARD_NUMBER not in text
    assert PASSPORT_NO not in text
