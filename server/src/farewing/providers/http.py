"""The HTTP client behind every production provider adapter."""

import asyncio
from collections.abc import Mapping
from contextlib import suppress
from typing import TypeVar

import aiohttp
from pydantic import BaseModel, ValidationError

from farewing.settings import ProviderEndpoint

MAX_CONNECTION_RETRY_COUNT = 2
MAX_RESPONSE_BYTES = 16 * 1024 * 1024
# Below the app's 20 s timeout, so that the app receives the error instead of timing out itself.
REQUEST_TIMEOUT = aiohttp.ClientTimeout(total=15)

ResponseModel = TypeVar("ResponseModel", bound=BaseModel)

# An aiohttp session can only be used on the event loop that created it.
_sessions: dict[asyncio.AbstractEventLoop, aiohttp.ClientSession] = {}


class ProviderError(Exception):
    """A provider was unreachable, timed out, or returned an error status or an invalid body."""

    def __init__(self, message: str, *, status_code: int | None = None) -> None:
        super().__init__(message)
        self.status_code = status_code


def get_http_session() -> aiohttp.ClientSession:
    loop = asyncio.get_running_loop()
    if loop not in _sessions:
        _sessions[loop] = aiohttp.ClientSession(
            # The limit is per host, so that a slow provider cannot exhaust the connections of the others.
            connector=aiohttp.TCPConnector(limit=0, limit_per_host=200),
            cookie_jar=aiohttp.DummyCookieJar(),
            timeout=REQUEST_TIMEOUT,
        )
    return _sessions[loop]


async def close_http_session() -> None:
    if session := _sessions.pop(asyncio.get_running_loop(), None):
        await session.close()


async def retry_closed_connection(
    request: aiohttp.ClientRequest, handler: aiohttp.ClientHandlerType
) -> aiohttp.ClientResponse:
    """A provider can close an idle connection just as it is reused, and aiohttp does not retry a POST.

    Every request of the provider API is safe to repeat.
    """
    for _ in range(MAX_CONNECTION_RETRY_COUNT):
        with suppress(aiohttp.ServerDisconnectedError, aiohttp.ClientOSError):
            return await handler(request)
    return await handler(request)


class ProviderClient:
    def __init__(self, endpoint: ProviderEndpoint) -> None:
        self._base_url = str(endpoint.url).rstrip("/")
        self._headers = {
            "Authorization": f"Bearer {endpoint.key.get_secret_value()}",
            "Content-Type": "application/json",
        }

    async def request_bytes(
        self, method: str, path: str, body: BaseModel | None = None, headers: Mapping[str, str] | None = None
    ) -> bytes:
        try:
            async with get_http_session().request(
                method,
                self._base_url + path,
                data=body.model_dump_json() if body else None,
                headers={**self._headers, **(headers or {})},
                allow_redirects=False,
                middlewares=[retry_closed_connection],
            ) as response:
                if response.status >= 300:
                    raise ProviderError(
                        f"{method} returned status {response.status}", status_code=response.status
                    )
                return await read_limited_body(response)
        except (aiohttp.ClientError, TimeoutError) as error:
            raise ProviderError(f"{method} failed with {type(error).__name__}") from error

    async def request_model(
        self,
        response_model: type[ResponseModel],
        method: str,
        path: str,
        body: BaseModel | None = None,
        headers: Mapping[str, str] | None = None,
    ) -> ResponseModel:
        response_body = await self.request_bytes(method, path, body, headers)
        try:
            return response_model.model_validate_json(response_body)
        except ValidationError as error:
            raise ProviderError(f"Response body is not a valid {response_model.__name__}") from error


async def read_limited_body(response: aiohttp.ClientResponse) -> bytes:
    body = bytearray()
    async for chunk in response.content.iter_any():
        body += chunk
        if len(body) > MAX_RESPONSE_BYTES:
            raise ProviderError(f"Response body exceeds {MAX_RESPONSE_BYTES} bytes")
    return bytes(body)
