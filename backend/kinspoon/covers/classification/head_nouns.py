"""Ranks the dish names in a title by how likely each is to be the head noun."""

import re

from kinspoon.covers.classification.vocabulary import Family, load_vocabulary
from kinspoon.covers.phrases import PhraseMatch, normalize_text

SUBTITLE_SEPARATOR_PATTERN = re.compile(r"[()\[\]{}:|–—!?]|\s-\s")
ENGLISH_PREPOSITIONS = frozenset({"with", "w", "in", "on", "over", "for", "from", "by", "using", "without", "to"})
FOREIGN_PREPOSITIONS = frozenset({"con", "mit", "de", "di", "del", "al", "alla", "au", "aux", "en", "la"})
PREPOSITIONS = ENGLISH_PREPOSITIONS | FOREIGN_PREPOSITIONS


def rank_phrase_matches(matches: list[PhraseMatch[Family]], words: list[str]) -> list[Family]:
    """Order the matches of one noun phrase: last name first, except that a side after "and" ranks last."""

    def is_trailing_side(match: PhraseMatch[Family]) -> bool:
        preceding = (other.value for other in matches if "and" in words[other.word_index : match.word_index])
        return match.value.is_side and any(match.value.is_ingredient or not other.is_side for other in preceding)

    return [match.value for match in sorted(matches, key=lambda match: (is_trailing_side(match), -match.word_index))]


def split_segment_heads(segment: str) -> tuple[list[Family], list[Family]]:
    """Return the ranked names before the first preposition that follows a name, and the names after it."""
    words = segment.split()
    matches = [match for match in load_vocabulary().name_index.find_matches(segment) if match.value.rules]
    for match_index in range(1, len(matches)):
        previous = matches[match_index - 1]
        gap = words[previous.word_index + len(previous.phrase.split()) : matches[match_index].word_index]
        if PREPOSITIONS.intersection(gap):
            return rank_phrase_matches(matches[:match_index], words), rank_phrase_matches(matches[match_index:], words)
    return rank_phrase_matches(matches, words), []


def rank_head_nouns(title: str) -> list[Family]:
    """Return the families named in title, most likely head noun first. Sides after a preposition are omitted."""
    heads: list[Family] = []
    modifiers: list[Family] = []
    for segment in SUBTITLE_SEPARATOR_PATTERN.split(title):
        leading, trailing = split_segment_heads(normalize_text(segment))
        heads += leading[:1]
        modifiers += leading[1:] + [family for family in trailing if not family.is_side]
    if heads and heads[0].is_ingredient:
        heads.sort(key=lambda family: family.is_ingredient or family.is_side)
    return heads + modifiers
