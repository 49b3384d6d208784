"""Decides by SPF and DKIM whether a message comes from the address that it names."""

import re
import time
from contextlib import suppress
from dataclasses import dataclass
from functools import cache

import dkim
import spf
from dkim.util import InvalidTagValueList, parse_tag_value
from publicsuffixlist import PublicSuffixList

from farewing.providers.dns import DnsLookupError, DnsResolver

SPF_TIMEOUT_SECONDS = 20
MAX_SIGNATURE_COUNT = 5
GMAIL_DOMAINS = {"gmail.com", "googlemail.com"}
AUTOMATIC_FORWARD_PATTERN = re.compile(r"([^@+=]+)\+caf_=[^@]+(@[^@]+)")


@dataclass(frozen=True)
class Delivery:
    client_address: str
    helo_name: str
    # In lower case. Empty for a bounce.
    envelope_sender: str
    recipient: str
    raw_message: bytes


class SpfQuery(spf.query):  # type: ignore[misc]
    """pyspf's evaluation, with its lookups sent to `resolver`."""

    def __init__(self, delivery: Delivery, resolver: DnsResolver) -> None:
        super().__init__(delivery.client_address, delivery.envelope_sender, delivery.helo_name)
        self._resolver = resolver
        self._deadline = time.monotonic() + SPF_TIMEOUT_SECONDS

    def dns(self, name: str, qtype: str, ignore_void: bool = False) -> list[object]:
        if time.monotonic() > self._deadline:
            raise DnsLookupError(f"SPF evaluation exceeded {SPF_TIMEOUT_SECONDS} seconds")
        records = self._resolver.resolve_records(name.rstrip(".").lower(), qtype)
        if qtype == "TXT":
            return [(record.encode(),) for record in records]
        if qtype == "MX":
            return [(int(preference), host) for preference, host in map(str.split, records)]
        return [record.rstrip(".") for record in records]


@cache
def get_public_suffixes() -> PublicSuffixList:
    return PublicSuffixList()


def get_domain(address: str) -> str:
    return address.rpartition("@")[2]


def normalize_mailbox(address: str) -> str:
    """Gmail ignores dots and `+` suffixes, so one mailbox has many addresses."""
    local_part, _, domain = address.rpartition("@")
    if domain not in GMAIL_DOMAINS:
        return address
    return f"{local_part.partition('+')[0].replace('.', '')}@gmail.com"


def parse_automatic_forwarder(envelope_sender: str) -> str | None:
    """Return `maya@gmail.com` for Gmail's envelope sender `maya+caf_=local=domain@gmail.com`."""
    match = AUTOMATIC_FORWARD_PATTERN.fullmatch(envelope_sender)
    return match[1] + match[2] if match else None


def is_aligned(first_domain: str, second_domain: str) -> bool:
    """DMARC's relaxed alignment: both domains have the same organizational domain."""
    organization = get_public_suffixes().privatesuffix(first_domain)
    return organization is not None and organization == get_public_suffixes().privatesuffix(second_domain)


def passes_spf(delivery: Delivery, resolver: DnsResolver) -> bool:
    # pyspf takes the domain from after the first @, and alignment from after the last.
    if delivery.envelope_sender.count("@") != 1:
        return False
    result, _, _ = SpfQuery(delivery, resolver).check()
    return bool(result == "pass")


def passes_aligned_spf(delivery: Delivery, author: str, resolver: DnsResolver) -> bool:
    # A forwarder's rewritten envelope sender contains `=`. It identifies the forwarder, not the author.
    return (
        "=" not in delivery.envelope_sender
        and is_aligned(get_domain(delivery.envelope_sender), get_domain(author))
        and passes_spf(delivery, resolver)
    )


def is_aligned_signature(header_value: bytes, author: str) -> bool:
    """A signature must cover From, and the whole body: `l=` would let anyone append to it."""
    try:
        tags = parse_tag_value(header_value)
    except InvalidTagValueList:
        return False
    signed_headers = [name.strip() for name in tags.get(b"h", b"").lower().split(b":")]
    signing_domain = tags.get(b"d", b"").decode(errors="replace")
    return b"from" in signed_headers and b"l" not in tags and is_aligned(signing_domain, get_domain(author))


def passes_aligned_dkim(delivery: Delivery, author: str, resolver: DnsResolver) -> bool:
    def resolve_key(name: bytes, timeout: int) -> bytes | None:
        records = resolver.resolve_records(name.decode().rstrip(".").lower(), "TXT")
        return records[0].encode() if records else None

    # dkimpy raises the built-in errors for some malformed headers, signatures and keys.
    format_errors = (dkim.DKIMException, LookupError, ValueError)
    try:
        verifier = dkim.DKIM(delivery.raw_message)
    except format_errors:
        return False
    signatures = [value for name, value in verifier.headers if name.lower() == b"dkim-signature"]
    for index, signature in enumerate(signatures[:MAX_SIGNATURE_COUNT]):
        with suppress(*format_errors):
            if is_aligned_signature(signature, author) and verifier.verify(index, dnsfunc=resolve_key):
                return True
    return False


def is_authentic_author(delivery: Delivery, author: str, resolver: DnsResolver) -> bool:
    """Raise DnsLookupError only if a lookup failed and neither method passes."""
    try:
        if passes_aligned_spf(delivery, author, resolver):
            return True
    except DnsLookupError:
        if passes_aligned_dkim(delivery, author, resolver):
            return True
        raise
    return passes_aligned_dkim(delivery, author, resolver)
