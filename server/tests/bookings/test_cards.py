from datetime import UTC, datetime, timedelta

from farewing.providers.http import ProviderError
from tests.bookings.factories import Customer, build_card_entry
from tests.sign_in import sign_in


def test_saved_card_has_only_its_brand_last4_and_expiry(customer):
    card_id = customer.add_card(expYear=2099)

    assert customer.get("/cards") == [
        {"id": card_id, "brand": "visa", "last4": "4242", "expMonth": 8, "expYear": 2099, "isExpired": False}
    ]


def test_card_is_valid_through_its_expiry_month(customer):
    now = datetime.now(UTC)

    assert customer.post_card(expYear=now.year, expMonth=now.month).json()["isExpired"] is False


def test_card_session_accepts_one_card(customer, client):
    url = customer.post("/cards/sessions").json()["url"]

    status_codes = [client.post(url, json=build_card_entry()).status_code for _ in range(2)]

    assert status_codes == [204, 404]


def test_another_user_cannot_complete_a_card_session(customer, client):
    card_session = customer.post("/cards/sessions").json()
    client.post(card_session["url"], json=build_card_entry())
    other = Customer(client, sign_in(client, "other@example.com"))

    assert other.post("/cards", {"sessionId": card_session["id"]}).status_code == 404


def test_entering_a_card_again_replaces_its_token(customer, worker, adapters):
    card_ids = {customer.add_card(), customer.add_card()}
    worker.run_queued_tasks()

    assert (len(card_ids), adapters.payment_processor.count_cards()) == (1, 1)


def test_eleventh_card_is_refused_and_its_token_deleted(customer, worker, adapters):
    responses = [customer.post_card(expMonth=month) for month in range(1, 12)]
    worker.run_queued_tasks()

    assert responses[-1].json()["code"] == "card_limit"
    assert adapters.payment_processor.count_cards() == 10


def test_removing_a_card_deletes_its_token(customer, worker, adapters):
    customer.delete(f"/cards/{customer.add_card()}")
    worker.run_queued_tasks()

    assert (customer.get("/cards"), adapters.payment_processor.count_cards()) == ([], 0)


def test_deleting_the_account_deletes_its_tokens(customer, worker, adapters):
    customer.add_card()

    customer.delete("/account")
    worker.run_queued_tasks()

    assert adapters.payment_processor.count_cards() == 0


def test_token_deletion_is_retried_after_an_outage(customer, worker, adapters, clock, monkeypatch):
    async def refuse_connection(token):
        raise ProviderError("DELETE failed with ClientConnectorError")

    customer.delete(f"/cards/{customer.add_card()}")
    with monkeypatch.context() as patch:
        patch.setattr(adapters.payment_processor, "delete_card", refuse_connection)
        worker.run_queued_tasks()
    assert adapters.payment_processor.count_cards() == 1

    clock.shift(timedelta(minutes=6))
    worker.run_task("accounts.run_cleanup_jobs")

    assert adapters.payment_processor.count_cards() == 0


def test_card_cannot_be_removed_until_its_booking_has_finished(customer, worker):
    card_url = f"/cards/{customer.add_card()}"
    customer.submit_booking()
    assert customer.delete(card_url).json()["code"] == "card_in_use"

    worker.run_queued_tasks()

    assert customer.delete(card_url).status_code == 204


def test_cards_need_a_configured_processor(create_client):
    client = create_client(payment_processor=None)

    assert Customer(client, sign_in(client)).post("/cards/sessions").json()["code"] == "not_configured"
