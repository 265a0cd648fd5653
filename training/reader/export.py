"""Writes a checkpoint's averaged weights as the ONNX model that the product runs."""

import argparse
from pathlib import Path

import onnx
import torch
from torch import nn

from reader.network import HEIGHT_PX, ReaderNetwork

if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("checkpoint", type=Path)
    parser.add_argument("target", type=Path)
    arguments = parser.parse_args()
    network = ReaderNetwork()
    network.load_state_dict(torch.load(arguments.checkpoint)["average"])
    torch.onnx.export(
        nn.Sequential(network, nn.Softmax(-1)).eval(),
        (torch.zeros(1, 1, HEIGHT_PX, 64),),
        arguments.target,
        input_names=["darkness"],
        output_names=["symbols"],
        dynamic_axes={"darkness": {3: "width"}, "symbols": {2: "steps"}},
        opset_version=17,
        dynamo=False,
    )
    onnx.checker.check_model(arguments.target)
