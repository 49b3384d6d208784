"""The headers that a mail client quotes above an inline forward."""

import re
from dataclasses import replace
from datetime import UTC

from farewing.mail.extraction.documents.mime import VALID_YEARS, Headers
from farewing.mail.extraction.documents.text import normalize_name
from farewing.mail.extraction.limits import MAX_HEADER_CHARACTERS
from farewing.mail.extraction.tokens.tokenizer import parse_local_time
from farewing.mail.extraction.tokens.vocabulary import build_phrase_key, get_keyword_kinds, get_phrases

HEADER_PATTERN = re.compile(r"([^\W\d][^:\d\t]{0,14}):\s*(.*)")
ADDRESS_PATTERN = re.compile(r"[^,:<>\d]{0,60}<[^<>\s@]{1,64}@[^<>\s]{1,100}>")
SUBJECT_PREFIX_PATTERN = re.compile(r"\[?(\w{1,4}) ?:\s*")
MAX_BLOCK_LINE_COUNT = 8
# Sender, date, subject and recipient.
HEADER_KIND_COUNT = 4


def strip_forward_prefixes(subject: str) -> str:
    while (match := SUBJECT_PREFIX_PATTERN.match(subject)) and match[1].lower() in get_phrases(
        "forward_prefix"
    ):
        subject = subject[match.end() :]
    return subject


def read_header_block(lines: list[str]) -> tuple[dict[str, str], int]:
    """Return the header values at the start of `lines` by keyword kind, and their number of lines."""
    values: dict[str, str] = {}
    line_count = 0
    for index, line in enumerate(lines):
        match = HEADER_PATTERN.match(line)
        kinds = get_keyword_kinds().get(build_phrase_key(match[1]), ()) if match else ()
        kind = next((kind for kind in kinds if kind.startswith("header_")), None)
        if match and kind:
            values.setdefault(kind, normalize_name(match[2], MAX_HEADER_CHARACTERS))
            line_count = index + 1
        # One other line can be the continuation of a wrapped header.
        elif not values or index > line_count:
            break
        if len(values) == HEADER_KIND_COUNT:
            break
    return values, line_count


def update_date(headers: Headers, date_text: str) -> Headers:
    local_time = parse_local_time(date_text, headers.sent_at.date())
    if local_time is None or local_time.date.year not in VALID_YEARS:
        return headers
    sent_at = local_time.to_datetime().replace(tzinfo=UTC)
    # Ambiguous numeric dates are read as upcoming, but an original precedes its forward.
    if (sent_at - headers.sent_at).days > 0 and sent_at.day <= 12 and "/" in date_text:
        sent_at = sent_at.replace(month=sent_at.day, day=sent_at.month)
    return replace(headers, sent_at=sent_at)


def is_attribution(line: str) -> bool:
    """Return whether `line` is of the form "On <date>, <sender> wrote:"."""
    if not (line.endswith(":") and "@" in line and len(line) < MAX_HEADER_CHARACTERS):
        return False
    return any(f" {phrase} " in f" {build_phrase_key(line)} " for phrase in get_phrases("wrote"))


def unwrap_forwards(text: str, headers: Headers) -> tuple[str, Headers]:
    """Return the normalized `text` without quoted headers, and the headers of the innermost message."""
    lines = text.split("\n")
    kept_lines = []
    index = 0
    while index < len(lines):
        values, line_count = read_header_block(lines[index : index + MAX_BLOCK_LINE_COUNT])
        sender = values.get("header_from", "")
        # An itinerary also has "From", "To" and "Date", but neither an address nor a subject.
        if len(values) > 1 and sender and ("@" in sender or "header_subject" in values):
            headers = replace(headers, sender=sender, subject=values.get("header_subject", headers.subject))
            headers = update_date(headers, values.get("header_date", ""))
            index += line_count
            continue
        if is_attribution(lines[index]):
            address = ADDRESS_PATTERN.search(lines[index])
            headers = update_date(
                replace(headers, sender=address[0] if address else headers.sender), lines[index]
            )
        else:
            kept_lines.append(lines[index])
        index += 1
    return "\n".join(kept_lines), headers
