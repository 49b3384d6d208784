import uuid
from datetime import datetime
from typing import Any

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from farewing.auth.models import User, UserSession
from farewing.database import Base
from farewing.notifications.kinds import NotificationCategory, NotificationKind


class StoredNotification(Base):
    __tablename__ = "notifications"
    __table_args__ = (UniqueConstraint("user_id", "change_key"), Index(None, "user_id", "sequence_number"))

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    change_key: Mapped[str]
    kind: Mapped[NotificationKind] = mapped_column(Text)
    category: Mapped[NotificationCategory] = mapped_column(Text)
    title: Mapped[str]
    body: Mapped[str]
    target: Mapped[dict[str, Any]]
    created_at: Mapped[datetime] = mapped_column(index=True)
    is_read: Mapped[bool] = mapped_column(default=False)
    is_muted: Mapped[bool]
    is_pushed: Mapped[bool] = mapped_column(default=False)
    # None once the notification is delivered or its attempts are used up.
    next_attempt_at: Mapped[datetime | None] = mapped_column(index=True)
    attempt_count: Mapped[int] = mapped_column(default=0)


class MutedCategory(Base):
    __tablename__ = "muted_notification_categories"

    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    category: Mapped[NotificationCategory] = mapped_column(Text, primary_key=True)


class PushToken(Base):
    """Belongs to the session that registered it, so that sign-out deletes it."""

    __tablename__ = "push_tokens"

    token: Mapped[str] = mapped_column(primary_key=True)
    platform: Mapped[str]
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    session_token_hash: Mapped[str] = mapped_column(
        ForeignKey(UserSession.token_hash, ondelete="CASCADE"), index=True
    )
