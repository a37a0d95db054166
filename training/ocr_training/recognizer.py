"""The line recognizer: a convolutional and recurrent network with CTC loss, and its training batches."""

import random
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import torch
from cv2.typing import MatLike
from torch import Tensor, nn

from ocr_training.alphabet import ALPHABET
from ocr_training.augmentation import LINE_HEIGHT, augment_line
from ocr_training.line_synthesis import LineSample, LineSynthesizer, load_real_lines
from ocr_training.network import Batch, Network, build_convolution

BATCH_COLUMN_COUNT = 4800
HANDWRITTEN_LINE_COUNT = 460
PRINTED_LINE_COUNT = 110
REAL_LINE_COUNT = 100
AUXILIARY_LOSS_WEIGHT = 0.3


class LineRecognizer(Network):
    """Maps ink of shape (batch, 1, LINE_HEIGHT, width) to log probabilities of shape (width / 4, batch, class)."""

    def __init__(self) -> None:
        super().__init__()
        self.convolutions = nn.Sequential(
            build_convolution(1, 24, stride=2, kernel_size=5),
            build_convolution(24, 48, stride=2),
            build_convolution(48, 64),
            build_convolution(64, 96, stride=(2, 1)),
            build_convolution(96, 96),
        )
        self.projection = nn.Sequential(nn.Linear(96 * LINE_HEIGHT // 8, 192), nn.LayerNorm(192), nn.ReLU())
        self.lstm = nn.LSTM(192, 128, num_layers=2, bidirectional=True)
        self.output = nn.Linear(256, len(ALPHABET))
        self.auxiliary_output = nn.Linear(192, len(ALPHABET))

    def compute_outputs(self, images: Tensor) -> tuple[Tensor, Tensor]:
        """Return the log probabilities with and without the LSTM. A loss on the latter speeds up convergence."""
        features = self.projection(self.convolutions(images).permute(3, 0, 2, 1).flatten(2))
        auxiliary_logits = self.auxiliary_output(features)
        logits = self.output(self.lstm(features)[0]) + auxiliary_logits
        return logits.log_softmax(2), auxiliary_logits.log_softmax(2)

    def forward(self, images: Tensor) -> Tensor:
        return self.compute_outputs(images)[0]

    def compute_loss(self, batch: Batch) -> Tensor:
        images, targets, target_lengths = batch
        outputs = self.compute_outputs(images.contiguous(memory_format=torch.channels_last))
        frame_counts = torch.full_like(target_lengths, len(outputs[0]))
        loss, auxiliary_loss = (
            nn.functional.ctc_loss(output, targets, frame_counts, target_lengths, reduction="sum", zero_infinity=True)
            for output in outputs
        )
        return (loss + AUXILIARY_LOSS_WEIGHT * auxiliary_loss) / len(targets)


@dataclass(frozen=True)
class TrainingLine:
    sample: LineSample
    neighbors: list[MatLike]
    warp_strength: float

    @property
    def padded_width(self) -> int:
        return int(self.sample.image.shape[1] + 39) // 32 * 32


def collate_lines(lines: list[TrainingLine]) -> Batch:
    width = max(line.padded_width for line in lines)
    images = np.stack([augment_line(line.sample.image, width, line.neighbors, line.warp_strength) for line in lines])
    labels = [line.sample.label for line in lines]
    targets = torch.tensor([ALPHABET.index(character) for character in "".join(labels)])
    return torch.from_numpy(images)[:, None].float(), targets, torch.tensor([len(label) for label in labels])


def group_by_width(lines: list[TrainingLine]) -> list[list[TrainingLine]]:
    groups: list[list[TrainingLine]] = [[]]
    for line in sorted(lines, key=lambda line: (line.padded_width, random.random())):
        if (len(groups[-1]) + 1) * line.padded_width > BATCH_COLUMN_COUNT:
            groups.append([])
        groups[-1].append(line)
    random.shuffle(groups)
    return [group for group in groups if len(group) >= 3]


def generate_recognizer_batches(work_directory: Path) -> Iterator[Batch]:
    synthesizer = LineSynthesizer(work_directory)
    real_lines = load_real_lines(work_directory, is_masked=False)
    while True:
        lines = [
            TrainingLine(real_lines.sample_item(), neighbors=[], warp_strength=0.8) for _ in range(REAL_LINE_COUNT)
        ]
        for synthesize_line, line_count, warp_strength in (
            (synthesizer.synthesize_handwriting, HANDWRITTEN_LINE_COUNT, 1.0),
            (synthesizer.synthesize_print, PRINTED_LINE_COUNT, 0.3),
        ):
            samples = [synthesize_line(synthesizer.text.sample_training_line()) for _ in range(line_count)]
            images = [sample.image for sample in samples]
            lines += [TrainingLine(sample, random.sample(images, 2), warp_strength) for sample in samples]
        yield from map(collate_lines, group_by_width(lines))
