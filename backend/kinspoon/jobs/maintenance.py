"""The periodic tasks."""

from datetime import datetime
from uuid import UUID

from kinspoon import models
from kinspoon.jobs.context import WorkerContext
from kinspoon.services import account_deletion, capture, leases, retention


def recover_stale_jobs(context: WorkerContext) -> None:
    """Publish again each job whose message was lost or whose worker died."""
    with context.database.begin_transaction() as session:
        for capture_job in leases.lock_stale_jobs(session, models.CaptureJob):
            capture.enqueue_job(session, job=capture_job)
        for cover_job in leases.lock_stale_jobs(session, models.CoverJob):
            leases.enqueue_job(session, job=cover_job)


def purge_account(context: WorkerContext, user_id: UUID) -> None:
    with context.database.begin_transaction() as session:
        account_deletion.purge_private_data(session, user_id=user_id)
        recipe_ids = account_deletion.list_recipes_with_uploads(session, user_id=user_id)
    # One transaction a recipe, so that the purge never holds the locks of two cookbooks.
    for recipe_id in recipe_ids:
        with context.database.begin_transaction() as session:
            account_deletion.detach_uploads(session, user_id=user_id, recipe_id=recipe_id)
    with context.database.begin_transaction() as session:
        account_deletion.finish_purge(session, context.media_store, user_id=user_id)


def purge_expired_data(context: WorkerContext, now: datetime) -> None:
    with context.database.begin_transaction() as session:
        retention.purge_expired_rows(session, now=now)
        user_ids = account_deletion.list_accounts_to_purge(session)
    for user_id in user_ids:
        purge_account(context, user_id)
    with context.database.begin_transaction() as session:
        retention.purge_unreferenced_media(session, context.media_store, now=now)
