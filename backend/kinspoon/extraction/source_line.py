"""The input type of the text-to-recipe parser."""

from dataclasses import dataclass

from kinspoon.extraction.draft import ImageRegion


@dataclass(frozen=True)
class SourceLine:
    """One line of text in reading order. An empty text marks a paragraph break."""

    text: str
    needs_review: bool = False
    region: ImageRegion | None = None
