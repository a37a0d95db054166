"""Runs Alembic against DATABASE_URL, or against the database_url attribute that a caller sets on the config."""

import os

from alembic import context
from alembic.autogenerate.api import AutogenContext

from kinspoon.database import create_database_engine
from kinspoon.models import Base
from kinspoon.models.base import ValidatedJson


def render_item(item_type: str, item: object, autogen_context: AutogenContext) -> str | bool:
    """Render ValidatedJson as plain JSONB, so that migrations do not import application code."""
    if item_type == "type" and isinstance(item, ValidatedJson):
        autogen_context.imports.add("from sqlalchemy.dialects import postgresql")
        return "postgresql.JSONB()"
    return False


engine = create_database_engine(context.config.attributes.get("database_url") or os.environ["DATABASE_URL"])
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
