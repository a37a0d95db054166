"""The Muon optimizer in float32. torch.optim.Muon computes in bfloat16, which is slow on a CPU, and rejects kernels."""

import torch
from torch import Tensor

MOMENTUM = 0.9
WEIGHT_DECAY = 0.05
NEWTON_SCHULZ_COEFFICIENTS = (3.4445, -4.775, 2.0315)
NEWTON_SCHULZ_STEP_COUNT = 4


def orthogonalize_matrix(matrix: Tensor) -> Tensor:
    if matrix.shape[0] > matrix.shape[1]:
        return orthogonalize_matrix(matrix.T).T
    linear, cubic, quintic = NEWTON_SCHULZ_COEFFICIENTS
    matrix = matrix / (matrix.norm() + 1e-7)
    for _ in range(NEWTON_SCHULZ_STEP_COUNT):
        gram = matrix @ matrix.T
        matrix = torch.addmm(matrix, torch.addmm(gram, gram, gram, beta=cubic, alpha=quintic), matrix, beta=linear)
    return matrix


class Muon:
    """Nesterov momentum with orthogonalized updates, scaled so that AdamW's learning rate applies."""

    def __init__(self, parameters: list[torch.nn.Parameter]) -> None:
        self.parameters = parameters
        self.momenta = [torch.zeros_like(parameter) for parameter in parameters]

    @torch.no_grad()
    def update_parameters(self, learning_rate: float) -> None:
        for parameter, momentum in zip(self.parameters, self.momenta, strict=True):
            assert parameter.grad is not None
            momentum.lerp_(parameter.grad, 1 - MOMENTUM)
            update = orthogonalize_matrix(parameter.grad.lerp(momentum, MOMENTUM).flatten(1))
            parameter.mul_(1 - learning_rate * WEIGHT_DECAY)
            parameter.sub_(update.reshape(parameter.shape), alpha=learning_rate * 0.2 * max(update.shape) ** 0.5)
