"""Undoes a checkout at the processor and the provider, also after its account has been deleted."""

import uuid
from decimal import Decimal

from pydantic import BaseModel
from sqlalchemy import select
from sqlalchemy.orm import Session

from farewing.accounts.external_cleanup import ExternalCleanup
from farewing.bookings.models import Checkout
from farewing.bookings.quotes import get_booking_provider
from farewing.context import Context
from farewing.payments.processor import get_payment_processor
from farewing.providers.http import ProviderError
from farewing.providers.payments import RefundRequest


class Reversal(BaseModel):
    checkout_id: uuid.UUID
    provider_code: str
    # Set when the provider has cancelled a confirmed booking.
    refund_amount: Decimal | None


def build_reversal(checkout: Checkout) -> Reversal:
    return Reversal(
        checkout_id=checkout.id, provider_code=checkout.provider_code, refund_amount=checkout.refund_amount
    )


async def reverse_checkout(context: Context, reversal: Reversal) -> None:
    processor = get_payment_processor(context)
    if reversal.refund_amount:
        await processor.refund_payment(reversal.checkout_id, RefundRequest(amount=reversal.refund_amount))
        return
    payment = await processor.void_payment(reversal.checkout_id)
    if payment.state == "authorized":
        raise ProviderError("Payment.state is still authorized after the void")
    # An account can be deleted just after the capture. The traveller then keeps what they paid for.
    if payment.state != "captured":
        await get_booking_provider(context, reversal.provider_code).cancel_reservation(reversal.checkout_id)


def list_unfinished_checkouts(session: Session, user_id: uuid.UUID) -> list[str]:
    statement = select(Checkout).where(Checkout.user_id == user_id, Checkout.step.is_not(None))
    return [build_reversal(checkout).model_dump_json() for checkout in session.scalars(statement)]


async def reverse_unfinished_checkout(context: Context, reversal_json: str) -> None:
    await reverse_checkout(context, Reversal.model_validate_json(reversal_json))


CHECKOUT_CLEANUP = ExternalCleanup("checkout", list_unfinished_checkouts, reverse_unfinished_checkout)
