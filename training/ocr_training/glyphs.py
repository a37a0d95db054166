"""Glyph bitmaps of every font, normalized to one x-height."""

import io
import logging
import re
import string
import subprocess
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np
from cv2.typing import MatLike
from PIL import Image, ImageDraw, ImageFont
from skimage.morphology import skeletonize

from ocr_training.data_files import load_data_file
from ocr_training.image_store import ImageRecord, load_images, save_images
from ocr_training.sampling import WeightedSampler
from ocr_training.sources import FONTS

X_HEIGHT = 20
CHARACTERS = string.ascii_letters + string.digits + "/.,-()&'#\":°½¼¾"
FONT_FILE = re.compile(r"/[^/-]+(-Regular|-Bold|-Italic|-Cursive)?\.ttf$|Web-(Regular|Bold)\.ttf$")

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Glyph:
    layers: MatLike
    """Layer 0 is the outline as designed. Layer 1 is its skeleton, as a ballpoint pen would draw it."""
    left: float
    top: float
    advance: float

    @property
    def ink_height(self) -> int:
        return int(np.count_nonzero(self.layers[0].max(axis=1)))


Font = dict[str, Glyph]


def prepare_glyphs(work_directory: Path) -> None:
    paths = [path for path in FONTS.list_files(work_directory) if FONT_FILE.search(path)]
    for group_index, group in enumerate(load_data_file("fonts")["groups"]):
        records: list[ImageRecord] = []
        for path in (path for path in paths if path.rpartition("/")[0] in group["families"]):
            try:
                font_file = FONTS.read_file(work_directory, path)
            except subprocess.CalledProcessError as error:
                logger.warning("Skipped %s: %s", path, error)
                continue
            for font in open_font_weights(font_file, is_variable="[" in path and group["script"] == "print"):
                records += [render_glyph(font, character) for character in CHARACTERS]
        save_images(work_directory / "glyphs" / f"{group_index}.npz", records)
        logger.info("Font group %d: %d fonts", group_index, len(records) // len(CHARACTERS))


def open_font_weights(font_file: bytes, is_variable: bool) -> Iterator[ImageFont.FreeTypeFont]:
    """Yield the font at twice X_HEIGHT; a variable font in its regular and bold weights."""
    font = ImageFont.truetype(io.BytesIO(font_file), 100)
    x_height = float(np.median([-font.getbbox(character, anchor="ls")[1] for character in "aemnou"]))
    body_height = max(x_height, -0.36 * font.getbbox("l", anchor="ls")[1])
    font = ImageFont.truetype(io.BytesIO(font_file), round(100 * 2 * X_HEIGHT / body_height))
    if not is_variable:
        yield font
        return
    for name in sorted({b"Regular", b"Bold"}.intersection(font.get_variation_names())):
        font.set_variation_by_name(name)
        yield font


def render_glyph(font: ImageFont.FreeTypeFont, character: str) -> ImageRecord:
    left, top, right, bottom = map(int, font.getbbox(character, anchor="ls"))
    image = Image.new("L", ((right - left) // 2 * 2 + 10, (bottom - top) // 2 * 2 + 10))
    ImageDraw.Draw(image).text((4 - left, 4 - top), character, 255, font, anchor="ls")
    outline = np.array(image)
    skeleton = cv2.dilate(skeletonize(outline > 50).astype(np.uint8) * 255, np.ones((4, 4), np.uint8))
    layers = [
        cv2.resize(layer, None, fx=0.5, fy=0.5, interpolation=cv2.INTER_AREA)
        for layer in (np.maximum(outline, skeleton), skeleton)
    ]
    return np.stack(layers), {"left": (left - 4) / 2, "top": (top - 4) / 2, "advance": font.getlength(character) / 2}


def load_fonts(work_directory: Path, script: str) -> WeightedSampler[Font]:
    fonts: list[tuple[Font, float]] = []
    for group_index, group in enumerate(load_data_file("fonts")["groups"]):
        if group["script"] != script:
            continue
        records = load_images(work_directory / "glyphs" / f"{group_index}.npz")
        glyphs = [Glyph(layers, **metrics) for layers, metrics in records]
        for start in range(0, len(glyphs), len(CHARACTERS)):
            fonts.append((dict(zip(CHARACTERS, glyphs[start:], strict=False)), group["weight"]))
    return WeightedSampler(fonts)
