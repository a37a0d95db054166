"""Separation of an ingredient's name from its preparation and comments."""

import re

import ingredient_parser

from kinspoon.extraction.vocabulary import build_word_pattern

_PARENTHETICAL = re.compile(r"[(\[]((?:[^()\[\]]|\([^()]*\))*+)(?:[)\]]|$)")
_WORD = re.compile(r"[^\s,;:]+")
_LISTED_ADJECTIVE = build_word_pattern("food_adjectives", "preparations", "preparation_adverbs")
_ADJECTIVE = rf"(?:{_LISTED_ADJECTIVE}|\w+-\w+|\w+(?:less|[^e]ed)|and|or)"
_ONLY_ADJECTIVES = re.compile(rf"(?>{_ADJECTIVE}(?:[ ,]+|$))*", re.IGNORECASE)
_CLAUSE_SEPARATOR = re.compile(r"[,;:](?!\d)| [-–—]+ |—|--")
PREPARATION = rf"(?:{build_word_pattern('preparation_adverbs')}[ -])*{build_word_pattern('preparations')}"
# In "whipped cream" and "cooked rice" the participle names the product rather than a task for the cook.
_LEADING_PREPARATION = re.compile(
    rf"(?!whipped |cooked |crushed red |minced (?:beef|lamb|pork|meat))(?:{PREPARATION},? (?:(?:and|or|&) )?)+",
    re.IGNORECASE,
)
_TRAILING_COMMENT = re.compile(
    rf" (?=(?:or (?:more |less )?)?(?:to taste|as needed)|to serve|for |if |optional|plus "
    rf"|(?:the )?size of|such as|at room|{PREPARATION}(?:$| in | into | with ))",
    re.IGNORECASE,
)
_EDGE_PUNCTUATION = " ,;:.-–—*"


def split_name(text: str, *, is_packaged: bool) -> tuple[str, list[str]]:
    """Return the name in text and the other phrases as notes. Every word of text is in one of the two.

    When is_packaged is true, a leading participle is part of the product's name: "1 can crushed tomatoes".
    """
    comments = [_unwrap_parentheses(comment) for comment in _PARENTHETICAL.findall(text)]
    text = " ".join(_PARENTHETICAL.sub(" ", text).replace(")", " ").split()).replace(" ,", ",").strip(_EDGE_PUNCTUATION)
    text = re.sub("^of ", "", text, flags=re.IGNORECASE)
    preparation = None if is_packaged else _LEADING_PREPARATION.match(text)
    start_index = preparation.end() if preparation else 0
    end_index = start_index + _find_name_end(text[start_index:])
    notes = [note.strip(_EDGE_PUNCTUATION) for note in (text[:start_index].lower(), text[end_index:], *comments)]
    return text[start_index:end_index].strip(_EDGE_PUNCTUATION), [note for note in notes if note]


def _unwrap_parentheses(text: str) -> str:
    return re.sub(r"^\(([^()]*)\)$", r"\1", text.strip(_EDGE_PUNCTUATION))


def _find_name_end(text: str) -> int:
    """Return the index of the first separator or comment after a noun, or else the end of the labelled name."""
    boundaries = sorted(
        match.start() for pattern in (_CLAUSE_SEPARATOR, _TRAILING_COMMENT) for match in pattern.finditer(text)
    )
    end_index = next((index for index in boundaries if not _ONLY_ADJECTIVES.fullmatch(text[:index])), len(text))
    return _find_labelled_name_end(text[:end_index])


def _find_labelled_name_end(clause: str) -> int:
    """Use the sequence labeller to find a comment with no punctuation before it: "lamb cut in thin slices"."""
    words = list(_WORD.finditer(clause))
    if len(words) < 3:
        return len(clause)
    # The labeller needs an amount before the name, and it evaluates fractions, so "1/0" must not reach it.
    tokens = [re.sub(r"\d", "2", word[0].lower()) for word in words]
    parsed = ingredient_parser.parse_ingredient(f"1 cup {' '.join(tokens)}", separate_names=False, string_units=True)
    name_words = {word for name in parsed.name for word in _WORD.findall(name.text)}
    comments = (parsed.preparation, parsed.comment, parsed.purpose)
    first_comment_words = {comment.text.partition(" ")[0] for comment in comments if comment}
    for word, token in zip(words, tokens, strict=True):
        if not name_words and word.start() and token in first_comment_words:
            return word.start()
        name_words.discard(token)
    return len(clause)
