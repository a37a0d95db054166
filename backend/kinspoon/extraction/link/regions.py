"""Location of the ingredient list and the steps among a page's blocks.

Each block gets a score for how much it resembles an ingredient or a step. A region is the contiguous range of blocks
with the highest total score, extended to whole lists.
"""

import re
from collections.abc import Sequence

from kinspoon.extraction.foods import contains_food, starts_with_food
from kinspoon.extraction.link.blocks import TextBlock
from kinspoon.extraction.text.classification import PART_HEADING_KINDS, LineKind
from kinspoon.extraction.text.steps import find_sentence_spans, is_instruction

BARRIER_SCORE = -1000.0
MAX_INGREDIENT_LENGTH = 220
MIN_STEP_WORD_COUNT = 5
MIN_STEP_REGION_SCORE = 4.0

_STEP_CLASS = re.compile("instruction|direction|method|preparation|step")
_NUTRITION_TEXT = re.compile(
    r"\b(?:calories|kcal|carbs|carbohydrates?|cholesterol|saturated|fib(?:er|re))\b", re.IGNORECASE
)
_ADVICE_HEADING = re.compile(r"\b(?:tips|notes|faqs?|stor(?:e|age|ing)|reheat\w*|leftovers)\b", re.IGNORECASE)
_PERSONAL_TEXT = re.compile(r"\b(?:I|my|our|us|recipes?|e-?mail|website|instagram|comments?)\b", re.IGNORECASE)


def find_ingredient_region(blocks: Sequence[TextBlock]) -> range:
    region, _ = _find_best_range([_score_ingredient(block) for block in blocks], range(len(blocks)))
    region = _extend_to_whole_lists(blocks, region, range(len(blocks)))
    has_section_heading = region.start > 0 and blocks[region.start - 1].kind is LineKind.SECTION_HEADING
    return range(region.start - has_section_heading, region.stop)


def find_step_region(blocks: Sequence[TextBlock], ingredient_region: range) -> range:
    """Prefer steps after the ingredients, because blogs narrate the same steps before the recipe itself."""
    scores = [_score_step(block) for block in blocks]
    for bounds in (range(ingredient_region.stop, len(blocks)), range(ingredient_region.start)):
        region, score = _find_best_range(scores, bounds)
        if score >= MIN_STEP_REGION_SCORE:
            return _extend_to_whole_lists(blocks, region, bounds)
    return range(0)


def _score_ingredient(block: TextBlock) -> float:
    if block.kind in PART_HEADING_KINDS:
        return 3 if block.kind is LineKind.INGREDIENTS_HEADING else BARRIER_SCORE
    if "nutrition" in block.class_names or _NUTRITION_TEXT.search(block.text):
        return -3
    is_listed = block.list_element is not None
    bonus = 1 if is_listed and "ingredient" in block.class_names else 0
    if block.kind in (LineKind.INSTRUCTION, LineKind.PROSE) or len(block.text) > MAX_INGREDIENT_LENGTH:
        return -3 + 2 * bonus
    if block.kind is LineKind.MEASURED_INGREDIENT and not block.is_heading:
        return (2 if contains_food(block.text) else -0.1) + bonus
    names_food = contains_food(block.text) if is_listed else starts_with_food(block.text)
    is_food_line = names_food and block.kind is LineKind.PHRASE and not block.is_heading
    return (0.1 if is_food_line else -0.6) + bonus / 2


def _score_step(block: TextBlock) -> float:
    if block.kind in PART_HEADING_KINDS:
        return 6 if block.kind is LineKind.STEPS_HEADING else -12
    if "notes" in block.class_names or (block.is_heading and _ADVICE_HEADING.search(block.text)):
        return -12
    bonus = 1.5 if _STEP_CLASS.search(block.class_names) else 0
    if block.is_heading or len(block.text.split()) < MIN_STEP_WORD_COUNT:
        is_short_step = block.kind is LineKind.INSTRUCTION and block.text.endswith((".", "!"))
        return 1 if is_short_step else -0.8 + bonus / 2
    if any(is_instruction(block.text[start:end]) for start, end in find_sentence_spans(block.text)):
        return (-0.5 if _PERSONAL_TEXT.search(block.text) and block.kind is not LineKind.INSTRUCTION else 2) + bonus
    return -1.4 + bonus


def _find_best_range(scores: Sequence[float], bounds: range) -> tuple[range, float]:
    """Return the subrange of bounds with the highest total score (Kadane's algorithm), and that total."""
    best_range, best_total = range(0), 0.0
    start_index, total = bounds.start, 0.0
    for index in bounds:
        if total <= 0:
            start_index, total = index, 0.0
        total += scores[index]
        if total > best_total:
            best_range, best_total = range(start_index, index + 1), total
    return best_range, best_total


def _extend_to_whole_lists(blocks: Sequence[TextBlock], region: range, bounds: range) -> range:
    if not region:
        return region
    edge_lists = {blocks[region[0]].list_element, blocks[region[-1]].list_element} - {None}
    indexes = [*region, *(index for index in bounds if blocks[index].list_element in edge_lists)]
    return range(min(indexes), max(indexes) + 1)
