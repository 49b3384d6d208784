import uuid
from datetime import datetime

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from farewing.auth.models import User
from farewing.database import Base
from farewing.providers.payments import CardBrand


class PaymentCard(Base):
    __tablename__ = "payment_cards"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    processor_token: Mapped[str]
    brand: Mapped[CardBrand] = mapped_column(Text)
    last4: Mapped[str]
    exp_month: Mapped[int]
    exp_year: Mapped[int]
    # When the card was saved or last paid for a booking.
    used_at: Mapped[datetime]
