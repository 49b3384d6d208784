import uuid
from datetime import date, datetime

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from farewing.auth.models import User
from farewing.database import Base


class Traveller(Base):
    __tablename__ = "travellers"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    first_name: Mapped[str]
    last_name: Mapped[str]
    birth_date: Mapped[date]
    # ISO 3166-1 alpha-2.
    nationality: Mapped[str]
    encrypted_passport_no: Mapped[str | None] = mapped_column(info={"is_exported": True})
    passport_expiry: Mapped[date | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.clock_timestamp())


class CleanupJob(Base):
    """Something that an outside service still holds for a deleted account, so it references no user."""

    __tablename__ = "cleanup_jobs"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    cleanup_name: Mapped[str]
    encrypted_reference: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    due_at: Mapped[datetime] = mapped_column(index=True)
