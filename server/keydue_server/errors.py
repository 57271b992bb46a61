"""The API's error codes and the exception that carries one."""

from enum import StrEnum, auto
from http import HTTPStatus


class ErrorCode(StrEnum):
    """Clients branch on these values, so a published value never changes."""

    INVALID_REQUEST = auto()
    UNAUTHORIZED = auto()
    NOT_FOUND = auto()
    PAIRING_NOT_FOUND = auto()
    RECOVERY_NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    DEVICE_CONFLICT = auto()
    DEVICE_LIMIT_REACHED = auto()
    PAIRING_ALREADY_CLAIMED = auto()
    RECOVERY_CONFLICT = auto()
    VAULT_FULL = auto()
    BODY_TOO_LARGE = auto()
    RECORD_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    RATES_UNAVAILABLE = auto()
    SERVICE_UNAVAILABLE = auto()


STATUS_BY_ERROR_CODE = {
    ErrorCode.INVALID_REQUEST: HTTPStatus.BAD_REQUEST,
    ErrorCode.UNAUTHORIZED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.PAIRING_NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.RECOVERY_NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.METHOD_NOT_ALLOWED: HTTPStatus.METHOD_NOT_ALLOWED,
    ErrorCode.DEVICE_CONFLICT: HTTPStatus.CONFLICT,
    ErrorCode.DEVICE_LIMIT_REACHED: HTTPStatus.CONFLICT,
    ErrorCode.PAIRING_ALREADY_CLAIMED: HTTPStatus.CONFLICT,
    ErrorCode.RECOVERY_CONFLICT: HTTPStatus.CONFLICT,
    ErrorCode.VAULT_FULL: HTTPStatus.CONFLICT,
    ErrorCode.BODY_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.RECORD_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
    ErrorCode.RATES_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.SERVICE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
}


class ApiError(Exception):
    """An expected failure. `message` is sent to the client and must hold no secret."""

    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
