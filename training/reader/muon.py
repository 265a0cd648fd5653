"""Muon for convolution kernels. PyTorch's own takes only matrices and works in bfloat16, which is slow on a CPU."""

import torch
from torch import Tensor

MOMENTUM = 0.92
WEIGHT_DECAY = 0.015


def orthogonalise(matrix: Tensor) -> Tensor:
    """Keller Jordan's Newton-Schulz iteration, run on the small Gram matrix of a wide matrix."""
    matrix = matrix / (matrix.norm() + 1e-12)
    gram = matrix @ matrix.T
    identity = product = torch.eye(len(matrix))
    for _ in range(5):
        factor = 3.4445 * identity - 4.775 * gram + 2.0315 * gram @ gram
        product = factor @ product
        gram = factor @ gram @ factor
    return product @ matrix


class Muon:
    def __init__(self, kernels: list[Tensor]) -> None:
        self._kernels = kernels
        self._velocities = [torch.zeros_like(kernel) for kernel in kernels]

    @torch.no_grad()
    def step(self, rate: float) -> None:
        """`rate` is on AdamW's scale."""
        for kernel, velocity in zip(self._kernels, self._velocities, strict=True):
            assert kernel.grad is not None
            velocity.lerp_(kernel.grad, 1 - MOMENTUM)
            direction = kernel.grad.lerp(velocity, MOMENTUM).permute(0, 2, 3, 1)
            update = orthogonalise(direction.flatten(1))
            kernel.mul_(1 - rate * WEIGHT_DECAY)
            kernel.sub_(update.view(direction.shape).permute(0, 3, 1, 2), alpha=rate * 0.2 * update.shape[1] ** 0.5)
