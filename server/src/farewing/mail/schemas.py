import datetime as dt
import uuid
from typing import Literal

from pydantic import Field

from farewing.schemas import ApiModel, ProductKind

MailSource = Literal["email", "gmail"]
ParseState = Literal["received", "parsed", "unrecognized"]
# In order of significance. A message with several bookings has the first outcome that applies to one.
ImportOutcome = Literal["created", "cancelled", "updated", "unchanged", "deleted", "unmatched"]
GmailState = Literal["importing", "connected", "delayed", "needsReconnect"]


class Sender(ApiModel):
    id: uuid.UUID | None = Field(description="Null for the account's own address, which cannot be removed.")
    email: str


class ForwardingConfirmation(ApiModel):
    """What Gmail sends to a forwarding address before it forwards automatically."""

    sender_email: str | None
    code: str | None
    url: str | None
    received_at: dt.datetime


class Forwarding(ApiModel):
    address: str
    senders: list[Sender]
    confirmation: ForwardingConfirmation | None


class GmailStatus(ApiModel):
    email: str
    state: GmailState = Field(description="`delayed`: Google did not answer, and the server will try again.")
    synced_at: dt.datetime | None
    found_count: int = Field(description="Messages that the current or latest sync found.")
    read_count: int
    booking_count: int


class MailImport(ApiModel):
    forwarding: Forwarding | None = Field(description="Null if this server receives no mail.")
    is_gmail_available: bool
    gmail: GmailStatus | None
    pending_count: int = Field(description="Forwarded messages that have not been parsed yet.")
    unrecognized_count: int


class Attachment(ApiModel):
    id: uuid.UUID
    filename: str
    content_type: str
    byte_count: int


class TemporaryLink(ApiModel):
    url: str


class PrefillLocation(ApiModel):
    code: str
    city: str


class PrefillSegment(ApiModel):
    flight_number: str | None = None
    name: str | None = None
    start_location: PrefillLocation | None = None
    end_location: PrefillLocation | None = None
    start_date: dt.date | None = None
    start_time: dt.time | None = None
    end_date: dt.date | None = None
    end_time: dt.time | None = None


class MailPrefill(ApiModel):
    """Unvalidated values for manual entry."""

    kind: ProductKind | None = None
    confirmation_code: str | None = None
    segments: list[PrefillSegment] = []


class MailSummary(ApiModel):
    id: uuid.UUID
    source: MailSource
    received_at: dt.datetime
    parse_state: ParseState
    outcome: ImportOutcome | None
    subject: str
    trip_id: uuid.UUID | None = None


class MailDetail(MailSummary):
    text: str
    prefill: MailPrefill
    attachments: list[Attachment]


class MailResolution(ApiModel):
    booking_id: uuid.UUID


class GmailAuthorization(ApiModel):
    code: str = Field(pattern=r"^[!-~]{1,2048}$")
    state: str = Field(pattern=r"^[\w-]{1,128}$")
