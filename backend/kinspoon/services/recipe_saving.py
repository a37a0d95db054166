"""Creating and saving recipes. The app's outbox replays these calls, so both are idempotent."""

from uuid import UUID

from sqlalchemy import delete, select

from kinspoon import models
from kinspoon.clock import get_current_time
from kinspoon.database import DatabaseSession
from kinspoon.enums import RevisionKind, SourceKind
from kinspoon.errors import ApiError, ErrorCode
from kinspoon.schemas.recipes import Recipe, RecipeCreation, RecipeSave
from kinspoon.services import access, changes, covers, history, recipes, revisions
from kinspoon.services.revisions import NewRevision

MAX_EQUIVALENT_REVISION_COUNT = 50


class RevisionConflictError(ApiError):
    def __init__(self, recipe: Recipe) -> None:
        super().__init__(ErrorCode.REVISION_CONFLICT)
        self.recipe = recipe


def create_recipe(session: DatabaseSession, *, user_id: UUID, creation: RecipeCreation) -> Recipe:
    # The lock serializes simultaneous replays. Membership is checked later, because a recipe can outlive its cookbook.
    access.lock_cookbooks(session, cookbook_ids=[creation.cookbook_id])
    if replayed_recipe := recipes.find_replayed_recipe(session, user_id=user_id, recipe_id=creation.id):
        return replayed_recipe
    cookbook = access.lock_cookbook_as_member(session, user_id=user_id, cookbook_id=creation.cookbook_id)
    if session.get(models.Revision, creation.revision_id) is not None:
        raise create_revision_id_error(creation.revision_id)

    recipe = recipes.insert_recipe(
        session, recipe_id=creation.id, user_id=user_id, content=creation.content, source_kind=SourceKind.MANUAL
    )
    new_revision = NewRevision(creation.revision_id, RevisionKind.CREATED, user_id, creation.content, creation.reason)
    revisions.append_revision(session, recipe=recipe, cookbook=cookbook, new_revision=new_revision)
    covers.start_painting(session, recipe=recipe)
    return Recipe.model_validate(recipe)


def save_recipe(session: DatabaseSession, *, user_id: UUID, recipe_id: UUID, save: RecipeSave) -> Recipe:
    recipe = access.lock_recipe_as_member(
        session, user_id=user_id, recipe_id=recipe_id, other_cookbook_id=save.cookbook_id, include_deleted=True
    )
    if is_replay(session, recipe=recipe, revision_id=save.revision_id):
        return recipes.acknowledge_replay(session, recipe=recipe)
    if recipe.deleted_at is not None:
        raise ApiError(ErrorCode.NOT_FOUND)
    if not is_base_current(recipe, save):
        raise RevisionConflictError(Recipe.model_validate(recipe))

    previous_content = recipe.content
    if save.original_media_keys is not None:
        retain_original_media(session, recipe=recipe, media_keys=save.original_media_keys)
    if recipe.cookbook is None:
        save_draft(session, user_id=user_id, draft=recipe, save=save)
    elif save.content == recipe.content:
        equivalent_ids = [*recipe.equivalent_revision_ids, save.revision_id]
        recipe.equivalent_revision_ids = equivalent_ids[-MAX_EQUIVALENT_REVISION_COUNT:]
    else:
        new_revision = describe_edit(session, user_id=user_id, recipe_id=recipe_id, save=save)
        revisions.append_revision(session, recipe=recipe, cookbook=recipe.cookbook, new_revision=new_revision)
    covers.refresh_cover(session, recipe=recipe, previous_content=previous_content)
    return Recipe.model_validate(recipe)


def create_revision_id_error(revision_id: UUID) -> ApiError:
    return ApiError(ErrorCode.INVALID_REQUEST, f"revision_id {revision_id} belongs to another recipe.")


def is_replay(session: DatabaseSession, *, recipe: models.Recipe, revision_id: UUID) -> bool:
    owning_recipe_id = session.scalar(select(models.Revision.recipe_id).where(models.Revision.id == revision_id))
    if owning_recipe_id not in (None, recipe.id):
        raise create_revision_id_error(revision_id)
    return owning_recipe_id is not None or revision_id in recipe.equivalent_revision_ids


def is_base_current(recipe: models.Recipe, save: RecipeSave) -> bool:
    """Compare ids as well as numbers, because two members' offline edits can each assume the same next number."""
    current_ids = [recipe.current_revision_id, *recipe.equivalent_revision_ids]
    return save.current_revision >= recipe.current_revision and save.current_revision_id in current_ids


def retain_original_media(session: DatabaseSession, *, recipe: models.Recipe, media_keys: list[str]) -> None:
    retained_media = [media for media in recipe.original_media if media.key in media_keys]
    if retained_media != recipe.original_media:
        recipe.original_media = retained_media
        changes.mark_recipe_changed(session, recipe=recipe)


def save_draft(session: DatabaseSession, *, user_id: UUID, draft: models.Recipe, save: RecipeSave) -> None:
    if save.cookbook_id is None:
        raise ApiError(ErrorCode.INVALID_REQUEST, "cookbook_id is required for the first save of a draft.")
    cookbook = access.lock_cookbook_as_member(session, user_id=user_id, cookbook_id=save.cookbook_id)
    session.execute(delete(models.CaptureJob).filter_by(result_recipe_id=draft.id))
    draft.review = None
    draft.created_at = get_current_time()
    new_revision = NewRevision(save.revision_id, RevisionKind.CREATED, user_id, save.content, save.reason)
    revisions.append_revision(session, recipe=draft, cookbook=cookbook, new_revision=new_revision)


def describe_edit(session: DatabaseSession, *, user_id: UUID, recipe_id: UUID, save: RecipeSave) -> NewRevision:
    """A save counts as a restore only if its content equals that of the readable revision that it names."""
    if save.restored_from_revision is not None:
        source = history.find_revision(
            session, user_id=user_id, recipe_id=recipe_id, number=save.restored_from_revision
        )
        if source is not None and source.snapshot == save.content:
            kind = RevisionKind.RESTORED
            return NewRevision(save.revision_id, kind, user_id, save.content, save.reason, source.number)
    return NewRevision(save.revision_id, RevisionKind.EDITED, user_id, save.content, save.reason)
