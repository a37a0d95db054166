from collections import defaultdict
from uuid import UUID

from sqlalchemy.orm import Session, defer

from kinspoon import models
from kinspoon.clock import get_current_time
from kinspoon.schemas.export import ExportedCookbook, ExportedRecipe, ExportedRevision, RecipeExport
from kinspoon.schemas.recipes import Recipe
from kinspoon.services import access, cookbooks, people


def group_revisions_by_recipe(session: Session, *, user_id: UUID) -> dict[UUID, list[ExportedRevision]]:
    statement = access.select_readable_revisions(user_id).options(defer(models.Revision.previous_content))
    revisions_by_recipe_id = defaultdict(list)
    for revision in session.scalars(statement.order_by(models.Revision.number)):
        revisions_by_recipe_id[revision.recipe_id].append(ExportedRevision.model_validate(revision))
    return revisions_by_recipe_id


def export_recipes(session: Session, *, user_id: UUID) -> RecipeExport:
    revisions_by_recipe_id = group_revisions_by_recipe(session, user_id=user_id)
    statement = (
        access.select_recipes()
        .where(models.Recipe.cookbook_id.in_(access.select_cookbook_ids(user_id)), models.Recipe.deleted_at.is_(None))
        .order_by(models.Recipe.created_at)
    )
    recipes = [Recipe.model_validate(recipe) for recipe in session.scalars(statement).unique()]
    user_cookbooks = cookbooks.load_cookbooks(session, user_id=user_id)
    return RecipeExport(
        format="kinspoon-recipes",
        version=1,
        exported_at=get_current_time(),
        people=people.list_people(session, user_id=user_id),
        cookbooks=[ExportedCookbook.model_validate(cookbook) for cookbook in user_cookbooks],
        recipes=[ExportedRecipe(**dict(recipe), revisions=revisions_by_recipe_id[recipe.id]) for recipe in recipes],
    )
