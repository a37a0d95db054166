"""Conversion of a voice note or a video's sound to a draft."""

from pathlib import Path

from kinspoon.extraction.draft import Draft
from kinspoon.extraction.errors import ExtractionError
from kinspoon.extraction.foods import contains_food
from kinspoon.extraction.speech.audio import decode_audio
from kinspoon.extraction.speech.recognizer import recognize_speech
from kinspoon.extraction.speech.transcript import parse_spoken_words

NO_RECIPE_MESSAGE = "Couldn't hear a recipe"


def extract_from_recording(path: Path, max_duration_seconds: float) -> Draft:
    """Raise ExtractionError if the file is unreadable, silent, longer than max_duration_seconds or not a recipe."""
    draft = parse_spoken_words(recognize_speech(decode_audio(path, max_duration_seconds)))
    # Any conversation can mention one food. A recipe has two, or one and something to do with it.
    food_count = sum(contains_food(ingredient.name) for ingredient in draft.ingredients)
    if food_count < (1 if draft.steps else 2):
        raise ExtractionError(NO_RECIPE_MESSAGE)
    return draft
