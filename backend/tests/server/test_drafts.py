import pytest
from hypothesis import given, settings, strategies

from dev.api_client import build_save
from dev.stand_ins import FIXED_DRAFT
from kinspoon import limits
from kinspoon.extraction.draft import Draft, DraftIngredient, DraftStep, ImageRegion
from kinspoon.extraction.errors import ExtractionError
from kinspoon.extraction.text.metadata import DEFAULT_TITLE
from kinspoon.schemas.content import RecipeContent
from kinspoon.services.draft_conversion import convert_draft
from tests.server.support import (
    MP4_BYTES,
    capture_files,
    encode_image,
    encode_wav,
    get_draft,
    get_error,
    get_values,
    save_draft,
)


@pytest.fixture
def illegible_draft(subscriber, extractor, run_jobs):
    extractor.outcome = Draft(title="", base_servings=4, servings_need_review=True, is_illegible=True)
    job = capture_files(subscriber, "card", [encode_image("JPEG"), encode_image("PNG")])
    run_jobs()
    extractor.outcome = FIXED_DRAFT
    return get_draft(subscriber, job)


def test_draft_is_readable_only_by_its_creator(member, illegible_draft):
    assert get_error(member.send_request("GET", f"/recipes/{illegible_draft['id']}")) == (404, "not_found")


def test_draft_remembers_the_cookbook_in_which_capture_began(owner, cookbook_id):
    draft = get_draft(owner, owner.create_capture_job("manual", cookbook_id=cookbook_id))

    assert draft["review"]["target_cookbook_id"] == cookbook_id


def test_first_save_is_revision_one(subscriber, illegible_draft, cookbook_id):
    recipe = save_draft(subscriber, illegible_draft, cookbook_id)

    assert (recipe["current_revision"], recipe["review"], recipe["cover"]["state"]) == (1, None, "generating")


def test_first_save_reaches_members(subscriber, member, illegible_draft, cookbook_id):
    recipe = save_draft(subscriber, illegible_draft, cookbook_id)

    assert member.get_sync_page()["recipes"] == [recipe]


def test_first_save_needs_a_cookbook(subscriber, illegible_draft):
    response = subscriber.send_request("PUT", f"/recipes/{illegible_draft['id']}", build_save(illegible_draft))

    assert get_error(response) == (422, "invalid_request")


def test_save_keeps_only_the_named_originals(subscriber, stranger, illegible_draft, cookbook_id):
    second_page = illegible_draft["original_media"][1]
    media_keys = [second_page["key"], stranger.upload_file(encode_image())]

    save_draft(subscriber, illegible_draft, cookbook_id, original_media_keys=media_keys)

    assert subscriber.get_recipe(illegible_draft["id"])["original_media"] == [second_page]


def test_voice_note_in_an_mp4_container_is_kept_as_audio(subscriber, run_jobs):
    job = capture_files(subscriber, "voice", [MP4_BYTES])
    run_jobs()

    assert get_values(get_draft(subscriber, job)["original_media"], "media_type") == ["audio/mp4"]


def test_video_is_deleted_after_extraction(subscriber, media_store, run_jobs):
    job = capture_files(subscriber, "video", [MP4_BYTES])
    run_jobs()

    assert get_draft(subscriber, job)["original_media"] == []
    assert MP4_BYTES not in media_store.files.values()


def test_video_of_a_failed_job_is_kept_for_a_retry(subscriber, extractor, media_store, run_jobs):
    extractor.outcome = ExtractionError("Couldn't hear a recipe")
    capture_files(subscriber, "video", [MP4_BYTES])

    run_jobs()

    assert MP4_BYTES in media_store.files.values()


def test_illegible_card_can_be_read_aloud_into_its_draft(subscriber, illegible_draft, run_jobs):
    capture_files(subscriber, "voice", [encode_wav()], target_draft_id=illegible_draft["id"])
    run_jobs()

    draft = subscriber.get_recipe(illegible_draft["id"])

    assert (draft["content"]["title"], len(draft["content"]["ingredients"])) == (FIXED_DRAFT.title, 3)
    assert get_values(draft["original_media"], "media_type") == ["image/jpeg", "image/png", "audio/x-wav"]
    assert get_values(subscriber.request_json("GET", "/capture-jobs"), "kind") == ["card"]


def test_recording_for_a_draft_saved_meanwhile_becomes_a_new_draft(subscriber, illegible_draft, cookbook_id, run_jobs):
    job = capture_files(subscriber, "voice", [encode_wav()], target_draft_id=illegible_draft["id"])
    recipe = save_draft(subscriber, illegible_draft, cookbook_id)

    run_jobs()

    assert subscriber.get_recipe(recipe["id"])["content"] == recipe["content"]
    assert get_draft(subscriber, job)["content"]["title"] == FIXED_DRAFT.title


def test_flagged_line_keeps_its_region():
    region = ImageRegion(page_index=1, left=0.1, top=0.2, width=0.5, height=0.1)
    lines = [DraftIngredient(name="flour"), DraftIngredient(name="soda", needs_review=True, source_region=region)]

    content, review = convert_draft(Draft(title="Bread", base_servings=4, ingredients=lines), target_cookbook_id=None)

    [flag] = review.flagged_ingredients
    assert (flag.ingredient_id, flag.source_region) == (content.ingredients[1].id, region)


def test_default_title_of_the_extractors_is_reported_as_missing():
    _, review = convert_draft(Draft(title=DEFAULT_TITLE, base_servings=4), target_cookbook_id=None)

    assert review.is_title_missing


def test_draft_past_the_limits_is_clamped():
    lines = [DraftIngredient(name="x" * 999)] * 999
    draft = Draft(title="x" * 999, base_servings=144, ingredients=lines, steps=[DraftStep(text="x")] * 999)

    content, review = convert_draft(draft, target_cookbook_id=None)

    assert (len(content.ingredients), len(content.steps)) == (limits.MAX_INGREDIENT_COUNT, limits.MAX_STEP_COUNT)
    assert (content.base_servings, review.servings_need_review) == (limits.MAX_SERVINGS, True)


@settings(derandomize=True, deadline=None)
@given(text=strategies.text(), quantity=strategies.floats(), number=strategies.integers())
def test_any_draft_converts_to_storable_content(text, quantity, number):
    draft = Draft(
        title=text,
        base_servings=number,
        prep_min=number,
        tags=[text],
        ingredients=[DraftIngredient(name=text, quantity=quantity, quantity_max=quantity, unit=text)],
        steps=[DraftStep(text=text, timer_seconds=number)],
    )

    content, _ = convert_draft(draft, target_cookbook_id=None)

    assert RecipeContent.model_validate_json(content.model_dump_json()) == content
