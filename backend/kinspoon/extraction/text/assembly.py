"""Assignment of passages to a recipe's ingredients, steps and notes."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, field, replace

from kinspoon.extraction.draft import DraftIngredient
from kinspoon.extraction.foods import contains_food, split_stems
from kinspoon.extraction.ingredients import parse_ingredient
from kinspoon.extraction.ingredients.plausibility import is_implausible
from kinspoon.extraction.normalization import convert_to_sentence_case
from kinspoon.extraction.source_line import SourceLine
from kinspoon.extraction.text.cards import expand_abbreviations
from kinspoon.extraction.text.classification import PART_HEADING_KINDS, LineKind, classify_text
from kinspoon.extraction.text.mentions import find_mentions, split_ingredient_list
from kinspoon.extraction.text.passages import Passage
from kinspoon.extraction.text.steps import find_sentence_spans, split_paragraph

MAX_UNSPLIT_PARAGRAPH_LENGTH = 280

# "1 tsp soda dissolved in 1 cup water" lists two ingredients.
_COMBINATION_NOTE = re.compile("(?:beaten|dissolved|mixed|sifted|soaked|softened) (?:in|with) ", re.IGNORECASE)


@dataclass
class RecipeBody:
    ingredients: list[DraftIngredient] = field(default_factory=list)
    step_texts: list[str] = field(default_factory=list)
    notes: list[str] = field(default_factory=list)


def assemble_body(passages: Sequence[Passage]) -> RecipeBody:
    assembler = _Assembler(
        upcoming_headings=[passage.kind for passage in passages if passage.kind in PART_HEADING_KINDS]
    )
    for passage in passages:
        assembler.add_passage(passage)
    return assembler.body


def format_section(heading: str) -> str | None:
    return convert_to_sentence_case(heading.strip(" :.*-–—")) or None


class _Assembler:
    """A state machine over passages. A heading fixes the meaning of what follows; otherwise each kind decides."""

    def __init__(self, upcoming_headings: list[LineKind]) -> None:
        self.body = RecipeBody()
        self._upcoming_headings = upcoming_headings
        self._has_ingredients_heading = LineKind.INGREDIENTS_HEADING in upcoming_headings
        self._heading: LineKind | None = None
        self._section: str | None = None
        self._follows_step = False
        # True after a step such as "Sift together:", which the ingredients below it complete.
        self._is_step_open = False
        self._listed_stems: set[str] = set()

    def add_passage(self, passage: Passage) -> None:
        if passage.kind in PART_HEADING_KINDS:
            self._heading = self._upcoming_headings.pop(0)
            self._follows_step = passage.kind is LineKind.STEPS_HEADING
        elif self._heading is LineKind.IGNORED_HEADING:
            return
        elif self._heading is LineKind.NOTES_HEADING or self._is_introduction(passage):
            self.body.notes.append(convert_to_sentence_case(passage.text))
        elif passage.kind is LineKind.SECTION_HEADING:
            self._section = format_section(passage.text)
        elif self._is_ingredient(passage):
            self._add_ingredient_passage(passage)
        else:
            self._add_step(passage, start_index=0)

    def _is_introduction(self, passage: Passage) -> bool:
        if self._heading or self.body.ingredients or self.body.step_texts:
            return False
        if passage.kind is LineKind.PHRASE:
            return self._has_ingredients_heading or not (passage.has_marker or contains_food(passage.text))
        return passage.kind is LineKind.PROSE and (self._has_ingredients_heading or not find_mentions(passage.text))

    def _is_ingredient(self, passage: Passage) -> bool:
        is_sentence = passage.text.endswith((".", "!"))
        if passage.kind is LineKind.MEASURED_INGREDIENT:
            return self._heading is not LineKind.STEPS_HEADING or not is_sentence
        if passage.kind is LineKind.PHRASE:
            return not self._follows_step
        is_inside_list = (
            self._heading is LineKind.INGREDIENTS_HEADING and LineKind.STEPS_HEADING in self._upcoming_headings
        )
        return is_inside_list and not is_sentence and contains_food(passage.text)

    def _add_ingredient_passage(self, passage: Passage) -> None:
        """Add the ingredients that start passage. From its first instruction on, the passage is a step."""
        self._follows_step = False
        for start_index, end_index in find_sentence_spans(passage.text):
            sentence = passage.text[start_index:end_index]
            if start_index and classify_text(sentence) in (LineKind.INSTRUCTION, LineKind.PROSE):
                self._add_step(passage, start_index)
                return
            item_spans, instruction_index = split_ingredient_list(sentence)
            if len(item_spans) == 1 and not start_index and not self._holds_instructions(passage):
                self._add_listed_ingredient(passage.get_excerpt(0, len(passage.text)))
                return
            for item_start, item_end in item_spans:
                self._add_listed_ingredient(passage.get_excerpt(start_index + item_start, start_index + item_end))
            if instruction_index < len(sentence):
                self._add_step(passage, start_index + instruction_index)
                return

    def _holds_instructions(self, passage: Passage) -> bool:
        """In a marked or headed list, a sentence after an ingredient is its note rather than a step."""
        if passage.has_marker or self._heading is LineKind.INGREDIENTS_HEADING:
            return False
        clauses = re.split(r"[.;] ", re.sub(r"\([^()]*\)", "", passage.text))[1:]
        return passage.text.endswith(".") and any(classify_text(clause) is LineKind.INSTRUCTION for clause in clauses)

    def _add_listed_ingredient(self, line: SourceLine) -> None:
        ingredient = self._parse_line(line)
        if self._heading is not LineKind.INGREDIENTS_HEADING and not ingredient.unit and not contains_food(line.text):
            ingredient.needs_review = True
        self.body.ingredients.append(ingredient)
        self._listed_stems.update(split_stems(ingredient.name))
        if self._is_step_open:
            separator = " " if self.body.step_texts[-1].endswith(":") else ", "
            self.body.step_texts[-1] += separator + ingredient.name
        if ingredient.note and _COMBINATION_NOTE.match(ingredient.note):
            for start_index, end_index in find_mentions(ingredient.note):
                self._add_listed_ingredient(replace(line, text=ingredient.note[start_index:end_index]))

    def _add_step(self, passage: Passage, start_index: int) -> None:
        text = passage.text[start_index:]
        is_long_paragraph = not passage.has_marker and len(text) > MAX_UNSPLIT_PARAGRAPH_LENGTH
        self.body.step_texts += split_paragraph(text) if is_long_paragraph else [text]
        self._is_step_open = text.endswith(":")
        self._follows_step = not self._is_step_open
        if not self._has_ingredients_heading:
            for mention_start, mention_end in find_mentions(text):
                self._add_mention(passage.get_excerpt(start_index + mention_start, start_index + mention_end))

    def _add_mention(self, line: SourceLine) -> None:
        """Add an ingredient from a step. If the recipe has a list, add only what the list lacks, and flag it."""
        ingredient = self._parse_line(line)
        is_known_food = contains_food(ingredient.name)
        is_listed = self._listed_stems.issuperset(split_stems(ingredient.name)[-1:])
        if self._listed_stems and (is_listed or not is_known_food or not line.text[0].isnumeric()):
            return
        ingredient.needs_review |= bool(self._listed_stems) or not is_known_food
        self.body.ingredients.append(ingredient)

    def _parse_line(self, line: SourceLine) -> DraftIngredient:
        ingredient = parse_ingredient(expand_abbreviations(line.text))
        ingredient.section = self._section
        ingredient.source_region = line.region
        ingredient.needs_review |= line.needs_review or is_implausible(ingredient)
        return ingredient
