from datetime import timedelta

import jwt
import pytest

from kinspoon import models
from kinspoon.clock import get_current_time
from kinspoon.jobs.maintenance import purge_expired_data
from tests.server.support import get_error


@pytest.fixture
def request_profile(http_client):
    return lambda token: http_client.get("/me", headers={"Authorization": f"Bearer {token}"})


def read_claims(token):
    return jwt.decode(token, options={"verify_signature": False})


def test_token_has_no_premium_or_membership_claims(owner):
    assert read_claims(owner.token).keys() == {"sub", "sid", "exp"}


def test_sign_out_ends_only_the_current_session(create_user, request_profile):
    phone, tablet = create_user("Anna"), create_user("Anna")

    phone.request_json("DELETE", "/auth/session")

    assert get_error(request_profile(phone.token)) == (401, "unauthenticated")
    assert request_profile(tablet.token).status_code == 200


def test_renewed_session_outlives_its_first_expiry(owner, backdate_column, worker_context, request_profile):
    backdate_column(models.UserSession.expires_at, timedelta(days=80))

    token = owner.request_json("POST", "/auth/session/renew")["token"]
    purge_expired_data(worker_context, get_current_time() + timedelta(days=89))

    assert request_profile(token).status_code == 200


def test_expired_token_is_refused(owner, context, request_profile):
    token = jwt.encode(read_claims(owner.token) | {"exp": 1}, jwt.Key.load(context.secret_key, "HS256"))

    assert get_error(request_profile(token)) == (401, "unauthenticated")


def test_token_signed_with_another_key_is_refused(owner, request_profile):
    token = jwt.encode(read_claims(owner.token), jwt.Key.load("another-key-" * 4, "HS256"))

    assert get_error(request_profile(token)) == (401, "unauthenticated")
