"""The provider API's routes for quotes, reservations, cards and payments."""

import uuid
from typing import Annotated

from fastapi import APIRouter, Depends, Header, HTTPException, Request

from dev.bookings.payments import CardEntry, FakePaymentProcessor
from farewing.bookings.quotes import get_booking_provider
from farewing.context import AppContext
from farewing.providers.bookings import (
    BookingProvider,
    ProviderQuote,
    ProviderQuoteRequest,
    Reservation,
    ReservationRequest,
)
from farewing.providers.payments import (
    AuthorizationRequest,
    CardSession,
    Payment,
    RefundRequest,
    TokenizedCard,
)


async def get_addressed_provider(request: Request, context: AppContext) -> BookingProvider:
    return get_booking_provider(context, request.path_params["provider_code"])


async def get_fake_processor(context: AppContext) -> FakePaymentProcessor:
    assert isinstance(context.adapters.payment_processor, FakePaymentProcessor)
    return context.adapters.payment_processor


async def require_idempotency_key(idempotency_key: Annotated[str, Header()]) -> None:
    """The fakes are idempotent by the id in the path, so they only check that the header is present."""


Provider = Annotated[BookingProvider, Depends(get_addressed_provider)]
Processor = Annotated[FakePaymentProcessor, Depends(get_fake_processor)]
IDEMPOTENT = [Depends(require_idempotency_key)]

reservations_router = APIRouter(tags=["reservations"])
payments_router = APIRouter(tags=["payments"])
# The app calls this one, so it needs no provider key.
card_entry_router = APIRouter()


@reservations_router.post("/quotes", responses={410: {"description": "The offer is no longer sold."}})
async def quote_offer(request: ProviderQuoteRequest, provider: Provider) -> ProviderQuote:
    """The current price of an offer, on the terms with which it was listed."""
    if quote := await provider.fetch_quote(request):
        return quote
    raise HTTPException(410)


@reservations_router.put("/reservations/{booking_id}", dependencies=IDEMPOTENT)
async def create_reservation(
    booking_id: uuid.UUID, request: ReservationRequest, provider: Provider
) -> Reservation:
    """Books an offer. A repeated request returns the current state of the first."""
    return await provider.create_reservation(booking_id, request)


@reservations_router.get("/reservations/{booking_id}")
async def get_reservation(booking_id: uuid.UUID, provider: Provider) -> Reservation:
    """Polled while the reservation is pending."""
    return await provider.fetch_reservation(booking_id)


@reservations_router.delete("/reservations/{booking_id}", status_code=204)
async def cancel_reservation(booking_id: uuid.UUID, provider: Provider) -> None:
    """Cancels an unpaid reservation. An unknown id is recorded as cancelled, and can no longer be booked."""
    await provider.cancel_reservation(booking_id)


@payments_router.post("/card-sessions")
async def create_card_session(request: Request, processor: Processor) -> CardSession:
    """Creates a one-time address that accepts a card from the app."""
    session = await processor.create_card_session()
    return CardSession(id=session.id, url=str(request.url.replace(path=f"/card-entry/{session.id}")))


@card_entry_router.post("/card-entry/{session_id}", status_code=204)
async def enter_card(session_id: str, entry: CardEntry, processor: Processor) -> None:
    if not processor.enter_card(session_id, entry):
        raise HTTPException(404)


@payments_router.get("/card-sessions/{session_id}/card", responses={404: {"description": "No card yet."}})
async def get_session_card(session_id: str, processor: Processor) -> TokenizedCard:
    """The card that the session received."""
    if card := await processor.find_card(session_id):
        return card
    raise HTTPException(404)


@payments_router.delete("/cards/{token}", status_code=204)
async def delete_card(token: str, processor: Processor) -> None:
    """Succeeds for an unknown token too. Existing payments can still be captured, voided and refunded."""
    await processor.delete_card(token)


@payments_router.post("/payments/{payment_id}/authorize", dependencies=IDEMPOTENT)
async def authorize_payment(
    payment_id: uuid.UUID, request: AuthorizationRequest, processor: Processor
) -> Payment:
    """Holds the amount on the card. A repeated request returns the payment's current state."""
    return await processor.authorize_payment(payment_id, request)


@payments_router.post("/payments/{payment_id}/capture", dependencies=IDEMPOTENT)
async def capture_payment(payment_id: uuid.UUID, processor: Processor) -> Payment:
    """Charges the authorized amount. A voided payment stays voided, and a refusal is `declined`."""
    return await processor.capture_payment(payment_id)


@payments_router.post("/payments/{payment_id}/void", dependencies=IDEMPOTENT)
async def void_payment(payment_id: uuid.UUID, processor: Processor) -> Payment:
    """Releases the hold. A captured payment stays captured, and an unknown id is recorded as voided."""
    return await processor.void_payment(payment_id)


@payments_router.post("/payments/{payment_id}/refund", dependencies=IDEMPOTENT)
async def refund_payment(payment_id: uuid.UUID, request: RefundRequest, processor: Processor) -> Payment:
    """Returns all or part of a captured payment, at most once."""
    await processor.refund_payment(payment_id, request)
    return processor.get_payment(payment_id)
