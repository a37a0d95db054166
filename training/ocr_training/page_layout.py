"""Random page layouts: blocks of one or more columns of lines, with the detector's targets."""

import random
from collections import deque
from dataclasses import dataclass
from pathlib import Path
from random import uniform

import cv2
import numpy as np
from cv2.typing import MatLike

from ocr_training.line_synthesis import LineSample, LineSynthesizer, load_real_lines
from ocr_training.sampling import sample_boolean, sample_noise

PAGE_HEIGHT = 224
PAGE_WIDTH = 320
LINES_PER_STYLE = 10
POOLED_STYLE_COUNT = 150
CENTERLINE_HALF_THICKNESS = 0.36
"""In x-heights."""


@dataclass(frozen=True)
class TextStyle:
    lines: list[LineSample]
    is_printed: bool
    aspect_ratio: float


@dataclass(frozen=True)
class Block:
    style: TextStyle
    top: float
    row_count: int
    x_height: float
    pitch: float
    intensity: float


class StylePool:
    """Recently rendered lines. Pages reuse them, because rendering every line would cost more than training."""

    def __init__(self, work_directory: Path) -> None:
        self.synthesizer = LineSynthesizer(work_directory)
        self.real_lines = load_real_lines(work_directory, is_masked=True)
        self.styles = deque((self.render_style() for _ in range(POOLED_STYLE_COUNT)), POOLED_STYLE_COUNT)

    def render_style(self) -> TextStyle:
        if sample_boolean(0.13):
            lines = [self.real_lines.sample_item() for _ in range(LINES_PER_STYLE)]
            return TextStyle(lines, is_printed=False, aspect_ratio=uniform(0.9, 1.7))
        labels = [self.synthesizer.text.sample_card_line() for _ in range(LINES_PER_STYLE - 2)]
        labels += [self.synthesizer.text.sample_training_line(), self.synthesizer.text.sample_words()]
        if sample_boolean(0.55):
            lines = [self.synthesizer.synthesize_handwriting(label) for label in labels]
            return TextStyle(lines, is_printed=False, aspect_ratio=uniform(0.9, 1.7))
        font = self.synthesizer.print_fonts.sample_item()
        lines = [self.synthesizer.synthesize_print(label, font) for label in labels]
        return TextStyle(lines, is_printed=True, aspect_ratio=uniform(0.9, 1.3))

    def replace_oldest_style(self) -> None:
        self.styles.append(self.render_style())


class PageLayout:
    def __init__(self) -> None:
        layers = np.zeros((5, PAGE_HEIGHT, PAGE_WIDTH), np.float32)
        self.ink, self.rules, self.centerlines, self.line_starts, self.x_heights = layers

    def paste_line(self, block: Block, left: int, right: float, row: float) -> int:
        """Paste a random line of the block's style, clipped at right, and return the column after its last ink."""
        line = random.choice(block.style.lines)
        scale = block.x_height / line.x_height
        image = cv2.resize(
            line.image, None, fx=scale * block.style.aspect_ratio, fy=scale, interpolation=cv2.INTER_AREA
        )
        image = image[:, : max(1, int(right) - left)]
        offset, _, width, _ = cv2.boundingRect((image > 50).astype(np.uint8))
        translation = np.array([[1.0, 0, left - offset], [0, 1, round(row - len(image) / 2)]])
        placed = cv2.warpAffine(image, translation, (PAGE_WIDTH, PAGE_HEIGHT), flags=cv2.INTER_NEAREST)
        np.maximum(self.ink, placed * np.float32(block.intensity / max(image.max(), 100)), out=self.ink)
        return left + width

    def mark_line(self, left: int, right: int, row: float, x_height: float) -> None:
        distances = np.abs(np.arange(PAGE_HEIGHT) + 0.5 - row)
        coverage = np.clip(CENTERLINE_HALF_THICKNESS * x_height + 0.5 - distances, 0, 1)[:, None]
        for target, end in ((self.centerlines, right + 1), (self.line_starts, round(left + x_height))):
            region = target[:, max(0, left - 1) : max(0, end)]
            np.maximum(region, coverage, out=region)
        self.x_heights[distances < x_height, max(0, left - 4) : max(0, right + 4)] = x_height

    def draw_column(self, block: Block, left: float, right: float) -> int:
        """Draw a paragraph or a list between left and right, and return its last inked column."""
        is_paragraph = sample_boolean(0.3)
        jitter = 0 if block.style.is_printed else block.x_height
        top = block.top + (uniform(-0.3, 0.3) * block.pitch if sample_boolean(0.3) else 0)
        extent = int(left)
        for index in range(block.row_count):
            row = top + (index + 0.5) * block.pitch + random.gauss(0, 0.12 * jitter)
            if row > PAGE_HEIGHT + block.pitch or sample_boolean(0.07):
                continue
            indentation = uniform(1, 5) * block.x_height if sample_boolean(0.15) else random.gauss(0, 0.4 * jitter)
            start = int(left + indentation)
            end = self.paste_line(block, start, right, row)
            while is_paragraph and end < min(PAGE_WIDTH, right - 4 * block.x_height):
                end = self.paste_line(block, int(end + 0.7 * block.x_height + uniform(0, 2.2) * jitter), right, row)
            self.mark_line(start, end, row, block.x_height)
            extent = max(extent, end)
        return extent

    def draw_block(self, block: Block, left: float) -> None:
        bottom = int(block.top + block.row_count * block.pitch)
        while left < PAGE_WIDTH:
            extent = self.draw_column(block, left, left + uniform(16, 50) * block.x_height)
            gutter = uniform(1.3, random.choice([3, 9])) * block.x_height
            if sample_boolean(0.2):
                column = int(extent + gutter / 2)
                cv2.line(self.ink, (column, int(block.top)), (column + random.randint(-2, 2), bottom), (0.8,))
            if sample_boolean(0.35):
                return
            left = extent + gutter

    def draw_rules(self, first_row: float, pitch: float) -> None:
        for row in np.arange(first_row, PAGE_HEIGHT, pitch):
            cv2.line(self.rules, (0, int(row)), (PAGE_WIDTH, int(row)), (1,))
        self.rules *= uniform(0.1, 1) * np.clip(0.9 + sample_noise(self.rules.shape, 20, 30) * uniform(0, 0.4), 0, 1)

    def get_targets(self) -> MatLike:
        return np.dstack([self.centerlines, self.line_starts, self.x_heights])


def sample_layout(pool: StylePool) -> PageLayout:
    layout = PageLayout()
    style = random.choice(pool.styles)
    x_height = float(np.clip(random.lognormvariate(np.log(7), 0.33), 3.6, 15))
    pitch = x_height * (uniform(1.9, 3.3) if style.is_printed else uniform(2.2, 4.2))
    top, left = uniform(-20, 30), uniform(-40, 70)
    if sample_boolean(0.15 if style.is_printed else 0.7):
        layout.draw_rules(top + pitch / 2 + x_height * uniform(0.3, 1), pitch * random.choice([1, uniform(0.7, 1.3)]))
    while top < PAGE_HEIGHT:
        if sample_boolean(0.2):
            scale = uniform(1, 2.4 if style.is_printed else 1.4)
            block = Block(random.choice(pool.styles), top, 1, x_height * scale, pitch * scale, uniform(0.5, 1))
        else:
            block = Block(style, top, random.randint(2, 10), x_height, pitch, uniform(0.6, 1))
        layout.draw_block(block, left + random.choice([0, 0, uniform(0, 70)]))
        top += block.row_count * block.pitch + random.choice([0, 0, 1, 2]) * pitch
    return layout
