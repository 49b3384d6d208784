from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from sqlalchemy import delete, select

from farewing.auth.models import UserSession
from farewing.auth.sessions import create_session_token, find_user_by_token
from farewing.auth.users import get_or_create_user
from tests.search.factories import build_search_request
from tests.sign_in import sign_in


@pytest.fixture
def token(context):
    with context.database.begin() as session:
        return create_session_token(session, get_or_create_user(session, "traveller@example.com").id)


def test_token_identifies_its_user(context, token):
    assert find_user_by_token(context, token).email == "traveller@example.com"


def test_token_is_not_stored_in_plain_text(context, token):
    with context.database() as session:
        assert token not in session.scalars(select(UserSession.token_hash)).one()


def test_token_expires(context, token):
    with time_machine.travel(datetime.now(UTC) + timedelta(days=181)):
        assert find_user_by_token(context, token) is None


def test_unknown_token_gets_401_on_a_route_that_guests_can_use(client):
    response = client.post(
        "/searches", json=build_search_request(), headers={"Authorization": "Bearer unknown"}
    )

    assert response.status_code == 401


def test_sign_out_ends_only_the_calling_session(client):
    sessions = [sign_in(client), sign_in(client)]

    client.delete("/auth/session", headers=sessions[0])

    assert [client.get("/account", headers=headers).status_code for headers in sessions] == [401, 200]


@pytest.mark.parametrize(("age_days", "expected_count"), [(179, 1), (181, 0)])
def test_periodic_task_deletes_only_expired_sessions(context, worker, token, age_days, expected_count):
    with time_machine.travel(datetime.now(UTC) + timedelta(days=age_days)):
        worker.run_task("auth.delete_expired_sessions")

    with context.database() as session:
        assert len(session.scalars(select(UserSession)).all()) == expected_count


def test_connection_of_a_lookup_is_transactional_when_it_is_reused(context, token):
    find_user_by_token(context, token)

    with context.database() as session:
        session.execute(delete(UserSession))
        session.rollback()

    assert find_user_by_token(context, token) is not None
