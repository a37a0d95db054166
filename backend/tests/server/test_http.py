import json

import pytest
from fastapi.testclient import TestClient

from kinspoon import limits
from kinspoon.services import accounts
from tests.server.support import get_error

JSON_HEADERS = {"Content-Type": "application/json"}


def test_responses_carry_hsts(http_client):
    assert http_client.get("/me").headers["Strict-Transport-Security"].startswith("max-age=")


def test_unknown_path_has_the_error_shape(http_client):
    assert get_error(http_client.get("/unknown")) == (404, "not_found")


def test_unsupported_method_has_the_error_shape(http_client):
    assert get_error(http_client.put("/health")) == (405, "method_not_allowed")


@pytest.mark.parametrize("body", [b"{", b"\xff\xfe\xfd", b"[" * 100_000], ids=["truncated", "binary", "nested"])
def test_malformed_json_has_the_error_shape(http_client, body):
    response = http_client.post("/auth/code/request", content=body, headers=JSON_HEADERS)

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize("is_chunked", [False, True])
def test_oversized_body_is_refused(http_client, is_chunked):
    body = bytes(limits.MAX_JSON_BODY_BYTES + 1)

    response = http_client.post("/recipes", content=iter([body]) if is_chunked else body, headers=JSON_HEADERS)

    assert get_error(response) == (413, "payload_too_large")


def test_unpaired_surrogate_is_removed_from_text(http_client, owner):
    body = json.dumps({"display_name": "Anna 🍝\ud83c"})

    response = http_client.patch("/me", content=body, headers=owner.headers | JSON_HEADERS)

    assert response.json()["display_name"] == "Anna 🍝"


def test_unexpected_exception_has_the_error_shape(http_client, owner, monkeypatch):
    monkeypatch.delattr(accounts, "get_profile")

    response = TestClient(http_client.app, raise_server_exceptions=False).get("/me", headers=owner.headers)

    assert get_error(response) == (500, "internal_error")
