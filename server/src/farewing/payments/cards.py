"""Saved cards. The app sends the number to the processor, so the server sees only its token."""

import asyncio
import uuid
from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import Session

from farewing.accounts.external_cleanup import ExternalCleanup, schedule_cleanup
from farewing.auth.models import User
from farewing.auth.users import lock_user
from farewing.bookings.models import Checkout
from farewing.context import Context
from farewing.errors import ConflictError, NotFoundError, UnavailableError
from farewing.payments.models import PaymentCard
from farewing.payments.processor import get_payment_processor
from farewing.payments.schemas import SavedCard
from farewing.providers.http import ProviderError
from farewing.providers.payments import CardSession, TokenizedCard
from farewing.rate_limit import RateLimit, enforce_rate_limit

MAX_CARD_COUNT = 10
CARD_SESSION_LIFETIME = timedelta(minutes=15)
CARD_SESSION_LIMIT = RateLimit(
    "card-sessions", 20, timedelta(hours=1), "You've tried a lot of cards. Try again in an hour."
)
PROCESSOR_UNAVAILABLE = "We can't save cards right now. Please try again."


async def start_card_session(context: Context, user: User) -> CardSession:
    await enforce_rate_limit(context, CARD_SESSION_LIMIT, user.id)
    try:
        card_session = await get_payment_processor(context).create_card_session()
    except ProviderError as error:
        raise UnavailableError(PROCESSOR_UNAVAILABLE) from error
    await context.async_redis.set(build_session_key(context, user, card_session.id), 1, CARD_SESSION_LIFETIME)
    return card_session


def build_session_key(context: Context, user: User, session_id: str) -> str:
    return context.build_redis_key("card-session", user.id, session_id)


async def complete_card_session(context: Context, user: User, session_id: str) -> SavedCard:
    is_open_session = await context.async_redis.getdel(build_session_key(context, user, session_id))
    try:
        tokenized = await get_payment_processor(context).find_card(session_id) if is_open_session else None
    except ProviderError as error:
        raise UnavailableError(PROCESSOR_UNAVAILABLE) from error
    if tokenized is None:
        raise NotFoundError("We didn't receive this card. Please try again.")
    card = await asyncio.to_thread(save_card, context, user.id, tokenized)
    if card is None:
        raise ConflictError(
            f"You can save up to {MAX_CARD_COUNT} cards. Remove one to add another.", code="card_limit"
        )
    return describe_card(card, user)


def save_card(context: Context, user_id: uuid.UUID, tokenized: TokenizedCard) -> PaymentCard | None:
    """A card that is entered again gets the new token. At the limit, discard the token and return None."""
    details = tokenized.model_dump(exclude={"token"}, by_alias=False)
    with context.database.begin() as session:
        lock_user(session, user_id)
        card = session.scalar(select(PaymentCard).filter_by(user_id=user_id, **details))
        if card is None:
            if len(select_cards(session, user_id)) >= MAX_CARD_COUNT:
                schedule_cleanup(context, session, CARD_TOKEN_CLEANUP, tokenized.token)
                return None
            card = PaymentCard(user_id=user_id, **details)
        elif card.processor_token != tokenized.token:
            schedule_cleanup(context, session, CARD_TOKEN_CLEANUP, card.processor_token)
        card.processor_token = tokenized.token
        card.used_at = datetime.now(UTC)
        session.add(card)
    return card


def list_cards(context: Context, user: User) -> list[SavedCard]:
    with context.database() as session:
        return [describe_card(card, user) for card in select_cards(session, user.id)]


def delete_card(context: Context, user_id: uuid.UUID, card_id: uuid.UUID) -> None:
    with context.database.begin() as session:
        lock_user(session, user_id)
        card = require_card(session, user_id, card_id)
        if session.scalar(select(Checkout.id).filter_by(card_id=card_id, status="pending")):
            raise ConflictError(
                "This card is paying for a booking right now. You can remove it once that has finished.",
                code="card_in_use",
            )
        schedule_cleanup(context, session, CARD_TOKEN_CLEANUP, card.processor_token)
        session.delete(card)


def select_cards(session: Session, user_id: uuid.UUID) -> list[PaymentCard]:
    statement = select(PaymentCard).filter_by(user_id=user_id).order_by(PaymentCard.used_at.desc())
    return list(session.scalars(statement))


def require_card(session: Session, user_id: uuid.UUID, card_id: uuid.UUID) -> PaymentCard:
    card = session.scalar(select(PaymentCard).filter_by(id=card_id, user_id=user_id))
    if card is None:
        raise NotFoundError("This card is no longer saved.")
    return card


def describe_card(card: PaymentCard, user: User) -> SavedCard:
    local_now = datetime.now(ZoneInfo(user.time_zone))
    return SavedCard(
        id=card.id,
        brand=card.brand,
        last4=card.last4,
        exp_month=card.exp_month,
        exp_year=card.exp_year,
        is_expired=(card.exp_year, card.exp_month) < (local_now.year, local_now.month),
    )


def list_card_tokens(session: Session, user_id: uuid.UUID) -> list[str]:
    return [card.processor_token for card in select_cards(session, user_id)]


async def delete_card_token(context: Context, token: str) -> None:
    await get_payment_processor(context).delete_card(token)


CARD_TOKEN_CLEANUP = ExternalCleanup("card-token", list_card_tokens, delete_card_token)
