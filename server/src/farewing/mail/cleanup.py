"""What account deletion removes outside PostgreSQL."""

import asyncio
import uuid
from collections.abc import Iterable

from sqlalchemy import select
from sqlalchemy.orm import Session

from farewing.accounts.external_cleanup import ExternalCleanup
from farewing.context import Context
from farewing.encryption import decrypt_text
from farewing.mail.models import ForwardingAddress, GmailConnection, InboundMail
from farewing.mail.storage import build_user_prefix, require_object_store
from farewing.providers.http import ProviderError


def list_mail_prefixes(session: Session, user_id: uuid.UUID) -> list[str]:
    # A delivery whose commit failed leaves an object without a row.
    could_have_objects = session.get(ForwardingAddress, user_id) or session.scalar(
        select(InboundMail.id).where(InboundMail.user_id == user_id).limit(1)
    )
    return [build_user_prefix(user_id)] if could_have_objects else []


async def delete_mail_objects(context: Context, prefix: str) -> None:
    await asyncio.to_thread(require_object_store(context).delete_objects, prefix)


def list_gmail_tokens(session: Session, user_id: uuid.UUID) -> Iterable[str]:
    return session.scalars(
        select(GmailConnection.encrypted_refresh_token).where(GmailConnection.user_id == user_id)
    ).all()


async def revoke_gmail_grant(context: Context, encrypted_token: str) -> None:
    # Imported here, so that the API starts without Google's libraries.
    from farewing.mail.gmail.client import revoke_token

    endpoint = context.adapters.gmail_endpoint
    if endpoint is None:
        raise ProviderError("GOOGLE_OAUTH_CLIENT is not set")
    await asyncio.to_thread(revoke_token, endpoint, decrypt_text(context.settings, encrypted_token))


STORED_MAIL_CLEANUP = ExternalCleanup("stored-mail", list_mail_prefixes, delete_mail_objects)
GMAIL_GRANT_CLEANUP = ExternalCleanup("gmail-grant", list_gmail_tokens, revoke_gmail_grant)
