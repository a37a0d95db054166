"""Reading and inserting a recipe."""

from uuid import UUID

from sqlalchemy.orm import Session

from kinspoon import models
from kinspoon.database import DatabaseSession
from kinspoon.enums import CoverKind, CoverState, SourceKind
from kinspoon.errors import ApiError, ErrorCode
from kinspoon.schemas.content import RecipeContent
from kinspoon.schemas.recipes import Recipe
from kinspoon.services import access, changes

COVER_SEED_RANGE = 1_000_000


def get_recipe(session: Session, *, user_id: UUID, recipe_id: UUID) -> Recipe:
    return Recipe.model_validate(access.get_readable_recipe(session, user_id=user_id, recipe_id=recipe_id))


def insert_recipe(
    session: Session,
    *,
    recipe_id: UUID,
    user_id: UUID,
    content: RecipeContent,
    source_kind: SourceKind,
    source_url: str | None = None,
) -> models.Recipe:
    """Insert a recipe at revision 0, in no cookbook and with no cover picture."""
    recipe = models.Recipe(
        id=recipe_id,
        created_by=user_id,
        content=content,
        source_kind=source_kind,
        source_url=source_url,
        originals=[],
        cover=models.Cover(state=CoverState.NONE, kind=CoverKind.GENERATED, seed=recipe_id.int % COVER_SEED_RANGE),
    )
    session.add(recipe)
    session.flush()
    return recipe


def acknowledge_replay(session: DatabaseSession, *, recipe: models.Recipe) -> Recipe:
    """Return the response to a replay. The app stores it, so the next sync must drop a recipe deleted since then."""
    if recipe.deleted_at is not None:
        for cookbook in access.lock_cookbooks(session, cookbook_ids=[recipe.cookbook_id]).values():
            changes.mark_cookbook_changed(session, cookbook=cookbook)
    return Recipe.model_validate(recipe)


def find_replayed_recipe(session: DatabaseSession, *, user_id: UUID, recipe_id: UUID) -> Recipe | None:
    """Return the recipe that an earlier delivery of the same request created under a client-generated id."""
    recipe = session.get(models.Recipe, recipe_id, options=access.RECIPE_LOAD_OPTIONS)
    if recipe is None:
        return None
    if recipe.created_by != user_id or recipe.cookbook_id is None:
        raise ApiError(ErrorCode.INVALID_REQUEST, f"Recipe id {recipe_id} is already in use.")
    access.check_membership(session, user_id=user_id, cookbook_id=recipe.cookbook_id)
    return acknowledge_replay(session, recipe=recipe)
