"""Conversion of voice notes and videos to drafts."""

from kinspoon.extraction.speech.extractor import extract_from_recording

__all__ = ["extract_from_recording"]
