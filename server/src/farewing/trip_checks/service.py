import uuid
from collections.abc import Sequence
from datetime import UTC, datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from farewing.accounts.travellers import select_travellers
from farewing.auth.models import User
from farewing.context import Context
from farewing.trip_checks.models import DismissedCheck
from farewing.trip_checks.rules import check_trip
from farewing.trip_checks.schemas import CheckedTrip
from farewing.trips.changes import change_trips
from farewing.trips.live_trips import LiveTrip, load_live_trips, load_upcoming_trips
from farewing.trips.models import Segment, Trip
from farewing.trips.queries import require_trip


def check_trips(session: Session, user: User, trips: Sequence[LiveTrip]) -> list[CheckedTrip]:
    now = datetime.now(UTC)
    travellers = select_travellers(session, user.id)
    dismissals = session.execute(
        select(Segment.trip_id, DismissedCheck.check_key)
        .join_from(DismissedCheck, Segment)
        .where(Segment.trip_id.in_([trip.id for trip in trips]))
    )
    dismissed_pairs = {(row.trip_id, row.check_key) for row in dismissals}
    return [
        CheckedTrip(
            trip_id=trip.id,
            checks=[
                check
                for check in check_trip(trip, travellers, user.display_name, now)
                if (trip.id, check.key) not in dismissed_pairs
            ],
        )
        for trip in trips
    ]


def list_trip_checks(context: Context, user: User) -> list[CheckedTrip]:
    with context.database() as session:
        return check_trips(session, user, load_upcoming_trips(session, user.id))


def dismiss_check(context: Context, user: User, trip_id: uuid.UUID, check_key: str) -> None:
    with change_trips(context, user.id) as session:
        require_trip(session, user.id, trip_id)
        session.add_all(
            DismissedCheck(segment_id=check.segment_id, check_key=check.key)
            for trip in check_trips(session, user, load_live_trips(session, Trip.id == trip_id))
            for check in trip.checks
            if check.key == check_key
        )
