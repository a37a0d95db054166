"""Failures of real processes: a Celery worker, a Redis server that the test starts, and PostgreSQL connections."""

import subprocess
from concurrent.futures import ThreadPoolExecutor

import pytest

from dev.api_client import build_creation
from dev.databases import connect_to_server, get_database_name
from dev.polling import wait_until
from dev.processes import build_worker_command, find_free_port, is_port_open, run_processes
from kinspoon import models
from kinspoon.adapters.job_queue import QueueName
from kinspoon.adapters.rate_limiter import RateLimiter
from kinspoon.database import connect_database
from kinspoon.services import leases
from tests.server.support import SYNC_MESSAGE, build_content, connect_user, get_error, get_values

WORKER_COMMAND = build_worker_command(QueueName.FAST, app="tests.server.stand_in_worker")
SINGLE_PROCESS_WORKER_COMMAND = [*WORKER_COMMAND, "--pool=solo"]


class RedisServer:
    def __init__(self):
        self.port = find_free_port()

    def start_process(self):
        command = ["redis-server", "--bind", "127.0.0.1", "--port", str(self.port), "--save", ""]
        self.process = subprocess.Popen(command, stdout=subprocess.DEVNULL)
        wait_until(lambda: is_port_open(self.port))

    def kill_process(self):
        self.process.kill()
        self.process.wait()


@pytest.fixture
def redis_server():
    server = RedisServer()
    server.start_process()
    yield server
    server.kill_process()


@pytest.fixture
def private_settings(settings, redis_server):
    return settings.model_copy(update={"redis_url": f"redis://127.0.0.1:{redis_server.port}"})


@pytest.fixture
def database(database, private_settings):
    """The emptied test database, connected to Celery and to the test's own Redis server."""
    connected_database = connect_database(private_settings)
    yield connected_database
    connected_database.engine.dispose()


@pytest.fixture
def http_client(start_api, private_settings):
    return start_api(settings=private_settings, rate_limiter=RateLimiter(private_settings))


def drop_connections(settings):
    with connect_to_server(settings) as connection:
        statement = "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = %s AND usename = user"
        connection.execute(statement, [get_database_name(settings)])


def test_job_of_a_killed_worker_finishes_with_one_draft(owner, private_settings, tmp_path, recover_jobs, count_rows):
    blocking_file = tmp_path / "block"
    blocking_file.touch()
    job = owner.create_capture_job("manual", text=str(blocking_file))
    with run_processes(private_settings, [SINGLE_PROCESS_WORKER_COMMAND]) as [worker]:
        owner.wait_for_job_status(job["id"], "extracting")
        worker.kill()
    blocking_file.unlink()

    recover_jobs()
    with run_processes(private_settings, [WORKER_COMMAND]):
        owner.wait_for_job_status(job["id"], "done")

    assert count_rows(models.Recipe) == 1


def test_job_that_exceeds_its_time_limit_fails(owner, private_settings, tmp_path, monkeypatch, count_rows):
    monkeypatch.setattr(leases, "FAST_TIME_LIMIT_SECONDS", 5)
    job = owner.create_capture_job("manual", text=str(tmp_path))

    with run_processes(private_settings, [WORKER_COMMAND]):
        wait_until(lambda: owner.get_capture_job(job["id"])["status"] == "failed", timeout_seconds=60)

    assert count_rows(models.Recipe) == 0


def test_job_submitted_while_redis_is_down_runs_when_it_returns(
    owner, private_settings, redis_server, tmp_path, backdate_column
):
    worker_with_scheduler_command = [*WORKER_COMMAND, "--beat", f"--schedule={tmp_path / 'schedule'}"]
    with run_processes(private_settings, [worker_with_scheduler_command]):
        # A finished job shows that the worker was connected before the outage.
        owner.wait_for_job_status(owner.create_capture_job("manual", text="Waffles")["id"], "done")
        redis_server.kill_process()
        job = owner.create_capture_job("manual", text="Pancakes")
        backdate_column(models.CaptureJob.stale_at, leases.REPUBLICATION_DELAY)

        redis_server.start_process()

        owner.wait_for_job_status(job["id"], "done")

    assert job["status"] == "queued"


def test_reads_and_saves_work_while_redis_is_down(owner, member, recipe, redis_server):
    redis_server.kill_process()

    saved = member.save_recipe(recipe, title="New")

    assert owner.get_sync_page()["recipes"] == [saved]


def test_rate_limits_hold_while_redis_is_down(http_client, redis_server):
    redis_server.kill_process()

    responses = [http_client.post("/auth/code/request", json={"email": "rosa@example.com"}) for _ in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]


def test_socket_is_told_to_sync_when_redis_returns(http_client, owner, redis_server):
    redis_server.kill_process()
    with connect_user(http_client, owner) as websocket:
        redis_server.start_process()

        assert websocket.receive_json() == SYNC_MESSAGE


def test_health_is_degraded_while_redis_is_down(http_client, redis_server):
    redis_server.kill_process()

    assert http_client.get("/health").json() == {"status": "degraded"}


def test_health_fails_while_postgresql_is_unreachable(start_api, settings):
    database_url = f"postgresql://127.0.0.1:{find_free_port()}/kinspoon"
    http_client = start_api(database=connect_database(settings.model_copy(update={"database_url": database_url})))

    assert get_error(http_client.get("/health")) == (503, "service_unavailable")


def test_every_acknowledged_save_survives_dropped_connections(owner, cookbook_id, settings):
    bodies = [build_creation(cookbook_id, build_content()) for _ in range(40)]

    with ThreadPoolExecutor(2) as executor:
        futures = [executor.submit(owner.send_request, "POST", "/recipes", body) for body in bodies]
        for future in futures[5:30:10]:
            future.result()
            drop_connections(settings)
        responses = [future.result() for future in futures]

    acknowledged_ids = {response.json()["id"] for response in responses if response.is_success}
    assert {response.status_code for response in responses} - {503} == {200}
    assert acknowledged_ids <= set(get_values(owner.get_sync_page()["recipes"], "id"))
