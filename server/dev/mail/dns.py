from farewing.providers.dns import DnsLookupError

LOOPBACK_SPF_RECORD = "v=spf1 ip4:127.0.0.0/8 ip6:::1 -all"
# Mail from loopback in the name of this domain is forged.
REMOTE_DOMAIN = "example.net"


class FakeDnsResolver:
    """Every domain except REMOTE_DOMAIN has an SPF record that allows loopback, unless `records` differs."""

    def __init__(self) -> None:
        self.records = {(REMOTE_DOMAIN, "TXT"): ["v=spf1 ip4:192.0.2.0/24 -all"]}
        self.failing_names: set[str] = set()

    def resolve_records(self, name: str, record_type: str) -> list[str]:
        if name in self.failing_names:
            raise DnsLookupError(f"{record_type} lookup timed out")
        is_spf_lookup = record_type == "TXT" and "._domainkey." not in name
        return self.records.get((name, record_type), [LOOPBACK_SPF_RECORD] if is_spf_lookup else [])
