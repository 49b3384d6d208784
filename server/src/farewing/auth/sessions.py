"""Session tokens: random, and stored only as a hash."""

import hashlib
import secrets
import uuid
from datetime import UTC, datetime, timedelta

from sqlalchemy import bindparam, delete, select
from sqlalchemy.orm import Session

from farewing.auth.models import User, UserSession
from farewing.auth.schemas import Account, AccountSession
from farewing.context import Context
from farewing.realtime.publishing import close_topic
from farewing.realtime.topics import build_topic

SESSION_LIFETIME = timedelta(days=180)

# Every authenticated request runs this, so it is built once.
SESSION_USER_QUERY = (
    select(User)
    .join(UserSession)
    .where(UserSession.token_hash == bindparam("token_hash"), UserSession.expires_at > bindparam("now"))
)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def create_session_token(session: Session, user_id: uuid.UUID) -> str:
    token = secrets.token_urlsafe(32)
    expires_at = datetime.now(UTC) + SESSION_LIFETIME
    session.add(UserSession(token_hash=hash_token(token), user_id=user_id, expires_at=expires_at))
    return token


def start_account_session(session: Session, user: User) -> AccountSession:
    return AccountSession(token=create_session_token(session, user.id), account=Account.model_validate(user))


def find_user_by_token(context: Context, token: str) -> User | None:
    with context.database() as session:
        # Saves the round trips of BEGIN and ROLLBACK.
        session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
        return session.scalar(SESSION_USER_QUERY, {"token_hash": hash_token(token), "now": datetime.now(UTC)})


def end_session(context: Context, user_id: uuid.UUID, token: str) -> None:
    with context.database.begin() as session:
        session.execute(delete(UserSession).where(UserSession.token_hash == hash_token(token)))
    close_topic(context, build_topic("user", user_id))


def end_earlier_sessions(context: Context, user_id: uuid.UUID, started_before: datetime) -> None:
    is_earlier = UserSession.expires_at < started_before + SESSION_LIFETIME
    with context.database.begin() as session:
        session.execute(delete(UserSession).where(UserSession.user_id == user_id, is_earlier))
    close_topic(context, build_topic("user", user_id))


def delete_expired_sessions(context: Context) -> None:
    with context.database.begin() as session:
        session.execute(delete(UserSession).where(UserSession.expires_at <= datetime.now(UTC)))
