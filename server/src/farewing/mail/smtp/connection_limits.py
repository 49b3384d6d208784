"""Limits the connections of one listener, in total and per client."""

import asyncio
from collections.abc import Callable
from dataclasses import dataclass
from ipaddress import IPv4Network, IPv6Network, ip_network

MAX_CONNECTION_COUNT = 500
MAX_CONNECTIONS_PER_CLIENT = 50
# One IPv6 host can use every address of its subnet.
IPV6_CLIENT_PREFIX_LENGTH = 64

ClientNetwork = IPv4Network | IPv6Network


def get_client_network(address: str) -> ClientNetwork:
    network = ip_network(address)
    return network.supernet(new_prefix=IPV6_CLIENT_PREFIX_LENGTH) if network.version == 6 else network


class OpenConnections:
    def __init__(self) -> None:
        self._clients: dict[asyncio.Transport, ClientNetwork] = {}

    def admit_transport(self, transport: asyncio.Transport) -> bool:
        """Count `transport` until it closes. Return False, and count nothing, if it would exceed a limit."""
        # Transports are polled, because a reset during the TLS handshake does not reach `connection_lost`.
        self._clients = {other: client for other, client in self._clients.items() if not other.is_closing()}
        client = get_client_network(transport.get_extra_info("peername")[0])
        client_connection_count = list(self._clients.values()).count(client)
        if (
            len(self._clients) >= MAX_CONNECTION_COUNT
            or client_connection_count >= MAX_CONNECTIONS_PER_CLIENT
        ):
            return False
        self._clients[transport] = client
        return True


@dataclass
class AdmissionProtocol(asyncio.Protocol):
    """Refuses a new connection, or hands it to the protocol that `create_protocol` returns."""

    open_connections: OpenConnections
    create_protocol: Callable[[], asyncio.BaseProtocol]

    def connection_made(self, transport: asyncio.BaseTransport) -> None:
        assert isinstance(transport, asyncio.Transport)
        if self.open_connections.admit_transport(transport):
            protocol = self.create_protocol()
            transport.set_protocol(protocol)
            protocol.connection_made(transport)
        else:
            transport.write(b"421 4.3.2 Too many connections. Try again later.\r\n")
            transport.close()
