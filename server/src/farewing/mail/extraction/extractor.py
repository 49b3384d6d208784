"""Reads bookings from a raw message. docs/mail-extraction.md describes the stages."""

from dataclasses import replace
from datetime import date, datetime

from farewing.mail.extraction.documents.mime import read_mail
from farewing.mail.extraction.documents.text import normalize_text
from farewing.mail.extraction.layout.cancellations import detect_cancellation
from farewing.mail.extraction.layout.findings import collect_findings
from farewing.mail.extraction.layout.flights import read_flights
from farewing.mail.extraction.layout.references import find_references, select_main_reference
from farewing.mail.extraction.layout.stays import read_stays
from farewing.mail.extraction.layout.travellers import (
    MAX_TRAVELLER_COUNT,
    find_traveller_names,
    format_traveller_name,
)
from farewing.mail.extraction.merging import is_same_segment, merge_segments, remove_contradicted_flights
from farewing.mail.extraction.results import Findings, MailExtraction, Segment
from farewing.mail.extraction.senders import find_sender_carrier, get_provider_name
from farewing.mail.extraction.sources import Sources, collect_sources
from farewing.mail.extraction.structured.calendars import read_calendar
from farewing.mail.extraction.structured.passes import read_boarding_pass
from farewing.mail.extraction.structured.records import MessageContext, Records
from farewing.mail.extraction.structured.schema_org import read_reservations
from farewing.mail.extraction.tokens.document import Document
from farewing.mail.extraction.tokens.tokenizer import tokenize_text
from farewing.mail.extraction.tokens.types import TimeToken
from farewing.mail.extraction.validation import is_valid_segment


def select_valid_segments(segments: list[Segment], sent_date: date) -> list[Segment]:
    return merge_segments(segment for segment in segments if is_valid_segment(segment, sent_date))


def read_layout(renderings: list[Document], sent_date: date) -> list[Segment]:
    """Return the segments of the rendering that gives the most complete ones."""
    readings = [
        select_valid_segments([*read_flights(document, sent_date), *read_stays(document)], sent_date)
        for document in renderings
    ]
    return max(readings, key=lambda segments: sum(1 if segment.end else 0.4 for segment in segments))


def read_structured_sources(sources: Sources, context: MessageContext) -> Records:
    records = Records()
    read_reservations(sources.markup_items, context, records)
    for wallet_pass in sources.passes:
        read_boarding_pass(wallet_pass, context.sent_date, records)
    for calendar in sources.calendars:
        read_calendar(calendar, context, records)
    return records


def select_cancelled_flights(records: Records, segments: list[Segment], sent_date: date) -> list[Segment]:
    """Return the flights that the message cancels for all passengers, although it confirms `segments`."""
    return [
        cancelled
        for cancelled in select_valid_segments(records.cancelled_segments, sent_date)
        if cancelled.kind == "flight" and not any(is_same_segment(cancelled, other) for other in segments)
    ]


def select_confirmation_code(
    segments: list[Segment], records: Records, documents: list[Document]
) -> str | None:
    codes = [*(segment.confirmation_code for segment in segments), *records.confirmation_codes]
    return next(filter(None, codes), None) or select_main_reference(
        [reference for document in documents for reference in find_references(document)]
    )


def select_traveller_names(records: Records, documents: list[Document]) -> tuple[str, ...]:
    names = list(filter(None, map(format_traveller_name, records.traveller_names)))
    names = names or next(filter(None, map(find_traveller_names, documents)), [])
    return tuple(dict.fromkeys(names))[:MAX_TRAVELLER_COUNT]


def select_findings(documents: list[Document]) -> Findings:
    return max(map(collect_findings, documents), key=lambda findings: sum(map(bool, vars(findings).values())))


def extract_mail(raw_message: bytes, received_at: datetime) -> MailExtraction:
    """Extract the bookings of an RFC 5322 message. `received_at` stands in for a missing Date header.

    Raises MailLimitError if `raw_message` is too large, too deeply nested or has too many parts.
    """
    sources = collect_sources(read_mail(raw_message, received_at))
    headers = sources.headers
    sent_date, sender_carrier = headers.sent_at.date(), find_sender_carrier(headers.sender)
    subject_line = normalize_text(headers.subject)
    document_groups = [
        [tokenize_text(f"{subject_line}\n{text}", sent_date, sender_carrier) for text in texts]
        for texts in sources.renderings or [[""]]
    ]
    documents = [document for group in document_groups for document in group]
    visible_times = frozenset(
        token.time for document in documents for token in document.get_tokens(TimeToken)
    )
    records = read_structured_sources(sources, MessageContext(sent_date, sender_carrier, visible_times))
    layout_segments = [segment for group in document_groups for segment in read_layout(group, sent_date)]
    layout_segments = remove_contradicted_flights(
        layout_segments, select_valid_segments(records.segments, sent_date)
    )

    is_cancellation = (records.has_cancellation and not records.segments) or detect_cancellation(documents[0])
    if is_cancellation:
        candidates = records.cancelled_segments + records.segments + layout_segments
    else:
        # The text of a partial cancellation also shows the cancelled segments.
        candidates = records.segments + ([] if records.has_cancellation else layout_segments)
    segments = select_valid_segments(candidates, sent_date)
    code = select_confirmation_code(segments, records, documents)
    segments = [replace(segment, confirmation_code=segment.confirmation_code or code) for segment in segments]
    cancelled_segments = (
        segments if is_cancellation else select_cancelled_flights(records, segments, sent_date)
    )
    return MailExtraction(
        subject=headers.subject,
        sent_at=headers.sent_at,
        text="\n\n".join(texts[0] for texts in sources.renderings),
        provider_name=get_provider_name(segments, headers.sender),
        confirmation_code=code,
        traveller_names=select_traveller_names(records, documents),
        segments=() if is_cancellation else tuple(segments),
        is_cancellation=is_cancellation,
        cancelled_segments=tuple(cancelled_segments),
        findings=None if segments and not is_cancellation else select_findings(documents),
        attachments=tuple(sources.attachments),
    )
