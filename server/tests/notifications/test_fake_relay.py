import uuid

import httpx2
import pytest

from dev.provider_api import PROVIDER_KEY
from dev.push import load_request_counts

NOTIFICATION = {
    "id": str(uuid.UUID(int=1)),
    "kind": "gateChange",
    "category": "flightStatus",
    "title": "Gate change",
    "body": "Now gate C17",
    "target": {"type": "flight", "id": "TP218-2027-03-09-BOS"},
    "createdAt": "2027-03-09T15:00:00Z",
    "isRead": False,
    "isMuted": False,
    "isPushed": False,
}


@pytest.fixture
def post_push(provider_api_url):
    def post(idempotency_key):
        httpx2.post(
            f"{provider_api_url}/relay/push/deliveries",
            json={"devices": [], "notification": NOTIFICATION},
            headers={"Authorization": f"Bearer {PROVIDER_KEY}", "Idempotency-Key": idempotency_key},
            trust_env=False,
        ).raise_for_status()

    return post


def test_push_with_the_same_key_counts_as_a_retry(settings, post_push):
    post_push("first")
    post_push("first")

    assert load_request_counts(settings) == {(NOTIFICATION["id"], "first"): 2}


def test_push_with_a_new_key_counts_as_a_second_push(settings, post_push):
    post_push("first")
    post_push("second")

    assert load_request_counts(settings) == {
        (NOTIFICATION["id"], "first"): 1,
        (NOTIFICATION["id"], "second"): 1,
    }
