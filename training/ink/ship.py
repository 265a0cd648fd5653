"""Makes the model that the product runs from trained weights: bytes in and out, and eight-bit sums inside."""

import argparse
from pathlib import Path

import numpy as np
import onnx
from numpy.typing import NDArray
from onnx.parser import parse_graph
from onnxruntime import quantization  # type: ignore[import-untyped]

from ink.examples import example, read_page

CALIBRATION_CROP_PX = 384


class _Crops:
    """Shows the quantiser how large each layer's values grow."""

    def __init__(self, folder: Path) -> None:
        self._crops = (
            example(np.random.default_rng(seed), read_page(file), CALIBRATION_CROP_PX).seen
            for seed, file in enumerate(sorted(folder.glob("*.png")))
        )

    def get_next(self) -> dict[str, NDArray[np.float32]] | None:
        crop = next(self._crops, None)
        return None if crop is None else {"darkness": (crop.transpose(2, 0, 1)[None] / 255).astype(np.float32)}


def _inputs_of(node: onnx.NodeProto) -> str:
    return ", ".join(f'"{name}"' for name in node.input)


def _rebuild(graph: onnx.GraphProto, nodes: list[onnx.NodeProto], ends: onnx.GraphProto) -> None:
    """Gives a graph these nodes and the inputs and outputs of `ends`, and drops the constants that are left over."""
    used = {name for node in nodes for name in node.input}
    nodes = [node for node in nodes if node.op_type != "Constant" or node.output[0] in used]
    weights = [each for each in graph.initializer if each.name in used]
    graph.CopyFrom(onnx.helper.make_graph(nodes, graph.name, ends.input, ends.output, weights))


def _keep_to_bytes(graph: onnx.GraphProto) -> None:
    """Replaces the network's two ends, which would go over the whole page in floats, many times and on one core.

    The inks stay as squares of four pixels. packages/vision/src/segment/network.ts unpacks those that are not paper.
    """
    (entry,) = (node for node in graph.node if node.op_type == "QuantizeLinear")
    shuffled = {node.input[0] for node in graph.node if node.op_type == "DepthToSpace"}
    exits = (node for node in graph.node if node.op_type == "DequantizeLinear")
    maps, inks = sorted(exits, key=lambda node: node.output[0] in shuffled)
    ends = parse_graph(f"""
        ends (uint8[1, height, width, 3] page) => (uint8[1, ?, ?, 16] inks, uint8[1, ?, ?, ?] maps)
        <uint8 white = {{255}}, uint8 none = {{0}}, float step = {{{1 / 255}}}> {{
            darkness = Sub(white, page)
            "{entry.output[0]}" = Transpose<perm = [0, 3, 1, 2]>(darkness)
            planes = com.microsoft.QLinearSigmoid({_inputs_of(inks)}, step, none)
            inks = Transpose<perm = [0, 2, 3, 1]>(planes)
            maps = com.microsoft.QLinearSigmoid({_inputs_of(maps)}, step, none)
        }}""")
    in_floats = ("QuantizeLinear", "DequantizeLinear", "DepthToSpace", "Sigmoid")
    inner = (node for node in graph.node if node.op_type not in in_floats)
    graph.initializer.extend(ends.initializer)
    _rebuild(graph, [*ends.node[:2], *inner, *ends.node[2:]], ends)


def _double_by_copying(graph: onnx.GraphProto) -> None:
    """The runtime keeps a pixel's channels together, and then enlarges a byte at a time. This copies whole pixels."""
    nodes: list[onnx.NodeProto] = []
    for node in graph.node:
        if node.op_type != "Resize":
            nodes.append(node)
            continue
        (narrow,) = (each for each in graph.node if node.input[0] in each.output)
        (channels,) = (each.dims[0] for each in graph.initializer if each.name == narrow.input[3])
        large = node.output[0]
        copying = parse_graph(f"""
            copying () => () <int64[4] "{large}/shape" = {{1, -1, 0, {channels}}}> {{
                "{large}/pixels" = Transpose<perm = [0, 2, 3, 1]>("{node.input[0]}")
                "{large}/across" = Concat<axis = 3>("{large}/pixels", "{large}/pixels")
                "{large}/down" = Concat<axis = 2>("{large}/across", "{large}/across")
                "{large}/doubled" = Reshape("{large}/down", "{large}/shape")
                "{large}" = Transpose<perm = [0, 3, 1, 2]>("{large}/doubled")
            }}""")
        nodes.extend(copying.node)
        graph.initializer.extend(copying.initializer)
    _rebuild(graph, nodes, graph)


def ship(weights: Path, pages: Path, model: Path) -> None:
    partial = model.with_suffix(".part")
    quantization.quantize_static(
        weights,
        partial,
        _Crops(pages),
        quant_format=quantization.QuantFormat.QOperator,
        op_types_to_quantize=["Conv", "Add", "Relu", "Resize"],
        activation_type=quantization.QuantType.QUInt8,
        per_channel=True,
        # With all eight bits in the weights, sums overflow on processors that lack VNNI.
        reduce_range=True,
        extra_options={
            # A usual crop's range keeps more detail than the widest one's.
            "CalibMovingAverage": True,
            "CalibMovingAverageConstant": 0.2,
            "TensorQuantOverrides": {"darkness": [{"rmin": np.float32(0), "rmax": np.float32(1)}]},
        },
    )
    quantised = onnx.load(partial)
    _keep_to_bytes(quantised.graph)
    _double_by_copying(quantised.graph)
    onnx.save(quantised, partial)
    partial.replace(model)


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--weights", type=Path, required=True, help="a model that training wrote")
    parser.add_argument("--pages", type=Path, required=True, help="a few dozen synthesised pages")
    parser.add_argument("--model", type=Path, required=True, help="the file to write")
    ship(**vars(parser.parse_args()))
