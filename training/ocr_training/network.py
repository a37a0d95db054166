"""What the detector and recognizer networks share."""

from abc import ABC, abstractmethod

from torch import Tensor, nn

Batch = tuple[Tensor, ...]
"""The input images, followed by the targets."""


class Network(nn.Module, ABC):
    @abstractmethod
    def compute_loss(self, batch: Batch) -> Tensor: ...


def build_convolution(
    input_channels: int, output_channels: int, stride: int | tuple[int, int] = 1, kernel_size: int = 3
) -> nn.Sequential:
    return nn.Sequential(
        nn.Conv2d(input_channels, output_channels, kernel_size, stride, kernel_size // 2, bias=False),
        nn.BatchNorm2d(output_channels, momentum=0.01),
        nn.ReLU(inplace=True),
    )
