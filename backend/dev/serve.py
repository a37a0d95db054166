"""Run the development server: the API with its SMTP inbox, a worker for each queue and the scheduler."""

import argparse
import signal
import sys
import threading
from tempfile import TemporaryDirectory

from dev import databases
from dev.processes import build_api_command, build_worker_command, run_processes
from dev.sample_data.loader import load_sample_data
from dev.settings import load_settings
from kinspoon.adapters.job_queue import QueueName
from kinspoon.adapters.media_store import DirectoryMediaStore
from kinspoon.database import connect_database
from kinspoon.settings import Settings

POLL_INTERVAL_SECONDS = 0.5


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--host", default="0.0.0.0", help="default: all interfaces, so that a phone can connect")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--no-sample-data", action="store_true", help="do not load the sample family")
    parser.add_argument("--reset", action="store_true", help="first drop the database, its media and its Redis keys")
    parser.add_argument("--reload", action="store_true", help="restart the API when a source file changes")
    return parser.parse_args()


def run_until_stopped(settings: Settings, commands: list[list[str]]) -> None:
    """Run commands until SIGINT or SIGTERM arrives or one of them exits."""
    stop_request = threading.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: stop_request.set())
    with run_processes(settings, commands) as processes:
        while not stop_request.wait(POLL_INTERVAL_SECONDS):
            for command, process in zip(commands, processes, strict=True):
                if process.poll() is not None:
                    sys.exit(f"{command[0]} exited with status {process.returncode}.")


def main() -> None:
    arguments = parse_arguments()
    settings = load_settings()
    databases.exit_if_unreachable(settings)
    if arguments.reset:
        databases.drop_database(settings)
    databases.prepare_database(settings)
    if not arguments.no_sample_data:
        load_sample_data(connect_database(settings), DirectoryMediaStore(settings.media_directory))

    api_command = build_api_command(arguments.port, arguments.host)
    if arguments.reload:
        api_command += ["--reload", "--reload-dir=kinspoon", "--reload-dir=dev"]
    print(f"Kinspoon API: http://localhost:{arguments.port}", flush=True)
    with TemporaryDirectory() as schedule_directory:
        scheduler_options = ["--beat", f"--schedule={schedule_directory}/schedule"]
        fast_worker_command = build_worker_command(QueueName.FAST) + scheduler_options
        run_until_stopped(settings, [api_command, fast_worker_command, build_worker_command(QueueName.MEDIA)])


if __name__ == "__main__":
    main()
