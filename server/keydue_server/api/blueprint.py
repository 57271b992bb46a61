"""The blueprint class of every resource."""

from collections import defaultdict
from collections.abc import Callable, Iterable
from http import HTTPStatus
from typing import Any

from flask_login import login_required
from flask_smorest import Blueprint
from pydantic.alias_generators import to_camel

from keydue_server.api.error_handlers import ErrorSchema
from keydue_server.api.parser import RequestParser
from keydue_server.api.rate_limits import limit_per_device
from keydue_server.errors import STATUS_BY_ERROR_CODE, ErrorCode

View = Callable[..., Any]

SECURITY_SCHEME_NAME = "syncToken"
COMMON_ERROR_CODES = (
    ErrorCode.INVALID_REQUEST,
    ErrorCode.BODY_TOO_LARGE,
    ErrorCode.RATE_LIMITED,
    ErrorCode.INTERNAL_ERROR,
    ErrorCode.SERVICE_UNAVAILABLE,
)
RETRY_AFTER_HEADER = {"description": "Seconds until a retry.", "schema": {"type": "integer"}}


class ApiBlueprint(Blueprint):
    ARGUMENTS_PARSER = RequestParser()

    def operation(
        self, *, errors: Iterable[ErrorCode] = (), public: bool = False
    ) -> Callable[[View], View]:
        """Require a sync token unless `public`, and document the operation id and `errors`."""

        def decorate_view(view: View) -> View:
            error_codes = [*COMMON_ERROR_CODES, *errors]
            if not public:
                view = login_required(limit_per_device(view))
                error_codes.append(ErrorCode.UNAUTHORIZED)
            add_documentation = self.doc(
                operationId=to_camel(view.__name__),
                security=[] if public else [{SECURITY_SCHEME_NAME: []}],
                responses=_describe_errors(error_codes),
            )
            return add_documentation(view)

        return decorate_view


def _describe_errors(error_codes: Iterable[ErrorCode]) -> dict[int, dict[str, object]]:
    codes_by_status: dict[HTTPStatus, list[str]] = defaultdict(list)
    for code in error_codes:
        codes_by_status[STATUS_BY_ERROR_CODE[code]].append(f"`{code}`")

    responses: dict[int, dict[str, object]] = {}
    for status, codes in sorted(codes_by_status.items()):
        responses[status.value] = {
            "description": " or ".join(codes),
            "content": {"application/json": {"schema": ErrorSchema}},
        }
        if status in (HTTPStatus.TOO_MANY_REQUESTS, HTTPStatus.SERVICE_UNAVAILABLE):
            responses[status.value]["headers"] = {"Retry-After": RETRY_AFTER_HEADER}
    return responses
