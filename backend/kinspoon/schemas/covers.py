from typing import Annotated

from pydantic import Field

from kinspoon.enums import CoverKind, CoverState
from kinspoon.schemas.base import RequestBody, Schema
from kinspoon.schemas.media import MediaKey

DishFormId = Annotated[str, Field(pattern=r"^[a-z_]{1,40}$")]


class Cover(Schema):
    """While state is generating, the keys still name the previous picture, if there is one."""

    state: CoverState
    kind: CoverKind
    image_key: str | None
    thumbnail_key: str | None
    blurhash: str | None
    dish_form: str | None
    """The form that the painting shows."""
    chosen_dish_form: str | None
    """The form that a member chose in the picker."""


class CoverStatus(Schema):
    cover: Cover
    regenerations_left: int


class CoverRegeneration(RequestBody):
    dish_form: DishFormId | None = None
    """Omit to keep the remembered choice. Null returns to automatic classification."""


class CoverPhoto(RequestBody):
    media_key: MediaKey


class DishForm(Schema):
    id: str
    label: str
