"""Cuts training examples from the synthesiser's pages, each with its own paper, pens and camera."""

from pathlib import Path

import camera
import cv2
import inks
import numpy as np
from imaging import Image, as_image, blur, noise, ramp, resize, strongest_channel, to_rgb
from numpy.random import Generator
from numpy.typing import NDArray

Bytes = NDArray[np.uint8]

PAGE_SIDE_PX = 1024
PAGE_EM_PX = 32
WORKING_EM_PX = 24
"""The size that the product scales print to. Examples vary widely round it, since that size is an estimate."""

POOL_PAGES = 32
CROPS_PER_PAGE = 10
WAITING_EXAMPLES = 1000
STALENESS = 0.6
"""Each showing scales an example's claim to another by this, so that none is learnt by heart."""


def _cut(random: Generator, page: Bytes, side: int, em_px: float) -> tuple[Image, Image]:
    """A turned, sheared and curled crop of both layers: the print's darkness and the pens' coverage."""
    step = PAGE_EM_PX / em_px
    margin = min(side * step * 0.4, PAGE_SIDE_PX / 2)
    centres = random.uniform(margin, PAGE_SIDE_PX - margin, (random.integers(1, 4), 2)).astype(int)
    pens = page[PAGE_SIDE_PX:]

    def interest(at: NDArray[np.int64]) -> float:
        near = np.s_[at[1] - 60 : at[1] + 60 : 2, at[0] - 60 : at[0] + 60 : 2]
        return float(np.count_nonzero(pens[near]) ** 0.5 + 0.3 * min(2000, int(np.count_nonzero(~page[near]))) ** 0.5)

    x, y = max(centres, key=interest)
    askew = 0.08 if random.random() < 0.2 else 0.018
    angle = random.normal(0, askew)
    if random.random() < 0.02:
        angle += random.integers(1, 4) * np.pi / 2
    offsets = (np.arange(side, dtype=np.float32) - side / 2) * step
    across = offsets * random.uniform(0.9, 1.12) + offsets[:, None] * random.normal(0, 0.02 + askew)
    down = offsets[:, None] + random.uniform(0, 1.5) ** 2 * noise(random, side, em_px * 6)
    cos, sin = float(np.cos(angle)), float(np.sin(angle))
    columns, rows = float(x) + across * cos - down * sin, float(y) + across * sin + down * cos

    left, top = max(0, int(columns.min()) - 2), max(0, int(rows.min()) - 2)
    window = np.s_[top : int(rows.max()) + 3, left : int(columns.max()) + 3]

    def sample(layer: Bytes) -> Image:
        source = cv2.GaussianBlur(layer, (3, 3), step * 0.35) if step > 1.25 else layer
        return as_image(cv2.remap(source, columns - left, rows - top, cv2.INTER_LINEAR)) * (1 / 255)

    return sample(~page[:PAGE_SIDE_PX][window]), sample(pens[window])


def _weight(visible: Image, target: Image, other: Image) -> Image:
    """Just where a stroke's edge lies matters only inside the other kind of ink; elsewhere it is noise."""
    edge = ramp(blur(target, 0.9), 0.01, 0.06) * (1 - ramp(target, 0.8, 1))
    return as_image((0.1 + 0.9 * visible) * (1 - 0.96 * edge * (1 - 0.6 * ramp(other, 0.5, 1))))


