"""Writes a checkpoint's averaged weights as the ONNX model that the product runs."""

import argparse
from pathlib import Path

import onnx
import torch
from network import InkNetwork
from torch import nn


def export(checkpoint: Path, target: Path) -> None:
    network = InkNetwork()
    network.load_state_dict(torch.load(checkpoint)["average"])
    torch.onnx.export(
        nn.Sequential(network, nn.Sigmoid()).eval(),
        (torch.zeros(1, 3, 64, 64),),
        target,
        input_names=["darkness"],
        output_names=["ink"],
        dynamic_axes={"darkness": {2: "height", 3: "width"}, "ink": {2: "half_height", 3: "half_width"}},
        opset_version=17,
        dynamo=False,
    )
    onnx.checker.check_model(target)


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("checkpoint", type=Path)
    parser.add_argument("target", type=Path)
    arguments = parser.parse_args()
    export(arguments.checkpoint, arguments.target)
