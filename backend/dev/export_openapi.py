"""Write openapi.json, from which the app generates its API client."""

import argparse
import json
import sys
from pathlib import Path

from kinspoon.api import define_api

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--check", action="store_true", help="write nothing and fail if the file is stale")
    arguments = parser.parse_args()

    document = json.dumps(define_api().openapi(), indent=2) + "\n"
    if not arguments.check:
        OPENAPI_PATH.write_text(document, encoding="utf-8")
    elif OPENAPI_PATH.read_text(encoding="utf-8") != document:
        sys.exit("openapi.json is stale. Run: poetry run python -m dev.export_openapi")


if __name__ == "__main__":
    main()
