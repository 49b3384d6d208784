"""Accepts or refuses one delivered message."""

import hashlib
import uuid
from datetime import UTC, datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from farewing.auth.models import User
from farewing.context import Context
from farewing.mail.forwarding import find_recipient, get_or_create_address, list_senders
from farewing.mail.headers import read_from_address
from farewing.mail.models import InboundMail
from farewing.mail.smtp.authentication import (
    Delivery,
    is_authentic_author,
    normalize_mailbox,
    parse_automatic_forwarder,
    passes_spf,
)
from farewing.mail.smtp.confirmations import CONFIRMATION_SENDER, parse_confirmation
from farewing.mail.storage import publish_mail_change, store_mail

MAX_MAILS_PER_DAY = 200

# The sender reads these replies in the bounce message.
UNKNOWN_RECIPIENT_REPLY = "550 5.1.1 This address is not in use. Copy your current one from the Farewing app."
INVALID_AUTHOR_REPLY = "550 5.6.0 The message must have exactly one From address."
UNVERIFIED_SENDER_REPLY = "550 5.7.1 First verify your address in Farewing: Profile, Forwarding addresses."
UNAUTHENTICATED_REPLY = "550 5.7.26 The message passes neither SPF nor DKIM for the sender's domain."
DAILY_LIMIT_REPLY = "451 4.7.1 This address has received too many messages today."


class MailRefusedError(Exception):
    """Its text is the SMTP reply."""


def authorize_sender(context: Context, user: User, delivery: Delivery, author: str) -> None:
    with context.database() as session:
        mailboxes = {normalize_mailbox(sender.email) for sender in list_senders(session, user)}
    resolver = context.adapters.dns_resolver
    forwarder = parse_automatic_forwarder(delivery.envelope_sender)
    if forwarder and normalize_mailbox(forwarder) in mailboxes:
        is_authentic = passes_spf(delivery, resolver)
    elif normalize_mailbox(author) in mailboxes:
        is_authentic = is_authentic_author(delivery, author, resolver)
    else:
        raise MailRefusedError(UNVERIFIED_SENDER_REPLY)
    if not is_authentic:
        raise MailRefusedError(UNAUTHENTICATED_REPLY)


def receive_confirmation(context: Context, user: User, delivery: Delivery) -> None:
    if not is_authentic_author(delivery, CONFIRMATION_SENDER, context.adapters.dns_resolver):
        raise MailRefusedError(UNAUTHENTICATED_REPLY)
    confirmation = parse_confirmation(delivery.raw_message)
    if confirmation is None:
        # In an unknown layout, the message reaches the user as unrecognized mail.
        store_delivery(context, user, delivery)
        return
    with context.database.begin() as session:
        get_or_create_address(session, user.id).confirmation = confirmation.model_dump(mode="json")
        publish_mail_change(context, session, user.id)


def count_recent_mails(session: Session, user_id: uuid.UUID) -> int:
    statement = select(func.count()).where(
        InboundMail.user_id == user_id,
        InboundMail.source == "email",
        InboundMail.received_at > datetime.now(UTC) - timedelta(days=1),
    )
    return session.scalars(statement).one()


def store_delivery(context: Context, user: User, delivery: Delivery) -> None:
    digest = hashlib.sha256(delivery.raw_message).hexdigest()
    with context.database.begin() as session:
        if count_recent_mails(session, user.id) >= MAX_MAILS_PER_DAY:
            raise MailRefusedError(DAILY_LIMIT_REPLY)
        store_mail(context, session, user.id, "email", digest, delivery.raw_message)
        publish_mail_change(context, session, user.id)


def receive_mail(context: Context, delivery: Delivery) -> None:
    """Return once the message is stored durably, or raise MailRefusedError."""
    user = find_recipient(context, delivery.recipient)
    if user is None:
        raise MailRefusedError(UNKNOWN_RECIPIENT_REPLY)
    author = read_from_address(delivery.raw_message)
    if author is None:
        raise MailRefusedError(INVALID_AUTHOR_REPLY)
    if author == CONFIRMATION_SENDER:
        receive_confirmation(context, user, delivery)
    else:
        authorize_sender(context, user, delivery, author)
        store_delivery(context, user, delivery)
