"""Incremental sync.

The cursor maps each of the user's memberships to the cookbook version that the client has. A missing entry means 0, and
rejoining creates a new membership, so a cookbook is always sent in full after joining.
"""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, or_, select
from sqlalchemy.orm import Session

from kinspoon import models
from kinspoon.schemas.recipes import Recipe
from kinspoon.schemas.sync import LiveRecipeIds, SyncPage
from kinspoon.services import access, accounts, cart, cookbooks, people

PAGE_SIZE = 200
CURSOR_ENTRY_PATTERN = re.compile(r"([0-9]{1,18})-([0-9]{1,18})")


@dataclass
class SyncPosition:
    cookbook: models.Cookbook
    membership_id: int
    client_version: int


def decode_cursor(cursor: str, *, user_id: UUID, user_cookbooks: Sequence[models.Cookbook]) -> list[SyncPosition]:
    versions = {int(membership_id): int(version) for membership_id, version in CURSOR_ENTRY_PATTERN.findall(cursor)}
    return [
        SyncPosition(cookbook, membership.id, versions.get(membership.id, 0))
        for cookbook in user_cookbooks
        for membership in cookbook.memberships
        if membership.user_id == user_id
    ]


def encode_cursor(positions: list[SyncPosition]) -> str:
    return ".".join(f"{position.membership_id}-{position.client_version}" for position in positions)


def load_changed_recipes(session: Session, positions: list[SyncPosition]) -> Sequence[models.Recipe]:
    """Load one recipe more than a page holds, in the order of cookbook id and version."""
    if not positions:
        return []
    conditions = [
        (models.Recipe.cookbook_id == position.cookbook.id) & (models.Recipe.sync_version > position.client_version)
        for position in positions
    ]
    statement = (
        access.select_recipes()
        .where(or_(*conditions), models.Recipe.deleted_at.is_(None))
        .order_by(models.Recipe.cookbook_id, models.Recipe.sync_version)
        .limit(PAGE_SIZE + 1)
    )
    return session.scalars(statement).unique().all()


def advance_positions(positions: list[SyncPosition], next_recipe: models.Recipe | None) -> list[UUID]:
    """Advance positions to just before next_recipe, or to their ends, and return the ids of completed cookbooks."""
    completed_ids = []
    for position in sorted(positions, key=lambda position: position.cookbook.id):
        if next_recipe is not None and position.cookbook.id == next_recipe.cookbook_id:
            position.client_version = next_recipe.sync_version - 1
            break
        position.client_version = position.cookbook.version
        completed_ids.append(position.cookbook.id)
    return completed_ids


def list_live_recipe_ids(session: Session, cookbook_ids: list[UUID]) -> list[LiveRecipeIds]:
    if not cookbook_ids:
        return []
    recipe_ids = select(models.Recipe.id).where(
        models.Recipe.cookbook_id == models.Cookbook.id, models.Recipe.deleted_at.is_(None)
    )
    statement = select(
        models.Cookbook.id.label("cookbook_id"), func.array(recipe_ids.scalar_subquery()).label("recipe_ids")
    ).where(models.Cookbook.id.in_(cookbook_ids))
    return [LiveRecipeIds.model_validate(row) for row in session.execute(statement)]


def get_sync_page(session: Session, *, user_id: UUID, cursor: str) -> SyncPage:
    """Return the page after cursor. The session must be a snapshot, so that versions and recipes agree."""
    user_cookbooks = cookbooks.load_cookbooks(session, user_id=user_id)
    positions = decode_cursor(cursor, user_id=user_id, user_cookbooks=user_cookbooks)
    outdated_positions = [position for position in positions if position.client_version < position.cookbook.version]
    recipes = load_changed_recipes(session, outdated_positions)
    has_more = len(recipes) > PAGE_SIZE
    completed_ids = advance_positions(outdated_positions, recipes[PAGE_SIZE] if has_more else None)
    return SyncPage(
        cursor=encode_cursor(positions),
        has_more=has_more,
        profile=accounts.get_profile(session, user_id=user_id),
        cookbooks=cookbooks.build_cookbooks(session, cookbooks=user_cookbooks),
        people=people.list_people(session, user_id=user_id),
        cart_items=cart.list_items(session, user_id=user_id),
        recipes=[Recipe.model_validate(recipe) for recipe in recipes[:PAGE_SIZE]],
        live_recipe_ids=list_live_recipe_ids(session, completed_ids),
    )
