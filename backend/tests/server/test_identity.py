"""Apple and Google sign-in, against keys and a loopback key server that these tests create."""

import hashlib
import json
import threading
import time
from dataclasses import replace
from functools import partial
from http.server import HTTPServer, SimpleHTTPRequestHandler

import pytest
from joserfc import jwt
from joserfc.jwk import KeySet, OctKey, RSAKey

from kinspoon.adapters import identity
from kinspoon.adapters.identity import APPLE, GOOGLE, OpenIdVerifier
from tests.server.support import get_error

CLIENT_ID = "app.kinspoon"
NONCE = "raw-nonce"
SIGNING_KEY = RSAKey.generate_key(parameters={"kid": "first"})


@pytest.fixture
def key_set_path(tmp_path):
    path = tmp_path / "keys.json"
    publish_key(path, SIGNING_KEY)
    return path


@pytest.fixture
def identity_client(start_api, key_set_path):
    with HTTPServer(("127.0.0.1", 0), partial(SimpleHTTPRequestHandler, directory=key_set_path.parent)) as server:
        threading.Thread(target=server.serve_forever, args=(0.01,)).start()
        key_set_url = f"http://127.0.0.1:{server.server_port}/{key_set_path.name}"
        yield start_api(
            apple_verifier=OpenIdVerifier(replace(APPLE, key_set_url=key_set_url), [CLIENT_ID]),
            google_verifier=OpenIdVerifier(replace(GOOGLE, key_set_url=key_set_url), [CLIENT_ID]),
        )
        server.shutdown()


def publish_key(path, key):
    path.write_text(json.dumps(KeySet([key]).as_dict(private=False)))


def create_token(key=SIGNING_KEY, algorithm="RS256", **overrides):
    claims = {
        "iss": APPLE.issuers[0],
        "aud": CLIENT_ID,
        "sub": "subject-1",
        "iat": int(time.time()),
        "exp": int(time.time()) + 600,
        "nonce": hashlib.sha256(NONCE.encode()).hexdigest(),
        "email": "Anna@example.com",
        "email_verified": True,
        **overrides,
    }
    present_claims = {name: value for name, value in claims.items() if value is not None}
    return jwt.encode({"alg": algorithm, "kid": key.kid}, present_claims, key)


def send_apple_token(http_client, id_token, **fields):
    return http_client.post("/auth/apple", json={"id_token": id_token, "nonce": NONCE, **fields})


def test_apple_sign_in_creates_an_account_with_the_reported_name(identity_client):
    profile = send_apple_token(identity_client, create_token(), display_name="Anna").json()["profile"]

    assert (profile["email"], profile["display_name"]) == ("anna@example.com", "Anna")


def test_google_token_from_android_is_accepted(identity_client):
    id_token = create_token(iss="accounts.google.com", azp="android-client", nonce=None, given_name="Anna")

    response = identity_client.post("/auth/google", json={"id_token": id_token})

    assert response.json()["profile"]["display_name"] == "Anna"


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"iss": GOOGLE.issuers[0]}, id="other issuer"),
        pytest.param({"aud": "other.app"}, id="other audience"),
        pytest.param({"exp": 1}, id="expired"),
        pytest.param({"exp": None}, id="no expiry"),
        pytest.param({"nonce": "other"}, id="other nonce"),
        pytest.param({"nonce": None}, id="no nonce"),
        pytest.param({"key": RSAKey.generate_key(parameters={"kid": "first"})}, id="other signing key"),
        pytest.param({"key": RSAKey.generate_key(parameters={"kid": "other"})}, id="unknown key id"),
        pytest.param({"key": OctKey.generate_key(parameters={"kid": "first"}), "algorithm": "HS256"}, id="HS256"),
    ],
)
def test_invalid_token_is_refused(identity_client, overrides):
    response = send_apple_token(identity_client, create_token(**overrides))

    assert get_error(response) == (401, "invalid_identity_token")


@pytest.mark.parametrize("id_token", ["fake:anna@example.com", "a.b.c", "W10.W10.W10", "🍝"])
def test_malformed_token_is_refused(identity_client, id_token):
    assert get_error(send_apple_token(identity_client, id_token)) == (401, "invalid_identity_token")


@pytest.mark.parametrize(
    ("email_verified", "is_linked"), [(True, True), ("true", True), (False, False), ("false", False)]
)
def test_only_a_verified_address_links_to_an_account(identity_client, owner, email_verified, is_linked):
    profile = send_apple_token(identity_client, create_token(email_verified=email_verified)).json()["profile"]

    assert (profile["id"] == owner.user_id) == is_linked


def test_subject_identifies_the_account_after_an_address_change(identity_client):
    first_profile = send_apple_token(identity_client, create_token()).json()["profile"]

    second_profile = send_apple_token(identity_client, create_token(email="new@example.com")).json()["profile"]

    assert second_profile["id"] == first_profile["id"]


def test_rotated_key_is_fetched(identity_client, key_set_path, monkeypatch):
    monkeypatch.setattr(identity, "KEY_SET_MIN_AGE_SECONDS", 0)
    send_apple_token(identity_client, create_token())
    new_key = RSAKey.generate_key(parameters={"kid": "second"})
    publish_key(key_set_path, new_key)

    assert send_apple_token(identity_client, create_token(new_key)).status_code == 200


def test_key_server_failure_is_reported_as_unavailable(identity_client, key_set_path):
    key_set_path.unlink()

    assert get_error(send_apple_token(identity_client, create_token())) == (503, "service_unavailable")
