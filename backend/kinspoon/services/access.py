"""Authorization and row locks.

Every writer locks rows in the order user, cookbooks (by id), recipe, cover job, and checks membership under the lock.
If a race still ends in a deadlock, PostgreSQL aborts one transaction, and its request gets a 503 that the app retries.
"""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, Select, bindparam, select
from sqlalchemy.orm import Session, immediateload, joinedload, selectinload

from kinspoon import models
from kinspoon.errors import ApiError, ErrorCode

RECIPE_LOAD_OPTIONS = (
    joinedload(models.Recipe.cover),
    joinedload(models.Recipe.latest_change).defer(models.Revision.snapshot),
    joinedload(models.Recipe.originals).joinedload(models.OriginalMedia.media),
)


def select_cookbook_ids(user_id: UUID | BindParameter[UUID]) -> Select[UUID]:
    """Select the ids of the cookbooks that user_id belongs to."""
    return select(models.Membership.cookbook_id).where(models.Membership.user_id == user_id).correlate(None)


# For the statements of every sync. Building one costs more than running it, so they are module constants.
USER_COOKBOOK_IDS = select_cookbook_ids(bindparam("user_id"))


def select_recipes() -> Select[models.Recipe]:
    """Select recipes with everything that the Recipe schema needs, in one statement."""
    return select(models.Recipe).options(*RECIPE_LOAD_OPTIONS)


def lock_user(session: Session, *, user_id: UUID) -> models.User:
    """Lock the user's row. This fails for a request that was in flight when its account was deleted."""
    user = session.get_one(models.User, user_id, with_for_update={"key_share": True}, populate_existing=True)
    if user.deleted_requested_at is not None:
        raise ApiError(ErrorCode.UNAUTHENTICATED)
    return user


def check_membership(session: Session, *, user_id: UUID, cookbook_id: UUID) -> None:
    if session.scalar(select_cookbook_ids(user_id).where(models.Membership.cookbook_id == cookbook_id)) is None:
        raise ApiError(ErrorCode.NOT_A_MEMBER)


def lock_cookbooks(session: Session, *, cookbook_ids: Iterable[UUID | None]) -> dict[UUID, models.Cookbook]:
    """Lock the cookbooks that exist among cookbook_ids, then load their current members."""
    statement = (
        select(models.Cookbook)
        .where(models.Cookbook.id.in_([cookbook_id for cookbook_id in cookbook_ids if cookbook_id is not None]))
        .order_by(models.Cookbook.id)
        .with_for_update(key_share=True)
        .options(selectinload(models.Cookbook.memberships))
        .execution_options(populate_existing=True)
    )
    return {cookbook.id: cookbook for cookbook in session.scalars(statement)}


def lock_cookbook_as_member(session: Session, *, user_id: UUID, cookbook_id: UUID) -> models.Cookbook:
    cookbook = lock_cookbooks(session, cookbook_ids=[cookbook_id]).get(cookbook_id)
    if cookbook is None or user_id not in cookbook.member_ids:
        raise ApiError(ErrorCode.NOT_A_MEMBER)
    return cookbook


def lock_cookbook_as_owner(session: Session, *, user_id: UUID, cookbook_id: UUID) -> models.Cookbook:
    cookbook = lock_cookbook_as_member(session, user_id=user_id, cookbook_id=cookbook_id)
    if cookbook.owner_id != user_id:
        raise ApiError(ErrorCode.FORBIDDEN)
    return cookbook


def lock_recipe(session: Session, *, recipe_id: UUID, other_cookbook_id: UUID | None = None) -> models.Recipe | None:
    """Lock the recipe's cookbook, other_cookbook_id and the recipe, without authorization."""
    cookbook_id_query = select(models.Recipe.cookbook_id).where(models.Recipe.id == recipe_id)
    cookbook_id = session.scalar(cookbook_id_query)
    # The session holds objects weakly. This variable keeps the cookbooks loaded until the recipe refers to its own.
    cookbooks = lock_cookbooks(session, cookbook_ids=[cookbook_id, other_cookbook_id])
    current_cookbook_id = session.scalar(cookbook_id_query.with_for_update(key_share=True))
    if current_cookbook_id != cookbook_id:
        # The recipe moved while this transaction waited for a lock.
        cookbooks |= lock_cookbooks(session, cookbook_ids=[current_cookbook_id])
    statement = select_recipes().where(models.Recipe.id == recipe_id).options(immediateload(models.Recipe.cookbook))
    return session.scalars(statement).unique().one_or_none()


def lock_recipe_as_member(
    session: Session,
    *,
    user_id: UUID,
    recipe_id: UUID,
    other_cookbook_id: UUID | None = None,
    include_deleted: bool = False,
) -> models.Recipe:
    """Lock a recipe in one of the user's cookbooks, or one of the user's drafts."""
    recipe = lock_recipe(session, recipe_id=recipe_id, other_cookbook_id=other_cookbook_id)
    if recipe is None or is_foreign_draft(recipe, user_id):
        raise ApiError(ErrorCode.NOT_FOUND)
    if recipe.cookbook is not None and user_id not in recipe.cookbook.member_ids:
        raise create_access_error(session, user_id=user_id, recipe_id=recipe_id)
    if recipe.deleted_at is not None and not include_deleted:
        raise ApiError(ErrorCode.NOT_FOUND)
    return recipe


def get_readable_recipe(session: Session, *, user_id: UUID, recipe_id: UUID) -> models.Recipe:
    is_member = models.Recipe.cookbook_id.in_(select_cookbook_ids(user_id)).label("is_member")
    statement = select_recipes().add_columns(is_member).where(models.Recipe.id == recipe_id)
    row = session.execute(statement).unique().one_or_none()
    if row is None or is_foreign_draft(row.Recipe, user_id):
        raise ApiError(ErrorCode.NOT_FOUND)
    recipe: models.Recipe = row.Recipe
    if recipe.cookbook_id is not None and not row.is_member:
        raise create_access_error(session, user_id=user_id, recipe_id=recipe_id)
    if recipe.deleted_at is not None:
        raise ApiError(ErrorCode.NOT_FOUND)
    return recipe


def select_readable_revisions(user_id: UUID) -> Select[models.Revision]:
    return select(models.Revision).where(models.Revision.cookbook_id.in_(select_cookbook_ids(user_id)))


def build_deletion_right_condition(user_id: UUID) -> ColumnElement[bool]:
    """Match the recipes that user_id contributed or whose cookbook user_id owns."""
    owned_cookbook_ids = select(models.Cookbook.id).where(models.Cookbook.owner_id == user_id)
    return (models.Recipe.created_by == user_id) | models.Recipe.cookbook_id.in_(owned_cookbook_ids)


def is_foreign_draft(recipe: models.Recipe, user_id: UUID) -> bool:
    return recipe.cookbook_id is None and recipe.created_by != user_id


def create_access_error(session: Session, *, user_id: UUID, recipe_id: UUID) -> ApiError:
    """Return the error for a recipe outside the user's cookbooks.

    On not_a_member the app drops the cookbook in which it last saw the recipe. That would be wrong for a recipe that
    has moved out of a cookbook to which the user still belongs, so such a recipe is not_found.
    """
    revisions = select_readable_revisions(user_id).where(models.Revision.recipe_id == recipe_id)
    has_moved_away = session.scalar(select(revisions.exists()))
    return ApiError(ErrorCode.NOT_FOUND if has_moved_away else ErrorCode.NOT_A_MEMBER)
