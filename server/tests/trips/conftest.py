import pytest
from sqlalchemy import select

from farewing.auth.users import get_or_create_user
from farewing.trips.booking_import import add_booking
from farewing.trips.changes import change_trips
from tests.sign_in import sign_in


@pytest.fixture
def user_id(context):
    with context.database.begin() as session:
        return get_or_create_user(session, "traveller@example.com").id


@pytest.fixture
def owner(create_client):
    """A client that is signed in as the user of `user_id`."""
    client = create_client()
    client.headers.update(sign_in(client))
    return client


@pytest.fixture
def add_draft(context, user_id):
    def add_in_transaction(draft):
        with change_trips(context, user_id) as session:
            return add_booking(session, user_id, draft)

    return add_in_transaction


@pytest.fixture
def list_rows(context):
    def select_rows(model):
        with context.database() as session:
            return session.scalars(select(model)).all()

    return select_rows
