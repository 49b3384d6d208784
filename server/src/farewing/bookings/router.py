import uuid
from typing import Annotated

from fastapi import APIRouter, Depends, Header, Path

from farewing.auth.dependencies import BearerCredentials, CurrentUser
from farewing.bookings import queries
from farewing.bookings.cancellation import apply_cancellation
from farewing.bookings.price_accuracy import get_price_accuracy
from farewing.bookings.quotes import quote_offer
from farewing.bookings.schemas import (
    BookingRequest,
    CancellationNotice,
    InAppBooking,
    PriceAccuracy,
    Quote,
    QuoteRequest,
)
from farewing.bookings.submission import submit_booking
from farewing.context import AppContext
from farewing.errors import UnauthorizedError

BookingId = Annotated[uuid.UUID, Path(alias="bookingId")]
ProviderCode = Annotated[str, Path(alias="providerCode")]
IdempotencyKey = Annotated[str, Header(alias="Idempotency-Key", pattern=r"^[!-~]{1,200}$")]

router = APIRouter(tags=["bookings"])


async def require_provider_key(
    provider_code: ProviderCode, context: AppContext, credentials: BearerCredentials
) -> None:
    if credentials is None or not any(
        provider.code == provider_code and provider.is_valid_key(credentials.credentials)
        for provider in context.adapters.booking_providers
    ):
        raise UnauthorizedError("The bearer token is not the key of this provider.")


@router.post("/bookings/quote")
async def create_quote(request: QuoteRequest, context: AppContext, user: CurrentUser) -> Quote:
    """Answers 404 `offer_expired` or 409 `offer_sold_out` when the offer can no longer be booked."""
    return await quote_offer(context, user, request)


@router.post("/bookings")
def create_booking(
    request: BookingRequest, idempotency_key: IdempotencyKey, context: AppContext, user: CurrentUser
) -> InAppBooking:
    """Returns a pending booking. A repeated request returns the same booking in its current state."""
    booking_id = submit_booking(context, user.id, idempotency_key, request)
    return queries.load_booking(context, user.id, booking_id)


@router.get("/bookings/pending")
def list_pending_bookings(context: AppContext, user: CurrentUser) -> list[InAppBooking]:
    return queries.list_pending_bookings(context, user.id)


@router.get("/bookings/{bookingId}")
def get_booking(booking_id: BookingId, context: AppContext, user: CurrentUser) -> InAppBooking:
    return queries.load_booking(context, user.id, booking_id)


@router.get("/providers/price-accuracy")
async def list_price_accuracy(context: AppContext) -> list[PriceAccuracy]:
    """Omits a provider with too few quoted offers in the last 30 days."""
    return await get_price_accuracy(context)


@router.post(
    "/providers/{providerCode}/cancellations", status_code=204, dependencies=[Depends(require_provider_key)]
)
def receive_cancellation(
    provider_code: ProviderCode, notice: CancellationNotice, context: AppContext
) -> None:
    """For providers. The bearer token is the provider's key."""
    apply_cancellation(context, provider_code, notice)
