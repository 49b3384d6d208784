import pytest

from tests.polls.factories import BATCH, find_offer_ids, post_poll, sign_in_as
from tests.search.factories import StubOfferProvider


@pytest.fixture
def client(create_client):
    return create_client(offer_providers=[StubOfferProvider("alpha", BATCH)])


@pytest.fixture
def owner(client):
    return sign_in_as(client, "Maya")


@pytest.fixture
def poll(client, owner):
    """Options: a public offer, an in-app deal that has a public offer, and a private deal that has none."""
    return post_poll(client, owner, find_offer_ids(client, owner, 500, 411.11, 333.33)).json()
