import uuid
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import select
from sqlalchemy.orm import Session

from farewing.auth.models import User
from farewing.context import Context


@contextmanager
def change_trips(context: Context, user_id: uuid.UUID) -> Iterator[Session]:
    """Yield the transaction for a change to the trips of `user_id`. Every such change goes through here.

    It locks the user's row, so that concurrent changes cannot create one booking or trip twice.
    """
    with context.database.begin() as session:
        session.execute(select(User.id).where(User.id == user_id).with_for_update(key_share=True))
        yield session
