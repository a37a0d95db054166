"""Transactions, and the side effects that wait for their commit."""

from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import Engine, create_engine, make_url, select
from sqlalchemy.orm import Session

from kinspoon.adapters.job_queue import CeleryJobQueue, JobMessage, JobQueue
from kinspoon.adapters.notifier import ChangeNotifier
from kinspoon.settings import Settings

POOL_SIZE = 15
CONNECT_TIMEOUT_SECONDS = 5


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, "options": "-c timezone=UTC"},
        hide_parameters=True,
        pool_pre_ping=True,
        pool_size=POOL_SIZE,
        max_overflow=0,
    )


class DatabaseSession(Session):
    """A session that collects the notifications and job messages to send once it has committed."""

    def __init__(self, engine: Engine) -> None:
        super().__init__(engine, expire_on_commit=False)
        self.user_ids_to_notify: set[UUID] = set()
        self.messages_to_publish: list[JobMessage] = []

    def notify_after_commit(self, user_ids: Iterable[UUID]) -> None:
        self.user_ids_to_notify.update(user_ids)

    def publish_after_commit(self, message: JobMessage) -> None:
        self.messages_to_publish.append(message)


class Database:
    def __init__(self, engine: Engine, notifier: ChangeNotifier, job_queue: JobQueue) -> None:
        self.engine = engine
        self._snapshot_engine = engine.execution_options(isolation_level="REPEATABLE READ")
        self.notifier = notifier
        self._job_queue = job_queue

    @contextmanager
    def begin_transaction(self) -> Iterator[DatabaseSession]:
        """Commit when the block ends, or roll back if it raises."""
        with DatabaseSession(self.engine) as session, session.begin():
            yield session
        self.notifier.notify_users(session.user_ids_to_notify)
        for message in session.messages_to_publish:
            self._job_queue.publish_message(message)

    @contextmanager
    def begin_snapshot(self) -> Iterator[DatabaseSession]:
        """Begin a transaction for reading, in which every statement sees the same state."""
        with DatabaseSession(self._snapshot_engine) as session, session.begin():
            yield session

    def check_connection(self) -> None:
        with self.engine.connect() as connection:
            connection.execute(select(1))


def connect_database(settings: Settings) -> Database:
    """Return a Database whose connections to PostgreSQL and Redis open on first use."""
    return Database(create_database_engine(settings.database_url), ChangeNotifier(settings), CeleryJobQueue(settings))
