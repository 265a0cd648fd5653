"""What presses, pens and paper do to the synthesiser's clean layers."""

import colorsys

import cv2
import numpy as np
from numpy.random import Generator

from ink.imaging import Image, as_image, blur, dye, noise, ramp, resize, strongest_channel, to_rgb

PENS = ("black", "pencil", "blue", "red", "other")
PUPIL_PEN_SHARES = (0.52, 0.24, 0.2, 0.035, 0.005)
TEACHER_PEN_SHARES = (0.04, 0.02, 0.04, 0.885, 0.015)
HIGHLIGHTER_HUES = (0.15, 0.16, 0.27, 0.92, 0.98, 0.09, 0.52, 0.72)


def second_colour(random: Generator, darkness: Image, where: Image) -> Image:
    """Workbooks print their drawings in a second ink, most often a pink that is close to the marker's."""
    hue = random.normal(0.9, 0.02) if random.random() < 0.6 else random.uniform(0.25, 0.8)
    colour = colorsys.hsv_to_rgb(hue, random.uniform(0.4, 0.8), random.uniform(0.6, 0.95))
    return as_image(darkness * (1 - where[..., None] * as_image(colour)))


def _stencil(random: Generator, clean: Image, em_px: float) -> Image:
    """A duplicator's print is coarse, ragged and heavy."""
    side = len(clean)
    dots = min(side, int(side * random.uniform(20, 32) / em_px))
    stencil = ramp(resize(clean, dots) * (1 + random.uniform(0.1, 0.35) * noise(random, dots)), 0.15, 0.35)
    return ramp(blur(resize(stencil, side), em_px * 0.028), 0.1, random.uniform(0.5, 0.8))


def _impression(random: Generator, clean: Image, em_px: float) -> Image:
    side = len(clean)
    if random.random() < 0.1:
        return _stencil(random, clean, em_px)
    if random.random() < 0.4:
        return ramp(clean, 0, random.uniform(0.6, 1))
    # Ink spreads or starves, and copying a copy makes strokes lumpy: such print looks half handwritten.
    soft = blur(clean, em_px * random.uniform(0.012, 0.04))
    soft *= 1 + random.uniform(0.02, 0.22) * noise(random, side, em_px * random.uniform(0.06, 0.16))
    soft *= 1 + random.uniform(0, 0.5) ** 2 * noise(random, side, em_px * random.uniform(0.4, 2.5))
    if random.random() < 0.18:
        # A copier loses a face's hairlines and swells its stems.
        low = random.uniform(0.3, 0.5) * float(np.clip(np.quantile(soft[::3, ::3], 0.97), 0.3, 0.9))
        return ramp(blur(ramp(soft, low, low + 0.15), em_px * 0.022), 0.1, random.uniform(0.45, 0.8))
    low = 0.02 + 0.16 * random.random() ** 2
    return ramp(soft, low, low + random.uniform(0.22, 0.6))


def press(random: Generator, darkness: Image, figures: Image, em_px: float) -> tuple[Image, Image]:
    """Returns the RGB darkness of the print as a press or copier leaves it, and its coverage."""
    side, clean = len(darkness), strongest_channel(darkness)
    coverage = _impression(random, clean, em_px)
    # The hue is kept apart, or a heavy impression would turn every pink into the marker's red.
    hue = blur(darkness, 1) + 0.01
    wear = 1 - random.uniform(0, 0.14) * np.abs(noise(random, side, em_px * random.uniform(1, 5)))
    if random.random() < 0.15:
        # Glare, or a corner out of focus, leaves some print as pale as pencil.
        wear *= 1 - random.uniform(0.2, 0.6) * ramp(noise(random, side, em_px * random.uniform(3, 8)), 0, 1.5)
    if random.random() < 0.25:
        wear *= 1 - random.uniform(0.1, 0.6) * ramp(noise(random, side, random.uniform(1, 2.5)), 0, 2)
    if figures.any() and random.random() < 0.4:
        # Figures are pasted in from other books, and differ from the text as much as a pen does.
        coarse = _stencil(random, clean, em_px * random.uniform(1, 1.3))
        pasted = coarse if random.random() < 0.35 else _impression(random, clean, em_px)
        coverage = coverage + figures * (blur(pasted, em_px * random.uniform(0.005, 0.035)) - coverage)
        wear *= 1 - figures * max(0, random.uniform(-0.5, 0.5))
    return as_image(hue * to_rgb(as_image(coverage * wear / strongest_channel(hue)))), coverage


def toner(random: Generator, darkness: Image) -> Image:
    """The light returned under print. A warm lamp and a scanner app's boost of colour can turn its black to brown."""
    if random.random() < 0.93:
        return 1 - darkness
    warmth = random.uniform(0.06, 0.24)
    return 1 - as_image(cv2.transform(darkness, np.diag([1 - warmth, 1 - warmth * random.uniform(0.1, 0.55), 1])))


