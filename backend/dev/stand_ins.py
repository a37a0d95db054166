"""Stand-ins for tests: a fixed draft, a fixed cover and media in memory."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import BinaryIO

from fastapi import Response
from PIL import Image

from kinspoon.covers.plan import CoverPlan
from kinspoon.extraction.draft import Draft, DraftIngredient, DraftStep

FIXED_DRAFT = Draft(
    title="Buttermilk Pancakes",
    base_servings=4,
    ingredients=[
        DraftIngredient(quantity=2, unit="cup", name="flour"),
        DraftIngredient(quantity=2, unit="cup", name="buttermilk"),
        DraftIngredient(quantity=2, name="eggs"),
    ],
    steps=[DraftStep(text="Whisk everything together."), DraftStep(text="Fry for 2 minutes.", timer_seconds=120)],
)


class FixedExtractor:
    """Returns outcome for every input, or raises it if it is an exception."""

    def __init__(self) -> None:
        self.outcome: Draft | BaseException = FIXED_DRAFT

    def produce_outcome(self) -> Draft:
        if isinstance(self.outcome, BaseException):
            raise self.outcome
        return self.outcome

    def find_url(self, url_text: str) -> str | None:
        return url_text

    def extract_from_url(self, url_text: str) -> Draft:
        return self.produce_outcome()

    def extract_from_text(self, text: str) -> Draft:
        return self.produce_outcome()

    def extract_from_images(self, paths: list[Path]) -> Draft:
        return self.produce_outcome()

    def extract_from_recording(self, path: Path, max_duration_seconds: int) -> Draft:
        return self.produce_outcome()


def render_fixed_cover(plan: CoverPlan, seed: int) -> Image.Image:
    return Image.new("RGB", (4, 3), "tomato")


class MemoryMediaStore:
    def __init__(self) -> None:
        self.files: dict[str, bytes] = {}

    def save_file(self, key: str, source: BinaryIO) -> None:
        self.files[key] = source.read()

    def delete_file(self, key: str) -> None:
        self.files.pop(key, None)

    @contextmanager
    def open_local_path(self, key: str) -> Iterator[Path]:
        with TemporaryDirectory() as directory:
            path = Path(directory) / key
            path.write_bytes(self.files[key])
            yield path

    def create_response(self, key: str, media_type: str) -> Response:
        return Response(self.files[key], media_type=media_type)
