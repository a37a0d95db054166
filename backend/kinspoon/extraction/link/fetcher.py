"""Download of a web page from an address that a user supplied."""

import time
from dataclasses import dataclass
from email.message import Message

import requests
import urllib3
from requests_hardened import Config, Manager

MAX_PAGE_BYTES = 8 * 1024 * 1024
MAX_REDIRECT_COUNT = 8
SOCKET_TIMEOUT_SECONDS = 10
TOTAL_TIMEOUT_SECONDS = 25
_CHUNK_BYTES = 64 * 1024
_PAGE_CONTENT_TYPES = {"text/html", "application/xhtml+xml", "text/plain"}
_REQUEST_HEADERS = {
    "User-Agent": "Mozilla/5.0 (compatible; Kinspoon/1.0; recipe import)",
    "Accept": "text/html,application/xhtml+xml,text/plain;q=0.8",
    "Accept-Language": "en",
}


@dataclass(frozen=True)
class Page:
    content: bytes
    url: str
    """The address after redirects."""
    charset: str | None = None
    """The charset parameter of the Content-Type header."""


class FetchError(Exception):
    """The address is refused or unreachable, or its response is not a page within the limits."""


class PageFetcher:
    """Fetches public pages. Each connection, including a redirect's, goes to the IP address that was checked."""

    def __init__(self, allow_loopback: bool = False) -> None:
        self._manager = Manager(
            Config(
                ip_filter_enable=True,
                ip_filter_allow_loopback_ips=allow_loopback,
                never_redirect=False,
                default_timeout=(SOCKET_TIMEOUT_SECONDS, SOCKET_TIMEOUT_SECONDS),
            )
        )

    def fetch_page(self, url: str) -> Page:
        deadline = time.monotonic() + TOTAL_TIMEOUT_SECONDS

        def discard_redirect_body(response: requests.Response, **_options: object) -> None:
            """Close a redirect response, whose body requests would otherwise read with no size limit."""
            if response.is_redirect:
                response.close()
            _check_deadline(deadline)

        try:
            with self._manager.get_session() as session:
                # A proxy from the environment would resolve the host itself and bypass the IP filter.
                session.trust_env = False
                session.max_redirects = MAX_REDIRECT_COUNT
                with session.get(
                    url, headers=_REQUEST_HEADERS, stream=True, hooks={"response": discard_redirect_body}
                ) as response:
                    response.raise_for_status()
                    return _read_page(response, deadline)
        except (requests.RequestException, urllib3.exceptions.HTTPError, ValueError) as error:
            raise FetchError(f"GET failed: {error!r}") from error


def _read_page(response: requests.Response, deadline: float) -> Page:
    headers = Message()
    headers["Content-Type"] = response.headers.get("Content-Type", "text/html")
    if headers.get_content_type() not in _PAGE_CONTENT_TYPES:
        raise FetchError(f"Content-Type {headers.get_content_type()} is not a page")
    content = bytearray()
    # read1 returns after one socket read, so a server that sends slowly cannot outlast the deadline.
    while chunk := response.raw.read1(_CHUNK_BYTES, decode_content=True):
        content += chunk
        if len(content) > MAX_PAGE_BYTES:
            raise FetchError(f"response body exceeds {MAX_PAGE_BYTES} bytes")
        _check_deadline(deadline)
    return Page(content=bytes(content), url=response.url, charset=headers.get_content_charset())


def _check_deadline(deadline: float) -> None:
    if time.monotonic() > deadline:
        raise FetchError(f"download exceeded {TOTAL_TIMEOUT_SECONDS} seconds")
