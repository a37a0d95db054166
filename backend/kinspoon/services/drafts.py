"""Storing the result of a capture job as a draft."""

from uuid import uuid4

from kinspoon import limits, models
from kinspoon.database import DatabaseSession
from kinspoon.enums import CaptureStatus, CoverKind, SourceKind
from kinspoon.extraction.draft import Draft
from kinspoon.services import access, covers, draft_conversion, media, recipes

EMPTY_DRAFT = Draft(title="", base_servings=4, servings_need_review=True)


def store_draft(session: DatabaseSession, *, job: models.CaptureJob, draft: Draft) -> models.Recipe:
    content, review = draft_conversion.convert_draft(draft, target_cookbook_id=job.cookbook_id)
    target = access.lock_recipe(session, recipe_id=job.target_draft_id) if job.target_draft_id else None
    if target is not None and target.review is not None:
        target.content, target.review = draft_conversion.merge_drafts(
            (target.content, target.review), (content, review)
        )
        return target

    # If the target was saved while the job ran, the result becomes a draft of its own and is not lost.
    job.target_draft_id = None
    recipe = recipes.insert_recipe(
        session,
        recipe_id=uuid4(),
        user_id=job.user_id,
        content=content,
        source_kind=job.kind,
        source_url=job.source_url,
    )
    recipe.review = review
    return recipe


def complete_job(session: DatabaseSession, *, job: models.CaptureJob, draft: Draft) -> None:
    """Finish a locked job with draft. Its images or recording pass to the recipe; a video is released."""
    recipe = store_draft(session, job=job, draft=draft)
    if job.kind != SourceKind.VIDEO:
        files = media.get_own_uploads(session, user_id=job.user_id, keys=job.media_keys)
        recipe.original_media = [*recipe.original_media, *files][: limits.MAX_ORIGINAL_MEDIA_COUNT]
    if (draft.ingredients or draft.steps) and recipe.cover.kind == CoverKind.GENERATED:
        covers.start_painting(session, recipe=recipe)
    job.status = CaptureStatus.DONE
    job.error = None
    job.media_keys = []
    job.result_recipe = recipe
    session.notify_after_commit([job.user_id])
    session.flush()
