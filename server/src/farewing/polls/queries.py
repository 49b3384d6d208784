"""Reads polls. Every response about a poll is built here, so that one rule hides deals."""

import re
import uuid
from collections import Counter
from dataclasses import dataclass, field

from sqlalchemy import ColumnElement, func, select, union
from sqlalchemy.orm import Session

from farewing.auth.models import User
from farewing.context import Context
from farewing.currency.money import Rates, convert_amount
from farewing.errors import ConflictError, NotFoundError
from farewing.polls.models import StoredOption, StoredPoll, Vote
from farewing.polls.schemas import Poll, PollItem, PollOption, PollSummary, poll_item_adapter
from farewing.search.snapshots import ReferencedOffer
from farewing.web.pages import build_public_url

TOKEN_BYTES = 24
TOKEN_PATTERN = re.compile(r"[A-Za-z0-9_-]{32}")
MAX_LISTED_POLL_COUNT = 200


@dataclass(frozen=True, kw_only=True)
class Viewer:
    user_id: uuid.UUID | None
    can_see_deals: bool
    # None leaves each price in the currency of its search.
    currency: str | None = None
    rates: Rates = field(default_factory=dict)


class PollNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("This poll was deleted, or its link is incomplete.")


def require_poll(session: Session, token: str, *, for_update: bool = False) -> StoredPoll:
    if not TOKEN_PATTERN.fullmatch(token):
        raise PollNotFoundError
    statement = select(StoredPoll).filter_by(token=token)
    poll = session.scalar(statement.with_for_update() if for_update else statement)
    if poll is None:
        raise PollNotFoundError
    return poll


def require_option(session: Session, poll: StoredPoll, option_id: uuid.UUID) -> StoredOption:
    option = session.scalar(select(StoredOption).filter_by(id=option_id, poll_id=poll.id))
    if option is None:
        raise NotFoundError("That option isn't part of this poll.", code="option_not_found")
    return option


def load_option_offer(context: Context, token: str, option_id: uuid.UUID) -> ReferencedOffer:
    with context.database() as session:
        option = require_option(session, require_poll(session, token), option_id)
    item = poll_item_adapter.validate_python(option.item)
    if item.kind == "meetUp" or option.provider_reference is None:
        raise ConflictError("Search flights to this destination to book it.")
    return ReferencedOffer(snapshot=item.snapshot, provider_reference=option.provider_reference)


def select_winner_ids(voted_option_ids: list[uuid.UUID]) -> set[uuid.UUID]:
    vote_counts = Counter(voted_option_ids)
    highest_count = max(vote_counts.values(), default=0)
    return {option_id for option_id, vote_count in vote_counts.items() if vote_count == highest_count}


def get_poll(context: Context, token: str, viewer: Viewer) -> Poll:
    item_column = StoredOption.item if viewer.can_see_deals else StoredOption.public_item
    with context.database() as session:
        session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        poll = require_poll(session, token)
        owner_name = session.scalars(select(User.display_name).filter_by(id=poll.owner_id)).one()
        option_rows = session.execute(
            select(StoredOption.id, item_column).filter_by(poll_id=poll.id).order_by(StoredOption.position)
        ).all()
        votes = session.execute(
            select(Vote.option_id, Vote.voter_id, User.display_name)
            .join(User)
            .where(Vote.poll_id == poll.id)
            .order_by(Vote.created_at)
        ).all()

    winner_ids = select_winner_ids([vote.option_id for vote in votes]) if poll.is_closed else set()
    options = [
        build_option(
            option_id,
            poll_item_adapter.validate_python(item),
            viewer,
            voter_names=[vote.display_name for vote in votes if vote.option_id == option_id],
            is_winner=option_id in winner_ids,
        )
        for option_id, item in option_rows
        if item is not None
    ]
    return Poll(
        token=poll.token,
        url=build_public_url(context.settings, f"/p/{poll.token}"),
        title=poll.title,
        owner_name=owner_name,
        is_owner=poll.owner_id == viewer.user_id,
        is_closed=poll.is_closed,
        options=options,
        hidden_option_count=len(option_rows) - len(options),
        vote_count=len(votes),
        winner_count=len(winner_ids),
        voted_option_id=next((vote.option_id for vote in votes if vote.voter_id == viewer.user_id), None),
    )


def build_option(
    option_id: uuid.UUID, item: PollItem, viewer: Viewer, *, voter_names: list[str], is_winner: bool
) -> PollOption:
    if item.kind == "meetUp":
        price, currency, priced_at = item.fare.price, item.currency, item.checked_at
    else:
        offer = item.snapshot.offer
        price, currency, priced_at = offer.price, offer.currency, offer.fetched_at
        # The fares of a meet-up are not converted, because they must add up to their total.
        if viewer.currency is not None and viewer.currency != currency:
            converted_price = convert_amount(
                offer.charge_price, offer.charge_currency, viewer.currency, viewer.rates
            )
            if converted_price is not None:
                price, currency = converted_price, viewer.currency
    return PollOption(
        id=option_id,
        item=item,
        price=price,
        currency=currency,
        priced_at=priced_at,
        vote_count=len(voter_names),
        voter_names=voter_names,
        is_winner=is_winner,
    )


def build_member_condition(user_id: uuid.UUID) -> ColumnElement[bool]:
    """Match the polls that the user owns or has voted in."""
    owned_ids = select(StoredPoll.id).filter_by(owner_id=user_id).correlate(None)
    return StoredPoll.id.in_(union(owned_ids, select(Vote.poll_id).filter_by(voter_id=user_id)))


def list_polls(context: Context, user_id: uuid.UUID) -> list[PollSummary]:
    is_poll_option = StoredOption.poll_id == StoredPoll.id
    kind = select(StoredOption.item["kind"].astext).where(is_poll_option, StoredOption.position == 0)
    statement = (
        select(
            StoredPoll.token,
            StoredPoll.title,
            StoredPoll.is_closed,
            StoredPoll.created_at,
            User.display_name.label("owner_name"),
            (StoredPoll.owner_id == user_id).label("is_owner"),
            kind.label("kind"),
            select(func.count()).where(is_poll_option).label("option_count"),
            select(func.count()).where(Vote.poll_id == StoredPoll.id).label("vote_count"),
        )
        .join_from(StoredPoll, User)
        .where(build_member_condition(user_id))
        .order_by(StoredPoll.created_at.desc())
        .limit(MAX_LISTED_POLL_COUNT)
    )
    with context.database() as session:
        return [PollSummary(**row) for row in session.execute(statement).mappings()]
