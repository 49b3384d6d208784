from typing import Annotated

from fastapi import Depends
from fastapi.concurrency import run_in_threadpool
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from farewing.auth.models import User
from farewing.auth.sessions import find_user_by_token
from farewing.context import AppContext
from farewing.errors import UnauthorizedError
from farewing.rate_limit import ClientAddress

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_optional_user(context: AppContext, credentials: BearerCredentials) -> User | None:
    """Return None for a guest. An unknown or expired token is an error, so that the app asks for sign-in."""
    if credentials is None:
        return None
    user = await run_in_threadpool(find_user_by_token, context, credentials.credentials)
    if user is None:
        raise UnauthorizedError("Your session has ended. Please sign in again.")
    return user


OptionalUser = Annotated[User | None, Depends(get_optional_user)]


async def require_user(user: OptionalUser) -> User:
    if user is None:
        raise UnauthorizedError("Sign in to continue.")
    return user


CurrentUser = Annotated[User, Depends(require_user)]


async def get_session_token(_: CurrentUser, credentials: BearerCredentials) -> str:
    assert credentials is not None
    return credentials.credentials


SessionToken = Annotated[str, Depends(get_session_token)]


async def get_rate_limit_subject(user: OptionalUser, client_address: ClientAddress) -> str:
    return str(user.id) if user else client_address


RateLimitSubject = Annotated[str, Depends(get_rate_limit_subject)]
