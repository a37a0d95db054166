"""Conversion of a voice note or a video's sound to a draft."""

from pathlib import Path

from kinspoon.extraction.draft import Draft
from kinspoon.extraction.errors import ExtractionError
from kinspoon.extraction.foods import contains_food
from kinspoon.extraction.speech.audio import decode_audio
from kinspoon.extraction.speech.recognizer import recognize_speech
from kinspoon.extraction.speech.transcript import parse_spoken_words

NO_RECIPE_MESSAGE = "Couldn't hear a recipe"
MIN_FOOD_COUNT = 2
"""The language model hears an occasional food in any conversation."""


def extract_from_recording(path: Path, max_duration_seconds: float) -> Draft:
    """Raise ExtractionError if the file is unreadable, silent, longer than max_duration_seconds or not a recipe."""
    draft = parse_spoken_words(recognize_speech(decode_audio(path, max_duration_seconds)))
    foods = [ingredient for ingredient in draft.ingredients if contains_food(ingredient.name)]
    if len(foods) < MIN_FOOD_COUNT and not (draft.steps and any(food.quantity for food in foods)):
        raise ExtractionError(NO_RECIPE_MESSAGE)
    return draft
