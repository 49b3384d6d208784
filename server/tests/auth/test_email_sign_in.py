from unittest.mock import patch

import pytest

from farewing.auth.verification_codes import CodePurpose, send_verification_code
from farewing.providers.http import ProviderError
from tests.auth.sign_ins import (
    EMAIL,
    build_headers,
    get_account_id,
    post_email_sign_in,
    receive_code,
    request_code,
    submit_code,
)
from tests.mailbox import read_latest_code, read_mailbox
from tests.sign_in import sign_in


def build_wrong_code(code):
    return "000000" if code != "000000" else "111111"


def find_code_key(context):
    return next(context.redis.scan_iter(context.build_redis_key("verification-code", "*"), count=1000))


def test_code_starts_a_session(client):
    headers = build_headers(post_email_sign_in(client))

    assert client.get("/account", headers=headers).json()["email"] == EMAIL


@pytest.mark.parametrize("email", [" Maya@Example.COM ", "Maya Okafor <maya@example.com>"])
def test_address_as_typed_or_pasted_opens_the_same_account(client, email):
    account_id = get_account_id(post_email_sign_in(client))
    request_code(client, email)

    assert get_account_id(submit_code(client, read_latest_code(client, EMAIL), email)) == account_id


@pytest.mark.parametrize(
    "email", ["", "maya", "maya@example", "ma\x00ya@example.com", "a@example.com\nBcc: b"]
)
def test_invalid_address_is_reported_on_its_field(client, email):
    assert list(request_code(client, email).json()["fieldErrors"]) == ["email"]


def test_code_can_be_typed_with_a_space(client):
    code = receive_code(client)

    assert submit_code(client, f"{code[:3]} {code[3:]}").status_code == 200


def test_code_works_once(client):
    code = receive_code(client)

    assert [submit_code(client, code).status_code for _ in range(2)] == [200, 422]


def test_code_expires_after_10_minutes(client, context):
    request_code(client)

    assert 500 < context.redis.ttl(find_code_key(context)) <= 600


def test_code_is_not_stored_in_plain_text(client, context):
    code = receive_code(client)

    assert code.encode() not in context.redis.hvals(find_code_key(context))


def test_new_code_replaces_the_previous_one(client):
    with patch("secrets.randbelow", side_effect=[1, 2]):
        codes = [receive_code(client), receive_code(client)]

    assert [submit_code(client, code).status_code for code in codes] == [422, 200]


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 422)])
def test_code_allows_five_attempts(client, wrong_attempt_count, expected_status):
    code = receive_code(client)
    for _ in range(wrong_attempt_count):
        submit_code(client, build_wrong_code(code))

    assert submit_code(client, code).status_code == expected_status


def test_code_does_not_sign_in_another_address(client):
    assert submit_code(client, receive_code(client), "other@example.com").status_code == 422


def test_code_for_another_purpose_does_not_sign_in(client):
    purpose = CodePurpose("other", "verify this address")
    client.portal.call(send_verification_code, client.app.state.context, purpose, EMAIL, "client")

    assert submit_code(client, read_latest_code(client, EMAIL)).status_code == 422


def test_sixth_code_in_an_hour_is_not_sent(client):
    status_codes = [request_code(client).status_code for _ in range(6)]

    assert (status_codes[-1], len(read_mailbox(client, EMAIL))) == (429, 5)


def test_responses_do_not_reveal_whether_an_address_has_an_account(client):
    sign_in(client, "known@example.com")

    def collect_responses(email):
        code_response = request_code(client, email)
        sign_in_response = submit_code(client, build_wrong_code(read_latest_code(client, email)), email)
        return [(response.status_code, response.text) for response in (code_response, sign_in_response)]

    assert collect_responses("known@example.com") == collect_responses("unknown@example.com")


def test_failed_delivery_is_reported_and_keeps_the_previous_code(client, adapters):
    code = receive_code(client)

    with patch.object(adapters.mailer, "send_mail", side_effect=ProviderError("Outage")):
        assert request_code(client).status_code == 503

    assert submit_code(client, code).status_code == 200


def test_server_without_smtp_says_so(create_client):
    assert request_code(create_client(mailer=None)).json()["code"] == "not_configured"


def test_currency_of_the_guest_applies_only_to_a_new_account(client):
    post_email_sign_in(client, currency="EUR")

    assert post_email_sign_in(client, currency="JPY").json()["account"]["currency"] == "EUR"
