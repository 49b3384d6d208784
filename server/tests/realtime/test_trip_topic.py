import pytest
from fastapi import WebSocketDisconnect
from sqlalchemy import delete, update

from farewing.trips.changes import change_trips
from farewing.trips.models import Trip
from tests.flight_status.factories import book_flight
from tests.sign_in import sign_in
from tests.sockets import get_session_token, get_user_id, subscribe_to_topic

SHARE_TOKEN = "share-token"


@pytest.fixture
def headers(client):
    return sign_in(client)


@pytest.fixture
def change_shared_trip(context, headers):
    def execute_statement(statement):
        with change_trips(context, get_user_id(context, headers)) as session:
            session.execute(statement)

    book_flight(context, headers)
    execute_statement(update(Trip).values(share_token=SHARE_TOKEN))
    return execute_statement


def test_change_reaches_the_owner_and_the_viewer(client, headers, change_shared_trip):
    with client.websocket_connect("/realtime") as owner, client.websocket_connect("/realtime") as viewer:
        subscribe_to_topic(owner, "user", get_session_token(headers))
        subscribe_to_topic(viewer, "trip", SHARE_TOKEN)

        change_shared_trip(update(Trip).values(title="Spring break"))

        assert owner.receive_json()["event"] == viewer.receive_json()["event"] == {"type": "tripsChanged"}


@pytest.mark.parametrize(
    "statement", [update(Trip).values(share_token=None), delete(Trip)], ids=["revoke", "delete"]
)
def test_ended_link_closes_its_socket_and_cannot_subscribe_again(client, change_shared_trip, statement):
    with client.websocket_connect("/realtime") as viewer:
        subscribe_to_topic(viewer, "trip", SHARE_TOKEN)

        change_shared_trip(statement)

        with pytest.raises(WebSocketDisconnect):
            viewer.receive_json()
    with client.websocket_connect("/realtime") as viewer:
        assert subscribe_to_topic(viewer, "trip", SHARE_TOKEN)["type"] == "rejected"


@pytest.mark.usefixtures("change_shared_trip")
def test_account_deletion_closes_the_sockets_of_its_shared_trips(client, headers):
    with client.websocket_connect("/realtime") as viewer:
        subscribe_to_topic(viewer, "trip", SHARE_TOKEN)

        client.delete("/account", headers=headers).raise_for_status()

        with pytest.raises(WebSocketDisconnect):
            viewer.receive_json()
