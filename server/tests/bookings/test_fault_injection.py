"""Injects faults around every outside call, and delivers the task again until the checkout has finished."""

import random
from collections import defaultdict
from contextlib import suppress
from datetime import timedelta

import pytest

from dev.bookings.payments import APPROVED_CARD_NUMBER, CAPTURE_REFUSED_CARD_NUMBER, DECLINED_CARD_NUMBER
from farewing.bookings.models import Checkout
from farewing.bookings.processing import PROCESS_TASK_NAME, process_checkout
from farewing.bookings.quotes import get_booking_provider
from farewing.providers.http import ProviderError
from tests.bookings.factories import (
    build_local_search,
    get_reservation_state,
    list_captures,
    list_payment_states,
)

PROCESSOR_METHODS = ["authorize_payment", "capture_payment", "void_payment"]
PROVIDER_METHODS = ["create_reservation", "fetch_reservation", "cancel_reservation"]
METHODS = PROCESSOR_METHODS + PROVIDER_METHODS
# A stalled worker outlasts its lease, so that a second worker runs the same checkout in the meantime.
FAULTS = [
    (kind, phase)
    for kind in ("crash", "timeout", "short stall", "long stall")
    for phase in ("before", "after")
]
STALL_SECONDS = {"short stall": 25, "long stall": 130}
MAX_DELIVERY_COUNT = 200
RUNS_PER_SEED = 10


class WorkerCrashError(Exception):
    pass


class FaultyEnvironment:
    def __init__(self, customer, worker, clock):
        self.customer, self.worker, self.clock = customer, worker, clock
        self.faults = defaultdict(list)
        self.expected_captures = []
        self.offer = customer.find_offer(build_local_search("car"), "drivano")
        for name in PROCESSOR_METHODS:
            self._wrap_method(worker.context.adapters.payment_processor, name)
        for name in PROVIDER_METHODS:
            self._wrap_method(get_booking_provider(worker.context, "drivano"), name)

    def _wrap_method(self, adapter, name):
        method = getattr(adapter, name)

        async def call_with_fault(checkout_id, *arguments):
            kind, phase = self.faults[name].pop() if self.faults[name] else (None, None)
            if phase == "before":
                await self._inject_fault(kind, checkout_id)
            result = await method(checkout_id, *arguments)
            if phase == "after":
                await self._inject_fault(kind, checkout_id)
            return result

        setattr(adapter, name, call_with_fault)

    async def _inject_fault(self, kind, checkout_id):
        if kind == "crash":
            raise WorkerCrashError
        if kind == "timeout":
            self.clock.shift(timedelta(seconds=15))
            raise ProviderError("POST failed with TimeoutError")
        self.clock.shift(timedelta(seconds=STALL_SECONDS[kind]))
        await process_checkout(self.worker.context, str(checkout_id))

    def run_checkout(self, card_id, override, get_delay_seconds):
        self.customer.override_offer(self.offer, **override)
        booking = self.customer.submit_booking(self.offer, cardId=card_id)
        final_statuses = set()
        for _ in range(MAX_DELIVERY_COUNT):
            with suppress(WorkerCrashError):
                self.worker.run_task(PROCESS_TASK_NAME, booking["id"])
            self.clock.shift(timedelta(seconds=get_delay_seconds()))
            booking = self.customer.reload_booking(booking)
            final_statuses |= {booking["status"]} - {"pending"}
            with self.worker.context.database() as session:
                if session.get_one(Checkout, booking["id"]).step is None:
                    assert final_statuses == {booking["status"]}
                    return booking
        raise AssertionError(f"Checkout did not finish in {MAX_DELIVERY_COUNT} deliveries")

    def assert_consistent(self, booking):
        context = self.worker.context
        outcome = (booking["status"], get_reservation_state(context, booking), booking["tripId"] is not None)
        assert outcome in [("confirmed", "confirmed", True), ("failed", "cancelled", False)]
        if booking["status"] == "confirmed":
            self.expected_captures.append((self.offer["chargePrice"], "USD"))
        assert list_captures(context) == self.expected_captures
        assert "authorized" not in list_payment_states(context)


@pytest.fixture
def environment(customer, worker, clock):
    return FaultyEnvironment(customer, worker, clock)


@pytest.mark.parametrize("method_name", METHODS)
def test_each_fault_at_each_call_ends_consistently(environment, customer, method_name):
    is_reversal = method_name in ("void_payment", "cancel_reservation")
    card_id = customer.add_card(number=CAPTURE_REFUSED_CARD_NUMBER if is_reversal else APPROVED_CARD_NUMBER)
    override = {"responseDelaySeconds": 30 if method_name == "fetch_reservation" else 0}
    for fault in FAULTS:
        environment.faults[method_name] = [fault]

        booking = environment.run_checkout(card_id, override, lambda: 21)

        assert environment.faults[method_name] == []
        environment.assert_consistent(booking)


@pytest.mark.parametrize("seed", range(5))
def test_random_faults_end_with_one_capture_or_none(environment, customer, seed):
    generator = random.Random(seed)
    numbers = [APPROVED_CARD_NUMBER, DECLINED_CARD_NUMBER, CAPTURE_REFUSED_CARD_NUMBER]
    card_ids = [customer.add_card(number=number) for number in numbers]
    for _ in range(RUNS_PER_SEED):
        for name in METHODS:
            environment.faults[name] = generator.choices(FAULTS, k=generator.choice([0, 0, 1, 1, 3]))
        override = {
            "isDeclined": generator.random() < 0.1,
            "responseDelaySeconds": generator.choice([0, 0, 0, 30, 150]),
        }
        card_id = generator.choices(card_ids, weights=[8, 1, 1])[0]

        booking = environment.run_checkout(card_id, override, lambda: generator.choice([0, 21, 21, 21, 60]))

        environment.assert_consistent(booking)


def test_capture_whose_response_was_lost_is_confirmed_after_the_timeout(environment, customer):
    environment.faults["capture_payment"] = [("crash", "after")]

    booking = environment.run_checkout(customer.add_card(), {}, lambda: 300)

    assert booking["status"] == "confirmed"
