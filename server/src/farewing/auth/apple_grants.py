"""Stores Apple's refresh tokens, and revokes them after an account is deleted."""

import json
import uuid
from contextlib import suppress

from sqlalchemy import select
from sqlalchemy.orm import Session

from farewing.accounts.external_cleanup import ExternalCleanup
from farewing.auth.models import AppleGrant
from farewing.context import Context
from farewing.encryption import decrypt_text, encrypt_text
from farewing.providers.apple import InvalidGrantError
from farewing.providers.http import ProviderError


def save_apple_grant(
    context: Context, session: Session, user_id: uuid.UUID, client_id: str, refresh_token: str
) -> None:
    encrypted_token = encrypt_text(context.settings, refresh_token)
    session.merge(AppleGrant(user_id=user_id, client_id=client_id, encrypted_refresh_token=encrypted_token))


def list_grant_references(session: Session, user_id: uuid.UUID) -> list[str]:
    grants = session.scalars(select(AppleGrant).where(AppleGrant.user_id == user_id))
    return [json.dumps([grant.client_id, grant.encrypted_refresh_token]) for grant in grants]


async def revoke_grant(context: Context, reference: str) -> None:
    provider = context.adapters.apple_id_provider
    if provider is None:
        raise ProviderError("APPLE_SIGN_IN is not set")
    client_id, encrypted_token = json.loads(reference)
    with suppress(InvalidGrantError):
        await provider.revoke_token(client_id, decrypt_text(context.settings, encrypted_token))


APPLE_GRANT_CLEANUP = ExternalCleanup("apple-grant", list_grant_references, revoke_grant)
