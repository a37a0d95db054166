"""Inference with the ONNX models that training/ produces."""

from functools import cache
from pathlib import Path
from typing import Literal

import numpy as np
import onnxruntime
from cv2.typing import MatLike

MODEL_DIRECTORY = Path(__file__).parent / "models"

NetworkName = Literal["detector", "recognizer"]


@cache
def _load_session(name: NetworkName) -> onnxruntime.InferenceSession:
    options = onnxruntime.SessionOptions()
    # Each worker process uses one core. Without an arena, memory is released after a large page.
    options.intra_op_num_threads = 1
    options.enable_cpu_mem_arena = False
    return onnxruntime.InferenceSession(MODEL_DIRECTORY / f"{name}.onnx", options, ["CPUExecutionProvider"])


def run_network(name: NetworkName, image: MatLike) -> MatLike:
    """Return the network's output for one single-channel image with values in [0, 1]."""
    (output,) = _load_session(name).run(None, {"image": image[None, None].astype(np.float32)})
    return np.asarray(output)
