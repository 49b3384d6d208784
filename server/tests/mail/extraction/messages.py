"""Synthetic messages. Each table in samples/ is one layout with the segments that it states."""

import tomllib
from datetime import UTC, datetime
from email.message import EmailMessage
from pathlib import Path

from farewing.mail.extraction.extractor import extract_mail

SENT_AT = datetime(2026, 3, 2, 9, 0, tzinfo=UTC)
FLIGHT_TEXT = (
    "Booking reference: K7PQ2M\nFlight BA 283, Thu 14 May\nLondon (LHR) 09:45\nLos Angeles (LAX) 13:00"
)
FLIGHT_SUMMARY = "BA283 LHR LAX 2026-05-14T09:45 2026-05-14T13:00"
SAMPLES = {
    name: sample
    for path in sorted(Path(__file__).with_name("samples").glob("*.toml"))
    for name, sample in tomllib.loads(path.read_text("utf-8")).items()
}


def build_message(
    text="", html=None, subject="Your trip", sender="mail@example.com", sent_at=SENT_AT, **content_options
):
    message = EmailMessage()
    message["From"], message["Subject"], message["Date"] = sender, subject, sent_at
    message.set_content(html or text, subtype="html" if html else "plain", **content_options)
    return message


def build_sample_message(sample, transform=str, **options):
    fields = {name: transform(value) for name, value in sample.items() if name != "expected"}
    return build_message(**fields | options)


def build_message_with_attachment(content, filename, text="See the attachment."):
    message = build_message(text)
    message.add_attachment(content, "application", "octet-stream", filename=filename)
    return message


def extract_message(message):
    return extract_mail(bytes(message), received_at=SENT_AT)


def summarize_segment(segment):
    if segment.kind == "hotel":
        return f"hotel {segment.start.date} {segment.end.date}"
    times = " ".join(value.isoformat() for value in (segment.start, segment.end) if value)
    if segment.kind == "car":
        return f"car {times}"
    return f"{segment.carrier}{segment.flight_number} {segment.origin} {segment.destination} {times}"


def extract_summaries(message):
    return [summarize_segment(segment) for segment in extract_message(message).segments]
