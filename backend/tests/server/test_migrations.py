from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from dev.databases import create_alembic_config, create_temporary_database
from kinspoon import models
from kinspoon.database import create_database_engine


def test_migrations_from_an_empty_database_match_the_models(engine):
    with engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), models.Base.metadata) == []


def test_downgrade_removes_every_table():
    with create_temporary_database("kinspoon_test") as settings:
        command.downgrade(create_alembic_config(settings), "base")

        engine = create_database_engine(settings.database_url)
        table_names = inspect(engine).get_table_names()
        engine.dispose()

    assert table_names == ["alembic_version"]
