from datetime import UTC, datetime

import pytest
import time_machine

from tests.pushes import sign_in_with_device


@pytest.fixture
def headers(client):
    return sign_in_with_device(client)


@pytest.fixture
def clock():
    """Starts at noon UTC, so that a test never crosses midnight by accident."""
    with time_machine.travel(datetime.now(UTC).replace(hour=12, minute=0).timestamp()) as traveller:
        yield traveller
