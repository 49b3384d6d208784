from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from farewing.errors import ApiError, build_error_response

# A route's `max_body_size` overrides this.
MAX_BODY_BYTES = 256 * 1024


class ContentTooLargeError(ApiError):
    status_code = 413
    code = "content_too_large"


class BodyLimitMiddleware:
    """Starlette's body limit, with its plain-text 413 response replaced by an ErrorResponse."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = RequestBodyLimitMiddleware(app, MAX_BODY_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        is_refused = False

        async def send_unless_refused(message: Message) -> None:
            nonlocal is_refused
            if message["type"] == "http.response.start":
                is_refused = message["status"] == ContentTooLargeError.status_code
            if not is_refused:
                await send(message)

        await self._app(scope, receive, send_unless_refused)
        if is_refused:
            response = build_error_response(ContentTooLargeError("That's too large to send."))
            await response(scope, receive, send)
