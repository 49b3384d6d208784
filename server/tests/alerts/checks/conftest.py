"""Checks of fixed-date flight alerts against two stub providers."""

from dataclasses import replace

import pytest

from tests.alerts.checks.prices import set_prices
from tests.alerts.factories import check_all_alerts, create_alert
from tests.search.factories import StubOfferProvider, build_batch


@pytest.fixture(autouse=True)
def clock(clock):
    return clock


@pytest.fixture
def providers():
    return [StubOfferProvider("alpha", build_batch()), StubOfferProvider("beta", build_batch())]


@pytest.fixture
def adapters(adapters, providers):
    return replace(adapters, offer_providers=providers, fare_providers=[])


@pytest.fixture
def check_prices(worker, providers):
    """Return a function that checks every alert while the providers quote `prices`, one each."""

    def run_check(*prices, currency="USD"):
        set_prices(providers, prices, currency)
        check_all_alerts(worker)

    return run_check


@pytest.fixture
def get_alert(client, headers):
    """Create an alert, and return a function that reads it."""
    url = create_alert(client, headers)
    return lambda: client.get(url, headers=headers).json()
