import uuid
from typing import Annotated

from fastapi import APIRouter, Path

from farewing.auth.dependencies import CurrentUser
from farewing.context import AppContext
from farewing.trips import manual_entry, queries, service, sharing
from farewing.trips.manual_schemas import ManualBooking
from farewing.trips.schemas import BookingMove, SavedBooking, TripDetail, TripList, TripMerge, TripUpdate

TripId = Annotated[uuid.UUID, Path(alias="tripId")]
BookingId = Annotated[uuid.UUID, Path(alias="bookingId")]

router = APIRouter(tags=["trips"])


@router.get("/trips")
def list_trips(context: AppContext, user: CurrentUser) -> TripList:
    return queries.list_trips(context, user.id)


@router.get("/trips/{tripId}")
def get_trip(context: AppContext, user: CurrentUser, trip_id: TripId) -> TripDetail:
    return queries.get_trip(context, user.id, trip_id)


@router.patch("/trips/{tripId}")
def update_trip(context: AppContext, user: CurrentUser, trip_id: TripId, body: TripUpdate) -> TripDetail:
    return service.update_trip(context, user.id, trip_id, body)


@router.delete("/trips/{tripId}", status_code=204)
def delete_trip(context: AppContext, user: CurrentUser, trip_id: TripId) -> None:
    """Deletes the trip and its bookings. It cancels nothing at a provider."""
    service.delete_trip(context, user.id, trip_id)


@router.post("/trips/{tripId}/merge")
def merge_trips(context: AppContext, user: CurrentUser, trip_id: TripId, body: TripMerge) -> TripDetail:
    """Moves the other trip's bookings into this trip, and deletes the other trip."""
    return service.merge_trips(context, user.id, trip_id, body.other_trip_id)


@router.post("/trips/{tripId}/share")
def share_trip(context: AppContext, user: CurrentUser, trip_id: TripId) -> TripDetail:
    """Creates the trip's share link unless it has one."""
    return sharing.share_trip(context, user.id, trip_id)


@router.delete("/trips/{tripId}/share")
def revoke_share_link(context: AppContext, user: CurrentUser, trip_id: TripId) -> TripDetail:
    return sharing.revoke_share_link(context, user.id, trip_id)


@router.post("/bookings/manual")
def create_manual_booking(context: AppContext, user: CurrentUser, body: ManualBooking) -> SavedBooking:
    """Adds a booking to the trip that its dates overlap, or to a new trip. A repeat adds nothing."""
    return manual_entry.create_manual_booking(context, user.id, body)


@router.put("/bookings/{bookingId}")
def edit_booking(
    context: AppContext, user: CurrentUser, booking_id: BookingId, body: ManualBooking
) -> SavedBooking:
    """Later imports of the booking leave the changed fields as they are."""
    return manual_entry.edit_booking(context, user.id, booking_id, body)


@router.post("/bookings/{bookingId}/move")
def move_booking(
    context: AppContext, user: CurrentUser, booking_id: BookingId, body: BookingMove
) -> SavedBooking:
    return service.move_booking(context, user.id, booking_id, body.trip_id)


@router.delete("/bookings/{bookingId}", status_code=204)
def delete_booking(context: AppContext, user: CurrentUser, booking_id: BookingId) -> None:
    """Removes the booking from its trip. It cancels nothing at a provider."""
    service.delete_booking(context, user.id, booking_id)
