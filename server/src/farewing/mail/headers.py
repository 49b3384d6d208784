"""The headers that are needed before a message is parsed."""

import re
from contextlib import suppress
from email import policy
from email.errors import MessageError
from email.header import decode_header, make_header
from email.message import Message
from email.parser import HeaderParser
from email.utils import getaddresses

MAX_HEADER_SECTION_BYTES = 256 * 1024
MAX_HEADER_LENGTH = 1000
MAX_SUBJECT_LENGTH = 200


def get_header_section(raw_message: bytes) -> bytes:
    """Return an empty section if the real one exceeds MAX_HEADER_SECTION_BYTES."""
    section = re.split(rb"\r?\n\r?\n", raw_message[: MAX_HEADER_SECTION_BYTES + 1], maxsplit=1)[0]
    return section if len(section) <= MAX_HEADER_SECTION_BYTES else b""


def parse_headers(raw_message: bytes) -> Message:
    return HeaderParser(policy=policy.compat32).parsestr(
        get_header_section(raw_message).decode(errors="replace")
    )


def read_from_address(raw_message: bytes) -> str | None:
    """Return the author's address in lower case, or None unless the message names exactly one."""
    values = parse_headers(raw_message).get_all("From", [])
    # The address parser recurses once per nested comment.
    if len(values) != 1 or len(values[0]) > MAX_HEADER_LENGTH or values[0].count("(") > 20:
        return None
    addresses = [address for _, address in getaddresses([" ".join(values[0].split())]) if "@" in address]
    return addresses[0].lower() if len(addresses) == 1 else None


def read_subject(raw_message: bytes) -> str:
    subject = parse_headers(raw_message).get("Subject", "")[:MAX_HEADER_LENGTH]
    with suppress(MessageError, LookupError, ValueError):
        subject = str(make_header(decode_header(subject)))
    return "".join(filter(str.isprintable, " ".join(subject.split())))[:MAX_SUBJECT_LENGTH]
