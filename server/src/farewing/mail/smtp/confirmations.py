"""Reads the message with which Gmail asks to confirm automatic forwarding, in any language."""

import email
import email.policy
import re
from datetime import UTC, datetime

from farewing.mail.headers import read_subject
from farewing.mail.schemas import ForwardingConfirmation

CONFIRMATION_SENDER = "forwarding-noreply@google.com"
MAX_TEXT_LENGTH = 10_000

ADDRESS_PATTERN = re.compile(r"[\w.+-]{1,64}@[\w-]+(?:\.[\w-]+)+", re.ASCII)
CODE_PATTERN = re.compile(r"(?:\(#|:\s)(\d{6,12})\b(?!@)")
URL_PATTERN = re.compile(r"https://(?:mail|mail-settings)\.google\.com/mail/vf-[\w%\[\]-]+", re.ASCII)


def parse_confirmation(raw_message: bytes) -> ForwardingConfirmation | None:
    body = email.message_from_bytes(raw_message, policy=email.policy.default).get_body(("plain",))
    text = f"{read_subject(raw_message)}\n{body.get_content() if body else ''}"[:MAX_TEXT_LENGTH]
    address, code, url = ADDRESS_PATTERN.search(text), CODE_PATTERN.search(text), URL_PATTERN.search(text)
    if not code and not url:
        return None
    return ForwardingConfirmation(
        sender_email=address[0].lower() if address else None,
        code=code[1] if code else None,
        url=url[0] if url else None,
        received_at=datetime.now(UTC),
    )
