import json

from websockets.sync.client import connect

from benchmarks.harness import run_production_api
from tests.flight_status.factories import add_flight, inject_change

RECEIVE_TIMEOUT_SECONDS = 60


def test_update_published_by_one_api_process_reaches_a_socket_of_another(client, settings):
    flight_key = add_flight(client)["flightKey"]

    with (
        run_production_api(settings, {}) as other_api,
        connect(f"{other_api.url.replace('http', 'ws')}/realtime", proxy=None) as socket,
    ):
        socket.send(json.dumps({"type": "subscribe", "id": 1, "topic": "flight", "key": flight_key}))
        socket.recv(RECEIVE_TIMEOUT_SECONDS)

        inject_change(client, flight_key, depGate="C17")

        # The injection polls once before the change and once after it.
        messages = [json.loads(socket.recv(RECEIVE_TIMEOUT_SECONDS)) for _ in range(2)]

    assert [message["event"]["status"]["depGate"] for message in messages] == ["C12", "C17"]
