"""The export file. Increment RecipeExport.version when a change would break a reader."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from kinspoon.enums import CookbookKind, RevisionKind, SourceKind
from kinspoon.schemas.accounts import Person
from kinspoon.schemas.base import Schema
from kinspoon.schemas.content import RecipeContent
from kinspoon.schemas.covers import Cover
from kinspoon.schemas.media import MediaReference
from kinspoon.schemas.recipes import LineChange


class ExportedCookbook(Schema):
    id: UUID
    name: str
    kind: CookbookKind


class ExportedRevision(Schema):
    id: UUID
    number: int
    kind: RevisionKind
    author_id: UUID
    reason: str | None
    created_at: datetime
    restored_from_revision: int | None
    snapshot: RecipeContent


class ExportedRecipe(Schema):
    id: UUID
    cookbook_id: UUID
    created_by: UUID
    created_at: datetime
    updated_at: datetime
    current_revision: int
    current_revision_id: UUID
    content: RecipeContent
    source_kind: SourceKind
    source_url: str | None
    original_media: list[MediaReference]
    cover: Cover
    line_changes: list[LineChange]
    revisions: list[ExportedRevision]


class RecipeExport(Schema):
    format: Literal["kinspoon-recipes"]
    version: Literal[1]
    exported_at: datetime
    people: list[Person]
    cookbooks: list[ExportedCookbook]
    recipes: list[ExportedRecipe]
