from fastapi import APIRouter, Response, WebSocket

from farewing.context import AppContext
from farewing.errors import ErrorResponse
from farewing.realtime.connection import Connection
from farewing.realtime.schemas import RealtimeMessages

router = APIRouter(tags=["realtime"])


@router.websocket("/realtime")
async def serve_socket(websocket: WebSocket, context: AppContext) -> None:
    await websocket.accept()
    await Connection(context, websocket.app.state.hub, websocket).serve()


# OpenAPI cannot describe a WebSocket route, so this one carries the message types.
@router.get("/realtime", status_code=426, responses={"default": {"model": RealtimeMessages}})
async def require_socket_upgrade(response: Response) -> ErrorResponse:
    """The address of the WebSocket. The default response lists its messages."""
    response.headers["Upgrade"] = "websocket"
    return ErrorResponse(
        code="upgrade_required", message="Open this address as a WebSocket.", field_errors={}
    )
