"""Small image helpers. Images are float32 from 0 to 1, indexed by row, column and, for colour, RGB channel."""

from collections.abc import Sequence

import cv2
import numpy as np
from numpy.random import Generator
from numpy.typing import ArrayLike, NDArray

Image = NDArray[np.float32]

_WHITE_NOISE = np.random.default_rng(0).standard_normal((1536, 1536), dtype=np.float32)


def as_image(values: ArrayLike) -> Image:
    return np.asarray(values, dtype=np.float32)


def resize(image: Image, side: int, interpolation: int = cv2.INTER_LINEAR) -> Image:
    return as_image(cv2.resize(image, (side, side), interpolation=interpolation))


def blur(image: Image, sigma_px: float) -> Image:
    kernel = 2 * int(sigma_px * 2.2 + 0.7) + 1
    return as_image(cv2.GaussianBlur(image, (kernel, kernel), sigma_px))


def ramp(image: Image, low: float, high: float) -> Image:
    return as_image(np.clip((image - low) * (1 / (high - low)), 0, 1))


def noise(random: Generator, side: int, grain_px: float = 1) -> Image:
    """Roughly unit-normal noise whose blobs are about `grain_px` wide."""
    cells = min(side, int(side / grain_px) + 2)
    top, left = random.integers(0, len(_WHITE_NOISE) - cells, 2)
    return resize(_WHITE_NOISE[top : top + cells, left : left + cells], side, cv2.INTER_CUBIC)


def strongest_channel(image: Image) -> Image:
    return as_image(np.maximum(np.maximum(image[..., 0], image[..., 1]), image[..., 2]))


def to_rgb(grey: Image) -> Image:
    return as_image(cv2.merge([grey, grey, grey]))


def dye(coverage: Image, colour: Sequence[float]) -> Image:
    """The light that white paper returns under that much ink of that colour."""
    return as_image(cv2.merge([1 - coverage * float(1 - channel) for channel in colour]))
