"""Extraction of straightened line images from manuscripts that are transcribed in ALTO XML."""

import logging
import re
import subprocess
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path
from xml.etree import ElementTree

import cv2
import numpy as np
from cv2.typing import MatLike

from ocr_training.alphabet import normalize_label
from ocr_training.image_store import ImageRecord, save_images
from ocr_training.sources import Source

STORED_LINE_HEIGHT = 56
WORKING_CHARACTER_WIDTH = 20
STORED_CHARACTER_WIDTH = 10.6
STORED_INTERQUARTILE_HEIGHT = 7.5
BASELINE_OFFSETS = np.arange(-90, 70)
EDITORIAL_MARK = re.compile(r"[\[\]<>⟦{]")

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Transcription:
    label: str
    baseline: MatLike
    polygon: MatLike


@dataclass(frozen=True)
class LineCrop:
    label: str
    ink: MatLike
    mask: MatLike
    quartile_rows: MatLike


def get_lines_path(work_directory: Path, source: Source) -> Path:
    return work_directory / "lines" / f"{source.repository.split('/')[1]}.npz"


def prepare_real_lines(work_directory: Path, source: Source) -> None:
    """Store each line of source as two layers: with the strokes of its neighbors, and masked by its polygon."""
    paths = source.list_files(work_directory)
    image_paths = {Path(path).stem: path for path in paths if path.lower().endswith((".jpg", ".png"))}
    records: list[ImageRecord] = []
    for path in paths:
        if not path.endswith(".xml") or Path(path).stem not in image_paths:
            continue
        try:
            document = ElementTree.fromstring(source.read_file(work_directory, path))
            records += extract_page_lines(document, source.read_file(work_directory, image_paths[Path(path).stem]))
        except (subprocess.CalledProcessError, ElementTree.ParseError) as error:
            logger.warning("Skipped %s: %s", path, error)
    save_images(get_lines_path(work_directory, source), records)
    logger.info("%s: %d lines", source.repository, len(records))


def parse_points(text: str) -> MatLike:
    return np.array(re.findall(r"-?[\d.]+", text), np.float32).reshape(-1, 2)


def parse_transcriptions(document: ElementTree.Element) -> Iterator[Transcription]:
    for line in document.iterfind(".//{*}TextLine"):
        text = " ".join(string.get("CONTENT", "") for string in line.iterfind("{*}String"))
        label, baseline, polygon = normalize_label(text), line.get("BASELINE", ""), line.find(".//{*}Polygon")
        if " " in baseline and polygon is not None and 3 <= len(label) <= 85 and not EDITORIAL_MARK.search(text):
            yield Transcription(label, parse_points(baseline), parse_points(polygon.attrib["POINTS"]))


def extract_page_lines(document: ElementTree.Element, encoded_image: bytes) -> list[ImageRecord]:
    lines = list(parse_transcriptions(document))
    page = document.find(".//{*}Page")
    gray = cv2.imdecode(np.frombuffer(encoded_image, np.uint8), cv2.IMREAD_GRAYSCALE)
    if not lines or page is None or gray is None:
        return []
    character_width = float(np.median([np.ptp(line.baseline[:, 0]) / len(line.label) for line in lines]))
    scale = WORKING_CHARACTER_WIDTH / character_width
    if scale > 3:
        return []
    factor = scale * float(page.attrib["WIDTH"]) / gray.shape[1]
    ink = extract_page_ink(cv2.resize(gray, None, fx=factor, fy=factor, interpolation=cv2.INTER_AREA))
    crops = [crop for line in lines if (crop := straighten_line(ink, line, scale))]
    if not crops:
        return []
    height = np.median([crop.quartile_rows[2] - crop.quartile_rows[0] for crop in crops])
    vertical_scale = float(np.clip(STORED_INTERQUARTILE_HEIGHT / height, 0.45, 0.85))
    return [(resize_crop(crop, vertical_scale), {"label": crop.label}) for crop in crops]


def extract_page_ink(gray: MatLike) -> MatLike:
    """Return ink intensity in [0, 1], relative to the background that a morphological closing estimates."""
    background = cv2.blur(cv2.morphologyEx(gray, cv2.MORPH_CLOSE, np.ones((15, 15), np.uint8)), (5, 5))
    ink = np.clip(1 - (gray.astype(np.float32) + 20) / (background.astype(np.float32) + 20), 0, 1)
    sample = ink[::3, ::3]
    threshold = cv2.threshold((sample * 255).astype(np.uint8), 0, 255, cv2.THRESH_OTSU)[0] / 255
    lower = float(np.median(sample))
    upper = max(float(np.percentile(sample[sample >= threshold], 80)), lower + 0.12)
    return np.asarray((ink - lower) / (upper - lower), np.float32).clip(0, 1)


def straighten_line(ink: MatLike, line: Transcription, scale: float) -> LineCrop | None:
    """Sample ink along the baseline. Return None for a line that is steep, blank or implausibly spaced."""
    baseline = line.baseline[np.argsort(line.baseline[:, 0])] * scale
    columns = np.arange(baseline[0, 0] - 5, baseline[-1, 0] + 5, dtype=np.float32)
    if not 11 < len(columns) / len(line.label) < 40 or np.ptp(baseline[:, 1]) > 0.25 * len(columns):
        return None
    map_y = (np.interp(columns, baseline[:, 0], baseline[:, 1]) + BASELINE_OFFSETS[:, None]).astype(np.float32)
    map_x = np.tile(columns, (len(BASELINE_OFFSETS), 1))
    page_mask = cv2.fillPoly(np.zeros(ink.shape, np.uint8), [(line.polygon * scale).astype(np.int32)], (1,))
    mask = cv2.remap(page_mask, map_x, map_y, cv2.INTER_NEAREST)
    crop = cv2.remap(ink, map_x, map_y, cv2.INTER_LINEAR)
    cumulative = ((crop > 0.4) * mask).sum(axis=1).cumsum()
    if cumulative[-1] < 30:
        return None
    quartile_rows = np.interp([0.25, 0.5, 0.75], cumulative / cumulative[-1], np.arange(len(cumulative)))
    return LineCrop(line.label, crop, mask, quartile_rows)


def resize_crop(crop: LineCrop, vertical_scale: float) -> MatLike:
    source_width = crop.ink.shape[1]
    width = max(int(source_width * STORED_CHARACTER_WIDTH / WORKING_CHARACTER_WIDTH), 8 * len(crop.label))
    patch_size = (source_width, int(STORED_LINE_HEIGHT / vertical_scale))
    center = (source_width / 2, float(crop.quartile_rows[1]))
    patches = [cv2.getRectSubPix(layer, patch_size, center) for layer in (crop.ink, crop.ink * crop.mask)]
    layers = np.stack(
        [cv2.resize(patch, (width, STORED_LINE_HEIGHT), interpolation=cv2.INTER_AREA) for patch in patches]
    )
    return np.asarray(layers * (255 / layers.max()), np.uint8)
