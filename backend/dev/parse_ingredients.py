"""Parse each line of standard input as an ingredient and print one JSON line for it."""

import sys

from kinspoon.extraction.ingredients import parse_ingredient

OUTPUT_FIELDS = {"quantity", "quantity_max", "unit", "name", "note"}


def main() -> None:
    for line in sys.stdin:
        print(parse_ingredient(line).model_dump_json(include=OUTPUT_FIELDS))


if __name__ == "__main__":
    main()
