"""Renders every failure as `{code, message, field?, details?}`."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from bassinote.errors import ApiError, InvalidInputError, UnavailableError
from bassinote.schemas.base import ErrorReply

logger = logging.getLogger(__name__)


def render_error(error: ApiError) -> JSONResponse:
    reply = ErrorReply(
        code=error.code, message=error.message, field=error.field, details=error.details
    )
    return JSONResponse(reply.model_dump(mode="json"), error.status_code, error.headers)


def convert_validation_error(error: RequestValidationError) -> InvalidInputError:
    """Describe the first problem without echoing the input, which may not be encodable."""
    problem = error.errors()[0]
    if problem["type"] == "json_invalid":
        return InvalidInputError("The request body is not valid JSON.")
    source, *path = problem["loc"]
    field = ".".join(str(segment) for segment in path) or None
    return InvalidInputError(f"{field or source}: {problem['msg']}", field=field)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return render_error(error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_input(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        return render_error(convert_validation_error(error))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        # The framework raises 400 only for a body that it cannot decode.
        if error.status_code == HTTPStatus.BAD_REQUEST:
            return render_error(InvalidInputError("The request body could not be parsed."))
        status = HTTPStatus(error.status_code)
        body = {"code": status.name.lower(), "message": status.phrase}
        return JSONResponse(body, status, error.headers)

    # On 503 a phone holds its whole queue. An IntegrityError can recur for one write, so it gets
    # 500, which is also retried but lets the phone's other writes go ahead.
    @app.exception_handler(exc.OperationalError)
    @app.exception_handler(exc.TimeoutError)
    async def handle_database_error(_request: Request, error: exc.SQLAlchemyError) -> JSONResponse:
        logger.error("Database transaction failed", exc_info=error)
        return render_error(UnavailableError())
