from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, ForeignKey, Index, UniqueConstraint, Uuid, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kinspoon.enums import ActivityKind, CoverKind, CoverState, RevisionKind, SourceKind
from kinspoon.models.base import Base, CreationTime, SerialPrimaryKey, UuidPrimaryKey, ValidatedJson
from kinspoon.models.cookbooks import Cookbook
from kinspoon.models.media import Media
from kinspoon.schemas.content import RecipeContent
from kinspoon.schemas.recipes import DraftReview, LineChange


class Revision(Base):
    __tablename__ = "revisions"
    __table_args__ = (UniqueConstraint("recipe_id", "number"), Index(None, "cookbook_id", "author_id"))

    id: Mapped[UuidPrimaryKey]
    recipe_id: Mapped[UUID] = mapped_column(ForeignKey("recipes.id", ondelete="CASCADE"))
    # The cookbook in which it was written. Only that cookbook's members may read it.
    cookbook_id: Mapped[UUID] = mapped_column(ForeignKey("cookbooks.id", ondelete="CASCADE"))
    number: Mapped[int]
    kind: Mapped[RevisionKind]
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    reason: Mapped[str | None]
    restored_from_revision: Mapped[int | None]
    snapshot: Mapped[RecipeContent] = mapped_column(ValidatedJson(RecipeContent))
    # Null for the first revision in a cookbook, so that a diff never reaches into another cookbook's history.
    previous_content: Mapped[RecipeContent | None] = mapped_column(ValidatedJson(RecipeContent))
    created_at: Mapped[CreationTime]


class Cover(Base):
    __tablename__ = "covers"

    recipe_id: Mapped[UUID] = mapped_column(ForeignKey("recipes.id", ondelete="CASCADE"), primary_key=True)
    state: Mapped[CoverState]
    kind: Mapped[CoverKind]
    image_key: Mapped[str | None] = mapped_column(ForeignKey("media.key"), index=True)
    thumbnail_key: Mapped[str | None] = mapped_column(ForeignKey("media.key"), index=True)
    # The upload from which a photo cover is cropped.
    photo_key: Mapped[str | None] = mapped_column(ForeignKey("media.key"), index=True)
    blurhash: Mapped[str | None]
    dish_form: Mapped[str | None]
    chosen_dish_form: Mapped[str | None]
    seed: Mapped[int]
    # Identifies the plan that the painting shows. An edit that yields the same fingerprint keeps the painting.
    fingerprint: Mapped[str | None]


class OriginalMedia(Base):
    """A card, page or recording that stays with its recipe."""

    __tablename__ = "original_media"

    recipe_id: Mapped[UUID] = mapped_column(ForeignKey("recipes.id", ondelete="CASCADE"), primary_key=True)
    position: Mapped[int] = mapped_column(primary_key=True)
    media_key: Mapped[str] = mapped_column(ForeignKey("media.key"), index=True)

    media: Mapped[Media] = relationship()


class Recipe(Base):
    """A draft has no cookbook and is at revision 0."""

    __tablename__ = "recipes"
    __table_args__ = (
        Index(None, "cookbook_id", "sync_version"),
        Index("ix_recipes_deleted", "deleted_at", postgresql_where=text("deleted_at IS NOT NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    cookbook_id: Mapped[UUID | None] = mapped_column(ForeignKey("cookbooks.id"))
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # Ingredients and steps are always read, written and versioned with their recipe, so they are one document.
    content: Mapped[RecipeContent] = mapped_column(ValidatedJson(RecipeContent))
    line_changes: Mapped[list[LineChange]] = mapped_column(ValidatedJson(list[LineChange]), default=list)
    review: Mapped[DraftReview | None] = mapped_column(ValidatedJson(DraftReview))
    source_kind: Mapped[SourceKind]
    source_url: Mapped[str | None]
    current_revision: Mapped[int] = mapped_column(default=0)
    current_revision_id: Mapped[UUID | None]
    # The ids of saves that changed nothing since the current revision. A queued edit may name one as its base.
    equivalent_revision_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    # The cookbook's version at the last change to this recipe.
    sync_version: Mapped[int] = mapped_column(BigInteger, default=0)
    created_at: Mapped[CreationTime]
    updated_at: Mapped[CreationTime]
    deleted_at: Mapped[datetime | None]

    cookbook: Mapped[Cookbook | None] = relationship()
    cover: Mapped[Cover] = relationship(cascade="all, delete-orphan")
    originals: Mapped[list[OriginalMedia]] = relationship(cascade="all, delete-orphan", order_by=OriginalMedia.position)
    latest_change: Mapped[Revision | None] = relationship(
        primaryjoin="foreign(Recipe.current_revision_id) == Revision.id"
    )

    @property
    def original_media(self) -> list[Media]:
        return [original.media for original in self.originals]

    @original_media.setter
    def original_media(self, files: list[Media]) -> None:
        self.originals = [OriginalMedia(position=position, media=media) for position, media in enumerate(files)]


class Activity(Base):
    """An entry of a cookbook's feed: a revision or a member's joining."""

    __tablename__ = "activities"
    __table_args__ = (
        Index("ix_activities_joins", "cookbook_id", "actor_id", postgresql_where=text("revision_id IS NULL")),
    )

    cookbook_id: Mapped[UUID] = mapped_column(ForeignKey("cookbooks.id", ondelete="CASCADE"), primary_key=True)
    id: Mapped[SerialPrimaryKey]
    kind: Mapped[ActivityKind]
    actor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    revision_id: Mapped[UUID | None] = mapped_column(ForeignKey("revisions.id", ondelete="CASCADE"), index=True)
    # True while the recipe is deleted or in another cookbook. As a join condition, this would scan the whole feed.
    is_hidden: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]

    revision: Mapped[Revision | None] = relationship()
