"""The ink network: a U-Net that keeps its width at low resolution, where it is cheap."""

from itertools import pairwise

from torch import Tensor, nn
from torch.nn import functional

WIDTHS = (16, 32, 64, 96, 128)
"""Channels at 1/2 to 1/32 of the input's size."""

OUTPUTS = 3
"""Handwriting, print and highlighter. They are independent, so that print under a pen stroke survives."""


class Convolution(nn.Sequential):
    """A convolution with batch normalisation, which is folded into the kernel once its statistics are fixed."""

    def __init__(self, inputs: int, outputs: int, kernel: int = 3, stride: int = 1) -> None:
        super().__init__(
            nn.Conv2d(inputs, outputs, kernel, stride, (kernel - 1) // 2, bias=False),
            nn.BatchNorm2d(outputs),
        )

    def forward(self, features: Tensor) -> Tensor:
        convolve, norm = self
        assert isinstance(convolve, nn.Conv2d) and isinstance(norm, nn.BatchNorm2d)
        if self.training:
            normalised: Tensor = norm(convolve(features))
            return normalised
        assert norm.running_mean is not None and norm.running_var is not None
        scale = norm.weight / (norm.running_var + norm.eps).sqrt()
        kernel, bias = convolve.weight * scale.view(-1, 1, 1, 1), norm.bias - norm.running_mean * scale
        return functional.conv2d(features, kernel, bias, convolve.stride, convolve.padding)


class Down(nn.Module):
    def __init__(self, inputs: int, outputs: int) -> None:
        super().__init__()
        self.shrink = Convolution(inputs, outputs, stride=2)
        self.residual = nn.Sequential(Convolution(outputs, outputs), nn.ReLU(True), Convolution(outputs, outputs))

    def forward(self, features: Tensor) -> Tensor:
        features = functional.relu_(self.shrink(features))
        return functional.relu_(features + self.residual(features))


class Up(nn.Module):
    def __init__(self, inputs: int, outputs: int) -> None:
        super().__init__()
        self.narrow = Convolution(inputs, outputs, kernel=1)
        self.merge = Convolution(outputs, outputs)

    def forward(self, features: Tensor, skip: Tensor) -> Tensor:
        context = functional.interpolate(self.narrow(features), scale_factor=2.0)
        return functional.relu_(self.merge(functional.relu_(skip + context)))


class InkNetwork(nn.Module):
    """Maps RGB darkness (0 is paper, 1 is black) to logits. Width and height are multiples of 32."""

    def __init__(self) -> None:
        super().__init__()
        self.stem = Convolution(3, WIDTHS[0], kernel=4, stride=2)
        self.down = nn.ModuleList(Down(narrow, wide) for narrow, wide in pairwise(WIDTHS))
        self.up = nn.ModuleList(Up(wide, narrow) for wide, narrow in pairwise(reversed(WIDTHS)))
        self.head = nn.Conv2d(WIDTHS[0], OUTPUTS * 4, 3, padding=1)

    def forward(self, darkness: Tensor) -> Tensor:
        """Returns each 2x2 block of an output as four channels, which `pixel_shuffle` spreads out."""
        features = functional.relu_(self.stem(darkness))
        skips = []
        for down in self.down:
            skips.append(features)
            features = down(features)
        for up in self.up:
            features = up(features, skips.pop())
        logits: Tensor = self.head(features)
        return logits
