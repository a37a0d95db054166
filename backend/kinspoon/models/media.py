from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kinspoon.models.base import Base, CreationTime


class Media(Base):
    """A file in the media store. The row is committed before the file is written, so no file lacks a row."""

    __tablename__ = "media"

    key: Mapped[str] = mapped_column(primary_key=True)
    # Null for a generated cover.
    uploader_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    media_type: Mapped[str]
    size_bytes: Mapped[int] = mapped_column(BigInteger)
    created_at: Mapped[CreationTime]

    @property
    def is_image(self) -> bool:
        return self.media_type.startswith("image/")
