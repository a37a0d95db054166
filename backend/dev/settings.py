"""Settings for development, tests and benchmarks."""

import os
from pathlib import Path

from pydantic import SecretStr
from sqlalchemy import make_url

from kinspoon.settings import Settings

BACKEND_DIRECTORY = Path(__file__).parents[1]
DEFAULT_DATABASE_URL = "postgresql://localhost/kinspoon_dev"
DEFAULT_REDIS_URL = "redis://localhost:6379"
SECRET_KEY = "insecure-key-for-development-and-tests-only"


def load_settings(database_name: str | None = None) -> Settings:
    """Return settings for DATABASE_URL, or for database_name on the same server.

    Each database has Redis keys and a media directory of its own, so several servers can run side by side.
    """
    database_url = make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)).set(database=database_name)
    return Settings(
        database_url=database_url.render_as_string(hide_password=False),
        redis_url=os.environ.get("REDIS_URL", DEFAULT_REDIS_URL),
        redis_key_prefix=str(database_url.database),
        secret_key=SecretStr(SECRET_KEY),
        media_directory=BACKEND_DIRECTORY / "var" / str(database_url.database),
    )
