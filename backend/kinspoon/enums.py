"""Enumerations that the database models and the API schemas share."""

from enum import StrEnum, auto


class AvatarColor(StrEnum):
    RED = auto()
    BLUE = auto()
    PURPLE = auto()
    TEAL = auto()
    AMBER = auto()
    PINK = auto()
    GREEN = auto()
    BROWN = auto()
    VIOLET = auto()
    GRAY = auto()
    ORANGE = auto()
    OLIVE = auto()


class IdentityProvider(StrEnum):
    APPLE = auto()
    GOOGLE = auto()


class CookbookKind(StrEnum):
    PERSONAL = auto()
    FAMILY = auto()


class MemberRole(StrEnum):
    OWNER = auto()
    MEMBER = auto()


class InviteStatus(StrEnum):
    PENDING = auto()
    ACCEPTED = auto()
    DECLINED = auto()
    REVOKED = auto()
    EXPIRED = auto()


class SourceKind(StrEnum):
    LINK = auto()
    PHOTO = auto()
    CARD = auto()
    VOICE = auto()
    VIDEO = auto()
    SCAN = auto()
    MANUAL = auto()


class RevisionKind(StrEnum):
    CREATED = auto()
    EDITED = auto()
    RESTORED = auto()
    MOVED = auto()


class ActivityKind(StrEnum):
    ADDED = auto()
    EDITED = auto()
    RESTORED = auto()
    JOINED = auto()


class CoverState(StrEnum):
    NONE = auto()
    GENERATING = auto()
    READY = auto()
    FAILED = auto()


class CoverKind(StrEnum):
    GENERATED = auto()
    PHOTO = auto()


class CaptureStatus(StrEnum):
    UPLOADING = auto()
    QUEUED = auto()
    EXTRACTING = auto()
    DONE = auto()
    FAILED = auto()
