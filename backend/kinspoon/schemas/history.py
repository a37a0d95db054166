from datetime import datetime
from uuid import UUID

from kinspoon.enums import ActivityKind, SourceKind
from kinspoon.schemas.base import Schema
from kinspoon.schemas.content import RecipeContent
from kinspoon.schemas.recipes import Change


class Revision(Change):
    id: UUID
    number: int
    snapshot: RecipeContent


class RevisionPage(Schema):
    """Newest first."""

    items: list[Revision]
    next_cursor: int | None
    total_count: int


class ActivitySummary(Schema):
    """The recipe fields are null for the kind joined."""

    id: int
    """Later entries of a cookbook have larger ids."""
    kind: ActivityKind
    actor_id: UUID
    created_at: datetime
    recipe_id: UUID | None
    recipe_title: str | None
    source_kind: SourceKind | None


class ActivityEntry(ActivitySummary):
    revision: Revision | None


class ActivityPage(Schema):
    """Newest first."""

    items: list[ActivityEntry]
    next_cursor: int | None
