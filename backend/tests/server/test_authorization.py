"""The status of every route for each kind of caller. The cookbook's owner created every resource in the table."""

import pytest
from fastapi.routing import iter_route_contexts

from dev.api_client import build_creation, build_save, generate_id
from kinspoon.api import define_api
from tests.server.support import build_cart_changes, build_content, capture_files, encode_image, get_draft, save_draft

CALLERS = ("signed out", "stranger", "removed member", "member", "owner")
EXPECTED_STATUSES = {
    "POST /auth/code/request": (204, 204, 204, 204, 204),
    "POST /auth/code/verify": (401, 401, 401, 401, 401),
    "POST /auth/apple": (200, 200, 200, 200, 200),
    "POST /auth/google": (200, 200, 200, 200, 200),
    "POST /auth/session/renew": (401, 200, 200, 200, 200),
    "DELETE /auth/session": (401, 204, 204, 204, 204),
    "GET /me": (401, 200, 200, 200, 200),
    "PATCH /me": (401, 200, 200, 200, 200),
    "DELETE /me": (401, 204, 204, 204, 204),
    "GET /me/export": (401, 200, 200, 200, 200),
    "POST /billing/receipts": (401, 200, 200, 200, 200),
    "GET /sync": (401, 200, 200, 200, 200),
    "WEBSOCKET /live": (4401, 101, 101, 101, 101),
    "POST /recipes": (401, 403, 403, 200, 200),
    "GET /recipes/{recipe_id}": (401, 403, 403, 200, 200),
    "PUT /recipes/{recipe_id}": (401, 403, 403, 200, 200),
    "DELETE /recipes/{recipe_id}": (401, 403, 403, 403, 204),
    "POST /recipes/{recipe_id}/undelete": (401, 403, 403, 403, 200),
    "GET /deleted-recipes": (401, 200, 200, 200, 200),
    "POST /recipes/{recipe_id}/move": (401, 403, 403, 403, 200),
    "POST /recipes/{recipe_id}/copy": (401, 403, 403, 200, 200),
    "GET /recipes/{recipe_id}/revisions": (401, 403, 403, 200, 200),
    "GET /recipes/{recipe_id}/revisions/{number}": (401, 403, 403, 200, 200),
    "GET /recipes/{recipe_id}/cover": (401, 403, 403, 200, 200),
    "POST /recipes/{recipe_id}/cover": (401, 403, 403, 200, 200),
    "POST /recipes/{recipe_id}/cover/retry": (401, 403, 403, 200, 200),
    "PUT /recipes/{recipe_id}/cover/photo": (401, 403, 403, 200, 200),
    "DELETE /recipes/{recipe_id}/cover/photo": (401, 403, 403, 200, 200),
    "GET /dish-forms": (200, 200, 200, 200, 200),
    "GET /dish-forms/{dish_form_id}/image": (200, 200, 200, 200, 200),
    "POST /cookbooks": (401, 200, 200, 200, 200),
    "PATCH /cookbooks/{cookbook_id}": (401, 403, 403, 403, 200),
    "DELETE /cookbooks/{cookbook_id}": (401, 403, 403, 403, 204),
    "GET /cookbooks/{cookbook_id}/activity": (401, 403, 403, 200, 200),
    "GET /cookbooks/{cookbook_id}/members": (401, 403, 403, 200, 200),
    "DELETE /cookbooks/{cookbook_id}/members/{member_id}": (401, 403, 403, 403, 204),
    "PUT /cookbooks/{cookbook_id}/owner": (401, 403, 403, 403, 204),
    "POST /cookbooks/{cookbook_id}/invites": (401, 403, 403, 403, 200),
    "GET /cookbooks/{cookbook_id}/invites": (401, 403, 403, 403, 200),
    "DELETE /cookbooks/{cookbook_id}/invites/{invite_id}": (401, 403, 403, 403, 204),
    "GET /invites/{code}": (401, 200, 200, 200, 200),
    "POST /invites/{code}/accept": (401, 200, 200, 200, 200),
    "POST /invites/{code}/decline": (401, 204, 204, 204, 204),
    "GET /join/{code}": (200, 200, 200, 200, 200),
    "POST /cart/changes": (401, 204, 204, 204, 204),
    "POST /capture-jobs": (401, 403, 403, 200, 200),
    "GET /capture-jobs": (401, 200, 200, 200, 200),
    "GET /capture-jobs/{job_id}": (401, 404, 404, 404, 200),
    "DELETE /capture-jobs/{job_id}": (401, 404, 404, 404, 204),
    "POST /capture-jobs/{job_id}/submit": (401, 404, 404, 404, 200),
    "POST /capture-jobs/{job_id}/retry": (401, 404, 404, 404, 200),
    "POST /capture-jobs/{job_id}/empty-draft": (401, 404, 404, 404, 200),
    "POST /media": (401, 200, 200, 200, 200),
    "GET /media/{key}": (401, 404, 404, 200, 200),
    "GET /health": (200, 200, 200, 200, 200),
    "HEAD /health": (200, 200, 200, 200, 200),
}


