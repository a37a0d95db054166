from dataclasses import replace
from datetime import timedelta

import pytest
from sqlalchemy import select

from dev.api_client import ApiClient
from dev.processes import find_free_port
from kinspoon import models
from tests.server.support import get_error, get_values, run_concurrently

EMAIL = "rosa@example.com"


@pytest.fixture
def request_code(http_client, inbox):
    def send_request(email=EMAIL):
        http_client.post("/auth/code/request", json={"email": email}).raise_for_status()
        return inbox.codes_by_recipient.pop(EMAIL)

    return send_request


@pytest.fixture
def verify_code(http_client):
    return lambda code, email=EMAIL: http_client.post("/auth/code/verify", json={"email": email, "code": code})


def get_invalid_code(code):
    return "000000" if code != "000000" else "111111"


def test_code_from_the_mail_creates_an_empty_account(http_client, request_code, verify_code):
    user = ApiClient(http_client, verify_code(request_code()).json())

    page = user.get_sync_page()

    assert get_values(page["cookbooks"], "name") == ["My recipes"]
    assert page["recipes"] == []


def test_display_name_is_asked_until_it_is_set(http_client, request_code, verify_code):
    first_result = verify_code(request_code()).json()
    ApiClient(http_client, first_result).request_json("PATCH", "/me", {"display_name": "Rosa"})

    second_result = verify_code(request_code()).json()

    assert first_result["profile"]["needs_display_name"]
    assert not second_result["profile"]["needs_display_name"]


def test_address_matches_in_any_letter_case_and_with_spaces(request_code, verify_code):
    first_profile = verify_code(request_code()).json()["profile"]

    response = verify_code(request_code(" Rosa@Example.com "), "ROSA@example.COM")

    assert response.json()["profile"] == first_profile


def test_wrong_code_is_refused(request_code, verify_code):
    assert get_error(verify_code(get_invalid_code(request_code()))) == (401, "invalid_code")


def test_code_does_not_sign_in_another_address(request_code, verify_code):
    assert verify_code(request_code(), "theo@example.com").status_code == 401


def test_code_works_once_even_for_simultaneous_requests(request_code, verify_code):
    responses = run_concurrently(verify_code, [request_code()] * 4)

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401]


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(9, 200), (10, 401)])
def test_code_is_valid_for_ten_minutes(request_code, verify_code, backdate_column, age_minutes, expected_status):
    code = request_code()
    backdate_column(models.SignInCode.expires_at, timedelta(minutes=age_minutes))

    assert verify_code(code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_allows_five_attempts(request_code, verify_code, failure_count, expected_status):
    code = request_code()
    for _ in range(failure_count):
        verify_code(get_invalid_code(code))

    assert verify_code(code).status_code == expected_status


def test_code_is_stored_as_a_hash(request_code, engine):
    code = request_code()

    with engine.connect() as connection:
        assert code not in connection.execute(select(models.SignInCode)).one()


@pytest.mark.parametrize("email", ["rosa", "rosa@", "rosa@example.com\r\nBcc: theo@example.com"])
def test_malformed_address_gets_a_readable_error(http_client, email):
    response = http_client.post("/auth/code/request", json={"email": email})

    assert response.json() == {"code": "invalid_request", "message": "That doesn't look like an e-mail address."}


def test_unreachable_smtp_server_is_reported(start_api, inbox):
    http_client = start_api(mailer=replace(inbox.create_mailer(), port=find_free_port()))

    response = http_client.post("/auth/code/request", json={"email": EMAIL})

    assert get_error(response) == (503, "service_unavailable")
