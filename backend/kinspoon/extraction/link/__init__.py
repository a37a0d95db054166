"""Conversion of web pages to drafts."""

from kinspoon.extraction.link.extractor import extract_from_html, extract_from_url
from kinspoon.extraction.link.fetcher import PageFetcher
from kinspoon.extraction.link.urls import find_url

__all__ = ["PageFetcher", "extract_from_html", "extract_from_url", "find_url"]
