"""Cuts training examples from the synthesiser's pages, each with its own paper, pens and camera."""

from pathlib import Path
from typing import NamedTuple

import cv2
import numpy as np
from numpy.random import Generator
from numpy.typing import NDArray

from ink import camera, inks
from ink.imaging import Image, as_image, blur, noise, ramp, resize, strongest_channel, to_rgb
from ink.network import MAP_STEP_PX, MAPS

Bytes = NDArray[np.uint8]

PAGE_SIDE_PX = 1024
PAGE_EM_PX = 32
WORKING_EM_PX = 22.5
"""The size that the product scales print to. Examples vary round it, since that size is an estimate."""

HEAVIEST = 6


class Example(NamedTuple):
    """Images of bytes, each with its channels last."""

    seen: Bytes
    inks: Bytes
    weights: Bytes
    """For each pixel of each ink, the root of its weight as a share of `HEAVIEST`."""
    maps: Bytes


def read_page(file: Path) -> Bytes:
    return np.asarray(cv2.imread(str(file), cv2.IMREAD_COLOR_RGB), dtype=np.uint8)


def _labels(bits: Bytes, columns: Image, rows: Image, side: int) -> Image:
    """Samples the synthesiser's one bit for each map four times in each of the `side` by `side` cells."""
    sampled = cv2.remap(bits, resize(columns, side * 2), resize(rows, side * 2), cv2.INTER_NEAREST)
    planes = np.unpackbits(np.asarray(sampled, np.uint8).ravel(), bitorder="little").reshape(side, 2, side, 2, -1)
    counts = planes[:, 0, :, 0] + planes[:, 0, :, 1] + planes[:, 1, :, 0] + planes[:, 1, :, 1]
    return as_image(counts[..., : len(MAPS)] / 4)


def _cut(random: Generator, page: Bytes, side: int, em_px: float, map_side: int) -> tuple[Image, Image, Image]:
    """A turned, sheared and curled crop of the print's darkness, the pens' coverage and the labels."""
    step = PAGE_EM_PX / em_px
    half = int(min(side * step * 0.48, PAGE_SIDE_PX / 2))
    centres = random.uniform(half, PAGE_SIDE_PX - half, (random.integers(2, 7), 2)).astype(int)
    _, pens, labels = np.split(page, 3)

    def interest(at: NDArray[np.int64]) -> float:
        near = np.s_[at[1] - half : at[1] + half : 5, at[0] - half : at[0] + half : 5]
        written, printed = int(np.count_nonzero(pens[near])), min(2000, int(np.count_nonzero(~page[near])))
        drawn = int(np.count_nonzero(labels[near][..., 0] & (1 << MAPS.index("figure"))))
        return float(written**0.5 + 0.4 * printed**0.5 + 0.3 * drawn**0.5)

    x, y = max(centres, key=interest)
    askew = 0.06 if random.random() < 0.15 else 0.014
    angle = random.normal(0, askew)
    offsets = (np.arange(side, dtype=np.float32) - side / 2) * step
    # Print is narrowed where a page curves into its spine.
    narrowing = random.uniform(0.94, 1.08 if random.random() < 0.9 else 1.6)
    across = offsets * narrowing + offsets[:, None] * random.normal(0, askew)
    down = offsets[:, None] + random.uniform(0, 1.5) ** 2 * noise(random, side, em_px * 6)
    down += offsets**2 * random.normal(0, askew / 500)
    across += random.uniform(0, 1.2) ** 2 * noise(random, side, em_px * 6)
    cos, sin = float(np.cos(angle)), float(np.sin(angle))
    columns, rows = float(x) + across * cos - down * sin, float(y) + across * sin + down * cos

    left, top = max(0, int(columns.min()) - 2), max(0, int(rows.min()) - 2)
    window = np.s_[top : int(rows.max()) + 3, left : int(columns.max()) + 3]

    def sample(layer: Bytes, columns: Image, rows: Image) -> Image:
        source = cv2.GaussianBlur(layer, (3, 3), step * 0.35) if step > 1.4 else layer
        return as_image(cv2.remap(source, columns - left, rows - top, cv2.INTER_CUBIC)) * (1 / 255)

    maps = _labels(labels, columns, rows, map_side)
    # Moving whole rows and columns a little makes a new typeface of each of our few, and keeps rules straight.
    spared = maps[..., MAPS.index("figure")] * (random.random() < 0.7)
    in_text = resize(1 - spared, side) * max(0, random.uniform(-0.7, 0.8))
    sideways, upwards = noise(random, side, em_px * 0.3)[:: side - 1]
    printed = sample(~page[:PAGE_SIDE_PX][window], columns + in_text * sideways, rows + in_text * upwards[:, None])
    return printed, sample(pens[window], columns, rows), maps


