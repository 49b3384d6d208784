import json
import time

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from fastapi import WebSocketDisconnect

from dev.apple import KEY_ID
from tests.auth.sign_ins import build_headers, get_account_id, post_apple_sign_in
from tests.sockets import get_session_token, subscribe_to_topic

SUBJECT = "001.maya"


@pytest.fixture
def headers(client, adapters):
    return build_headers(post_apple_sign_in(client, adapters, sub=SUBJECT))


def build_event(**overrides):
    return {"type": "consent-revoked", "sub": SUBJECT, "event_time": time.time_ns() // 10**6 + 1, **overrides}


def post_token(client, token):
    return client.post("/auth/apple/notifications", json={"payload": token})


def post_event(client, adapters, event, **claims):
    return post_token(client, adapters.apple_id_provider.sign_token({"events": json.dumps(event), **claims}))


def is_signed_in(client, headers):
    return client.get("/account", headers=headers).status_code == 200


@pytest.mark.parametrize("event_type", ["consent-revoked", "account-deleted", "account-delete"])
def test_revocation_ends_the_session(client, adapters, headers, event_type):
    post_event(client, adapters, build_event(type=event_type))

    assert not is_signed_in(client, headers)


def test_event_as_an_object_with_a_time_in_seconds_ends_the_session(client, adapters, headers):
    post_event(client, adapters, None, events=build_event(event_time=int(time.time()) + 1))

    assert not is_signed_in(client, headers)


def test_revocation_closes_the_socket_of_the_session(client, adapters, headers):
    with client.websocket_connect("/realtime") as socket:
        subscribe_to_topic(socket, "user", get_session_token(headers))

        post_event(client, adapters, build_event())

        with pytest.raises(WebSocketDisconnect):
            socket.receive_json()


def test_sign_in_after_a_revocation_opens_the_same_account(client, adapters, headers):
    account_id = client.get("/account", headers=headers).json()["id"]

    post_event(client, adapters, build_event())

    assert get_account_id(post_apple_sign_in(client, adapters, sub=SUBJECT)) == account_id


def test_late_notification_leaves_a_session_that_began_after_its_event(client, adapters, headers):
    post_event(client, adapters, build_event(event_time=int(time.time()) - 3600))

    assert is_signed_in(client, headers)


@pytest.mark.parametrize("overrides", [{"type": "email-disabled"}, {"sub": "002.other"}], ids=str)
def test_unrelated_event_is_acknowledged_and_leaves_the_session(client, adapters, headers, overrides):
    response = post_event(client, adapters, build_event(**overrides))

    assert (response.status_code, is_signed_in(client, headers)) == (200, True)


def test_notification_for_another_app_is_rejected(client, adapters, headers):
    response = post_event(client, adapters, build_event(), aud="com.other.app")

    assert (response.status_code, is_signed_in(client, headers)) == (401, True)


def test_notification_that_apple_did_not_sign_is_rejected(client, adapters, headers):
    token = adapters.apple_id_provider.sign_token({"events": build_event()})
    claims = jwt.decode(token, options={"verify_signature": False})
    other_key = jwt.Key.load(rsa.generate_private_key(public_exponent=65537, key_size=2048), "RS256")

    response = post_token(client, jwt.encode(claims, other_key, headers={"kid": KEY_ID}))

    assert (response.status_code, is_signed_in(client, headers)) == (401, True)


def test_identity_token_is_not_a_notification(client, adapters):
    credential = adapters.apple_id_provider.issue_credential("maya@example.com")

    assert post_token(client, credential.identity_token).status_code == 401
