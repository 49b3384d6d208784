from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from sqlalchemy import select

from dev.provider_api import PROVIDER_KEY
from farewing.notifications.models import PushToken, StoredNotification
from farewing.providers.push import RelayPushGateway
from farewing.settings import ProviderEndpoint
from tests.pushes import deliver_pushes, sign_in_with_device
from tests.sockets import get_session_token, subscribe_to_topic


@pytest.fixture
def deliver_through_relay(create_worker, adapters):
    def run_delivery(url):
        gateway = RelayPushGateway(ProviderEndpoint(url=url, key=PROVIDER_KEY))
        create_worker(push_gateway=gateway).run_task("notifications.deliver")
        adapters.task_queue.queued_calls.clear()

    return run_delivery


def test_notification_is_pushed_once_to_each_device(client, worker, notify_user):
    sign_in_with_device(client, token="tablet")

    notify_user()

    assert [len(deliver_pushes(worker, token)) for token in ("phone", "tablet")] == [1, 1]


def test_notification_reaches_the_socket_of_its_user(client, worker, headers, notify_user):
    with client.websocket_connect("/realtime") as socket:
        subscribe_to_topic(socket, "user", get_session_token(headers))

        notify_user("Gate change")
        worker.run_queued_tasks()

        assert socket.receive_json()["event"]["notification"]["title"] == "Gate change"


def test_inbox_says_whether_the_relay_has_accepted_a_notification(client, worker, headers, notify_user):
    notify_user("Delivered")
    worker.run_queued_tasks()
    notify_user("Queued")

    notifications = client.get("/notifications", headers=headers).json()["notifications"]

    assert [notification["isPushed"] for notification in notifications] == [False, True]


def test_muted_category_is_listed_but_not_pushed(client, worker, headers, notify_user):
    client.put("/notification-settings/flightStatus", json={"isEnabled": False}, headers=headers)

    notify_user()

    assert deliver_pushes(worker) == []
    assert client.get("/notifications", headers=headers).json()["notifications"][0]["isMuted"] is True


def test_sign_out_stops_the_pushes_of_that_device_only(client, worker, headers, notify_user):
    sign_in_with_device(client, token="tablet")
    client.delete("/auth/session", headers=headers).raise_for_status()

    notify_user()

    assert [len(deliver_pushes(worker, token)) for token in ("phone", "tablet")] == [0, 1]


def test_device_that_another_user_registers_stops_receiving_pushes(client, worker, notify_user):
    sign_in_with_device(client, "other@example.com", token="phone")

    notify_user()

    assert deliver_pushes(worker) == []


def test_token_that_the_relay_reports_as_invalid_is_deleted(client, worker, notify_user):
    sign_in_with_device(client, token="invalid-tablet")

    notify_user()
    worker.run_queued_tasks()

    with worker.context.database() as session:
        assert session.scalars(select(PushToken.token)).all() == ["phone"]


def test_relay_adapter_delivers_over_http(worker, notify_user, deliver_through_relay, provider_api_url):
    notify_user("Gate change")

    deliver_through_relay(f"{provider_api_url}/relay")

    assert [push.title for push in deliver_pushes(worker)] == ["Gate change"]


def test_relay_adapter_registers_a_token_over_http(create_client, headers, provider_api_url):
    endpoint = ProviderEndpoint(url=f"{provider_api_url}/relay", key=PROVIDER_KEY)
    client = create_client(push_gateway=RelayPushGateway(endpoint))

    response = client.put("/push-token", json={"platform": "ios", "token": "a1b2"}, headers=headers)

    assert response.status_code == 204


def test_failed_push_is_retried_after_30_seconds(worker, notify_user, deliver_through_relay, refusing_port):
    with time_machine.travel(datetime.now(UTC), tick=False) as clock:
        notify_user()
        deliver_through_relay(f"http://127.0.0.1:{refusing_port}")

        push_counts = []
        for seconds in (29, 1):
            clock.shift(seconds)
            worker.run_task("notifications.deliver")
            push_counts.append(len(deliver_pushes(worker)))

    assert push_counts == [0, 1]


def test_delivery_stops_after_eight_attempts(context, notify_user, deliver_through_relay, refusing_port):
    notify_user()

    for hours in range(10):
        with time_machine.travel(datetime.now(UTC) + timedelta(hours=2 * hours)):
            deliver_through_relay(f"http://127.0.0.1:{refusing_port}")

    with context.database() as session:
        assert session.scalars(select(StoredNotification.attempt_count)).all() == [8]
