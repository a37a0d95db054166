"""Access to the TOML files in data/."""

import tomllib
from functools import cache
from pathlib import Path
from typing import Any


@cache
def load_data_file(name: str) -> dict[str, Any]:
    return tomllib.loads((Path(__file__).parent / "data" / f"{name}.toml").read_text(encoding="utf-8"))
