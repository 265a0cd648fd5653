"""How the ink network's weights follow their gradients."""

import torch
from torch import Tensor

from ink.network import InkNetwork
from reader.muon import MOMENTUM, WEIGHT_DECAY, orthogonalise

SMALLEST_GAIN = 1.0
"""A kernel that starts near zero moves as if it multiplied its input by this."""


class Optimiser:
    """Muon for the inner kernels and Adam for the rest. With no normalisation, steps follow each kernel's size."""

    def __init__(self, network: InkNetwork) -> None:
        self._network = network
        outer = {network.stem.weight, network.ink_head.weight, network.map_head.weight}
        self._kernels = [each for each in network.parameters() if each.ndim == 4 and each not in outer]
        self._gains = [max(SMALLEST_GAIN, float(each.detach().norm()) / len(each) ** 0.5) for each in self._kernels]
        self._velocities = [torch.zeros_like(kernel) for kernel in self._kernels]
        others = [each for each in network.parameters() if each.ndim < 4 or each in outer]
        self._adam = torch.optim.Adam(others, betas=(0.9, 0.99), fused=True)

    def step(self, loss: Tensor, rate: float) -> None:
        self._network.zero_grad()
        torch.autograd.backward(loss)
        torch.nn.utils.clip_grad_norm_(self._network.parameters(), 1, foreach=True)
        self._adam.param_groups[0]["lr"] = rate / 3
        self._adam.step()
        for kernel, gain, velocity in zip(self._kernels, self._gains, self._velocities, strict=True):
            assert kernel.grad is not None
            velocity.lerp_(kernel.grad, 1 - MOMENTUM)
            direction = kernel.grad.lerp(velocity, MOMENTUM).permute(0, 2, 3, 1)
            update = orthogonalise(direction.flatten(1)).view(direction.shape).permute(0, 3, 1, 2)
            kernel.detach().mul_(1 - rate * WEIGHT_DECAY).sub_(update, alpha=rate * gain)
