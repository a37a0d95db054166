"""Draw a handwritten card and a printed page, for tests and benchmarks. As a command, write the Playwright fixtures."""

import argparse
import textwrap
import unicodedata
from collections.abc import Sequence
from pathlib import Path

import cv2
import numpy as np
from PIL import Image, ImageChops, ImageDraw, ImageFilter, ImageFont

CARD_INK_DIRECTORY = Path(__file__).parent / "card_ink"
BLUE_INK = "#27367a"
PENCIL = "#a09d96"
FIRST_RULE_ROW = 94
RULE_PITCH = 76

PAGE_SIZE = (1100, 1400)
BODY_FONT_SIZE = 30
TITLE_FONT_SIZE = 54
PRINTED_TITLE = "Lemon Poppy Seed Muffins"
PRINTED_INGREDIENTS = (
    "2 cups flour",
    "¾ cup sugar",
    "1½ teaspoons baking powder",
    "¼ teaspoon salt",
    "2 tablespoons poppy seeds",
    "2 eggs",
    "½ cup melted butter",
    "1 lemon",
)
PRINTED_STEPS = (
    "Whisk the flour, sugar, baking powder, salt and poppy seeds together in a large bowl.",
    "Beat the eggs with the butter and the juice of the lemon, then fold them into the dry ingredients.",
    "Bake for 20 minutes, until golden.",
)

# The corners of a sheet on the table, as fractions of the photograph, clockwise from the top left.
TILTED_CORNERS = ((0.24, 0.16), (0.86, 0.3), (0.85, 0.87), (0.07, 0.68))


def draw_card(side: str = "front", ink_color: str = BLUE_INK) -> Image.Image:
    """Return one side of a ruled and stained index card with a banana bread recipe in cursive."""
    with Image.open(CARD_INK_DIRECTORY / f"{side}.png") as ink:
        card = Image.new("RGB", ink.size, "#fbf5e4")
        drawing = ImageDraw.Draw(card)
        for row in range(FIRST_RULE_ROW, card.height, RULE_PITCH):
            drawing.line((0, row, card.width, row), "#e39a9a" if row == FIRST_RULE_ROW else "#a9c8dc", width=2)
        card.paste(ink_color, mask=ink.filter(ImageFilter.GaussianBlur(0.7)))
    stain = Image.new("RGB", card.size, "white")
    ImageDraw.Draw(stain).ellipse((820, 170, 1130, 450), "#f0e2c6", outline="#d9bf94", width=12)
    return ImageChops.multiply(card, stain.filter(ImageFilter.GaussianBlur(7)))


def draw_printed_page(steps: Sequence[str] = PRINTED_STEPS) -> Image.Image:
    """Return a cookbook page with a running head, a title, ingredients in two columns and numbered steps."""
    page = Image.new("RGB", PAGE_SIZE, "#fdfcf8")
    drawing = ImageDraw.Draw(page)
    _draw_text(drawing, 90, 70, "Weekend mornings")
    _draw_text(drawing, 90, 180, PRINTED_TITLE, TITLE_FONT_SIZE)
    _draw_text(drawing, 90, 245, "Serves 12")
    for index, ingredient in enumerate(PRINTED_INGREDIENTS):
        _draw_text(drawing, 90 + index // 4 * 500, 330 + index % 4 * 44, ingredient)
    step_lines = [line for number, step in enumerate(steps, 1) for line in textwrap.wrap(f"{number}. {step}", 64)]
    for index, line in enumerate(step_lines):
        _draw_text(drawing, 90, 560 + index * 40, line)
    return page


def _draw_text(drawing: ImageDraw.ImageDraw, left: float, baseline: int, text: str, size: int = BODY_FONT_SIZE) -> None:
    """Draw text in Pillow's built-in font, composing the fraction glyphs that it lacks from small digits."""
    font, small_font = ImageFont.load_default(size), ImageFont.load_default(0.62 * size)
    for character in text:
        numerator, _, denominator = unicodedata.normalize("NFKD", character).partition("⁄")
        fraction_parts = [(numerator, small_font, 0.28 * size), ("/", font, 0), (denominator, small_font, 0)]
        for part, part_font, rise in fraction_parts if denominator else [(character, font, 0)]:
            drawing.text((left, baseline - rise), part, "#222222", part_font, anchor="ls")
            left += drawing.textlength(part, part_font)


def photograph_on_table(sheet: Image.Image, width: int = 1600) -> Image.Image:
    """Return sheet as seen at an angle on a wooden table, in light that fades toward one side."""
    size = (width, width * 3 // 4 if sheet.width > sheet.height else width * 4 // 3)
    grain = cv2.resize(np.random.default_rng(0).normal(1, 0.09, (160, 5)), size, interpolation=cv2.INTER_CUBIC)
    photograph = (grain[..., None] * (112, 74, 46)).astype(np.uint8)
    corners = np.array([(0, 0), (sheet.width, 0), sheet.size, (0, sheet.height)], np.float32)
    homography = cv2.getPerspectiveTransform(corners, np.multiply(TILTED_CORNERS, size).astype(np.float32))
    cv2.warpPerspective(np.asarray(sheet), homography, size, photograph, borderMode=cv2.BORDER_TRANSPARENT)
    return Image.fromarray((photograph * np.linspace(1, 0.68, width)[:, None]).astype(np.uint8))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("output_directory", type=Path)
    output_directory = parser.parse_args().output_directory
    draw_printed_page().save(output_directory / "printed-recipe.jpg", quality=70)
    photograph_on_table(draw_card()).save(output_directory / "handwritten-card.jpg", quality=70)


if __name__ == "__main__":
    main()