def _weight(visible: Image, target: Image, other: Image) -> Image:
    """Just where a stroke's edge lies matters only inside the other kind of ink; elsewhere it is noise."""
    edge = ramp(blur(target, 0.9), 0.01, 0.06) * (1 - ramp(target, 0.8, 1))
    return as_image((0.1 + 0.9 * visible) * (1 - 0.96 * edge * (1 - 0.6 * ramp(other, 0.5, 1))))


def _glyph_weight(written: Image, printed: Image, em_px: float) -> Image:
    """A minus sign matters as much as a dense character, so sparse ink weighs more, and so does ink near the other kind."""
    side = len(written)
    writing, printing = (blur(resize(each, side // 4, cv2.INTER_AREA), em_px * 0.07) for each in (written, printed))
    sparse = np.clip(0.36 / (np.maximum(writing, printing) + 0.04), 0.6 + 0.6 * (writing > printing), 2.6)
    return resize(as_image(sparse * (1 + 0.4 * ramp(np.minimum(writing, printing), 0, 0.05))), side)


def example(random: Generator, page: Bytes, side: int) -> Example:
    misjudged = random.normal(0, random.choice([0.07, 0.07, 0.18]))
    working_em_px = WORKING_EM_PX * float(np.exp(np.clip(misjudged, -0.4, 0.35)))
    photo_side = int(side * max(1.35 - 0.8 * random.random() ** 3.5, 12 / working_em_px))
    em_px = working_em_px * photo_side / side
    darkness, pens, maps = _cut(random, page, photo_side, em_px, side // MAP_STEP_PX)
    pupil, teacher, highlighted = (as_image(channel) for channel in cv2.split(pens))

    if random.random() < 0.4:
        pupil, teacher = inks.bleed(random, pupil, em_px), inks.bleed(random, teacher, em_px)
    figures = resize(ramp(blur(as_image(maps[..., MAPS.index("figure")]), 1), 0, 0.1), photo_side)
    if random.random() < 0.12:
        darkness = inks.second_colour(random, darkness, figures)
    strength = random.uniform(0.45, 0.8) if random.random() < 0.12 else random.uniform(0.8, 0.98)
    if random.random() < 0.14:
        # A photocopy gives both inks one texture, so that only shape tells them apart.
        printed = strongest_channel(darkness)
        darkness, both = inks.press(random, np.maximum(darkness, to_rgb(pupil)), figures, em_px)
        light = 1 - darkness * strength
        printed, pupil = (both * ramp(blur(layer, em_px * 0.03), 0.05, 0.25) for layer in (printed, pupil))
    else:
        darkness, printed = inks.press(random, darkness, figures, em_px)
        light = inks.toner(random, darkness * strength) * inks.pen(random, pupil, inks.PUPIL_PEN_SHARES, strength)
    if teacher.any():
        light *= inks.pen(random, teacher, inks.TEACHER_PEN_SHARES, strength)
    if highlighted.any():
        light *= inks.highlighter(random, highlighted)
    light *= inks.paper(random, 1 - as_image(cv2.flip(light, -1)), em_px)
    coverage = as_image(cv2.merge([np.maximum(pupil, teacher), printed, highlighted, teacher]))
    if random.random() < 0.08:
        light, on_page = camera.surround(random, light)
        coverage *= on_page[..., None]
        maps *= resize(on_page, len(maps))[..., None]
    seen, coverage = camera.photograph(random, light, em_px, side), resize(coverage, side)
    if random.random() < 0.15:
        # The product pads a photo with white, so its edge can cut through a character.
        rim = random.integers(0, 40, 4) * random.integers(0, 2, 4)
        for image, step in ((seen, 1), (coverage, 1), (maps, MAP_STEP_PX)):
            top, left, bottom, right = rim // step
            image[:top] = image[:, :left] = image[len(image) - bottom :] = image[:, len(image) - right :] = 0

    written, printed = ramp(coverage[..., 0], 0.04, 0.25), ramp(coverage[..., 1], 0.1, 0.32)
    visible = as_image(np.maximum(ramp(strongest_channel(seen), 0.05, 0.35), 0.5 * np.maximum(written, printed)))
    by_marker = as_image(coverage[..., 3] > 0.7 * coverage[..., 0])
    by_glyph = _glyph_weight(written, printed, working_em_px)
    targets = [written, printed, ramp(coverage[..., 2], 0.1, 0.5), by_marker]
    weights = [by_glyph * _weight(visible, written, printed), by_glyph * _weight(visible, printed, written)]
    roots = cv2.sqrt(cv2.merge([*weights, np.ones_like(written), written]) * (1 / HEAVIEST))
    images = (seen, cv2.merge(targets), roots, maps)
    return Example(*(np.asarray(cv2.convertScaleAbs(image, alpha=255), dtype=np.uint8) for image in images))
