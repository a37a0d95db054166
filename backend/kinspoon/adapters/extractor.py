"""The production extractor. Only workers import this module, because it loads OCR and speech libraries."""

from pathlib import Path

from kinspoon.extraction.draft import Draft
from kinspoon.extraction.image import extract_from_images
from kinspoon.extraction.link import PageFetcher, extract_from_url, find_url
from kinspoon.extraction.speech import extract_from_recording
from kinspoon.extraction.text import extract_from_text


class LocalExtractor:
    def __init__(self, fetcher: PageFetcher) -> None:
        self._fetcher = fetcher

    def find_url(self, url_text: str) -> str | None:
        return find_url(url_text)

    def extract_from_url(self, url_text: str) -> Draft:
        return extract_from_url(url_text, self._fetcher)

    def extract_from_text(self, text: str) -> Draft:
        return extract_from_text(text)

    def extract_from_images(self, paths: list[Path]) -> Draft:
        return extract_from_images(paths)

    def extract_from_recording(self, path: Path, max_duration_seconds: int) -> Draft:
        return extract_from_recording(path, max_duration_seconds)
