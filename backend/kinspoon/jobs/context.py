"""The dependencies of the workers. An entry point creates them and hands them in."""

from collections.abc import Callable
from dataclasses import dataclass
from pathlib import Path
from typing import Protocol

from PIL import Image

from kinspoon.adapters.media_store import MediaStore
from kinspoon.covers.plan import CoverPlan
from kinspoon.database import Database
from kinspoon.extraction.draft import Draft


class Extractor(Protocol):
    """Each extract method returns a draft or raises ExtractionError."""

    def find_url(self, url_text: str) -> str | None: ...

    def extract_from_url(self, url_text: str) -> Draft: ...

    def extract_from_text(self, text: str) -> Draft: ...

    def extract_from_images(self, paths: list[Path]) -> Draft: ...

    def extract_from_recording(self, path: Path, max_duration_seconds: int) -> Draft: ...


@dataclass(frozen=True)
class WorkerContext:
    database: Database
    media_store: MediaStore
    extractor: Extractor
    render_cover: Callable[[CoverPlan, int], Image.Image]
