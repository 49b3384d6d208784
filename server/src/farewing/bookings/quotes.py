"""Asks a provider for an offer's current price. A booking can be made only from a stored quote."""

import asyncio
import uuid
from datetime import UTC, datetime, timedelta
from decimal import Decimal

import structlog
from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from farewing.auth.models import User
from farewing.auth.users import lock_user
from farewing.bookings.models import Checkout, StoredQuote
from farewing.bookings.price_accuracy import record_price_check
from farewing.bookings.price_watch import load_cheaper_offer
from farewing.bookings.requirements import build_requirements
from farewing.bookings.schemas import Contact, PriceBreakdown, Quote, QuoteRequest
from farewing.bookings.segments import build_item_key, build_segments
from farewing.context import Context
from farewing.currency.money import Rates, convert_amount, round_amount
from farewing.currency.service import get_rates
from farewing.errors import ConflictError, NotConfiguredError, UnavailableError
from farewing.payments.processor import get_payment_processor
from farewing.providers.bookings import BookingProvider, ProviderQuote, ProviderQuoteRequest
from farewing.providers.http import ProviderError
from farewing.rate_limit import RateLimit, enforce_rate_limit
from farewing.search.schemas import OfferSnapshot
from farewing.search.snapshots import OfferExpiredError, ReferencedOffer, capture_offer
from farewing.search.store import set_lease_duration

QUOTE_LIFETIME = timedelta(minutes=5)
# An expired quote is kept, so that a checkout that was left open can quote its offer again.
QUOTE_RETENTION = timedelta(days=1)
QUOTE_LIMIT = RateLimit("quotes", 60, timedelta(minutes=1))

logger = structlog.get_logger()


def get_booking_provider(context: Context, provider_code: str) -> BookingProvider:
    for provider in context.adapters.booking_providers:
        if provider.code == provider_code:
            return provider
    raise NotConfiguredError("This site can no longer be booked through Farewing.")


async def quote_offer(context: Context, user: User, request: QuoteRequest) -> Quote:
    if request.quote_id:
        offer = await asyncio.to_thread(load_quoted_offer, context, user.id, request.quote_id)
    elif request.price_drop_booking_id:
        offer = await asyncio.to_thread(load_cheaper_offer, context, user.id, request.price_drop_booking_id)
    else:
        assert request.offer_id is not None
        offer = await capture_offer(context, request.offer_id, include_deals=True)
    return await create_quote(context, user, offer)


def require_quote(session: Session, user_id: uuid.UUID, quote_id: uuid.UUID) -> StoredQuote:
    quote = session.scalar(select(StoredQuote).filter_by(id=quote_id, user_id=user_id))
    if quote is None:
        raise OfferExpiredError
    return quote


def load_quoted_offer(context: Context, user_id: uuid.UUID, quote_id: uuid.UUID) -> ReferencedOffer:
    with context.database() as session:
        return ReferencedOffer.model_validate(require_quote(session, user_id, quote_id).offer)


def is_outdated(snapshot: OfferSnapshot, now: datetime) -> bool:
    """Return whether the travel has begun, or the free cancellation that the offer shows has ended."""
    segment = build_segments(snapshot)[0]
    # A room is still sold after the check-in time.
    last_sale_at = segment.start_at + timedelta(hours=12 if segment.kind == "hotel" else 0)
    return now >= min(last_sale_at, segment.free_cancellation_until or last_sale_at)


async def create_quote(context: Context, user: User, offer: ReferencedOffer) -> Quote:
    """Quote `offer`, which may be of any age."""
    await enforce_rate_limit(context, QUOTE_LIMIT, user.id)
    snapshot = offer.snapshot
    if is_outdated(snapshot, datetime.now(UTC)):
        raise OfferExpiredError
    provider_quote = await fetch_provider_quote(context, offer)
    quoted_total = build_breakdown(provider_quote).total if provider_quote else None
    await asyncio.to_thread(record_price_check, context, snapshot.offer, quoted_total)
    if quoted_total != snapshot.offer.charge_price:
        # The user's next search must not reuse the results that listed this price.
        await set_lease_duration(context, snapshot.query, timedelta(0))
    if provider_quote is None:
        raise ConflictError(f"{snapshot.provider_name} no longer sells this offer.", code="offer_sold_out")
    if provider_quote.hand_off_url is None:
        # Raises before the user fills in a checkout that cannot be paid.
        get_payment_processor(context)
    return await asyncio.to_thread(save_quote, context, user, offer, provider_quote, await get_rates(context))


