import logging
from dataclasses import dataclass, replace
from io import BytesIO
from uuid import UUID

from PIL import Image

from kinspoon import models
from kinspoon.covers.encoding import encode_cover
from kinspoon.covers.planning import compute_recipe_fingerprint, plan_cover
from kinspoon.enums import CoverState
from kinspoon.jobs.context import WorkerContext
from kinspoon.services import access, changes, covers, leases, media

COVER_MEDIA_TYPE = "image/webp"

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class StoredCover:
    image_key: str
    thumbnail_key: str
    blurhash: str
    dish_form: str | None = None
    fingerprint: str | None = None


def run_cover_job(context: WorkerContext, job_id: UUID) -> None:
    with context.database.begin_transaction() as session:
        job = leases.claim_job(session, models.CoverJob, job_id=job_id)
        if job is None:
            return
        recipe = session.get_one(models.Recipe, job.recipe_id, options=access.RECIPE_LOAD_OPTIONS)
        photo = session.get(models.Media, recipe.cover.photo_key) if recipe.cover.photo_key else None

    try:
        leases.check_attempt_count(job)
        stored_cover = crop_photo(context, photo) if photo else paint_recipe(context, recipe)
    except Exception:
        logger.exception("cover job failed", extra={"job_id": job.id})
        store_failure(context, job)
    else:
        store_success(context, job, stored_cover)


def crop_photo(context: WorkerContext, photo: models.Media) -> StoredCover:
    with context.media_store.open_local_path(photo.key) as path, Image.open(path) as image:
        return save_cover_images(context, image, uploader_id=photo.uploader_id)


def paint_recipe(context: WorkerContext, recipe: models.Recipe) -> StoredCover | None:
    """Return a new painting, or None if the current one still shows the recipe."""
    cover = recipe.cover
    cover_recipe = covers.build_cover_recipe(recipe.content)
    fingerprint = compute_recipe_fingerprint(cover_recipe, cover.chosen_dish_form)
    if cover.state == CoverState.READY and cover.fingerprint == fingerprint:
        return None
    plan = plan_cover(cover_recipe, cover.chosen_dish_form)
    stored_cover = save_cover_images(context, context.render_cover(plan, cover.seed), uploader_id=None)
    return replace(stored_cover, dish_form=plan.dish_form, fingerprint=fingerprint)


def save_cover_images(context: WorkerContext, image: Image.Image, *, uploader_id: UUID | None) -> StoredCover:
    images = encode_cover(image)
    return StoredCover(
        image_key=save_file(context, images.image, uploader_id=uploader_id),
        thumbnail_key=save_file(context, images.thumbnail, uploader_id=uploader_id),
        blurhash=images.blurhash,
    )


def save_file(context: WorkerContext, data: bytes, *, uploader_id: UUID | None) -> str:
    with context.database.begin_transaction() as session:
        key = media.register_media(session, uploader_id=uploader_id, media_type=COVER_MEDIA_TYPE, size_bytes=len(data))
    context.media_store.save_file(key, BytesIO(data))
    return key


def store_success(context: WorkerContext, claimed_job: models.CoverJob, stored_cover: StoredCover | None) -> None:
    with context.database.begin_transaction() as session:
        recipe = access.lock_recipe(session, recipe_id=claimed_job.recipe_id)
        job = leases.finish_job(session, claimed_job=claimed_job)
        if recipe is None or job is None or stored_cover is None:
            return
        recipe.cover.state = CoverState.READY
        recipe.cover.image_key = stored_cover.image_key
        recipe.cover.thumbnail_key = stored_cover.thumbnail_key
        recipe.cover.blurhash = stored_cover.blurhash
        recipe.cover.dish_form = stored_cover.dish_form
        recipe.cover.fingerprint = stored_cover.fingerprint
        changes.mark_recipe_changed(session, recipe=recipe)


def store_failure(context: WorkerContext, claimed_job: models.CoverJob) -> None:
    with context.database.begin_transaction() as session:
        recipe = access.lock_recipe(session, recipe_id=claimed_job.recipe_id)
        job = leases.finish_job(session, claimed_job=claimed_job)
        if recipe is None or job is None:
            return
        # A failed run does not count as a regeneration.
        session.delete(job)
        recipe.cover.state = CoverState.FAILED
        changes.mark_recipe_changed(session, recipe=recipe)
