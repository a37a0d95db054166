from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Double, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column

from kinspoon.models.base import Base


class CartItem(Base):
    __tablename__ = "cart_items"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    position: Mapped[int] = mapped_column(BigInteger, Identity())
    name: Mapped[str]
    quantity: Mapped[float | None] = mapped_column(Double)
    unit: Mapped[str | None]
    package_size: Mapped[str | None]
    category: Mapped[str]
    checked: Mapped[bool]
    manual: Mapped[bool]
    is_adjustment: Mapped[bool]
    # No foreign key: an item outlives its recipe, and can be sent before a recipe that was created offline.
    source_recipe_id: Mapped[UUID | None]
    source_recipe_title: Mapped[str | None]
    # A deleted row stays as a tombstone, so that a replayed creation does not restore it.
    deleted_at: Mapped[datetime | None]
