"""The network as an ONNX model. It holds every weight under its own name, so training can go on from it."""

from pathlib import Path

import onnx
import torch
from torch import Tensor

from ink.network import InkNetwork


class _Probabilities(InkNetwork):
    def forward(self, darkness: Tensor) -> tuple[Tensor, Tensor]:
        inks, maps = super().forward(darkness)
        return inks.sigmoid(), maps.sigmoid()


def write_model(network: InkNetwork, file: Path) -> None:
    shipped = _Probabilities()
    shipped.load_state_dict(network.state_dict())
    partial = file.with_suffix(".part")
    torch.onnx.export(
        shipped,
        (torch.zeros(1, 3, 64, 64),),
        partial,
        input_names=["darkness"],
        output_names=["ink", "maps"],
        dynamic_axes={name: {2: f"{name}_height", 3: f"{name}_width"} for name in ("darkness", "ink", "maps")},
        opset_version=17,
        dynamo=False,
    )
    onnx.checker.check_model(partial)
    partial.replace(file)


def read_model(file: Path) -> InkNetwork:
    network = InkNetwork()
    weights = onnx.load(file).graph.initializer
    network.load_state_dict({each.name: torch.tensor(onnx.numpy_helper.to_array(each)) for each in weights})
    return network