def example(random: Generator, page: Bytes, side: int) -> Bytes:
    """Eight channels: the input's three, the three targets, and each pixel's weight for handwriting and print."""
    working_em_px = WORKING_EM_PX * float(np.exp(np.clip(random.normal(-0.03, 0.16), -0.45, 0.5)))
    photo_side = int(side * max(random.uniform(0.7, 1.35), 14 / working_em_px))
    em_px = working_em_px * photo_side / side
    darkness, pens = _cut(random, page, photo_side, em_px)
    pupil, teacher, highlighted = (as_image(channel) for channel in cv2.split(pens))

    strength = random.uniform(0.4, 0.8) if random.random() < 0.2 else random.uniform(0.8, 0.98)
    if random.random() < 0.15:
        # A photocopy gives both inks one texture, so that only shape tells them apart.
        printed = strongest_channel(darkness)
        darkness, both = inks.press(random, np.maximum(darkness, to_rgb(pupil)), em_px)
        light = 1 - darkness * strength
        printed, pupil = (both * ramp(blur(layer, em_px * 0.03), 0.05, 0.25) for layer in (printed, pupil))
    else:
        darkness, printed = inks.press(random, darkness, em_px)
        light = (1 - darkness * strength) * inks.pen(random, pupil, inks.PUPIL_PEN_SHARES, strength)
    if teacher.any():
        light *= inks.pen(random, teacher, inks.TEACHER_PEN_SHARES, strength)
    if highlighted.any():
        light *= inks.highlighter(random, highlighted)
    light *= inks.paper(random, 1 - as_image(cv2.flip(light, -1)), em_px)
    coverage = as_image(cv2.merge([np.maximum(pupil, teacher), printed, highlighted]))
    if random.random() < 0.08:
        light, on_page = camera.surround(random, light)
        coverage *= to_rgb(on_page)
    seen, coverage = camera.photograph(random, light, em_px, side), resize(coverage, side)
    if random.random() < 0.3:
        # The product pads a photo with white, so its edge can cut through a character.
        bottom, right = side - random.integers(0, 32, 2)
        for image in (seen, coverage):
            image[bottom:] = image[:, right:] = 0

    written, printed = ramp(coverage[..., 0], 0.04, 0.25), ramp(coverage[..., 1], 0.1, 0.32)
    visible = as_image(np.maximum(ramp(strongest_channel(seen), 0.05, 0.35), 0.5 * np.maximum(written, printed)))
    channels = [seen, written, printed, ramp(coverage[..., 2], 0.1, 0.5)]
    channels += [_weight(visible, written, printed), _weight(visible, printed, written)]
    return np.asarray(cv2.merge([cv2.convertScaleAbs(each, alpha=255) for each in channels]), dtype=np.uint8)


class Batches:
    """Draws on a rotating pool of pages. The folder is listed again after each pass, so it may grow meanwhile."""

    def __init__(self, folder: Path, random: Generator) -> None:
        self._folder = folder
        self._random = random
        self._unread: list[Path] = []
        self._crops = 0
        self._waiting: list[tuple[Bytes, int]] = []
        self._shown: list[tuple[Bytes, int]] = []
        self._pool = [self._read() for _ in range(POOL_PAGES)]

    def _read(self) -> Bytes:
        while True:
            if not self._unread:
                files = sorted(self._folder.glob("*.png"))
                if not files:
                    raise FileNotFoundError(f"{self._folder} holds no pages")
                self._unread = [files[i] for i in self._random.permutation(len(files))[:500]]
            file = self._unread.pop()
            if file.exists():
                return np.asarray(cv2.imread(str(file), cv2.IMREAD_COLOR_RGB), dtype=np.uint8)

    def _make(self, side: int) -> Bytes:
        self._crops += 1
        if self._crops % CROPS_PER_PAGE == 0:
            self._pool = [*self._pool[1:], self._read()]
        return example(self._random, self._pool[self._random.integers(POOL_PAGES)], side)

    def take(self, count: int, side: int) -> Image:
        """An example costs a third as much to make as to learn from, so two thirds of a batch are repeats."""
        if self._shown and len(self._shown[0][0]) != side:
            self._waiting = []
        repeats = count * 2 // 3 if len(self._waiting) > WAITING_EXAMPLES else 0
        self._shown = [self._waiting.pop(self._random.integers(WAITING_EXAMPLES // 2)) for _ in range(repeats)]
        self._shown += [(self._make(side), 0) for _ in range(count - repeats)]
        return as_image(np.stack([pixels for pixels, _ in self._shown])) * (1 / 255)

    def repeat_hardest(self, errors: list[float]) -> None:
        """Queues the examples of the last batch that the network got most wrong."""
        claims = [error * STALENESS**showings for error, (_, showings) in zip(errors, self._shown, strict=True)]
        for index in np.argsort(claims)[len(claims) // 3 :]:
            pixels, showings = self._shown[index]
            self._waiting.append((pixels, showings + 1))
