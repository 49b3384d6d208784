"""Adds a booking from any source to a user's trips."""

import uuid
from dataclasses import dataclass
from typing import Literal

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, selectinload

from farewing.trips.drafts import BookingDraft, SegmentDraft
from farewing.trips.duplicates import REFERENCE_LIFETIME, find_duplicate_booking, is_deleted_booking
from farewing.trips.grouping import (
    assign_trip,
    find_overlapping_trip,
    get_booking_dates,
    refresh_trip,
    regroup_booking,
)
from farewing.trips.matching import (
    combine_segments,
    list_reference_keys,
    list_replaced_flights,
    list_segment_keys,
    normalize_reference,
    pair_segments,
)
from farewing.trips.models import Booking, CancelledReference, Segment


@dataclass(frozen=True)
class AddBookingResult:
    # "deleted": the user deleted this booking earlier. "unmatched": a cancellation of no known booking.
    outcome: Literal["created", "updated", "unchanged", "cancelled", "deleted", "unmatched"]
    # With its segments loaded. None for the outcomes "deleted" and "unmatched".
    booking: Booking | None


def add_booking(
    session: Session, user_id: uuid.UUID, draft: BookingDraft, pending_booking: Booking | None = None
) -> AddBookingResult:
    """Create, update or cancel the booking that `draft` describes. `session` comes from `change_trips`.

    `pending_booking` is the row of a checkout that `draft` confirms. It keeps its id and joins a trip.
    """
    if not draft.segments:
        return cancel_by_reference(session, user_id, draft)

    duplicate = find_duplicate_booking(session, user_id, draft)
    if pending_booking:
        session.refresh(pending_booking, ["segments"])
        if duplicate:
            replace_booking(session, duplicate, pending_booking)
    booking = pending_booking or duplicate
    if booking is None:
        if draft.source in ("email", "gmail") and is_deleted_booking(session, user_id, draft):
            return AddBookingResult("deleted", None)
        booking = Booking(
            user_id=user_id,
            kind=draft.segments[0].kind,
            source=draft.source,
            reference_keys=[],
            removed_segment_keys=[],
            segments=[],
        )

    if booking.trip_id is None:
        apply_draft(session, booking, draft)
        assign_trip(session, booking, find_overlapping_trip(session, booking))
        return AddBookingResult("cancelled" if booking.status == "cancelled" else "created", booking)

    previous_dates = get_booking_dates(booking)
    previous_state = [(segment.details, segment.is_cancelled) for segment in booking.segments]
    apply_draft(session, booking, draft)
    regroup_booking(session, booking, previous_dates)
    if previous_state == [(segment.details, segment.is_cancelled) for segment in booking.segments]:
        return AddBookingResult("unchanged", booking)
    return AddBookingResult("cancelled" if booking.status == "cancelled" else "updated", booking)


def replace_booking(session: Session, duplicate: Booking, pending_booking: Booking) -> None:
    """Handle a confirmation message that was imported before its checkout finished."""
    pending_booking.trip_id = duplicate.trip_id
    pending_booking.raw_ref = duplicate.raw_ref
    pending_booking.reference_keys = duplicate.reference_keys
    while duplicate.segments:
        pending_booking.segments.append(duplicate.segments.pop(0))
    session.flush()
    session.delete(duplicate)


def apply_draft(session: Session, booking: Booking, draft: BookingDraft) -> None:
    is_newest = all(draft.issued_at >= segment.issued_at for segment in booking.segments)
    is_charged_in_app = booking.source == "inApp" and booking.amount is not None
    if draft.amount is not None and not is_charged_in_app and (is_newest or booking.amount is None):
        booking.amount, booking.currency = draft.amount, draft.currency
    if draft.raw_ref and (is_newest or booking.raw_ref is None):
        booking.raw_ref = draft.raw_ref
    booking.provider_name = booking.provider_name or draft.provider_name
    booking.confirmation_code = (
        booking.confirmation_code or draft.confirmation_code or draft.segments[0].confirmation_code
    )
    booking.reference_keys = sorted(list_reference_keys(draft).union(booking.reference_keys))
    # New segments cannot be flushed until they have a trip.
    with session.no_autoflush:
        merge_segments(booking, draft)
        apply_cancelled_references(session, booking)


