"""The result type that every extractor returns."""

from pydantic import BaseModel


class ImageRegion(BaseModel):
    """A rectangle on an uploaded image, in fractions of its width and height after EXIF rotation."""

    page_index: int
    left: float
    top: float
    width: float
    height: float


class DraftIngredient(BaseModel):
    quantity: float | None = None
    quantity_max: float | None = None
    unit: str | None = None
    name: str
    note: str | None = None
    section: str | None = None
    needs_review: bool = False
    source_region: ImageRegion | None = None


class DraftStep(BaseModel):
    text: str
    timer_seconds: int | None = None


class Draft(BaseModel):
    title: str
    base_servings: int
    servings_need_review: bool = False
    prep_min: int | None = None
    cook_min: int | None = None
    original_author: str | None = None
    notes: str | None = None
    tags: list[str] = []
    ingredients: list[DraftIngredient] = []
    steps: list[DraftStep] = []
    transcript: str | None = None
    is_illegible: bool = False
    """True when an image holds too little legible text. The draft then has no ingredients and no steps."""
