"""Creates and edits bookings from what the user typed."""

import uuid
from datetime import UTC, datetime

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from farewing.context import Context
from farewing.errors import ConflictError, InvalidInputError
from farewing.trips.booking_import import add_booking, update_booking_status
from farewing.trips.changes import change_trips
from farewing.trips.drafts import BookingDraft, SegmentDraft, SegmentLocation
from farewing.trips.grouping import get_booking_dates, regroup_booking
from farewing.trips.manual_schemas import ManualBooking
from farewing.trips.manual_segments import build_segment_draft
from farewing.trips.matching import (
    FLIGHT_SPECIFIC_FIELDS,
    is_same_segment,
    list_edited_fields,
    list_segment_keys,
    normalize_reference,
)
from farewing.trips.models import Booking, Segment
from farewing.trips.queries import require_booking
from farewing.trips.responses import build_saved_booking
from farewing.trips.schemas import SavedBooking

MAX_MANUAL_BOOKING_COUNT = 2000


def build_segment_drafts(request: ManualBooking) -> list[SegmentDraft]:
    drafts: list[SegmentDraft] = []
    for segment in request.segments:
        try:
            draft = build_segment_draft(segment)
        except InvalidInputError as error:
            field_errors = {
                f"segments.{len(drafts)}.{name}": text for name, text in error.field_errors.items()
            }
            raise InvalidInputError(field_errors) from None
        draft.confirmation_code = draft.confirmation_code or request.confirmation_code or None
        draft.traveller_names = request.traveller_names
        draft.notes = request.notes or None
        drafts.append(draft)
    return drafts


def enforce_booking_limit(session: Session, user_id: uuid.UUID) -> None:
    statement = select(func.count()).where(Booking.user_id == user_id, Booking.source == "manual")
    if session.scalars(statement).one() > MAX_MANUAL_BOOKING_COUNT:
        raise ConflictError(
            f"You can add up to {MAX_MANUAL_BOOKING_COUNT:,} bookings by hand. Delete an old trip first.",
            code="booking_limit",
        )


def create_manual_booking(context: Context, user_id: uuid.UUID, request: ManualBooking) -> SavedBooking:
    draft = BookingDraft("manual", build_segment_drafts(request), request.confirmation_code or None)
    with change_trips(context, user_id) as session:
        booking = add_booking(session, user_id, draft).booking
        # Counted after the insert, so that a repeated request at the limit still succeeds.
        enforce_booking_limit(session, user_id)
    assert booking, "add_booking returns a booking for every manual draft"
    return build_saved_booking(booking)


def apply_location_edit(stored: SegmentLocation, typed: SegmentLocation) -> SegmentLocation:
    """Keep the station name and exact coordinates of an imported location that the user did not change."""
    return stored if (stored.code, stored.address) == (typed.code, typed.address) else typed


def apply_segment_edit(stored: SegmentDraft, typed: SegmentDraft, unchanged_fields: set[str]) -> SegmentDraft:
    values = {name: getattr(typed, name) for name in typed.model_fields_set - unchanged_fields}
    values["start_location"] = apply_location_edit(stored.start_location, typed.start_location)
    # The form has no address field for the end location.
    if (
        values["start_location"] is stored.start_location
        and stored.end_location.code == typed.end_location.code
    ):
        values["end_location"] = stored.end_location
    if stored.kind == "flight" and not is_same_segment(stored, typed):
        values |= dict.fromkeys(FLIGHT_SPECIFIC_FIELDS)
    return stored.model_copy(update=values)


def list_visible_references(booking: Booking) -> set[str]:
    codes = [booking.confirmation_code, *(row.read_draft().confirmation_code for row in booking.segments)]
    return {normalize_reference(code) for code in codes} - {""}


def replace_segments(booking: Booking, request: ManualBooking, typed_drafts: list[SegmentDraft]) -> None:
    rows_by_id: dict[uuid.UUID | None, Segment] = {row.id: row for row in booking.segments}
    # The form shows the first segment's travellers and notes. The others keep theirs unless those change.
    first_draft = booking.segments[0].read_draft()
    unchanged_fields = {"traveller_names", "notes"} - list_edited_fields(first_draft, typed_drafts[0])

    rows = []
    for segment, typed_draft in zip(request.segments, typed_drafts, strict=True):
        if row := rows_by_id.pop(segment.id, None):
            stored_draft = row.read_draft()
            draft = apply_segment_edit(stored_draft, typed_draft, unchanged_fields)
            row.edited_fields = sorted(list_edited_fields(stored_draft, draft).union(row.edited_fields))
        else:
            row = Segment(trip_id=booking.trip_id, issued_at=datetime.now(UTC), is_cancelled=False)
            draft = typed_draft
        row.write_draft(draft)
        rows.append(row)
    booking.segments = sorted(rows, key=lambda row: row.start_at)


def edit_booking(
    context: Context, user_id: uuid.UUID, booking_id: uuid.UUID, request: ManualBooking
) -> SavedBooking:
    with change_trips(context, user_id) as session:
        booking = require_booking(session, user_id, booking_id)
        if request.kind != booking.kind:
            raise InvalidInputError({"kind": f"This is a {booking.kind} booking. Add a new one instead."})
        previous_dates = get_booking_dates(booking)
        previous_references = list_visible_references(booking)
        previous_keys = list_segment_keys(row.read_draft() for row in booking.segments)

        replace_segments(booking, request, build_segment_drafts(request))
        booking.confirmation_code = request.confirmation_code or None

        current_keys = list_segment_keys(row.read_draft() for row in booking.segments)
        booking.removed_segment_keys = sorted(
            previous_keys.union(booking.removed_segment_keys) - current_keys
        )
        # A provider keeps using its own code, whereas a code that was only typed in may have been a mistake.
        known_references = set(booking.reference_keys)
        if booking.source == "manual" and booking.raw_ref is None:
            known_references -= previous_references
        booking.reference_keys = sorted(known_references | list_visible_references(booking))
        update_booking_status(booking)
        regroup_booking(session, booking, previous_dates)
    return build_saved_booking(booking)
