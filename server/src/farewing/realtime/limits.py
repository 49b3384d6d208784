"""Limits on sockets. Each API process counts its own."""

import time
from collections import Counter
from collections.abc import Iterator
from contextlib import contextmanager

# A mobile carrier or an airport's Wi-Fi puts many phones behind one IP address.
MAX_SOCKETS_PER_ADDRESS = 2500
MAX_MESSAGES_PER_MINUTE = 1200


class SocketCounter:
    def __init__(self) -> None:
        self._counts: Counter[str] = Counter()

    @contextmanager
    def count_socket(self, client_address: str) -> Iterator[int]:
        """Yield the number of open sockets of `client_address`, including this one."""
        self._counts[client_address] += 1
        try:
            yield self._counts[client_address]
        finally:
            self._counts[client_address] -= 1
            if not self._counts[client_address]:
                del self._counts[client_address]


class MessageCounter:
    def __init__(self) -> None:
        self._window_end_time = 0.0
        self._count = 0

    def count_message(self) -> int:
        """Return the number of messages in the current one-minute window, including this one."""
        now = time.monotonic()
        if now >= self._window_end_time:
            self._window_end_time, self._count = now + 60, 0
        self._count += 1
        return self._count