async def fetch_provider_quote(context: Context, offer: ReferencedOffer) -> ProviderQuote | None:
    listed_offer = offer.snapshot.offer
    provider = get_booking_provider(context, listed_offer.provider_code)
    request = ProviderQuoteRequest(reference=offer.provider_reference, query=offer.snapshot.query)
    try:
        quote = await provider.fetch_quote(request)
        if quote and quote.currency != listed_offer.charge_currency:
            raise ProviderError(f"ProviderQuote.currency must be {listed_offer.charge_currency}")
        if quote and not (quote.hand_off_url or listed_offer.bookable_in_app):
            raise ProviderError("ProviderQuote.handOffUrl is required when bookableInApp is false")
    except ProviderError as error:
        logger.warning("quote_failed", provider=provider.code, reason=str(error))
        message = f"{offer.snapshot.provider_name} didn't confirm the price. Please try again."
        raise UnavailableError(message) from error
    return quote


def build_breakdown(quote: ProviderQuote) -> PriceBreakdown:
    def round_to_minor_unit(amount: Decimal) -> Decimal:
        return round_amount(amount, quote.currency)

    card_amount = round_to_minor_unit(quote.price)
    property_fee = round_to_minor_unit(quote.property_fee)
    taxes = None if quote.taxes is None else round_to_minor_unit(quote.taxes)
    bag_fee = None if quote.bag_fee is None else round_to_minor_unit(quote.bag_fee)
    return PriceBreakdown(
        currency=quote.currency,
        base_price=card_amount - (taxes or 0) - (bag_fee or 0),
        taxes=taxes,
        bag_fee=bag_fee,
        card_amount=card_amount,
        property_fee=property_fee,
        total=card_amount + property_fee,
    )


def save_quote(
    context: Context, user: User, offer: ReferencedOffer, provider_quote: ProviderQuote, rates: Rates
) -> Quote:
    now = datetime.now(UTC)
    snapshot = offer.snapshot
    price = build_breakdown(provider_quote)
    is_paid_in_app = snapshot.offer.bookable_in_app and context.adapters.payment_processor is not None
    stored_quote = StoredQuote(
        id=uuid.uuid4(),
        user_id=user.id,
        offer_id=snapshot.offer.id,
        offer=offer.model_dump(mode="json", include=set(ReferencedOffer.model_fields)),
        price=price.model_dump(mode="json"),
        expires_at=now + QUOTE_LIFETIME,
    )
    with context.database.begin() as session:
        lock_user(session, user.id)
        # A new price ends the user's earlier quotes for the offer.
        session.execute(
            update(StoredQuote)
            .filter_by(user_id=user.id, offer_id=stored_quote.offer_id)
            .where(StoredQuote.price != stored_quote.price)
            .values(expires_at=now)
        )
        session.add(stored_quote)
        return Quote(
            id=stored_quote.id,
            snapshot=snapshot,
            price=price,
            converted_total=convert_amount(price.total, price.currency, snapshot.offer.currency, rates),
            hand_off_url=None if is_paid_in_app else provider_quote.hand_off_url,
            requirements=build_requirements(snapshot),
            contact=find_latest_contact(session, user),
            existing_booking_id=find_existing_booking_id(session, user.id, snapshot),
            expires_at=stored_quote.expires_at,
        )


def find_latest_contact(session: Session, user: User) -> Contact | None:
    statement = select(Checkout.contact).filter_by(user_id=user.id).order_by(Checkout.created_at.desc())
    if contact := session.scalar(statement.limit(1)):
        return Contact.model_validate(contact)
    return Contact.model_construct(email=user.email) if user.email else None


def find_existing_booking_id(
    session: Session, user_id: uuid.UUID, snapshot: OfferSnapshot
) -> uuid.UUID | None:
    return session.scalar(
        select(Checkout.id)
        .filter_by(user_id=user_id, item_key=build_item_key(snapshot))
        .where(Checkout.status.in_(["pending", "confirmed"]))
        .order_by(Checkout.created_at.desc())
    )


def delete_old_quotes(context: Context) -> None:
    oldest_expiry = datetime.now(UTC) - QUOTE_RETENTION
    with context.database.begin() as session:
        session.execute(delete(StoredQuote).where(StoredQuote.expires_at < oldest_expiry))
