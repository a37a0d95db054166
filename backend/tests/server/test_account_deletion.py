import pytest
from sqlalchemy import select

from kinspoon import models
from kinspoon.adapters.media_store import DirectoryMediaStore
from tests.server.support import (
    YEAR_2100_MS,
    build_cart_item,
    build_content,
    capture_files,
    change_cart,
    copy_recipe,
    encode_wav,
    get_cookbook,
    get_draft,
    get_error,
    move_recipe,
    save_draft,
    set_cover_photo,
)

# Everything personal in test_purge_leaves_nothing_personal contains this word.
MARKER = "julia"
PERSONAL_TABLE_NAMES = {
    "capture_jobs",
    "cart_items",
    "cookbooks",
    "identities",
    "purchases",
    "recipes",
    "revisions",
    "sign_in_codes",
    "users",
}


@pytest.fixture
def media_store(tmp_path):
    return DirectoryMediaStore(tmp_path)


def find_marked_tables(engine):
    with engine.connect() as connection:
        tables = models.Base.metadata.sorted_tables
        return {
            table.name for table in tables if MARKER in str([*map(tuple, connection.execute(select(table)))]).lower()
        }


def find_marked_files(directory):
    return [path for path in directory.rglob("*.*") if MARKER.encode() in path.read_bytes()]


@pytest.fixture
def personal_data(http_client, owner, member, cookbook_id, run_jobs):
    recording = encode_wav() + MARKER.encode()
    http_client.post("/auth/code/request", json={"email": "julia@example.com"})
    http_client.post("/auth/google", json={"id_token": "fake:julia@example.com"})
    member.request_json("POST", "/billing/receipts", {"receipt": f"fake:{MARKER}:{YEAR_2100_MS}"})
    change_cart(member, created=[build_cart_item("Julia's tea")])
    personal_id = member.create_cookbook("Julia's notes", kind="personal")
    member.create_recipe(personal_id, build_content("Julia's private recipe"))
    member.create_recipe(member.create_cookbook("Julia's unshared family"), build_content("Julia's soup"))
    renamed = member.save_recipe(member.create_recipe(personal_id, build_content("Julia's old title")), title="Stew")
    move_recipe(member, renamed, cookbook_id)
    member.create_capture_job("manual", text="Julia's pasted text")
    member.upload_file(recording)
    voice_job = capture_files(member, "voice", [recording])
    run_jobs()
    copy_recipe(owner, save_draft(member, get_draft(member, voice_job), cookbook_id), owner.get_default_cookbook_id())


@pytest.mark.usefixtures("personal_data")
def test_purge_leaves_nothing_personal(member, engine, tmp_path, purge_data):
    assert (find_marked_tables(engine), len(find_marked_files(tmp_path))) == (PERSONAL_TABLE_NAMES, 2)

    member.request_json("DELETE", "/me")
    purge_data()

    assert (find_marked_tables(engine), find_marked_files(tmp_path)) == (set(), [])


def test_deletion_ends_every_session_at_once(create_user):
    phone, tablet = create_user("Anna"), create_user("Anna")

    phone.request_json("DELETE", "/me")

    assert get_error(tablet.send_request("GET", "/me")) == (401, "unauthenticated")


def test_address_of_a_deleted_account_starts_a_new_account(owner, create_user):
    owner.request_json("DELETE", "/me")

    assert create_user("Anna").user_id != owner.user_id


def test_family_cookbook_passes_to_the_longest_standing_member(owner, member, create_member, cookbook_id, purge_data):
    newer_member = create_member("Theo")

    owner.request_json("DELETE", "/me")
    purge_data()

    assert get_cookbook(newer_member, cookbook_id)["owner_id"] == member.user_id


def test_recipe_that_loses_its_photo_gets_a_painting(owner, member, recipe, run_jobs, purge_data):
    set_cover_photo(member, recipe)
    run_jobs()
    photo_key = owner.get_recipe(recipe["id"])["cover"]["image_key"]

    member.request_json("DELETE", "/me")
    purge_data()
    run_jobs()

    cover = owner.get_recipe(recipe["id"])["cover"]
    assert (cover["kind"], cover["state"]) == ("generated", "ready")
    assert owner.send_request("GET", f"/media/{photo_key}").status_code == 404


def test_removal_of_an_original_arrives_through_sync(owner, member, photographed_recipe, purge_data):
    cursor = owner.get_sync_page()["cursor"]

    member.request_json("DELETE", "/me")
    purge_data()

    assert owner.get_sync_page(cursor)["recipes"] == [photographed_recipe | {"original_media": []}]
