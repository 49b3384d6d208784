import pytest

from tests.polls.factories import (
    close_poll,
    find_offer_ids,
    get_page,
    get_poll,
    list_option_values,
    post_poll,
    put_vote,
    sign_in_as,
    vote_by_email_code,
)
from tests.sign_in import sign_in
from tests.sockets import get_user_id


def list_leaked_deal_values(text, poll):
    deal_ids = [option["item"]["snapshot"]["offer"]["id"] for option in poll["options"][1:]]
    return [value for value in ["411.11", "$412", "333.33", "$334", *deal_ids] if value in text]


def test_guest_sees_a_deal_at_its_best_public_price_or_not_at_all(client, poll):
    result = get_poll(client, poll)

    assert list_option_values(result, "price") == ["500.00", "620.00"]
    assert result["hiddenOptionCount"] == 1


def test_guest_sees_the_chosen_public_offer_although_a_cheaper_one_exists(client, owner):
    poll = post_poll(client, owner, find_offer_ids(client, owner, 540)).json()

    assert list_option_values(get_poll(client, poll), "price") == ["540.00"]


def test_signed_in_app_user_sees_the_deals(client, poll):
    result = get_poll(client, poll, sign_in_as(client, "Jon"))

    assert list_option_values(result, "price") == ["500.00", "411.11", "333.33"]


def test_web_page_shows_a_deal_at_its_best_public_price_or_not_at_all(client, poll):
    page = get_page(client, poll).text

    assert "$620" in page
    assert page.count("<article") == 2


@pytest.mark.parametrize("path", ["/polls", "/p"])
def test_no_deal_price_or_id_reaches_a_guest(client, poll, path):
    assert list_leaked_deal_values(client.get(f"{path}/{poll['token']}").text, poll) == []


@pytest.mark.parametrize("path", ["/polls", "/p"])
def test_no_deal_price_or_id_reaches_a_signed_in_browser(client, poll, path):
    vote_by_email_code(client, poll).raise_for_status()

    assert list_leaked_deal_values(client.get(f"{path}/{poll['token']}").text, poll) == []


def test_hidden_winner_does_not_make_a_visible_option_the_winner(client, owner, poll):
    put_vote(client, owner, poll, 0)
    put_vote(client, sign_in_as(client, "Jon"), poll, 2)
    put_vote(client, sign_in_as(client, "Priya"), poll, 2)
    close_poll(client, owner, poll)

    assert list_option_values(get_poll(client, poll), "isWinner") == [False, False]
    assert "The winner is an option that only the app shows." in get_page(client, poll).text


@pytest.mark.parametrize("path", ["/polls/{token}", "/p/{token}", "/account/export"])
def test_owner_receives_no_voter_address_voter_id_or_provider_reference(client, context, owner, poll, path):
    voter = sign_in(client, "nameless@example.com")
    put_vote(client, voter, poll, 0)

    text = client.get(path.format(**poll), headers=owner).raise_for_status().text

    assert "nameless" not in text
    assert str(get_user_id(context, voter)) not in text
    assert "secret-reference" not in text
