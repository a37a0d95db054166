"""Sentences and steps."""

import re
from itertools import groupby

from kinspoon.extraction.draft import DraftStep
from kinspoon.extraction.foods import ends_with_food
from kinspoon.extraction.ingredients.units import CONTAINER_UNIT, MEASURE_UNIT
from kinspoon.extraction.normalization import convert_to_sentence_case
from kinspoon.extraction.text.durations import find_timer_seconds
from kinspoon.extraction.vocabulary import build_word_pattern

MIN_STEP_WORD_COUNT = 3

STEP_NUMBER = re.compile(r"(?:step ?\d{1,2}\b ?[.):–—-]?|\(?\d{1,2} ?(?:\.?\)|[.:](?!\d))) ?", re.IGNORECASE)
_INSTRUCTION_START = re.compile(
    rf"{build_word_pattern('instruction_verbs', 'instruction_openers')}(?!-)", re.IGNORECASE
)
_AMBIGUOUS_VERB_USE = re.compile(
    rf"{build_word_pattern('ambiguous_verbs')}"
    r"(?::| (?:the|an?|all|both|it|them|together|well|in|on|with|until|lightly|your|for \d+)\b)"
    r"|(?:cream|brown|crumble) (?!of |or |for |to |and |\()",
    re.IGNORECASE,
)
_SUBHEADING = re.compile(r"[A-Z][a-z]+(?: (?:the|and|[A-Z][a-z]+)){0,3}")
_SENTENCE_END = re.compile(r"[.!?][)\"]? ")
_ABBREVIATION = re.compile(
    rf"(?<![a-z])(?:{MEASURE_UNIT}|{CONTAINER_UNIT}|approx|deg|doz|e\.g|fl|hrs?|in|lge?|med|mins?|mod|mrs?|no|sm|sq|st|temp|[a-z])$",
    re.IGNORECASE,
)
_MAX_ABBREVIATION_LENGTH = 16


def is_instruction(text: str) -> bool:
    """Return whether text starts like a step. "Cream the butter" does; "Cream cheese" does not."""
    if _INSTRUCTION_START.match(text):
        return True
    first_clause = text.partition(",")[0]
    return bool(_AMBIGUOUS_VERB_USE.match(text)) and not (first_clause.count(" ") < 2 and ends_with_food(first_clause))


def find_sentence_spans(text: str) -> list[tuple[int, int]]:
    """Return the start and end index of each sentence. The period in "1 tsp. salt" ends no sentence."""
    spans = []
    start_index = 0
    for match in _SENTENCE_END.finditer(text):
        following_text = text[match.end() :]
        if _ABBREVIATION.search(text, max(0, match.start() - _MAX_ABBREVIATION_LENGTH), match.start()):
            is_boundary = following_text[:1].isupper() and is_instruction(following_text)
        else:
            is_boundary = not following_text[:1].islower() or is_instruction(following_text)
        if is_boundary:
            spans.append((start_index, match.end() - 1))
            start_index = match.end()
    return [*spans, (start_index, len(text))]


def split_paragraph(text: str) -> list[str]:
    """Split a paragraph at its step numbers or, if it has none, before each instruction longer than "Mix well."."""
    sentences = [text[start_index:end_index] for start_index, end_index in find_sentence_spans(text)]
    if any(map(STEP_NUMBER.fullmatch, sentences[:-1])):
        groups = groupby(sentences, key=lambda sentence: bool(STEP_NUMBER.fullmatch(sentence)))
        return [" ".join(group) for is_number, group in groups if not is_number]
    step_texts = sentences[:1]
    for sentence in sentences[1:]:
        if is_instruction(sentence) and len(sentence.split()) >= MIN_STEP_WORD_COUNT:
            step_texts.append(sentence)
        else:
            step_texts[-1] += f" {sentence}"
    return step_texts


def build_steps(texts: list[str]) -> list[DraftStep]:
    """Return a step for each text that is not a subheading. A single paragraph is split into steps."""
    if 2 * sum(text.endswith(".") for text in texts) >= len(texts):
        texts = [text for text in texts[:-1] if not _SUBHEADING.fullmatch(text)] + texts[-1:]
    if len(texts) == 1:
        texts = split_paragraph(texts[0])
    return [DraftStep(text=convert_to_sentence_case(text), timer_seconds=find_timer_seconds(text)) for text in texts]
