"""A form that constructs no color and no piece can draw only the food in its plan."""

import ast
from pathlib import Path

from kinspoon.covers import forms

FOOD_CONSTRUCTORS = {"ColorRamp", "DishColors", "Piece", "derive_color_ramp", "get_color_ramp", "parse_color"}


def test_forms_construct_no_food():
    calls = [
        f"{path.name}:{node.lineno}"
        for path in Path(forms.__file__).parent.rglob("*.py")
        for node in ast.walk(ast.parse(path.read_text(encoding="utf-8")))
        if isinstance(node, ast.Call) and isinstance(node.func, ast.Name) and node.func.id in FOOD_CONSTRUCTORS
    ]
    assert calls == []
