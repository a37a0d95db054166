"""Publication of job messages to Celery. A message holds only a job's id; PostgreSQL holds its state."""

import logging
from dataclasses import dataclass
from enum import StrEnum, auto
from typing import Protocol
from uuid import UUID

from celery import Celery
from kombu.exceptions import OperationalError

from kinspoon.adapters.redis_options import REDIS_TIMEOUT_OPTIONS
from kinspoon.settings import Settings

# Must exceed every task's time limit, or Redis would deliver a running task again.
VISIBILITY_TIMEOUT_SECONDS = 3600
# The time between a task's soft time limit, which raises in it, and its hard limit, which kills its process.
HARD_TIME_LIMIT_MARGIN_SECONDS = 10

logger = logging.getLogger(__name__)


class TaskName(StrEnum):
    RUN_CAPTURE_JOB = auto()
    RUN_COVER_JOB = auto()
    RECOVER_STALE_JOBS = auto()
    PURGE_EXPIRED_DATA = auto()


class QueueName(StrEnum):
    FAST = auto()
    MEDIA = auto()


# With Redis, 0 is the highest priority and the default. A user waits for a draft, so covers yield to captures.
PRIORITY_BY_TASK_NAME = {TaskName.RUN_COVER_JOB: 6}


@dataclass(frozen=True)
class JobMessage:
    task_name: TaskName
    job_id: UUID
    queue_name: QueueName
    time_limit_seconds: int


class JobQueue(Protocol):
    def publish_message(self, message: JobMessage) -> None: ...


def create_celery_app(settings: Settings) -> Celery:
    app = Celery("kinspoon", broker=settings.redis_url, set_as_current=False)
    app.conf.update(
        broker_connection_max_retries=None,
        broker_connection_retry_on_startup=True,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:",
            "visibility_timeout": VISIBILITY_TIMEOUT_SECONDS,
        },
        task_acks_late=True,
        task_default_queue=QueueName.FAST.value,
        task_ignore_result=True,
        worker_enable_remote_control=False,
        worker_prefetch_multiplier=1,
    )
    return app


class CeleryJobQueue:
    def __init__(self, settings: Settings) -> None:
        self._app = create_celery_app(settings)
        self._app.conf.broker_transport_options.update(REDIS_TIMEOUT_OPTIONS, max_retries=0)

    def publish_message(self, message: JobMessage) -> None:
        try:
            self._app.send_task(
                message.task_name.value,
                args=(str(message.job_id),),
                queue=message.queue_name.value,
                priority=PRIORITY_BY_TASK_NAME.get(message.task_name, 0),
                soft_time_limit=message.time_limit_seconds,
                time_limit=message.time_limit_seconds + HARD_TIME_LIMIT_MARGIN_SECONDS,
                retry=False,
            )
        except OperationalError:
            logger.warning("Redis unavailable; job left for republication", extra={"job_id": message.job_id})
