from uuid import UUID

from fastapi import APIRouter

from kinspoon.routes.dependencies import Context, UserId
from kinspoon.schemas.errors import RevisionConflictResponse
from kinspoon.schemas.history import Revision, RevisionPage
from kinspoon.schemas.recipes import (
    DeletedRecipe,
    Recipe,
    RecipeCopy,
    RecipeCreation,
    RecipeMove,
    RecipeSave,
    RevisionNumber,
)
from kinspoon.services import history, recipe_deletion, recipe_saving, recipe_transfer, recipes

router = APIRouter(tags=["recipes"])


@router.post("/recipes", operation_id="createRecipe")
def create_recipe(body: RecipeCreation, user_id: UserId, context: Context) -> Recipe:
    with context.database.begin_transaction() as session:
        return recipe_saving.create_recipe(session, user_id=user_id, creation=body)


@router.get("/recipes/{recipe_id}", operation_id="getRecipe")
def get_recipe(recipe_id: UUID, user_id: UserId, context: Context) -> Recipe:
    with context.database.begin_transaction() as session:
        return recipes.get_recipe(session, user_id=user_id, recipe_id=recipe_id)


@router.put("/recipes/{recipe_id}", operation_id="saveRecipe", responses={409: {"model": RevisionConflictResponse}})
def save_recipe(recipe_id: UUID, body: RecipeSave, user_id: UserId, context: Context) -> Recipe:
    with context.database.begin_transaction() as session:
        return recipe_saving.save_recipe(session, user_id=user_id, recipe_id=recipe_id, save=body)


@router.delete("/recipes/{recipe_id}", operation_id="deleteRecipe", status_code=204)
def delete_recipe(recipe_id: UUID, user_id: UserId, context: Context) -> None:
    with context.database.begin_transaction() as session:
        recipe_deletion.delete_recipe(session, user_id=user_id, recipe_id=recipe_id)


@router.post("/recipes/{recipe_id}/undelete", operation_id="undeleteRecipe")
def undelete_recipe(recipe_id: UUID, user_id: UserId, context: Context) -> Recipe:
    with context.database.begin_transaction() as session:
        return recipe_deletion.undelete_recipe(session, user_id=user_id, recipe_id=recipe_id)


@router.get("/deleted-recipes", operation_id="listDeletedRecipes")
def list_deleted_recipes(user_id: UserId, context: Context) -> list[DeletedRecipe]:
    """List the deleted recipes that the caller may undelete, newest first."""
    with context.database.begin_transaction() as session:
        return recipe_deletion.list_deleted_recipes(session, user_id=user_id)


@router.post("/recipes/{recipe_id}/move", operation_id="moveRecipe")
def move_recipe(recipe_id: UUID, body: RecipeMove, user_id: UserId, context: Context) -> Recipe:
    with context.database.begin_transaction() as session:
        return recipe_transfer.move_recipe(session, user_id=user_id, recipe_id=recipe_id, move=body)


@router.post("/recipes/{recipe_id}/copy", operation_id="copyRecipe")
def copy_recipe(recipe_id: UUID, body: RecipeCopy, user_id: UserId, context: Context) -> Recipe:
    with context.database.begin_transaction() as session:
        return recipe_transfer.copy_recipe(session, user_id=user_id, recipe_id=recipe_id, copy=body)


@router.get("/recipes/{recipe_id}/revisions", operation_id="listRevisions")
def list_revisions(
    recipe_id: UUID, user_id: UserId, context: Context, cursor: RevisionNumber | None = None
) -> RevisionPage:
    with context.database.begin_transaction() as session:
        return history.list_revisions(session, user_id=user_id, recipe_id=recipe_id, cursor=cursor)


@router.get("/recipes/{recipe_id}/revisions/{number}", operation_id="getRevision")
def get_revision(recipe_id: UUID, number: RevisionNumber, user_id: UserId, context: Context) -> Revision:
    with context.database.begin_transaction() as session:
        return history.get_revision(session, user_id=user_id, recipe_id=recipe_id, number=number)
