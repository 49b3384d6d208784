"""Runs the production adapter against the fake issuer, served with the routes and errors of Apple's API."""

from urllib.parse import parse_qsl

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from fastapi import FastAPI, Request
from fastapi.responses import JSONResponse
from jwt.algorithms import RSAAlgorithm

from dev.apple import CLIENT_ID, KEY_ID
from farewing.accounts.deletion import run_cleanup_jobs
from farewing.providers.apple import HttpAppleIdProvider, InvalidGrantError
from farewing.settings import AppleCredentials
from tests.auth.sign_ins import build_headers, issue_apple_credential, post_apple_sign_in
from tests.live_server import run_live_server

TEAM_KEY = ec.generate_private_key(ec.SECP256R1())
CREDENTIALS = AppleCredentials(
    team_id="TEAM123456",
    key_id="KEY1234567",
    private_key=TEAM_KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode(),
    client_ids=["dev.farewing.web", CLIENT_ID],
)


async def read_authenticated_form(request):
    form = dict(parse_qsl((await request.body()).decode()))
    jwt.decode(
        form["client_secret"],
        jwt.Key.load(TEAM_KEY.public_key(), "ES256"),
        audience="https://appleid.apple.com",
        issuer="TEAM123456",
        subject=CLIENT_ID,
        options={"require": ["iat", "exp", "sub"]},
    )
    assert jwt.get_unverified_header(form["client_secret"])["kid"] == "KEY1234567"
    return form


def create_apple_api(issuer):
    app = FastAPI()

    @app.get("/auth/keys")
    async def list_keys():
        key = RSAAlgorithm.to_jwk((await issuer.fetch_signing_key(KEY_ID)).key, as_dict=True)
        return {"keys": [{**key, "kid": KEY_ID, "use": "sig", "alg": "RS256"}]}

    @app.post("/auth/token")
    async def exchange_code(request: Request):
        form = await read_authenticated_form(request)
        assert form["grant_type"] == "authorization_code"
        try:
            return await issuer.exchange_code(form["client_id"], form["code"])
        except InvalidGrantError:
            return JSONResponse({"error": "invalid_grant"}, 400)

    @app.post("/auth/revoke")
    async def revoke_token(request: Request):
        form = await read_authenticated_form(request)
        await issuer.revoke_token(form["client_id"], form["token"])

    return app


@pytest.fixture
def client(create_client, adapters):
    with run_live_server(create_apple_api(adapters.apple_id_provider)) as url:
        yield create_client(apple_id_provider=HttpAppleIdProvider(CREDENTIALS, url))


def test_credential_works_once(client, adapters):
    credential = issue_apple_credential(adapters)

    assert [client.post("/auth/apple", json=credential).status_code for _ in range(2)] == [200, 401]


def test_deletion_revokes_the_refresh_token(client, adapters):
    client.delete("/account", headers=build_headers(post_apple_sign_in(client, adapters)))

    client.portal.call(run_cleanup_jobs, client.app.state.context)

    assert adapters.apple_id_provider.list_authorized_emails() == []


def test_refused_connection_is_503(create_client, adapters, refusing_port):
    provider = HttpAppleIdProvider(CREDENTIALS, f"http://127.0.0.1:{refusing_port}")

    assert post_apple_sign_in(create_client(apple_id_provider=provider), adapters).status_code == 503
