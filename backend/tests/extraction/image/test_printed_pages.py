import pytest
from PIL import ExifTags, Image, ImageDraw, ImageOps

from dev.sample_images import PRINTED_STEPS, PRINTED_TITLE, draw_printed_page, photograph_on_table

EXPECTED_ROWS = [
    (2, "cup", "flour"),
    (0.75, "cup", "sugar"),
    (1.5, "tsp", "baking powder"),
    (0.25, "tsp", "salt"),
    (2, "tbsp", "poppy seeds"),
    (2, None, "eggs"),
    (0.5, "cup", "butter"),
    (1, None, "lemon"),
]


@pytest.fixture(scope="module")
def draft(extract_draft):
    return extract_draft(draw_printed_page())


def test_reads_fractions_in_two_columns(draft, list_rows):
    assert list_rows(draft) == EXPECTED_ROWS


def test_prefers_enlarged_title_to_running_head(draft):
    assert (draft.title, draft.notes) == (PRINTED_TITLE, None)


def test_reads_servings(draft):
    assert draft.base_servings == 12


def test_keeps_capitals_and_punctuation_of_steps(draft):
    assert tuple(step.text for step in draft.steps) == PRINTED_STEPS


def test_reads_page_at_angle_in_uneven_light(extract_draft, list_rows):
    assert list_rows(extract_draft(photograph_on_table(draw_printed_page()))) == EXPECTED_ROWS


def test_reads_light_text_on_dark_page(extract_draft, list_rows):
    assert list_rows(extract_draft(ImageOps.invert(draw_printed_page()))) == EXPECTED_ROWS


def test_ignores_checkboxes_before_quantities(extract_draft, list_rows):
    page = draw_printed_page()
    for top in range(308, 450, 44):
        ImageDraw.Draw(page).rectangle((48, top, 72, top + 24), outline="gray", width=2)
    assert list_rows(extract_draft(page)) == EXPECTED_ROWS


def test_measures_regions_after_exif_rotation(draft, extract_draft):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    rotated_draft = extract_draft(draw_printed_page().rotate(90, expand=True), exif=exif)
    expected_region = draft.ingredients[0].source_region.model_dump()
    assert rotated_draft.ingredients[0].source_region.model_dump() == pytest.approx(expected_region, abs=0.01)
