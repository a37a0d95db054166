"""Account deletion: the request anonymizes the user and ends all access, and a scheduled job purges the rest."""

from uuid import UUID

from sqlalchemy import delete, select

from kinspoon import models
from kinspoon.adapters.media_store import MediaStore
from kinspoon.clock import get_current_time
from kinspoon.database import DatabaseSession
from kinspoon.services import access, changes, covers, media, members, people


def request_deletion(session: DatabaseSession, *, user_id: UUID) -> None:
    user = access.lock_user(session, user_id=user_id)
    people.notify_viewers(session, user_id=user_id)
    leave_shared_cookbooks(session, user_id=user_id)
    session.execute(delete(models.SignInCode).filter_by(email=user.email))
    session.execute(delete(models.Invite).filter_by(created_by=user_id))
    for model in (models.UserSession, models.Identity, models.Purchase, models.CaptureJob):
        session.execute(delete(model).filter_by(user_id=user_id))
    user.email = None
    user.display_name = None
    user.premium_until = None
    user.deleted_requested_at = get_current_time()


def leave_shared_cookbooks(session: DatabaseSession, *, user_id: UUID) -> None:
    """Leave every cookbook that has other members. One that the user owns passes to its longest-standing member."""
    cookbook_ids = session.scalars(access.select_cookbook_ids(user_id)).all()
    for cookbook in access.lock_cookbooks(session, cookbook_ids=cookbook_ids).values():
        other_member_ids = [member_id for member_id in cookbook.member_ids if member_id != user_id]
        if other_member_ids:
            if cookbook.owner_id == user_id:
                cookbook.owner_id = other_member_ids[0]
            members.end_membership(session, cookbook=cookbook, member_id=user_id)


def list_accounts_to_purge(session: DatabaseSession) -> list[UUID]:
    is_pending = models.User.deleted_requested_at.is_not(None) & models.User.purged_at.is_(None)
    return list(session.scalars(select(models.User.id).where(is_pending)))


def list_recipes_with_uploads(session: DatabaseSession, *, user_id: UUID) -> list[UUID]:
    references = media.select_recipe_references().subquery()
    statement = select(references.c.recipe_id).join(models.Media, models.Media.key == references.c.media_key)
    return list(session.scalars(statement.where(models.Media.uploader_id == user_id).distinct()))


def detach_uploads(session: DatabaseSession, *, user_id: UUID, recipe_id: UUID) -> None:
    """Remove what user_id uploaded from a recipe. A recipe that loses its photo gets a generated cover."""
    recipe = access.lock_recipe(session, recipe_id=recipe_id)
    if recipe is None:
        return
    uploaded_keys = set(session.scalars(select(models.Media.key).filter_by(uploader_id=user_id)))
    recipe.original_media = [file for file in recipe.original_media if file.key not in uploaded_keys]
    cover = recipe.cover
    if cover.image_key in uploaded_keys:
        cover.image_key = cover.thumbnail_key = cover.blurhash = None
    if cover.photo_key in uploaded_keys:
        covers.start_painting(session, recipe=recipe)
    changes.mark_recipe_changed(session, recipe=recipe)


def purge_private_data(session: DatabaseSession, *, user_id: UUID) -> None:
    """Delete the user's drafts, cart and remaining cookbooks, none of which has another member."""
    owned_cookbook_ids = session.scalars(select(models.Cookbook.id).filter_by(owner_id=user_id)).all()
    access.lock_cookbooks(session, cookbook_ids=owned_cookbook_ids)
    session.execute(delete(models.Recipe).where(models.Recipe.cookbook_id.in_(owned_cookbook_ids)))
    session.execute(delete(models.Recipe).filter_by(created_by=user_id, cookbook_id=None))
    session.execute(delete(models.Cookbook).filter_by(owner_id=user_id))
    session.execute(delete(models.CartItem).filter_by(user_id=user_id))


def finish_purge(session: DatabaseSession, media_store: MediaStore, *, user_id: UUID) -> None:
    media.delete_unreferenced_media(session, media_store, condition=models.Media.uploader_id == user_id)
    # A member may have copied a recipe, with one of the files, during the purge. The next run then continues.
    if not session.scalar(select(select(models.Media).filter_by(uploader_id=user_id).exists())):
        session.get_one(models.User, user_id).purged_at = get_current_time()
