"""Conversion of an extractor's result to valid recipe content. Values past a limit are clamped, not refused."""

from uuid import UUID, uuid4

from kinspoon import limits
from kinspoon.extraction.draft import Draft, DraftIngredient, DraftStep
from kinspoon.schemas.base import remove_unstorable_characters
from kinspoon.schemas.content import Ingredient, RecipeContent, Step
from kinspoon.schemas.recipes import DraftReview, FlaggedIngredient

PLACEHOLDER_TITLE = "Untitled recipe"


def clamp_text(text: str | None, max_length: int) -> str | None:
    return remove_unstorable_characters(text or "").strip()[:max_length] or None


def drop_invalid_quantity(quantity: float | None) -> float | None:
    return quantity if quantity is not None and 0 < quantity <= limits.MAX_QUANTITY else None


def drop_invalid_duration(duration: int | None, maximum: int) -> int | None:
    return duration if duration is not None and 0 < duration <= maximum else None


def convert_ingredients(lines: list[DraftIngredient]) -> tuple[list[Ingredient], list[FlaggedIngredient]]:
    ingredients, flagged_ingredients = [], []
    for line in lines[: limits.MAX_INGREDIENT_COUNT]:
        name = clamp_text(line.name, limits.MAX_INGREDIENT_NAME_LENGTH)
        if name is None:
            continue
        ingredient = Ingredient(
            id=uuid4(),
            quantity=drop_invalid_quantity(line.quantity),
            quantity_max=drop_invalid_quantity(line.quantity_max),
            unit=clamp_text(line.unit, limits.MAX_UNIT_LENGTH),
            name=name,
            note=clamp_text(line.note, limits.MAX_INGREDIENT_NOTE_LENGTH),
            section=clamp_text(line.section, limits.MAX_SECTION_LENGTH),
        )
        ingredients.append(ingredient)
        if line.needs_review or ingredient.quantity != line.quantity:
            flagged_ingredients.append(FlaggedIngredient(ingredient_id=ingredient.id, source_region=line.source_region))
    return ingredients, flagged_ingredients


def convert_steps(steps: list[DraftStep]) -> list[Step]:
    return [
        Step(id=uuid4(), text=text, timer_seconds=drop_invalid_duration(step.timer_seconds, limits.MAX_TIMER_SECONDS))
        for step in steps[: limits.MAX_STEP_COUNT]
        if (text := clamp_text(step.text, limits.MAX_STEP_LENGTH))
    ]


def convert_draft(draft: Draft, *, target_cookbook_id: UUID | None) -> tuple[RecipeContent, DraftReview]:
    title = clamp_text(draft.title, limits.MAX_TITLE_LENGTH) or PLACEHOLDER_TITLE
    ingredients, flagged_ingredients = convert_ingredients(draft.ingredients)
    tags = [clamp_text(tag, limits.MAX_TAG_LENGTH) for tag in draft.tags[: limits.MAX_TAG_COUNT]]
    content = RecipeContent(
        title=title,
        base_servings=min(max(draft.base_servings, 1), limits.MAX_SERVINGS),
        prep_min=drop_invalid_duration(draft.prep_min, limits.MAX_DURATION_MINUTES),
        cook_min=drop_invalid_duration(draft.cook_min, limits.MAX_DURATION_MINUTES),
        tags=[tag for tag in tags if tag],
        original_author=clamp_text(draft.original_author, limits.MAX_AUTHOR_LENGTH),
        notes=clamp_text(draft.notes, limits.MAX_NOTES_LENGTH),
        ingredients=ingredients,
        steps=convert_steps(draft.steps),
    )
    review = DraftReview(
        flagged_ingredients=flagged_ingredients,
        servings_need_review=draft.servings_need_review or content.base_servings != draft.base_servings,
        is_title_missing=title == PLACEHOLDER_TITLE,
        is_illegible=draft.is_illegible,
        transcript=clamp_text(draft.transcript, limits.MAX_PASTED_TEXT_LENGTH),
        target_cookbook_id=target_cookbook_id,
    )
    return content, review


def merge_drafts(
    existing: tuple[RecipeContent, DraftReview], spoken: tuple[RecipeContent, DraftReview]
) -> tuple[RecipeContent, DraftReview]:
    """Append the lines of a recipe that was read aloud to an existing draft, and fill the fields that it lacks."""
    (content, review), (spoken_content, spoken_review) = existing, spoken
    if not spoken_content.ingredients and not spoken_content.steps:
        return existing
    merged_content = RecipeContent(
        title=spoken_content.title if review.is_title_missing else content.title,
        base_servings=spoken_content.base_servings if review.servings_need_review else content.base_servings,
        prep_min=content.prep_min or spoken_content.prep_min,
        cook_min=content.cook_min or spoken_content.cook_min,
        tags=content.tags or spoken_content.tags,
        original_author=content.original_author or spoken_content.original_author,
        notes=content.notes or spoken_content.notes,
        ingredients=(content.ingredients + spoken_content.ingredients)[: limits.MAX_INGREDIENT_COUNT],
        steps=(content.steps + spoken_content.steps)[: limits.MAX_STEP_COUNT],
    )
    merged_review = DraftReview(
        flagged_ingredients=review.flagged_ingredients + spoken_review.flagged_ingredients,
        servings_need_review=review.servings_need_review and spoken_review.servings_need_review,
        is_title_missing=review.is_title_missing and spoken_review.is_title_missing,
        is_illegible=False,
        transcript=spoken_review.transcript,
        target_cookbook_id=review.target_cookbook_id,
    )
    return merged_content, merged_review
