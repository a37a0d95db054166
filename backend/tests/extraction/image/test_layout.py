import numpy as np
import pytest

from kinspoon.extraction.image.line_joining import join_by_wording, join_fragments
from kinspoon.extraction.image.page import Page
from kinspoon.extraction.image.page_text import build_source_lines
from kinspoon.extraction.image.reading_order import split_into_blocks
from kinspoon.extraction.image.recipe_selection import remove_neighboring_pages
from kinspoon.extraction.image.transcription import TranscribedLine

PAGE = Page.from_upload(0, np.zeros((500, 1000), np.uint8))


@pytest.fixture
def build_block(build_line):
    def build_printed_block(*rows):
        return [
            TranscribedLine(build_line(left, right, 50 + 25 * index), text, 1, needs_review=False, is_printed=True)
            for index, (left, right, text) in enumerate(rows)
        ]

    return build_printed_block


def test_joins_fragments_across_word_gap(build_line):
    (line,) = join_fragments([build_line(230, 400, 52), build_line(50, 200, 50)])
    assert (line.left, line.right) == (50, 400)


def test_keeps_close_columns_apart(build_line):
    fragments = [build_line(left, left + 190, row) for left in (50, 250) for row in (50, 80, 110)]
    assert len(join_fragments(fragments)) == 6


def test_drops_numerator_above_its_line(build_line):
    line = build_line(50, 300, 50)
    assert join_fragments([build_line(52, 62, 35), line]) == [line]


@pytest.mark.parametrize(
    ("left_text", "right_text", "expected_count"),
    [("½ c.", "sugar", 1), ("1 egg", "beat well", 2), ("2", "1 t salt", 2)],
)
def test_joins_only_bare_amount_to_distant_food(build_line, left_text, right_text, expected_count):
    texts = {build_line(50, 90, 50): left_text, build_line(200, 300, 50): right_text}
    assert len(join_by_wording(list(texts), texts.get)) == expected_count


def test_rejoins_title_split_above_second_column(build_line):
    texts = {build_line(left, left + 150, row): "1 c. milk" for left in (50, 400) for row in (50, 80, 110, 140)}
    texts |= {build_line(220, 380, 20): "oatmeal raisin", build_line(400, 480, 20): "cookies"}
    assert len(join_by_wording(list(texts), texts.get)) == 9


def test_orders_columns_between_title_and_paragraph(build_line):
    title, paragraph = [build_line(300, 600, 20)], [build_line(50, 900, 160)]
    left, right = ([build_line(start, start + 200, row) for row in (60, 90, 120)] for start in (50, 500))
    assert split_into_blocks([*paragraph, *right, *left, *title]) == [title, left, right, paragraph]


def test_joins_ingredient_with_hanging_indent(build_block):
    block = build_block((50, 300, "1 cup finely grated"), (70, 200, "Pecorino Romano"), (50, 200, "Kosher salt"))
    assert [line.text for line in build_source_lines(PAGE, block)] == [
        "1 cup finely grated Pecorino Romano",
        "Kosher salt",
    ]


def test_drops_column_cut_by_edge_of_photograph(build_block):
    recipe = build_block(*[(50, 600, "Stir the sugar into the melted butter and let it cool.")] * 4)
    neighbor = build_block((900, 1000, "ten ways wi"), (900, 1000, "summer sq"))
    assert remove_neighboring_pages(PAGE, [recipe, neighbor]) == [recipe]


def test_maps_region_of_rotated_page_to_upload():
    region = PAGE.apply_rotation(90).compute_region(np.array([[0, 0], [250, 100]]))
    assert (region.left, region.top, region.width, region.height) == pytest.approx((0.9, 0, 0.1, 0.5), abs=0.002)
