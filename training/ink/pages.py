"""Cuts training examples from the synthesiser's pages, each with its own paper, pens and camera."""

from pathlib import Path

import camera
import cv2
import inks
import numpy as np
from imaging import Image, as_image, blur, noise, ramp, strongest_channel
from numpy.random import Generator
from numpy.typing import NDArray

Bytes = NDArray[np.uint8]

PAGE_SIDE_PX = 1024
PAGE_EM_PX = 32
WORKING_EM_PX = 24
"""The size that the product scales print to. Examples vary widely round it, since that size is an estimate."""

POOL_PAGES = 32
CROPS_PER_PAGE = 10
SHOWINGS = 3
"""An example costs a third as much to make as to learn from, so each is shown a few times, far apart."""
WAITING_EXAMPLES = 500


def _cut(random: Generator, page: Bytes, side: int, em_px: float) -> tuple[Image, Image]:
    """A turned, sheared and curled crop of both layers: the print's darkness and the pens' coverage."""
    step = PAGE_EM_PX / em_px
    margin = min(side * step * 0.4, PAGE_SIDE_PX / 2)
    centres = random.uniform(margin, PAGE_SIDE_PX - margin, (random.integers(1, 4), 2)).astype(int)
    pens = page[PAGE_SIDE_PX:]
    x, y = max(centres, key=lambda at: np.count_nonzero(pens[at[1] - 60 : at[1] + 60, at[0] - 60 : at[0] + 60]))
    angle = random.normal(0, 0.1 if random.random() < 0.2 else 0.02)
    if random.random() < 0.03:
        angle += random.integers(1, 4) * np.pi / 2
    offsets = (np.arange(side, dtype=np.float32) - side / 2) * step
    across = offsets * random.uniform(0.9, 1.12) + offsets[:, None] * random.normal(0, 0.03)
    down = offsets[:, None] + random.uniform(0, 1.5) ** 2 * noise(random, side, em_px * 6)
    cos, sin = float(np.cos(angle)), float(np.sin(angle))
    columns, rows = float(x) + across * cos - down * sin, float(y) + across * sin + down * cos

    left, top = max(0, int(columns.min()) - 2), max(0, int(rows.min()) - 2)
    window = np.s_[top : int(rows.max()) + 3, left : int(columns.max()) + 3]

    def sample(layer: Bytes) -> Image:
        source = cv2.GaussianBlur(layer, (3, 3), step * 0.35) if step > 1.25 else layer
        return as_image(cv2.remap(source, columns - left, rows - top, cv2.INTER_LINEAR)) * (1 / 255)

    return sample(~page[:PAGE_SIDE_PX][window]), sample(pens[window])


def example(random: Generator, page: Bytes, side: int) -> Bytes:
    """Seven channels: the input's three, the three targets, and how much each pixel matters."""
    working_em_px = WORKING_EM_PX * float(np.exp(np.clip(random.normal(-0.03, 0.2), -0.5, 0.55)))
    photo_side = int(side * max(random.uniform(0.65, 1.3), 14 / working_em_px))
    em_px = working_em_px * photo_side / side
    darkness, pens = _cut(random, page, photo_side, em_px)
    pupil, teacher, highlighted = (as_image(channel) for channel in cv2.split(pens))

    strength = random.uniform(0.4, 0.8) if random.random() < 0.25 else random.uniform(0.8, 0.98)
    darkness, printed = inks.press(random, darkness, em_px)
    light = (1 - darkness * strength) * inks.pen(random, pupil, inks.PUPIL_PEN_SHARES, strength)
    if teacher.any():
        light *= inks.pen(random, teacher, inks.TEACHER_PEN_SHARES, strength)
    if highlighted.any():
        light *= inks.highlighter(random, highlighted)
    light *= inks.paper(random, 1 - as_image(cv2.flip(light, -1)), em_px)
    seen = camera.photograph(random, light, em_px, side)

    coverage = as_image(cv2.resize(cv2.merge([np.maximum(pupil, teacher), printed, highlighted]), (side, side)))
    written, printed = ramp(coverage[..., 0], 0.04, 0.25), ramp(coverage[..., 1], 0.1, 0.32)
    crossing = ramp(blur(written, 1.5) * blur(printed, 1.5), 0, 0.1)
    weight = (0.1 + np.maximum(ramp(strongest_channel(seen), 0.05, 0.4), 0.7 * written)) * (1 + 0.5 * crossing)
    channels = [seen, written, printed, ramp(coverage[..., 2], 0.1, 0.5), weight / 2]
    return np.asarray(cv2.merge([cv2.convertScaleAbs(each, alpha=255) for each in channels]), dtype=np.uint8)


class Batches:
    """Draws on a rotating pool of pages. The folder is listed again after each pass, so it may grow meanwhile."""

    def __init__(self, folder: Path, random: Generator) -> None:
        self._folder = folder
        self._random = random
        self._unread: list[Path] = []
        self._crops = 0
        self._waiting: dict[tuple[int, int], list[Bytes]] = {}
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

    def _show(self, side: int, showing: int) -> Bytes:
        waiting = self._waiting.get((side, showing), [])
        ready = len(waiting) > WAITING_EXAMPLES
        shown = waiting.pop(self._random.integers(len(waiting) // 2)) if ready else self._make(side)
        if showing + 1 < SHOWINGS:
            self._waiting.setdefault((side, showing + 1), []).append(shown)
        return shown

    def take(self, count: int, side: int) -> Image:
        """`count` is a multiple of `SHOWINGS`."""
        return as_image(np.stack([self._show(side, i % SHOWINGS) for i in range(count)])) * (1 / 255)
