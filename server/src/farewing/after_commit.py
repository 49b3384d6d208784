"""Side effects that must wait until other processes can see a transaction's rows."""

from collections.abc import Callable

from sqlalchemy import event
from sqlalchemy.orm import Session, SessionTransaction

CALLBACKS_KEY = "after_commit_callbacks"


def run_after_commit(session: Session, callback: Callable[[], object]) -> None:
    """Call `callback` when the outermost transaction of `session` commits, and never if it rolls back."""
    session.info.setdefault(CALLBACKS_KEY, []).append(callback)


@event.listens_for(Session, "after_commit")
def run_callbacks(session: Session) -> None:
    # The event also fires when a savepoint is released.
    if not session.in_nested_transaction():
        for callback in session.info.pop(CALLBACKS_KEY, []):
            callback()


@event.listens_for(Session, "after_transaction_end")
def discard_callbacks(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(CALLBACKS_KEY, None)
