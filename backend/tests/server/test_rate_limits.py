import pytest
from fastapi.testclient import TestClient
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from dev.api_client import generate_id
from kinspoon.adapters.rate_limiter import DEFAULT_RATES, RateLimit, RateLimiter
from tests.server.support import get_error

PROXY_ADDRESS = "127.0.0.1"


@pytest.fixture
def start_limited_api(start_api, settings):
    """Start an API instance with real rates. The instances of one test share their counters only through Redis."""
    test_settings = settings.model_copy(update={"redis_key_prefix": f"{settings.redis_key_prefix}:{generate_id()}"})
    return lambda rates=DEFAULT_RATES: start_api(rate_limiter=RateLimiter(test_settings, rates))


def test_code_requests_are_limited_across_api_instances(start_limited_api):
    http_clients = [start_limited_api(), start_limited_api()] * 3

    responses = [client.post("/auth/code/request", json={"email": "rosa@example.com"}) for client in http_clients]

    assert [response.status_code for response in responses] == [204] * 5 + [429]
    assert 0 < int(responses[-1].headers["Retry-After"]) <= 15 * 60


def test_clients_behind_a_proxy_have_separate_quotas(start_limited_api):
    app = start_limited_api(DEFAULT_RATES | {RateLimit.SIGN_IN_REQUESTS_PER_CLIENT: "1 per hour"}).app
    proxy = TestClient(ProxyHeadersMiddleware(app, trusted_hosts=PROXY_ADDRESS), client=(PROXY_ADDRESS, 1))
    body = {"id_token": "fake:rosa@example.com"}

    responses = [
        proxy.post("/auth/google", json=body, headers={"X-Forwarded-For": address})
        for address in ("192.0.2.1", "192.0.2.2", "192.0.2.1")
    ]

    assert [response.status_code for response in responses] == [200, 200, 429]


def test_too_many_invalid_invite_codes_block_a_valid_one(start_limited_api, owner, stranger, cookbook_id):
    stranger.http_client = start_limited_api()
    for _ in range(20):
        assert stranger.send_request("GET", "/invites/00000000").status_code == 404

    response = stranger.send_request("POST", f"/invites/{owner.create_invite(cookbook_id)['code']}/accept")

    assert get_error(response) == (429, "rate_limited")


def test_valid_invite_previews_are_not_counted(start_limited_api, owner, stranger, cookbook_id):
    stranger.http_client = start_limited_api(DEFAULT_RATES | {RateLimit.INVALID_INVITE_CODES: "1 per hour"})
    path = f"/invites/{owner.create_invite(cookbook_id)['code']}"

    assert [stranger.send_request("GET", path).status_code for _ in range(3)] == [200] * 3
