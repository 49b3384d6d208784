from dataclasses import replace
from datetime import UTC, datetime, time

import pytest
import time_machine

from tests.bookings.factories import Customer
from tests.pushes import sign_in_with_device

PROVIDER_CODES = {"aerobook", "maplewing", "roamkite", "staywell", "drivano"}


@pytest.fixture(autouse=True)
def clock():
    """Starts at noon, because the fake prices change at midnight UTC."""
    with time_machine.travel(datetime.combine(datetime.now(UTC), time(12), UTC)) as traveller:
        yield traveller


@pytest.fixture
def adapters(adapters):
    """Fewer providers make each search faster."""
    providers = [provider for provider in adapters.offer_providers if provider.code in PROVIDER_CODES]
    return replace(adapters, offer_providers=providers)


@pytest.fixture
def customer(client):
    return Customer(client, sign_in_with_device(client))
