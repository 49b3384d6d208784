"""Keeps outgoing mail in Redis and serves it at `/dev/mailbox`."""

from datetime import timedelta

from fastapi import APIRouter
from redis import Redis

from farewing.context import AppContext
from farewing.providers.mailer import OutgoingMail
from farewing.settings import Settings

RETENTION = timedelta(days=1)

router = APIRouter()


def build_mailbox_key(settings: Settings, email: str) -> str:
    return f"{settings.redis_key_prefix}:dev-mailbox:{email.lower()}"


class FakeMailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        self._redis = Redis.from_url(settings.redis_url)

    async def send_mail(self, mail: OutgoingMail) -> None:
        key = build_mailbox_key(self._settings, mail.recipient)
        self._redis.lpush(key, mail.model_dump_json())
        self._redis.expire(key, RETENTION)


@router.get("/mailbox")
async def list_mailbox(email: str, context: AppContext) -> list[OutgoingMail]:
    """The mail sent to `email`, newest first."""
    messages = await context.async_redis.lrange(build_mailbox_key(context.settings, email), 0, -1)
    return [OutgoingMail.model_validate_json(message) for message in messages]
