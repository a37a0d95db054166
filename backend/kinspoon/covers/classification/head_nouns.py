"""Ranks the dish names in a title or in the steps by how likely each is to name the dish."""

import re
from collections import Counter

from kinspoon.covers.classification.vocabulary import Family, load_courses, load_vocabulary
from kinspoon.covers.phrases import PhraseMatch, contains_phrase, normalize_text
from kinspoon.covers.recipe_text import RecipeText

SUBTITLE_SEPARATOR_PATTERN = re.compile(r"[()\[\]{}:|–—!?]|\s-\s")
CONJUNCTION_PATTERN = re.compile(r"[,+]")
DETERMINERS = frozenset({"the", "each", "your", "this", "these"})
ACCOMPANIMENT_PREPOSITIONS = frozenset({"with", "w", "in", "over", "without", "con", "mit"})
FOREIGN_PREPOSITIONS = frozenset({"de", "di", "del", "al", "alla", "au", "aux", "en", "la"})
QUALIFIER_WORDS = frozenset({"on", "for", "from", "by", "using", "to", "that", "than", "like", "plus", "served"})
PREPOSITIONS = ACCOMPANIMENT_PREPOSITIONS | FOREIGN_PREPOSITIONS | QUALIFIER_WORDS


def is_served_with(match: PhraseMatch[Family], dish: Family) -> bool:
    """Return whether match only accompanies dish when a title joins them with "and"."""
    family = match.value
    if family.is_side:
        return family.is_ingredient or not dish.is_side
    return dish.is_complete and (family.is_ingredient or match.phrase in load_courses().accompaniments)


def rank_phrase_matches(matches: list[PhraseMatch[Family]], words: list[str]) -> list[Family]:
    """Order the matches of one noun phrase: last name first, except that a side after "and" ranks last."""

    def is_trailing_side(match: PhraseMatch[Family]) -> bool:
        preceding = (other.value for other in matches if "and" in words[other.end_index : match.word_index])
        return any(is_served_with(match, dish) for dish in preceding)

    return [match.value for match in sorted(matches, key=lambda match: (is_trailing_side(match), -match.word_index))]


def get_phrase_terminators(matches: list[PhraseMatch[Family]]) -> frozenset[str]:
    """Return the words that end a noun phrase after matches. "Of" ends "tart of plums" but not "cream of leek soup"."""
    if not matches:
        return ACCOMPANIMENT_PREPOSITIONS
    return PREPOSITIONS if matches[-1].value.is_ingredient else PREPOSITIONS | {"of"}


def rank_segment_names(segment: str) -> list[Family]:
    """Rank the names that precede any accompaniment, up to the first preposition that follows a name."""
    words = segment.split()
    matches: list[PhraseMatch[Family]] = []
    end_index = 0
    for match in load_vocabulary().name_index.find_matches(segment):
        if get_phrase_terminators(matches).intersection(words[end_index : match.word_index]):
            break
        end_index = match.end_index
        if match.value.rules:
            matches.append(match)
    return rank_phrase_matches(matches, words)


def rank_head_nouns(title: str) -> list[Family]:
    """Return the families named in title and its subtitles, most likely head noun first."""
    subtitles = SUBTITLE_SEPARATOR_PATTERN.split(CONJUNCTION_PATTERN.sub(" and ", title))
    segments = [rank_segment_names(normalize_text(subtitle)) for subtitle in subtitles]
    heads = [families[0] for families in segments if families]
    if heads and heads[0].is_ingredient:
        heads.sort(key=lambda family: family.is_ingredient or family.is_side)
    return heads + [family for families in segments for family in families[1:]]


def rank_step_names(text: RecipeText) -> list[Family]:
    """Return the dishes that the steps refer to ("cool the muffins"), most frequent first."""
    preceding_words = ["", *text.steps.split()]
    matches = [
        match
        for match in load_vocabulary().name_index.find_matches(text.steps)
        if preceding_words[match.word_index] in DETERMINERS
        and not (match.value.is_ingredient or match.value.is_side or match.phrase in load_courses().components)
        and not contains_phrase(text.ingredients, [match.phrase])
    ]
    families_by_name = {match.phrase: match.value for match in matches}
    return [families_by_name[name] for name, _ in Counter(match.phrase for match in matches).most_common()]
