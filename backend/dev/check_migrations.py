"""Migrate an empty temporary database and fail if the result differs from the models."""

from alembic import command

from dev.databases import create_alembic_config, create_temporary_database


def main() -> None:
    with create_temporary_database("kinspoon_check") as settings:
        command.check(create_alembic_config(settings))


if __name__ == "__main__":
    main()