def bleed(random: Generator, coverage: Image, em_px: float) -> Image:
    """Wet ink fills the corners where strokes meet, as a press's does, so that those cannot tell the two apart."""
    return ramp(blur(coverage, em_px * random.uniform(0.015, 0.028)), 0.18, random.uniform(0.6, 0.85))


def pen(random: Generator, coverage: Image, shares: tuple[float, ...], print_strength: float) -> Image:
    """The light returned under one pen's strokes. Black often matches the print, leaving only shape to go by."""
    side = len(coverage)
    kind = PENS[random.choice(len(PENS), p=shares)]
    grain = random.uniform(0, 0.2) * int(random.integers(2))
    if kind == "black":
        strength = print_strength if random.random() < 0.5 else random.uniform(0.8, 1)
        colour = colorsys.hsv_to_rgb(random.uniform(0.55, 1.1) % 1, random.uniform(0, 0.5) ** 2, 1 - strength)
    elif kind == "pencil":
        lightness = 1 - print_strength * random.uniform(0.35, 0.95)
        colour = colorsys.hsv_to_rgb(random.random(), random.uniform(0, 0.06), lightness)
        grain = random.uniform(0.05, 0.35)
    elif kind == "blue":
        colour = colorsys.hsv_to_rgb(
            random.uniform(0.58, 0.7), random.uniform(0.35, 0.95), 0.16 + 0.65 * random.random() ** 2
        )
    elif kind == "red":
        hue = random.normal(-0.018, 0.03) % 1
        colour = colorsys.hsv_to_rgb(hue, 1 - 0.75 * random.random() ** 1.4, 1 - 0.65 * random.random() ** 1.5)
    else:
        colour = colorsys.hsv_to_rgb(random.random(), random.uniform(0.5, 0.9), random.uniform(0.4, 0.8))
    if kind != "pencil" and random.random() < 0.7:
        # Gel ink is as dense as print however lightly the pen is pressed.
        coverage = ramp(coverage, 0.15, 0.7)
    flow = 1 + random.uniform(0, 0.2) * noise(random, side, random.uniform(5, 40))
    flow *= 1 + grain * noise(random, side, random.uniform(1, 2.5))
    if random.random() < 0.15:
        # A ballpoint skips, and a scanner app drops the lightest stretches of pencil.
        flow *= 1 - ramp(noise(random, side, random.uniform(4, 14)), 0.6, 1.4)
    light = dye(as_image(np.clip(coverage * flow, 0, 1)), colour)
    if kind in ("red", "blue") and random.random() < 0.4:
        # Dye pools in the middle of a stroke and turns it nearly black.
        light *= to_rgb(1 - random.uniform(0.1, 0.55) * ramp(coverage * flow, 0.5, 1.1))
    return light


def highlighter(random: Generator, coverage: Image) -> Image:
    hue = random.normal(random.choice(HIGHLIGHTER_HUES), 0.015) % 1
    streaks = 1 + random.uniform(0, 0.15) * noise(random, len(coverage), random.uniform(1, 12))
    return dye(coverage * streaks, colorsys.hsv_to_rgb(hue, 0.1 * 7 ** random.random(), random.uniform(0.9, 1)))


def paper(random: Generator, reverse: Image, em_px: float) -> Image:
    """Paper with printed tints, the reverse side showing through, eraser smudges and specks."""
    side = len(reverse)
    light = np.ones_like(reverse)
    if random.random() < 0.45:
        cast = np.diag(random.uniform(0.03, 0.25) * random.uniform(0.7, 1.2, 3))
        through = blur(reverse, em_px * random.uniform(0.02, 0.08))
        if random.random() < 0.3:
            # Wet ink soaks through in specks.
            through *= to_rgb(2 * ramp(noise(random, side, random.uniform(1.5, 3)), 0, 2))
        light -= as_image(cv2.transform(through, cast))
    if random.random() < 0.08:
        tint = np.zeros((side, side), np.float32)
        top, left = np.maximum(0, random.integers(-side // 2, side - 8, 2))
        tint[top : top + int(em_px * random.uniform(1.3, 9)), left : left + int(em_px * random.uniform(3, 20))] = 1
        tint *= 1 + random.uniform(0, 0.5) ** 2 * noise(random, side, random.uniform(1, 2))
        saturation = random.uniform(0.08, 0.3) * random.integers(2)
        light *= dye(
            tint, colorsys.hsv_to_rgb(random.random(), saturation, random.uniform(0.75 + saturation / 2, 0.97))
        )
    if random.random() < 0.25:
        patches = ramp(noise(random, side, em_px * random.uniform(0.7, 3)), 0.3, 2)
        specks = ramp(noise(random, side, random.uniform(1.2, 3)) + patches, random.uniform(2, 2.8), 3.6)
        light *= to_rgb(1 - random.uniform(0, 0.12) * patches - random.uniform(0, 0.7) * specks)
    return light
