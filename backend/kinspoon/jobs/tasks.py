"""Registration of the jobs as Celery tasks, and their schedule."""

from uuid import UUID

from celery import Celery
from celery.schedules import crontab

from kinspoon.adapters.job_queue import QueueName, TaskName, create_celery_app
from kinspoon.clock import get_current_time
from kinspoon.jobs import capture, covers, maintenance
from kinspoon.jobs.context import WorkerContext
from kinspoon.settings import Settings

RECOVERY_INTERVAL_SECONDS = 10
HOURLY = crontab(minute=0)


def create_worker_app(settings: Settings, context: WorkerContext) -> Celery:
    app = create_celery_app(settings)

    @app.task(name=TaskName.RUN_CAPTURE_JOB.value)
    def run_capture_job(job_id: str) -> None:
        capture.run_capture_job(context, UUID(job_id))

    @app.task(name=TaskName.RUN_COVER_JOB.value)
    def run_cover_job(job_id: str) -> None:
        covers.run_cover_job(context, UUID(job_id))

    @app.task(name=TaskName.RECOVER_STALE_JOBS.value)
    def recover_stale_jobs() -> None:
        maintenance.recover_stale_jobs(context)

    @app.task(name=TaskName.PURGE_EXPIRED_DATA.value)
    def purge_expired_data() -> None:
        maintenance.purge_expired_data(context, get_current_time())

    app.add_periodic_task(RECOVERY_INTERVAL_SECONDS, recover_stale_jobs.s())
    app.add_periodic_task(HOURLY, purge_expired_data.s(), queue=QueueName.MEDIA.value)
    return app
