"""Location of a web address in text that a user typed, pasted or shared."""

import re

_URL_WITH_SCHEME = re.compile(r"https?://[^\s<>\"“”]+", re.IGNORECASE)
_URL_WITHOUT_SCHEME = re.compile(
    r"(?<![\w@./:-])(?:[\w-]{1,63}\.){1,8}[^\W\d_]{2,24}(?![\w@])(?::\d{1,5})?(?:[/?#][^\s<>\"“”]*)?"
)
_TRAILING_PUNCTUATION = ".,;:!?'’…\u200b"


def find_url(text: str) -> str | None:
    """Return the HTTP or HTTPS address in text. An address with no scheme gets https."""
    if match := _URL_WITH_SCHEME.search(text):
        scheme, _, location = match[0].partition("://")
        return f"{scheme.lower()}://{_remove_trailing_punctuation(location)}"
    # A missing space after a period also looks like a host name, so the longest candidate wins.
    if candidates := _URL_WITHOUT_SCHEME.findall(text):
        return f"https://{_remove_trailing_punctuation(max(candidates, key=len))}"
    return None


def _remove_trailing_punctuation(url: str) -> str:
    url = url.rstrip(_TRAILING_PUNCTUATION)
    for opening_bracket, closing_bracket in (("(", ")"), ("[", "]")):
        if url.count(closing_bracket) > url.count(opening_bracket):
            url = url.removesuffix(closing_bracket).rstrip(_TRAILING_PUNCTUATION)
    return url
