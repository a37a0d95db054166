"""Ranks the dish names in a title by how likely each is to be the head noun."""

import re

from kinspoon.covers.classification.vocabulary import Family, load_vocabulary
from kinspoon.covers.phrases import PhraseMatch, normalize_text

SUBTITLE_SEPARATOR_PATTERN = re.compile(r"[()\[\]{}:|–—!?]|\s-\s")
ACCOMPANIMENT_PREPOSITIONS = frozenset({"with", "w", "in", "over", "without", "con", "mit"})
FOREIGN_PREPOSITIONS = frozenset({"de", "di", "del", "al", "alla", "au", "aux", "en", "la"})
PREPOSITIONS = ACCOMPANIMENT_PREPOSITIONS | FOREIGN_PREPOSITIONS | {"on", "for", "from", "by", "using", "to"}


def rank_phrase_matches(matches: list[PhraseMatch[Family]], words: list[str]) -> list[Family]:
    """Order the matches of one noun phrase: last name first, except that a side after "and" ranks last."""

    def is_trailing_side(match: PhraseMatch[Family]) -> bool:
        preceding = (other.value for other in matches if "and" in words[other.word_index : match.word_index])
        return match.value.is_side and any(match.value.is_ingredient or not other.is_side for other in preceding)

    return [match.value for match in sorted(matches, key=lambda match: (is_trailing_side(match), -match.word_index))]


def rank_segment_names(segment: str) -> list[Family]:
    """Rank the names that precede any accompaniment, up to the first preposition that follows a name."""
    words = segment.split()
    matches: list[PhraseMatch[Family]] = []
    end_index = 0
    for match in load_vocabulary().name_index.find_matches(segment):
        separators = PREPOSITIONS if matches else ACCOMPANIMENT_PREPOSITIONS
        if separators.intersection(words[end_index : match.word_index]):
            break
        end_index = match.word_index + len(match.phrase.split())
        if match.value.rules:
            matches.append(match)
    return rank_phrase_matches(matches, words)


def rank_head_nouns(title: str) -> list[Family]:
    """Return the families named in title and its subtitles, most likely head noun first."""
    segments = [rank_segment_names(normalize_text(segment)) for segment in SUBTITLE_SEPARATOR_PATTERN.split(title)]
    heads = [families[0] for families in segments if families]
    if heads and heads[0].is_ingredient:
        heads.sort(key=lambda family: family.is_ingredient or family.is_side)
    return heads + [family for families in segments for family in families[1:]]
