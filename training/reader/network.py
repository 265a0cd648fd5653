"""A line reader: convolutions over a strip, and one CTC output for each track, such as the line and its numerators."""

from dataclasses import dataclass

import torch
from torch import Tensor, nn
from torch.nn import functional

# These two agree with packages/vision/src/read/strip.ts.
HEIGHT_PX = 40
STEP_PX = 4

FEATURES = 160


@dataclass(frozen=True)
class Alphabet:
    tracks: list[str]
    symbols: list[str]
    """The first is the gap."""

    def outputs(self) -> list[tuple[int, str]]:
        return [(track, symbol) for track in range(len(self.tracks)) for symbol in self.symbols]


def convolution(inputs: int, outputs: int, kernel: int = 3, stride: int | tuple[int, int] = 1) -> nn.Sequential:
    return nn.Sequential(nn.Conv2d(inputs, outputs, kernel, stride, 1, bias=False), nn.BatchNorm2d(outputs))


def along(inputs: int, kernel: tuple[int, int], dilation: int = 1) -> nn.Sequential:
    padding = (0, kernel[1] // 2 * dilation)
    return nn.Sequential(
        nn.Conv2d(inputs, FEATURES, kernel, padding=padding, dilation=(1, dilation), bias=False),
        nn.BatchNorm2d(FEATURES),
    )


class ReaderNetwork(nn.Module):
    """Maps darkness (0 is paper, 1 is ink) to logits, as batch x track x step x class, and to each step's features."""

    def __init__(self, alphabet: Alphabet) -> None:
        super().__init__()
        self.alphabet = alphabet
        self.stem = nn.Sequential(convolution(1, 16, kernel=4, stride=2), nn.ReLU(), convolution(16, 48, stride=2))
        self.strokes = convolution(48, 48)
        self.shrink = convolution(48, 80, stride=(2, 1))
        self.shapes = convolution(80, 80)
        self.collapse = along(80 * HEIGHT_PX // 8, (1, 1))
        self.context = nn.ModuleList(along(FEATURES, (1, 3), dilation) for dilation in (1, 2, 1))
        self.head = nn.Conv2d(FEATURES, len(alphabet.outputs()), 1)

    def forward(self, darkness: Tensor, inside: Tensor | None = None) -> tuple[Tensor, Tensor]:
        """Training packs many lines into a row. `inside` is 0 on the steps between them, and keeps them apart."""
        features = functional.relu(self.stem(darkness))
        features = functional.relu(features + self.strokes(features))
        features = functional.relu(self.shrink(features))
        features = functional.relu(features + self.shapes(features))
        features = functional.relu(self.collapse(torch.cat(torch.split(features, 1, 2), 1)))
        for layer in self.context:
            shapes = features if inside is None else features * inside
            features = functional.relu(shapes + layer(shapes))
        logits: Tensor = self.head(features)
        tracks, symbols = len(self.alphabet.tracks), len(self.alphabet.symbols)
        # The last layer keeps little but the class, so the features are those that it was given.
        return logits.reshape(logits.shape[0], tracks, symbols, -1).transpose(2, 3), shapes.flatten(2).transpose(1, 2)
