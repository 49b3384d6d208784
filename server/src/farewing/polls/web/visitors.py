"""The cookie of a poll's web page, and the CSRF token that is derived from it.

The cookie holds a random value until sign-in, and a session token afterwards. The JSON API never reads it.
"""

import hmac
import re
import secrets
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Form, Request, Response

from farewing.auth.models import User
from farewing.auth.sessions import SESSION_LIFETIME, find_user_by_token
from farewing.context import AppContext, Context
from farewing.encryption import compute_digest
from farewing.errors import ApiError
from farewing.settings import Settings

COOKIE_PATTERN = re.compile(r"[A-Za-z0-9_-]{32,128}")


class CsrfError(ApiError):
    status_code = 403
    code = "invalid_csrf_token"


@dataclass(frozen=True)
class Visitor:
    cookie_value: str
    csrf_token: str
    user: User | None


def uses_https(settings: Settings) -> bool:
    return settings.public_url.scheme == "https"


def get_cookie_name(settings: Settings) -> str:
    # Browsers accept the prefix only over HTTPS. It stops another subdomain from setting the cookie.
    return "__Host-farewing" if uses_https(settings) else "farewing"


def generate_guest_cookie() -> str:
    return secrets.token_urlsafe(32)


def set_visitor_cookie(response: Response, settings: Settings, value: str) -> None:
    response.set_cookie(
        get_cookie_name(settings),
        value,
        max_age=int(SESSION_LIFETIME.total_seconds()),
        secure=uses_https(settings),
        httponly=True,
        samesite="lax",
    )


def load_visitor(context: Context, cookie_value: str) -> Visitor:
    csrf_token = compute_digest(context.settings, "csrf", cookie_value)
    return Visitor(cookie_value, csrf_token, find_user_by_token(context, cookie_value))


def get_visitor(context: AppContext, request: Request) -> Visitor:
    cookie_value = request.cookies.get(get_cookie_name(context.settings), "")
    return load_visitor(
        context, cookie_value if COOKIE_PATTERN.fullmatch(cookie_value) else generate_guest_cookie()
    )


PageVisitor = Annotated[Visitor, Depends(get_visitor)]


async def verify_csrf_token(visitor: PageVisitor, csrf_token: Annotated[str, Form()] = "") -> Visitor:
    if not hmac.compare_digest(csrf_token.encode(), visitor.csrf_token.encode()):
        raise CsrfError("This page is out of date, or your browser blocks cookies. Open the poll again.")
    return visitor


FormVisitor = Annotated[Visitor, Depends(verify_csrf_token)]
