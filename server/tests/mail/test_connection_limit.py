import asyncio
import smtplib

import pytest

from farewing.mail.smtp import connection_limits
from farewing.mail.smtp.connection_limits import OpenConnections, get_client_network

LIMIT_NAMES = ["MAX_CONNECTION_COUNT", "MAX_CONNECTIONS_PER_CLIENT"]


class OpenTransport(asyncio.Transport):
    def is_closing(self):
        return False


def open_connection(port):
    return smtplib.SMTP("127.0.0.1", port, "client.example.com")


@pytest.mark.parametrize("limit_name", LIMIT_NAMES)
def test_connection_past_a_limit_is_deferred(smtp_port, monkeypatch, limit_name):
    monkeypatch.setattr(connection_limits, limit_name, 1)

    with open_connection(smtp_port), pytest.raises(smtplib.SMTPConnectError, match="421"):
        open_connection(smtp_port)


@pytest.mark.parametrize("limit_name", LIMIT_NAMES)
def test_closed_connection_does_not_count_toward_a_limit(smtp_port, monkeypatch, limit_name):
    monkeypatch.setattr(connection_limits, limit_name, 1)
    with open_connection(smtp_port) as first_connection:
        first_connection.docmd("QUIT")
        first_connection.sock.recv(1)  # Returns when the server has closed the connection.

    with open_connection(smtp_port) as connection:
        assert connection.noop()[0] == 250


def test_client_at_its_limit_does_not_block_another(monkeypatch):
    monkeypatch.setattr(connection_limits, "MAX_CONNECTIONS_PER_CLIENT", 1)
    transports = [OpenTransport({"peername": (f"192.0.2.{host}", 25)}) for host in (1, 1, 2)]

    assert list(map(OpenConnections().admit_transport, transports)) == [True, False, True]


@pytest.mark.parametrize(("address", "expected"), [("2001:db8:0:1::2", True), ("2001:db8:0:2::1", False)])
def test_ipv6_addresses_of_one_subnet_are_one_client(address, expected):
    assert (get_client_network(address) == get_client_network("2001:db8:0:1::1")) is expected
