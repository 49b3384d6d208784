"""Session tokens: random, and stored only as a hash."""

import hashlib
import secrets
import uuid
from datetime import UTC, datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from farewing.auth.models import User, UserSession
from farewing.context import Context

SESSION_LIFETIME = timedelta(days=180)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def create_session_token(session: Session, user_id: uuid.UUID) -> str:
    token = secrets.token_urlsafe(32)
    expires_at = datetime.now(UTC) + SESSION_LIFETIME
    session.add(UserSession(token_hash=hash_token(token), user_id=user_id, expires_at=expires_at))
    return token


def find_user_by_token(context: Context, token: str) -> User | None:
    with context.database() as session:
        return session.scalar(
            select(User)
            .join(UserSession)
            .where(UserSession.token_hash == hash_token(token), UserSession.expires_at > datetime.now(UTC))
        )
