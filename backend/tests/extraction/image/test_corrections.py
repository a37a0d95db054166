import pytest

from kinspoon.extraction.image.corrections import remove_margin_mark, repair_punctuation


def test_removes_check_mark_read_as_quantity():
    assert remove_margin_mark("¼ 1 c. milk") == "1 c. milk"


@pytest.mark.parametrize("text", ["1 ½ c. milk", "1 1/2 cups milk", "2 8 oz. cans tomatoes"])
def test_keeps_second_number_of_amount(text):
    assert remove_margin_mark(text) == text


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("© Bring the water to a boil", "1. Bring the water to a boil"),
        ("until tender, Drain well.", "until tender. Drain well."),
        ("PREP: 5 min I SERVES: 4", "PREP: 5 min | SERVES: 4"),
    ],
)
def test_repairs_punctuation(text, expected_text):
    assert repair_punctuation(text) == expected_text


@pytest.mark.parametrize(
    "text", ["2 apples, cut into wedges", "1 slice bread, torn into pieces", "salt, Dijon mustard"]
)
def test_leaves_ingredient_punctuation_alone(text):
    assert repair_punctuation(text) == text
