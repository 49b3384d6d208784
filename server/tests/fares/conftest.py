import pytest

from tests.fares.factories import StubFareProvider


@pytest.fixture
def create_client_with_fares(create_client):
    """Return a function that starts an API whose only fare provider responds with `fares`."""
    return lambda *fares: create_client(fare_providers=[StubFareProvider("alpha", fares)])
