import asyncio
import threading

import pytest
from fastapi import WebSocketDisconnect
from redis import RedisError
from redis.asyncio.client import PubSub

from farewing.realtime.connection import MAX_SUBSCRIPTION_COUNT
from farewing.realtime.events import NotificationsReadEvent
from farewing.realtime.hub import MAX_QUEUED_MESSAGES, SendQueue
from farewing.realtime.publishing import close_topic, publish_event
from farewing.realtime.schemas import EventMessage, format_event_message
from farewing.realtime.topics import build_topic
from tests.sign_in import sign_in
from tests.sockets import get_session_token, get_user_id, subscribe_to_topic

FLIGHT_KEY = "TP218-2027-03-09-BOS"
OTHER_FLIGHT_KEY = "AZ615-2027-03-09-BOS"
EVENT = NotificationsReadEvent()


@pytest.fixture
def socket(client):
    with client.websocket_connect("/realtime") as socket:
        yield socket


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as error:
        socket.receive_json()
    return error.value.code


def test_guest_receives_the_events_of_a_flight(socket, context):
    subscribe_to_topic(socket, "flight", FLIGHT_KEY, 7)

    publish_event(context, build_topic("flight", FLIGHT_KEY), EVENT)

    assert socket.receive_json() == {"type": "event", "id": 7, "event": {"type": "notificationsRead"}}


def test_user_does_not_receive_the_events_of_another_user(client, socket, context):
    subscribe_to_topic(socket, "user", get_session_token(sign_in(client)), 1)
    subscribe_to_topic(socket, "flight", FLIGHT_KEY, 2)

    publish_event(
        context, build_topic("user", get_user_id(context, sign_in(client, "other@example.com"))), EVENT
    )
    publish_event(context, build_topic("flight", FLIGHT_KEY), EVENT)

    assert socket.receive_json()["id"] == 2


@pytest.mark.parametrize("key", ["unknown-token", "", "a\0b"])
def test_invalid_session_token_is_rejected(socket, key):
    assert subscribe_to_topic(socket, "user", key) == {"type": "rejected", "id": 1, "reason": "unauthorized"}


def test_user_id_does_not_authorize_the_user_topic(client, socket, context):
    user_id = get_user_id(context, sign_in(client))

    assert subscribe_to_topic(socket, "user", str(user_id))["type"] == "rejected"


def test_ping_is_answered(socket):
    socket.send_json({"type": "ping"})

    assert socket.receive_json() == {"type": "pong"}


def test_unsubscribing_stops_the_events(socket, context):
    subscribe_to_topic(socket, "flight", FLIGHT_KEY, 1)
    socket.send_json({"type": "unsubscribe", "id": 1})
    subscribe_to_topic(socket, "flight", OTHER_FLIGHT_KEY, 2)

    publish_event(context, build_topic("flight", FLIGHT_KEY), EVENT)
    publish_event(context, build_topic("flight", OTHER_FLIGHT_KEY), EVENT)

    assert socket.receive_json()["id"] == 2


def test_closing_a_topic_closes_only_its_sockets(client, socket, context):
    subscribe_to_topic(socket, "flight", FLIGHT_KEY)
    with client.websocket_connect("/realtime") as other_socket:
        subscribe_to_topic(other_socket, "flight", OTHER_FLIGHT_KEY)

        close_topic(context, build_topic("flight", FLIGHT_KEY))
        publish_event(context, build_topic("flight", OTHER_FLIGHT_KEY), EVENT)

        assert receive_close_code(socket) == 4403
        assert other_socket.receive_json()["type"] == "event"


def test_sign_out_closes_the_socket_of_the_session(client, socket):
    headers = sign_in(client)
    subscribe_to_topic(socket, "user", get_session_token(headers))

    client.delete("/auth/session", headers=headers).raise_for_status()

    assert receive_close_code(socket) == 4403


def test_socket_past_the_limit_of_its_address_is_closed(client, socket, monkeypatch):
    subscribe_to_topic(socket, "flight", FLIGHT_KEY)
    monkeypatch.setattr("farewing.realtime.router.MAX_SOCKETS_PER_ADDRESS", 1)

    with client.websocket_connect("/realtime") as second_socket:
        assert receive_close_code(second_socket) == 1013


