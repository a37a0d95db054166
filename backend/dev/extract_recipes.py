"""Run one extractor on each file and print one JSON line for it: the draft, or {"error": message}."""

import argparse
import json
from collections.abc import Callable
from pathlib import Path

from kinspoon import limits
from kinspoon.extraction.draft import Draft
from kinspoon.extraction.errors import ExtractionError
from kinspoon.extraction.image import extract_from_images
from kinspoon.extraction.link import extract_from_html
from kinspoon.extraction.speech import extract_from_recording
from kinspoon.extraction.text import extract_from_text

UNKNOWN_SITE_URL = "https://recipes.invalid/"

EXTRACTORS: dict[str, Callable[[Path], Draft]] = {
    "link": lambda path: extract_from_html(path.read_bytes(), UNKNOWN_SITE_URL),
    "text": lambda path: extract_from_text(path.read_text(encoding="utf-8")),
    "photo": lambda path: extract_from_images([path]),
    "card": lambda path: extract_from_images([path]),
    "scan": lambda path: extract_from_images([path]),
    "voice": lambda path: extract_from_recording(path, limits.MAX_VOICE_SECONDS),
    "video": lambda path: extract_from_recording(path, limits.MAX_VIDEO_SECONDS),
}


def extract_json_line(kind: str, path: Path) -> str:
    try:
        return EXTRACTORS[kind](path).model_dump_json()
    except (ExtractionError, OSError, UnicodeDecodeError) as error:
        return json.dumps({"error": str(error)})


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--kind", choices=EXTRACTORS, required=True)
    parser.add_argument("paths", metavar="FILE", type=Path, nargs="+")
    arguments = parser.parse_args()
    for path in arguments.paths:
        print(extract_json_line(arguments.kind, path), flush=True)


if __name__ == "__main__":
    main()
