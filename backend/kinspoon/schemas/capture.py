from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from kinspoon import limits
from kinspoon.enums import CaptureStatus, SourceKind
from kinspoon.schemas.base import RequestBody, Schema
from kinspoon.schemas.media import MediaKey


class CaptureJobCreation(RequestBody):
    id: UUID
    kind: SourceKind
    cookbook_id: UUID | None = None
    url: Annotated[str, Field(min_length=1, max_length=limits.MAX_URL_LENGTH)] | None = None
    """Kind link: a URL, with or without a scheme, or text that contains one."""
    text: Annotated[str, Field(max_length=limits.MAX_PASTED_TEXT_LENGTH)] | None = None
    """Kind manual: a pasted recipe. Without it the job is done at once, with an empty draft."""
    target_draft_id: UUID | None = None
    """Kind voice: an existing draft that receives the result."""

    @model_validator(mode="after")
    def check_fields_of_kind(self) -> Self:
        if (self.url is not None) != (self.kind == SourceKind.LINK):
            raise ValueError("url is required for kind 'link' and invalid for other kinds")
        if self.text is not None and self.kind != SourceKind.MANUAL:
            raise ValueError("text is valid only for kind 'manual'")
        if self.target_draft_id is not None and self.kind != SourceKind.VOICE:
            raise ValueError("target_draft_id is valid only for kind 'voice'")
        return self


class CaptureSubmission(RequestBody):
    media_keys: Annotated[list[MediaKey], Field(min_length=1, max_length=limits.MAX_SCAN_PAGE_COUNT)]
    """In page order."""


class CaptureJob(Schema):
    id: UUID
    kind: SourceKind
    status: CaptureStatus
    error: str | None
    """Text for the user, when status is failed."""
    cookbook_id: UUID | None
    url: str | None
    media_keys: list[str]
    target_draft_id: UUID | None
    result_recipe_id: UUID | None
    draft_title: str | None
    created_at: datetime
