import re

from tests.mailbox import read_latest_code
from tests.search.factories import build_batch, build_leg, build_offer, run_search
from tests.sign_in import sign_in

# Three flights: one with public offers only, one with a deal and two public offers, one with only a deal.
BATCH = build_batch(
    build_offer(price="500", legIds=["public"], reference="secret-reference"),
    build_offer(price="540", legIds=["public"], fareName="Flex"),
    build_offer(price="411.11", legIds=["mixed"], dealType="inApp"),
    build_offer(price="620", legIds=["mixed"]),
    build_offer(price="650", legIds=["mixed"], fareName="Flex"),
    build_offer(price="333.33", legIds=["deal"], dealType="private"),
    legs=[build_leg(leg_id, number=index + 1) for index, leg_id in enumerate(["public", "mixed", "deal"])],
)


def sign_in_as(client, name):
    headers = sign_in(client, f"{name.lower()}@example.com")
    client.patch("/account", json={"displayName": name}, headers=headers).raise_for_status()
    return headers


def find_offer_ids(client, headers, *prices):
    ids_by_price = {
        float(offer["price"]): offer["id"] for offer in run_search(client, headers=headers)["offers"]
    }
    return [ids_by_price[price] for price in prices]


def post_poll(client, headers, offer_ids, title="Which flight to Rome?"):
    return client.post("/polls", json={"title": title, "offerIds": offer_ids}, headers=headers)


def get_poll(client, poll, headers=None, **params):
    return client.get(f"/polls/{poll['token']}", headers=headers, params=params).json()


def put_vote(client, headers, poll, option_index):
    body = {"optionId": poll["options"][option_index]["id"]}
    return client.put(f"/polls/{poll['token']}/vote", json=body, headers=headers)


def close_poll(client, headers, poll):
    return client.post(f"/polls/{poll['token']}/close", headers=headers).json()


def list_option_values(poll, field_name):
    return [option[field_name] for option in poll["options"]]


def get_page(client, poll):
    return client.get(f"/p/{poll['token']}")


def read_csrf_token(client, poll):
    return re.search(r'name="csrf_token" value="(\w+)"', get_page(client, poll).text).group(1)


def submit_form(client, poll, form_name, **fields):
    default_fields = {
        "csrf_token": read_csrf_token(client, poll),
        "option_id": poll["options"][0]["id"],
        "name": "Jon",
        "email": "jon@example.com",
    }
    return client.post(f"/p/{poll['token']}/{form_name}", data=default_fields | fields)


def vote_by_email_code(client, poll, **fields):
    submit_form(client, poll, "code", **fields)
    return submit_form(client, poll, "sign-in", code=read_latest_code(client, "jon@example.com"), **fields)
