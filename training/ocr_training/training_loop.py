"""A training loop whose learning rate follows elapsed time, and which resumes from its checkpoint."""

import logging
import multiprocessing
import time
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path
from statistics import fmean

import numpy as np
import torch

from ocr_training.muon import Muon
from ocr_training.network import Batch, Network

PEAK_LEARNING_RATE = 2e-3
WARMUP_STEP_COUNT = 60
DECAY_FRACTION = 0.8
CHECKPOINT_INTERVAL_SECONDS = 60
MAX_GRADIENT_NORM = 2.0
BATCH_NORM_FREEZE_PROGRESS = 0.8

logger = logging.getLogger(__name__)


class Optimizer:
    """Muon for the hidden weight matrices; AdamW for the input layer, output layers, biases and gains."""

    def __init__(self, network: Network) -> None:
        self.network = network
        hidden: list[torch.nn.Parameter] = []
        others: list[torch.nn.Parameter] = []
        for name, parameter in network.named_parameters():
            is_hidden = parameter.ndim >= 2 and parameter.shape[1] > 1 and "output" not in name
            (hidden if is_hidden else others).append(parameter)
        self.muon = Muon(hidden)
        self.adam = torch.optim.AdamW(others, betas=(0.9, 0.99), weight_decay=0, fused=True)

    def fit_batch(self, batch: Batch, learning_rate: float) -> float:
        self.network.zero_grad()
        loss = self.network.compute_loss(batch)
        torch.autograd.backward(loss)
        torch.nn.utils.clip_grad_norm_(self.network.parameters(), MAX_GRADIENT_NORM)
        self.adam.param_groups[0]["lr"] = learning_rate
        self.adam.step()
        self.muon.update_parameters(learning_rate)
        return loss.item()


def load_checkpoint(network: Network, path: Path) -> float:
    """Load the weights into network and return the seconds for which they were trained."""
    checkpoint = torch.load(path, weights_only=True)
    network.load_state_dict(checkpoint["weights"])
    return float(checkpoint["elapsed_seconds"])


def save_checkpoint(network: Network, path: Path, elapsed_seconds: float) -> None:
    temporary_path = path.with_suffix(".tmp")
    torch.save({"weights": network.state_dict(), "elapsed_seconds": elapsed_seconds}, temporary_path)
    temporary_path.replace(path)


def freeze_batch_norm(network: Network) -> None:
    """Batches hold lines of one width, so their statistics differ from the running ones that inference uses."""
    for module in network.modules():
        if isinstance(module, torch.nn.BatchNorm2d):
            module.eval()


@dataclass(frozen=True)
class TrainingRun:
    network: Network
    batches: Iterator[Batch]
    checkpoint_path: Path
    duration_seconds: float


def fit_until_deadline(run: TrainingRun, start_time: float, saves_checkpoints: bool) -> None:
    np.random.seed()
    optimizer = Optimizer(run.network)
    checkpoint_time = time.monotonic()
    losses: list[float] = []
    for step, batch in enumerate(run.batches, 1):
        elapsed_seconds = time.monotonic() - start_time
        progress = elapsed_seconds / run.duration_seconds
        if progress >= 1:
            return
        if progress >= BATCH_NORM_FREEZE_PROGRESS:
            freeze_batch_norm(run.network)
        learning_rate = PEAK_LEARNING_RATE * min(1, step / WARMUP_STEP_COUNT) * min(1, (1 - progress) / DECAY_FRACTION)
        losses.append(optimizer.fit_batch(batch, learning_rate))
        if saves_checkpoints and time.monotonic() - checkpoint_time >= CHECKPOINT_INTERVAL_SECONDS:
            logger.info("%.0f s, step %d, loss %.4f", elapsed_seconds, step, fmean(losses))
            save_checkpoint(run.network, run.checkpoint_path, elapsed_seconds)
            checkpoint_time, losses = time.monotonic(), []


def train_network(run: TrainingRun, process_count: int) -> None:
    """Train in single-threaded processes that update shared weights without locks (Hogwild)."""
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    elapsed_seconds = load_checkpoint(run.network, run.checkpoint_path) if run.checkpoint_path.exists() else 0
    start_time = time.monotonic() - elapsed_seconds
    torch.nn.utils.convert_conv2d_weight_memory_format(run.network, torch.channels_last)
    run.network.share_memory()
    context = multiprocessing.get_context("fork")
    processes = [
        context.Process(target=fit_until_deadline, args=(run, start_time, False), daemon=True)
        for _ in range(process_count - 1)
    ]
    for process in processes:
        process.start()
    fit_until_deadline(run, start_time, saves_checkpoints=True)
    for process in processes:
        process.join()
    save_checkpoint(run.network, run.checkpoint_path, run.duration_seconds)
