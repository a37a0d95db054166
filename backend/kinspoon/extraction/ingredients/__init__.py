"""Parsing of ingredient lines."""

from kinspoon.extraction.ingredients.parser import parse_ingredient

__all__ = ["parse_ingredient"]
