"""Requests for covers. A worker produces every picture (jobs/covers.py). Covers never change the revision."""

from uuid import UUID, uuid4

from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from kinspoon import limits, models
from kinspoon.clock import get_current_time
from kinspoon.covers.dish_forms import list_dish_forms
from kinspoon.covers.recipe import CoverIngredient, CoverRecipe
from kinspoon.database import DatabaseSession
from kinspoon.enums import CoverKind, CoverState
from kinspoon.errors import ApiError, ErrorCode
from kinspoon.schemas.content import RecipeContent
from kinspoon.schemas.covers import Cover, CoverRegeneration, CoverStatus
from kinspoon.services import access, changes, leases, media


def is_known_dish_form(dish_form_id: str) -> bool:
    return any(dish_form.id == dish_form_id for dish_form in list_dish_forms())


def build_cover_recipe(content: RecipeContent) -> CoverRecipe:
    ingredients = [CoverIngredient(line.name, line.quantity, line.unit, line.note) for line in content.ingredients]
    return CoverRecipe(content.title, tuple(ingredients), tuple(step.text for step in content.steps))


def enqueue_cover_job(session: DatabaseSession, *, recipe_id: UUID, is_regeneration: bool = False) -> None:
    """Replace the recipe's unfinished job, so that a late picture cannot overwrite a newer one."""
    session.execute(
        update(models.CoverJob)
        .where(models.CoverJob.recipe_id == recipe_id, models.CoverJob.stale_at.is_not(None))
        .values(stale_at=None, lease_id=None)
    )
    job = models.CoverJob(id=uuid4(), recipe_id=recipe_id, is_regeneration=is_regeneration)
    session.add(job)
    leases.enqueue_job(session, job=job)


def start_cover(session: DatabaseSession, *, recipe: models.Recipe, is_regeneration: bool = False) -> None:
    recipe.cover.state = CoverState.GENERATING
    changes.mark_recipe_changed(session, recipe=recipe)
    enqueue_cover_job(session, recipe_id=recipe.id, is_regeneration=is_regeneration)


def start_painting(session: DatabaseSession, *, recipe: models.Recipe, is_regeneration: bool = False) -> None:
    recipe.cover.kind = CoverKind.GENERATED
    recipe.cover.photo_key = None
    start_cover(session, recipe=recipe, is_regeneration=is_regeneration)


def refresh_cover(session: DatabaseSession, *, recipe: models.Recipe, previous_content: RecipeContent) -> None:
    """Bring a generated cover up to date after a save. A photo stays."""
    cover = recipe.cover
    has_same_input = build_cover_recipe(recipe.content) == build_cover_recipe(previous_content)
    if cover.kind == CoverKind.PHOTO or (has_same_input and cover.state != CoverState.NONE):
        return
    if cover.state in (CoverState.NONE, CoverState.FAILED):
        start_painting(session, recipe=recipe)
    else:
        # Only the worker can tell whether the dish looks different, so the state stays as it is meanwhile.
        enqueue_cover_job(session, recipe_id=recipe.id)


def copy_cover(session: DatabaseSession, *, source: models.Cover, recipe: models.Recipe) -> None:
    for column in models.Cover.__table__.columns:
        if not column.primary_key:
            setattr(recipe.cover, column.name, getattr(source, column.name))
    # A ready painting can be waiting for a repaint after an edit. The worker keeps it if it is current.
    is_ready_painting = source.kind == CoverKind.GENERATED and source.state == CoverState.READY
    if is_ready_painting or source.state in (CoverState.NONE, CoverState.GENERATING):
        enqueue_cover_job(session, recipe_id=recipe.id)


def count_regenerations_left(session: Session, *, recipe_id: UUID) -> int:
    statement = select(func.count()).where(
        models.CoverJob.recipe_id == recipe_id,
        models.CoverJob.is_regeneration,
        models.CoverJob.created_at > get_current_time() - limits.COVER_REGENERATION_WINDOW,
    )
    return limits.MAX_COVER_REGENERATIONS - session.scalars(statement).one()


def build_cover_status(session: Session, *, recipe: models.Recipe) -> CoverStatus:
    regenerations_left = count_regenerations_left(session, recipe_id=recipe.id)
    return CoverStatus(cover=Cover.model_validate(recipe.cover), regenerations_left=regenerations_left)


def get_cover_status(session: Session, *, user_id: UUID, recipe_id: UUID) -> CoverStatus:
    return build_cover_status(session, recipe=access.get_readable_recipe(session, user_id=user_id, recipe_id=recipe_id))


def regenerate_cover(
    session: DatabaseSession, *, user_id: UUID, recipe_id: UUID, regeneration: CoverRegeneration
) -> CoverStatus:
    recipe = access.lock_recipe_as_member(session, user_id=user_id, recipe_id=recipe_id)
    if regeneration.dish_form is not None and not is_known_dish_form(regeneration.dish_form):
        raise ApiError(ErrorCode.INVALID_REQUEST, f"dish_form {regeneration.dish_form!r} is unknown.")
    if count_regenerations_left(session, recipe_id=recipe_id) <= 0:
        raise ApiError(ErrorCode.COVER_LIMIT_REACHED)
    if "dish_form" in regeneration.model_fields_set:
        recipe.cover.chosen_dish_form = regeneration.dish_form
    recipe.cover.seed += 1
    start_painting(session, recipe=recipe, is_regeneration=True)
    return build_cover_status(session, recipe=recipe)


def retry_cover(session: DatabaseSession, *, user_id: UUID, recipe_id: UUID) -> CoverStatus:
    recipe = access.lock_recipe_as_member(session, user_id=user_id, recipe_id=recipe_id)
    if recipe.cover.state in (CoverState.NONE, CoverState.FAILED):
        # The same seed would repeat a failure in the painting itself.
        recipe.cover.seed += 1
        start_cover(session, recipe=recipe)
    return build_cover_status(session, recipe=recipe)


def set_cover_photo(session: DatabaseSession, *, user_id: UUID, recipe_id: UUID, media_key: str) -> CoverStatus:
    recipe = access.lock_recipe_as_member(session, user_id=user_id, recipe_id=recipe_id)
    [photo] = media.get_own_uploads(session, user_id=user_id, keys=[media_key])
    if not photo.is_image:
        raise ApiError(ErrorCode.UNSUPPORTED_MEDIA, "Choose a photo for the cover.")
    recipe.cover.kind = CoverKind.PHOTO
    recipe.cover.photo_key = media_key
    start_cover(session, recipe=recipe)
    return build_cover_status(session, recipe=recipe)


def remove_cover_photo(session: DatabaseSession, *, user_id: UUID, recipe_id: UUID) -> CoverStatus:
    recipe = access.lock_recipe_as_member(session, user_id=user_id, recipe_id=recipe_id)
    if recipe.cover.kind == CoverKind.PHOTO:
        start_painting(session, recipe=recipe)
    return build_cover_status(session, recipe=recipe)
