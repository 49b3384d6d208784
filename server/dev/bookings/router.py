"""The `/dev` controls for quotes, bookings and price watches."""

import uuid

from fastapi import APIRouter
from sqlalchemy import select

from dev.bookings.payments import PaymentRecord
from dev.bookings.provider import FakeBookingProvider, OfferOverride
from dev.bookings.provider_api import Processor, card_entry_router
from farewing.bookings.cancellation import apply_cancellation
from farewing.bookings.messages import describe_item
from farewing.bookings.models import Checkout, StoredQuote
from farewing.bookings.price_watch import check_price_watch
from farewing.bookings.quotes import get_booking_provider
from farewing.bookings.schemas import CancellationNotice
from farewing.context import AppContext
from farewing.providers.bookings import ProviderQuoteRequest
from farewing.schemas import ApiModel
from farewing.search.schemas import OfferSnapshot
from farewing.search.snapshots import OfferId, ReferencedOffer, capture_offer

MAX_OPTION_COUNT = 20

router = APIRouter()
router.include_router(card_entry_router)


class OfferOverrideRequest(OfferOverride):
    offer_id: OfferId


class BookingSelection(ApiModel):
    booking_id: uuid.UUID


class Option(ApiModel):
    id: str
    label: str


def build_option(option_id: object, snapshot: OfferSnapshot) -> Option:
    return Option(id=str(option_id), label=f"{snapshot.provider_name}: {describe_item(snapshot)}")


@router.get("/quoted-offers")
def list_quoted_offers(context: AppContext) -> list[Option]:
    statement = select(StoredQuote.offer).order_by(StoredQuote.expires_at.desc()).limit(MAX_OPTION_COUNT)
    with context.database() as session:
        snapshots = [ReferencedOffer.model_validate(offer).snapshot for offer in session.scalars(statement)]
    snapshots_by_id = {snapshot.offer.id: snapshot for snapshot in snapshots}
    return [build_option(offer_id, snapshot) for offer_id, snapshot in snapshots_by_id.items()]


@router.post("/offer-overrides", status_code=204)
async def override_offer(request: OfferOverrideRequest, context: AppContext) -> None:
    offer = await capture_offer(context, request.offer_id, include_deals=True)
    provider = get_booking_provider(context, offer.snapshot.offer.provider_code)
    assert isinstance(provider, FakeBookingProvider)
    quote_request = ProviderQuoteRequest(reference=offer.provider_reference, query=offer.snapshot.query)
    provider.override_offer(quote_request, request)


@router.get("/bookings")
def list_confirmed_bookings(context: AppContext) -> list[Option]:
    statement = select(Checkout).filter_by(status="confirmed").order_by(Checkout.created_at.desc())
    with context.database() as session:
        checkouts = session.scalars(statement.limit(MAX_OPTION_COUNT))
        return [build_option(checkout.id, checkout.read_snapshot()) for checkout in checkouts]


@router.get("/payments/{booking_id}")
def get_payment(booking_id: uuid.UUID, processor: Processor) -> PaymentRecord:
    return processor.get_payment(booking_id)


@router.post("/bookings/cancellations", status_code=204)
def cancel_booking(selection: BookingSelection, context: AppContext) -> None:
    """Act as the provider, and cancel with a full refund."""
    with context.database() as session:
        checkout = session.get_one(Checkout, selection.booking_id)
    notice = CancellationNotice(booking_id=checkout.id, refund_amount=checkout.read_price().card_amount)
    apply_cancellation(context, checkout.provider_code, notice)


@router.post("/bookings/price-checks", status_code=204)
async def run_price_check(selection: BookingSelection, context: AppContext) -> None:
    """Run the daily check of a booking's price watch now."""
    await check_price_watch(context, str(selection.booking_id))
