import pytest

from kinspoon.covers.phrases import PhraseIndex, contains_phrase, normalize_phrases, normalize_text


@pytest.mark.parametrize(
    ("first", "second"),
    [
        ("Cookies", "cookie"),
        ("berries", "berry"),
        ("tomatoes", "tomato"),
        ("quiches", "quiche"),
        ("loaves", "loaf"),
        ("chillies", "chile"),
        ("Crème Brûlée", "creme brulee"),
        ("mac & cheese", "mac and cheese"),
        ("Shepherd’s pie", "shepherd's pie"),
        ("9-inch by 13", "9×13"),
    ],
)
def test_spellings_normalize_to_the_same_text(first, second):
    assert normalize_text(first) == normalize_text(second)


@pytest.mark.parametrize(("first", "second"), [("fries", "fry"), ("greens", "green")])
def test_distinct_words_keep_distinct_stems(first, second):
    assert normalize_text(first) != normalize_text(second)


def test_phrase_matches_only_whole_words():
    assert not contains_phrase("graham cracker", ["ham"])


def test_index_prefers_the_longest_phrase():
    index = PhraseIndex([("pot", 1), ("pie", 2), ("pot pie", 3)])

    assert [match.value for match in index.find_matches("chicken pot pie")] == [3]


def test_index_rejects_a_phrase_with_two_values():
    with pytest.raises(ValueError, match="'pie' has two values"):
        PhraseIndex([("pie", 1), ("pie", 2)])


def test_phrase_set_expands_to_its_members():
    assert "loaf tin" in normalize_phrases(["@loaf_pan"])


def test_unknown_phrase_set_raises_an_error():
    with pytest.raises(ValueError, match="unknown phrase set '@cauldron'"):
        normalize_phrases(["@cauldron"])
