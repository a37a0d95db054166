"""Extraction of a recipe from photographs and scans of print and handwriting."""

from kinspoon.extraction.image.extractor import extract_from_images

__all__ = ["extract_from_images"]
