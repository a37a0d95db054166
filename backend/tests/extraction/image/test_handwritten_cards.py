import numpy as np
import pytest
from PIL import Image, ImageFilter, ImageOps

from dev.sample_images import PENCIL, draw_card, photograph_on_table

FRONT_ROWS = [
    (2, "cup", "flour"),
    (0.75, "cup", "sugar"),
    (0.5, "cup", "butter"),
    (2, None, "eggs"),
    (3, None, "bananas"),
    (1, "tsp", "soda"),
    (0.25, "tsp", "salt"),
]
SUGAR_QUANTITY_BOX = (60, 195, 145, 262)


@pytest.fixture(scope="module")
def two_sided_draft(extract_draft):
    return extract_draft(draw_card("front"), draw_card("back"))


def test_reads_two_cursive_columns_in_order(two_sided_draft, list_rows):
    assert list_rows(two_sided_draft)[:7] == FRONT_ROWS


def test_reads_title(two_sided_draft):
    assert two_sided_draft.title == "Banana Bread"


def test_continues_on_back(two_sided_draft, list_rows):
    assert list_rows(two_sided_draft)[7:] == [(1, "cup", "powdered sugar"), (2, "tbsp", "milk")]


def test_reads_timer_from_step(two_sided_draft):
    assert [step.timer_seconds for step in two_sided_draft.steps] == [None, 3000, None]


def test_reads_author_from_kitchen_line(two_sided_draft):
    assert two_sided_draft.original_author == "Rose"


def test_leaves_most_clear_amounts_unflagged(two_sided_draft):
    assert sum(row.needs_review for row in two_sided_draft.ingredients) <= 2


def test_records_page_of_each_ingredient(two_sided_draft):
    assert [row.source_region.page_index for row in two_sided_draft.ingredients] == [0] * 7 + [1] * 2


def test_records_strip_around_ingredient(two_sided_draft):
    region = two_sided_draft.ingredients[1].source_region
    assert (region.left, region.top, region.width, region.height) == pytest.approx((0.03, 0.24, 0.29, 0.1), abs=0.04)


def test_reads_pencil(extract_draft, list_rows):
    assert list_rows(extract_draft(draw_card(ink_color=PENCIL))) == FRONT_ROWS


def test_reads_card_at_angle_on_table(extract_draft, list_rows):
    assert list_rows(extract_draft(photograph_on_table(draw_card()))) == FRONT_ROWS


@pytest.mark.parametrize("degrees", [7, 40, 90, 180])
def test_reads_rotated_card(extract_draft, list_rows, degrees):
    card = draw_card().rotate(degrees, Image.Resampling.BICUBIC, expand=True, fillcolor="white")
    assert list_rows(extract_draft(card)) == FRONT_ROWS


def test_skips_blank_back(extract_draft, list_rows):
    assert list_rows(extract_draft(draw_card(), Image.new("RGB", (1280, 780), "ivory"))) == FRONT_ROWS


def test_flags_smudged_amount(extract_draft):
    card = draw_card()
    card.paste(card.crop(SUGAR_QUANTITY_BOX).filter(ImageFilter.GaussianBlur(6)), SUGAR_QUANTITY_BOX)
    (sugar,) = (row for row in extract_draft(card).ingredients if "sugar" in row.name)
    assert sugar.needs_review


@pytest.mark.parametrize(
    "draw_image",
    [
        pytest.param(lambda: Image.new("RGB", (800, 600), "white"), id="blank"),
        pytest.param(lambda: Image.new("RGB", (1, 1)), id="one pixel"),
        pytest.param(lambda: Image.new("RGB", (9000, 1)), id="one row"),
        pytest.param(
            lambda: Image.fromarray(np.random.default_rng(0).integers(256, size=(600, 800), dtype="u1")), id="noise"
        ),
        pytest.param(lambda: ImageOps.mirror(draw_card()), id="mirrored"),
        pytest.param(lambda: draw_card().filter(ImageFilter.GaussianBlur(8)), id="out of focus"),
    ],
)
def test_returns_empty_illegible_draft(extract_draft, draw_image):
    draft = extract_draft(draw_image())
    assert (draft.is_illegible, draft.ingredients, draft.steps, draft.notes) == (True, [], [], None)
