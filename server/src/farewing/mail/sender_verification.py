"""Proves by a mailed code that a user controls a sender address."""

from fastapi.concurrency import run_in_threadpool

from farewing.auth.models import User
from farewing.auth.verification_codes import (
    CodePurpose,
    VerificationCode,
    consume_verification_code,
    send_verification_code,
)
from farewing.context import Context
from farewing.mail.forwarding import add_sender, check_new_sender
from farewing.schemas import ApiModel, EmailAddress

CODE_PURPOSE = CodePurpose("mail-sender", "forward bookings to Farewing from this address")


class SenderCodeRequest(ApiModel):
    email: EmailAddress


class SenderVerification(ApiModel):
    email: EmailAddress
    code: VerificationCode


async def send_sender_code(context: Context, user: User, email: str, client_address: str) -> None:
    await run_in_threadpool(check_new_sender, context, user, email)
    await send_verification_code(context, CODE_PURPOSE, email, client_address, scope=str(user.id))


async def verify_sender(context: Context, user: User, request: SenderVerification) -> None:
    await consume_verification_code(context, CODE_PURPOSE, request.email, request.code, scope=str(user.id))
    await run_in_threadpool(add_sender, context, user.id, request.email)
