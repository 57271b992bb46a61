"""Turns every exception into a JSON error response."""

from flask import Flask, Response, current_app, jsonify, request
from marshmallow import fields
from werkzeug import exceptions

from keydue_server.api.fields import ApiSchema
from keydue_server.api.rate_limits import get_retry_after_seconds
from keydue_server.database import UNAVAILABLE_ERRORS
from keydue_server.errors import STATUS_BY_ERROR_CODE, ApiError, ErrorCode

UNAVAILABLE_RETRY_AFTER_SECONDS = 5


class ErrorSchema(ApiSchema):
    code = fields.Enum(ErrorCode, by_value=fields.String, required=True)
    message = fields.String(required=True, metadata={"description": "For developers; may change."})


def init_error_handlers(app: Flask) -> None:
    """Call after `init_api`, whose handler for HTTPException this replaces."""
    app.register_error_handler(exceptions.HTTPException, _handle_exception)
    app.register_error_handler(Exception, _handle_exception)


def _handle_exception(exception: Exception) -> Response:
    error = _convert_exception(exception)
    response = jsonify(ErrorSchema().dump(error))
    response.status_code = STATUS_BY_ERROR_CODE[error.code]
    if error.code is ErrorCode.UNAUTHORIZED:
        response.headers["WWW-Authenticate"] = "Bearer"
    elif error.code is ErrorCode.RATE_LIMITED:
        response.headers["Retry-After"] = str(get_retry_after_seconds())
    elif error.code is ErrorCode.SERVICE_UNAVAILABLE:
        response.headers["Retry-After"] = str(UNAVAILABLE_RETRY_AFTER_SECONDS)
    elif isinstance(exception, exceptions.MethodNotAllowed):
        response.allow.update(exception.valid_methods or ())
    return response


def _convert_exception(exception: Exception) -> ApiError:
    match exception:
        case ApiError():
            return exception
        case exceptions.NotFound():
            return ApiError(ErrorCode.NOT_FOUND, "path matches no route")
        case exceptions.MethodNotAllowed():
            return ApiError(ErrorCode.METHOD_NOT_ALLOWED, "method is not allowed on this path")
        case exceptions.RequestEntityTooLarge():
            return ApiError(
                ErrorCode.BODY_TOO_LARGE, f"body exceeds {request.max_content_length} bytes"
            )
        case exceptions.TooManyRequests():
            return ApiError(ErrorCode.RATE_LIMITED, f"request rate exceeds {exception.description}")
        case exceptions.BadRequest():
            return ApiError(ErrorCode.INVALID_REQUEST, "request is malformed or incomplete")
        case _ if isinstance(exception, UNAVAILABLE_ERRORS):
            current_app.logger.error("database error in %s: %s", request.endpoint, exception)
            return ApiError(ErrorCode.SERVICE_UNAVAILABLE, "database is unavailable")
        case _:
            current_app.logger.error("unhandled error in %s", request.endpoint, exc_info=exception)
            return ApiError(ErrorCode.INTERNAL_ERROR, "unhandled server error")
