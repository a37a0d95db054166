import pytest

from kinspoon.extraction.text.durations import find_timer_seconds


@pytest.mark.parametrize(
    ("step_text", "expected_seconds"),
    [
        ("Roast for 20 to 25 minutes.", 1200),
        ("Bake at 350 for 8-10 min.", 480),
        ("Simmer for 1 hour 15 minutes.", 4500),
        ("Simmer for an hour and a half.", 5400),
        ("Simmer for 1½ hours.", 5400),
        ("Rest for half an hour.", 1800),
        ("Stir for thirty seconds.", 30),
        ("Cook 5 more minutes.", 300),
        ("Stirring every 10 minutes, cook for 2 hours.", 7200),
    ],
)
def test_finds_timer(step_text, expected_seconds):
    assert find_timer_seconds(step_text) == expected_seconds


@pytest.mark.parametrize(
    "step_text",
    [
        "Heat the oven to 350.",
        "Whisk in a second bowl.",
        "Add 2 minced shallots.",
        "Make the sauce 2 hours ahead.",
        "Cure for 72 hours.",
    ],
)
def test_finds_no_timer(step_text):
    assert find_timer_seconds(step_text) is None
