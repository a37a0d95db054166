"""A signed-in client of the API, for tests and benchmarks."""

from typing import Any, BinaryIO
from uuid import uuid4

from httpx2 import Client, Response

from dev.polling import wait_until

Json = dict[str, Any]


def generate_id() -> str:
    return str(uuid4())


def build_creation(cookbook_id: str, content: Json) -> Json:
    return {"id": generate_id(), "revision_id": generate_id(), "cookbook_id": cookbook_id, "content": content}


def build_save(recipe: Json, **content_changes: object) -> Json:
    """Return the body of a save that is based on recipe's current revision."""
    return {
        "revision_id": generate_id(),
        "current_revision": recipe["current_revision"],
        "current_revision_id": recipe["current_revision_id"],
        "content": recipe["content"] | content_changes,
    }


class ApiClient:
    def __init__(self, http_client: Client, sign_in_result: Json) -> None:
        self.http_client = http_client
        self.token: str = sign_in_result["token"]
        self.user_id: str = sign_in_result["profile"]["id"]
        self.headers = {"Authorization": f"Bearer {self.token}"}

    def send_request(self, method: str, path: str, body: Json | None = None) -> Response:
        return self.http_client.request(method, path, json=body, headers=self.headers)

    def request_json(self, method: str, path: str, body: Json | None = None) -> Json:
        """Send a request that must succeed, and return its body."""
        response = self.send_request(method, path, body).raise_for_status()
        return response.json() if response.content else {}

    def get_sync_page(self, cursor: str = "") -> Json:
        return self.request_json("GET", f"/sync?since={cursor}")

    def get_sync_pages(self, cursor: str = "") -> list[Json]:
        pages = [self.get_sync_page(cursor)]
        while pages[-1]["has_more"]:
            pages.append(self.get_sync_page(pages[-1]["cursor"]))
        return pages

    def get_default_cookbook_id(self) -> str:
        return next(str(cookbook["id"]) for cookbook in self.get_sync_page()["cookbooks"] if cookbook["is_default"])

    def create_cookbook(self, name: str, kind: str = "family") -> str:
        return str(self.request_json("POST", "/cookbooks", {"name": name, "kind": kind})["id"])

    def create_invite(self, cookbook_id: str) -> Json:
        return self.request_json("POST", f"/cookbooks/{cookbook_id}/invites")

    def accept_invite(self, invite: Json) -> Json:
        return self.request_json("POST", f"/invites/{invite['code']}/accept")

    def remove_member(self, cookbook_id: str, user_id: str) -> None:
        self.request_json("DELETE", f"/cookbooks/{cookbook_id}/members/{user_id}")

    def create_recipe(self, cookbook_id: str, content: Json) -> Json:
        return self.request_json("POST", "/recipes", build_creation(cookbook_id, content))

    def get_recipe(self, recipe_id: str) -> Json:
        return self.request_json("GET", f"/recipes/{recipe_id}")

    def save_recipe(self, recipe: Json, **content_changes: object) -> Json:
        return self.request_json("PUT", f"/recipes/{recipe['id']}", build_save(recipe, **content_changes))

    def send_upload(self, file: bytes | BinaryIO) -> Response:
        return self.http_client.post("/media", files={"file": ("upload", file)}, headers=self.headers)

    def upload_file(self, file: bytes | BinaryIO) -> str:
        return str(self.send_upload(file).raise_for_status().json()["key"])

    def create_capture_job(self, kind: str, **fields: object) -> Json:
        return self.request_json("POST", "/capture-jobs", {"id": generate_id(), "kind": kind, **fields})

    def submit_capture_job(self, job: Json, media_keys: list[str]) -> Json:
        return self.request_json("POST", f"/capture-jobs/{job['id']}/submit", {"media_keys": media_keys})

    def get_capture_job(self, job_id: str) -> Json:
        return self.request_json("GET", f"/capture-jobs/{job_id}")

    def wait_for_job_status(self, job_id: str, status: str) -> None:
        wait_until(lambda: self.get_capture_job(job_id)["status"] == status)
