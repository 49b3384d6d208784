import asyncio

import pytest
from aiohttp import web
from aiohttp.test_utils import RawTestServer

from dev.provider_api import PROVIDER_KEY
from farewing.notifications.schemas import PushDevice
from farewing.providers.http import ProviderClient, ProviderError, close_http_session
from farewing.settings import ProviderEndpoint

BODY = PushDevice(platform="ios", token="token")


async def post_to_echo_server(closed_connection_count):
    bodies = []

    async def handle_request(request):
        bodies.append(await request.read())
        if len(bodies) <= closed_connection_count:
            request.transport.close()
        return web.Response(body=bodies[-1])

    async with RawTestServer(handle_request) as server:
        client = ProviderClient(ProviderEndpoint(url=str(server.make_url("/")), key=PROVIDER_KEY))
        try:
            return await client.request_bytes("POST", "/echo", BODY)
        finally:
            await close_http_session()


def test_request_is_repeated_after_a_closed_connection():
    assert asyncio.run(post_to_echo_server(closed_connection_count=1)).decode() == BODY.model_dump_json()


def test_third_closed_connection_is_a_provider_error():
    with pytest.raises(ProviderError):
        asyncio.run(post_to_echo_server(closed_connection_count=3))
