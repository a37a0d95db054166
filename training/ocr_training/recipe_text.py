"""Sampling of recipe text for synthetic lines and for the language model."""

import csv
import io
import random
import re
from collections import Counter
from pathlib import Path

from ocr_training.alphabet import normalize_label
from ocr_training.data_files import load_data_file
from ocr_training.sampling import WeightedSampler, sample_boolean
from ocr_training.sources import INGREDIENT_PHRASES, RECIPES

CARD_FOOD_COUNT = 350
"""The number of occurrences that each food of vocabulary.toml adds to those in the published recipes."""


def prepare_text(work_directory: Path, word_list_path: Path) -> None:
    """Write the normalized phrases of each kind to text/KIND.txt, one a line."""
    table = INGREDIENT_PHRASES.read_file(work_directory, "nyt-ingredients-snapshot-2015.csv").decode()
    rows = list(csv.DictReader(io.StringIO(table)))
    recipe_paths = [path for path in RECIPES.list_files(work_directory) if re.fullmatch(r"content/.*\.md", path)]
    recipes = "\n".join(RECIPES.read_file(work_directory, path).decode() for path in recipe_paths)
    phrases = {
        "names": [row["name"] for row in rows],
        "comments": [row["comment"] for row in rows],
        "ingredients": sorted({row["input"] for row in rows if "<" not in row["input"]}),
        "steps": [step for step in re.findall(r"^\d+\. (.+(?:\n +\w.+)*)", recipes, re.MULTILINE) if "](" not in step],
        "titles": re.findall(r'^title: "(.+)"', recipes, re.MULTILINE),
        "words": re.findall("^[a-z]{2,9}$", word_list_path.read_text(encoding="utf-8"), re.MULTILINE),
    }
    (work_directory / "text").mkdir(exist_ok=True)
    for kind, texts in phrases.items():
        labels = filter(None, map(normalize_label, texts))
        (work_directory / "text" / f"{kind}.txt").write_text("\n".join(labels), encoding="utf-8")


def build_phrase_sampler(phrases: list[str], max_length: int) -> WeightedSampler[str]:
    """Sample the short, repeated phrases, with a flattened frequency distribution."""
    return WeightedSampler(
        (phrase, count**0.75)
        for phrase, count in Counter(phrases).items()
        if count >= 2 and len(phrase) <= max_length and re.fullmatch("[a-z][a-z. ]+", phrase)
    )


