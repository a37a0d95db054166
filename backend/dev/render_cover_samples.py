"""Render the dish picker's pictures from the recipes in cover_samples.jsonl, which has one for each dish form."""

from pathlib import Path

from PIL import Image

from dev.render_covers import read_recipes
from kinspoon.covers.dish_forms import SAMPLE_DIRECTORY, get_sample_path
from kinspoon.covers.planning import plan_cover
from kinspoon.covers.rendering import render_cover

SAMPLE_RECIPES_PATH = Path(__file__).parent / "cover_samples.jsonl"
SAMPLE_SIZE = (320, 240)
WEBP_QUALITY = 80


def main() -> None:
    SAMPLE_DIRECTORY.mkdir(exist_ok=True)
    for recipe in read_recipes(SAMPLE_RECIPES_PATH):
        plan = plan_cover(recipe)
        sample = render_cover(plan, seed=0).resize(SAMPLE_SIZE, Image.Resampling.LANCZOS)
        sample.save(get_sample_path(plan.dish_form), quality=WEBP_QUALITY)


if __name__ == "__main__":
    main()
