from datetime import timedelta

from fastapi import APIRouter, Depends

from farewing.auth import apple_notifications, apple_sign_in, email_sign_in, sessions
from farewing.auth.dependencies import CurrentUser, SessionToken
from farewing.auth.schemas import (
    AccountSession,
    AppleNotification,
    AppleSignInRequest,
    EmailSignInRequest,
    SignInCodeRequest,
)
from farewing.context import AppContext
from farewing.rate_limit import ClientAddress, RateLimit, enforce_rate_limit

SIGN_IN_LIMIT = RateLimit("sign-ins", 60, timedelta(minutes=1))

router = APIRouter(prefix="/auth", tags=["auth"])


async def limit_sign_ins(context: AppContext, client_address: ClientAddress) -> None:
    await enforce_rate_limit(context, SIGN_IN_LIMIT, client_address)


@router.post("/apple", dependencies=[Depends(limit_sign_ins)])
async def sign_in_with_apple(request: AppleSignInRequest, context: AppContext) -> AccountSession:
    return await apple_sign_in.sign_in_with_apple(context, request)


@router.post("/apple/notifications", dependencies=[Depends(limit_sign_ins)])
async def receive_apple_notification(notification: AppleNotification, context: AppContext) -> None:
    """For Apple. Ends the sessions of a user who has revoked the app or deleted their Apple ID."""
    await apple_notifications.apply_apple_notification(context, notification.payload)


@router.post("/email/code", status_code=204)
async def send_sign_in_code(
    request: SignInCodeRequest, context: AppContext, client_address: ClientAddress
) -> None:
    await email_sign_in.send_sign_in_code(context, request.email, client_address)


@router.post("/email", dependencies=[Depends(limit_sign_ins)])
async def sign_in_with_email(request: EmailSignInRequest, context: AppContext) -> AccountSession:
    """Creates the account if the address has none."""
    return await email_sign_in.sign_in_with_email(context, request)


@router.delete("/session", status_code=204)
def sign_out(context: AppContext, user: CurrentUser, token: SessionToken) -> None:
    """End the calling session. The user's other sessions continue."""
    sessions.end_session(context, user.id, token)
