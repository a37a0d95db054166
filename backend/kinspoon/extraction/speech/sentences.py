"""Division of unpunctuated speech into sentences, by pauses and by wording."""

import re
from collections.abc import Sequence
from dataclasses import replace

from kinspoon.extraction.foods import ends_with_food, ends_with_word_class, starts_with_food
from kinspoon.extraction.ingredients.amounts import split_amount
from kinspoon.extraction.ingredients.quantities import QUANTITY
from kinspoon.extraction.normalization import convert_to_sentence_case
from kinspoon.extraction.speech.words import UNCLEAR_WORD, SpokenWord, join_words
from kinspoon.extraction.text.steps import is_instruction
from kinspoon.extraction.vocabulary import WORD_CLASSES, build_word_pattern

SHORT_PAUSE_SECONDS = 0.12
LONG_PAUSE_SECONDS = 0.6
LOOKAHEAD_WORD_COUNT = 6

SPEAKER = r"(?:you|we|i)(?:'ll| will|(?:'re|'m| are| am) going to)?"
INGREDIENT_INTRODUCTION = (
    r"(?:for the (?P<section>\w+(?: \w+)??),? )?"
    rf"(?:(?:all )?{SPEAKER}(?: also| just)? (?:need|want|use|have)(?! to\b)(?: is)?|(?:the )?ingredients are)\b"
)
_STATEMENT_START = re.compile(
    rf"{INGREDIENT_INTRODUCTION}|(?:(?:it|this|that) (?:serves|makes|feeds)|serves|(?:prep|cook) time"
    r"|this is|these are|here is|here's|today|that's|i got|thanks|thank you)\b"
)
_SEQUENCE_WORD = re.compile(r"(?:and )?(?:then|next|now|finally|meanwhile|first|after)\b")
_SUBJECT = re.compile(r"(?:i|we|you|she|he|they|it|my|the kids|thanks?)(?:'\w+)?\b")
_OPENING_PHRASE = re.compile(r"it|this|that|for the \w+(?: \w+)?|after \w+(?: \w+)?")
_LET_CLAUSE = re.compile(r"\blet(?: \w+){1,2}$")
_CLAUSE_START = re.compile(
    rf"{build_word_pattern('instruction_verbs')} (?:the|it|them|in|for|at|until|everything|an?|{QUANTITY})\b"
    rf"|{build_word_pattern('ambiguous_verbs')} the (?!juice|zest)|s?he "
)
_VERB_PREDECESSORS = {*WORD_CLASSES["instruction_openers"], *WORD_CLASSES["verb_predecessors"]}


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
    if UNCLEAR_WORD.text in (sentence[-1].text, text.partition(" ")[0]):
        return True
    if sentence[-1].text in WORD_CLASSES["connectives"] or _OPENING_PHRASE.fullmatch(previous_text):
        return False
    if sentence[-1].text in _VERB_PREDECESSORS:
        return len(sentence) > 2 and bool(re.match(INGREDIENT_INTRODUCTION, text))
    if _STATEMENT_START.match(text) or _SEQUENCE_WORD.match(text):
        return True
    if pause_seconds < SHORT_PAUSE_SECONDS:
        return bool(_CLAUSE_START.match(text)) and not _LET_CLAUSE.search(previous_text)
    if text.partition(" ")[0] in WORD_CLASSES["connectives"]:
        return text.startswith("in a ") and pause_seconds >= LONG_PAUSE_SECONDS
    if is_instruction(text) or _SUBJECT.match(text):
        return True
    amount, remainder = split_amount(join_words(sentence[-2:]))
    awaits_name = sentence[-1].text.isdigit() or (amount.unit and not remainder)
    return (
        pause_seconds >= LONG_PAUSE_SECONDS and not awaits_name and not _starts_list_item(sentence, pause_seconds, text)
    )


def _starts_list_item(sentence: list[SpokenWord], pause_seconds: float, text: str) -> bool:
    previous_text = join_words(sentence[-LOOKAHEAD_WORD_COUNT:])
    if not ends_with_food(previous_text) and not ends_with_word_class(previous_text, "preparations"):
        return False
    return split_amount(text)[0].quantity is not None or (
        pause_seconds >= SHORT_PAUSE_SECONDS and starts_with_food(text)
    )
