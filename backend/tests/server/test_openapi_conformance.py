"""Schemathesis sends generated requests to every operation. No job runs, so no generated URL is fetched."""

import threading

import hypothesis
import pytest
import schemathesis
import uvicorn
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.export_openapi import OPENAPI_PATH
from dev.polling import wait_until
from dev.processes import LOOPBACK_ADDRESS, find_free_port
from tests.server.support import encode_image

CHECKS = [not_a_server_error, status_code_conformance, content_type_conformance, response_schema_conformance]
CONFIG = {"seed": 1, "generation": {"allow-x00": True}, "phases": {"coverage": {"enabled": False}}}
FREE_TEXT_FIELDS = {"category", "display_name", "name", "note", "notes", "reason", "tags", "text", "title", "url"}

schema = schemathesis.openapi.from_path(OPENAPI_PATH, config=schemathesis.Config.from_dict(CONFIG))


@pytest.fixture(scope="module")
def base_url(shared_http_client):
    port = find_free_port()
    config = uvicorn.Config(shared_http_client.app, LOOPBACK_ADDRESS, port, lifespan="off", log_config=None)
    server = uvicorn.Server(config)
    thread = threading.Thread(target=server.run)
    thread.start()
    wait_until(lambda: server.started)
    yield f"http://{LOOPBACK_ADDRESS}:{port}"
    server.should_exit = True
    thread.join()


@pytest.fixture
def existing_values(subscriber, member, recipe, cookbook_id):
    """Ids of real rows. With random ids, nearly every request would end at a 403 or a 404."""
    media_key = subscriber.upload_file(encode_image())
    return {
        "cookbook_id": cookbook_id,
        "recipe_id": recipe["id"],
        "current_revision_id": recipe["current_revision_id"],
        "member_id": member.user_id,
        "job_id": subscriber.create_capture_job("photo")["id"],
        "media_key": media_key,
    }


def substitute_values(generated, existing_values):
    if not isinstance(generated, dict):
        return generated
    return {name: existing_values.get(name, value) for name, value in generated.items()}


def append_special_characters(value, name=None):
    if isinstance(value, dict):
        return {key: append_special_characters(item, key) for key, item in value.items()}
    if isinstance(value, list):
        return [append_special_characters(item, name) for item in value]
    return f"{value}\x00🍝" if isinstance(value, str) and name in FREE_TEXT_FIELDS else value


@schema.parametrize()
@hypothesis.settings(
    max_examples=15, derandomize=True, deadline=None, suppress_health_check=list(hypothesis.HealthCheck)
)
def test_operation_conforms_to_the_openapi_file(case, base_url, subscriber, existing_values):
    case.path_parameters = substitute_values(case.path_parameters, existing_values)
    case.body = append_special_characters(substitute_values(case.body, existing_values))

    case.call_and_validate(base_url=base_url, headers=subscriber.headers, checks=CHECKS)
