"""Makes the model that the product runs from trained weights: bytes in and out, and eight-bit sums inside."""

import argparse
from pathlib import Path

import numpy as np
import onnx
import torch
from onnxruntime import quantization  # type: ignore[import-untyped]
from torch import Tensor, nn
from torch.nn import functional

from ink.examples import Bytes, example, read_page
from ink.model_file import read_model
from ink.network import MAP_STEP_PX, MAPS, WIDTHS, InkNetwork

SIDE_MULTIPLE_PX = 2 ** len(WIDTHS)
NEARLY_WHITE = 243
"""Anything lighter is bare paper and gets no answer, as in packages/vision/src/segment/network.ts."""
CALIBRATION_CROP_PX = 384


class _InBytes(nn.Module):
    """Takes an RGB page whose sides are whole numbers of map cells, and gives probabilities from 0 to 255."""

    def __init__(self, network: InkNetwork) -> None:
        super().__init__()
        self.network = network

    def forward(self, page: Tensor) -> list[Tensor]:
        height, width, _ = page.shape
        darkness = 1 - page.permute(2, 0, 1)[None] / 255
        padding = (0, -width % SIDE_MULTIPLE_PX, 0, -height % SIDE_MULTIPLE_PX)
        inks, maps = self.network(functional.pad(darkness, padding))
        certainty = 255.0 * (darkness.amax(1) > 1 - (NEARLY_WHITE + 0.5) / 255)
        inks = (inks[0, :, :height, :width].sigmoid() * certainty + 0.5).byte()
        maps = (maps[0, :, : height // MAP_STEP_PX, : width // MAP_STEP_PX].sigmoid() * 255 + 0.5).byte()
        return [inks[:3].permute(1, 2, 0), inks[3], *(maps[index] for index in range(len(MAPS)))]


class _Crops:
    """Shows the quantiser how large each layer's values grow."""

    def __init__(self, folder: Path) -> None:
        self._feeds = (
            {"page": 255 - example(np.random.default_rng(seed), read_page(file), CALIBRATION_CROP_PX).seen}
            for seed, file in enumerate(sorted(folder.glob("*.png")))
        )

    def get_next(self) -> dict[str, Bytes] | None:
        return next(self._feeds, None)


def ship(weights: Path, pages: Path, model: Path) -> None:
    outputs, partial = ["ink", "byMarker", *MAPS], model.with_suffix(".part")
    torch.onnx.export(
        _InBytes(read_model(weights)),
        (torch.zeros(60, 60, 3, dtype=torch.uint8),),
        partial,
        input_names=["page"],
        output_names=outputs,
        dynamic_axes={name: {0: f"{name}_height", 1: f"{name}_width"} for name in ("page", *outputs)},
        opset_version=17,
        dynamo=False,
    )
    quantization.quantize_static(
        partial,
        partial,
        _Crops(pages),
        quant_format=quantization.QuantFormat.QOperator,
        activation_type=quantization.QuantType.QUInt8,
        per_channel=True,
        # With all eight bits in the weights, sums overflow on processors that lack VNNI.
        reduce_range=True,
        nodes_to_quantize=[node.name for node in onnx.load(partial).graph.node if node.name.startswith("/network/")],
        # A usual crop's range keeps more detail than the widest one's.
        extra_options={"CalibMovingAverage": True, "CalibMovingAverageConstant": 0.2},
    )
    partial.replace(model)


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--weights", type=Path, required=True, help="a model that training wrote")
    parser.add_argument("--pages", type=Path, required=True, help="a few dozen synthesised pages")
    parser.add_argument("--model", type=Path, required=True, help="the file to write")
    ship(**vars(parser.parse_args()))
