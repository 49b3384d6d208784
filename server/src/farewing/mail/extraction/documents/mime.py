"""Raw bytes to headers and decoded parts, through attached forwards."""

import codecs
import email
import email.policy
from contextlib import suppress
from dataclasses import dataclass, field
from datetime import UTC, datetime
from email.message import Message
from email.utils import collapse_rfc2231_value, parsedate_to_datetime
from typing import Any, Literal

import charset_normalizer

from farewing.mail.extraction import limits
from farewing.mail.extraction.documents.text import normalize_name
from farewing.mail.extraction.limits import MailLimitError

PartFormat = Literal["html", "text", "calendar", "pdf", "pkpass"]
VALID_YEARS = range(1990, 2100)


class RawHeaderPolicy(email.policy.Compat32):
    """Returns headers as plain strings. The default policy is slower and raises on malformed headers."""

    def header_fetch_parse(self, name: str, value: str) -> str:
        return value if value.isascii() else decode_text(value.encode("utf-8", "surrogateescape"), None)


class LenientMessage(Message):
    """Treats a malformed RFC 2231 parameter, on which the base class raises, as absent."""

    def get_param(
        self, param: str, failobj: object = None, header: str = "content-type", unquote: bool = True
    ) -> Any:  # noqa: ANN401
        try:
            value = super().get_param(param, failobj, header, unquote)
            return collapse_rfc2231_value(value) if isinstance(value, tuple) else value
        except (TypeError, ValueError):
            return failobj


@dataclass(frozen=True)
class Headers:
    subject: str
    sender: str
    sent_at: datetime


@dataclass(frozen=True)
class Part:
    format: PartFormat
    content: bytes
    charset: str | None
    filename: str


@dataclass
class MailContent:
    # Those of the innermost attached message.
    headers: Headers
    parts: list[Part] = field(default_factory=list)
    visited_part_count: int = 0


def decode_text(content: bytes, charset: str | None) -> str:
    """Decode `content`, whose declared `charset` can be missing, unknown or wrong."""
    if content.startswith((codecs.BOM_UTF16_LE, codecs.BOM_UTF16_BE)) and charset != "utf-32":
        return content.decode("utf-16", "replace")
    # As in browsers, Latin-1 means its superset.
    charset = "cp1252" if charset in ("iso-8859-1", "latin1", "latin-1") else charset
    # Non-ASCII text that is valid UTF-8 is practically never in another charset.
    encodings = [charset, "ascii"] if content.isascii() else ["utf-8-sig", charset]
    for encoding in filter(None, encodings):
        with suppress(LookupError, ValueError):
            return content.decode(encoding)
    best_match = charset_normalizer.from_bytes(content, cp_isolation=["cp1252", "cp1251", "koi8_r"]).best()
    return str(best_match) if best_match else content.decode("utf-8", "replace")


def decode_header(value: str) -> str:
    unfolded_value = " ".join(value[: 8 * limits.MAX_HEADER_CHARACTERS].split())
    with suppress(ValueError):
        unfolded_value = str(email.policy.default.header_factory("subject", unfolded_value))
    return normalize_name(unfolded_value, limits.MAX_HEADER_CHARACTERS)


def read_headers(message: Message, default_sent_at: datetime) -> Headers:
    sent_at = default_sent_at
    with suppress(ValueError, OverflowError):
        header_date = parsedate_to_datetime(message.get("Date", ""))
        if header_date.year in VALID_YEARS:
            sent_at = header_date.replace(tzinfo=header_date.tzinfo or UTC)
    return Headers(decode_header(message.get("Subject", "")), decode_header(message.get("From", "")), sent_at)


def detect_format(content: bytes, content_type: str, filename: str) -> PartFormat | None:
    """Content decides before `content_type`, because attachments often arrive as application/octet-stream."""
    if content[:1024].lstrip().startswith(b"%PDF-"):
        return "pdf"
    if content.startswith(b"PK\x03\x04"):
        return "pkpass" if b"pass.json" in content else None
    if content_type == "text/calendar" or b"BEGIN:VCALENDAR" in content[:32].upper():
        return "calendar"
    if content_type == "text/html" or filename.lower().endswith((".html", ".htm")):
        return "html"
    return "text" if content_type == "text/plain" else None


def parse_message(raw_message: bytes) -> Message:
    if b"\n" not in raw_message:
        raw_message = raw_message.replace(b"\r", b"\n")
    try:
        return email.message_from_bytes(
            raw_message.removeprefix(codecs.BOM_UTF8), LenientMessage, policy=RawHeaderPolicy()
        )
    except RecursionError as error:
        raise MailLimitError(f"MIME nesting exceeds {limits.MAX_MIME_DEPTH} levels") from error


def collect_parts(message: Message, mail: MailContent, depth: int) -> None:
    mail.visited_part_count += 1
    if depth > limits.MAX_MIME_DEPTH:
        raise MailLimitError(f"MIME nesting exceeds {limits.MAX_MIME_DEPTH} levels")
    if mail.visited_part_count > limits.MAX_PART_COUNT:
        raise MailLimitError(f"Message has more than {limits.MAX_PART_COUNT} MIME parts")
    if depth > 0 and "From" in message:
        mail.headers = read_headers(message, mail.headers.sent_at)
    if message.is_multipart():
        for child in message.get_payload():
            if isinstance(child, Message):
                collect_parts(child, mail, depth + 1)
        return

    content = message.get_payload(decode=True)
    if not isinstance(content, bytes) or len(content) > limits.MAX_ATTACHMENT_BYTES:
        return
    filename = decode_header(message.get_filename(""))
    if filename.lower().endswith(".eml"):
        collect_parts(parse_message(content), mail, depth + 1)
    elif part_format := detect_format(content, message.get_content_type(), filename):
        mail.parts.append(Part(part_format, content, message.get_content_charset(), filename))


def read_mail(raw_message: bytes, received_at: datetime) -> MailContent:
    if len(raw_message) > limits.MAX_MESSAGE_BYTES:
        raise MailLimitError(f"Message of {len(raw_message)} bytes exceeds {limits.MAX_MESSAGE_BYTES} bytes")
    message = parse_message(raw_message)
    mail = MailContent(read_headers(message, received_at))
    collect_parts(message, mail, depth=0)
    return mail
