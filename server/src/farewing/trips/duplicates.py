"""Finds the stored or deleted booking that a draft describes."""

import re
import uuid
from collections.abc import Iterable
from datetime import timedelta

from sqlalchemy import Select, select
from sqlalchemy.orm import Session, selectinload

from farewing.trips.drafts import BookingDraft
from farewing.trips.matching import (
    have_different_travellers,
    is_same_segment,
    list_reference_keys,
    list_segment_keys,
)
from farewing.trips.models import Booking, DeletedBooking, Segment

# Airlines reuse confirmation codes, so a code identifies a booking only within this period.
REFERENCE_LIFETIME = timedelta(days=330)
# Two times on one local date are less than this apart, even if one of them has the wrong time zone.
SAME_DATE_MARGIN = timedelta(days=2)
# An airline's code, such as K7QX2M. An agency's order number is longer or has only digits.
RECORD_LOCATOR_PATTERN = re.compile(r"(?!\d+$)[A-Z\d]{5,8}")


def has_record_locator(reference_keys: Iterable[str]) -> bool:
    return any(map(RECORD_LOCATOR_PATTERN.fullmatch, reference_keys))


def can_be_one_ticket(booking: Booking, draft: BookingDraft) -> bool:
    """An agency and an airline use different codes for one ticket. Any other new code is a new booking."""
    is_imported_flight = booking.kind == "flight" and draft.source in ("email", "gmail")
    # The provider of an imported flight is its airline, even if an agency sent the message.
    has_other_issuer = booking.provider_name != draft.provider_name or (
        has_record_locator(booking.reference_keys) != has_record_locator(list_reference_keys(draft))
    )
    return (
        is_imported_flight and has_other_issuer and not draft.is_cancelled and booking.status != "cancelled"
    )


def has_same_segment(booking: Booking, draft: BookingDraft) -> bool:
    """Compare a booking and a draft that have no confirmation code in common."""
    if booking.reference_keys and list_reference_keys(draft) and not can_be_one_ticket(booking, draft):
        return False
    stored_segments = [segment.read_draft() for segment in booking.segments]
    return any(
        is_same_segment(stored, incoming) and not have_different_travellers(stored, incoming)
        for stored in stored_segments
        for incoming in draft.segments
    )


def find_duplicate_booking(session: Session, user_id: uuid.UUID, draft: BookingDraft) -> Booking | None:
    start_times = [segment.start_at for segment in draft.segments]
    bookings = (
        select(Booking)
        .where(Booking.user_id == user_id, Booking.kind == draft.segments[0].kind)
        .options(selectinload(Booking.segments))
        .order_by(Booking.created_at.desc())
    )
    if draft.source == "inApp" and not draft.is_cancelled:
        # Two checkouts are two purchases.
        bookings = bookings.where(Booking.source != "inApp")

    def filter_by_start(margin: timedelta) -> Select[Booking]:
        is_near = Segment.start_at.between(min(start_times) - margin, max(start_times) + margin)
        return bookings.where(Booking.segments.any(is_near))

    has_same_reference = Booking.reference_keys.overlap(sorted(list_reference_keys(draft)))
    if booking := session.scalar(filter_by_start(REFERENCE_LIFETIME).where(has_same_reference)):
        return booking
    candidates = session.scalars(filter_by_start(SAME_DATE_MARGIN))
    return next((candidate for candidate in candidates if has_same_segment(candidate, draft)), None)


def is_deleted_booking(session: Session, user_id: uuid.UUID, draft: BookingDraft) -> bool:
    first_segment = draft.segments[0]
    reference_keys = sorted(list_reference_keys(draft))
    is_match = DeletedBooking.segment_keys.overlap(sorted(list_segment_keys(draft.segments)))
    if reference_keys:
        # The same flight or stay under a new confirmation code is a new booking.
        is_match &= DeletedBooking.reference_keys == []
        is_match |= DeletedBooking.reference_keys.overlap(reference_keys)
    deleted_bookings = select(DeletedBooking.id).where(
        DeletedBooking.user_id == user_id,
        DeletedBooking.kind == first_segment.kind,
        DeletedBooking.start_at > first_segment.start_at - REFERENCE_LIFETIME,
        is_match,
    )
    return session.scalar(deleted_bookings) is not None


def record_deleted_booking(session: Session, booking: Booking) -> None:
    """A booking that was only typed in is not recorded, so that its confirmation can replace it."""
    if booking.source == "manual" and booking.raw_ref is None:
        return
    segment_keys = list_segment_keys(segment.read_draft() for segment in booking.segments)
    session.add(
        DeletedBooking(
            user_id=booking.user_id,
            kind=booking.kind,
            start_at=booking.segments[0].start_at,
            reference_keys=booking.reference_keys,
            segment_keys=sorted(segment_keys.union(booking.removed_segment_keys)),
        )
    )
