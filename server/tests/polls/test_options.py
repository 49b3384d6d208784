from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select

from dev.data_stores import delete_redis_keys
from farewing.polls.models import StoredOption
from farewing.polls.schemas import poll_item_adapter
from tests.polls.factories import (
    close_poll,
    find_offer_ids,
    get_page,
    get_poll,
    list_option_values,
    post_poll,
    put_vote,
    sign_in_as,
)
from tests.search.car_factories import build_car_request
from tests.search.factories import DEPARTURE_DATE, build_search_request, run_search
from tests.search.hotel_factories import build_hotel_request

MEET_UP_SEARCH = {"origins": ["BOS", "LON"], "month": f"{DEPARTURE_DATE:%Y-%m}", "nights": 3}


@pytest.fixture
def market_client(create_client):
    """An API with the fake providers of every kind."""
    return create_client()


def post_options(client, headers, poll, offer_ids):
    return client.post(f"/polls/{poll['token']}/options", json={"offerIds": offer_ids}, headers=headers)


def post_meet_up_poll(client, headers, destinations):
    body = {"title": "Where do we meet?", "meetUp": {"search": MEET_UP_SEARCH, "destinations": destinations}}
    return client.post("/polls", json=body, headers=headers)


def backdate_options(context, fetched_at):
    """Set the time of every stored offer, and drop the searches as their expiry would."""
    delete_redis_keys(context.settings)
    with context.database.begin() as session:
        for option in session.scalars(select(StoredOption)):
            item = poll_item_adapter.validate_python(option.item)
            item.snapshot.offer.fetched_at = fetched_at
            option.item = item.model_dump(mode="json")


def test_poll_opened_two_days_later_shows_the_snapshots_with_their_time(client, context, owner, poll):
    fetched_at = datetime.now(UTC) - timedelta(days=2)
    backdate_options(context, fetched_at)

    result = get_poll(client, poll, owner)

    assert list_option_values(result, "price") == ["500.00", "411.11", "333.33"]
    assert datetime.fromisoformat(result["options"][0]["pricedAt"]) == fetched_at


def test_booking_an_option_two_days_later_quotes_the_current_price(market_client, context, owner):
    offer = run_search(market_client)["offers"][0]
    poll = post_poll(market_client, owner, [offer["id"]]).json()
    backdate_options(context, datetime.now(UTC) - timedelta(days=2))
    price_change = {"origin": "BOS", "destination": "ROM", "changePercent": 50}
    market_client.post("/dev/prices/changes", json=price_change).raise_for_status()

    quote = market_client.post(
        f"/polls/{poll['token']}/options/{poll['options'][0]['id']}/quote", headers=owner
    ).json()

    assert quote["snapshot"]["offer"]["itemId"] == offer["itemId"]
    assert float(quote["price"]["total"]) > 1.4 * float(offer["chargePrice"])


def test_poll_holds_a_flight_a_hotel_and_a_car(market_client, owner):
    requests = [build_search_request(), build_hotel_request(), build_car_request()]
    offer_ids = [run_search(market_client, request)["offers"][0]["id"] for request in requests]

    poll = post_poll(market_client, owner, offer_ids).json()

    assert [item["kind"] for item in list_option_values(poll, "item")] == ["flight", "hotel", "car"]
    assert "<h2>Boston to Rome" in get_page(market_client, poll).text


def test_poll_holds_meet_up_destinations_at_their_group_totals(market_client, owner):
    fares = market_client.get("/fares/meet-up", params=MEET_UP_SEARCH).json()["fares"][:2]

    poll = post_meet_up_poll(market_client, owner, [fare["destination"]["code"] for fare in fares]).json()

    assert list_option_values(poll, "price") == [fares[0]["price"], fares[1]["price"]]
    assert "Totals for 2 travellers" in get_page(market_client, poll).text


def test_prices_are_converted_to_the_requested_currency(client, poll):
    option = get_poll(client, poll, currency="JPY")["options"][0]

    assert option["currency"] == "JPY"
    assert float(option["price"]) > 50_000


def test_expired_offer_creates_no_poll(client, settings, owner):
    offer_ids = find_offer_ids(client, owner, 500)
    delete_redis_keys(settings)

    assert post_poll(client, owner, offer_ids).json()["code"] == "offer_expired"
    assert client.get("/polls", headers=owner).json() == []


@pytest.mark.parametrize("title", ["", "  ", "a" * 81, "a\x00b"])
def test_invalid_title_is_a_field_error(client, owner, title):
    assert list(post_poll(client, owner, ["offer"], title).json()["fieldErrors"]) == ["title"]


@pytest.mark.parametrize("option_count", [0, 11])
def test_option_count_outside_the_limits_is_refused(client, owner, option_count):
    assert post_poll(client, owner, ["offer"] * option_count).status_code == 422


def test_added_option_comes_last(client, owner, poll):
    result = post_options(client, owner, poll, find_offer_ids(client, owner, 540)).json()

    assert list_option_values(result, "price") == ["500.00", "411.11", "333.33", "540.00"]


def test_same_offer_from_a_repeated_search_is_not_added_again(client, settings, owner, poll):
    delete_redis_keys(settings)

    assert len(post_options(client, owner, poll, find_offer_ids(client, owner, 500)).json()["options"]) == 3


def test_addition_past_ten_options_adds_nothing(market_client, owner):
    offer_ids = list({offer["itemId"]: offer["id"] for offer in run_search(market_client)["offers"]}.values())
    poll = post_poll(market_client, owner, offer_ids[:9]).json()

    assert post_options(market_client, owner, poll, offer_ids[9:11]).json()["code"] == "option_limit"
    assert len(get_poll(market_client, poll)["options"]) == 9


def test_closed_poll_refuses_new_options(client, owner, poll):
    close_poll(client, owner, poll)

    assert (
        post_options(client, owner, poll, find_offer_ids(client, owner, 540)).json()["code"] == "poll_closed"
    )


def test_list_has_owned_polls_and_polls_with_a_vote(client, owner, poll):
    voter = sign_in_as(client, "Jon")
    offer_ids = find_offer_ids(client, voter, 500)
    post_poll(client, owner, offer_ids, "Not shared with Jon")
    post_poll(client, voter, offer_ids, "Jon's poll")
    put_vote(client, voter, poll, 0)

    summaries = client.get("/polls", headers=voter).json()

    assert [(row["title"], row["isOwner"], row["optionCount"], row["voteCount"]) for row in summaries] == [
        ("Jon's poll", True, 1, 0),
        ("Which flight to Rome?", False, 3, 1),
    ]


def test_deleted_poll_is_not_found(client, owner, poll):
    put_vote(client, owner, poll, 0)

    client.delete(f"/polls/{poll['token']}", headers=owner)

    assert get_poll(client, poll)["code"] == "not_found"


def test_poll_past_the_limit_is_refused(client, owner, poll, monkeypatch):
    monkeypatch.setattr("farewing.polls.service.MAX_OWNED_POLL_COUNT", 1)

    assert post_poll(client, owner, find_offer_ids(client, owner, 500)).json()["code"] == "poll_limit"
