from unittest.mock import patch

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from dev.apple import KEY_ID
from farewing.providers.http import ProviderError
from tests.auth.sign_ins import (
    EMAIL,
    build_headers,
    get_account_id,
    issue_apple_credential,
    post_apple_sign_in,
    post_email_sign_in,
)

OTHER_KEY = jwt.Key.load(rsa.generate_private_key(public_exponent=65537, key_size=2048), "RS256")


def test_valid_credential_starts_a_session(client, adapters):
    headers = build_headers(post_apple_sign_in(client, adapters))

    assert client.get("/account", headers=headers).json()["email"] == EMAIL


def test_subject_identifies_the_account_after_its_address_changes(client, adapters):
    account_id = get_account_id(post_apple_sign_in(client, adapters, sub="001"))

    assert get_account_id(post_apple_sign_in(client, adapters, "new@example.com", sub="001")) == account_id


def test_name_from_the_first_authorization_is_kept(client, adapters):
    client.post("/auth/apple", json=issue_apple_credential(adapters) | {"displayName": "Maya Okafor"})

    assert post_apple_sign_in(client, adapters).json()["account"]["displayName"] == "Maya Okafor"


@pytest.mark.parametrize(
    ("email_verified", "expected_account_count"),
    [(True, 1), ("true", 1), (False, 2), ("false", 2), (None, 2)],
)
class TestOneAccountOnlyIfAppleVerifiedTheAddress:
    def test_email_code_first(self, client, adapters, email_verified, expected_account_count):
        responses = [
            post_email_sign_in(client),
            post_apple_sign_in(client, adapters, email_verified=email_verified),
        ]

        assert len(set(map(get_account_id, responses))) == expected_account_count

    def test_apple_first(self, client, adapters, email_verified, expected_account_count):
        responses = [
            post_apple_sign_in(client, adapters, email_verified=email_verified),
            post_email_sign_in(client),
        ]

        assert len(set(map(get_account_id, responses))) == expected_account_count


def test_second_apple_id_with_the_same_address_gets_its_own_account(client, adapters):
    account_id = get_account_id(post_apple_sign_in(client, adapters, sub="001"))

    assert get_account_id(post_apple_sign_in(client, adapters, sub="002")) != account_id


@pytest.mark.parametrize(
    "claims",
    [
        {"iss": "https://other.example"},
        {"aud": "com.other.app"},
        {"exp": 1},
        {"nonce": "other"},
        {"nonce": None},
        {"sub": None},
    ],
    ids=str,
)
def test_token_with_an_invalid_claim_is_rejected(client, adapters, claims):
    assert post_apple_sign_in(client, adapters, **claims).status_code == 401


@pytest.mark.parametrize(
    ("key", "algorithm", "key_id"),
    [
        (OTHER_KEY, "RS256", KEY_ID),
        (OTHER_KEY, "RS256", "other"),
        (jwt.Key.load("k" * 32, "HS256"), "HS256", KEY_ID),
        (None, "none", KEY_ID),
    ],
)
def test_token_that_apple_did_not_sign_is_rejected(client, adapters, key, algorithm, key_id):
    credential = issue_apple_credential(adapters)
    claims = jwt.decode(credential["identityToken"], options={"verify_signature": False})
    credential["identityToken"] = jwt.encode(claims, key, algorithm, headers={"kid": key_id})

    assert client.post("/auth/apple", json=credential).status_code == 401


def test_malformed_token_is_rejected(client, adapters):
    credential = issue_apple_credential(adapters) | {"identityToken": "not a tökén"}

    assert client.post("/auth/apple", json=credential).status_code == 401


def test_credential_works_once(client, adapters):
    credential = issue_apple_credential(adapters)

    assert [client.post("/auth/apple", json=credential).status_code for _ in range(2)] == [200, 401]


def test_authorization_code_of_another_apple_id_is_rejected(client, adapters):
    other_code = issue_apple_credential(adapters, "other@example.com")["authorizationCode"]
    credential = issue_apple_credential(adapters) | {"authorizationCode": other_code}

    assert client.post("/auth/apple", json=credential).status_code == 401


def test_outage_at_apple_is_503(client, adapters):
    with patch.object(adapters.apple_id_provider, "exchange_code", side_effect=ProviderError("Outage")):
        assert post_apple_sign_in(client, adapters).status_code == 503


def test_server_without_apple_credentials_says_so(create_client, adapters):
    client = create_client(apple_id_provider=None)

    assert post_apple_sign_in(client, adapters).json()["code"] == "not_configured"
