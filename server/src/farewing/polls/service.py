"""What a poll's owner can do."""

import asyncio
import secrets
import uuid
from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from farewing.auth.models import User
from farewing.auth.users import lock_user
from farewing.context import Context
from farewing.errors import ConflictError
from farewing.polls.changes import change_poll, require_open_poll, require_owner
from farewing.polls.items import CapturedItem, build_item_key, capture_items
from farewing.polls.models import StoredOption, StoredPoll
from farewing.polls.notifications import notify_voters_of_result
from farewing.polls.queries import TOKEN_BYTES
from farewing.polls.schemas import MAX_OPTION_COUNT, PollRequest, PollSelection, poll_item_adapter
from farewing.rate_limit import RateLimit, enforce_rate_limit

MAX_OWNED_POLL_COUNT = 200
CAPTURE_LIMIT = RateLimit(
    "poll-captures", 60, timedelta(hours=1), "That's a lot of polls. Try again in an hour."
)


async def create_poll(context: Context, owner: User, request: PollRequest) -> str:
    """Return the token of the new poll."""
    await enforce_rate_limit(context, CAPTURE_LIMIT, owner.id)
    items = await capture_items(context, owner, request)
    return await asyncio.to_thread(save_poll, context, owner.id, request.title, items)


def save_poll(context: Context, owner_id: uuid.UUID, title: str, items: list[CapturedItem]) -> str:
    with context.database.begin() as session:
        lock_user(session, owner_id)
        poll_count = session.scalars(select(func.count()).where(StoredPoll.owner_id == owner_id)).one()
        if poll_count >= MAX_OWNED_POLL_COUNT:
            raise ConflictError(
                f"You can keep up to {MAX_OWNED_POLL_COUNT} polls. Delete an old one first.",
                code="poll_limit",
            )
        poll = StoredPoll(owner_id=owner_id, title=title, token=secrets.token_urlsafe(TOKEN_BYTES))
        session.add(poll)
        session.flush()
        append_options(session, poll, items)
        return poll.token


async def add_options(context: Context, owner: User, token: str, selection: PollSelection) -> None:
    await enforce_rate_limit(context, CAPTURE_LIMIT, owner.id)
    items = await capture_items(context, owner, selection)
    await asyncio.to_thread(save_options, context, owner.id, token, items)


def save_options(context: Context, owner_id: uuid.UUID, token: str, items: list[CapturedItem]) -> None:
    with change_poll(context, token) as (session, poll):
        require_owner(poll, owner_id)
        require_open_poll(poll)
        append_options(session, poll, items)


def append_options(session: Session, poll: StoredPoll, items: list[CapturedItem]) -> None:
    """Skip each of `items` that the poll already has, so that a repeated request adds nothing."""
    stored_items = session.scalars(select(StoredOption.item).filter_by(poll_id=poll.id))
    item_keys = [build_item_key(poll_item_adapter.validate_python(item)) for item in stored_items]
    for captured in items:
        item_key = build_item_key(captured.item)
        if item_key in item_keys:
            continue
        if len(item_keys) == MAX_OPTION_COUNT:
            raise ConflictError(f"A poll can have up to {MAX_OPTION_COUNT} options.", code="option_limit")
        session.add(
            StoredOption(
                poll_id=poll.id,
                position=len(item_keys),
                item=captured.item.model_dump(mode="json"),
                public_item=captured.public_item.model_dump(mode="json") if captured.public_item else None,
                provider_reference=captured.provider_reference,
            )
        )
        item_keys.append(item_key)


def close_poll(context: Context, owner_id: uuid.UUID, token: str) -> None:
    with change_poll(context, token) as (session, poll):
        require_owner(poll, owner_id)
        if not poll.is_closed:
            poll.is_closed = True
            notify_voters_of_result(context, session, poll)


def delete_poll(context: Context, owner_id: uuid.UUID, token: str) -> None:
    with change_poll(context, token) as (session, poll):
        require_owner(poll, owner_id)
        session.delete(poll)
