"""What a phone, a scanner app and the product's own light correction do to a page."""

import colorsys

import cv2
import numpy as np
from numpy.random import Generator

from ink.imaging import Image, as_image, blur, dye, noise, ramp, resize, strongest_channel, to_rgb


def _shake(random: Generator, light: Image) -> Image:
    kernel = np.zeros((5, 5), np.float32)
    across, down = (int(step) for step in random.integers(-2, 3, 2))
    cv2.line(kernel, (2 - across, 2 - down), (2 + across, 2 + down), (1.0,))
    kernel[2, 2] = 2
    return as_image(cv2.filter2D(light, -1, kernel / kernel.sum()))


def surround(random: Generator, light: Image) -> tuple[Image, Image]:
    """Adds what light correction leaves of a shadow, a fold or the desk. Also returns where the page still shows."""
    side = len(light)
    steps = np.arange(side, dtype=np.float32) - side / 2
    angle = random.integers(4) * np.pi / 2 + random.normal(0, 0.07)

    def past_edge(facing: float) -> Image:
        reach = side * (0.5 - 0.4 * random.random() ** 2)
        return as_image(steps[:, None] * float(np.sin(facing)) + steps * float(np.cos(facing)) - reach)

    depth = past_edge(angle)
    if random.random() < 0.4:
        depth = np.maximum(depth, past_edge(angle + random.normal(np.pi / 2, 0.1)))
    depth += random.uniform(0, 1.5) ** 2 * noise(random, side, 60)
    beyond = ramp(depth, 0, random.uniform(1, 5))
    shadow = beyond * (1 - ramp(depth, 2, 4 * 100 ** random.random()))
    if random.random() < 0.4:
        return light * to_rgb(1 - random.uniform(0.08, 0.45) * shadow), np.ones_like(beyond)
    grain = resize(noise(random, side, random.uniform(1.5, 6))[:, : int(side / random.uniform(1, 14))], side)
    desk = random.uniform(0.2, 1.1) * shadow + beyond * 0.5 * random.random() ** 2 * (
        grain if random.integers(2) else grain.T
    )
    colour = colorsys.hsv_to_rgb(random.normal(0.07, 0.15) % 1, random.random(), random.uniform(0, 0.7) ** 2)
    return (1 - (1 - light) * to_rgb(1 - beyond)) * dye(ramp(desk, 0, 1), colour), 1 - beyond


def _saturate(light: Image, factor: float) -> Image:
    return as_image(cv2.transform(light, np.eye(3) * factor + (1 - factor) / 3))


def _jpeg(light: Image, quality: int) -> Image:
    pixels = cv2.cvtColor(cv2.convertScaleAbs(np.maximum(light, 0), alpha=255), cv2.COLOR_RGB2BGR)
    _, encoded = cv2.imencode(".jpg", pixels, [cv2.IMWRITE_JPEG_QUALITY, quality])
    return as_image(np.asarray(cv2.imdecode(encoded, cv2.IMREAD_COLOR_RGB))) * (1 / 255)


def _ink_level(light: Image) -> float:
    darkness = strongest_channel(1 - light[::2, ::2]).ravel()
    rank = len(darkness) * 99 // 100
    return float(np.partition(darkness, rank)[rank])


def _whiten(random: Generator, light: Image, em_px: float) -> Image:
    """A scanner app sharpens, clips the paper to white, stretches the ink and boosts or drops colour."""
    light = light + random.uniform(0, 1.1) ** 2 * (light - blur(light, em_px * random.uniform(0.04, 0.12)))
    black = max(0.0, 1 - max(_ink_level(light), 0.45) * random.uniform(0.8, 1.25))
    light = ramp(light, black, random.uniform(0.82, 0.97))
    return _saturate(light, 0 if random.random() < 0.05 else random.uniform(0.8, 1.5))


def photograph(random: Generator, light: Image, em_px: float, side: int) -> Image:
    """Returns the network's input: RGB darkness, `side` pixels square, with its contrast evened out."""
    size = len(light)
    light = blur(light, em_px * 0.012 * 5.5 ** (random.random() ** 3.5))
    if em_px > 22 and random.random() < 0.08:
        light = _shake(random, light)
    grain = random.uniform(0, 0.025) * noise(random, size, random.uniform(1, 2.2))
    light = light * to_rgb(1 + grain + random.uniform(0, 0.025) * noise(random, size, 70))
    # Lenses fringe edges with colour, and black ink takes on the cast of the lamp.
    fringe = np.array([[1, 0, random.normal(0, 0.12)], [0, 1, random.normal(0, 0.12)]])
    light[..., 0] = cv2.warpAffine(light[..., 0], fringe, (size, size), borderMode=cv2.BORDER_REPLICATE)
    cast = random.normal(1, 0.012, 3) + random.normal(0.008, 0.016) * np.array([-1, 0, 1])
    light = 1 - as_image(cv2.transform(1 - light, np.diag(cast)))

    whitened = random.random() < 0.65
    if whitened:
        light = _whiten(random, light, em_px)
    else:
        # A phone smooths what was out of focus, and then sharpens it until it has a halo.
        softness_px = em_px * random.uniform(0.01, 0.05)
        light = blur(light, softness_px)
        light = light + random.uniform(0, 1.8) * (light - blur(light, softness_px + random.uniform(0.5, 1.5)))
        light = _saturate(light, random.uniform(0.3, 1.1))
    contrast, exposure = 1.0, 1.0
    if random.random() < (0.18 if whitened else 0.35):
        contrast, exposure = random.uniform(0.45, 1), random.uniform(0.4, 0.9)
        light = blur(light, em_px * random.uniform(0.01, 0.032))
        light = as_image(
            (1 - (1 - light) * contrast) * exposure + to_rgb(random.uniform(0, 0.01) * noise(random, size))
        )
    light = _jpeg(light, int(random.integers(45, 96))) * (random.uniform(0.985, 1.02) / exposure)
    light = resize(light, side, cv2.INTER_CUBIC)
    # The product takes the paper's usual shade for white.
    light += float(np.clip(1 - np.quantile(light[::8, ::8].min(2), 0.6), 0, 0.12))
    gain = random.uniform(0.8, 1.05) / max(_ink_level(light), 0.45 * contrast)
    return as_image(np.clip((1 - light) * max(1.0, gain), 0, 1))
