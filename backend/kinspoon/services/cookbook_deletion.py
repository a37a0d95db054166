"""Deleting a cookbook deletes no recipe: each goes to its contributor's default cookbook, or else to the owner's."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select, true, update

from kinspoon import models
from kinspoon.database import DatabaseSession
from kinspoon.errors import ApiError, ErrorCode
from kinspoon.services import access, activity


def lock_default_cookbooks(session: DatabaseSession, *, cookbook_id: UUID) -> dict[UUID, models.Cookbook]:
    """Lock the cookbook together with its members' default cookbooks, and return those by owner id."""
    member_ids = select(models.Membership.user_id).where(models.Membership.cookbook_id == cookbook_id)
    default_ids = select(models.Cookbook.id).where(models.Cookbook.owner_id.in_(member_ids), models.Cookbook.is_default)
    cookbooks = access.lock_cookbooks(session, cookbook_ids=[cookbook_id, *session.scalars(default_ids)])
    return {cookbook.owner_id: cookbook for cookbook in cookbooks.values() if cookbook.is_default}


def reassign_recipes(
    session: DatabaseSession, *, source_id: UUID, destination: models.Cookbook, condition: ColumnElement[bool]
) -> None:
    """Give destination the source's recipes that meet condition, and the revisions written for them in the source."""
    session.execute(
        update(models.Revision)
        .where(models.Revision.cookbook_id == source_id, models.Revision.recipe_id == models.Recipe.id, condition)
        .values(cookbook_id=destination.id)
    )
    # Sync pages by version, so each recipe needs a version of its own.
    ranked = (
        select(models.Recipe.id, func.row_number().over().label("rank"))
        .where(models.Recipe.cookbook_id == source_id, condition)
        .subquery()
    )
    reassigned_ids = session.scalars(
        update(models.Recipe)
        .where(models.Recipe.id == ranked.c.id)
        .values(cookbook_id=destination.id, sync_version=destination.version + ranked.c.rank)
        .returning(models.Recipe.id)
    ).all()
    destination.version += len(reassigned_ids)
    activity.update_visibility(session, recipe_ids=reassigned_ids)


def delete_cookbook(session: DatabaseSession, *, user_id: UUID, cookbook_id: UUID) -> None:
    access.check_membership(session, user_id=user_id, cookbook_id=cookbook_id)
    default_cookbooks = lock_default_cookbooks(session, cookbook_id=cookbook_id)
    cookbook = access.lock_cookbook_as_owner(session, user_id=user_id, cookbook_id=cookbook_id)
    if cookbook.is_default:
        raise ApiError(ErrorCode.FORBIDDEN, f"“{cookbook.name}” can't be deleted.")
    if default_cookbooks.keys() != set(cookbook.member_ids):
        # The members changed while this transaction waited for a lock.
        default_cookbooks = lock_default_cookbooks(session, cookbook_id=cookbook_id)

    for member_id, destination in default_cookbooks.items():
        is_contribution = models.Recipe.created_by == member_id
        reassign_recipes(session, source_id=cookbook_id, destination=destination, condition=is_contribution)
    reassign_recipes(session, source_id=cookbook_id, destination=default_cookbooks[user_id], condition=true())
    session.notify_after_commit(cookbook.member_ids)
    session.execute(delete(models.Cookbook).filter_by(id=cookbook_id))
