import uuid
from datetime import datetime
from decimal import Decimal
from typing import Any

from sqlalchemy import ColumnElement, ForeignKey, and_
from sqlalchemy.orm import Mapped, mapped_column

from farewing.alerts.schemas import AlertStatus
from farewing.auth.models import User
from farewing.database import Base


class AlertSearch(Base):
    """The schedule and the latest observation that alerts with equal criteria share."""

    __tablename__ = "alert_searches"

    # SHA-256 of the criteria.
    key: Mapped[str] = mapped_column(primary_key=True)
    # None while none of its alerts is active.
    check_due_at: Mapped[datetime | None] = mapped_column(index=True)
    observation: Mapped[dict[str, Any] | None]


class PriceAlert(Base):
    __tablename__ = "price_alerts"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    search_key: Mapped[str] = mapped_column(ForeignKey(AlertSearch.key), index=True)
    criteria: Mapped[dict[str, Any]]
    drops_only: Mapped[bool]
    target_price: Mapped[Decimal | None]
    is_paused: Mapped[bool]
    created_at: Mapped[datetime]
    ends_at: Mapped[datetime] = mapped_column(index=True)

    checked_at: Mapped[datetime | None]
    notified_at: Mapped[datetime | None]
    latest_quote: Mapped[dict[str, Any] | None]
    # The quote that the thresholds are measured against. Its price is the API's `lastPrice`.
    baseline_quote: Mapped[dict[str, Any] | None]
    latest_change: Mapped[dict[str, Any] | None]

    def get_status(self, now: datetime) -> AlertStatus:
        if self.ends_at <= now:
            return "ended"
        return "paused" if self.is_paused else "active"


class StoredPricePoint(Base):
    __tablename__ = "price_points"

    alert_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey(PriceAlert.id, ondelete="CASCADE"), primary_key=True
    )
    observed_at: Mapped[datetime] = mapped_column(primary_key=True)
    price: Mapped[Decimal]


def match_active_alerts(now: datetime) -> ColumnElement[bool]:
    return and_(~PriceAlert.is_paused, PriceAlert.ends_at > now)
