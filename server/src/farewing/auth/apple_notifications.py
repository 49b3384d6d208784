"""Apple's server-to-server notifications about an Apple ID that has signed in."""

import asyncio

from pydantic import AwareDatetime, BaseModel
from sqlalchemy import select

from farewing.auth.apple_sign_in import get_apple_provider, translate_apple_errors
from farewing.auth.apple_tokens import decode_apple_token
from farewing.auth.models import User
from farewing.auth.sessions import end_earlier_sessions
from farewing.context import Context

# Apple documents "account-deleted", and has also sent "account-delete".
REVOCATION_TYPES = {"consent-revoked", "account-deleted", "account-delete"}


class AppleEvent(BaseModel):
    type: str
    sub: str
    # A Unix time in seconds or in milliseconds. Pydantic tells them apart by magnitude.
    event_time: AwareDatetime


async def apply_apple_notification(context: Context, token: str) -> None:
    with translate_apple_errors():
        claim = (await decode_apple_token(get_apple_provider(context), token, ["events"]))["events"]
    # Apple documents the claim as an object, and sends it as a string of JSON.
    event = (
        AppleEvent.model_validate_json(claim) if isinstance(claim, str) else AppleEvent.model_validate(claim)
    )
    if event.type in REVOCATION_TYPES:
        await asyncio.to_thread(apply_revocation, context, event)


def apply_revocation(context: Context, event: AppleEvent) -> None:
    """A late or repeated notification leaves the sessions that began after its event."""
    with context.database() as session:
        user_id = session.scalar(select(User.id).where(User.apple_sub == event.sub))
    if user_id:
        end_earlier_sessions(context, user_id, event.event_time)
