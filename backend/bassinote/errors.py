"""Typed errors. Services raise them and `error_handlers` renders them.

Messages never quote user input, so that they are safe to log and to return.
"""

from typing import Any, ClassVar


class ApiError(Exception):
    status_code: ClassVar[int]
    code: ClassVar[str]
    default_message: ClassVar[str]

    def __init__(
        self,
        message: str | None = None,
        *,
        field: str | None = None,
        details: dict[str, Any] | None = None,
    ) -> None:
        self.message = message or self.default_message
        self.field = field
        self.details = details
        self.headers: dict[str, str] = {}
        super().__init__(self.message)


class InvalidCodeError(ApiError):
    status_code = 400
    code = "invalid_code"
    default_message = "The sign-in code is incorrect, expired or already used."


class InviteInvalidError(ApiError):
    status_code = 400
    code = "invite_invalid"
    default_message = "This invite is no longer valid"


class PasskeyInvalidError(ApiError):
    status_code = 400
    code = "passkey_invalid"
    default_message = "The passkey response failed verification."


class UnauthenticatedError(ApiError):
    status_code = 401
    code = "unauthenticated"
    default_message = "The bearer token is missing or invalid, or its session has ended."

    def __init__(self, details: dict[str, Any] | None = None) -> None:
        super().__init__(details=details)
        self.headers["WWW-Authenticate"] = "Bearer"


class NoAccessError(ApiError):
    """Raised alike for revoked, foreign and nonexistent ids, so that it reveals nothing."""

    status_code = 403
    code = "no_access"
    default_message = "The resource does not exist or the user has no access to it."


class RoleForbiddenError(ApiError):
    status_code = 403
    code = "role_forbidden"
    default_message = "The user's role does not permit this operation."


class PasskeysDisabledError(ApiError):
    status_code = 404
    code = "passkeys_disabled"
    default_message = "The server's PASSKEY_* settings do not enable this."


class ClientIdConflictError(ApiError):
    status_code = 409
    code = "client_id_conflict"
    default_message = "clientId already identifies a different record."


class ProfileConflictError(ApiError):
    status_code = 409
    code = "profile_conflict"
    default_message = "The field was changed after baseVersion."


class LastOwnerError(ApiError):
    status_code = 409
    code = "last_owner"
    default_message = "The operation would leave a circle without an owner."


class AlreadyMemberError(ApiError):
    status_code = 409
    code = "already_member"
    default_message = "The user already has the access that the invite grants. It stays unused."


class LimitReachedError(ApiError):
    status_code = 409
    code = "limit_reached"
    default_message = "The maximum number of records of this type has been reached."


class BodyTooLargeError(ApiError):
    status_code = 413
    code = "body_too_large"
    default_message = "The request body exceeds the size limit."


class InvalidInputError(ApiError):
    status_code = 422
    code = "invalid_input"
    default_message = "The request is invalid."


class TimeOutOfRangeError(ApiError):
    status_code = 422
    code = "time_out_of_range"
    default_message = "The time is outside the permitted range."


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"
    default_message = "The rate limit is exceeded. Retry after the Retry-After interval."

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__()
        self.retry_after_seconds = retry_after_seconds
        self.headers["Retry-After"] = str(retry_after_seconds)


class InternalError(ApiError):
    status_code = 500
    code = "internal_error"
    default_message = "The server failed to process the request."


class MailUnavailableError(ApiError):
    status_code = 503
    code = "mail_unavailable"
    default_message = "The SMTP server did not accept the message."


class UnavailableError(ApiError):
    status_code = 503
    code = "unavailable"
    default_message = "The database is unavailable. Retry the request."
