import asyncio

from farewing.auth.schemas import AccountSession, EmailSignInRequest
from farewing.auth.sessions import start_account_session
from farewing.auth.users import get_or_create_user
from farewing.auth.verification_codes import CodePurpose, consume_verification_code, send_verification_code
from farewing.context import Context

SIGN_IN_PURPOSE = CodePurpose("sign-in", "sign in to Farewing")


async def send_sign_in_code(context: Context, email: str, client_address: str) -> None:
    """Reads no table, so that neither the response nor its timing reveals whether `email` has an account."""
    await send_verification_code(context, SIGN_IN_PURPOSE, email, client_address)


async def sign_in_with_email(context: Context, request: EmailSignInRequest) -> AccountSession:
    await consume_verification_code(context, SIGN_IN_PURPOSE, request.email, request.code)
    return await asyncio.to_thread(start_email_session, context, request)


def start_email_session(context: Context, request: EmailSignInRequest) -> AccountSession:
    with context.database.begin() as session:
        return start_account_session(session, get_or_create_user(session, request.email, request.currency))
