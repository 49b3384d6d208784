import socketserver
import threading

import dns.message
import dns.rcode
import dns.rrset
import pytest

from farewing.providers.dns import DnsLookupError, NetworkDnsResolver
from farewing.settings import NameServer


class DnsRequestHandler(socketserver.DatagramRequestHandler):
    def handle(self):
        response = dns.message.make_response(dns.message.from_wire(self.packet))
        name = str(response.question[0].name)
        if name == "example.com.":
            response.answer.append(dns.rrset.from_text(name, 60, "IN", "TXT", '"v=spf1 " "-all"'))
        else:
            response.set_rcode(dns.rcode.SERVFAIL if name == "failing.example.com." else dns.rcode.NXDOMAIN)
        self.wfile.write(response.to_wire())


@pytest.fixture(scope="module")
def resolver():
    with socketserver.UDPServer(("127.0.0.1", 0), DnsRequestHandler) as server:
        threading.Thread(target=server.serve_forever).start()
        yield NetworkDnsResolver(NameServer(address="127.0.0.1", port=server.server_address[1]))
        server.shutdown()


def test_strings_of_a_txt_record_are_joined(resolver):
    assert resolver.resolve_records("example.com", "TXT") == ["v=spf1 -all"]


@pytest.mark.parametrize("name", ["missing.example.com", "empty..example.com"])
def test_unknown_or_invalid_name_has_no_records(resolver, name):
    assert resolver.resolve_records(name, "TXT") == []


def test_server_failure_is_a_lookup_error(resolver):
    with pytest.raises(DnsLookupError):
        resolver.resolve_records("failing.example.com", "TXT")
