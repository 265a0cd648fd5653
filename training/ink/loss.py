"""What the network is taught to get right, and how well it does on pages that it never learns from."""

import torch
from torch import Tensor
from torch.nn import functional

from ink.examples import HEAVIEST, Example
from ink.network import MAPS, InkNetwork

INK_WEIGHTS = (4.0, 8.0, 2.4, 1.5)
MAP_WEIGHTS = (0.5, 0.3, 0.075, 0.05, 0.3, 0.25, 0.25, 0.35, 0.4, 0.6, 0.4)
MISSED_COSTS = (1.2, 1.4, 1.0, 1.0, 1.3, 1.4, 1.3, 1.3, 1.8, 2.5, 2.5)
LOST_PRINT_COST = 2.0
"""How much worse it is to lose print than to leave ink."""
OVERLAP_WEIGHT = 0.01
"""Rare kinds cover too few pixels to be learnt from cross entropy alone, so each map's overlap counts too."""


def _stack(images: list[Tensor], network: InkNetwork) -> Tensor:
    return torch.stack(images).to(network.stem.weight.device).permute(0, 3, 1, 2) * (1 / 255)


def _tensors(network: InkNetwork, examples: list[Example]) -> list[Tensor]:
    return [_stack([torch.from_numpy(image) for image in images], network) for images in zip(*examples, strict=True)]


def losses_of(network: InkNetwork, examples: list[Example]) -> tuple[Tensor, Tensor]:
    """Each example's loss on its inks, and the batch's loss on its maps."""
    seen, inks, weights, maps = _tensors(network, examples)
    ink_logits, map_logits = network(seen)
    weights = weights.square_().mul_(seen.new_tensor(INK_WEIGHTS).view(-1, 1, 1) * HEAVIEST)
    weights[:, 1] *= 1 + (LOST_PRINT_COST - 1) * (inks[:, 1] - inks[:, 0]).relu_()
    ink_errors = functional.binary_cross_entropy_with_logits(ink_logits, inks, weights, reduction="none")

    missed = seen.new_tensor(MISSED_COSTS).view(-1, 1, 1)
    map_errors = functional.binary_cross_entropy_with_logits(map_logits, maps, reduction="none", pos_weight=missed)
    found = map_logits.sigmoid()
    overlap = (2 * (found * maps).sum((0, 2, 3)) + 30) / ((found + maps).sum((0, 2, 3)) + 30)
    map_loss = (map_errors.mean((0, 2, 3)) * seen.new_tensor(MAP_WEIGHTS)).sum() + OVERLAP_WEIGHT * (1 - overlap).sum()
    return ink_errors.mean((1, 2, 3)) * len(INK_WEIGHTS), map_loss


@torch.no_grad()
def validate(network: InkNetwork, examples: list[Example]) -> dict[str, float]:
    """The weighed shares of print lost and of writing left, each map's Dice overlap, and one `fault` for them all."""
    ink_counts, map_counts = torch.zeros(2, 2), torch.zeros(2, len(MAPS))
    for example in examples:
        seen, inks, weights, maps = (each[0] for each in _tensors(network, [example]))
        ink_logits, map_logits = (each[0] for each in network(seen[None]))
        weight, kept, found = weights[1].square(), ink_logits[1] > 0, map_logits > 0
        printed, written = weight * (inks[1] > 0.9), weight * (inks[0] - inks[1] > 0.9)
        ink_counts += torch.stack([printed * ~kept, written * kept, printed, written]).sum((1, 2)).view(2, 2).cpu()
        map_counts += torch.stack([2.0 * found * (maps > 0.5), 1.0 * found + (maps > 0.5)]).sum((2, 3)).cpu()
    lost, left = (ink_counts[0] / ink_counts[1]).tolist()
    overlaps = map_counts[0] / map_counts[1]
    fault = LOST_PRINT_COST * lost + left + 0.2 * (1 - float(overlaps.mean()))
    return {"fault": fault, "lost": lost, "left": left, **dict(zip(MAPS, overlaps.tolist(), strict=True))}
