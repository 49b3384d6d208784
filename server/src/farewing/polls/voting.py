import asyncio
import uuid
from datetime import timedelta

from sqlalchemy import delete, func, select

from farewing.auth.models import User
from farewing.context import Context
from farewing.errors import ConflictError
from farewing.polls.changes import change_poll, require_open_poll
from farewing.polls.models import Vote
from farewing.polls.notifications import notify_owner_of_vote
from farewing.polls.queries import require_option
from farewing.rate_limit import RateLimit, enforce_rate_limit

MAX_VOTER_COUNT = 500
VOTE_LIMIT = RateLimit("votes", 60, timedelta(minutes=1))


async def cast_vote(context: Context, voter: User, token: str, option_id: uuid.UUID) -> None:
    await enforce_rate_limit(context, VOTE_LIMIT, voter.id)
    await asyncio.to_thread(save_vote, context, voter, token, option_id)


def save_vote(context: Context, voter: User, token: str, option_id: uuid.UUID) -> None:
    """Add the vote of `voter`, or move their earlier one."""
    with change_poll(context, token) as (session, poll):
        require_open_poll(poll)
        require_option(session, poll, option_id)
        if vote := session.get(Vote, (poll.id, voter.id)):
            vote.option_id = option_id
            return
        if session.scalars(select(func.count()).where(Vote.poll_id == poll.id)).one() >= MAX_VOTER_COUNT:
            raise ConflictError(f"This poll already has {MAX_VOTER_COUNT} votes.", code="voter_limit")
        session.add(Vote(poll_id=poll.id, voter_id=voter.id, option_id=option_id))
        if voter.id != poll.owner_id:
            notify_owner_of_vote(context, session, poll, voter)


async def withdraw_vote(context: Context, voter_id: uuid.UUID, token: str) -> None:
    await enforce_rate_limit(context, VOTE_LIMIT, voter_id)
    await asyncio.to_thread(delete_vote, context, voter_id, token)


def delete_vote(context: Context, voter_id: uuid.UUID, token: str) -> None:
    with change_poll(context, token) as (session, poll):
        require_open_poll(poll)
        session.execute(delete(Vote).filter_by(poll_id=poll.id, voter_id=voter_id))
