"""Quotes and reservations of the fictional travel sites."""

import hashlib
import time
import uuid
from datetime import timedelta
from decimal import Decimal

from pydantic import Field
from pydantic_core import from_json
from redis import Redis

from farewing.currency.money import round_amount
from farewing.providers.bookings import (
    ProviderQuote,
    ProviderQuoteRequest,
    Reservation,
    ReservationRequest,
    ReservationState,
)
from farewing.providers.flight_offers import ProviderFlightOffer
from farewing.providers.offers import OfferProvider, ProviderOffer
from farewing.schemas import ApiModel
from farewing.search.flights.merger import compute_bag_fee
from farewing.settings import Settings

NOTICE_KEY = "dev-only-notice-key"
OVERRIDE_LIFETIME = timedelta(hours=1)
TAX_SHARES = {"flight": Decimal("0.27"), "hotel": Decimal("0.11"), "car": Decimal("0.18")}
CODE_ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"


class OfferOverride(ApiModel):
    """Changes the quotes and reservations of one offer of one query. Searches do not see it."""

    price_factor: Decimal = Field(default=Decimal(1), ge=Decimal("0.1"), le=10)
    is_sold_out: bool = False
    is_declined: bool = False
    response_delay_seconds: int = Field(default=0, ge=0, le=3600)


class StoredReservation(ApiModel):
    state: ReservationState
    pending_until: float = 0


class FakeBookingProvider:
    def __init__(self, settings: Settings, offer_provider: OfferProvider) -> None:
        self.code = offer_provider.code
        self._offer_provider = offer_provider
        self._redis = Redis.from_url(settings.redis_url)
        self._key_prefix = f"{settings.redis_key_prefix}:fake:{self.code}"

    def is_valid_key(self, key: str) -> bool:
        return key == NOTICE_KEY

    def override_offer(self, request: ProviderQuoteRequest, override: OfferOverride) -> None:
        self._redis.set(self._build_override_key(request), override.model_dump_json(), OVERRIDE_LIFETIME)

    async def fetch_quote(self, request: ProviderQuoteRequest) -> ProviderQuote | None:
        query, override = request.query, self._get_override(request)
        listings = from_json(await self._offer_provider.fetch_offers(query))["offers"]
        listing = next((listing for listing in listings if listing["reference"] == request.reference), None)
        if listing is None or override.is_sold_out:
            return None
        offer = ProviderOffer.model_validate(listing)
        bag_fee: Decimal | None = Decimal(0)
        if query.kind == "flight":
            bag_fee = compute_bag_fee(ProviderFlightOffer.model_validate(listing), query)
        price = round_amount(offer.price * override.price_factor, offer.currency)
        return ProviderQuote(
            price=price + (bag_fee or 0),
            currency=offer.currency,
            taxes=round_amount(price * TAX_SHARES[query.kind], offer.currency),
            bag_fee=bag_fee,
            property_fee=listing.get("propertyFee", 0),
            hand_off_url=f"https://{self.code}.example/offers/{compute_offer_digest(request)}",
        )

    async def create_reservation(self, booking_id: uuid.UUID, request: ReservationRequest) -> Reservation:
        quote, override = await self.fetch_quote(request), self._get_override(request)
        is_accepted = quote is not None and quote.price == request.price and not override.is_declined
        reservation = StoredReservation(
            state="confirmed" if is_accepted else "declined",
            pending_until=time.time() + override.response_delay_seconds,
        )
        self._redis.set(self._build_reservation_key(booking_id), reservation.model_dump_json(), nx=True)
        return self.get_reservation(booking_id)

    async def fetch_reservation(self, booking_id: uuid.UUID) -> Reservation:
        return self.get_reservation(booking_id)

    async def cancel_reservation(self, booking_id: uuid.UUID) -> None:
        reservation = StoredReservation(state="cancelled")
        self._redis.set(self._build_reservation_key(booking_id), reservation.model_dump_json())

    def get_reservation(self, booking_id: uuid.UUID) -> Reservation:
        stored = StoredReservation.model_validate_json(self._redis[self._build_reservation_key(booking_id)])
        if time.time() < stored.pending_until:
            return Reservation(state="pending")
        code = "".join(CODE_ALPHABET[byte % len(CODE_ALPHABET)] for byte in booking_id.bytes[:6])
        return Reservation(
            state=stored.state, confirmation_code=code if stored.state == "confirmed" else None
        )

    def _get_override(self, request: ProviderQuoteRequest) -> OfferOverride:
        return OfferOverride.model_validate_json(self._redis.get(self._build_override_key(request)) or "{}")

    def _build_override_key(self, request: ProviderQuoteRequest) -> str:
        return f"{self._key_prefix}:override:{compute_offer_digest(request)}"

    def _build_reservation_key(self, booking_id: uuid.UUID) -> str:
        return f"{self._key_prefix}:reservation:{booking_id}"


def compute_offer_digest(request: ProviderQuoteRequest) -> str:
    identity = request.reference + request.query.model_dump_json()
    return hashlib.blake2b(identity.encode(), digest_size=8).hexdigest()
