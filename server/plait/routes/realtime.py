import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from plait.errors.base import RateLimitedError, ServiceUnavailableError, UnauthenticatedError
from plait.realtime.connection import Connection, receive_text
from plait.realtime.hub import Hub
from plait.schemas.realtime import AuthMessage
from plait.services.accounts import auth

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHENTICATED_CLOSE_CODE = 4401

router = APIRouter()


@router.websocket("/ws")
async def serve_socket(websocket: WebSocket) -> None:
    await websocket.accept()
    close_code = await _run_connection(websocket.app.state.hub, websocket)
    if close_code is not None:
        with suppress(WebSocketDisconnect):
            await websocket.close(close_code)


async def _run_connection(hub: Hub, websocket: WebSocket) -> int | None:
    """Return the close code to send, or None when the client has disconnected."""
    close_code = None
    try:
        await Connection(hub, websocket, await _authenticate_socket(hub, websocket)).serve_client()
    except* UnauthenticatedError:
        close_code = UNAUTHENTICATED_CLOSE_CODE
    except* (ValidationError, RateLimitedError, TimeoutError):
        close_code = status.WS_1008_POLICY_VIOLATION
    except* ServiceUnavailableError:
        close_code = status.WS_1013_TRY_AGAIN_LATER
    except* WebSocketDisconnect:
        close_code = None
    return close_code


async def _authenticate_socket(hub: Hub, websocket: WebSocket) -> auth.AuthenticatedUser:
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        message = AuthMessage.model_validate_json(await receive_text(websocket))
    return await hub.run_access_check(auth.authenticate_user, message.access_token)
