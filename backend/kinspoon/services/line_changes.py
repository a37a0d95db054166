"""Attribution per ingredient and step. Lines are matched by id, so reordering changes none."""

from uuid import UUID

from kinspoon.schemas.content import Ingredient, RecipeContent, Step
from kinspoon.schemas.recipes import LineChange

# Moving an ingredient under another heading is a reordering too.
IGNORED_FIELDS = {"section"}


def index_lines(content: RecipeContent) -> dict[UUID, Ingredient | Step]:
    lines: list[Ingredient | Step] = [*content.ingredients, *content.steps]
    return {line.id: line for line in lines}


def is_line_unchanged(previous_line: Ingredient | Step | None, line: Ingredient | Step) -> bool:
    if previous_line is None:
        return False
    return previous_line.model_dump(exclude=IGNORED_FIELDS) == line.model_dump(exclude=IGNORED_FIELDS)


def update_line_changes(
    line_changes: list[LineChange],
    *,
    previous_content: RecipeContent,
    content: RecipeContent,
    editor_id: UUID,
    revision_number: int,
) -> list[LineChange]:
    """Credit editor_id with the lines that content adds or changes, and keep the entries of its other lines."""
    previous_lines = index_lines(previous_content)
    lines = index_lines(content)
    changes_by_line_id = {change.line_id: change for change in line_changes if change.line_id in lines}
    for line_id, line in lines.items():
        previous_line = previous_lines.get(line_id)
        if not is_line_unchanged(previous_line, line):
            changes_by_line_id[line_id] = LineChange(
                line_id=line_id,
                editor_id=editor_id,
                revision_number=revision_number,
                previous_ingredient=previous_line if isinstance(previous_line, Ingredient) else None,
                previous_step=previous_line if isinstance(previous_line, Step) else None,
            )
    return list(changes_by_line_id.values())
