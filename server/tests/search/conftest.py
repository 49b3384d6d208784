import pytest

from tests.search.factories import StubOfferProvider


@pytest.fixture
def create_client_with_batch(create_client):
    """Return a function that starts an API whose only provider, `alpha`, responds with `batch`."""
    return lambda batch: create_client(offer_providers=[StubOfferProvider("alpha", batch)])
