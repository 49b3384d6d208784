import pytest

from tests.search.factories import StubOfferProvider, run_search


@pytest.fixture
def create_client_with_batch(create_client):
    """Return a function that starts an API whose only provider, `alpha`, responds with `batch`."""
    return lambda batch: create_client(offer_providers=[StubOfferProvider("alpha", batch)])


@pytest.fixture
def search_batches(create_client):
    """Return a function that runs `request` against one provider per batch and returns the complete page."""

    def run_request(request, *batches):
        providers = [
            StubOfferProvider(f"site-{index}", batch, kind=request["kind"])
            for index, batch in enumerate(batches)
        ]
        return run_search(create_client(offer_providers=providers), request)

    return run_request
