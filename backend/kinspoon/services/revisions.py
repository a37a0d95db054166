"""The one function that writes a revision, with everything that follows from it."""

from dataclasses import dataclass
from uuid import UUID

from kinspoon import models
from kinspoon.clock import get_current_time
from kinspoon.database import DatabaseSession
from kinspoon.enums import ActivityKind, RevisionKind
from kinspoon.schemas.content import RecipeContent
from kinspoon.schemas.recipes import LineChange
from kinspoon.services import changes, line_changes

ACTIVITY_KIND_BY_REVISION_KIND = {
    RevisionKind.CREATED: ActivityKind.ADDED,
    RevisionKind.MOVED: ActivityKind.ADDED,
    RevisionKind.EDITED: ActivityKind.EDITED,
    RevisionKind.RESTORED: ActivityKind.RESTORED,
}


@dataclass(frozen=True)
class NewRevision:
    id: UUID
    kind: RevisionKind
    author_id: UUID
    content: RecipeContent
    reason: str | None = None
    restored_from_revision: int | None = None


def append_revision(
    session: DatabaseSession, *, recipe: models.Recipe, cookbook: models.Cookbook, new_revision: NewRevision
) -> None:
    """Make new_revision the current revision of recipe, in cookbook. The caller holds the locks of both."""
    is_first_in_cookbook = recipe.cookbook_id != cookbook.id
    revision = models.Revision(
        id=new_revision.id,
        recipe_id=recipe.id,
        cookbook_id=cookbook.id,
        number=recipe.current_revision + 1,
        kind=new_revision.kind,
        author_id=new_revision.author_id,
        reason=new_revision.reason or None,
        restored_from_revision=new_revision.restored_from_revision,
        snapshot=new_revision.content,
        previous_content=None if is_first_in_cookbook else recipe.content,
        created_at=get_current_time(),
    )
    activity_kind = ACTIVITY_KIND_BY_REVISION_KIND[revision.kind]
    session.add(
        models.Activity(cookbook_id=cookbook.id, kind=activity_kind, actor_id=revision.author_id, revision=revision)
    )
    recipe.line_changes = compute_line_changes(recipe, revision)
    recipe.cookbook = cookbook
    recipe.content = revision.snapshot
    recipe.latest_change = revision
    recipe.current_revision = revision.number
    recipe.equivalent_revision_ids = []
    recipe.updated_at = revision.created_at
    changes.mark_recipe_changed(session, recipe=recipe)
    session.flush()


def compute_line_changes(recipe: models.Recipe, revision: models.Revision) -> list[LineChange]:
    if revision.previous_content is None:
        return []
    return line_changes.update_line_changes(
        recipe.line_changes,
        previous_content=revision.previous_content,
        content=revision.snapshot,
        editor_id=revision.author_id,
        revision_number=revision.number,
    )
