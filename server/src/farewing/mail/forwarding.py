"""A user's forwarding address, and the addresses that may send to it."""

import secrets
import uuid
from datetime import UTC, datetime, timedelta

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from farewing.auth.models import User
from farewing.auth.users import lock_user
from farewing.context import Context
from farewing.errors import InvalidInputError, NotFoundError
from farewing.mail.models import ForwardingAddress, SenderAddress
from farewing.mail.schemas import Forwarding, ForwardingConfirmation, Sender

# Without vowels, which could form words, and without characters that are easily confused.
LOCAL_PART_ALPHABET = "bcdfghjkmnpqrstvwxz23456789"
LOCAL_PART_LENGTH = 12
MAX_SENDER_COUNT = 10
CONFIRMATION_LIFETIME = timedelta(days=7)


def generate_local_part() -> str:
    return "".join(secrets.choice(LOCAL_PART_ALPHABET) for _ in range(LOCAL_PART_LENGTH))


def get_or_create_address(session: Session, user_id: uuid.UUID) -> ForwardingAddress:
    if address := session.get(ForwardingAddress, user_id):
        return address
    session.execute(
        insert(ForwardingAddress)
        .values(user_id=user_id, local_part=generate_local_part())
        .on_conflict_do_nothing()
    )
    return session.get_one(ForwardingAddress, user_id)


def list_senders(session: Session, user: User) -> list[Sender]:
    rows = session.scalars(
        select(SenderAddress).where(SenderAddress.user_id == user.id).order_by(SenderAddress.created_at)
    )
    account_senders = [Sender(id=None, email=user.email)] if user.email else []
    return account_senders + [Sender(id=row.id, email=row.email) for row in rows]


def load_forwarding(context: Context, session: Session, user: User) -> Forwarding | None:
    domain = context.settings.inbound_mail_domain
    if domain is None or context.adapters.object_store is None:
        return None
    address = get_or_create_address(session, user.id)
    confirmation = (
        ForwardingConfirmation.model_validate(address.confirmation) if address.confirmation else None
    )
    if confirmation and confirmation.received_at < datetime.now(UTC) - CONFIRMATION_LIFETIME:
        confirmation = None
    return Forwarding(
        address=f"{address.local_part}@{domain}",
        senders=list_senders(session, user),
        confirmation=confirmation,
    )


def find_recipient(context: Context, address: str) -> User | None:
    local_part, _, domain = address.lower().rpartition("@")
    if domain != context.settings.inbound_mail_domain or not local_part.isalnum():
        return None
    with context.database() as session:
        return session.scalar(
            select(User).join(ForwardingAddress).where(ForwardingAddress.local_part == local_part)
        )


def replace_address(context: Context, user_id: uuid.UUID) -> None:
    with context.database.begin() as session:
        address = get_or_create_address(session, user_id)
        address.local_part, address.confirmation = generate_local_part(), None


def dismiss_confirmation(context: Context, user_id: uuid.UUID) -> None:
    with context.database.begin() as session:
        session.execute(
            update(ForwardingAddress).where(ForwardingAddress.user_id == user_id).values(confirmation=None)
        )


def validate_new_sender(senders: list[Sender], email: str) -> None:
    if any(sender.email == email for sender in senders):
        raise InvalidInputError({"email": "You can already forward from this address."})
    if len(senders) >= MAX_SENDER_COUNT:
        raise InvalidInputError({"email": f"You can have {MAX_SENDER_COUNT} addresses. Remove one first."})


def check_new_sender(context: Context, user: User, email: str) -> None:
    with context.database() as session:
        validate_new_sender(list_senders(session, user), email)


def add_sender(context: Context, user_id: uuid.UUID, verified_email: str) -> None:
    with context.database.begin() as session:
        validate_new_sender(list_senders(session, lock_user(session, user_id)), verified_email)
        session.add(SenderAddress(user_id=user_id, email=verified_email))


def remove_sender(context: Context, user_id: uuid.UUID, sender_id: uuid.UUID) -> None:
    with context.database.begin() as session:
        sender = session.get(SenderAddress, sender_id)
        if sender is None or sender.user_id != user_id:
            raise NotFoundError("This address was already removed.")
        session.delete(sender)
