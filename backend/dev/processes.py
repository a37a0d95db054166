"""The child processes of a development server."""

import os
import socket
import sys
from collections.abc import Iterator
from contextlib import contextmanager, suppress

import psutil

from dev.settings import BACKEND_DIRECTORY
from kinspoon.adapters.job_queue import QueueName
from kinspoon.settings import Settings

LOOPBACK_ADDRESS = "127.0.0.1"
SHUTDOWN_TIMEOUT_SECONDS = 5
CONCURRENCY_BY_QUEUE = {QueueName.FAST: 2, QueueName.MEDIA: 1}


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_ADDRESS, 0)) as server:
        return int(server.getsockname()[1])


def is_port_open(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex((LOOPBACK_ADDRESS, port)) == 0


def build_api_command(port: int, host: str = LOOPBACK_ADDRESS) -> list[str]:
    options = [f"--host={host}", f"--port={port}", "--log-level=warning", "--timeout-graceful-shutdown=1"]
    return ["uvicorn", "--factory", "dev.main:create_app", *options]


def build_worker_command(queue_name: QueueName, app: str = "dev.worker") -> list[str]:
    options = [f"--queues={queue_name}", f"--concurrency={CONCURRENCY_BY_QUEUE[queue_name]}"]
    return ["celery", f"--app={app}", "--quiet", "worker", *options, "--without-gossip", "--without-mingle"]


def stop_processes(processes: list[psutil.Popen]) -> None:
    """Ask the processes to stop, then kill those that remain, with their descendants."""
    running_processes = [process for process in processes if process.poll() is None]
    descendants = [child for process in running_processes for child in process.children(recursive=True)]
    for process in running_processes:
        process.terminate()
    _, remaining_processes = psutil.wait_procs([*running_processes, *descendants], SHUTDOWN_TIMEOUT_SECONDS)
    for remaining_process in remaining_processes:
        with suppress(psutil.NoSuchProcess):
            remaining_process.kill()


@contextmanager
def run_processes(
    settings: Settings, commands: list[list[str]], stdout: int | None = None
) -> Iterator[list[psutil.Popen]]:
    """Run each command as a Python module until the block ends."""
    environment = {
        **os.environ,
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        # macOS otherwise aborts a forked worker process that uses OpenCV.
        "OBJC_DISABLE_INITIALIZE_FORK_SAFETY": "YES",
    }
    processes = [
        psutil.Popen([sys.executable, "-m", *command], cwd=BACKEND_DIRECTORY, env=environment, stdout=stdout)
        for command in commands
    ]
    try:
        yield processes
    finally:
        stop_processes(processes)
