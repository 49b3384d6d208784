import uuid
from datetime import datetime
from typing import Any

from sqlalchemy import ForeignKey, Text, UniqueConstraint, func
from sqlalchemy.orm import Mapped, mapped_column

from farewing.auth.models import User
from farewing.database import Base
from farewing.mail.schemas import GmailState, ImportOutcome, MailSource, ParseState
from farewing.trips.models import Booking


class ForwardingAddress(Base):
    __tablename__ = "forwarding_addresses"

    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    local_part: Mapped[str] = mapped_column(unique=True)
    # A ForwardingConfirmation.
    confirmation: Mapped[dict[str, Any] | None]


class SenderAddress(Base):
    """An address, verified by code, from which a user can forward. It plays no part in sign-in."""

    __tablename__ = "sender_addresses"
    __table_args__ = (UniqueConstraint("user_id", "email"),)

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    email: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class InboundMail(Base):
    __tablename__ = "inbound_mails"
    __table_args__ = (UniqueConstraint("user_id", "source_key"),)

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    source: Mapped[MailSource] = mapped_column(Text)
    # Gmail's message id, or the SHA-256 digest of a forwarded message.
    source_key: Mapped[str]
    received_at: Mapped[datetime] = mapped_column(index=True)
    parse_state: Mapped[ParseState] = mapped_column(Text, default="received")
    # When the next parse attempt may start. Null once the message is parsed or unrecognized.
    due_at: Mapped[datetime | None] = mapped_column(index=True)
    attempt_count: Mapped[int] = mapped_column(default=0)
    outcome: Mapped[ImportOutcome | None] = mapped_column(Text)
    subject: Mapped[str]
    # `text` and `prefill` (a MailPrefill) are kept only while the message is unrecognized.
    text: Mapped[str] = mapped_column(default="", deferred=True)
    prefill: Mapped[dict[str, Any] | None]
    # The content is deleted. The row remains so that Gmail sync does not download the message again.
    is_discarded: Mapped[bool] = mapped_column(default=False)


class MailBookingLink(Base):
    __tablename__ = "mail_booking_links"

    mail_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey(InboundMail.id, ondelete="CASCADE"), primary_key=True
    )
    booking_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey(Booking.id, ondelete="CASCADE"), primary_key=True, index=True
    )


class StoredAttachment(Base):
    __tablename__ = "mail_attachments"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    mail_id: Mapped[uuid.UUID] = mapped_column(ForeignKey(InboundMail.id, ondelete="CASCADE"), index=True)
    filename: Mapped[str]
    content_type: Mapped[str]
    byte_count: Mapped[int]
    content_hash: Mapped[str]
    object_key: Mapped[str] = mapped_column(info={"is_exported": False})


class GmailConnection(Base):
    """Reconnecting creates a row with a new `id`, which stops a sync that still uses the old token."""

    __tablename__ = "gmail_connections"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), unique=True)
    email: Mapped[str]
    encrypted_refresh_token: Mapped[str]
    state: Mapped[GmailState] = mapped_column(Text)
    # When the next sync may start. Null while the user has to reconnect.
    due_at: Mapped[datetime | None] = mapped_column(index=True)
    # When the last complete sync started.
    synced_at: Mapped[datetime | None]
    # The messages that the latest sync found, and how many of them it has yet to download.
    found_count: Mapped[int] = mapped_column(default=0)
    remaining_count: Mapped[int] = mapped_column(default=0)
