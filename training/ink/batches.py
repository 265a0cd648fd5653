"""Feeds the training loop with examples, from a folder of pages that may grow while it runs."""

import multiprocessing
import os
from collections.abc import Iterator
from multiprocessing.queues import Queue
from pathlib import Path
from queue import Queue as ThreadQueue
from threading import Thread

import cv2
import numpy as np
from numpy.random import Generator

from ink.examples import Example, example, read_page

CROP_PX = 288
CROPS_PER_PAGE = 5
SHUFFLED_EXAMPLES = 24
WAITING_EXAMPLES = 600
STALENESS = 0.5
"""Each showing scales an example's claim to another by this, so that none is learnt by heart."""


def _examples(folder: Path, random: Generator) -> Iterator[Example]:
    made: list[Example] = []
    while files := sorted(folder.glob("*.png")):
        for index in random.permutation(len(files))[:100]:
            if files[index].exists():
                page = read_page(files[index])
                made += [example(random, page, CROP_PX) for _ in range(CROPS_PER_PAGE)]
            while len(made) > SHUFFLED_EXAMPLES:
                yield made.pop(random.integers(len(made)))
    raise FileNotFoundError(f"{folder} holds no pages")


def _make(folder: Path, random: Generator, queue: "Queue[Example]") -> None:
    os.nice(19)
    cv2.setNumThreads(0)
    for made in _examples(folder, random):
        queue.put(made)


class Batches:
    """Takes new examples from processes that use idle cores, and repeats hard ones when those cannot keep up."""

    def __init__(self, folder: Path, random: Generator, makers: int) -> None:
        self._random = random
        self._own = _examples(folder, random)
        self._ready: ThreadQueue[Example] = ThreadQueue(WAITING_EXAMPLES)
        self._waiting: list[tuple[Example, int]] = []
        self._shown: list[tuple[Example, int]] = []
        processes = multiprocessing.get_context("spawn")
        for seed in random.spawn(makers):
            queue: Queue[Example] = processes.Queue(2)
            processes.Process(target=_make, args=(folder, seed, queue), daemon=True).start()
            Thread(target=self._collect, args=(queue,), daemon=True).start()

    def _collect(self, queue: "Queue[Example]") -> None:
        # A starved maker can stall halfway through sending, and the loop must not wait for it.
        while True:
            self._ready.put(queue.get())

    def take(self, count: int) -> list[Example]:
        fresh = [self._ready.get() for _ in range(min(count, self._ready.qsize()))]
        fewest = max(1, count // 2) if len(self._waiting) >= WAITING_EXAMPLES else count
        fresh += [next(self._own) for _ in range(fewest - len(fresh))]
        self._shown = [(made, 0) for made in fresh]
        self._shown += [
            self._waiting.pop(self._random.integers(WAITING_EXAMPLES // 2)) for _ in range(count - len(fresh))
        ]
        return [shown for shown, _ in self._shown]

    def repeat_hardest(self, errors: list[float]) -> None:
        """Queues the examples of the last batch that the network got most wrong."""
        claims = [error * STALENESS**showings for error, (_, showings) in zip(errors, self._shown, strict=True)]
        for index in np.argsort(claims)[len(claims) // 3 :]:
            shown, showings = self._shown[index]
            self._waiting.append((shown, showings + 1))
        del self._waiting[:-WAITING_EXAMPLES]
