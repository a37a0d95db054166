"""Moving and copying a recipe between cookbooks."""

from uuid import UUID, uuid4

from kinspoon.database import DatabaseSession
from kinspoon.enums import RevisionKind
from kinspoon.errors import ApiError, ErrorCode
from kinspoon.schemas.recipes import Recipe, RecipeCopy, RecipeMove
from kinspoon.services import access, activity, changes, covers, recipes, revisions
from kinspoon.services.revisions import NewRevision


def move_recipe(session: DatabaseSession, *, user_id: UUID, recipe_id: UUID, move: RecipeMove) -> Recipe:
    recipe = access.lock_recipe_as_member(
        session, user_id=user_id, recipe_id=recipe_id, other_cookbook_id=move.cookbook_id
    )
    if recipe.cookbook is None:
        raise ApiError(ErrorCode.INVALID_STATE, "Save this draft first.")
    if recipe.created_by != user_id:
        raise ApiError(ErrorCode.FORBIDDEN, "Only the person who added a recipe can move it. You can copy it instead.")
    destination = access.lock_cookbook_as_member(session, user_id=user_id, cookbook_id=move.cookbook_id)
    if destination is not recipe.cookbook:
        changes.mark_cookbook_changed(session, cookbook=recipe.cookbook)
        if not move.include_original_media:
            recipe.original_media = []
        new_revision = NewRevision(uuid4(), RevisionKind.MOVED, user_id, recipe.content)
        revisions.append_revision(session, recipe=recipe, cookbook=destination, new_revision=new_revision)
        activity.update_visibility(session, recipe_ids=[recipe.id])
    return Recipe.model_validate(recipe)


def copy_recipe(session: DatabaseSession, *, user_id: UUID, recipe_id: UUID, copy: RecipeCopy) -> Recipe:
    source = access.lock_recipe_as_member(
        session, user_id=user_id, recipe_id=recipe_id, other_cookbook_id=copy.cookbook_id
    )
    destination = access.lock_cookbook_as_member(session, user_id=user_id, cookbook_id=copy.cookbook_id)
    if replayed_recipe := recipes.find_replayed_recipe(session, user_id=user_id, recipe_id=copy.id):
        return replayed_recipe

    recipe = recipes.insert_recipe(
        session,
        recipe_id=copy.id,
        user_id=user_id,
        content=source.content,
        source_kind=source.source_kind,
        source_url=source.source_url,
    )
    if copy.include_original_media:
        recipe.original_media = source.original_media
    covers.copy_cover(session, source=source.cover, recipe=recipe)
    new_revision = NewRevision(uuid4(), RevisionKind.CREATED, user_id, source.content)
    revisions.append_revision(session, recipe=recipe, cookbook=destination, new_revision=new_revision)
    return Recipe.model_validate(recipe)
