"""Conversion of recipe text to a draft."""

from kinspoon.extraction.text.parser import extract_from_text, parse_recipe_lines

__all__ = ["extract_from_text", "parse_recipe_lines"]
