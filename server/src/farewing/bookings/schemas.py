import re
import unicodedata
import uuid
from datetime import date, datetime
from decimal import Decimal
from typing import Annotated, Literal, Self

from pydantic import AfterValidator, Field, model_validator

from farewing.providers.bookings import TravellerRole
from farewing.providers.payments import CardBrand
from farewing.schemas import Amount, ApiModel, EmailAddress
from farewing.search.schemas import OfferSnapshot
from farewing.search.snapshots import OfferId
from farewing.trips.drafts import BookingStatus

FailureReason = Literal["cardDeclined", "providerDeclined", "captureRefused", "timedOut"]


def normalize_phone(text: str | None) -> str | None:
    """Return `text` in E.164. Contact lists wrap a copied number in bidirectional formatting characters."""
    phone = unicodedata.normalize("NFKC", text or "").replace("(0)", "")
    phone = re.sub(r"[\s()./\u200e\u200f\u2010-\u2015\u202a-\u202e-]", "", phone)
    phone = re.sub("^00", "+", phone)
    if phone and not re.fullmatch(r"\+[1-9][0-9]{6,14}", phone):
        raise ValueError("Enter the number with its country code, like +1 617 555 0142.")
    return phone or None


class Contact(ApiModel):
    email: EmailAddress
    phone: Annotated[str | None, Field(max_length=40), AfterValidator(normalize_phone)] = None


class PriceBreakdown(ApiModel):
    """`cardAmount` is `basePrice` + `taxes` + `bagFee`, and `total` is `cardAmount` + `propertyFee`."""

    currency: str = Field(description="The currency of the charge.")
    base_price: Decimal
    taxes: Decimal | None = Field(description="Null: included in `basePrice`.")
    bag_fee: Decimal | None = Field(description="Null: unknown, and not in the total.")
    card_amount: Decimal
    property_fee: Decimal = Field(description="Paid at the hotel.")
    total: Decimal


class TravellerSlot(ApiModel):
    """One traveller that a booking needs. Both dates are inclusive."""

    role: TravellerRole
    earliest_birth_date: date | None = None
    latest_birth_date: date | None = None


class TravellerRequirements(ApiModel):
    slots: list[TravellerSlot]
    passport_valid_through: date | None = Field(default=None, description="Null: no passport is needed.")


class QuoteRequest(ApiModel):
    """Exactly one field names the offer."""

    offer_id: OfferId | None = None
    quote_id: uuid.UUID | None = Field(default=None, description="The offer of an earlier quote.")
    price_drop_booking_id: uuid.UUID | None = Field(
        default=None, description="The cheaper offer that the price watch of this booking found."
    )

    @model_validator(mode="after")
    def require_one_source(self) -> Self:
        if len(self.model_dump(exclude_none=True)) != 1:
            raise ValueError("Give exactly one of offerId, quoteId and priceDropBookingId.")
        return self


class Quote(ApiModel):
    id: uuid.UUID
    snapshot: OfferSnapshot = Field(description="With the price at which the offer was listed.")
    price: PriceBreakdown
    converted_total: Decimal | None = Field(description="In the currency of `snapshot.offer`.")
    hand_off_url: str | None = Field(description="Set when the offer is booked on the provider's site.")
    requirements: TravellerRequirements
    contact: Contact | None = Field(description="That of the user's last booking, or the account's address.")
    existing_booking_id: uuid.UUID | None = Field(
        description="The user's pending or confirmed booking of the same item and dates."
    )
    expires_at: datetime


class BookingRequest(ApiModel):
    quote_id: uuid.UUID
    confirmed_total: Amount = Field(description="The total that the user agreed to. Must be the quote's.")
    traveller_ids: list[uuid.UUID] = Field(max_length=9, description="One for each slot, in the same order.")
    card_id: uuid.UUID
    contact: Contact


class PriceDrop(ApiModel):
    total: Decimal = Field(description="In the currency of the booking's charge.")
    saving: Decimal
    provider_name: str
    found_at: datetime


class PriceWatchState(ApiModel):
    ends_at: datetime = Field(description="The cancellation deadline, with the UTC offset of its location.")
    drop: PriceDrop | None


class InAppBooking(ApiModel):
    id: uuid.UUID
    quote_id: uuid.UUID
    status: BookingStatus
    failure_reason: FailureReason | None
    confirmation_code: str | None
    trip_id: uuid.UUID | None
    snapshot: OfferSnapshot
    price: PriceBreakdown
    refund_amount: Decimal | None
    traveller_names: list[str]
    contact: Contact
    card_brand: CardBrand
    card_last4: str
    price_watch: PriceWatchState | None


class CancellationNotice(ApiModel):
    booking_id: uuid.UUID
    refund_amount: Amount = Field(description="What goes back to the card, in the currency of the charge.")


class PriceAccuracy(ApiModel):
    provider_code: str
    held_percent: int = Field(description="Share of offers that were still sold at or below their price.")
    offer_count: int
