"""Generation of cooking sentences from data/speech_templates.toml."""

import random
import re
import tomllib
from collections.abc import Iterator

from kinspoon.extraction.foods import DISH_NAMES, FOOD_NAMES, ends_with_word_class
from kinspoon.extraction.speech.pronunciations import PronunciationDictionary
from kinspoon.extraction.vocabulary import DATA_DIRECTORY, WORD_CLASSES

RANDOM_SEED = 1

_RULE_REFERENCE = re.compile(r"<(\w+)>")


def generate_sentences(sentence_count: int, dictionary: PronunciationDictionary) -> Iterator[list[str]]:
    """Yield the words of sentence_count sentences. The sequence is the same on every call."""
    rules = _load_word_lists(dictionary) | load_templates()
    # After the split, even indexes hold literal text and odd indexes hold rule names.
    parsed_rules = {name: [_RULE_REFERENCE.split(text) for text in texts] for name, texts in rules.items()}
    generator = random.Random(RANDOM_SEED)

    def expand_rule(name: str) -> str:
        parts = generator.choice(parsed_rules[name]).copy()
        parts[1::2] = map(expand_rule, parts[1::2])
        return "".join(parts)

    for _ in range(sentence_count):
        yield expand_rule("sentence").split()


def load_templates() -> dict[str, list[str]]:
    return tomllib.loads((DATA_DIRECTORY / "speech_templates.toml").read_text(encoding="utf-8"))


def _load_word_lists(dictionary: PronunciationDictionary) -> dict[str, list[str]]:
    countable_foods = [
        name for name in FOOD_NAMES if ends_with_word_class(name, "countable_nouns") and not name.endswith("s")
    ]
    word_lists = WORD_CLASSES | {
        "catalog_food": [
            _pluralize_name(name) if ends_with_word_class(name, "plural_nouns") else name for name in FOOD_NAMES
        ],
        "catalog_name": FOOD_NAMES,
        "catalog_dish": DISH_NAMES,
        "countable_food": countable_foods,
        "countable_foods": [_pluralize_name(name) for name in countable_foods],
    }
    return {
        name: [phrase for phrase in phrases if all(map(dictionary.find_pronunciations, phrase.split()))]
        for name, phrases in word_lists.items()
    }


def _pluralize_name(name: str) -> str:
    for pattern, replacement in (
        (r"leaf$", "leaves"),
        (r"(?<=[^aeiou])[yi]$", "ies"),
        (r"(ato|ch|sh)$", r"\1es"),
        (r"s$", "s"),
    ):
        if re.search(pattern, name):
            return re.sub(pattern, replacement, name)
    return f"{name}s"
