"""Trains the ink network on synthesised pages, one process a core. An existing checkpoint is resumed."""

import argparse
import copy
import tempfile
import time
from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np
import torch
from network import InkNetwork
from optimiser import Muon
from pages import Batches
from torch import Tensor, distributed
from torch.multiprocessing.spawn import spawn
from torch.nn import functional

PEAK_RATE = 4e-3
WARM_UP_STEPS = 100
CHECKPOINT_STEPS = 250
WIDE_CROP_SHARE = 0.08
"""The last steps use larger crops, which are more like whole pages."""
BATCH_STATISTICS_SHARE = 0.2
"""Statistics of so small a batch are noisy, so they are fixed after the first steps."""


@dataclass(frozen=True)
class Settings:
    pages: Path
    checkpoint: Path
    steps: int
    seed: int
    cores: int


def loss_of(network: InkNetwork, batch: Tensor) -> tuple[Tensor, Tensor]:
    """The loss of each output, and each example's error where only one kind of ink lies."""
    channels = batch.permute(0, 3, 1, 2)
    logits = network(channels[:, :3].contiguous(memory_format=torch.channels_last))
    logits = functional.pixel_shuffle(logits.contiguous(), 2)
    targets, weights = channels[:, 3:6].contiguous(), channels[:, 6:].contiguous()
    weights = torch.cat([weights, torch.full_like(weights[:, :1], 0.3)], 1)
    errors = functional.binary_cross_entropy_with_logits(logits, targets, reduction="none") * weights
    unmixed = (targets[:, 0] - targets[:, 1]).abs() > 0.9
    return errors.mean((0, 2, 3)) * torch.tensor([4.0, 8.0, 8.0]), (errors.detach()[:, 1] * unmixed).sum((1, 2))


def share_gradients(parameters: list[Tensor]) -> None:
    gradients = [parameter.grad for parameter in parameters if parameter.grad is not None]
    flat = torch.cat([gradient.flatten() for gradient in gradients])
    distributed.all_reduce(flat)
    flat /= max(1.0, float(flat.norm()))
    for gradient, shared in zip(gradients, torch.split(flat, [each.numel() for each in gradients]), strict=True):
        gradient.copy_(shared.view(gradient.shape))


def follow(average: InkNetwork, network: InkNetwork, share: float) -> None:
    for old, new in zip(average.state_dict().values(), network.state_dict().values(), strict=True):
        if old.is_floating_point():
            old.lerp_(new, share)


def work(rank: int, settings: Settings, meeting_file: str) -> None:
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    cv2.setNumThreads(0)
    distributed.init_process_group("gloo", f"file://{meeting_file}", rank=rank, world_size=settings.cores)
    torch.manual_seed(settings.seed)
    network = torch.nn.utils.convert_conv2d_weight_memory_format(InkNetwork(), torch.channels_last)
    average = copy.deepcopy(network)
    parameters: list[Tensor] = list(network.parameters())
    kernels = [each for each in parameters if each.ndim == 4][1:-1]
    muon = Muon(kernels)
    others = [each for each in parameters if not any(each is kernel for kernel in kernels)]
    adam = torch.optim.AdamW(others, betas=(0.9, 0.99), weight_decay=0, fused=True)

    done = 0
    if settings.checkpoint.exists():
        saved = torch.load(settings.checkpoint)
        network.load_state_dict(saved["network"])
        average.load_state_dict(saved["average"])
        adam.load_state_dict(saved["adam"])
        done = saved["step"]

    batches = Batches(settings.pages, np.random.default_rng([settings.seed, rank, done]))
    losses, started = torch.zeros(3), time.monotonic()
    for step in range(done + 1, settings.steps + 1):
        left = 1 - step / settings.steps
        rate = PEAK_RATE * min(step / WARM_UP_STEPS, left)
        wide = left < WIDE_CROP_SHARE
        network.train(left > 1 - BATCH_STATISTICS_SHARE)
        network.zero_grad()
        loss, errors = loss_of(network, torch.from_numpy(batches.take(3, 288) if wide else batches.take(6, 192)))
        batches.repeat_hardest(errors.tolist())
        torch.autograd.backward(loss.sum())
        share_gradients(parameters)
        adam.param_groups[0]["lr"] = rate
        adam.step()
        muon.step(rate)
        losses += loss.detach()

        if rank == 0 and step % 5 == 0:
            follow(average, network, min(1, max(0.01, 40 / step)))
        if rank == 0 and (step % CHECKPOINT_STEPS == 0 or step == settings.steps):
            state = {"network": network.state_dict(), "average": average.state_dict(), "adam": adam.state_dict()}
            partial = settings.checkpoint.with_suffix(".part")
            torch.save({**state, "step": step}, partial)
            partial.replace(settings.checkpoint)
            means = " ".join(f"{total / CHECKPOINT_STEPS:.4f}" for total in losses.tolist())
            print(f"step {step} of {settings.steps}: loss {means}, {time.monotonic() - started:.0f} s", flush=True)
            losses, started = torch.zeros(3), time.monotonic()
    distributed.destroy_process_group()


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--pages", type=Path, required=True)
    parser.add_argument("--checkpoint", type=Path, required=True)
    parser.add_argument("--steps", type=int, required=True)
    parser.add_argument("--seed", type=int, default=0)
    parser.add_argument("--cores", type=int, default=2)
    chosen = Settings(**vars(parser.parse_args()))
    with tempfile.TemporaryDirectory() as folder:
        spawn(work, (chosen, f"{folder}/meeting"), chosen.cores)  # type: ignore[no-untyped-call]
