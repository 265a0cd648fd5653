"""How the ink network's weights follow their gradients."""

import torch
from torch import Tensor

from ink.network import InkNetwork

MOMENTUM = 0.93
MEMORY = 0.99
"""How slowly the gradients' spread is forgotten."""
WEIGHT_DECAY = 0.015
AXES_STEPS = 20
LONGEST_AXIS = 300
SMALLEST_GAIN = 1.0
"""A kernel that starts near zero moves as if it multiplied its input by this."""
OUTER_SHARE = 0.3
"""The first and last kernels take steps this much smaller."""


def _turn(values: Tensor, axes: list[Tensor]) -> Tensor:
    for axis in axes:
        values = torch.einsum("abc,ad->bcd", values, axis)
    return values


class _Soap:
    """SOAP, by Vyas and others: Adam along the principal axes of one kernel's gradients."""

    def __init__(self, kernel: Tensor) -> None:
        outputs, inputs, height, width = kernel.shape
        taps = height * width
        self._shape = (outputs, 1, taps * inputs) if taps * inputs <= LONGEST_AXIS else (outputs, taps, inputs)
        self._spreads = [torch.zeros(side, side) for side in self._shape]
        self._axes = [torch.eye(side) for side in self._shape]
        self._mean, self._square = torch.zeros(self._shape), torch.zeros(self._shape)
        self._steps = 0

    def direction(self, gradient: Tensor) -> Tensor:
        """Its rows have a length of about 1."""
        by_tap = gradient.permute(0, 2, 3, 1)
        gradient = by_tap.reshape(self._shape)
        for side, spread in enumerate(self._spreads):
            rows = gradient.movedim(side, 0).flatten(1)
            spread.addmm_(rows, rows.T, beta=MEMORY)
        self._steps += 1
        if self._steps % AXES_STEPS == 2:
            self._renew_axes()
        turned = _turn(gradient, self._axes)
        self._mean.lerp_(turned, 1 - MOMENTUM)
        self._square.lerp_(turned.square(), 1 - MEMORY)
        update = _turn(self._mean / (self._square.sqrt() + 1e-9), [axis.T for axis in self._axes])
        update *= len(update) ** 0.5 / (float(update.norm()) + 1e-12)
        return update.reshape(by_tap.shape).permute(0, 3, 1, 2)

    def _renew_axes(self) -> None:
        axes = [torch.linalg.eigh(spread.double()).eigenvectors.float() for spread in self._spreads]
        changes = [old.T @ new for old, new in zip(self._axes, axes, strict=True)]
        self._mean = _turn(self._mean, changes)
        self._square = _turn(self._square, [change.square() for change in changes])
        self._axes = axes


class Optimiser:
    """SOAP for the kernels and Adam for the biases. With no normalisation, steps follow each kernel's size."""

    def __init__(self, network: InkNetwork) -> None:
        self._network = network
        outer = {network.stem.weight, network.ink_head.weight, network.map_head.weight}
        self._kernels = [each for each in network.parameters() if each.ndim == 4]
        self._gains = [
            max(SMALLEST_GAIN, float(each.detach().norm()) / len(each) ** 0.5) * (OUTER_SHARE if each in outer else 1)
            for each in self._kernels
        ]
        with network.stem.weight.device:
            self._soaps = [_Soap(kernel) for kernel in self._kernels]
        biases = [each for each in network.parameters() if each.ndim < 4]
        self._adam = torch.optim.Adam(biases, betas=(0.9, MEMORY), fused=True)

    def step(self, loss: Tensor, rate: float) -> None:
        self._network.zero_grad()
        torch.autograd.backward(loss)
        torch.nn.utils.clip_grad_norm_(self._network.parameters(), 1, foreach=True)
        self._adam.param_groups[0]["lr"] = rate / 6
        self._adam.step()
        for kernel, gain, soap in zip(self._kernels, self._gains, self._soaps, strict=True):
            assert kernel.grad is not None
            kernel.detach().mul_(1 - rate * WEIGHT_DECAY).sub_(soap.direction(kernel.grad), alpha=rate * gain)
