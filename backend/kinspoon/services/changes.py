"""Makes a change visible to sync. The caller holds the cookbook's lock."""

from kinspoon import models
from kinspoon.database import DatabaseSession


def mark_cookbook_changed(session: DatabaseSession, *, cookbook: models.Cookbook) -> None:
    cookbook.version += 1
    session.notify_after_commit(cookbook.member_ids)


def mark_recipe_changed(session: DatabaseSession, *, recipe: models.Recipe) -> None:
    if recipe.cookbook is None:
        session.notify_after_commit([recipe.created_by])
    else:
        mark_cookbook_changed(session, cookbook=recipe.cookbook)
        recipe.sync_version = recipe.cookbook.version