def test_closed_socket_does_not_count_toward_the_limit(client, monkeypatch):
    monkeypatch.setattr("farewing.realtime.router.MAX_SOCKETS_PER_ADDRESS", 1)

    for _ in range(2):
        with client.websocket_connect("/realtime") as socket:
            assert subscribe_to_topic(socket, "flight", FLIGHT_KEY)["type"] == "subscribed"


def test_message_past_the_rate_limit_closes_the_socket(socket, monkeypatch):
    monkeypatch.setattr("farewing.realtime.connection.MAX_MESSAGES_PER_MINUTE", 1)
    subscribe_to_topic(socket, "flight", FLIGHT_KEY)

    socket.send_json({"type": "ping"})

    assert receive_close_code(socket) == 1008


def test_subscription_past_the_limit_is_rejected(socket):
    for subscription_id in range(MAX_SUBSCRIPTION_COUNT):
        subscribe_to_topic(socket, "flight", FLIGHT_KEY, subscription_id)

    assert subscribe_to_topic(socket, "flight", FLIGHT_KEY, 999)["reason"] == "tooManySubscriptions"


@pytest.mark.parametrize(
    ("text", "expected_code"), [("{", 1008), ('{"type": "publish"}', 1008), ("x" * 1025, 1009)]
)
def test_invalid_message_closes_the_socket(socket, text, expected_code):
    socket.send_text(text)

    assert receive_close_code(socket) == expected_code


def test_socket_closes_when_redis_is_unreachable(create_client, refusing_port):
    client = create_client({"redis_url": f"redis://127.0.0.1:{refusing_port}"})

    with client.websocket_connect("/realtime") as socket:
        socket.send_json({"type": "subscribe", "id": 1, "topic": "flight", "key": FLIGHT_KEY})

        assert receive_close_code(socket) == 1013


def test_lost_redis_subscription_closes_the_sockets_and_recovers(client, socket, context, monkeypatch):
    async def raise_redis_error(*_):
        raise RedisError

    subscribe_to_topic(socket, "flight", FLIGHT_KEY)
    with monkeypatch.context() as patch:
        patch.setattr(PubSub, "handle_message", raise_redis_error)
        publish_event(context, build_topic("flight", FLIGHT_KEY), EVENT)
        assert receive_close_code(socket) == 1013

    with client.websocket_connect("/realtime") as new_socket:
        subscribe_to_topic(new_socket, "flight", FLIGHT_KEY)
        publish_event(context, build_topic("flight", FLIGHT_KEY), EVENT)
        assert new_socket.receive_json()["type"] == "event"


def test_idle_redis_subscription_stays_open(socket, context, monkeypatch):
    ping_sent = threading.Event()
    send_ping = PubSub.ping

    async def record_ping(pubsub):
        monkeypatch.undo()
        await send_ping(pubsub)
        ping_sent.set()

    subscribe_to_topic(socket, "flight", FLIGHT_KEY)
    monkeypatch.setattr(PubSub, "ping", record_ping)
    monkeypatch.setattr("farewing.realtime.hub.REDIS_PING_INTERVAL_SECONDS", 0.01)
    publish_event(context, build_topic("flight", OTHER_FLIGHT_KEY), EVENT)
    assert ping_sent.wait(60)

    publish_event(context, build_topic("flight", FLIGHT_KEY), EVENT)

    assert socket.receive_json()["type"] == "event"


def test_queue_overflow_requests_a_close():
    async def overflow_queue():
        queue = SendQueue()
        for _ in range(MAX_QUEUED_MESSAGES + 1):
            queue.put_message("{}")
        return queue.close_code.result()

    assert asyncio.run(overflow_queue()) == 1013


def test_formatted_event_message_matches_its_schema():
    assert (
        format_event_message(3, EVENT.model_dump_json()) == EventMessage(id=3, event=EVENT).model_dump_json()
    )


def test_plain_http_request_is_told_to_upgrade(client):
    assert client.get("/realtime").status_code == 426
