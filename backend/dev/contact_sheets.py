"""Contact sheets for reviewing many covers at once."""

from collections.abc import Sequence
from dataclasses import dataclass
from math import ceil
from pathlib import Path

from PIL import Image, ImageDraw, ImageFont

COLUMN_COUNT = 4
CELLS_PER_SHEET = 12
CELL_WIDTH, CELL_HEIGHT = 480, 360
CAPTION_HEIGHT = 30
MAX_CAPTION_LENGTH = 56
FONT_SIZE = 16
GAP = 8


@dataclass(frozen=True)
class SheetCell:
    image_path: Path
    caption: str


def draw_contact_sheet(cells: Sequence[SheetCell]) -> Image.Image:
    column_step, row_step = CELL_WIDTH + GAP, CELL_HEIGHT + CAPTION_HEIGHT
    size = (GAP + COLUMN_COUNT * column_step, GAP + ceil(len(cells) / COLUMN_COUNT) * row_step)
    sheet = Image.new("RGB", size, "white")
    drawing, font = ImageDraw.Draw(sheet), ImageFont.load_default(FONT_SIZE)
    for cell_index, cell in enumerate(cells):
        row_index, column_index = divmod(cell_index, COLUMN_COUNT)
        left, top = GAP + column_index * column_step, GAP + row_index * row_step
        with Image.open(cell.image_path) as image:
            sheet.paste(image.resize((CELL_WIDTH, CELL_HEIGHT), Image.Resampling.LANCZOS), (left, top))
        drawing.text((left, top + CELL_HEIGHT + GAP / 2), cell.caption[:MAX_CAPTION_LENGTH], fill="black", font=font)
    return sheet


def write_contact_sheets(cells: Sequence[SheetCell], output_directory: Path) -> None:
    for sheet_index, start in enumerate(range(0, len(cells), CELLS_PER_SHEET)):
        sheet = draw_contact_sheet(cells[start : start + CELLS_PER_SHEET])
        sheet.save(output_directory / f"sheet-{sheet_index:02}.jpg", quality=88)
