import uuid
from datetime import date, datetime
from decimal import Decimal
from typing import Any

from sqlalchemy import ForeignKey, Text, func
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from farewing.auth.models import User
from farewing.database import Base
from farewing.schemas import ProductKind
from farewing.trips.drafts import BookingSource, BookingStatus, SegmentDraft, segment_draft_adapter


class Trip(Base):
    """Has at least one segment. `refresh_trip` derives the dates, destination and title from the segments."""

    __tablename__ = "trips"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    title: Mapped[str]
    is_renamed: Mapped[bool] = mapped_column(default=False)
    # Local to the segments' locations.
    start_date: Mapped[date]
    end_date: Mapped[date]
    start_at: Mapped[datetime]
    end_at: Mapped[datetime]
    # A SegmentLocation.
    destination: Mapped[dict[str, Any]]
    share_token: Mapped[str | None] = mapped_column(unique=True)
    is_merge_suggestion_dismissed: Mapped[bool] = mapped_column(default=False)


class Booking(Base):
    __tablename__ = "bookings"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    # A pending or failed booking has no trip and no segments.
    trip_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey(Trip.id, ondelete="CASCADE"), index=True)
    kind: Mapped[ProductKind] = mapped_column(Text)
    source: Mapped[BookingSource] = mapped_column(Text)
    status: Mapped[BookingStatus] = mapped_column(Text)
    confirmation_code: Mapped[str | None]
    provider_name: Mapped[str | None]
    amount: Mapped[Decimal | None]
    currency: Mapped[str | None]
    raw_ref: Mapped[str | None]
    # Every normalized confirmation code under which the booking has arrived.
    reference_keys: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    # Segments that the user removed, which an import must not add again.
    removed_segment_keys: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())

    trip: Mapped[Trip | None] = relationship(lazy="raise")
    segments: Mapped[list["Segment"]] = relationship(
        lazy="raise", cascade="all, delete-orphan", passive_deletes=True, order_by="Segment.start_at"
    )


class Segment(Base):
    __tablename__ = "segments"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    trip_id: Mapped[uuid.UUID] = mapped_column(ForeignKey(Trip.id, ondelete="CASCADE"), index=True)
    booking_id: Mapped[uuid.UUID] = mapped_column(ForeignKey(Booking.id, ondelete="CASCADE"), index=True)
    # A SegmentDraft. `write_draft` copies the six columns below from it.
    details: Mapped[dict[str, Any]]
    kind: Mapped[ProductKind] = mapped_column(Text)
    start_at: Mapped[datetime] = mapped_column(index=True)
    end_at: Mapped[datetime]
    tz_start: Mapped[str]
    tz_end: Mapped[str]
    flight_key: Mapped[str | None] = mapped_column(index=True)
    is_cancelled: Mapped[bool] = mapped_column(default=False)
    # `issued_at` of the newest BookingDraft that described this segment.
    issued_at: Mapped[datetime]
    # Names of the draft's fields that the user changed, which an import must not overwrite.
    edited_fields: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)

    def read_draft(self) -> SegmentDraft:
        return segment_draft_adapter.validate_python(self.details)

    def write_draft(self, draft: SegmentDraft) -> None:
        self.details = draft.model_dump(mode="json")
        self.kind = draft.kind
        self.start_at = draft.start_at
        self.end_at = draft.end_at
        self.tz_start = draft.start_location.tz
        self.tz_end = draft.end_location.tz
        self.flight_key = draft.list_flight_keys()[0] if draft.kind == "flight" else None


class DeletedBooking(Base):
    """What identifies a booking that the user deleted, so that it is not imported again."""

    __tablename__ = "deleted_bookings"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    kind: Mapped[ProductKind] = mapped_column(Text)
    start_at: Mapped[datetime]
    reference_keys: Mapped[list[str]] = mapped_column(ARRAY(Text))
    segment_keys: Mapped[list[str]] = mapped_column(ARRAY(Text))


class CancelledReference(Base):
    """A cancellation by confirmation code. It is kept because the confirmation may be imported after it."""

    __tablename__ = "cancelled_references"

    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    reference_key: Mapped[str] = mapped_column(primary_key=True)
    issued_at: Mapped[datetime] = mapped_column(primary_key=True)
