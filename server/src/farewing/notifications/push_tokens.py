import asyncio
import uuid
from collections import defaultdict
from collections.abc import Collection
from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from farewing.auth.models import UserSession
from farewing.auth.sessions import hash_token
from farewing.context import Context
from farewing.errors import UnavailableError
from farewing.notifications.models import PushToken
from farewing.notifications.schemas import PushDevice
from farewing.providers.http import ProviderError
from farewing.rate_limit import RateLimit, enforce_rate_limit

REGISTRATION_LIMIT = RateLimit("push-tokens", 30, timedelta(minutes=1))


async def register_device(
    context: Context, user_id: uuid.UUID, session_token: str, device: PushDevice
) -> None:
    await enforce_rate_limit(context, REGISTRATION_LIMIT, user_id)
    await asyncio.to_thread(save_device, context, user_id, hash_token(session_token), device)
    if gateway := context.adapters.push_gateway:
        try:
            await gateway.register_token(device)
        except ProviderError as error:
            raise UnavailableError(
                "We couldn't set up notifications on this phone. Please try again."
            ) from error


def save_device(context: Context, user_id: uuid.UUID, session_token_hash: str, device: PushDevice) -> None:
    """Replace the session's token. A token that another session holds moves to this one."""
    values = {"platform": device.platform, "user_id": user_id, "session_token_hash": session_token_hash}
    with context.database.begin() as session:
        session.execute(delete(PushToken).where(PushToken.session_token_hash == session_token_hash))
        session.execute(
            insert(PushToken)
            .values(token=device.token, **values)
            .on_conflict_do_update(index_elements=[PushToken.token], set_=values)
        )


def load_devices_by_user(
    context: Context, user_ids: Collection[uuid.UUID]
) -> dict[uuid.UUID, list[PushDevice]]:
    statement = (
        select(PushToken)
        .join(UserSession)
        .where(PushToken.user_id.in_(user_ids), UserSession.expires_at > datetime.now(UTC))
        .order_by(PushToken.token)
    )
    devices_by_user = defaultdict(list)
    with context.database() as session:
        for row in session.scalars(statement):
            devices_by_user[row.user_id].append(PushDevice.model_validate(row, from_attributes=True))
    return devices_by_user
