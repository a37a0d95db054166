import pytest

from kinspoon.extraction.image.flagging import is_amount_doubtful
from kinspoon.extraction.image.merging import merge_readings
from kinspoon.extraction.image.recognition import Reading
from kinspoon.extraction.image.tesseract import Word


def build_words(text, confidence=0.9):
    return [Word(token, confidence) for token in text.split()]


def build_reading(text, amount_probability):
    return Reading(text, confidence=0.9, legibility=0.9, amount_probability=amount_probability, wording_probability=1)


@pytest.mark.parametrize(
    ("words", "recognized_text", "expected_text"),
    [
        pytest.param(build_words("% cup Gruyère;"), "¾ cup gruyere,", "¾ cup Gruyère;", id="fraction and accent"),
        pytest.param(build_words("14 cups milk", 0.96), "1½ cups milk", "1½ cups milk", id="fraction read as digit"),
        pytest.param(build_words("large egg"), "1 large egg", "1 large egg", id="skipped quantity"),
        pytest.param(build_words("Stir well."), "1 stir well", "Stir well.", id="speck read as digit"),
        pytest.param(build_words("1 Ib. beef", 0.96), "1 lb. beef", "1 lb. beef", id="misread unit"),
        pytest.param(build_words("Add Melasses", 0.6), "add molasses", "Add Molasses", id="doubtful word"),
        pytest.param(build_words("Add kirsch", 0.96), "add fish", "Add kirsch", id="certain rare word"),
    ],
)
def test_merges_readings(words, recognized_text, expected_text):
    assert merge_readings(words, recognized_text) == expected_text


def test_accepts_amount_that_both_engines_read():
    assert not is_amount_doubtful("3 cups rice", build_reading("3 cups rice", 0.6), build_words("3 cups rice"))


def test_doubts_amount_on_which_engines_differ():
    assert is_amount_doubtful("8 cups rice", build_reading("3 cups rice", 1), build_words("8 cups rice"))


def test_doubts_mixed_number_that_tesseract_reads_as_fraction():
    assert is_amount_doubtful("1½ cup rice", build_reading("1½ cup rice", 1), build_words("1/2 cup rice"))


def test_doubts_one_with_plural_unit():
    assert is_amount_doubtful("1 cups rice", build_reading("1 cups rice", 1))


@pytest.mark.parametrize(("amount_probability", "is_doubtful"), [(0.7, True), (0.999, False)])
def test_doubts_handwritten_amount_by_probability(amount_probability, is_doubtful):
    assert is_amount_doubtful("½ c. rice", build_reading("½ c. rice", amount_probability)) is is_doubtful
