"""Division of unpunctuated speech into sentences, by pauses and by wording."""

import re
from collections.abc import Sequence
from dataclasses import replace

from kinspoon.extraction.foods import ends_with_food, ends_with_word_class
from kinspoon.extraction.ingredients.amounts import split_amount
from kinspoon.extraction.normalization import convert_to_sentence_case
from kinspoon.extraction.speech.words import SpokenWord, join_words
from kinspoon.extraction.text.durations import TIME_UNIT
from kinspoon.extraction.text.steps import is_instruction
from kinspoon.extraction.vocabulary import WORD_CLASSES

SHORT_PAUSE_SECONDS = 0.12
LONG_PAUSE_SECONDS = 0.6
LOOKAHEAD_WORD_COUNT = 6

INGREDIENT_INTRODUCTION = (
    r"(?:for the (?P<section>\w+(?: \w+)?) )?"
    r"(?:(?:all )?(?:you|we|i)(?:'ll| will|'re going to| are going to|'m going to)?(?: also| just)? (?:need|want|use|have)(?! to\b)(?: is)?"
    r"|(?:the )?ingredients are|^ingredients)\b"
)
_STATEMENT_START = re.compile(
    rf"(?!ingredients){INGREDIENT_INTRODUCTION}|(?:(?:it|this|that) (?:serves|makes|feeds)|serves|this is|these are|here is|here's|today|that's|(?:prep|cook) time|i got)\b"
)
_SEQUENCE_WORD = re.compile(r"(?:and )?(?:then|next|now|finally|meanwhile|first|after)\b")
_SUBJECT = re.compile(r"(?:i|we|you|she|he|they|it|my|the kids|thanks?)(?:'\w+)?\b")
_OPEN_WORDS = {*WORD_CLASSES["connectives"], *WORD_CLASSES["instruction_openers"], *WORD_CLASSES["verb_predecessors"]}


def split_sentences(words: Sequence[SpokenWord]) -> list[list[SpokenWord]]:
    """Return the sentences in words, with a comma appended to each word that ends a list item."""
    sentences: list[list[SpokenWord]] = []
    for index, word in enumerate(words):
        following_text = join_words(words[index : index + LOOKAHEAD_WORD_COUNT])
        if not sentences or _starts_sentence(sentences[-1], word.pause_seconds, following_text):
            sentences.append([])
        elif _starts_list_item(sentences[-1], word.pause_seconds, following_text):
            sentences[-1][-1] = replace(sentences[-1][-1], text=f"{sentences[-1][-1].text},")
        sentences[-1].append(word)
    return sentences


def format_sentence(text: str) -> str:
    return (
        convert_to_sentence_case(
            re.sub(r"\b(?:i|fahrenheit|celsius)\b", lambda match: match[0].title(), text).strip(" ,")
        )
        + "."
    )


def _starts_sentence(sentence: list[SpokenWord], pause_seconds: float, text: str) -> bool:
    previous_text = join_words(sentence[-LOOKAHEAD_WORD_COUNT:])
    if sentence[-1].text in _OPEN_WORDS or re.fullmatch(r"for the \w+(?: \w+)?|after \w+(?: \w+)?", previous_text):
        return False
    if _STATEMENT_START.match(text) or _SEQUENCE_WORD.match(text):
        return True
    if text.partition(" ")[0] in WORD_CLASSES["connectives"] and not (
        text.startswith("in a ") and pause_seconds >= SHORT_PAUSE_SECONDS
    ):
        return False
    if pause_seconds < SHORT_PAUSE_SECONDS:
        ends_clause = ends_with_food(previous_text) or re.fullmatch(f"{TIME_UNIT}|degrees", sentence[-1].text)
        return bool(
            ends_clause
            and text.partition(" ")[0] in WORD_CLASSES["instruction_verbs"]
            and re.match(r"\w+ (?:the|it|them|in|for|at|until|everything)\b", text)
        )
    amount, remainder = split_amount(join_words(sentence[-2:]))
    if sentence[-1].text.isdigit() or (amount.unit and not remainder):
        return is_instruction(text)
    return bool(is_instruction(text) or _SUBJECT.match(text)) or (
        pause_seconds >= LONG_PAUSE_SECONDS and not _starts_list_item(sentence, pause_seconds, text)
    )


def _starts_list_item(sentence: list[SpokenWord], pause_seconds: float, text: str) -> bool:
    previous_text = join_words(sentence[-LOOKAHEAD_WORD_COUNT:])
    if not ends_with_food(previous_text) and not ends_with_word_class(previous_text, "preparations"):
        return False
    is_connective = text.partition(" ")[0] in WORD_CLASSES["connectives"]
    return split_amount(text)[0].quantity is not None or (pause_seconds >= SHORT_PAUSE_SECONDS and not is_connective)
