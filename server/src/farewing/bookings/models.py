import uuid
from datetime import datetime
from decimal import Decimal
from typing import Any, Literal

from sqlalchemy import ForeignKey, Text, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from farewing.auth.models import User
from farewing.bookings.schemas import FailureReason, PriceBreakdown
from farewing.database import Base
from farewing.payments.models import PaymentCard
from farewing.providers.payments import CardBrand
from farewing.search.schemas import OfferSnapshot
from farewing.trips.drafts import BookingStatus
from farewing.trips.models import Booking

CheckoutStep = Literal["authorize", "reserve", "poll", "capture", "release", "refund"]


class StoredQuote(Base):
    __tablename__ = "quotes"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    offer_id: Mapped[str]
    # A ReferencedOffer. The provider's reference must not reach a client.
    offer: Mapped[dict[str, Any]] = mapped_column(info={"is_exported": False})
    # A PriceBreakdown.
    price: Mapped[dict[str, Any]]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class Checkout(Base):
    """The payment record of an in-app booking. It remains when the user removes the Booking from a trip."""

    __tablename__ = "checkouts"
    __table_args__ = (UniqueConstraint("user_id", "idempotency_key"),)

    # Also the id of the Booking, of the processor's payment and of the provider's reservation.
    id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    idempotency_key: Mapped[str]
    quote_id: Mapped[uuid.UUID] = mapped_column(unique=True)
    # Equal for one item on the same dates, across providers and searches.
    item_key: Mapped[str]
    provider_code: Mapped[str]
    snapshot: Mapped[dict[str, Any]]
    price: Mapped[dict[str, Any]]
    traveller_names: Mapped[list[str]] = mapped_column(ARRAY(Text))
    contact: Mapped[dict[str, Any]]
    # A ReservationRequest, which can contain passport numbers. Erased when the booking leaves "pending".
    encrypted_reservation: Mapped[str | None]
    card_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey(PaymentCard.id, ondelete="SET NULL"), index=True
    )
    card_brand: Mapped[CardBrand] = mapped_column(Text)
    card_last4: Mapped[str]

    status: Mapped[BookingStatus] = mapped_column(Text)
    failure_reason: Mapped[FailureReason | None] = mapped_column(Text)
    confirmation_code: Mapped[str | None]
    refund_amount: Mapped[Decimal | None]
    # The next outside call, and when a worker may make it. Both are null when nothing remains to do.
    step: Mapped[CheckoutStep | None] = mapped_column(Text)
    due_at: Mapped[datetime | None] = mapped_column(index=True)
    created_at: Mapped[datetime]

    def read_snapshot(self) -> OfferSnapshot:
        return OfferSnapshot.model_validate(self.snapshot)

    def read_price(self) -> PriceBreakdown:
        return PriceBreakdown.model_validate(self.price)


class PriceWatch(Base):
    __tablename__ = "price_watches"

    booking_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey(Booking.id, ondelete="CASCADE"), primary_key=True
    )
    # Null once the watch has ended.
    due_at: Mapped[datetime | None] = mapped_column(index=True)
    # A ReferencedOffer, priced in the currency of the booking's charge.
    cheaper_offer: Mapped[dict[str, Any] | None] = mapped_column(info={"is_exported": False})


class PriceCheck(Base):
    """Whether an offer's listed price held in every quote for it."""

    __tablename__ = "price_checks"

    offer_id: Mapped[str] = mapped_column(primary_key=True)
    provider_code: Mapped[str]
    has_held: Mapped[bool]
    checked_at: Mapped[datetime] = mapped_column(index=True)
