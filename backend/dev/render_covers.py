"""Plan the cover of each recipe in a JSON Lines file, and render it if an output directory is given."""

import argparse
import json
import time
from pathlib import Path

from pydantic import BaseModel

from dev.contact_sheets import SheetCell, write_contact_sheets
from kinspoon.covers.encoding import encode_cover
from kinspoon.covers.planning import plan_cover
from kinspoon.covers.recipe import CoverIngredient, CoverRecipe
from kinspoon.covers.rendering import render_cover
from kinspoon.extraction.ingredients import parse_ingredient


class RecipeRecord(BaseModel):
    title: str
    ingredients: tuple[str, ...] = ()
    steps: tuple[str, ...] = ()


def parse_recipe(record: RecipeRecord) -> CoverRecipe:
    parsed_lines = map(parse_ingredient, record.ingredients)
    ingredients = tuple(CoverIngredient(line.name, line.quantity, line.unit, line.note) for line in parsed_lines)
    return CoverRecipe(record.title, ingredients, record.steps)


def read_recipes(path: Path) -> list[CoverRecipe]:
    with path.open(encoding="utf-8") as lines:
        return [parse_recipe(RecipeRecord.model_validate_json(line)) for line in lines if line.strip()]


def render_covers(recipes: list[CoverRecipe], output_directory: Path | None, seed: int) -> None:
    cells = []
    for recipe_index, recipe in enumerate(recipes):
        plan = plan_cover(recipe)
        row: dict[str, object] = {"dish_form": plan.dish_form, "visible_ingredients": plan.visible_ingredients}
        if output_directory:
            start_time = time.perf_counter()
            images = encode_cover(render_cover(plan, seed))
            row["render_seconds"] = round(time.perf_counter() - start_time, 3)
            image_path = output_directory / f"{recipe_index:03}-{plan.dish_form}.webp"
            image_path.write_bytes(images.image)
            cells.append(SheetCell(image_path, f"{recipe_index} {recipe.title}"))
        print(json.dumps(row), flush=True)
    if output_directory:
        write_contact_sheets(cells, output_directory)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("file", type=Path, help="JSON lines with title, ingredients and steps as strings")
    parser.add_argument("--output-directory", type=Path, help="directory for the images and contact sheets")
    parser.add_argument("--seed", type=int, default=0)
    options = parser.parse_args()
    if options.output_directory:
        options.output_directory.mkdir(parents=True, exist_ok=True)
    render_covers(read_recipes(options.file), options.output_directory, options.seed)


if __name__ == "__main__":
    main()
