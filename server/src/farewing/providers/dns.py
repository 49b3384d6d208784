"""The DNS lookups behind SPF and DKIM."""

from functools import cached_property
from typing import Protocol

import dns.exception
import dns.name
import dns.resolver

from farewing.settings import NameServer

LOOKUP_TIMEOUT_SECONDS = 5


class DnsLookupError(Exception):
    """The lookup timed out or the name server failed, so the records are unknown."""


class DnsResolver(Protocol):
    def resolve_records(self, name: str, record_type: str) -> list[str]:
        """Return each record as zone-file text, or for TXT as its joined strings. The call blocks."""


class NetworkDnsResolver:
    def __init__(self, name_server: NameServer | None) -> None:
        """Without `name_server`, lookups go to the name servers of the operating system."""
        self._name_server = name_server

    @cached_property
    def _resolver(self) -> dns.resolver.Resolver:
        resolver = dns.resolver.Resolver(configure=self._name_server is None)
        if self._name_server:
            resolver.port = self._name_server.port
            resolver.nameservers = [str(self._name_server.address)]
        resolver.lifetime = LOOKUP_TIMEOUT_SECONDS
        resolver.cache = dns.resolver.LRUCache(10_000)
        return resolver

    def resolve_records(self, name: str, record_type: str) -> list[str]:
        try:
            query_name = dns.name.from_text(name)
        except dns.exception.DNSException:
            return []
        try:
            answer = self._resolver.resolve(query_name, record_type)
        except (dns.resolver.NXDOMAIN, dns.resolver.NoAnswer):
            return []
        except dns.exception.DNSException as error:
            raise DnsLookupError(f"{record_type} lookup failed with {type(error).__name__}") from error
        if record_type == "TXT":
            return [b"".join(record.strings).decode("latin-1") for record in answer]
        return [record.to_text() for record in answer]
