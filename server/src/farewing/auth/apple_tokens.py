"""Verification of the tokens that Apple signs."""

import hashlib
from dataclasses import dataclass
from datetime import timedelta
from typing import Any

import jwt

from farewing.providers.apple import APPLE_ISSUER, AppleIdProvider

MAX_CLOCK_SKEW = timedelta(seconds=30)


@dataclass(frozen=True)
class AppleIdentity:
    subject: str
    client_id: str
    verified_email: str | None


async def decode_apple_token(
    provider: AppleIdProvider, token: str, required_claims: list[str]
) -> dict[str, Any]:
    """Raise jwt.InvalidTokenError unless Apple issued `token` for one of our client ids."""
    key = await provider.fetch_signing_key(jwt.get_unverified_header(token).get("kid", ""))
    if key is None:
        raise jwt.InvalidTokenError("Unknown kid")
    return jwt.decode(
        token,
        key,
        algorithms=["RS256"],
        issuer=APPLE_ISSUER,
        audience=provider.client_ids,
        leeway=MAX_CLOCK_SKEW,
        options={"require": required_claims},
    )


async def verify_identity_token(provider: AppleIdProvider, token: str, nonce: str) -> AppleIdentity:
    """Raise jwt.InvalidTokenError unless `token` is valid and was issued for `nonce`."""
    claims = await decode_apple_token(provider, token, ["exp", "sub", "nonce"])
    if claims["nonce"] != hashlib.sha256(nonce.encode()).hexdigest():
        raise jwt.InvalidTokenError("The nonce claim is not the SHA-256 of nonce")
    # Apple sends this claim as a Boolean or as a string.
    is_email_verified = claims.get("email_verified") in (True, "true")
    return AppleIdentity(claims["sub"], claims["aud"], claims.get("email") if is_email_verified else None)
