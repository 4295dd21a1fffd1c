from collections.abc import Mapping


class ApiError(Exception):
    """An expected failure. The app translates `code` for users; `message` is for programmers."""

    def __init__(
        self,
        status_code: int,
        code: str,
        message: str,
        *,
        fields: dict[str, str] | None = None,
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.code = code
        self.fields = fields
        self.headers = headers


class UnauthorizedError(ApiError):
    def __init__(self, code: str, message: str) -> None:
        super().__init__(401, code, message, headers={"WWW-Authenticate": "Bearer"})


class ForbiddenError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(403, "forbidden", message)


class NotFoundError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(404, "not_found", message)


class ConflictError(ApiError):
    """Two members changed the same field. No other failure uses status 409."""

    def __init__(self, field_names: list[str]) -> None:
        message = f"{', '.join(field_names)} changed since expectedValues was read"
        super().__init__(409, "conflict", message, fields=dict.fromkeys(field_names, "conflict"))


class RuleError(ApiError):
    """A business rule refused the request. `field` is the JSON name of the input at fault, if any."""

    def __init__(self, code: str, message: str, *, field: str | None = None) -> None:
        super().__init__(422, code, message, fields={field: code} if field else None)
