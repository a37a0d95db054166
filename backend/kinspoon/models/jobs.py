from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kinspoon.enums import CaptureStatus, SourceKind
from kinspoon.models.base import Base, CreationTime, UuidPrimaryKey
from kinspoon.models.recipes import Recipe


class LeasedJob(Base):
    """The columns with which a worker claims a job and the scheduler recovers it."""

    __abstract__ = True

    id: Mapped[UuidPrimaryKey]
    # When the scheduler publishes the job again unless it has finished. Null while there is nothing to run.
    stale_at: Mapped[datetime | None] = mapped_column(index=True)
    # Identifies the attempt that may store a result. Null while no worker has claimed the job.
    lease_id: Mapped[UUID | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreationTime]


class CaptureJob(LeasedJob):
    __tablename__ = "capture_jobs"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    kind: Mapped[SourceKind]
    status: Mapped[CaptureStatus]
    error: Mapped[str | None]
    # Only a default for the Editor, so it is no foreign key: the first save checks the cookbook.
    cookbook_id: Mapped[UUID | None]
    # What the user typed or shared, and the address that the worker found in it.
    url: Mapped[str | None]
    source_url: Mapped[str | None]
    text: Mapped[str | None]
    media_keys: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    target_draft_id: Mapped[UUID | None] = mapped_column(ForeignKey("recipes.id", ondelete="CASCADE"), index=True)
    result_recipe_id: Mapped[UUID | None] = mapped_column(ForeignKey("recipes.id", ondelete="CASCADE"), index=True)

    result_recipe: Mapped[Recipe | None] = relationship(foreign_keys=[result_recipe_id])

    @property
    def draft_title(self) -> str | None:
        return self.result_recipe.content.title if self.result_recipe else None


class CoverJob(LeasedJob):
    """A recipe has at most one unfinished cover job. Finished regenerations stay for a day, to be counted."""

    __tablename__ = "cover_jobs"

    recipe_id: Mapped[UUID] = mapped_column(ForeignKey("recipes.id", ondelete="CASCADE"), index=True)
    is_regeneration: Mapped[bool]
