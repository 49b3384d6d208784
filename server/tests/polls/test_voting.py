from concurrent.futures import ThreadPoolExecutor

from farewing.polls import voting
from tests.polls.factories import (
    close_poll,
    find_offer_ids,
    get_poll,
    list_option_values,
    post_poll,
    put_vote,
    sign_in_as,
)
from tests.pushes import deliver_pushes, sign_in_with_device


def test_votes_of_two_accounts_count_once_each(client, owner, poll):
    put_vote(client, owner, poll, 0)

    result = put_vote(client, sign_in_as(client, "Jon"), poll, 1).json()

    assert list_option_values(result, "voteCount") == [1, 1, 0]
    assert list_option_values(result, "voterNames") == [["Maya"], ["Jon"], []]


def test_second_vote_moves_the_first(client, owner, poll):
    put_vote(client, owner, poll, 0)

    result = put_vote(client, owner, poll, 1).json()

    assert list_option_values(result, "voteCount") == [0, 1, 0]
    assert result["votedOptionId"] == poll["options"][1]["id"]


def test_concurrent_votes_by_one_user_leave_one_vote(client, create_client, poll):
    voter = sign_in_as(client, "Jon")
    clients = [client, create_client()]

    with ThreadPoolExecutor(20) as executor:
        responses = list(
            executor.map(lambda index: put_vote(clients[index % 2], voter, poll, index % 3), range(20))
        )

    assert {response.status_code for response in responses} == {200}
    assert get_poll(client, poll, voter)["voteCount"] == 1


def test_vote_can_be_withdrawn(client, owner, poll):
    put_vote(client, owner, poll, 0)

    assert client.delete(f"/polls/{poll['token']}/vote", headers=owner).json()["voteCount"] == 0


def test_option_of_another_poll_is_refused(client, owner, poll):
    other_poll = post_poll(client, owner, find_offer_ids(client, owner, 500)).json()

    response = put_vote(client, owner, poll | {"options": other_poll["options"]}, 0)

    assert response.json()["code"] == "option_not_found"


def test_full_poll_refuses_a_new_voter(client, owner, poll, monkeypatch):
    monkeypatch.setattr(voting, "MAX_VOTER_COUNT", 1)
    put_vote(client, owner, poll, 0)

    assert put_vote(client, sign_in_as(client, "Jon"), poll, 0).json()["code"] == "voter_limit"


def test_full_poll_still_moves_a_vote(client, owner, poll, monkeypatch):
    monkeypatch.setattr(voting, "MAX_VOTER_COUNT", 1)
    put_vote(client, owner, poll, 0)

    assert put_vote(client, owner, poll, 1).status_code == 200


def test_closed_poll_refuses_a_vote(client, owner, poll):
    put_vote(client, owner, poll, 0)
    close_poll(client, owner, poll)

    assert put_vote(client, owner, poll, 1).json()["code"] == "poll_closed"


def test_closed_poll_refuses_the_withdrawal_of_a_vote(client, owner, poll):
    put_vote(client, owner, poll, 0)
    close_poll(client, owner, poll)

    assert client.delete(f"/polls/{poll['token']}/vote", headers=owner).json()["code"] == "poll_closed"


def test_open_poll_has_no_winner(client, owner, poll):
    assert put_vote(client, owner, poll, 0).json()["winnerCount"] == 0


def test_option_with_the_most_votes_wins(client, owner, poll):
    put_vote(client, owner, poll, 0)
    put_vote(client, sign_in_as(client, "Jon"), poll, 1)
    put_vote(client, sign_in_as(client, "Priya"), poll, 1)

    assert list_option_values(close_poll(client, owner, poll), "isWinner") == [False, True, False]


def test_equal_counts_are_a_tie(client, owner, poll):
    put_vote(client, owner, poll, 0)
    put_vote(client, sign_in_as(client, "Jon"), poll, 1)

    assert list_option_values(close_poll(client, owner, poll), "isWinner") == [True, True, False]


def test_poll_closed_without_votes_has_no_winner(client, owner, poll):
    assert close_poll(client, owner, poll)["winnerCount"] == 0


def test_deleting_an_account_removes_its_vote(client, poll):
    voter = sign_in_as(client, "Jon")
    put_vote(client, voter, poll, 0)

    client.delete("/account", headers=voter)

    assert get_poll(client, poll)["voteCount"] == 0


def test_owner_is_notified_once_per_voter(client, worker, poll):
    owner = sign_in_with_device(client, "maya@example.com")
    voter = sign_in_as(client, "Jon")

    put_vote(client, owner, poll, 0)
    put_vote(client, voter, poll, 0)
    client.delete(f"/polls/{poll['token']}/vote", headers=voter)
    put_vote(client, voter, poll, 1)

    assert [push.title for push in deliver_pushes(worker)] == ["Jon voted in your poll"]


def test_voters_are_notified_when_the_poll_closes(client, worker, owner, poll):
    put_vote(client, sign_in_with_device(client, "jon@example.com"), poll, 0)

    close_poll(client, owner, poll)

    assert [(push.kind, push.target.id) for push in deliver_pushes(worker)] == [("pollClosed", poll["token"])]
