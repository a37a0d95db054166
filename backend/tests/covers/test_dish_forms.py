import subprocess
import sys
from pathlib import Path

import pytest
from PIL import Image

import kinspoon
from dev.render_cover_samples import SAMPLE_RECIPES_PATH, SAMPLE_SIZE
from dev.render_covers import read_recipes
from kinspoon.covers.dish_forms import get_sample_path, list_dish_forms
from kinspoon.covers.planning import plan_cover

DISH_FORM_IDS = [dish_form.id for dish_form in list_dish_forms()]


@pytest.mark.parametrize("dish_form_id", DISH_FORM_IDS)
def test_dish_form_has_a_sample_image(dish_form_id):
    with Image.open(get_sample_path(dish_form_id)) as image:
        assert (image.format, image.size) == ("WEBP", SAMPLE_SIZE)


def test_sample_recipes_cover_every_dish_form():
    assert [plan_cover(recipe).dish_form for recipe in read_recipes(SAMPLE_RECIPES_PATH)] == DISH_FORM_IDS


def test_sample_path_rejects_an_unknown_id():
    with pytest.raises(ValueError, match="unknown dish_form_id"):
        get_sample_path("../stew")


def test_registry_imports_no_numeric_library():
    script = "import sys, kinspoon.covers.dish_forms; print(sorted({'numpy', 'cv2'} & set(sys.modules)))"

    output = subprocess.check_output([sys.executable, "-c", script], cwd=Path(kinspoon.__file__).parents[1], text=True)

    assert output.strip() == "[]"
