"""Loads the sample family through the product's services. The workers then paint its covers."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select, update

from dev.sample_data.definitions import (
    DATA_DIRECTORY,
    SampleFamily,
    SampleRecipe,
    get_recipe_id,
    read_family,
    read_recipes,
)
from kinspoon import limits, models
from kinspoon.adapters.media_store import MediaStore
from kinspoon.clock import get_current_time
from kinspoon.database import Database, DatabaseSession
from kinspoon.enums import CookbookKind
from kinspoon.schemas.recipes import RecipeCreation, RecipeSave
from kinspoon.services import accounts, cart, cookbooks, invite_codes, media, members, recipe_saving, uploads

PREMIUM_DURATION = timedelta(days=365)


@dataclass(frozen=True)
class LoadedFamily:
    users_by_name: dict[str, models.User]
    cookbooks_by_name: dict[str, models.Cookbook]


def get_past_time(days_ago: float) -> datetime:
    return get_current_time() - timedelta(days=days_ago)


def create_users(session: DatabaseSession, family: SampleFamily) -> dict[str, models.User]:
    users_by_name = {}
    for member in family.members:
        user = accounts.create_user(session, email=member.email)
        user.display_name = member.display_name
        user.avatar_color = member.avatar_color
        user.created_at = get_past_time(member.joined_days_ago)
        session.execute(update(models.Cookbook).filter_by(owner_id=user.id).values(created_at=user.created_at))
        users_by_name[member.display_name] = user
    return users_by_name


def create_family_cookbook(session: DatabaseSession, name: str, users: list[models.User]) -> models.Cookbook:
    owner, *relatives = users
    cookbook = cookbooks.insert_cookbook(session, owner_id=owner.id, name=name, kind=CookbookKind.FAMILY)
    cookbook.created_at = owner.created_at
    for user in relatives:
        members.add_member(session, cookbook=cookbook, user=user)
        session.execute(update(models.Activity).filter_by(actor_id=user.id).values(created_at=user.created_at))
    for membership, user in zip(cookbook.memberships, users, strict=True):
        membership.joined_at = user.created_at
    return cookbook


def create_invite(session: DatabaseSession, cookbook: models.Cookbook, created_at: datetime) -> None:
    invite = models.Invite(
        cookbook_id=cookbook.id,
        code=invite_codes.generate_code(),
        created_by=cookbook.owner_id,
        created_at=created_at,
        expires_at=created_at + limits.INVITE_LIFETIME,
    )
    session.add(invite)


def create_family(session: DatabaseSession, family: SampleFamily) -> LoadedFamily:
    users_by_name = create_users(session, family)
    users = list(users_by_name.values())
    owner = users[0]
    owner.premium_until = get_current_time() + PREMIUM_DURATION
    cart.create_items(session, user_id=owner.id, items=[item.build_item() for item in family.cart])
    family_cookbook = create_family_cookbook(session, family.family_cookbook, users)
    for days_ago in family.pending_invite_ages_in_days:
        create_invite(session, family_cookbook, get_past_time(days_ago))
    for name in family.personal_cookbooks:
        cookbooks.insert_cookbook(session, owner_id=owner.id, name=name, kind=CookbookKind.PERSONAL)
    owned_cookbooks = cookbooks.load_cookbooks(session, user_id=owner.id)
    return LoadedFamily(users_by_name, {cookbook.name: cookbook for cookbook in owned_cookbooks})


def write_revision(session: DatabaseSession, family: LoadedFamily, sample: SampleRecipe, number: int) -> None:
    sample_revision = sample.revisions[number - 1]
    user_id = family.users_by_name[sample_revision.author].id
    recipe_id = get_recipe_id(sample.title)
    content = sample.build_content(number)
    if number == 1:
        cookbook_id = family.cookbooks_by_name[sample.cookbook].id
        creation = RecipeCreation(id=recipe_id, revision_id=uuid4(), cookbook_id=cookbook_id, content=content)
        recipe_saving.create_recipe(session, user_id=user_id, creation=creation)
    else:
        save = RecipeSave(
            revision_id=uuid4(),
            current_revision=number - 1,
            current_revision_id=session.get_one(models.Recipe, recipe_id).current_revision_id,
            content=content,
            reason=sample_revision.reason,
            restored_from_revision=sample_revision.restored_from_revision,
        )
        recipe_saving.save_recipe(session, user_id=user_id, recipe_id=recipe_id, save=save)
    backdate_current_revision(session, recipe_id, get_past_time(sample_revision.days_ago))


def backdate_current_revision(session: DatabaseSession, recipe_id: UUID, created_at: datetime) -> None:
    recipe = session.get_one(models.Recipe, recipe_id)
    recipe.created_at = min(recipe.created_at, created_at)
    recipe.updated_at = created_at
    revision_id = recipe.current_revision_id
    session.execute(update(models.Revision).filter_by(id=revision_id).values(created_at=created_at))
    session.execute(update(models.Activity).filter_by(revision_id=revision_id).values(created_at=created_at))


def attach_source(session: DatabaseSession, media_store: MediaStore, sample: SampleRecipe) -> None:
    recipe = session.get_one(models.Recipe, get_recipe_id(sample.title))
    recipe.source_kind = sample.source_kind
    recipe.source_url = sample.source_url
    if sample.original_image is not None:
        with (DATA_DIRECTORY / sample.original_image).open("rb") as file:
            upload = uploads.prepare_upload(file)
        key = media.register_upload(
            session, user_id=recipe.created_by, media_type=upload.media_type, size_bytes=upload.size_bytes
        )
        media_store.save_file(key, upload.file)
        recipe.original_media = media.get_own_uploads(session, user_id=recipe.created_by, keys=[key])


def load_sample_data(database: Database, media_store: MediaStore) -> None:
    """Load the sample family into a database that has no users."""
    with database.begin_transaction() as session:
        if session.scalar(select(select(models.User).exists())):
            return
        family = create_family(session, read_family())
        samples = read_recipes()
        # The activity feed lists entries in the order of their insertion.
        timeline = [
            (revision.days_ago, sample, number)
            for sample in samples
            for number, revision in enumerate(sample.revisions, start=1)
        ]
        for _, sample, number in sorted(timeline, key=lambda entry: entry[0], reverse=True):
            write_revision(session, family, sample, number)
        for sample in samples:
            attach_source(session, media_store, sample)
