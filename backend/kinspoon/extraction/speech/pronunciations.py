"""The pronunciation dictionary: CMUdict as bundled with PocketSphinx, our additions, and derived word forms."""

from collections import defaultdict
from pathlib import Path

from pocketsphinx import get_model_path

from kinspoon.extraction.vocabulary import DATA_DIRECTORY

MIN_COMPOUND_PART_LENGTH = 4

_SIBILANT_PHONES = {"S", "Z", "SH", "ZH", "CH", "JH"}
_VOICELESS_PHONES = {"P", "T", "K", "F", "TH"}


class PronunciationDictionary:
    def __init__(self) -> None:
        self.entries: dict[str, list[str]] = defaultdict(list)
        for path in (Path(get_model_path("en-us/cmudict-en-us.dict")), DATA_DIRECTORY / "pronunciations.dict"):
            for line in path.read_text(encoding="utf-8").splitlines():
                word, _, phones = line.partition(" ")
                self.entries[remove_variant_number(word)].append(phones)

    def find_pronunciations(self, word: str) -> list[str]:
        """Return the word's phone strings. An unlisted plural, possessive or compound is derived from its parts."""
        if word in self.entries:
            return self.entries[word]
        for suffix in ("'s", "s", "es"):
            if (stem := word.removesuffix(suffix)) in self.entries:
                return [_append_s_suffix(phones) for phones in self.entries[stem]]
        for index in range(MIN_COMPOUND_PART_LENGTH, len(word) - MIN_COMPOUND_PART_LENGTH + 1):
            if word[:index] in self.entries and word[index:] in self.entries:
                return [f"{self.entries[word[:index]][0]} {self.entries[word[index:]][0]}"]
        return []

    def format_entries(self, words: list[str]) -> str:
        """Return the entries for words in PocketSphinx's format, where a second pronunciation is "word(2)"."""
        return "".join(
            f"{word}{f'({number})' if number > 1 else ''} {phones}\n"
            for word in words
            for number, phones in enumerate(self.find_pronunciations(word), start=1)
        )


def remove_variant_number(word: str) -> str:
    return word.partition("(")[0]


def _append_s_suffix(phones: str) -> str:
    last_phone = phones.rpartition(" ")[2]
    if last_phone in _SIBILANT_PHONES:
        return f"{phones} IH Z"
    return f"{phones} S" if last_phone in _VOICELESS_PHONES else f"{phones} Z"
