import pytest

from kinspoon.extraction.link import find_url


@pytest.mark.parametrize(
    "text",
    [
        " https://recipes.invalid/pie?id=2\n",
        "HTTPS://recipes.invalid/pie?id=2",
        "recipes.invalid/pie?id=2",
        "Try this: https://recipes.invalid/pie?id=2. So good!",
        "Mom's pie (recipes.invalid/pie?id=2), so good.Try it",
        "<https://recipes.invalid/pie?id=2>",
    ],
)
def test_finds_url(text):
    assert find_url(text) == "https://recipes.invalid/pie?id=2"


def test_keeps_balanced_parentheses():
    assert find_url("https://recipes.invalid/Pie_(apple)") == "https://recipes.invalid/Pie_(apple)"


@pytest.mark.parametrize("text", ["", "apple pie", "1.5 cups", "cook@recipes.invalid", "ftp://recipes.invalid/pie"])
def test_finds_no_url(text):
    assert find_url(text) is None
