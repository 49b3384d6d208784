from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from farewing.auth.models import User


def get_or_create_user(session: Session, verified_email: str) -> User:
    email = verified_email.lower()
    session.execute(insert(User).values(email=email).on_conflict_do_nothing())
    return session.scalars(select(User).where(User.email == email)).one()
