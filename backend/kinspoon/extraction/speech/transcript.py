"""Conversion of recognized words to a draft."""

import re
from collections.abc import Sequence

from kinspoon.extraction.draft import Draft
from kinspoon.extraction.foods import contains_food, ends_with_word_class, split_stems
from kinspoon.extraction.ingredients import parse_ingredient
from kinspoon.extraction.ingredients.amounts import split_amount
from kinspoon.extraction.source_line import SourceLine
from kinspoon.extraction.speech.cleanup import apply_corrections, convert_numbers, remove_hesitations
from kinspoon.extraction.speech.introduction import consume_introduction, consume_servings
from kinspoon.extraction.speech.sentences import INGREDIENT_INTRODUCTION, SPEAKER, format_sentence, split_sentences
from kinspoon.extraction.speech.words import SpokenWord, convert_to_word_slice, join_words
from kinspoon.extraction.text import parse_recipe_lines
from kinspoon.extraction.text.durations import find_timer_seconds
from kinspoon.extraction.text.mentions import find_mentions, find_unmeasured_foods
from kinspoon.extraction.text.metadata import RecipeMetadata
from kinspoon.extraction.text.steps import is_instruction
from kinspoon.extraction.vocabulary import build_word_pattern

MIN_AMOUNT_CONFIDENCE = 0.85
MIN_NAME_CONFIDENCE = 0.6

_FUNCTION_WORDS = {"a", "an", "and", "of", "the"}
_LEAD_IN = re.compile(rf"(?:{build_word_pattern('lead_ins')},? )*")
_SUBJECT = re.compile(rf"^(?:{SPEAKER} (?:want to |need to )?)?(?:just |go ahead and )?")
_INGREDIENT_INTRODUCTION = re.compile(rf"{INGREDIENT_INTRODUCTION}|(?:take|get|ingredients)\b(?! it| them| the)")
_COOKING_VERB = re.compile(build_word_pattern("instruction_verbs"))


def parse_spoken_words(words: Sequence[SpokenWord]) -> Draft:
    """Return the recipe in words. The draft's transcript keeps every word, including corrected ones."""
    words = convert_numbers(words)
    recipe = _SpokenRecipe()
    for sentence in split_sentences(apply_corrections(remove_hesitations(words))):
        recipe.add_sentence(sentence)
    draft = parse_recipe_lines(recipe.build_lines(), recipe.metadata)
    draft.transcript = " ".join(format_sentence(join_words(sentence)) for sentence in split_sentences(words))
    return draft


class _SpokenRecipe:
    """Collects sentences as the lines of a written recipe."""

    def __init__(self) -> None:
        self.metadata = RecipeMetadata()
        self._ingredient_lines: list[SourceLine] = []
        self._step_lines: list[SourceLine] = []
        self._listed_names: list[set[str]] = []
        self._mentioned_stems: set[str] = set()

    def build_lines(self) -> list[SourceLine]:
        return [SourceLine("Ingredients"), *self._ingredient_lines, SourceLine("Method"), *self._step_lines]

    def add_sentence(self, words: list[SpokenWord]) -> None:
        if lead_in := _LEAD_IN.match(join_words(words)):
            words = words[len(lead_in[0].split()) :]
        text = consume_servings(join_words(words), self.metadata)
        mentions = find_mentions(text)
        introduction = _INGREDIENT_INTRODUCTION.match(text)
        is_opening = not (introduction or self._ingredient_lines or self._step_lines)
        if is_opening and consume_introduction(text, self.metadata):
            self._add_mentions(words, is_list=True)
            return
        if introduction and introduction["section"]:
            self._ingredient_lines.append(SourceLine(f"For the {introduction['section']}:"))
        is_list = bool(introduction or (mentions and mentions[0][0] == 0))
        imperative = _SUBJECT.sub("", text)
        if is_list:
            is_step = bool(_COOKING_VERB.search(text, introduction.end() if introduction else 0))
        else:
            is_step = is_instruction(imperative) or bool(find_timer_seconds(text) or (mentions and self._step_lines))
        self._add_mentions(words, is_list=not is_step)
        if is_list or is_step:
            self._add_unmeasured_foods(words, is_list=is_list)
        if is_step:
            self._step_lines.append(
                SourceLine(f"- {format_sentence(imperative if is_instruction(imperative) else text)}")
            )

    def _add_mentions(self, words: list[SpokenWord], *, is_list: bool) -> None:
        """Add each ingredient with an amount. A step's mention of a listed ingredient is a use of it."""
        text = join_words(words)
        for start_index, end_index in find_mentions(text):
            mention = text[start_index:end_index]
            stems = set(split_stems(parse_ingredient(mention).name))
            if is_list:
                self._listed_names.append(stems)
            elif any(stems <= name for name in self._listed_names):
                continue
            mention_words = words[convert_to_word_slice(text, (start_index, end_index))]
            self._add_ingredient(mention, needs_review=_is_doubtful(mention_words))

    def _add_unmeasured_foods(self, words: list[SpokenWord], *, is_list: bool) -> None:
        """Add each new food that has no amount, flagged because its amount may have been misheard."""
        text = join_words(words)
        for start_index, end_index in find_unmeasured_foods(text):
            name = text[start_index:end_index]
            confidence = min(word.confidence for word in words[convert_to_word_slice(text, (start_index, end_index))])
            is_new = split_stems(name)[-1] not in self._mentioned_stems and not ends_with_word_class(name, "components")
            if is_list or (is_new and start_index > 0 and confidence >= MIN_AMOUNT_CONFIDENCE):
                self._add_ingredient(name, needs_review=True)

    def _add_ingredient(self, text: str, *, needs_review: bool) -> None:
        self._ingredient_lines.append(SourceLine(f"- {text}", needs_review))
        self._mentioned_stems.update(split_stems(text))


def _is_doubtful(words: list[SpokenWord]) -> bool:
    """Check the confidence of an ingredient's words. A function word matters only as the quantity, in "a cup"."""
    text = join_words(words)
    amount_word_count = len(words) - len(split_amount(text)[1].split()) or len(words)
    return not contains_food(text) or any(
        word.confidence < (MIN_AMOUNT_CONFIDENCE if index < amount_word_count else MIN_NAME_CONFIDENCE)
        for index, word in enumerate(words)
        if index == 0 or word.text not in _FUNCTION_WORDS
    )
