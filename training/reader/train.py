"""Trains the symbol reader on one core, on lines read from standard input. An existing checkpoint is resumed."""

import argparse
import sys
import time
from pathlib import Path

import cv2
import numpy as np
import torch
from torch import Tensor
from torch.nn import functional
from torch.optim import swa_utils

from ink.optimiser import Muon
from reader.lines import Batches
from reader.network import ReaderNetwork

PEAK_RATE = 3e-3
WARM_UP_STEPS = 100
CHECKPOINT_STEPS = 500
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


def train(checkpoint: Path, steps: int, seed: int) -> None:
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    cv2.setNumThreads(0)
    torch.manual_seed(seed)
    network = torch.nn.utils.convert_conv2d_weight_memory_format(ReaderNetwork(), torch.channels_last)
    average = swa_utils.AveragedModel(network, avg_fn=lambda old, new, _: old + (new - old) / 30, use_buffers=True)
    parameters: list[Tensor] = list(network.parameters())
    kernels = [each for each in parameters if each.ndim == 4][1:-1]
    muon = Muon(kernels)
    others = [each for each in parameters if not any(each is kernel for kernel in kernels)]
    adam = torch.optim.AdamW(others, betas=(0.9, 0.99), weight_decay=0, fused=True)

    done = 0
    if checkpoint.exists():
        saved = torch.load(checkpoint)
        network.load_state_dict(saved["network"])
        adam.load_state_dict(saved["adam"])
        done = saved["step"]

    batches = Batches(sys.stdin.buffer, np.random.default_rng([seed, done]))
    totals, lines = torch.zeros(2), 0
    for step in range(done + 1, steps + 1):
        network.zero_grad()
        # Two small batches stay in the cache, where one large one would not.
        for batch in (batches.take(), batches.take()):
            darkness = batch.darkness.contiguous(memory_format=torch.channels_last)
            losses = losses_of(network(darkness, batch.inside), batch.targets) / 2
            torch.autograd.backward(losses[0] + max(PLACE_WEIGHT, 1 - step / 500) * losses[1])
            totals, lines = totals + losses.detach(), lines + batch.lines
        torch.nn.utils.clip_grad_norm_(parameters, 2.0)
        rate = PEAK_RATE * min(step / WARM_UP_STEPS, 1 - step / steps)
        adam.param_groups[0]["lr"] = rate
        adam.step()
        muon.step(rate)

        if step % 10 == 0:
            average.update_parameters(network)
        if step % CHECKPOINT_STEPS == 0 or step == steps:
            state = {"network": network.state_dict(), "average": average.module.state_dict(), "adam": adam.state_dict()}
            torch.save({**state, "step": step}, checkpoint.with_suffix(".part"))
            checkpoint.with_suffix(".part").replace(checkpoint)
            means = " ".join(f"{total / CHECKPOINT_STEPS:.4f}" for total in totals.tolist())
            print(f"step {step} of {steps}: loss {means}, {lines} lines, {time.process_time():.0f} CPU s", flush=True)
            totals = torch.zeros(2)


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--checkpoint", type=Path, required=True)
    parser.add_argument("--steps", type=int, required=True)
    parser.add_argument("--seed", type=int, default=0)
    train(**vars(parser.parse_args()))
