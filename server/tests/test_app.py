import asyncio
from functools import partial

import aiohttp
from fastapi.testclient import TestClient
from sqlalchemy import create_engine

from dev.app import create_dev_app
from farewing.app import create_app
from tests.live_server import run_live_server
from tests.search.factories import start_search
from tests.sign_in import sign_in


def test_health_is_ok_when_both_data_stores_answer(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_health_is_503_without_redis(create_client, refusing_port):
    client = create_client({"redis_url": f"redis://127.0.0.1:{refusing_port}"})

    assert client.get("/health").status_code == 503


def test_health_is_503_without_postgresql(create_client, refusing_port):
    client = create_client({"database_url": f"postgresql://127.0.0.1:{refusing_port}/farewing"})

    assert client.get("/health").status_code == 503


def test_request_that_times_out_waiting_for_a_connection_is_503(create_client, monkeypatch):
    create_small_engine = partial(create_engine, pool_size=1, max_overflow=0, pool_timeout=0.01)
    monkeypatch.setattr("farewing.context.create_database_engine", create_small_engine)
    client = create_client()

    with client.app.state.context.engine.connect():
        assert client.get("/health").status_code == 503


def test_unknown_route_returns_the_common_error_shape(client):
    assert client.get("/unknown").json() == {"code": "not_found", "message": "Not Found", "fieldErrors": {}}


def test_malformed_json_is_a_validation_error(client):
    response = client.post("/searches", content="{", headers={"Content-Type": "application/json"})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_input")


def test_production_app_has_no_dev_routes(settings, adapters):
    with TestClient(create_app(settings, adapters)) as client:
        assert client.post("/dev/sessions", json={"email": "traveller@example.com"}).status_code == 404


def test_300_concurrent_authenticated_requests_do_not_exhaust_the_connection_pool(client, settings, adapters):
    headers = sign_in(client)
    path = f"/offers?queryId={start_search(client)}"

    async def fetch_statuses(base_url):
        async with aiohttp.ClientSession(
            base_url, headers=headers, connector=aiohttp.TCPConnector(limit=0)
        ) as session:
            return [
                response.status for response in await asyncio.gather(*(session.get(path) for _ in range(300)))
            ]

    with run_live_server(create_dev_app(settings, adapters)) as base_url:
        assert asyncio.run(fetch_statuses(base_url)) == [200] * 300
