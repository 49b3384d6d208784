from datetime import timedelta

import pytest
import time_machine

from tests.flight_status.factories import DEPARTURE_AT
from tests.pushes import sign_in_with_device


@pytest.fixture
def clock():
    """Frozen three hours before DEPARTURE_AT."""
    with time_machine.travel((DEPARTURE_AT - timedelta(hours=3)).timestamp(), tick=False) as traveller:
        yield traveller


@pytest.fixture
def headers(client, clock):
    return sign_in_with_device(client)
