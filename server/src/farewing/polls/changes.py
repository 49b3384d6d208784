"""The transaction of a change to a poll, and its announcement to viewers."""

import uuid
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import select
from sqlalchemy.orm import Session

from farewing.context import Context
from farewing.errors import ConflictError
from farewing.polls.models import StoredPoll
from farewing.polls.queries import PollNotFoundError, build_member_condition, require_poll
from farewing.realtime.events import PollChangedEvent
from farewing.realtime.publishing import publish_after_commit
from farewing.realtime.topics import build_topic


@contextmanager
def change_poll(context: Context, token: str) -> Iterator[tuple[Session, StoredPoll]]:
    """Lock the poll's row, so that no vote commits after the poll has closed."""
    with context.database.begin() as session:
        poll = require_poll(session, token, for_update=True)
        announce_change(context, session, poll.id)
        yield session, poll


def require_owner(poll: StoredPoll, user_id: uuid.UUID) -> None:
    if poll.owner_id != user_id:
        raise PollNotFoundError


def require_open_poll(poll: StoredPoll) -> None:
    if poll.is_closed:
        raise ConflictError("This poll has closed.", code="poll_closed")


def announce_change(context: Context, session: Session, poll_id: uuid.UUID) -> None:
    publish_after_commit(context, session, build_topic("poll", poll_id), PollChangedEvent())


def announce_member_change(context: Context, session: Session, user_id: uuid.UUID) -> None:
    """Refresh each poll that shows the user. Call this before renaming or deleting the user."""
    for poll_id in session.scalars(select(StoredPoll.id).where(build_member_condition(user_id))):
        announce_change(context, session, poll_id)
