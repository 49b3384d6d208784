"""Distributes the messages of the Redis channel to the sockets of this process."""

import asyncio
from typing import NamedTuple

import structlog
from redis import RedisError
from redis.asyncio.client import PubSub
from starlette.status import WS_1013_TRY_AGAIN_LATER

from farewing.context import Context
from farewing.realtime.publishing import CLOSE_COMMAND, get_channel
from farewing.realtime.schemas import format_event_message

MAX_QUEUED_MESSAGES = 256
ACCESS_REVOKED_CLOSE_CODE = 4403
REDIS_PING_INTERVAL_SECONDS = 15

logger = structlog.get_logger()


class SendQueue:
    """The unsent messages of one socket. Overflow closes the socket, so that no loss goes unnoticed."""

    def __init__(self) -> None:
        self.messages: asyncio.Queue[str] = asyncio.Queue(MAX_QUEUED_MESSAGES)
        self.close_code: asyncio.Future[int] = asyncio.get_running_loop().create_future()

    def put_message(self, message: str) -> None:
        if self.messages.full():
            self.request_close(WS_1013_TRY_AGAIN_LATER)
        elif not self.close_code.done():
            self.messages.put_nowait(message)

    def request_close(self, code: int) -> None:
        if not self.close_code.done():
            self.close_code.set_result(code)


class Subscription(NamedTuple):
    id: int
    topic: str
    queue: SendQueue


class Hub:
    def __init__(self, context: Context) -> None:
        self._context = context
        self._subscriptions_by_topic: dict[str, set[Subscription]] = {}
        self._listener: asyncio.Task[None] | None = None
        self._start_lock = asyncio.Lock()

    async def add_subscription(self, subscription: Subscription) -> None:
        """Return once Redis is delivering the channel to this process, or raise RedisError."""
        async with self._start_lock:
            if self._listener is None:
                self._listener = asyncio.create_task(self._read_channel(await self._open_channel()))
        self._subscriptions_by_topic.setdefault(subscription.topic, set()).add(subscription)

    def remove_subscription(self, subscription: Subscription) -> None:
        subscriptions = self._subscriptions_by_topic[subscription.topic]
        subscriptions.remove(subscription)
        if not subscriptions:
            del self._subscriptions_by_topic[subscription.topic]

    async def close(self) -> None:
        if listener := self._listener:
            listener.cancel()
            await asyncio.wait([listener])

    async def _open_channel(self) -> PubSub:
        pubsub = self._context.async_redis.pubsub()
        try:
            await pubsub.subscribe(get_channel(self._context))
            if await pubsub.get_message(timeout=REDIS_PING_INTERVAL_SECONDS) is None:
                raise RedisError("SUBSCRIBE was not confirmed")
        except BaseException:
            await pubsub.aclose()
            raise
        return pubsub

    async def _read_channel(self, pubsub: PubSub) -> None:
        async with pubsub:
            try:
                while True:
                    await self._read_message(pubsub)
            except RedisError as error:
                logger.warning("realtime_channel_lost", error_type=type(error).__name__)
            finally:
                self._listener = None
                for topic in self._subscriptions_by_topic:
                    self._close_sockets(topic, WS_1013_TRY_AGAIN_LATER)

    async def _read_message(self, pubsub: PubSub) -> None:
        message = await pubsub.get_message(timeout=REDIS_PING_INTERVAL_SECONDS)
        if message is None:
            await pubsub.ping()
            message = await pubsub.get_message(timeout=REDIS_PING_INTERVAL_SECONDS)
        # A second confirmation means that redis-py has reconnected, so messages may have been missed.
        if message is None or message["type"] == "subscribe":
            raise RedisError("The channel subscription was interrupted")
        if message["type"] == "message":
            self._dispatch_message(*message["data"].decode().split(" ", 1))
            # Reading a buffered message does not yield, so a burst would fill the queues of fast clients.
            await asyncio.sleep(0)

    def _dispatch_message(self, topic: str, payload: str) -> None:
        if payload == CLOSE_COMMAND:
            self._close_sockets(topic, ACCESS_REVOKED_CLOSE_CODE)
            return
        for subscription in self._subscriptions_by_topic.get(topic, ()):
            subscription.queue.put_message(format_event_message(subscription.id, payload))

    def _close_sockets(self, topic: str, code: int) -> None:
        for subscription in self._subscriptions_by_topic.get(topic, ()):
            subscription.queue.request_close(code)
