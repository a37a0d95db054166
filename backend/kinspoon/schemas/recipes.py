from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from kinspoon import limits
from kinspoon.enums import RevisionKind, SourceKind
from kinspoon.extraction.draft import ImageRegion
from kinspoon.schemas.base import RequestBody, Schema
from kinspoon.schemas.content import Ingredient, RecipeContent, Step, SubmittedContent
from kinspoon.schemas.covers import Cover
from kinspoon.schemas.media import MediaKey, MediaReference

Reason = Annotated[str, Field(max_length=limits.MAX_REASON_LENGTH)]
RevisionNumber = Annotated[int, Field(ge=0, le=2**31 - 1)]


class Change(Schema):
    """Who wrote a revision, when and why."""

    kind: RevisionKind
    author_id: UUID
    reason: str | None
    created_at: datetime
    restored_from_revision: int | None
    previous_content: RecipeContent | None
    """The content before this change. Null for the kinds created and moved."""


class LineChange(Schema):
    """The last change to an ingredient or step. Both previous values are null for an added line."""

    line_id: UUID
    editor_id: UUID
    revision_number: int
    previous_ingredient: Ingredient | None
    previous_step: Step | None


class FlaggedIngredient(Schema):
    ingredient_id: UUID
    source_region: ImageRegion | None
    """Its page_index is an index into the recipe's original_media."""


class DraftReview(Schema):
    flagged_ingredients: list[FlaggedIngredient]
    servings_need_review: bool
    is_title_missing: bool
    """True when content.title is only a placeholder."""
    is_illegible: bool
    transcript: str | None
    target_cookbook_id: UUID | None
    """The cookbook in which the capture began."""


class Recipe(Schema):
    """A draft has current_revision 0, a review, and no cookbook_id, current_revision_id or latest_change."""

    id: UUID
    cookbook_id: UUID | None
    created_by: UUID
    created_at: datetime
    updated_at: datetime
    current_revision: int
    current_revision_id: UUID | None
    content: RecipeContent
    source_kind: SourceKind
    source_url: str | None
    original_media: list[MediaReference]
    cover: Cover
    latest_change: Change | None
    line_changes: list[LineChange]
    review: DraftReview | None


class RecipeCreation(RequestBody):
    id: UUID
    revision_id: UUID
    cookbook_id: UUID
    content: SubmittedContent
    reason: Reason | None = None


class RecipeSave(RequestBody):
    revision_id: UUID
    """The id of the revision that this save writes."""
    current_revision: RevisionNumber
    """The number of the revision on which the edit is based; 0 for a draft."""
    current_revision_id: UUID | None
    """The id of the revision on which the edit is based; null for a draft."""
    content: SubmittedContent
    reason: Reason | None = None
    cookbook_id: UUID | None = None
    """Required for the first save of a draft and ignored afterwards."""
    original_media_keys: Annotated[list[MediaKey], Field(max_length=limits.MAX_ORIGINAL_MEDIA_COUNT)] | None = None
    """The originals to keep. Null keeps all."""
    restored_from_revision: RevisionNumber | None = None


class RecipeMove(RequestBody):
    cookbook_id: UUID
    include_original_media: bool
    """False removes the original card or recording from the recipe."""


class RecipeCopy(RequestBody):
    id: UUID
    """The id of the new recipe."""
    cookbook_id: UUID
    include_original_media: bool


class DeletedRecipe(Schema):
    recipe: Recipe
    deleted_at: datetime
    purge_at: datetime
