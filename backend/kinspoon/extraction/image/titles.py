"""Location of the title by its size, wording and position."""

from collections.abc import Sequence

from kinspoon.extraction.foods import contains_food, ends_with_dish
from kinspoon.extraction.image.page_text import classify_transcription
from kinspoon.extraction.image.text_line import compute_typical_x_height
from kinspoon.extraction.image.transcription import TranscribedLine
from kinspoon.extraction.text.classification import LineKind
from kinspoon.extraction.text.metadata import RecipeMetadata

MIN_TITLE_SIZE_RATIO = 1.15
MAX_SIZE_SCORE = 2
DISH_BONUS = 0.6
FOOD_BONUS = 0.3
PROXIMITY_BONUS_PER_LINE = 0.04
MAX_TITLE_WORD_COUNT = 9
MAX_WRAPPED_SIZE_DIFFERENCE = 0.12
MAX_WRAPPED_PITCH = 3
"""In x-heights."""


def find_title_lines(lines: Sequence[TranscribedLine]) -> list[TranscribedLine]:
    """Return the lines above the ingredients that stand out as the title. Without any, the parser decides."""
    body_height = compute_typical_x_height([line.geometry for line in lines])
    header = lines[: _find_ingredients_start(lines, body_height)]
    labelled_fields = RecipeMetadata()
    scores = {
        line: _score_title(line, body_height) + PROXIMITY_BONUS_PER_LINE * index
        for index, line in enumerate(header)
        if labelled_fields.consume_fields(line.text) == line.text and _is_title_candidate(line, body_height)
    }
    if labelled_fields.title or not scores:
        return []
    best_line = max(scores, key=lambda line: scores[line])
    return [line for line in scores if _is_same_heading(line, best_line)]


def _find_ingredients_start(lines: Sequence[TranscribedLine], body_height: float) -> int:
    """Return the index of the first of two nearby ingredients. A lone one may be a title such as "7 Layer Salad"."""
    is_ingredient = [
        line.text[0].isnumeric() and classify_transcription(line) is LineKind.MEASURED_INGREDIENT for line in lines
    ]
    for index, line in enumerate(lines):
        is_enlarged = line.is_printed and line.geometry.x_height > MIN_TITLE_SIZE_RATIO**2 * body_height
        if is_ingredient[index] and any(is_ingredient[index + 1 : index + 4]) and not is_enlarged:
            return index
    return 0


def _is_title_candidate(line: TranscribedLine, body_height: float) -> bool:
    is_enlarged = line.geometry.x_height >= MIN_TITLE_SIZE_RATIO * body_height
    is_emphasized = is_enlarged or (line.text.isupper() and contains_food(line.text))
    kind = classify_transcription(line)
    if not line.is_printed:
        words = line.text.split()
        return kind is LineKind.PHRASE and any(ends_with_dish(" ".join(words[: end + 1])) for end in range(len(words)))
    return (
        is_emphasized
        and kind in (LineKind.PHRASE, LineKind.INSTRUCTION, LineKind.MEASURED_INGREDIENT)
        and len(line.text.split()) <= MAX_TITLE_WORD_COUNT
        and not line.text.endswith((".", ","))
    )


def _score_title(line: TranscribedLine, body_height: float) -> float:
    size_score = min(line.geometry.x_height / body_height, MAX_SIZE_SCORE)
    return size_score + DISH_BONUS * ends_with_dish(line.text) + FOOD_BONUS * contains_food(line.text)


def _is_same_heading(line: TranscribedLine, other: TranscribedLine) -> bool:
    x_height = other.geometry.x_height
    return (
        abs(line.geometry.x_height - x_height) < MAX_WRAPPED_SIZE_DIFFERENCE * x_height
        and abs(line.geometry.row - other.geometry.row) < MAX_WRAPPED_PITCH * x_height
    )
