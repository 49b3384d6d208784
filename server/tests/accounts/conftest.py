import pytest

from tests.sign_in import sign_in


@pytest.fixture
def headers(client):
    return sign_in(client)
