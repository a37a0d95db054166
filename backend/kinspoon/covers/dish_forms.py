"""The registry of dish forms. The API process imports it, so it must not import NumPy or OpenCV."""

import tomllib
from functools import cache
from pathlib import Path

from pydantic import BaseModel, ConfigDict, Field

DATA_DIRECTORY = Path(__file__).parent / "data"
SAMPLE_DIRECTORY = Path(__file__).parent / "samples"
FALLBACK_DISH_FORM = "still_life"


class DishForm(BaseModel):
    model_config = ConfigDict(frozen=True, extra="forbid")

    id: str
    label: str
    # The first variant is the default.
    variants: tuple[str, ...] = Field(min_length=1)


@cache
def list_dish_forms() -> tuple[DishForm, ...]:
    """Return every dish form in the display order of the app's dish picker."""
    tables = tomllib.loads((DATA_DIRECTORY / "dish_forms.toml").read_text(encoding="utf-8"))
    return tuple(DishForm(id=dish_form_id, **table) for dish_form_id, table in tables.items())


def get_dish_form(dish_form_id: str) -> DishForm:
    """Return the dish form with dish_form_id, or raise ValueError."""
    for dish_form in list_dish_forms():
        if dish_form.id == dish_form_id:
            return dish_form
    raise ValueError(f"unknown dish_form_id {dish_form_id!r}")


def get_sample_path(dish_form_id: str) -> Path:
    """Return the path of the WebP sample image for dish_form_id, or raise ValueError."""
    return SAMPLE_DIRECTORY / f"{get_dish_form(dish_form_id).id}.webp"
