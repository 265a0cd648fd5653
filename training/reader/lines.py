"""Packs the synthesiser's lines into batches, and wears them as a camera and the ink network do."""

import json
from dataclasses import dataclass
from typing import BinaryIO

import cv2
import numpy as np
import torch
from numpy.typing import NDArray
from torch import Tensor

from reader.network import HEIGHT_PX, STEP_PX, Alphabet

ROWS = 4
ROW_STEPS = 160
GAP_STEPS = 2

Image = NDArray[np.float32]


@dataclass(frozen=True)
class Batch:
    darkness: Tensor
    inside: Tensor
    targets: Tensor
    """Row x track x step: the class of the symbol whose middle is there, or 0."""
    lines: int


def patches(random: np.random.Generator, width: int, size_px: int) -> Image:
    coarse = random.random((HEIGHT_PX // size_px + 2, width // size_px + 2), dtype=np.float32)
    return np.asarray(cv2.resize(coarse, (width, HEIGHT_PX)), np.float32)


def wear(strip: Image, random: np.random.Generator) -> Image:
    width = strip.shape[1]
    if random.random() < 0.25:  # Pencil grain and uneven pressure.
        strip = strip * (1 - random.uniform(0.3, 0.8) * patches(random, width, int(random.choice([1, 2, 8, 16]))))
    if random.random() < 0.07:  # Pieces lost to the other layer.
        strip = strip * np.clip((patches(random, width, 3) - random.uniform(0.1, 0.26)) * 10, 0, 1)
    if random.random() < 0.75:
        strip = np.asarray(cv2.GaussianBlur(strip, (7, 7), random.triangular(0.35, 0.6, 1.2)), np.float32)
    strip = strip / max(float(strip.max()), 0.05)
    if random.random() < 0.3:  # A scanner's contrast.
        strip = np.clip((strip - random.uniform(0, 0.15)) * random.uniform(1.2, 2.4), 0, 1)
    if random.random() < 0.15:
        strip = np.maximum(strip, random.uniform(0.02, 0.2) * patches(random, width, int(random.choice([1, 3, 16]))))
    return strip.astype(np.float32)


class Batches:
    """Reads what `streamLines` in stream.ts writes."""

    def __init__(self, records: BinaryIO, random: np.random.Generator, worn_share: float) -> None:
        self.alphabet = Alphabet(**json.loads(records.readline()))
        self._worn_share = worn_share
        self._records = records
        self._random = random
        self._waiting = [self._read() for _ in range(8)]

    def _read(self) -> tuple[Image, NDArray[np.uint8]]:
        steps = self._records.read(1)[0]
        width = steps * STEP_PX
        strip = np.frombuffer(self._records.read(HEIGHT_PX * width), np.uint8).reshape(HEIGHT_PX, width)
        targets = np.frombuffer(self._records.read(len(self.alphabet.tracks) * steps), np.uint8).reshape(-1, steps)
        darkness = strip.astype(np.float32) / np.float32(255)
        return wear(darkness, self._random) if self._random.random() < self._worn_share else darkness, targets

    def take(self) -> Batch:
        darkness = np.zeros((ROWS, 1, HEIGHT_PX, ROW_STEPS * STEP_PX), np.float32)
        inside = np.zeros((ROWS, 1, 1, ROW_STEPS), np.float32)
        targets = np.zeros((ROWS, len(self.alphabet.tracks), ROW_STEPS), np.int64)
        lines = 0
        for row in range(ROWS):
            start = 0
            while fitting := [at for at, line in enumerate(self._waiting) if start + line[1].shape[1] <= ROW_STEPS]:
                strip, classes = self._waiting.pop(fitting[0])
                self._waiting.append(self._read())
                end = start + classes.shape[1]
                darkness[row, 0, :, start * STEP_PX : end * STEP_PX] = strip
                inside[row, 0, 0, start:end] = 1
                targets[row, :, start:end] = classes
                start, lines = end + GAP_STEPS, lines + 1
        return Batch(torch.from_numpy(darkness), torch.from_numpy(inside), torch.from_numpy(targets), lines)
