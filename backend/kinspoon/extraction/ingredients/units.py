"""Units of measure and their spellings."""

import tomllib

from kinspoon.extraction.vocabulary import DATA_DIRECTORY, build_alternation

UNIT_GROUPS: dict[str, dict[str, list[str]]] = tomllib.loads(
    (DATA_DIRECTORY / "units.toml").read_text(encoding="utf-8")
)
_UNITS_BY_SPELLING = {
    spelling: unit
    for units in UNIT_GROUPS.values()
    for unit, spellings in units.items()
    for spelling in (unit, *spellings)
}


def build_unit_pattern(*group_names: str) -> str:
    """Return a pattern for every spelling of the units in group_names. "T-bone" and "cube steak" do not match."""
    units = {unit for name in group_names for unit in UNIT_GROUPS[name]}
    spellings = build_alternation(spelling for spelling, unit in _UNITS_BY_SPELLING.items() if unit in units)
    return rf"(?a:{spellings})(?![^\W\d]|['-][a-z]|(?<=cube|trip) steak)(?:\(s\))?\.?"


UNIT = build_unit_pattern(*UNIT_GROUPS)
MEASURE_UNIT = build_unit_pattern("measures")
CONTAINER_UNIT = build_unit_pattern("containers")
SMALL_AMOUNT_UNIT = build_unit_pattern("small_amounts")


def parse_unit(text: str) -> str:
    """Return the canonical unit for a text that matches UNIT."""
    if text.rstrip(".") == "T":
        return "tbsp"
    return _UNITS_BY_SPELLING[text.lower().rstrip(".").removesuffix("(s)")]
