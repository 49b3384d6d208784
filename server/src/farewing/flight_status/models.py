import uuid
from datetime import date, datetime
from typing import Any

from sqlalchemy import ForeignKey, Index, Text, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from farewing.auth.models import User
from farewing.database import Base
from farewing.providers.flight_status import ProviderFlightStatus


class Flight(Base):
    """One operating flight, however many users follow it and under whichever numbers."""

    __tablename__ = "flights"
    __table_args__ = (
        Index(None, "flight_keys", postgresql_using="gin", postgresql_with={"fastupdate": "off"}),
        Index(None, "is_watched", "next_poll_at"),
    )

    # Until the first status arrives this is the requested key, which may be that of a codeshare.
    flight_key: Mapped[str] = mapped_column(primary_key=True)
    flight_keys: Mapped[list[str]] = mapped_column(ARRAY(Text))
    departure_date: Mapped[date]
    # A ProviderFlightStatus.
    status: Mapped[dict[str, Any] | None]
    # A PreviousValues.
    previous_values: Mapped[dict[str, Any]] = mapped_column(default=dict)
    revision: Mapped[int] = mapped_column(default=0)
    notified_delay_minutes: Mapped[int] = mapped_column(default=0)
    # Cleared by the first poll that finds no follower and no recent viewer.
    is_watched: Mapped[bool] = mapped_column(default=False)
    viewed_at: Mapped[datetime | None]
    # None once the flight is over.
    next_poll_at: Mapped[datetime | None]

    def read_status(self) -> ProviderFlightStatus | None:
        return ProviderFlightStatus.model_validate(self.status) if self.status else None


class StoredTrackedFlight(Base):
    __tablename__ = "tracked_flights"
    __table_args__ = (UniqueConstraint("user_id", "flight_key"),)

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    # As the user knows the flight, so possibly the key of a codeshare.
    flight_key: Mapped[str] = mapped_column(index=True)
    departure_date: Mapped[date]
    label: Mapped[str]
