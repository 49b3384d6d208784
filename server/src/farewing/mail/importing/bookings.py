"""Applies one extraction to a user's trips."""

import uuid
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import UTC, date

from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from farewing.auth.models import User
from farewing.mail.extraction.results import MailExtraction
from farewing.mail.extraction.results import Segment as ExtractedSegment
from farewing.mail.importing.segment_drafts import (
    ESTIMATED_ARRIVAL_NOTE,
    build_segment_draft,
    find_stored_segment,
)
from farewing.mail.models import InboundMail
from farewing.trips.booking_import import AddBookingResult, add_booking
from farewing.trips.drafts import BookingDraft, SegmentDraft
from farewing.trips.duplicates import SAME_DATE_MARGIN
from farewing.trips.matching import is_same_segment, normalize_reference
from farewing.trips.models import Booking, Segment, Trip


@dataclass(frozen=True)
class ImportResult:
    booking_results: list[AddBookingResult]
    # Segments that lack a value which only the user can supply.
    incomplete_segments: list[ExtractedSegment]


def load_related_segments(
    session: Session, user_id: uuid.UUID, segments: Sequence[ExtractedSegment]
) -> list[SegmentDraft]:
    start_times = {segment.start.to_datetime().replace(tzinfo=UTC) for segment in segments}
    reference_keys = sorted({normalize_reference(segment.confirmation_code) for segment in segments})
    is_related = or_(
        Booking.reference_keys.overlap(reference_keys),
        *(Segment.start_at.between(time - SAME_DATE_MARGIN, time + SAME_DATE_MARGIN) for time in start_times),
    )
    rows = session.scalars(
        select(Segment)
        .join(Booking)
        .where(Booking.user_id == user_id, is_related)
        .order_by(Segment.is_cancelled, Segment.start_at)
    )
    return [row.read_draft() for row in rows]


def find_default_tz(session: Session, user_id: uuid.UUID, day: date) -> str:
    """Return the time zone of the user's destination on `day`, or else of the user's phone."""
    destination = session.scalar(
        select(Trip.destination).where(Trip.user_id == user_id, Trip.start_date <= day, Trip.end_date >= day)
    )
    return str(destination["tz"]) if destination else session.get_one(User, user_id).time_zone


def build_booking_draft(
    mail: InboundMail, extraction: MailExtraction, confirmation_code: str | None, segments: list[SegmentDraft]
) -> BookingDraft:
    return BookingDraft(
        source=mail.source,
        segments=segments,
        confirmation_code=confirmation_code,
        provider_name=extraction.provider_name,
        is_cancelled=extraction.is_cancellation,
        raw_ref=str(mail.id),
        # A Date header in the future would outrank every later change.
        issued_at=min(extraction.sent_at, mail.received_at),
    )


def replace_estimated_arrivals(booking: Booking, drafts: Sequence[SegmentDraft]) -> None:
    """A stated arrival replaces an estimate, even if it comes from an older message."""
    for row in booking.segments:
        stored = row.read_draft()
        if stored.notes != ESTIMATED_ARRIVAL_NOTE or "end_at" in row.edited_fields:
            continue
        for draft in drafts:
            if is_same_segment(stored, draft) and draft.start_at == stored.start_at:
                row.write_draft(stored.model_copy(update={"end_at": draft.end_at, "notes": draft.notes}))


def add_segments(
    session: Session, mail: InboundMail, extraction: MailExtraction, drafts: Sequence[SegmentDraft]
) -> list[AddBookingResult]:
    """Add one booking for each kind and confirmation code among `drafts`."""
    groups = defaultdict(list)
    for draft in drafts:
        groups[draft.kind, draft.confirmation_code].append(draft)
    results = []
    for (_, code), group in groups.items():
        result = add_booking(session, mail.user_id, build_booking_draft(mail, extraction, code, group))
        if result.booking:
            replace_estimated_arrivals(result.booking, group)
        results.append(result)
    return results


def cancel_listed_segments(
    session: Session, mail: InboundMail, extraction: MailExtraction
) -> list[AddBookingResult]:
    if not extraction.cancelled_segments:
        return []
    stored_segments = load_related_segments(session, mail.user_id, extraction.cancelled_segments)
    drafts = []
    for segment in extraction.cancelled_segments:
        # The same flight or stay under another code is the booking that replaces the cancelled one.
        references = ("", normalize_reference(segment.confirmation_code))
        candidates = [
            stored
            for stored in stored_segments
            if normalize_reference(stored.confirmation_code) in references
        ]
        if stored := find_stored_segment(segment, candidates):
            drafts.append(stored)
    return add_segments(session, mail, replace(extraction, is_cancellation=True), drafts)


def import_cancellation(
    session: Session, mail: InboundMail, extraction: MailExtraction
) -> list[AddBookingResult]:
    """Cancel the stored segments that the message lists, or else everything under its confirmation code."""
    if results := cancel_listed_segments(session, mail, extraction):
        return results
    if not normalize_reference(extraction.confirmation_code):
        return []
    draft = build_booking_draft(mail, extraction, extraction.confirmation_code, [])
    return [add_booking(session, mail.user_id, draft)]


def import_extraction(session: Session, mail: InboundMail, extraction: MailExtraction) -> ImportResult:
    """`session` comes from `change_trips`."""
    if extraction.is_cancellation:
        return ImportResult(import_cancellation(session, mail, extraction), [])
    stored_segments = load_related_segments(session, mail.user_id, extraction.segments)
    drafts, incomplete_segments = [], []
    for segment in extraction.segments:
        default_tz = find_default_tz(session, mail.user_id, segment.start.date)
        if draft := build_segment_draft(segment, find_stored_segment(segment, stored_segments), default_tz):
            draft.confirmation_code = segment.confirmation_code
            draft.traveller_names = list(extraction.traveller_names)
            drafts.append(draft)
        else:
            incomplete_segments.append(segment)
    results = add_segments(session, mail, extraction, drafts)
    # Afterwards, so that a flight which one of `drafts` has replaced is no longer found.
    results += cancel_listed_segments(session, mail, extraction)
    return ImportResult(results, incomplete_segments)
