"""Trains a line reader on one core, on lines read from standard input, going on from an earlier model."""

import argparse
import copy
import itertools
import sys
import time
from pathlib import Path

import cv2
import numpy as np
import torch
from torch import Tensor
from torch.nn import functional

from reader import model_file
from reader.lines import Batches
from reader.muon import Muon
from reader.network import ReaderNetwork

WARM_UP_STEPS = 100
SAVE_STEPS = 500
PLACE_WEIGHT = 0.1
"""CTC alone learns slowly and puts a symbol anywhere near its ink; this term asks for it at its middle."""


def losses_of(logits: Tensor, targets: Tensor) -> Tensor:
    """The CTC loss and the placing loss, for each symbol."""
    scores = functional.log_softmax(logits, -1).flatten(0, 1)
    targets = targets.flatten(0, 1)
    present = targets > 0
    steps = torch.full((len(targets),), targets.shape[1])
    order = functional.ctc_loss(scores.transpose(0, 1), targets[present], steps, present.sum(1), reduction="sum")
    place = functional.nll_loss(scores[present], targets[present], reduction="sum")
    return torch.stack([order, place]) / present.sum()


def train(start: Path | None, out: Path, minutes: float, rate: float, wear: float, seed: int) -> None:
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    cv2.setNumThreads(0)
    torch.manual_seed(seed)
    batches = Batches(sys.stdin.buffer, np.random.default_rng(seed), wear)
    network = ReaderNetwork(batches.alphabet)
    if start:
        model_file.load(network, start, torch.cat([batches.take().darkness for _ in range(12)]))
    torch.nn.utils.convert_conv2d_weight_memory_format(network, torch.channels_last)
    average = copy.deepcopy(network)
    parameters: list[Tensor] = list(network.parameters())
    kernels = [each for each in parameters if each.ndim == 4][1:-1]
    muon = Muon(kernels)
    others = [each for each in parameters if not any(each is kernel for kernel in kernels)]
    adam = torch.optim.AdamW(others, betas=(0.9, 0.99), weight_decay=0, fused=True)

    totals, lines, began = torch.zeros(2), 0, time.monotonic()
    for step in itertools.count(1):
        network.zero_grad()
        # Two small batches stay in the cache, where one large one would not.
        for batch in (batches.take(), batches.take()):
            darkness = batch.darkness.contiguous(memory_format=torch.channels_last)
            losses = losses_of(network(darkness, batch.inside)[0], batch.targets) / 2
            torch.autograd.backward(losses[0] + max(PLACE_WEIGHT, 1 - step / 500) * losses[1])
            totals, lines = totals + losses.detach(), lines + batch.lines
        torch.nn.utils.clip_grad_norm_(parameters, 2.0)
        left = max(0, 1 - (time.monotonic() - began) / (60 * minutes))
        adam.param_groups[0]["lr"] = rate * min(step / WARM_UP_STEPS, left)
        adam.step()
        muon.step(adam.param_groups[0]["lr"])

        if step % 10 == 0:
            for old, new in zip(average.state_dict().values(), network.state_dict().values(), strict=True):
                if old.is_floating_point():
                    old.lerp_(new, max(1 / 30, 1 / (1 + step / 30)))
        if step % SAVE_STEPS == 0 or not left:
            model_file.save(average, out)
            means = " ".join(f"{total / (step % SAVE_STEPS or SAVE_STEPS):.4f}" for total in totals.tolist())
            print(f"step {step}: loss {means}, {lines} lines, {time.process_time():.0f} CPU s", flush=True)
            totals = torch.zeros(2)
        if not left:
            return


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--start", type=Path, help="the ONNX model to go on from; without it, training starts afresh")
    parser.add_argument("--out", type=Path, required=True, help="the ONNX model to write, again and again")
    parser.add_argument("--minutes", type=float, required=True, help="by the clock")
    parser.add_argument("--rate", type=float, default=1.5e-3, help="the highest learning rate")
    parser.add_argument("--wear", type=float, default=1, help="the share of lines to blur, fade and break")
    parser.add_argument("--seed", type=int, default=0)
    train(**vars(parser.parse_args()))
