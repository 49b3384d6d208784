import pytest
from pydantic import HttpUrl

from tests.mailbox import read_mailbox
from tests.polls.factories import (
    close_poll,
    find_offer_ids,
    get_page,
    get_poll,
    list_option_values,
    post_poll,
    put_vote,
    read_csrf_token,
    sign_in_as,
    submit_form,
    vote_by_email_code,
)
from tests.search.factories import DEPARTURE_DATE, StubOfferProvider, build_batch, build_flight, build_offer


def test_page_has_a_link_preview(client, poll):
    page = get_page(client, poll).text

    assert '<meta property="og:title" content="Which flight to Rome?">' in page
    assert '<meta property="og:description" content="Maya is planning a trip.' in page
    assert "/static/poll-preview.png" in page


@pytest.fixture
def self_transfer_page(create_client, owner):
    flights = [
        build_flight(carrier="EI", destination="DUB", arrivalAt=f"{DEPARTURE_DATE}T19:00:00Z"),
        build_flight(
            carrier="FR",
            origin="DUB",
            departureAt=f"{DEPARTURE_DATE}T21:00:00Z",
            arrivalAt=f"{DEPARTURE_DATE}T23:55:00Z",
            isSelfTransfer=True,
        ),
    ]
    batch = build_batch(build_offer(), legs=[{"id": "outbound", "flights": flights}])
    client = create_client(offer_providers=[StubOfferProvider("alpha", batch)])
    return get_page(client, post_poll(client, owner, find_offer_ids(client, owner, 500)).json()).text


def test_flight_option_names_its_airlines(self_transfer_page):
    assert ">Aer Lingus, Ryanair<" in self_transfer_page


def test_flight_option_warns_of_a_self_transfer(self_transfer_page):
    assert "Self-transfer" in self_transfer_page


def test_title_and_names_stay_text(client, owner):
    poll = post_poll(client, owner, find_offer_ids(client, owner, 500), '"><i>Rome</i>').json()

    page = vote_by_email_code(client, poll, name="<i>Jon</i>").text

    assert "<i>" not in page
    assert "&lt;i&gt;Jon" in page


@pytest.mark.parametrize("token", ["a" * 32, "short", "%00"])
def test_unknown_token_gets_a_404_page(client, token):
    response = client.get(f"/p/{token}")

    assert (response.status_code, response.headers["content-type"]) == (404, "text/html; charset=utf-8")


def test_vote_of_a_guest_asks_for_sign_in(client, poll):
    assert "Sign in to vote" in submit_form(client, poll, "vote").text
    assert get_poll(client, poll)["voteCount"] == 0


def test_sign_in_by_code_casts_the_chosen_vote(client, poll):
    page = vote_by_email_code(client, poll, email=" Jon@Example.com ").text

    assert "Your vote" in page
    assert list_option_values(get_poll(client, poll), "voterNames") == [["Jon"], []]


def test_vote_on_the_page_moves_the_vote_from_the_app_and_keeps_the_name(client, poll):
    put_vote(client, sign_in_as(client, "Jon"), poll, 1)

    vote_by_email_code(client, poll, name="Jonny")

    assert list_option_values(get_poll(client, poll), "voterNames") == [["Jon"], []]


def test_invalid_address_is_explained_and_the_name_is_kept(client, poll):
    page = submit_form(client, poll, "code", email="jon@").text

    assert "Enter an e-mail address like name@example.com." in page
    assert 'value="Jon"' in page


def test_code_that_was_not_sent_casts_no_vote(client, poll):
    assert "That code has expired." in submit_form(client, poll, "sign-in", code="123456").text
    assert get_poll(client, poll)["voteCount"] == 0


@pytest.mark.parametrize("form_name", ["vote", "code", "sign-in", "sign-out"])
def test_form_without_a_csrf_token_is_refused(client, poll, form_name):
    assert submit_form(client, poll, form_name, csrf_token="").status_code == 403
    assert read_mailbox(client, "jon@example.com") == []


def test_csrf_token_of_another_browser_moves_no_vote(client, create_client, poll):
    vote_by_email_code(client, poll)
    other_token = read_csrf_token(create_client(), poll)

    response = submit_form(client, poll, "vote", csrf_token=other_token, option_id=poll["options"][1]["id"])

    assert response.status_code == 403
    assert list_option_values(get_poll(client, poll), "voteCount") == [1, 0]


def test_cookie_is_host_only_secure_and_hidden_from_scripts(create_client, poll):
    https_client = create_client({"public_url": HttpUrl("https://farewing.example")})

    cookie = get_page(https_client, poll).headers["set-cookie"]

    assert cookie.startswith("__Host-")
    assert {"HttpOnly", "Secure", "SameSite=lax"} <= set(cookie.split("; "))


def test_sign_out_ends_the_session(client, poll):
    vote_by_email_code(client, poll)
    headers = {"Authorization": f"Bearer {client.cookies['farewing']}"}

    assert "Signed in as" not in submit_form(client, poll, "sign-out").text
    assert client.get("/account", headers=headers).status_code == 401


def test_vote_after_closing_is_explained(client, owner, poll):
    vote_by_email_code(client, poll)
    close_poll(client, owner, poll)

    response = submit_form(client, poll, "vote")

    assert response.status_code == 409
    assert 'role="alert">This poll has closed.' in response.text
