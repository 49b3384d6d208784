from datetime import timedelta
from decimal import Decimal
from itertools import pairwise

import pytest

from dev.bookings.payments import CAPTURE_REFUSED_CARD_NUMBER, DECLINED_CARD_NUMBER
from farewing.providers.payments import Payment
from tests.bookings.factories import (
    build_local_search,
    get_future_date,
    get_reservation_state,
    list_captures,
    list_payment_states,
    run_due_checkouts,
)
from tests.pushes import deliver_pushes


def get_outcome(booking):
    return booking["status"], booking["failureReason"]


def list_segments(customer, booking):
    return customer.get(f"/trips/{booking['tripId']}")["segments"]


def test_confirmed_booking_is_charged_in_the_currency_of_the_provider(customer, worker, context):
    offer = customer.find_offer(provider_code="maplewing")

    booking = customer.complete_booking(worker, offer)

    assert booking["status"] == "confirmed"
    assert list_captures(context) == [(offer["chargePrice"], "CAD")]


def test_confirmed_booking_is_pushed(customer, worker):
    customer.submit_booking()

    assert [push.title for push in deliver_pushes(worker)] == ["Your flight to Dublin is booked"]


def test_confirmation_push_names_the_booking_reference(customer, worker):
    customer.submit_booking()

    [push] = deliver_pushes(worker)

    assert " booking reference is " in push.body


@pytest.mark.parametrize(("kind", "provider_code"), [("hotel", "staywell"), ("car", "drivano")])
def test_confirmed_booking_joins_a_trip(customer, worker, kind, provider_code):
    booking = customer.complete_booking(worker, customer.find_offer(build_local_search(kind), provider_code))

    assert [segment["kind"] for segment in list_segments(customer, booking)] == [kind]


def test_every_flight_of_six_legs_joins_the_trip(customer, worker):
    routes = pairwise(["BOS", "ORD", "DEN", "SFO", "SEA", "ATL", "BOS"])
    legs = [
        {"origin": origin, "destination": destination, "date": get_future_date(40 + 3 * index)}
        for index, (origin, destination) in enumerate(routes)
    ]

    booking = customer.complete_booking(worker, customer.find_offer({"kind": "flight", "legs": legs}))

    departures = [flight["departureAt"] for leg in booking["snapshot"]["legs"] for flight in leg["flights"]]
    assert len(departures) >= 6
    assert len(list_segments(customer, booking)) == len(departures)


def test_property_fee_is_not_charged_to_the_card(customer, worker, context):
    offers = customer.list_offers(build_local_search("hotel"))
    offer = next(offer for offer in offers if Decimal(offer["payload"]["chargePropertyFee"]))

    customer.complete_booking(worker, offer)

    expected_amount = Decimal(offer["chargePrice"]) - Decimal(offer["payload"]["chargePropertyFee"])
    assert list_captures(context) == [(str(expected_amount), "USD")]


def test_declined_card_fails_without_a_trip(customer, worker):
    customer.add_card(number=DECLINED_CARD_NUMBER)

    booking = customer.complete_booking(worker)

    assert (*get_outcome(booking), booking["tripId"]) == ("failed", "cardDeclined", None)


def test_provider_decline_voids_the_payment(customer, worker, context):
    offer = customer.find_offer()
    customer.override_offer(offer, isDeclined=True)

    booking = customer.complete_booking(worker, offer)

    assert get_outcome(booking) == ("failed", "providerDeclined")
    assert list_payment_states(context) == ["voided"]


def test_refused_capture_cancels_the_reservation(customer, worker, context):
    customer.add_card(number=CAPTURE_REFUSED_CARD_NUMBER)

    booking = customer.complete_booking(worker)

    assert (*get_outcome(booking), booking["confirmationCode"]) == ("failed", "captureRefused", None)
    assert get_reservation_state(context, booking) == "cancelled"


def test_capture_that_is_still_in_progress_is_not_a_refusal(customer, worker, adapters, monkeypatch):
    async def start_capture(payment_id):
        return Payment(state="authorized")

    monkeypatch.setattr(adapters.payment_processor, "capture_payment", start_capture)

    assert customer.complete_booking(worker)["status"] == "pending"


def test_reservation_that_is_confirmed_within_the_timeout_is_captured(customer, worker, clock):
    offer = customer.find_offer()
    customer.override_offer(offer, responseDelaySeconds=60)
    booking = customer.complete_booking(worker, offer)
    assert booking["status"] == "pending"

    clock.shift(timedelta(seconds=61))
    run_due_checkouts(worker)

    assert customer.reload_booking(booking)["status"] == "confirmed"


def test_reservation_that_is_confirmed_after_the_timeout_is_cancelled(customer, worker, context, clock):
    offer = customer.find_offer()
    customer.override_offer(offer, responseDelaySeconds=125)
    booking = customer.complete_booking(worker, offer)
    clock.shift(timedelta(seconds=126))
    assert get_reservation_state(context, booking) == "confirmed"

    run_due_checkouts(worker)

    assert get_outcome(customer.reload_booking(booking)) == ("failed", "timedOut")
    assert (get_reservation_state(context, booking), list_payment_states(context)) == (
        "cancelled",
        ["voided"],
    )


def test_booking_times_out_when_no_worker_runs(customer, clock):
    booking = customer.submit_booking()

    clock.shift(timedelta(seconds=120))

    assert get_outcome(customer.reload_booking(booking)) == ("failed", "timedOut")


def test_booking_whose_task_was_lost_is_still_processed(customer, worker, adapters):
    booking = customer.submit_booking()
    adapters.task_queue.queued_calls.clear()

    run_due_checkouts(worker)

    assert customer.reload_booking(booking)["status"] == "confirmed"


def test_removing_the_traveller_does_not_affect_a_pending_booking(customer, worker):
    traveller_id = customer.add_traveller()
    booking = customer.submit_booking()

    customer.delete(f"/travellers/{traveller_id}")
    worker.run_queued_tasks()

    assert customer.reload_booking(booking)["status"] == "confirmed"


@pytest.mark.parametrize(
    ("method_name", "expected_states"),
    [("authorize_payment", ("voided", "cancelled")), ("capture_payment", ("captured", "confirmed"))],
)
def test_account_deletion_during_a_call_keeps_payment_and_reservation_consistent(
    customer, worker, context, monkeypatch, method_name, expected_states
):
    processor = context.adapters.payment_processor
    method = getattr(processor, method_name)

    async def call_and_delete_account(*arguments):
        payment = await method(*arguments)
        customer.delete("/account").raise_for_status()
        return payment

    monkeypatch.setattr(processor, method_name, call_and_delete_account)
    booking = customer.submit_booking()

    worker.run_queued_tasks()

    assert (*list_payment_states(context), get_reservation_state(context, booking)) == expected_states


def test_account_deletion_cancels_a_pending_reservation(customer, worker, context):
    offer = customer.find_offer()
    customer.override_offer(offer, responseDelaySeconds=60)
    booking = customer.complete_booking(worker, offer)

    customer.delete("/account")
    worker.run_queued_tasks()

    assert (get_reservation_state(context, booking), list_payment_states(context)) == (
        "cancelled",
        ["voided"],
    )
