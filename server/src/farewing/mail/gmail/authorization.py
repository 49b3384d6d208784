"""The OAuth authorization code flow, with PKCE.

The callback only hands the code to the app, which redeems it with its session. If the callback redeemed it,
anyone could attach a victim's mailbox to their own account by sending the victim an authorization link.
"""

import asyncio
import base64
import hashlib
import secrets
import uuid
from contextlib import closing
from datetime import timedelta
from urllib.parse import urlencode

from farewing.context import Context
from farewing.errors import ConflictError, NotConfiguredError, UnavailableError
from farewing.mail.gmail.connections import is_gmail_available, save_connection
from farewing.mail.schemas import GmailAuthorization, TemporaryLink
from farewing.providers.gmail import GMAIL_SCOPE, GmailEndpoint
from farewing.providers.http import ProviderError
from farewing.rate_limit import RateLimit, enforce_rate_limit
from farewing.web.pages import build_public_url

CALLBACK_PATH = "/gmail/callback"
STATE_LIFETIME = timedelta(minutes=15)
AUTHORIZATION_LIMIT = RateLimit("gmail-authorizations", 30, timedelta(hours=1))


def require_endpoint(context: Context) -> GmailEndpoint:
    if context.adapters.gmail_endpoint is None or not is_gmail_available(context):
        raise NotConfiguredError("Gmail import isn't available on this server.")
    return context.adapters.gmail_endpoint


def build_state_key(context: Context, user_id: uuid.UUID, state: str) -> str:
    return context.build_redis_key("gmail-state", user_id, state)


def compute_code_challenge(code_verifier: str) -> str:
    return base64.urlsafe_b64encode(hashlib.sha256(code_verifier.encode()).digest()).decode().rstrip("=")


async def start_authorization(context: Context, user_id: uuid.UUID) -> TemporaryLink:
    endpoint = require_endpoint(context)
    await enforce_rate_limit(context, AUTHORIZATION_LIMIT, user_id)
    state, code_verifier = secrets.token_urlsafe(32), secrets.token_urlsafe(64)
    await context.async_redis.set(build_state_key(context, user_id, state), code_verifier, ex=STATE_LIFETIME)
    parameters = {
        "client_id": endpoint.oauth_client.client_id,
        "redirect_uri": build_public_url(context.settings, CALLBACK_PATH),
        "response_type": "code",
        "scope": GMAIL_SCOPE,
        "state": state,
        "code_challenge": compute_code_challenge(code_verifier),
        "code_challenge_method": "S256",
        "access_type": "offline",
        # Without this, Google returns a refresh token only for an account's first authorization.
        "prompt": "consent",
    }
    return TemporaryLink(url=f"{endpoint.authorization_url}?{urlencode(parameters)}")


async def complete_authorization(context: Context, user_id: uuid.UUID, request: GmailAuthorization) -> None:
    code_verifier = await context.async_redis.getdel(build_state_key(context, user_id, request.state))
    if not isinstance(code_verifier, bytes):
        raise ConflictError(
            "That Google sign-in has expired. Please connect again.", code="gmail_not_authorized"
        )
    await asyncio.to_thread(redeem_code, context, user_id, request.code, code_verifier.decode())


def redeem_code(context: Context, user_id: uuid.UUID, code: str, code_verifier: str) -> None:
    # Imported here, so that the API starts without Google's libraries.
    from farewing.mail.gmail.client import GmailMailbox, GrantError, exchange_code

    endpoint = require_endpoint(context)
    redirect_uri = build_public_url(context.settings, CALLBACK_PATH)
    try:
        refresh_token = exchange_code(endpoint, code, code_verifier, redirect_uri)
        with closing(GmailMailbox(endpoint, refresh_token)) as mailbox:
            email = mailbox.fetch_address().lower()
    except GrantError as error:
        raise ConflictError(
            "Google didn't give us access. Connect again and allow reading your e-mail.",
            code="gmail_not_authorized",
        ) from error
    except ProviderError as error:
        raise UnavailableError("We couldn't reach Gmail. Please connect again.") from error
    save_connection(context, user_id, email, refresh_token)