class Scenario:
    def __init__(self, owner, cookbook_id, recipe, other_member_id):
        self.owner = owner
        self.cookbook_id = cookbook_id
        self.recipe = recipe
        self.other_member_id = other_member_id
        self.job_id = owner.create_capture_job("manual")["id"]

    def build_path(self, template):
        invite = self.owner.create_invite(self.cookbook_id) if "{code}" in template or "{invite_id}" in template else {}
        return template.format(
            cookbook_id=self.cookbook_id,
            recipe_id=self.recipe["id"],
            number=1,
            member_id=self.other_member_id,
            job_id=self.job_id,
            key=self.recipe["original_media"][0]["key"],
            code=invite.get("code"),
            invite_id=invite.get("id"),
            dish_form_id="lasagna",
        )

    def build_body(self, route, user):
        """Return a body that is valid for user, so that only authorization decides the status."""
        match route:
            case "POST /auth/code/request":
                return {"email": "new@example.com"}
            case "POST /auth/code/verify":
                return {"email": "anna@example.com", "code": "000000"}
            case "POST /auth/apple" | "POST /auth/google":
                return {"id_token": "fake:new@example.com", "nonce": "nonce"}
            case "PATCH /me":
                return {"display_name": "New"}
            case "POST /billing/receipts":
                return {"receipt": f"fake:{user.user_id}:0"}
            case "POST /recipes":
                return build_creation(self.cookbook_id, build_content())
            case "PUT /recipes/{recipe_id}":
                return build_save(self.recipe)
            case "POST /recipes/{recipe_id}/move" | "POST /recipes/{recipe_id}/copy":
                destination_id = user.get_default_cookbook_id()
                return {"id": generate_id(), "cookbook_id": destination_id, "include_original_media": True}
            case "PUT /recipes/{recipe_id}/cover/photo":
                return {"media_key": user.upload_file(encode_image())}
            case "POST /cookbooks" | "PATCH /cookbooks/{cookbook_id}":
                return {"name": "New", "kind": "family"}
            case "PUT /cookbooks/{cookbook_id}/owner":
                return {"user_id": self.other_member_id}
            case "POST /cart/changes":
                return build_cart_changes()
            case "POST /capture-jobs":
                return {"id": generate_id(), "kind": "photo", "cookbook_id": self.cookbook_id}
            case "POST /capture-jobs/{job_id}/submit":
                return {"media_keys": [user.upload_file(encode_image())]}
        return None

    def get_status(self, route, user, *, is_signed_out):
        method, template = route.split()
        path, body = self.build_path(template), self.build_body(route, user)
        if is_signed_out:
            user.token, user.headers = "", {}
        if method == "WEBSOCKET":
            with user.http_client.websocket_connect(path) as websocket:
                websocket.send_json({"token": user.token})
                return websocket.receive().get("code", 101)
        if route == "POST /media":
            return user.send_upload(encode_image()).status_code
        return user.send_request(method, path, body).status_code


@pytest.fixture
def scenario(owner, cookbook_id, create_member, run_jobs):
    job = capture_files(owner, "photo", [encode_image()])
    run_jobs()
    recipe = save_draft(owner, get_draft(owner, job), cookbook_id)
    return Scenario(owner, cookbook_id, recipe, create_member("Theo").user_id)


@pytest.fixture
def users_by_caller(owner, member, stranger, create_user, create_member, cookbook_id):
    removed_member = create_member("Marco")
    owner.remove_member(cookbook_id, removed_member.user_id)
    return dict(zip(CALLERS, (create_user("Visitor"), stranger, removed_member, member, owner), strict=True))


def test_table_lists_every_route():
    contexts = iter_route_contexts(define_api().routes)

    routes = {f"{method} {route.path}" for route in contexts for method in route.methods or ["WEBSOCKET"]}

    assert routes == EXPECTED_STATUSES.keys()


@pytest.mark.parametrize("route", EXPECTED_STATUSES)
def test_route_admits_the_expected_callers(scenario, users_by_caller, route):
    statuses = {
        caller: scenario.get_status(route, user, is_signed_out=caller == "signed out")
        for caller, user in users_by_caller.items()
    }

    assert statuses == dict(zip(CALLERS, EXPECTED_STATUSES[route], strict=True))
