import asyncio
from collections.abc import Iterator
from contextlib import contextmanager

import jwt
import structlog
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from farewing.auth.apple_grants import save_apple_grant
from farewing.auth.apple_tokens import AppleIdentity, verify_identity_token
from farewing.auth.models import User
from farewing.auth.schemas import MAX_DISPLAY_NAME_LENGTH, AccountSession, AppleSignInRequest
from farewing.auth.sessions import start_account_session
from farewing.auth.users import get_or_create_user
from farewing.context import Context
from farewing.errors import NotConfiguredError, UnauthorizedError, UnavailableError
from farewing.providers.apple import AppleIdProvider, InvalidGrantError
from farewing.providers.http import ProviderError

logger = structlog.get_logger()


def get_apple_provider(context: Context) -> AppleIdProvider:
    if context.adapters.apple_id_provider is None:
        raise NotConfiguredError(
            "Sign in with Apple isn't available on this server. Use your e-mail instead."
        )
    return context.adapters.apple_id_provider


@contextmanager
def translate_apple_errors() -> Iterator[None]:
    try:
        yield
    except (jwt.InvalidTokenError, InvalidGrantError) as error:
        logger.info("apple_credential_rejected", error_type=type(error).__name__)
        raise UnauthorizedError("Apple couldn't confirm this sign-in. Please try again.") from error
    except ProviderError as error:
        logger.warning("apple_unavailable", reason=str(error))
        raise UnavailableError("We can't reach Apple right now. Please try again.") from error


async def sign_in_with_apple(context: Context, request: AppleSignInRequest) -> AccountSession:
    provider = get_apple_provider(context)
    with translate_apple_errors():
        identity = await verify_identity_token(provider, request.identity_token, request.nonce)
        refresh_token = await fetch_refresh_token(provider, identity, request.authorization_code)
    return await asyncio.to_thread(start_apple_session, context, request, identity, refresh_token)


async def fetch_refresh_token(
    provider: AppleIdProvider, identity: AppleIdentity, authorization_code: str
) -> str:
    """The code is single-use, so requiring one for the same subject also prevents replay of the token."""
    tokens = await provider.exchange_code(identity.client_id, authorization_code)
    # This token comes straight from Apple over TLS, so its signature adds nothing.
    if jwt.decode(tokens.id_token, options={"verify_signature": False}).get("sub") != identity.subject:
        raise InvalidGrantError("authorization_code belongs to another subject")
    return tokens.refresh_token


def start_apple_session(
    context: Context, request: AppleSignInRequest, identity: AppleIdentity, refresh_token: str
) -> AccountSession:
    with context.database.begin() as session:
        # Serializes concurrent first sign-ins, for which there is no row to lock yet.
        session.execute(select(func.pg_advisory_xact_lock(func.hashtext(identity.subject))))
        user = get_or_create_apple_user(session, identity, request.currency)
        user.display_name = user.display_name or request.display_name[:MAX_DISPLAY_NAME_LENGTH]
        save_apple_grant(context, session, user.id, identity.client_id, refresh_token)
        return start_account_session(session, user)


def get_or_create_apple_user(session: Session, identity: AppleIdentity, currency: str) -> User:
    if user := session.scalar(select(User).where(User.apple_sub == identity.subject)):
        return user
    if identity.verified_email:
        user = get_or_create_user(session, identity.verified_email, currency)
    # An address can move to another Apple ID, which must not take over the account of the first.
    if user is None or user.apple_sub is not None:
        user = User(currency=currency)
        session.add(user)
    user.apple_sub = identity.subject
    session.flush()
    return user
