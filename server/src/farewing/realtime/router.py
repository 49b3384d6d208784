from fastapi import APIRouter, Response, WebSocket, status

from farewing.context import AppContext
from farewing.errors import ErrorResponse
from farewing.rate_limit import ClientAddress
from farewing.realtime.connection import Connection
from farewing.realtime.limits import MAX_SOCKETS_PER_ADDRESS
from farewing.realtime.schemas import RealtimeMessages

router = APIRouter(tags=["realtime"])


@router.websocket("/realtime")
async def serve_socket(websocket: WebSocket, context: AppContext, client_address: ClientAddress) -> None:
    await websocket.accept()
    with websocket.app.state.socket_counter.count_socket(client_address) as socket_count:
        if socket_count > MAX_SOCKETS_PER_ADDRESS:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
            return
        await Connection(context, websocket.app.state.hub, websocket).serve()


# OpenAPI cannot describe a WebSocket route, so this one carries the message types.
@router.get("/realtime", status_code=426, responses={"default": {"model": RealtimeMessages}})
async def require_socket_upgrade(response: Response) -> ErrorResponse:
    """The address of the WebSocket. The default response lists its messages."""
    response.headers["Upgrade"] = "websocket"
    return ErrorResponse(
        code="upgrade_required", message="Open this address as a WebSocket.", field_errors={}
    )
