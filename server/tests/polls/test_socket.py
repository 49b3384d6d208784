import pytest

from tests.polls.factories import close_poll, put_vote, sign_in_as
from tests.sockets import subscribe_to_topic

CHANGE_MESSAGE = {"type": "event", "id": 1, "event": {"type": "pollChanged"}}


@pytest.fixture
def voter(client, poll):
    headers = sign_in_as(client, "Jon")
    put_vote(client, headers, poll, 0)
    return headers


@pytest.fixture
def socket(client, poll, voter):
    with client.websocket_connect("/realtime") as socket:
        assert subscribe_to_topic(socket, "poll", poll["token"])["type"] == "subscribed"
        yield socket


def test_vote_for_a_deal_is_announced_without_data(client, owner, poll, socket):
    put_vote(client, owner, poll, 2)

    assert socket.receive_json() == CHANGE_MESSAGE


def test_closing_is_announced(client, owner, poll, socket):
    close_poll(client, owner, poll)

    assert socket.receive_json() == CHANGE_MESSAGE


def test_new_name_of_a_voter_is_announced(client, voter, socket):
    client.patch("/account", json={"displayName": "Jonas"}, headers=voter)

    assert socket.receive_json() == CHANGE_MESSAGE


def test_deletion_of_the_owner_account_is_announced(client, owner, socket):
    client.delete("/account", headers=owner)

    assert socket.receive_json() == CHANGE_MESSAGE


def test_unknown_token_is_rejected(client):
    with client.websocket_connect("/realtime") as socket:
        assert subscribe_to_topic(socket, "poll", "a" * 32)["type"] == "rejected"
