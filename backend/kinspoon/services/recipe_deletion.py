"""Soft deletion of recipes, by their contributor or the cookbook's owner."""

from uuid import UUID

from kinspoon import limits, models
from kinspoon.clock import get_current_time
from kinspoon.database import DatabaseSession
from kinspoon.errors import ApiError, ErrorCode
from kinspoon.schemas.recipes import DeletedRecipe, Recipe
from kinspoon.services import access, activity, changes


def lock_deletable_recipe(session: DatabaseSession, *, user_id: UUID, recipe_id: UUID) -> models.Recipe:
    recipe = access.lock_recipe_as_member(session, user_id=user_id, recipe_id=recipe_id, include_deleted=True)
    if recipe.cookbook is not None and user_id not in (recipe.created_by, recipe.cookbook.owner_id):
        message = "Only the person who added this recipe or the cookbook's owner can do that."
        raise ApiError(ErrorCode.FORBIDDEN, message)
    return recipe


def delete_recipe(session: DatabaseSession, *, user_id: UUID, recipe_id: UUID) -> None:
    """Move a recipe to Recently deleted, or discard a draft."""
    recipe = lock_deletable_recipe(session, user_id=user_id, recipe_id=recipe_id)
    changes.mark_recipe_changed(session, recipe=recipe)
    if recipe.cookbook is None:
        session.delete(recipe)
    elif recipe.deleted_at is None:
        recipe.deleted_at = get_current_time()
        activity.update_visibility(session, recipe_ids=[recipe.id])


def undelete_recipe(session: DatabaseSession, *, user_id: UUID, recipe_id: UUID) -> Recipe:
    recipe = lock_deletable_recipe(session, user_id=user_id, recipe_id=recipe_id)
    recipe.deleted_at = None
    activity.update_visibility(session, recipe_ids=[recipe.id])
    changes.mark_recipe_changed(session, recipe=recipe)
    return Recipe.model_validate(recipe)


def list_deleted_recipes(session: DatabaseSession, *, user_id: UUID) -> list[DeletedRecipe]:
    statement = (
        access.select_recipes()
        .add_columns(models.Recipe.deleted_at)
        .where(
            models.Recipe.deleted_at.is_not(None),
            models.Recipe.cookbook_id.in_(access.select_cookbook_ids(user_id)),
            access.build_deletion_right_condition(user_id),
        )
        .order_by(models.Recipe.deleted_at.desc())
    )
    return [
        DeletedRecipe(
            recipe=Recipe.model_validate(recipe),
            deleted_at=deleted_at,
            purge_at=deleted_at + limits.DELETED_RECIPE_RETENTION,
        )
        for recipe, deleted_at in session.execute(statement).unique()
    ]
