from datetime import UTC, datetime, timedelta
from unittest.mock import patch

import pytest
import time_machine
from sqlalchemy import select

from farewing.accounts.models import CleanupJob
from farewing.providers.http import ProviderError
from tests.accounts.factories import post_traveller
from tests.auth.sign_ins import build_headers, post_apple_sign_in
from tests.sign_in import sign_in


@pytest.fixture
def apple_headers(client, adapters):
    return build_headers(post_apple_sign_in(client, adapters))


def test_deletion_ends_every_session(client, headers):
    second_phone_headers = sign_in(client)

    client.delete("/account", headers=headers)

    assert client.get("/account", headers=second_phone_headers).status_code == 401


def test_address_of_a_deleted_account_gets_an_empty_account(client, headers):
    post_traveller(client, headers)

    client.delete("/account", headers=headers)

    assert client.get("/travellers", headers=sign_in(client)).json() == []


def test_deletion_revokes_the_apple_token(client, worker, apple_headers):
    client.delete("/account", headers=apple_headers)
    worker.run_queued_tasks()

    assert client.get("/dev/apple/grants").json() == []


def test_completed_cleanup_leaves_no_job(client, context, worker, apple_headers):
    client.delete("/account", headers=apple_headers)
    worker.run_queued_tasks()

    with context.database() as session:
        assert session.scalars(select(CleanupJob)).all() == []


def test_revocation_is_retried_after_an_outage(client, adapters, worker, apple_headers):
    client.delete("/account", headers=apple_headers)
    with patch.object(adapters.apple_id_provider, "revoke_token", side_effect=ProviderError("Outage")):
        worker.run_queued_tasks()
    assert client.get("/dev/apple/grants").json() == ["maya@example.com"]

    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=6)):
        worker.run_task("accounts.run_cleanup_jobs")

    assert client.get("/dev/apple/grants").json() == []
