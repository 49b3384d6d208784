import uuid
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import select
from sqlalchemy.orm import Session

from farewing.auth.users import serialize_user_changes
from farewing.context import Context
from farewing.flight_status.watching import watch_trip_flights
from farewing.realtime.events import TripsChangedEvent
from farewing.realtime.publishing import close_topic, publish_event
from farewing.realtime.topics import build_topic
from farewing.trips.models import Trip


@contextmanager
def change_trips(context: Context, user_id: uuid.UUID) -> Iterator[Session]:
    """Yield the transaction for a change to the trips of `user_id`. Every such change goes through here.

    It locks the user's row, so that concurrent changes cannot create one booking or trip twice.
    """
    with context.database.begin() as session:
        serialize_user_changes(session, user_id)
        previous_tokens = load_share_tokens(session, user_id)
        yield session
        watch_trip_flights(session, user_id)
        current_tokens = load_share_tokens(session, user_id)

    publish_event(context, build_topic("user", user_id), TripsChangedEvent())
    for trip_id, share_token in previous_tokens.items():
        if current_tokens.get(trip_id) == share_token:
            publish_event(context, build_topic("trip", trip_id), TripsChangedEvent())
        else:
            close_topic(context, build_topic("trip", trip_id))


def load_share_tokens(session: Session, user_id: uuid.UUID) -> dict[uuid.UUID, str | None]:
    statement = select(Trip.id, Trip.share_token).where(
        Trip.user_id == user_id, Trip.share_token.is_not(None)
    )
    return {row.id: row.share_token for row in session.execute(statement)}
