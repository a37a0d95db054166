"""The API on a real PostgreSQL database and Redis, with stand-ins for extraction, painting and media storage."""

from contextlib import ExitStack
from dataclasses import replace
from datetime import timedelta

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import func, select, update

from dev.api_client import ApiClient
from dev.databases import create_temporary_database
from dev.inbox import SmtpInbox
from dev.main import create_context
from dev.routes import LoginRequest, start_test_session
from dev.stand_ins import FixedExtractor, MemoryMediaStore, render_fixed_cover
from kinspoon import models
from kinspoon.adapters.notifier import ChangeNotifier
from kinspoon.api import create_api
from kinspoon.clock import get_current_time
from kinspoon.database import Database, create_database_engine
from kinspoon.jobs.context import WorkerContext
from kinspoon.jobs.maintenance import purge_expired_data, recover_stale_jobs
from tests.server.support import (
    MemoryJobQueue,
    build_content,
    buy_premium,
    capture_files,
    encode_image,
    get_draft,
    save_draft,
)


@pytest.fixture(scope="session")
def settings():
    with create_temporary_database("kinspoon_test") as settings:
        yield settings


@pytest.fixture(scope="session")
def engine(settings):
    engine = create_database_engine(settings.database_url)
    yield engine
    engine.dispose()


@pytest.fixture(scope="session")
def inbox():
    inbox = SmtpInbox()
    inbox.start_server()
    yield inbox
    inbox.stop_server()


@pytest.fixture(scope="session")
def shared_http_client(settings, inbox):
    with TestClient(create_api(create_context(settings, inbox))) as http_client:
        yield http_client


@pytest.fixture
def job_queue():
    return MemoryJobQueue()


@pytest.fixture
def media_store():
    return MemoryMediaStore()


@pytest.fixture
def extractor():
    return FixedExtractor()


@pytest.fixture
def database(settings, engine, job_queue):
    with engine.begin() as connection:
        for table in reversed(models.Base.metadata.sorted_tables):
            connection.execute(table.delete())
    return Database(engine, ChangeNotifier(settings), job_queue)


@pytest.fixture
def context(shared_http_client, database, media_store):
    return replace(shared_http_client.app.state.context, database=database, media_store=media_store)


@pytest.fixture
def http_client(shared_http_client, context):
    shared_http_client.app.state.context = context
    return shared_http_client


@pytest.fixture
def start_api(context):
    """Start another instance of the API on the same database, with some fields of its context replaced."""
    with ExitStack() as stack:
        yield lambda **fields: stack.enter_context(TestClient(create_api(replace(context, **fields))))


@pytest.fixture
def worker_context(database, media_store, extractor):
    return WorkerContext(database, media_store, extractor, render_fixed_cover)


@pytest.fixture
def run_jobs(job_queue, worker_context):
    return lambda **fields: job_queue.run_jobs(replace(worker_context, **fields))


@pytest.fixture
def backdate_column(engine):
    """Move a timestamp column of every row into the past."""

    def subtract_duration(column, duration):
        with engine.begin() as connection:
            connection.execute(update(column.class_).values({column: column - duration}))

    return subtract_duration


@pytest.fixture
def count_rows(engine):
    def count_model_rows(model):
        with engine.connect() as connection:
            return connection.scalar(select(func.count()).select_from(model))

    return count_model_rows


@pytest.fixture
def recover_jobs(worker_context, backdate_column):
    """Run the recovery task as if every lease had expired."""

    def expire_and_recover_jobs():
        backdate_column(models.CaptureJob.stale_at, timedelta(hours=1))
        backdate_column(models.CoverJob.stale_at, timedelta(hours=1))
        recover_stale_jobs(worker_context)

    return expire_and_recover_jobs


@pytest.fixture
def purge_data(worker_context):
    """Run the purge task as if elapsed_days had passed."""
    return lambda elapsed_days=0: purge_expired_data(worker_context, get_current_time() + timedelta(days=elapsed_days))


@pytest.fixture
def create_user(http_client, context):
    def start_session(name):
        login = LoginRequest(email=f"{name}@example.com", display_name=name)
        return ApiClient(http_client, start_test_session(login, context).model_dump(mode="json"))

    return start_session


@pytest.fixture
def owner(create_user):
    return create_user("Anna")


@pytest.fixture
def subscriber(owner):
    """The owner, with Kinspoon Plus."""
    buy_premium(owner)
    return owner


@pytest.fixture
def cookbook_id(owner):
    return owner.create_cookbook("Moretti Family")


@pytest.fixture
def create_member(create_user, owner, cookbook_id):
    def join_cookbook(name):
        user = create_user(name)
        user.accept_invite(owner.create_invite(cookbook_id))
        return user

    return join_cookbook


@pytest.fixture
def member(create_member):
    return create_member("Julia")


@pytest.fixture
def stranger(create_user):
    return create_user("Sam")


@pytest.fixture
def recipe(member, cookbook_id):
    """A recipe that member added to the Family Cookbook."""
    return member.create_recipe(cookbook_id, build_content())


@pytest.fixture
def photographed_recipe(member, cookbook_id, run_jobs):
    """A recipe with one original image, which member captured into the Family Cookbook."""
    job = capture_files(member, "photo", [encode_image()])
    run_jobs()
    return save_draft(member, get_draft(member, job), cookbook_id)
