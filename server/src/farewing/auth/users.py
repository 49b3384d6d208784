import uuid

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from farewing.auth.models import User
from farewing.currency.money import DEFAULT_CURRENCY
from farewing.errors import UnauthorizedError


def get_or_create_user(session: Session, verified_email: str, currency: str = DEFAULT_CURRENCY) -> User:
    email = verified_email.lower()
    session.execute(insert(User).values(email=email, currency=currency).on_conflict_do_nothing())
    return session.scalars(select(User).where(User.email == email)).one()


def lock_user(session: Session, user_id: uuid.UUID) -> User:
    """Lock the user's row until the transaction ends, which also blocks inserts that reference it."""
    user = session.get(User, user_id, with_for_update=True)
    if user is None:
        raise UnauthorizedError("This account has been deleted.")
    return user


def serialize_user_changes(session: Session, user_id: uuid.UUID) -> User | None:
    """Lock the user's row like `lock_user`, but allow inserts that reference it, such as notifications.

    Return None if the account has been deleted.
    """
    return session.get(User, user_id, with_for_update={"key_share": True})
