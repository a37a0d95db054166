"""The fetcher against a server on loopback. The resolver is stubbed and connections to any other address fail."""

import gzip
import socket
import threading
from contextlib import suppress
from http.server import BaseHTTPRequestHandler, HTTPServer

import pytest

from kinspoon.extraction.errors import ExtractionError
from kinspoon.extraction.link import extract_from_url, fetcher
from kinspoon.extraction.link.fetcher import FetchError, PageFetcher

PAGE = "<h1>Żurek</h1><ul><li>2 eggs<li>1 cup milk</ul><h2>Method</h2><p>Whisk the eggs with the milk."
RESPONSES = {
    "/page": (
        200,
        {"Content-Type": "text/html; charset=iso-8859-2"},
        f"<title>Żurek</title>{PAGE}".encode("iso-8859-2"),
    ),
    "/moved": (302, {"Location": "/page"}, b""),
    "/loop": (302, {"Location": "/loop"}, b""),
    "/to-private": (302, {"Location": "http://private.invalid/"}, b""),
    "/missing": (404, {}, b""),
    "/video": (200, {"Content-Type": "video/mp4"}, b"video"),
    "/compressed": (200, {"Content-Encoding": "gzip"}, gzip.compress(bytes(fetcher.MAX_PAGE_BYTES + 1))),
}


class PageHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        status, headers, body = RESPONSES[self.path]
        self.send_response(status)
        for name, value in headers.items():
            self.send_header(name, value)
        with suppress(ConnectionError):
            self.end_headers()
            self.wfile.write(body)


@pytest.fixture(scope="module")
def server():
    with HTTPServer(("127.0.0.1", 0), PageHandler) as http_server:
        threading.Thread(target=http_server.serve_forever, daemon=True).start()
        yield http_server
        http_server.shutdown()


@pytest.fixture
def base_url(server):
    return f"http://recipes.invalid:{server.server_port}"


@pytest.fixture(autouse=True)
def addresses_by_host(monkeypatch, server):
    addresses = {"recipes.invalid": "127.0.0.1", "127.0.0.1": "127.0.0.1", "private.invalid": "10.0.0.1"}
    connect_socket = socket.socket.connect

    def resolve_host(host, port, *_arguments, **_options):
        if host not in addresses:
            raise socket.gaierror(f"unknown host {host}")
        return [(socket.AF_INET, socket.SOCK_STREAM, socket.IPPROTO_TCP, "", (addresses[host], port))]

    def connect_to_test_server(client_socket, address):
        assert address == server.server_address
        connect_socket(client_socket, address)

    monkeypatch.setattr(socket, "getaddrinfo", resolve_host)
    monkeypatch.setattr(socket.socket, "connect", connect_to_test_server)
    return addresses


def test_follows_redirect(base_url):
    assert PageFetcher(allow_loopback=True).fetch_page(f"{base_url}/moved").url == f"{base_url}/page"


def test_extracts_page_in_header_charset(base_url):
    assert extract_from_url(f"Look at {base_url}/page!", PageFetcher(allow_loopback=True)).title == "Żurek"


def test_refuses_loopback_by_default(base_url):
    with pytest.raises(FetchError, match="InvalidIPAddress"):
        PageFetcher().fetch_page(f"{base_url}/page")


@pytest.mark.parametrize("address", ["10.0.0.1", "192.168.0.1", "100.64.0.1", "fd00::1", "fe80::1", "::ffff:10.0.0.1"])
def test_refuses_host_with_private_address(addresses_by_host, address):
    addresses_by_host["private.invalid"] = address
    with pytest.raises(FetchError, match="InvalidIPAddress"):
        PageFetcher(allow_loopback=True).fetch_page("http://private.invalid/")


def test_ignores_proxy_in_environment(base_url, monkeypatch):
    monkeypatch.setenv("http_proxy", "http://proxy.invalid")
    assert PageFetcher(allow_loopback=True).fetch_page(f"{base_url}/page").content == RESPONSES["/page"][2]


@pytest.mark.parametrize(
    ("path", "reason"),
    [
        ("/to-private", "InvalidIPAddress"),
        ("/loop", "TooManyRedirects"),
        ("/missing", "404"),
        ("/video", "not a page"),
        ("/compressed", "exceeds"),
    ],
)
def test_rejects_response(base_url, path, reason):
    with pytest.raises(FetchError, match=reason):
        PageFetcher(allow_loopback=True).fetch_page(base_url + path)


def test_stops_at_total_timeout(base_url, monkeypatch):
    monkeypatch.setattr(fetcher, "TOTAL_TIMEOUT_SECONDS", 0)
    with pytest.raises(FetchError, match="exceeded 0 seconds"):
        PageFetcher(allow_loopback=True).fetch_page(f"{base_url}/page")


@pytest.mark.parametrize("url_text", ["unknown.invalid/pie", "not a link", "http://[broken"])
def test_reports_unreachable_link(url_text):
    with pytest.raises(ExtractionError, match=r"^No recipe found at this link$"):
        extract_from_url(url_text, PageFetcher())
