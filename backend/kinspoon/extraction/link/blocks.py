"""Flattening of an HTML document into its blocks of visible text."""

import re
from dataclasses import dataclass, replace

from lxml import etree
from lxml.html import HtmlElement

from kinspoon.extraction.ingredients.amounts import split_amount
from kinspoon.extraction.normalization import normalize_line
from kinspoon.extraction.source_line import SourceLine
from kinspoon.extraction.text.classification import LineKind, classify_line
from kinspoon.extraction.text.metadata import EMPTY_FIELD

MAX_BLOCK_COUNT = 3000
MAX_BLOCK_LENGTH = 4000
MAX_ROW_LENGTH = 1500
CLASS_ANCESTOR_COUNT = 4

_HEADING_TAGS = {"h1", "h2", "h3", "h4", "h5", "h6"}
_ROW_TAGS = {"li", "tr"}
_BLOCK_TAGS = {
    *_HEADING_TAGS,
    *_ROW_TAGS,
    "article",
    "blockquote",
    "body",
    "br",
    "dd",
    "div",
    "dt",
    "header",
    "hr",
    "main",
    "ol",
    "p",
    "pre",
    "section",
    "summary",
    "table",
    "td",
    "th",
    "ul",
}
_IGNORED_TAGS = {
    "button",
    "figcaption",
    "footer",
    "head",
    "iframe",
    "nav",
    "noscript",
    "script",
    "select",
    "style",
    "svg",
    "template",
    "textarea",
}
_IGNORED_CLASS = re.compile(
    r"(?:^| )(?:comments?|comments?-?(?:list|area|body|respond)|sr-only|screen-reader-text|visually-hidden)(?: |$)"
)


@dataclass(frozen=True)
class TextBlock:
    text: str
    kind: LineKind
    is_heading: bool
    list_element: HtmlElement | None
    """The list or table that this block is a row of."""
    class_names: str
    """The class and id attributes of the block's element and nearest ancestors, in lower case."""


def read_blocks(document: HtmlElement) -> list[TextBlock]:
    """Return the document's blocks in reading order, without navigation and readers' comments."""
    blocks: list[TextBlock] = []
    prefix = ""
    for element, raw_text in _split_text(document)[:MAX_BLOCK_COUNT]:
        text = normalize_line(f"{prefix} {raw_text}")[:MAX_BLOCK_LENGTH]
        prefix = text if not prefix and _is_first_cell(text) else ""
        if not prefix:
            blocks += _build_blocks(element, text)
    return blocks


def _is_first_cell(text: str) -> bool:
    """Grid layouts put an amount and its ingredient, or a label and its value, in separate blocks."""
    amount, remainder = split_amount(text)
    return bool((amount.quantity and not remainder) or EMPTY_FIELD.fullmatch(text))


def _build_blocks(element: HtmlElement, text: str) -> list[TextBlock]:
    lineage = [element, *element.iterancestors()][: CLASS_ANCESTOR_COUNT + 1]
    row = next((ancestor for ancestor in lineage[:3] if ancestor.tag == "li"), element if element.tag == "tr" else None)
    block = TextBlock(
        text=text,
        kind=LineKind.BLANK,
        is_heading=element.tag in _HEADING_TAGS,
        list_element=None if row is None else row.getparent(),
        class_names=" ".join(map(_get_class_names, lineage)),
    )
    lines = classify_line(SourceLine(text))
    return [replace(block, text=line.source.text, kind=line.kind) for line in lines if line.kind is not LineKind.BLANK]


def _split_text(document: HtmlElement) -> list[tuple[HtmlElement, str]]:
    """Return each run of text between block boundaries, with the innermost block element that holds it."""
    runs: list[tuple[HtmlElement, list[str]]] = [(document, [])]
    open_blocks = [document]
    open_row = None
    walker = etree.iterwalk(document, events=("start", "end"))
    for event, element in walker:
        is_ignored = element.tag in _IGNORED_TAGS or (
            element.tag != "body" and _IGNORED_CLASS.search(_get_class_names(element))
        )
        if event == "start" and is_ignored:
            walker.skip_subtree()
            continue
        if element is open_row:
            open_row = None
        if element.tag in _BLOCK_TAGS and open_row is None and not is_ignored:
            open_blocks = [*open_blocks, element] if event == "start" else open_blocks[:-1]
            runs.append((open_blocks[-1], []))
            if event == "start" and _is_single_row(element):
                open_row = element
        elif element.tag in _BLOCK_TAGS or (event == "end" and _is_spaced_by_style(element)):
            runs[-1][1].append(" ")
        runs[-1][1].append((element.text if event == "start" else element.tail) or "")
    texts = [(element, "".join(parts)) for element, parts in runs]
    return [
        (element, line)
        for element, text in texts
        for line in (text.splitlines() if element.tag == "pre" else [text])
        if line.strip()
    ]


def _is_single_row(element: HtmlElement) -> bool:
    """Return whether element is a list item or table row whose cells form one line, rather than page layout."""
    has_nested_rows = next(element.iterdescendants("li", "tr", "br"), None) is not None
    return (
        element.tag in _ROW_TAGS
        and not has_nested_rows
        and len(" ".join(element.text_content().split())) <= MAX_ROW_LENGTH
    )


def _is_spaced_by_style(element: HtmlElement) -> bool:
    """Return whether element is a span that CSS separates from the next one, or a step number before its text."""
    if element.tag != "span":
        return False
    if element.tail:
        return str(element.tail)[0].isupper()
    # Text pasted from a word processor is split inside words into spans that have inline styles.
    return "style" not in element.attrib


def _get_class_names(element: HtmlElement) -> str:
    return f"{element.get('class', '')} {element.get('id', '')}".lower()
