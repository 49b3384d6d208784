"""Single-use codes that prove control of an e-mail address. Redis holds only their keyed hash."""

import hmac
import re
import secrets
import unicodedata
from dataclasses import dataclass
from datetime import timedelta
from typing import Annotated

import structlog
from pydantic import AfterValidator, StringConstraints

from farewing.context import Context
from farewing.encryption import compute_digest
from farewing.errors import InvalidInputError, NotConfiguredError, UnavailableError
from farewing.providers.http import ProviderError
from farewing.providers.mailer import OutgoingMail
from farewing.rate_limit import RateLimit, enforce_rate_limit

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPTS = 5

CLIENT_LIMIT = RateLimit("codes-per-client", 60, timedelta(hours=1))
RECIPIENT_LIMITS = [
    RateLimit(
        "codes-per-hour", 5, timedelta(hours=1), "We've sent several codes already. Try again in an hour."
    ),
    RateLimit("codes-per-day", 15, timedelta(days=1), "We've sent too many codes today. Try again tomorrow."),
]

logger = structlog.get_logger()


@dataclass(frozen=True)
class CodePurpose:
    """A code is valid only for its purpose. `action` completes "Enter this code to ..." in the mail."""

    name: str
    action: str


def normalize_code(text: str) -> str:
    code = re.sub(r"[\s-]", "", unicodedata.normalize("NFKC", text))
    if not re.fullmatch(f"[0-9]{{{CODE_LENGTH}}}", code):
        raise ValueError(f"Enter the {CODE_LENGTH} digits from the e-mail.")
    return code


VerificationCode = Annotated[str, StringConstraints(max_length=32), AfterValidator(normalize_code)]


def hash_text(context: Context, text: str) -> str:
    return compute_digest(context.settings, "verification-codes", text)


def build_code_key(context: Context, purpose: CodePurpose, email: str, scope: str) -> str:
    return context.build_redis_key("verification-code", purpose.name, scope, hash_text(context, email))


def build_code_mail(purpose: CodePurpose, email: str, code: str) -> OutgoingMail:
    return OutgoingMail(
        recipient=email,
        subject=f"{code} is your Farewing code",
        text=(
            f"Enter this code to {purpose.action}:\n\n{code}\n\n"
            f"It works once and expires in {CODE_LIFETIME_MINUTES} minutes. Don't share it.\n"
            "If you didn't ask for it, you can ignore this e-mail.\n"
        ),
    )


async def send_verification_code(
    context: Context, purpose: CodePurpose, email: str, client_address: str, *, scope: str = ""
) -> None:
    """Mail a code that replaces the previous one. `scope`, such as a user id, restricts who can use it."""
    mailer = context.adapters.mailer
    if mailer is None:
        raise NotConfiguredError("E-mail codes aren't available on this server.")
    await enforce_rate_limit(context, CLIENT_LIMIT, client_address)
    for limit in RECIPIENT_LIMITS:
        await enforce_rate_limit(context, limit, hash_text(context, email))

    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    try:
        await mailer.send_mail(build_code_mail(purpose, email, code))
    except ProviderError as error:
        logger.warning("verification_code_not_sent", reason=str(error))
        raise UnavailableError("We couldn't send the e-mail. Check the address and try again.") from error

    key = build_code_key(context, purpose, email, scope)
    pipeline = context.async_redis.pipeline()
    pipeline.hset(key, mapping={"digest": hash_text(context, key + code), "attempt_count": 0})
    pipeline.expire(key, timedelta(minutes=CODE_LIFETIME_MINUTES))
    await pipeline.execute()


async def consume_verification_code(
    context: Context, purpose: CodePurpose, email: str, code: str, *, scope: str = ""
) -> None:
    """Invalidate a correct `code`, or raise InvalidInputError for the field `code`."""
    key = build_code_key(context, purpose, email, scope)
    pipeline = context.async_redis.pipeline()
    pipeline.hget(key, "digest")
    pipeline.hincrby(key, "attempt_count")
    # HINCRBY creates a missing key, which must also expire.
    pipeline.expire(key, timedelta(minutes=CODE_LIFETIME_MINUTES), nx=True)
    stored_digest, attempt_count, _ = await pipeline.execute()

    expired_error = InvalidInputError({"code": "That code has expired. Ask for a new one."})
    if stored_digest is None:
        raise expired_error
    if attempt_count > MAX_ATTEMPTS:
        raise InvalidInputError({"code": "Too many wrong tries. Ask for a new code."})
    if not hmac.compare_digest(stored_digest.decode(), hash_text(context, key + code)):
        raise InvalidInputError({"code": "That code isn't right. Check the latest e-mail."})
    # Of concurrent requests with the correct code, only one deletes the key.
    if not await context.async_redis.delete(key):
        raise expired_error
