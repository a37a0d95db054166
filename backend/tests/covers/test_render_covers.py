import json

import pytest

from dev.render_covers import read_recipes, render_covers


@pytest.fixture
def recipes(tmp_path):
    path = tmp_path / "recipes.jsonl"
    path.write_text(json.dumps({"title": "Mango lassi", "ingredients": ["2 mangoes"], "steps": [], "id": 7}) + "\n")
    return read_recipes(path)


def test_command_prints_one_plan_for_each_recipe(recipes, capsys):
    render_covers(recipes, output_directory=None, seed=0)

    assert json.loads(capsys.readouterr().out) == {"dish_form": "cold_drink", "visible_ingredients": ["mango"]}


def test_command_writes_images_and_a_contact_sheet(recipes, tmp_path):
    render_covers(recipes, tmp_path, seed=0)

    assert {"000-cold_drink.webp", "sheet-00.jpg"} <= {path.name for path in tmp_path.iterdir()}
