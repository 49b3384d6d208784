from fastapi import APIRouter

from farewing.auth.dependencies import CurrentUser
from farewing.context import AppContext
from farewing.trip_checks import service
from farewing.trip_checks.schemas import CheckDismissal, CheckedTrip
from farewing.trips.router import TripId

router = APIRouter(tags=["trip checks"])


@router.get("/trip-checks")
def list_trip_checks(context: AppContext, user: CurrentUser) -> list[CheckedTrip]:
    """The problems of each upcoming trip, at the current times of its flights."""
    return service.list_trip_checks(context, user)


@router.post("/trips/{tripId}/dismissed-checks", status_code=204)
def dismiss_check(context: AppContext, user: CurrentUser, trip_id: TripId, body: CheckDismissal) -> None:
    """Does nothing for a check that is already dismissed or no longer applies."""
    service.dismiss_check(context, user, trip_id, body.key)