class RecipeTextSampler:
    def __init__(self, work_directory: Path) -> None:
        paths = (work_directory / "text").glob("*.txt")
        self.phrases = {path.stem: path.read_text(encoding="utf-8").splitlines() for path in paths}
        vocabulary = load_data_file("vocabulary")
        self.phrases |= {kind: values for kind, values in vocabulary.items() if isinstance(values, list)}
        self.names = build_phrase_sampler(self.phrases["names"] + self.phrases["foods"] * CARD_FOOD_COUNT, 22)
        self.comments = build_phrase_sampler(self.phrases["comments"], 16)
        self.quantities = WeightedSampler[str](vocabulary["quantities"].items())
        self.balanced_quantities = WeightedSampler[str](
            (quantity, weight**0.4) for quantity, weight in vocabulary["quantities"].items()
        )
        abbreviations = vocabulary["abbreviated_units"].items()
        variants = [(unit + suffix, weight / 2) for unit, weight in abbreviations for suffix in ("", ".")]
        self.units = WeightedSampler[str]([*vocabulary["units"].items(), *variants])

    def sample_phrase(self, kind: str) -> str:
        return random.choice(self.phrases[kind])

    def sample_amount(self) -> str:
        """Favor rare quantities, which the recognizer would otherwise read as common ones."""
        return f"{self.balanced_quantities.sample_item()} {self.units.sample_item()}".strip()

    def sample_ingredient(self) -> str:
        amount = f"{self.quantities.sample_item()} {self.units.sample_item()}".strip()
        name = self.names.sample_item()
        if " " not in amount and sample_boolean(0.4):
            name = self.sample_phrase("counted_foods")
        elif sample_boolean(0.1):
            name = f"{self.comments.sample_item()} {name}"
        elif sample_boolean(0.1):
            name += random.choice([", {}", " ({})", " {}", " - {}"]).format(self.comments.sample_item())
        if sample_boolean(0.06):
            amount = random.choice(["", "", "", "pinch", "pinch of", "dash", "dash of"])
        elif sample_boolean(0.03):
            amount = f"{random.choice([10, 25, 50]) * random.randint(1, 16)} {random.choice(['g', 'g', 'ml'])}"
        elif sample_boolean(0.03):
            size = random.choice(["({} oz.)", "{} oz", "({} ounces)", "- {} oz."]).format(random.randint(3, 20))
            amount = f"{random.choice('1112')} {size} {random.choice(['can', 'pkg.', 'jar', 'package'])}"
        return f"{amount} {name}".strip()

    def sample_baking_time(self) -> str:
        temperature = f"{random.randrange(250, 476, 25)}{random.choice(['', '°', '°', '°f'])}"
        prefix = random.choice(
            [f"bake at {temperature}", f"bake {temperature}", f"{temperature} oven", "cook", "about"]
        )
        duration = random.choice([random.randint(1, 20), random.randrange(5, 61, 5)])
        return f"{prefix}{random.choice([' ', ' for ', ' - '])}{duration} {self.sample_phrase('time_units')}"

    def sample_card_step(self) -> str:
        ending = random.choice([self.names.sample_item(), self.sample_phrase("phrases")])
        parts = [self.sample_phrase("verbs"), self.names.sample_item(), self.sample_phrase("phrases"), ending]
        return " ".join(parts[random.randint(0, 1) : random.randint(3, 4)]) + random.choice(["", "", ".", ","])

    def sample_step_fragment(self) -> str:
        words = self.sample_phrase("steps").split()
        if sample_boolean(0.2):
            return f"{random.randint(1, 9)}{random.choice('..)')} {' '.join(words[:3])}"
        start = random.randrange(max(1, len(words) - 2))
        return " ".join(words[start : start + random.randint(2, 5)])

    def sample_published_ingredient(self) -> str:
        return " ".join(self.sample_phrase("ingredients").split()[: random.randint(2, 4)])

    def sample_size(self) -> str:
        number = random.choice([self.quantities.sample_item(), str(random.randint(1, 500))])
        return random.choice(
            ["{}-inch", "({} oz.)", "{}-ounce", "{} g", "{} ml", "{}-" + random.choice("5678")]
        ).format(number)

    def sample_unusual_amount(self) -> str:
        decimal = f"{random.randint(0, 9)}.{random.choice([5, 5, 25, 75, random.randint(1, 9)])}"
        quantity = random.choice([decimal, random.randint(5, 25), random.randint(5, 60)])
        return f"{quantity} {random.choice(['kg', 'g', 'ml', 'oz', 'lb', 'cups', self.names.sample_item()])}"

    def sample_heading(self) -> str:
        if sample_boolean(0.4):
            return self.sample_phrase("headings")
        return f"{self.names.sample_item()} {self.sample_phrase('dishes')}"

    def sample_conjunction(self) -> str:
        first = random.choice(["", self.sample_phrase("verbs"), self.comments.sample_item(), self.names.sample_item()])
        second = random.choice([self.sample_phrase("verbs"), self.comments.sample_item(), self.names.sample_item()])
        return f"{first} & {second}".strip()

    def sample_words(self) -> str:
        return " ".join(random.choices(self.phrases["words"], k=random.randint(1, 3)))

    def sample_ingredient_pair(self) -> str:
        return self.sample_ingredient() + random.choice([" ", " ", ", ", " & "]) + self.sample_ingredient()

    def sample_card_line(self) -> str:
        weights = {
            self.sample_ingredient: 68,
            self.sample_ingredient_pair: 4,
            self.sample_baking_time: 4,
            self.sample_card_step: 10,
            self.sample_step_fragment: 9,
            self.sample_heading: 5,
            self.sample_conjunction: 4,
            self.sample_unusual_amount: 1,
        }
        line = WeightedSampler(weights.items()).sample_item()()
        return re.sub(r"\band\b", "&", line) if sample_boolean(0.4) else line

    def sample_training_line(self) -> str:
        """Add random words, so that the recognizer cannot rely on vocabulary, and bare amounts, which matter most."""
        weights = {
            self.sample_card_line: 50,
            self.sample_words: 14,
            self.sample_amount: 30,
            self.sample_published_ingredient: 3,
            self.sample_size: 3,
            self.sample_unusual_amount: 4,
        }
        return WeightedSampler(weights.items()).sample_item()()
