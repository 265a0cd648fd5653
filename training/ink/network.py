"""The ink network: a U-Net that keeps its width at low resolution, where it is cheap."""

from itertools import pairwise

from torch import Tensor, nn
from torch.nn import functional

WIDTHS = (16, 32, 64, 96, 128)
"""Channels at 1/2 to 1/32 of the input's size."""

INKS = ("handwriting", "print", "highlighter", "byMarker")
"""They are independent, so that print under a pen stroke survives. The last means something only on handwriting."""

MAPS = ("printLine", "writtenLine", "figure", "table", "bracket", "rule", "box", "ring", "tick", "cross", "loop")
MAP_STEP_PX = 4


def _convolution(inputs: int, outputs: int, kernel: int = 3, stride: int = 1) -> nn.Conv2d:
    convolution = nn.Conv2d(inputs, outputs, kernel, stride, (kernel - 1) // 2)
    nn.init.kaiming_normal_(convolution.weight, nonlinearity="linear")
    return convolution


class Residual(nn.Module):
    def __init__(self, width: int) -> None:
        super().__init__()
        self.change = nn.Sequential(_convolution(width, width), nn.ReLU(True), _convolution(width, width))

    def forward(self, features: Tensor) -> Tensor:
        return functional.relu_(self.change(features).add_(features))


class Up(nn.Module):
    def __init__(self, inputs: int, outputs: int, kernel: int = 1) -> None:
        super().__init__()
        self.narrow = _convolution(inputs, outputs, kernel)
        self.merge = _convolution(outputs, outputs)

    def forward(self, features: Tensor, skip: Tensor) -> Tensor:
        context = functional.interpolate(self.narrow(features), scale_factor=2.0)
        return functional.relu_(self.merge(functional.relu_(context.add_(skip))))


class InkNetwork(nn.Module):
    """Maps RGB darkness (0 is paper, 1 is black) to logits. Width and height are multiples of 32."""

    def __init__(self) -> None:
        super().__init__()
        half, quarter, eighth, *_ = WIDTHS
        self.stem = _convolution(3, half, kernel=4, stride=2)
        self.down = nn.ModuleList(
            nn.Sequential(_convolution(narrow, wide, stride=2), nn.ReLU(True), Residual(wide))
            for narrow, wide in pairwise(WIDTHS)
        )
        self.context = nn.ModuleList(Residual(width) for width in reversed(WIDTHS[1:]))
        self.up = nn.ModuleList(Up(wide, narrow) for wide, narrow in pairwise(reversed(WIDTHS)))
        self.ink_head = _convolution(half, len(INKS) * 4)
        self.map_skip = _convolution(quarter, quarter, kernel=1)
        self.map_up = Up(eighth, quarter, kernel=3)
        self.map_head = _convolution(quarter, len(MAPS), kernel=1)

    def forward(self, darkness: Tensor) -> tuple[Tensor, Tensor]:
        """Returns the inks at full size and the maps at a quarter of it."""
        features = functional.relu_(self.stem(darkness))
        skips, decoded = [], []
        for down in self.down:
            skips.append(features)
            features = down(features)
        for context, up in zip(self.context, self.up, strict=True):
            features = up(context(features), skips.pop())
            decoded.append(features)
        _, eighth, quarter, half = decoded
        maps = self.map_head(self.map_up(eighth, self.map_skip(quarter)))
        return functional.pixel_shuffle(self.ink_head(half), 2), maps
