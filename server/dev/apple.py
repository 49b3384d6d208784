"""A fake Apple issuer whose tokens pass the real verifier. Its signing key and grants are in Redis."""

import hashlib
import secrets
from datetime import UTC, datetime, timedelta
from functools import cache, cached_property
from typing import cast

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from fastapi import APIRouter
from jwt.algorithms import RSAAlgorithm
from redis import Redis

from farewing.context import AppContext
from farewing.providers.apple import APPLE_ISSUER, AppleTokens, InvalidGrantError
from farewing.schemas import ApiModel
from farewing.settings import Settings

CLIENT_ID = "dev.farewing.app"
KEY_ID = "dev-key"
CODE_LIFETIME = timedelta(minutes=5)
TOKEN_LIFETIME = timedelta(minutes=10)

router = APIRouter(prefix="/apple")


class AppleCredentialRequest(ApiModel):
    email: str


class AppleCredential(ApiModel):
    identity_token: str
    authorization_code: str
    nonce: str


@cache
def generate_private_jwk() -> str:
    return RSAAlgorithm.to_jwk(rsa.generate_private_key(public_exponent=65537, key_size=2048))


class FakeAppleIdProvider:
    def __init__(self, settings: Settings) -> None:
        self.client_ids = [CLIENT_ID]
        self._redis = Redis.from_url(settings.redis_url, decode_responses=True)
        self._prefix = f"{settings.redis_key_prefix}:dev-apple"

    @cached_property
    def _private_key(self) -> rsa.RSAPrivateKey:
        self._redis.setnx(f"{self._prefix}:key", generate_private_jwk())
        return cast(rsa.RSAPrivateKey, RSAAlgorithm.from_jwk(str(self._redis.get(f"{self._prefix}:key"))))

    def sign_token(self, claims: dict[str, object]) -> str:
        common_claims = {"iss": APPLE_ISSUER, "aud": CLIENT_ID, "iat": datetime.now(UTC)}
        key = jwt.Key.load(self._private_key, "RS256")
        return jwt.encode(common_claims | claims, key, headers={"kid": KEY_ID})

    def issue_credential(self, email: str, **claim_overrides: object) -> AppleCredential:
        """Return what the phone receives when the Apple ID `email` authorizes the app."""
        nonce, code = secrets.token_hex(), secrets.token_hex()
        claims = {
            "sub": hashlib.sha256(email.encode()).hexdigest(),
            "exp": datetime.now(UTC) + TOKEN_LIFETIME,
            "nonce": hashlib.sha256(nonce.encode()).hexdigest(),
            "email": email,
            "email_verified": True,
            **claim_overrides,
        }
        token = self.sign_token(claims)
        self._redis.set(f"{self._prefix}:code:{code}", token, ex=CODE_LIFETIME)
        return AppleCredential(identity_token=token, authorization_code=code, nonce=nonce)

    def list_authorized_emails(self) -> list[str]:
        return [str(email) for email in self._redis.hkeys(f"{self._prefix}:grants")]

    async def fetch_signing_key(self, key_id: str) -> jwt.PyJWK | None:
        if key_id != KEY_ID:
            return None
        return jwt.PyJWK.from_json(RSAAlgorithm.to_jwk(self._private_key.public_key()))

    async def exchange_code(self, client_id: str, authorization_code: str) -> AppleTokens:
        token = self._redis.getdel(f"{self._prefix}:code:{authorization_code}")
        if token is None:
            raise InvalidGrantError("authorization_code is unknown")
        tokens = AppleTokens(id_token=str(token), refresh_token=secrets.token_hex())
        email = jwt.decode(tokens.id_token, options={"verify_signature": False})["email"]
        self._redis.hset(f"{self._prefix}:grants", email, tokens.refresh_token)
        return tokens

    async def revoke_token(self, client_id: str, refresh_token: str) -> None:
        for email, granted_token in self._redis.hgetall(f"{self._prefix}:grants").items():
            if granted_token == refresh_token:
                self._redis.hdel(f"{self._prefix}:grants", email)


@router.post("/credentials")
def issue_apple_credential(request: AppleCredentialRequest, context: AppContext) -> AppleCredential:
    return cast(FakeAppleIdProvider, context.adapters.apple_id_provider).issue_credential(request.email)


@router.get("/grants")
def list_apple_grants(context: AppContext) -> list[str]:
    """The Apple IDs whose authorization has not been revoked."""
    return cast(FakeAppleIdProvider, context.adapters.apple_id_provider).list_authorized_emails()