def build_segment(booking: Booking, segment_draft: SegmentDraft, draft: BookingDraft) -> Segment:
    segment = Segment(
        trip_id=booking.trip_id, issued_at=draft.issued_at, is_cancelled=draft.is_cancelled, edited_fields=[]
    )
    segment.write_draft(segment_draft)
    return segment


def merge_segments(booking: Booking, draft: BookingDraft) -> None:
    """The result does not depend on the order in which a booking's messages are imported."""
    rows = list(booking.segments)
    stored = [row.read_draft() for row in rows]
    incoming = [
        segment.model_copy(update={"confirmation_code": segment.confirmation_code or draft.confirmation_code})
        for segment in draft.segments
    ]
    # Only a provider changes an itinerary this way. What the user adds must never replace a segment.
    can_reschedule = draft.source != "manual"
    pairs = pair_segments(stored, incoming, can_reschedule=can_reschedule)

    newer_stored = [row.read_draft() for row in rows if row.issued_at > draft.issued_at]
    outdated_flights = list_replaced_flights(incoming, newer_stored)
    for incoming_index, segment in enumerate(incoming):
        is_removed = bool(list_segment_keys([segment]).intersection(booking.removed_segment_keys))
        if incoming_index in pairs:
            update_segment(rows[pairs[incoming_index]], segment, draft)
        elif not is_removed and segment not in outdated_flights:
            booking.segments.append(build_segment(booking, segment, draft))

    replaced_flights = list_replaced_flights(stored, incoming) if can_reschedule else []
    for stored_index, row in enumerate(rows):
        is_replaced = stored_index not in pairs.values() and stored[stored_index] in replaced_flights
        if is_replaced and row.issued_at <= draft.issued_at:
            booking.segments.remove(row)
    booking.segments.sort(key=lambda row: row.start_at)


def update_segment(row: Segment, incoming: SegmentDraft, draft: BookingDraft) -> None:
    is_newer = draft.issued_at >= row.issued_at
    edited_fields = [] if draft.source == "manual" else row.edited_fields
    row.write_draft(
        combine_segments(row.read_draft(), incoming, is_incoming_newer=is_newer, edited_fields=edited_fields)
    )
    if is_newer:
        row.issued_at = draft.issued_at
        row.is_cancelled = draft.is_cancelled


def apply_cancelled_references(session: Session, booking: Booking) -> None:
    """The code of some segments cancels those. Any other code of the booking cancels all of them."""
    cancellations = session.scalars(
        select(CancelledReference).where(
            CancelledReference.user_id == booking.user_id,
            CancelledReference.reference_key.in_(booking.reference_keys),
        )
    )
    for cancellation in cancellations:
        named_segments = [
            segment
            for segment in booking.segments
            if normalize_reference(segment.read_draft().confirmation_code) == cancellation.reference_key
        ]
        for segment in named_segments or booking.segments:
            if segment.issued_at <= cancellation.issued_at < segment.start_at + REFERENCE_LIFETIME:
                segment.is_cancelled = True
    update_booking_status(booking)


def update_booking_status(booking: Booking) -> None:
    booking.status = "cancelled" if all(segment.is_cancelled for segment in booking.segments) else "confirmed"


def cancel_by_reference(session: Session, user_id: uuid.UUID, draft: BookingDraft) -> AddBookingResult:
    reference_key = normalize_reference(draft.confirmation_code)
    session.execute(
        insert(CancelledReference)
        .values(user_id=user_id, reference_key=reference_key, issued_at=draft.issued_at)
        .on_conflict_do_nothing()
    )
    # A package has one code for a flight booking and a hotel booking.
    bookings = session.scalars(
        select(Booking)
        .where(Booking.user_id == user_id, Booking.reference_keys.contains([reference_key]))
        .options(selectinload(Booking.segments))
        .order_by(Booking.created_at.desc())
    ).all()
    if not bookings:
        return AddBookingResult("unmatched", None)
    for booking in bookings:
        apply_cancelled_references(session, booking)
        refresh_trip(session, booking.segments[0].trip_id)
    is_cancelled = any(segment.is_cancelled for segment in bookings[0].segments)
    return AddBookingResult("cancelled" if is_cancelled else "unchanged", bookings[0])
