import asyncio
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import TypeAdapter, ValidationError
from starlette.websockets import WebSocketState

from farewing.context import Context
from farewing.errors import DATA_STORE_ERRORS
from farewing.realtime.authorization import find_authorized_topic
from farewing.realtime.hub import ACCESS_REVOKED_CLOSE_CODE, Hub, SendQueue, Subscription
from farewing.realtime.limits import MAX_MESSAGES_PER_MINUTE, MessageCounter
from farewing.realtime.schemas import (
    MAX_MESSAGE_BYTES,
    ClientMessage,
    PongMessage,
    RejectedMessage,
    SubscribedMessage,
    SubscribeMessage,
)

MAX_SUBSCRIPTION_COUNT = 200
# Tokens are checked on subscription, so this bounds how long an expired one keeps receiving events.
MAX_LIFETIME_SECONDS = 6 * 3600
CLOSE_TIMEOUT_SECONDS = 5

client_message_adapter: TypeAdapter[ClientMessage] = TypeAdapter(ClientMessage)


class Connection:
    """One accepted WebSocket and its subscriptions."""

    def __init__(self, context: Context, hub: Hub, websocket: WebSocket) -> None:
        self._context = context
        self._hub = hub
        self._websocket = websocket
        self._queue = SendQueue()
        self._message_counter = MessageCounter()
        self._subscriptions: dict[int, Subscription] = {}

    async def serve(self) -> None:
        try:
            async with asyncio.TaskGroup() as group:
                tasks = [
                    group.create_task(self._receive_messages()),
                    group.create_task(self._send_messages()),
                ]
                await asyncio.wait([self._queue.close_code], timeout=MAX_LIFETIME_SECONDS)
                self._queue.request_close(status.WS_1001_GOING_AWAY)
                for task in tasks:
                    task.cancel()
        finally:
            for subscription in self._subscriptions.values():
                self._hub.remove_subscription(subscription)
        await self._send_close_frame()

    async def _send_close_frame(self) -> None:
        if self._websocket.client_state == self._websocket.application_state == WebSocketState.CONNECTED:
            with suppress(TimeoutError, WebSocketDisconnect):
                async with asyncio.timeout(CLOSE_TIMEOUT_SECONDS):
                    await self._websocket.close(self._queue.close_code.result())

    async def _send_messages(self) -> None:
        with suppress(WebSocketDisconnect):
            while True:
                await self._websocket.send_text(await self._queue.messages.get())

    async def _receive_messages(self) -> None:
        while (frame := await self._websocket.receive())["type"] == "websocket.receive":
            await self._handle_text(frame.get("text") or "")
        self._queue.request_close(status.WS_1000_NORMAL_CLOSURE)

    async def _handle_text(self, text: str) -> None:
        if len(text.encode()) > MAX_MESSAGE_BYTES:
            self._queue.request_close(status.WS_1009_MESSAGE_TOO_BIG)
            return
        if self._message_counter.count_message() > MAX_MESSAGES_PER_MINUTE:
            self._queue.request_close(status.WS_1008_POLICY_VIOLATION)
            return
        try:
            await self._handle_message(client_message_adapter.validate_json(text))
        except ValidationError:
            self._queue.request_close(status.WS_1008_POLICY_VIOLATION)
        except DATA_STORE_ERRORS:
            self._queue.request_close(status.WS_1013_TRY_AGAIN_LATER)

    async def _handle_message(self, message: ClientMessage) -> None:
        if message.type == "ping":
            self._queue.put_message(PongMessage().model_dump_json())
            return
        if subscription := self._subscriptions.pop(message.id, None):
            self._hub.remove_subscription(subscription)
        if message.type == "subscribe":
            reply = await self._add_subscription(message)
            self._queue.put_message(reply.model_dump_json())

    async def _add_subscription(self, message: SubscribeMessage) -> SubscribedMessage | RejectedMessage:
        if len(self._subscriptions) >= MAX_SUBSCRIPTION_COUNT:
            return RejectedMessage(id=message.id, reason="tooManySubscriptions")
        topic = await self._find_topic(message)
        if topic is None:
            return RejectedMessage(id=message.id, reason="unauthorized")

        subscription = Subscription(message.id, topic, self._queue)
        await self._hub.add_subscription(subscription)
        self._subscriptions[message.id] = subscription
        # A revocation between the first check and the registration would have missed this socket.
        if await self._find_topic(message) != topic:
            self._queue.request_close(ACCESS_REVOKED_CLOSE_CODE)
        return SubscribedMessage(id=message.id)

    async def _find_topic(self, message: SubscribeMessage) -> str | None:
        return await run_in_threadpool(find_authorized_topic, self._context, message.topic, message.key)
