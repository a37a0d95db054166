"""Builders and queries that the server's tests share."""

import threading
import wave
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from io import BytesIO

from PIL import Image

from dev.api_client import build_save, generate_id
from kinspoon.adapters.job_queue import TaskName
from kinspoon.jobs.capture import run_capture_job
from kinspoon.jobs.covers import run_cover_job

MP4_BYTES = b"\x00\x00\x00\x18ftypmp42\x00\x00\x00\x00mp42isom" + bytes(100)
SYNC_MESSAGE = {"type": "sync"}
YEAR_2100_MS = 4_102_444_800_000
JOB_FUNCTIONS = {TaskName.RUN_CAPTURE_JOB: run_capture_job, TaskName.RUN_COVER_JOB: run_cover_job}


class MemoryJobQueue:
    def __init__(self):
        self.messages = []

    def publish_message(self, message):
        self.messages.append(message)

    def run_jobs(self, worker_context):
        while self.messages:
            message = self.messages.pop(0)
            JOB_FUNCTIONS[message.task_name](worker_context, message.job_id)


def build_ingredient(name, quantity=None, unit=None):
    empty_fields = dict.fromkeys(["quantity_max", "note", "section"])
    return {"id": generate_id(), "name": name, "quantity": quantity, "unit": unit, **empty_fields}


def build_content(title="Sunday Lasagna"):
    return {
        "title": title,
        "base_servings": 6,
        "prep_min": 30,
        "cook_min": 100,
        "tags": ["Dinner"],
        "original_author": "Grandma",
        "notes": "Better on Monday.",
        "ingredients": [build_ingredient("ricotta", 200, "g"), build_ingredient("lasagna sheets", 12)],
        "steps": [{"id": generate_id(), "text": "Layer and bake.", "timer_seconds": 1800}],
    }


def change_first_quantity(recipe, quantity):
    first_ingredient, *other_ingredients = recipe["content"]["ingredients"]
    return [first_ingredient | {"quantity": quantity}, *other_ingredients]


def build_cart_item(name="eggs", **fields):
    empty_fields = dict.fromkeys(["unit", "package_size", "source_recipe_id", "source_recipe_title"])
    flags = dict.fromkeys(["checked", "manual", "is_adjustment"], False)
    return {"id": generate_id(), "name": name, "quantity": 2, "category": "dairy", **empty_fields, **flags, **fields}


def build_cart_changes(**changes):
    return {"created": [], "updated": [], "deleted_ids": [], **changes}


def change_cart(user, **changes):
    user.request_json("POST", "/cart/changes", build_cart_changes(**changes))


def encode_image(image_format="JPEG", size=(40, 30), mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


def encode_wav():
    output = BytesIO()
    with wave.open(output, "wb") as writer:
        writer.setparams((1, 2, 16_000, 0, "NONE", ""))
        writer.writeframes(bytes(3200))
    return output.getvalue()


def get_error(response):
    return response.status_code, response.json()["code"]


def get_values(items, key):
    return [item[key] for item in items]


def get_person(viewer, user_id):
    return next(person for person in viewer.get_sync_page()["people"] if person["id"] == user_id)


def get_cookbook(viewer, cookbook_id):
    return next((cookbook for cookbook in viewer.get_sync_page()["cookbooks"] if cookbook["id"] == cookbook_id), None)


def list_revisions(viewer, recipe):
    return viewer.request_json("GET", f"/recipes/{recipe['id']}/revisions")["items"]


def list_activity(viewer, cookbook_id):
    return viewer.request_json("GET", f"/cookbooks/{cookbook_id}/activity")["items"]


def buy_premium(user, expiry_ms=YEAR_2100_MS):
    return user.request_json("POST", "/billing/receipts", {"receipt": f"fake:{user.user_id}:{expiry_ms}"})


def capture_files(user, kind, files, **fields):
    return user.submit_capture_job(user.create_capture_job(kind, **fields), [user.upload_file(file) for file in files])


def get_draft(user, job):
    return user.get_recipe(user.get_capture_job(job["id"])["result_recipe_id"])


def save_draft(user, draft, cookbook_id, **fields):
    body = build_save(draft) | {"cookbook_id": cookbook_id, **fields}
    return user.request_json("PUT", f"/recipes/{draft['id']}", body)


def move_recipe(user, recipe, cookbook_id, include_original_media=True):
    body = {"cookbook_id": cookbook_id, "include_original_media": include_original_media}
    return user.request_json("POST", f"/recipes/{recipe['id']}/move", body)


def copy_recipe(user, recipe, cookbook_id, include_original_media=True):
    body = {"id": generate_id(), "cookbook_id": cookbook_id, "include_original_media": include_original_media}
    return user.request_json("POST", f"/recipes/{recipe['id']}/copy", body)


def set_cover_photo(user, recipe):
    body = {"media_key": user.upload_file(encode_image())}
    return user.request_json("PUT", f"/recipes/{recipe['id']}/cover/photo", body)


@contextmanager
def connect_user(http_client, user):
    with http_client.websocket_connect("/live") as websocket:
        websocket.send_json({"token": user.token})
        assert websocket.receive_json() == SYNC_MESSAGE
        yield websocket


def run_concurrently(function, arguments):
    """Call function once for each argument, in threads that start together, and return the results in order."""
    barrier = threading.Barrier(len(arguments))

    def call_after_barrier(argument):
        barrier.wait()
        return function(argument)

    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(call_after_barrier, arguments))
