"""The ONNX file is both what the product runs and what the next run of training starts from."""

import json
from dataclasses import asdict
from pathlib import Path

import onnx
import torch
from onnx import numpy_helper
from torch import Tensor, nn
from torch.nn import functional

from reader.network import HEIGHT_PX, Alphabet, ReaderNetwork

UNSEEN_BIAS = -6.0
"""Keeps a symbol that the file does not know from being read before it is learnt."""


class Shipped(nn.Module):
    """Gives probabilities, and features of unit length, so that the product of two says how alike they are."""

    def __init__(self, network: ReaderNetwork) -> None:
        super().__init__()
        self.network = network

    def forward(self, darkness: Tensor) -> tuple[Tensor, Tensor]:
        logits, shapes = self.network(darkness)
        return logits.softmax(-1), functional.normalize(shapes, dim=-1)


def save(network: ReaderNetwork, target: Path) -> None:
    part = target.with_suffix(".part")
    torch.onnx.export(
        Shipped(network).eval(),
        (torch.zeros(1, 1, HEIGHT_PX, 64),),
        part,
        input_names=["darkness"],
        output_names=["symbols", "shapes"],
        dynamic_axes={"darkness": {3: "width"}, "symbols": {2: "steps"}, "shapes": {1: "steps"}},
        opset_version=17,
        dynamo=False,
    )
    model = onnx.load(part)
    onnx.helper.set_model_props(model, {"alphabet": json.dumps(asdict(network.alphabet))})
    onnx.save(model, part)
    part.replace(target)


@torch.no_grad()
def load(network: ReaderNetwork, source: Path, sample: Tensor) -> None:
    """The alphabets may differ: outputs carry over by name. `sample` is a few batches of darkness."""
    model = onnx.load(source)
    values = {each.name: torch.from_numpy(numpy_helper.to_array(each).copy()) for each in model.graph.initializer}
    *trunk, head = [[values[name] for name in node.input[1:]] for node in model.graph.node if node.op_type == "Conv"]

    # Export folded each normalisation into its convolution. The sample's statistics take them apart again.
    layers = [each for each in network.modules() if isinstance(each, nn.Conv2d)][:-1]
    norms = [each for each in network.modules() if isinstance(each, nn.BatchNorm2d)]
    folded: dict[nn.Module, tuple[Tensor, Tensor]] = {}
    for layer, norm, (weight, bias) in zip(layers, norms, trunk, strict=True):
        length = weight.flatten(1).norm(dim=1) + 1e-12
        layer.weight.copy_(weight / length.view(-1, 1, 1, 1))
        folded[norm] = length, bias

    def unfold(norm: nn.BatchNorm2d, inputs: tuple[Tensor, ...]) -> None:
        length, bias = folded[norm]
        variance, mean = torch.var_mean(inputs[0], (0, 2, 3))
        state = {"weight": length * (variance + norm.eps).sqrt(), "bias": length * mean + bias}
        norm.load_state_dict({**state, "running_mean": mean, "running_var": variance}, strict=False)

    hooks = [norm.register_forward_pre_hook(unfold) for norm in norms]
    network.eval()(sample)
    for hook in hooks:
        hook.remove()

    known = Alphabet(**json.loads({each.key: each.value for each in model.metadata_props}["alphabet"])).outputs()
    assert network.head.bias is not None
    for row, output in enumerate(network.alphabet.outputs()):
        network.head.weight[row] = head[0][known.index(output)] if output in known else head[0].mean(0)
        network.head.bias[row] = head[1][known.index(output)] if output in known else UNSEEN_BIAS
    network.train()
