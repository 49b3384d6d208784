"""Runs a checkout: authorize the card, reserve with the provider, then capture.

Every outside call is idempotent by the checkout's id, and its result is stored before the next call. A step
whose outcome is unknown, after a timeout or a crash, is therefore simply repeated.
"""

import asyncio
import uuid
from collections.abc import Awaitable, Callable
from datetime import UTC, datetime

import structlog
from sqlalchemy import select

from farewing.bookings.models import Checkout, CheckoutStep
from farewing.bookings.quotes import get_booking_provider
from farewing.bookings.reversal import build_reversal, reverse_checkout
from farewing.bookings.schemas import FailureReason
from farewing.bookings.transitions import (
    advance_checkout,
    claim_checkout,
    confirm_checkout,
    fail_checkout,
    has_timed_out,
    is_overdue,
    postpone_checkout,
)
from farewing.context import Context
from farewing.encryption import decrypt_text
from farewing.errors import NotConfiguredError
from farewing.payments.models import PaymentCard
from farewing.payments.processor import get_payment_processor
from farewing.providers.bookings import Reservation, ReservationRequest
from farewing.providers.http import ProviderError
from farewing.providers.payments import AuthorizationRequest

PROCESS_TASK_NAME = "bookings.process_checkout"

logger = structlog.get_logger()


async def process_checkout(context: Context, checkout_id: str) -> None:
    while checkout := await asyncio.to_thread(claim_checkout, context, uuid.UUID(checkout_id)):
        assert checkout.step is not None
        if has_timed_out(checkout):
            await asyncio.to_thread(fail_checkout, context, checkout, "timedOut")
            continue
        try:
            await STEP_FUNCTIONS[checkout.step](context, checkout)
        except (ProviderError, NotConfiguredError) as error:
            logger.warning(
                "checkout_step_failed", booking_id=checkout_id, step=checkout.step, reason=str(error)
            )
            await asyncio.to_thread(postpone_checkout, context, checkout)


def queue_due_checkouts(context: Context) -> None:
    with context.database() as session:
        checkout_ids = session.scalars(select(Checkout.id).where(Checkout.due_at <= datetime.now(UTC))).all()
    for checkout_id in checkout_ids:
        context.adapters.task_queue.enqueue_task(PROCESS_TASK_NAME, str(checkout_id))


def load_card_token(context: Context, checkout: Checkout) -> str:
    with context.database() as session:
        return session.get_one(PaymentCard, checkout.card_id).processor_token


async def authorize_payment(context: Context, checkout: Checkout) -> None:
    price = checkout.read_price()
    request = AuthorizationRequest(
        card_token=await asyncio.to_thread(load_card_token, context, checkout),
        amount=price.card_amount,
        currency=price.currency,
        provider_code=checkout.provider_code,
    )
    payment = await get_payment_processor(context).authorize_payment(checkout.id, request)
    if payment.state == "authorized":
        await asyncio.to_thread(advance_checkout, context, checkout, "reserve")
    else:
        await asyncio.to_thread(fail_checkout, context, checkout, "cardDeclined")


async def create_reservation(context: Context, checkout: Checkout) -> None:
    assert checkout.encrypted_reservation is not None
    request = ReservationRequest.model_validate_json(
        decrypt_text(context.settings, checkout.encrypted_reservation)
    )
    provider = get_booking_provider(context, checkout.provider_code)
    reservation = await provider.create_reservation(checkout.id, request)
    await asyncio.to_thread(record_reservation, context, checkout, reservation)


async def poll_reservation(context: Context, checkout: Checkout) -> None:
    reservation = await get_booking_provider(context, checkout.provider_code).fetch_reservation(checkout.id)
    await asyncio.to_thread(record_reservation, context, checkout, reservation)


def record_reservation(context: Context, checkout: Checkout, reservation: Reservation) -> None:
    if has_timed_out(checkout):
        fail_checkout(context, checkout, "timedOut")
    elif reservation.state == "confirmed":
        advance_checkout(context, checkout, "capture", reservation.confirmation_code)
    elif reservation.state != "pending":
        fail_checkout(context, checkout, "providerDeclined")
    elif checkout.step == "reserve":
        advance_checkout(context, checkout, "poll")
    else:
        postpone_checkout(context, checkout)


async def capture_payment(context: Context, checkout: Checkout) -> None:
    processor = get_payment_processor(context)
    failure_reason: FailureReason
    if is_overdue(checkout):
        # The response tells whether an earlier attempt, whose own response was lost, captured the payment.
        payment, failure_reason = await processor.void_payment(checkout.id), "timedOut"
    else:
        payment, failure_reason = await processor.capture_payment(checkout.id), "captureRefused"
    if payment.state == "captured":
        await asyncio.to_thread(confirm_checkout, context, checkout)
    elif payment.state == "authorized":
        raise ProviderError("Payment.state is still authorized, so the capture may yet succeed")
    else:
        await asyncio.to_thread(fail_checkout, context, checkout, failure_reason)


async def run_reversal(context: Context, checkout: Checkout) -> None:
    await reverse_checkout(context, build_reversal(checkout))
    await asyncio.to_thread(advance_checkout, context, checkout, None)


STEP_FUNCTIONS: dict[CheckoutStep, Callable[[Context, Checkout], Awaitable[None]]] = {
    "authorize": authorize_payment,
    "reserve": create_reservation,
    "poll": poll_reservation,
    "capture": capture_payment,
    "release": run_reversal,
    "refund": run_reversal,
}
