import uuid
from datetime import datetime
from typing import Any

from sqlalchemy import ForeignKey, UniqueConstraint, func
from sqlalchemy.orm import Mapped, mapped_column

from farewing.auth.models import User
from farewing.database import Base


class StoredPoll(Base):
    __tablename__ = "polls"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    owner_id: Mapped[uuid.UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    token: Mapped[str] = mapped_column(unique=True)
    title: Mapped[str]
    is_closed: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class StoredOption(Base):
    __tablename__ = "poll_options"
    __table_args__ = (UniqueConstraint("poll_id", "position"),)

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    poll_id: Mapped[uuid.UUID] = mapped_column(ForeignKey(StoredPoll.id, ondelete="CASCADE"))
    position: Mapped[int]
    # The PollItem that the owner chose.
    item: Mapped[dict[str, Any]]
    # Equal to `item` unless that is a deal; then the cheapest public offer, or NULL if there is none.
    public_item: Mapped[dict[str, Any] | None]
    provider_reference: Mapped[str | None] = mapped_column(info={"is_exported": False})


class Vote(Base):
    __tablename__ = "votes"

    poll_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey(StoredPoll.id, ondelete="CASCADE"), primary_key=True
    )
    voter_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    option_id: Mapped[uuid.UUID] = mapped_column(ForeignKey(StoredOption.id, ondelete="CASCADE"), index=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
