"""Apple's REST API for Sign in with Apple."""

import asyncio
from datetime import UTC, datetime, timedelta
from typing import Protocol

import aiohttp
import jwt
from pydantic import BaseModel, ValidationError

from farewing.providers.http import ProviderError, get_http_session, read_limited_body
from farewing.settings import AppleCredentials

APPLE_ISSUER = "https://appleid.apple.com"
# A sign-in makes up to two calls, which together must end before the app's 20 s timeout.
TIMEOUT_SECONDS = 8
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)


class AppleTokens(BaseModel):
    id_token: str
    refresh_token: str


class InvalidGrantError(ProviderError):
    """Apple does not know the authorization code or token, or it is expired or used."""


class AppleIdProvider(Protocol):
    client_ids: list[str]

    async def fetch_signing_key(self, key_id: str) -> jwt.PyJWK | None: ...

    async def exchange_code(self, client_id: str, authorization_code: str) -> AppleTokens: ...

    async def revoke_token(self, client_id: str, refresh_token: str) -> None: ...


class HttpAppleIdProvider:
    def __init__(self, credentials: AppleCredentials, base_url: str = APPLE_ISSUER) -> None:
        self.client_ids = credentials.client_ids
        self._credentials = credentials
        self._private_key = jwt.Key.load(credentials.private_key.get_secret_value(), "ES256")
        self._base_url = base_url
        self._key_client = jwt.PyJWKClient(f"{base_url}/auth/keys", timeout=TIMEOUT_SECONDS)

    async def fetch_signing_key(self, key_id: str) -> jwt.PyJWK | None:
        try:
            return await asyncio.to_thread(self._key_client.get_signing_key, key_id)
        except jwt.PyJWKClientConnectionError as error:
            raise ProviderError("GET /auth/keys failed") from error
        except jwt.PyJWKClientError:
            return None

    async def exchange_code(self, client_id: str, authorization_code: str) -> AppleTokens:
        fields = {"grant_type": "authorization_code", "code": authorization_code}
        try:
            return AppleTokens.model_validate_json(await self._post_form("/auth/token", client_id, fields))
        except ValidationError:
            raise ProviderError("Response body is not a valid AppleTokens") from None

    async def revoke_token(self, client_id: str, refresh_token: str) -> None:
        await self._post_form(
            "/auth/revoke", client_id, {"token": refresh_token, "token_type_hint": "refresh_token"}
        )

    async def _post_form(self, path: str, client_id: str, fields: dict[str, str]) -> bytes:
        try:
            async with get_http_session().post(
                self._base_url + path,
                data={"client_id": client_id, "client_secret": self._sign_client_secret(client_id), **fields},
                timeout=aiohttp.ClientTimeout(total=TIMEOUT_SECONDS),
                allow_redirects=False,
            ) as response:
                body = await read_limited_body(response)
        except (aiohttp.ClientError, TimeoutError) as error:
            raise ProviderError(f"POST {path} failed with {type(error).__name__}") from error
        if response.status == 400 and b"invalid_grant" in body:
            raise InvalidGrantError(f"POST {path} returned invalid_grant")
        if response.status != 200:
            raise ProviderError(f"POST {path} returned status {response.status}", status_code=response.status)
        return body

    def _sign_client_secret(self, client_id: str) -> str:
        now = datetime.now(UTC)
        claims = {
            "iss": self._credentials.team_id,
            "sub": client_id,
            "aud": APPLE_ISSUER,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME,
        }
        return jwt.encode(claims, self._private_key, headers={"kid": self._credentials.key_id})
