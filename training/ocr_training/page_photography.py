"""Simulation of a photograph of a page: paper, stains, artwork, surroundings, curvature, lighting and noise."""

import random
from random import randint, uniform

import cv2
import numpy as np
from cv2.typing import MatLike

from ocr_training.page_layout import PAGE_HEIGHT, PAGE_WIDTH, PageLayout
from ocr_training.sampling import sample_boolean, sample_noise

SHAPE = (PAGE_HEIGHT, PAGE_WIDTH)
ROWS, COLUMNS = np.indices(SHAPE, np.float32)


def sample_point() -> tuple[int, int]:
    return randint(0, PAGE_WIDTH), randint(0, PAGE_HEIGHT)


def sample_half_plane() -> MatLike:
    angle = random.randrange(4) * np.pi / 2 + random.gauss(0, 0.15)
    projection = (COLUMNS / PAGE_WIDTH - 0.5) * np.cos(angle) + (ROWS / PAGE_HEIGHT - 0.5) * np.sin(angle)
    return np.asarray(projection > uniform(0, 0.45), np.float32)


def sample_texture() -> MatLike:
    """Return something that is not text: wood grain, cloth, a photograph of food or a drawing."""
    texture = np.full(SHAPE, uniform(0.05, 0.9), np.float32)
    for _ in range(randint(1, 3)):
        cell_size = random.choice([2, 4, 8, 16, 50])
        noise = sample_noise(SHAPE, cell_size, cell_size * random.choice([1, 1, 1, 8]))
        texture += np.tanh(noise * uniform(0.5, 5)) * uniform(0, 0.2)
    if sample_boolean(0.15):
        period = randint(3, 14)
        texture += (ROWS // period % 2 + COLUMNS // period % 2 - 1) * uniform(0.1, 0.4)
    for _ in range(random.choice([0, 5, 40])):
        axes, thickness = (randint(2, 50), randint(2, 25)), random.choice([cv2.FILLED, 1, 2])
        cv2.ellipse(texture, sample_point(), axes, uniform(0, 180), 0, randint(120, 360), (random.random(),), thickness)
    return np.clip(texture, 0, 1)


def add_border(ink: MatLike, targets: MatLike) -> None:
    """Replace a strip of the page with a dashed line, a row of punched holes or a spiral binding."""
    row, size = randint(10, PAGE_HEIGHT), randint(1, 7)
    axes, angle = (size, randint(0, 2 * size)), random.choice([0, 0, uniform(0, 40)])
    strip = slice(max(0, row - 2 * size - 5), row + 2 * size + 5)
    ink[strip], targets[strip] = 0, 0
    for column in range(0, PAGE_WIDTH, int(size * uniform(2, 4)) + 2):
        cv2.ellipse(ink, (column, row), axes, angle, 0, 360, (1,), cv2.FILLED)


def render_paper(ink: MatLike, is_light_on_dark: bool) -> MatLike:
    if sample_boolean(0.25):
        show_through = cv2.GaussianBlur(cv2.flip(ink, 1), (0, 0), uniform(0.9, 1.8))
        ink = np.maximum(ink, show_through * uniform(0.05, 0.25))
    ink = np.clip(ink * (1 + sample_noise(SHAPE, 8, 10) * uniform(0, 0.25)), 0, 1)
    if is_light_on_dark:
        background = uniform(0.03, 0.45)
        return background + (1 - background) * ink * uniform(0.4, 1)
    paper = np.full(SHAPE, uniform(0.45, 1), np.float32)
    for _ in range(random.choice([0, 0, 1, 3])):
        cell_size = random.choice([4, 10, 40])
        paper *= 1 - np.clip((sample_noise(SHAPE, cell_size, cell_size) - uniform(1, 2.4)) * 2, 0, 1) * uniform(0, 0.4)
    return paper * (1 - ink * uniform(0.18, 0.95))


def warp_page(image: MatLike, targets: MatLike) -> tuple[MatLike, MatLike]:
    angle = random.gauss(0, random.choice([0.02, 0.1]))
    curvature = sample_noise(SHAPE, 400, 200) * uniform(0, 5) + sample_noise(SHAPE, 50, 50) * uniform(0, 1.2)
    map_x = COLUMNS - angle * (ROWS - PAGE_HEIGHT / 2)
    map_y = ROWS + angle * (COLUMNS - PAGE_WIDTH / 2) + curvature
    warped = cv2.remap(image, map_x, map_y, cv2.INTER_LINEAR, borderValue=(float(image.mean()),))
    return warped, cv2.remap(targets, map_x, map_y, cv2.INTER_LINEAR)


def photograph_page(layout: PageLayout, is_light_on_dark: bool) -> tuple[MatLike, MatLike]:
    """Return a grayscale image in [0, 1] and the targets of layout under the same occlusion and warp."""
    ink, targets = np.maximum(layout.ink, layout.rules), layout.get_targets()
    if sample_boolean(0.1):
        add_border(ink, targets)
    if sample_boolean(0.25):
        column = randint(0, PAGE_WIDTH // 4)
        cv2.line(ink, (column, 0), (column + randint(-8, 8), PAGE_HEIGHT), (uniform(0.3, 1),))
    image = render_paper(ink, is_light_on_dark)
    if sample_boolean(0.4):
        mask = sample_half_plane() > 0 if sample_boolean(0.7) else sample_noise(SHAPE, 120, 120) > 0.7
        image[mask], targets[mask] = sample_texture()[mask], 0
    image, targets = warp_page(image, targets)
    image *= 1 + sample_noise(SHAPE, 200, 200) * uniform(0, 0.12)
    if sample_boolean(0.2):
        image *= 1 - cv2.blur(sample_half_plane(), (randint(3, 30),) * 2) * uniform(0.1, 0.6)
    image = cv2.GaussianBlur(image, (0, 0), uniform(0.2, 0.8)) + sample_noise(SHAPE, 2, 2) * uniform(0, 0.012)
    return np.clip(image, 0, 1), targets
