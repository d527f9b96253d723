"""Authentication of sockets, at the handshake and while they stay connected."""

from typing import Any

import socketio
from fastapi.security.utils import get_authorization_scheme_param
from sqlalchemy.exc import SQLAlchemyError
from starlette.types import ASGIApp

from bassinote.errors import UnauthenticatedError, UnavailableError
from bassinote.runtime import Runtime
from bassinote.services import sessions

SOCKET_PATH = "/socket.io/"


def extract_token(environ: dict[str, Any], auth: object) -> str:
    if isinstance(auth, dict) and isinstance(token := auth.get("token"), str):
        return token
    return get_authorization_scheme_param(environ.get("HTTP_AUTHORIZATION"))[1]


def create_socket_app(runtime: Runtime) -> ASGIApp:
    async def accept_socket(socket_id: str, environ: dict[str, Any], auth: object) -> None:
        try:
            claims = sessions.decode_token(runtime.settings, extract_token(environ, auth))
            await runtime.read(sessions.require_session, claims)
        except UnauthenticatedError as error:
            raise socketio.exceptions.ConnectionRefusedError(UnauthenticatedError.code) from error
        except SQLAlchemyError as error:
            raise socketio.exceptions.ConnectionRefusedError(UnavailableError.code) from error
        await runtime.sockets.add_socket(socket_id, claims.session_id)

    runtime.sockets.server.on("connect", accept_socket)
    runtime.sockets.server.on("disconnect", runtime.sockets.remove_socket)
    socket_app: ASGIApp = socketio.ASGIApp(runtime.sockets.server, socketio_path=SOCKET_PATH)
    return socket_app


async def disconnect_ended_sessions(runtime: Runtime) -> None:
    """Close this process's sockets whose session expired or was ended by another process."""
    connected_ids = runtime.sockets.get_connected_session_ids()
    active_ids = await runtime.read(sessions.filter_active_session_ids, connected_ids)
    await runtime.sockets.disconnect_sessions(connected_ids - active_ids)
