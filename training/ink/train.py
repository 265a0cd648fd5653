"""Trains the ink network on synthesised pages, going on from a model. A checkpoint in the work folder is resumed."""

import argparse
import copy
import time
from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np
import torch

from ink.batches import Batches
from ink.examples import example, read_page
from ink.loss import losses_of, validate
from ink.model_file import read_model, write_model
from ink.optimiser import Optimiser

WARM_UP_STEPS = 40
ANNEALED_SHARE = 0.8
"""The rate falls to nothing over this last share of the time."""
AVERAGED_STEPS = 200
CHECKPOINT_S = 30
VALIDATION_CROP_PX = 640


@dataclass(frozen=True)
class Settings:
    work: Path
    start: Path
    minutes: float
    validation_minutes: float
    rate: float
    batch: int
    threads: int
    makers: int
    device: str


def train(settings: Settings) -> None:
    torch.set_num_threads(settings.threads)
    torch.set_flush_denormal(True)
    cv2.setNumThreads(0)
    network = read_model(settings.start).to(settings.device)
    torch.nn.utils.convert_conv2d_weight_memory_format(network, torch.channels_last)
    average = copy.deepcopy(network)
    optimiser = Optimiser(network)

    step, spent_s, validated_s = 0, 0.0, 0.0
    checkpoint, best = settings.work / "checkpoint.pt", settings.work / "best.onnx"
    if checkpoint.exists():
        saved = torch.load(checkpoint)
        network.load_state_dict(saved["network"])
        average.load_state_dict(saved["average"])
        step, spent_s, validated_s = saved["progress"]

    batches = Batches(settings.work / "pages", np.random.default_rng(step), settings.makers)
    unseen = [
        example(np.random.default_rng(seed), read_page(file), VALIDATION_CROP_PX)
        for seed, file in enumerate(sorted((settings.work / "validation").glob("*.png")))
    ]
    if not best.exists():
        write_model(average, best)
    least_fault = validate(read_model(best), unseen)["fault"]
    first_step, started, saved_s, total_s = step, time.monotonic() - spent_s, spent_s, settings.minutes * 60
    while spent_s < total_s:
        step += 1
        ink_losses, map_loss = losses_of(network, batches.take(settings.batch))
        batches.repeat_hardest(ink_losses.tolist())
        share = min(1, (step - first_step) / WARM_UP_STEPS, (1 - spent_s / total_s) / ANNEALED_SHARE)
        optimiser.step(ink_losses.mean() + map_loss, settings.rate * share)
        for old, new in zip(average.state_dict().values(), network.state_dict().values(), strict=True):
            old.lerp_(new, 1 / min(AVERAGED_STEPS, 1 + step / 10))

        spent_s = time.monotonic() - started
        if spent_s >= min(total_s, validated_s + settings.validation_minutes * 60):
            validated_s, figures = spent_s, validate(average, unseen)
            report = " ".join(f"{name} {figure:.4f}" for name, figure in figures.items())
            print(f"{spent_s / 60:.0f} min, step {step}: {report}", flush=True)
            if figures["fault"] < least_fault:
                least_fault = figures["fault"]
                write_model(average, best)
        if spent_s >= min(total_s, saved_s + CHECKPOINT_S):
            saved_s, partial = spent_s, checkpoint.with_suffix(".part")
            weights = {"network": network.state_dict(), "average": average.state_dict()}
            torch.save({**weights, "progress": (step, spent_s, validated_s)}, partial)
            partial.replace(checkpoint)


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--work", type=Path, required=True, help="holds pages/ and validation/, and gets best.onnx")
    parser.add_argument("--start", type=Path, required=True, help="the ONNX model to go on from")
    parser.add_argument("--minutes", type=float, required=True)
    parser.add_argument("--validation-minutes", type=float, default=8)
    parser.add_argument("--rate", type=float, default=1.8e-3, help="a step's size, as a share of its kernel's")
    parser.add_argument("--batch", type=int, default=10)
    parser.add_argument("--threads", type=int, default=2)
    parser.add_argument("--makers", type=int, default=1, help="processes that make examples on idle cores")
    parser.add_argument("--device", default="cpu")
    train(Settings(**vars(parser.parse_args())))
