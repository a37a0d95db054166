"""The errors that the API reports. Each code has one HTTP status and a default message for the app's users."""

from enum import StrEnum, auto


class ErrorCode(StrEnum):
    INVALID_RECEIPT = auto()
    UNAUTHENTICATED = auto()
    INVALID_CODE = auto()
    EXPIRED_CODE = auto()
    INVALID_IDENTITY_TOKEN = auto()
    NOT_A_MEMBER = auto()
    FORBIDDEN = auto()
    PREMIUM_REQUIRED = auto()
    NOT_FOUND = auto()
    INVALID_INVITE = auto()
    METHOD_NOT_ALLOWED = auto()
    REVISION_CONFLICT = auto()
    INVALID_STATE = auto()
    COOKBOOK_FULL = auto()
    OWNER_CANNOT_LEAVE = auto()
    RECEIPT_IN_USE = auto()
    PAYLOAD_TOO_LARGE = auto()
    UNSUPPORTED_MEDIA = auto()
    INVALID_REQUEST = auto()
    LIMIT_REACHED = auto()
    RATE_LIMITED = auto()
    COVER_LIMIT_REACHED = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()
    PURCHASES_UNAVAILABLE = auto()


STATUS_AND_MESSAGE_BY_CODE = {
    ErrorCode.INVALID_RECEIPT: (400, "We couldn't confirm that purchase."),
    ErrorCode.UNAUTHENTICATED: (401, "Please sign in again."),
    ErrorCode.INVALID_CODE: (401, "That code isn't right. Check it and try again."),
    ErrorCode.EXPIRED_CODE: (401, "That code has expired. Ask for a new one."),
    ErrorCode.INVALID_IDENTITY_TOKEN: (401, "We couldn't confirm that sign-in. Please try again."),
    ErrorCode.NOT_A_MEMBER: (403, "You're not a member of this cookbook."),
    ErrorCode.FORBIDDEN: (403, "Only the cookbook's owner can do that."),
    ErrorCode.PREMIUM_REQUIRED: (403, "This needs Kinspoon Plus."),
    ErrorCode.NOT_FOUND: (404, "We couldn't find that. It may have been deleted."),
    ErrorCode.INVALID_INVITE: (404, "This invite is no longer valid"),
    ErrorCode.METHOD_NOT_ALLOWED: (405, "This path does not support the request method."),
    ErrorCode.REVISION_CONFLICT: (409, "Someone else changed this recipe while you were editing."),
    ErrorCode.INVALID_STATE: (409, "That can't be done right now."),
    ErrorCode.COOKBOOK_FULL: (409, "This cookbook is full."),
    ErrorCode.OWNER_CANNOT_LEAVE: (409, "Hand the cookbook to another member, or delete it, before you leave."),
    ErrorCode.RECEIPT_IN_USE: (409, "That purchase belongs to another Kinspoon account."),
    ErrorCode.PAYLOAD_TOO_LARGE: (413, "That's too large to upload."),
    ErrorCode.UNSUPPORTED_MEDIA: (415, "We can't read that file. Try another photo, recording or video."),
    ErrorCode.INVALID_REQUEST: (422, "The request is invalid."),
    ErrorCode.LIMIT_REACHED: (422, "You've reached the limit."),
    ErrorCode.RATE_LIMITED: (429, "Too many tries. Please wait a little and try again."),
    ErrorCode.COVER_LIMIT_REACHED: (429, "That's all the new covers for this recipe today. Try again tomorrow."),
    ErrorCode.INTERNAL_ERROR: (500, "Something went wrong on our side. Please try again."),
    ErrorCode.SERVICE_UNAVAILABLE: (503, "Kinspoon is unavailable for a moment. Please try again."),
    ErrorCode.PURCHASES_UNAVAILABLE: (503, "Purchases aren't available yet."),
}


class ApiError(Exception):
    def __init__(self, code: ErrorCode, message: str | None = None, *, headers: dict[str, str] | None = None) -> None:
        self.code = code
        self.status_code, default_message = STATUS_AND_MESSAGE_BY_CODE[code]
        self.message = message or default_message
        self.headers = headers
        super().__init__(f"{code}: {self.message}")
