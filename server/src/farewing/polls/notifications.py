import uuid

from sqlalchemy import select
from sqlalchemy.orm import Session

from farewing.auth.models import User
from farewing.context import Context
from farewing.notifications.schemas import NotificationTarget
from farewing.notifications.service import NotificationDraft, create_notification, create_notifications
from farewing.polls.models import StoredPoll, Vote


def notify_owner_of_vote(context: Context, session: Session, poll: StoredPoll, voter: User) -> None:
    draft = NotificationDraft(
        user_id=poll.owner_id,
        # A hash, because the key is part of the owner's data export, which must not reveal `voter.id`.
        change_key=f"poll:vote:{uuid.uuid5(poll.id, str(voter.id))}",
        kind="pollVote",
        title=f"{voter.display_name or 'Someone'} voted in your poll",
        body=poll.title,
        target=NotificationTarget(type="poll", id=poll.token),
    )
    create_notification(context, session, draft)


def notify_voters_of_result(context: Context, session: Session, poll: StoredPoll) -> None:
    voter_ids = select(Vote.voter_id).where(Vote.poll_id == poll.id, Vote.voter_id != poll.owner_id)
    drafts = [
        NotificationDraft(
            user_id=voter_id,
            change_key=f"poll:closed:{poll.id}",
            kind="pollClosed",
            title="The poll has closed. See the result",
            body=poll.title,
            target=NotificationTarget(type="poll", id=poll.token),
        )
        for voter_id in session.scalars(voter_ids)
    ]
    create_notifications(context, session, drafts)
