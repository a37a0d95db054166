"""Default input and output directories."""

from pathlib import Path

_TRAINING_DIRECTORY = Path(__file__).resolve().parent.parent
WORK_DIRECTORY = _TRAINING_DIRECTORY / "work"
BACKEND_DIRECTORY = _TRAINING_DIRECTORY.parent / "backend"
MODEL_DIRECTORY = BACKEND_DIRECTORY / "kinspoon/extraction/image/models"
