"""The ink network: a U-Net that keeps its width at low resolution, where it is cheap."""

from itertools import pairwise

from torch import Tensor, nn
from torch.nn import functional

WIDTHS = (16, 32, 64, 96, 128)
"""Channels at 1/2 to 1/32 of the input's size."""

OUTPUTS = 3
"""Handwriting, print and highlighter. They are independent, so that print under a pen stroke survives."""


def convolution(inputs: int, outputs: int, kernel: int = 3, stride: int = 1) -> nn.Sequential:
    return nn.Sequential(
        nn.Conv2d(inputs, outputs, kernel, stride, (kernel - 1) // 2, bias=False),
        nn.BatchNorm2d(outputs),
    )


class Down(nn.Module):
    def __init__(self, inputs: int, outputs: int) -> None:
        super().__init__()
        self.shrink = convolution(inputs, outputs, stride=2)
        self.residual = nn.Sequential(convolution(outputs, outputs), nn.ReLU(), convolution(outputs, outputs))

    def forward(self, features: Tensor) -> Tensor:
        features = functional.relu(self.shrink(features))
        return functional.relu(features + self.residual(features))


class Up(nn.Module):
    def __init__(self, inputs: int, outputs: int) -> None:
        super().__init__()
        self.narrow = convolution(inputs, outputs, kernel=1)
        self.merge = convolution(outputs, outputs)

    def forward(self, features: Tensor, skip: Tensor) -> Tensor:
        context = functional.interpolate(self.narrow(features), scale_factor=2.0)
        return functional.relu(self.merge(functional.relu(skip + context)))


class InkNetwork(nn.Module):
    """Maps RGB darkness (0 is paper, 1 is black) to logits. Width and height are multiples of 32."""

    def __init__(self) -> None:
        super().__init__()
        self.stem = convolution(3, WIDTHS[0], kernel=4, stride=2)
        self.down = nn.ModuleList(Down(narrow, wide) for narrow, wide in pairwise(WIDTHS))
        self.up = nn.ModuleList(Up(wide, narrow) for wide, narrow in pairwise(reversed(WIDTHS)))
        self.head = nn.Conv2d(WIDTHS[0], OUTPUTS * 4, 3, padding=1)

    def forward(self, darkness: Tensor) -> Tensor:
        """Returns each 2x2 block of an output as four channels, which `pixel_shuffle` spreads out."""
        features = functional.relu(self.stem(darkness))
        skips = []
        for down in self.down:
            skips.append(features)
            features = down(features)
        for up in self.up:
            features = up(features, skips.pop())
        logits: Tensor = self.head(features)
        return logits
