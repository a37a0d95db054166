"""Fetch the data, train the detector, the recognizer and the language model, and write them to the server package."""

import argparse
import logging
import random
from pathlib import Path

import cv2

from ocr_training.augmentation import LINE_HEIGHT
from ocr_training.detector import LineDetector, generate_detector_batches
from ocr_training.directories import MODEL_DIRECTORY, WORK_DIRECTORY
from ocr_training.export import export_network
from ocr_training.glyphs import prepare_glyphs
from ocr_training.language_model import build_language_model
from ocr_training.page_layout import PAGE_HEIGHT
from ocr_training.real_lines import prepare_real_lines
from ocr_training.recipe_text import prepare_text
from ocr_training.recognizer import LineRecognizer, generate_recognizer_batches
from ocr_training.sources import ALL_SOURCES, MANUSCRIPTS
from ocr_training.training_loop import TrainingRun, train_network


def fetch_sources(options: argparse.Namespace) -> None:
    for source in ALL_SOURCES:
        source.fetch_commit(options.work_directory)


def prepare_data(options: argparse.Namespace) -> None:
    prepare_text(options.work_directory, options.word_list)
    prepare_glyphs(options.work_directory)
    for source in MANUSCRIPTS:
        prepare_real_lines(options.work_directory, source)


def train_language_model(options: argparse.Namespace) -> None:
    random.seed(0)
    build_language_model(options.work_directory, options.output_directory / "language_model.npz")


def train_detector(options: argparse.Namespace) -> None:
    network, batches = LineDetector(), generate_detector_batches(options.work_directory)
    run = TrainingRun(network, batches, options.work_directory / "detector.pt", options.detector_minutes * 60)
    train_network(run, options.process_count)
    export_network(network, PAGE_HEIGHT, options.output_directory / "detector.onnx")


def train_recognizer(options: argparse.Namespace) -> None:
    network, batches = LineRecognizer(), generate_recognizer_batches(options.work_directory)
    run = TrainingRun(network, batches, options.work_directory / "recognizer.pt", options.recognizer_minutes * 60)
    train_network(run, options.process_count)
    export_network(network, LINE_HEIGHT, options.output_directory / "recognizer.onnx")


STEPS = {
    "fetch": fetch_sources,
    "prepare": prepare_data,
    "language-model": train_language_model,
    "detector": train_detector,
    "recognizer": train_recognizer,
}


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m ocr_training", description=__doc__)
    parser.add_argument("--steps", nargs="+", choices=STEPS, default=list(STEPS))
    parser.add_argument("--work-directory", type=Path, default=WORK_DIRECTORY)
    parser.add_argument("--output-directory", type=Path, default=MODEL_DIRECTORY)
    parser.add_argument("--word-list", type=Path, default=Path("/usr/share/dict/american-english-small"))
    parser.add_argument("--detector-minutes", type=float, default=35)
    parser.add_argument("--recognizer-minutes", type=float, default=78)
    parser.add_argument("--process-count", type=int, default=1)
    options = parser.parse_args()
    logging.basicConfig(level=logging.INFO, format="%(message)s")
    cv2.setNumThreads(1)
    options.output_directory.mkdir(parents=True, exist_ok=True)
    for step in options.steps:
        STEPS[step](options)


if __name__ == "__main__":
    main()
