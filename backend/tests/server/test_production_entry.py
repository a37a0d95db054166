import json
import logging
import secrets
import subprocess
import sys

import pytest
from fastapi.routing import iter_route_contexts
from fastapi.testclient import TestClient
from pydantic import ValidationError

from dev.api_client import ApiClient
from dev.routes import LoginRequest, start_test_session
from dev.settings import BACKEND_DIRECTORY, SECRET_KEY
from kinspoon.main import create_app
from tests.server.support import YEAR_2100_MS, get_error

EMAIL = "production@example.com"


@pytest.fixture(autouse=True)
def set_production_environment(monkeypatch, settings, database, inbox, tmp_path):
    # create_app replaces the root logger's handlers.
    monkeypatch.setattr(logging.root, "handlers", [])
    variables = {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "REDIS_KEY_PREFIX": settings.redis_key_prefix,
        "SECRET_KEY": secrets.token_hex(32),
        "PUBLIC_URL": "https://kinspoon.example",
        "MEDIA_DIRECTORY": str(tmp_path),
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(inbox.create_mailer().port),
        "MAIL_SENDER": "sign-in@kinspoon.example",
        "APPLE_CLIENT_IDS": "",
        "GOOGLE_CLIENT_IDS": "",
    }
    for name, value in variables.items():
        monkeypatch.setenv(name, value)


def create_production_user():
    app = create_app()
    sign_in_result = start_test_session(LoginRequest(email=EMAIL), app.state.context)
    return ApiClient(TestClient(app), sign_in_result.model_dump(mode="json"))


def list_imported_modules(module_name):
    command = [sys.executable, "-c", f"import sys, {module_name}; print(*sys.modules)"]
    return set(subprocess.check_output(command, cwd=BACKEND_DIRECTORY, text=True).split())


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", ""),
        ("SECRET_KEY", "x" * 64),
        ("SECRET_KEY", "please-change-me-before-the-first-release"),
        ("SECRET_KEY", SECRET_KEY),
        ("PUBLIC_URL", "http://kinspoon.example"),
        ("MEDIA_DIRECTORY", ""),
        ("SMTP_HOST", ""),
        ("MAIL_SENDER", "Kinspoon"),
    ],
)
def test_invalid_setting_prevents_startup(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ValidationError, match=name.lower()):
        create_app()


def test_missing_secret_prevents_startup(monkeypatch):
    monkeypatch.delenv("SECRET_KEY")

    with pytest.raises(ValidationError, match="secret_key"):
        create_app()


def test_api_has_no_dev_route():
    assert [route.path for route in iter_route_contexts(create_app().routes) if route.path.startswith("/dev")] == []


@pytest.mark.parametrize("module_name", ["kinspoon.main", "kinspoon.worker"])
def test_entry_point_imports_no_dev_module(module_name):
    assert "dev" not in list_imported_modules(module_name)


def test_api_imports_no_extraction_library():
    assert list_imported_modules("kinspoon.main").isdisjoint({"numpy", "cv2", "av"})


def test_fake_receipt_is_refused():
    response = create_production_user().send_request("POST", "/billing/receipts", {"receipt": f"fake:1:{YEAR_2100_MS}"})

    assert get_error(response) == (503, "purchases_unavailable")


@pytest.mark.parametrize("provider", ["apple", "google"])
def test_fake_identity_token_is_refused(provider):
    response = TestClient(create_app()).post(f"/auth/{provider}", json={"id_token": f"fake:{EMAIL}", "nonce": "nonce"})

    assert get_error(response) == (503, "service_unavailable")


def test_code_is_not_sent_to_an_smtp_server_without_tls(inbox):
    response = TestClient(create_app()).post("/auth/code/request", json={"email": EMAIL})

    assert get_error(response) == (503, "service_unavailable")
    assert EMAIL not in inbox.codes_by_recipient


def test_invite_link_uses_the_public_url():
    user = create_production_user()

    invite = user.create_invite(user.create_cookbook("Family"))

    assert invite["url"] == f"https://kinspoon.example/join/{invite['code']}"


def test_request_is_logged_as_json_with_its_route_template(capsys):
    TestClient(create_app()).get("/invites/K7MP4XQ2")

    record = json.loads(capsys.readouterr().err.splitlines()[-1])

    assert (record["method"], record["route"], record["status_code"]) == ("GET", "/invites/{code}", 401)


def test_logs_hold_no_code_token_or_address(capsys):
    user = create_production_user()
    code = user.create_invite(user.create_cookbook("Family"))["code"]
    user.send_request("POST", "/auth/code/request", {"email": EMAIL})
    user.send_request("GET", f"/invites/{code}")

    logs = capsys.readouterr().err

    assert "/invites/{code}" in logs
    assert [secret for secret in (code, EMAIL, user.token, "testclient") if secret in logs] == []
