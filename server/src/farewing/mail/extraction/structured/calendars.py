"""Bookings in iCalendar events. An event gives the times; its texts say what is booked."""

from collections.abc import Iterator
from dataclasses import dataclass

import icalendar

from farewing.mail.extraction.documents.mime import VALID_YEARS
from farewing.mail.extraction.documents.text import normalize_name, normalize_text
from farewing.mail.extraction.layout.findings import collect_findings
from farewing.mail.extraction.layout.flights import read_flights
from farewing.mail.extraction.layout.names import find_location_code
from farewing.mail.extraction.layout.references import find_references, select_main_reference
from farewing.mail.extraction.layout.stays import read_stays
from farewing.mail.extraction.limits import MAX_RECORD_COUNT, MAX_STRUCTURED_CHARACTERS
from farewing.mail.extraction.results import CarSegment, FlightSegment, HotelSegment, Segment
from farewing.mail.extraction.structured.records import (
    MessageContext,
    Records,
    Timestamp,
    convert_timestamp,
    resolve_flight_times,
)
from farewing.mail.extraction.tokens.document import Document
from farewing.mail.extraction.tokens.tokenizer import tokenize_text


@dataclass
class Event:
    # Summary, location and description, in that order.
    document: Document
    location: str | None
    start: Timestamp
    end: Timestamp
    is_cancelled: bool

    def has_summary_keyword(self, *kinds: str) -> bool:
        return any(token.line_index == 0 for token in self.document.get_keywords(*kinds))


def parse_events(text: str, context: MessageContext) -> Iterator[Event]:
    # Given one line of text, the library would read it as the path of a file.
    for calendar in icalendar.Calendar.from_ical(text.encode(errors="replace"), multiple=True):
        for event in calendar.walk("VEVENT")[:MAX_RECORD_COUNT]:
            if not (
                isinstance(event, icalendar.Event)
                and event.start.year in VALID_YEARS
                and event.end.year in VALID_YEARS
            ):
                continue
            summary, location, description = (
                str(event.get(key, "")) for key in ("summary", "location", "description")
            )
            event_text = normalize_text(f"{summary}\n{location}\n{description}")
            yield Event(
                tokenize_text(event_text, context.sent_date, context.sender_carrier),
                normalize_name(location) or None,
                event.start,
                event.end,
                is_cancelled="CANCEL" in f"{calendar.get('method')} {event.get('status')}".upper(),
            )


def join_events(events: list[Event]) -> list[Event]:
    """Join a check-in or pick-up event with the next check-out or drop-off event."""
    joined_events = list(events)
    for start_kind, end_kind in (("check_in", "check_out"), ("pickup", "dropoff")):
        start_event = None
        for event in events:
            if event.has_summary_keyword(start_kind):
                start_event = event
            elif (
                start_event
                and event.has_summary_keyword(end_kind)
                and not event.has_summary_keyword("flight")
            ):
                start_event.end, start_event = event.start, None
                joined_events = [other for other in joined_events if other is not event]
    return joined_events


def build_segment(event: Event, context: MessageContext) -> Segment | None:
    findings = collect_findings(event.document)
    code = select_main_reference(find_references(event.document))
    if findings.carrier and findings.flight_number and findings.origin and findings.destination:
        route = (findings.origin, findings.destination)
        arrival = None if event.end == event.start else event.end
        departure_time, arrival_time = resolve_flight_times(
            route, event.start, arrival, context, is_offset_reliable=True
        )
        return FlightSegment(
            confirmation_code=code,
            carrier=findings.carrier,
            flight_number=findings.flight_number,
            origin=findings.origin,
            destination=findings.destination,
            start=departure_time,
            end=arrival_time,
        )

    # A conference at a hotel is no stay.
    if not (code or event.has_summary_keyword("check_in", "pickup", "hotel", "lodging", "car")):
        return None
    location_code = find_location_code(event.location, event.document.get_line(0))
    start, end = convert_timestamp(event.start, location_code), convert_timestamp(event.end, location_code)
    if findings.kind == "hotel":
        return HotelSegment(
            confirmation_code=code,
            name=findings.name,
            address=event.location,
            location_code=location_code,
            start=start,
            end=end,
        )
    if findings.kind == "car":
        return CarSegment(
            confirmation_code=code,
            company=findings.name,
            pickup_location=event.location,
            location_code=location_code,
            start=start,
            end=end,
        )
    return None


def read_calendar(text: str, context: MessageContext, records: Records) -> None:
    if len(text) > MAX_STRUCTURED_CHARACTERS:
        return
    try:
        events = list(parse_events(text, context))
    # The library reports malformed properties and time zones with all of these.
    except (ValueError, TypeError, LookupError, AttributeError, OverflowError, OSError):
        return
    for event in join_events(events):
        # A description with a whole itinerary is more exact than one event that spans several flights.
        described_segments: list[Segment] = [
            *read_flights(event.document, context.sent_date),
            *read_stays(event.document),
        ]
        for segment in described_segments or filter(None, [build_segment(event, context)]):
            records.add_segment(segment, is_cancelled=event.is_cancelled)
