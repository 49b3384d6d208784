"""What `extract_mail` returns. Dates and times are local to their locations."""

import datetime as dt
from dataclasses import dataclass
from typing import Literal


@dataclass(frozen=True)
class LocalTime:
    date: dt.date
    # None if the message states only the date.
    time: dt.time | None = None

    @classmethod
    def from_datetime(cls, value: dt.datetime) -> "LocalTime":
        return cls(value.date(), dt.time(value.hour, value.minute))

    def to_datetime(self, default_time: dt.time = dt.time.min) -> dt.datetime:
        return dt.datetime.combine(self.date, self.time or default_time)

    def isoformat(self) -> str:
        return self.to_datetime().isoformat(timespec="minutes") if self.time else self.date.isoformat()


@dataclass(frozen=True, kw_only=True)
class FlightSegment:
    kind: Literal["flight"] = "flight"
    confirmation_code: str | None = None
    carrier: str
    # Digits without leading zeros.
    flight_number: str
    # Codes of the location catalog. A city code such as LON means that the message names no airport.
    origin: str
    destination: str
    start: LocalTime
    end: LocalTime | None = None


@dataclass(frozen=True, kw_only=True)
class HotelSegment:
    kind: Literal["hotel"] = "hotel"
    confirmation_code: str | None = None
    name: str | None = None
    address: str | None = None
    # Code of the hotel's city in the location catalog, which gives the time zone.
    location_code: str | None = None
    start: LocalTime
    end: LocalTime


@dataclass(frozen=True, kw_only=True)
class CarSegment:
    kind: Literal["car"] = "car"
    confirmation_code: str | None = None
    company: str | None = None
    pickup_location: str | None = None
    dropoff_location: str | None = None
    # Code of the pick-up airport or city in the location catalog, which gives the time zone.
    location_code: str | None = None
    start: LocalTime
    end: LocalTime


Segment = FlightSegment | HotelSegment | CarSegment


@dataclass(frozen=True, kw_only=True)
class Findings:
    """Unvalidated values that prefill manual entry."""

    kind: Literal["flight", "hotel", "car"] | None = None
    carrier: str | None = None
    flight_number: str | None = None
    origin: str | None = None
    destination: str | None = None
    # The hotel or the rental company.
    name: str | None = None
    start: LocalTime | None = None
    end: LocalTime | None = None


@dataclass(frozen=True)
class TicketAttachment:
    # Without directories or control characters; its extension matches `content_type`.
    filename: str
    # Detected from `content`, not copied from the message.
    content_type: Literal["application/pdf", "application/vnd.apple.pkpass"]
    content: bytes


@dataclass(frozen=True, kw_only=True)
class MailExtraction:
    # Subject and date of the original message if this one is a forward.
    subject: str
    # Aware. A quoted header has no reliable offset and is read as UTC.
    sent_at: dt.datetime
    text: str
    provider_name: str | None = None
    # The main booking reference. A segment can have its own, such as an airline's in an agency's mail.
    confirmation_code: str | None = None
    traveller_names: tuple[str, ...] = ()
    # Validated and in order of start. Empty for a cancellation and for unrecognized mail.
    segments: tuple[Segment, ...] = ()
    # Whether the message cancels the booking `confirmation_code`.
    is_cancellation: bool = False
    # The segments that a cancellation lists, or the flights that markup cancels beside `segments`.
    cancelled_segments: tuple[Segment, ...] = ()
    # Set only if the message has no segments.
    findings: Findings | None = None
    attachments: tuple[TicketAttachment, ...] = ()
