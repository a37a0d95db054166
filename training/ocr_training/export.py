"""Export of a trained network to ONNX."""

from pathlib import Path

import torch

from ocr_training.network import Network


def export_network(network: Network, input_height: int, output_path: Path) -> None:
    """Write a graph that takes one image of any size that network accepts."""
    torch.onnx.export(
        network.eval(),
        (torch.zeros(1, 1, input_height, 256),),
        output_path,
        input_names=["image"],
        output_names=["output"],
        dynamic_axes={"image": {2: "height", 3: "width"}},
        # The TorchScript exporter emits one LSTM operator for any sequence length.
        dynamo=False,
    )
