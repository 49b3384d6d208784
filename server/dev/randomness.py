"""Pseudo-random values that depend only on their keys, so that the fakes agree across processes and runs."""

import hashlib
import math
from collections.abc import Sequence
from typing import TypeVar

Item = TypeVar("Item")


def sample_uniform(low: float, high: float, *keys: object) -> float:
    digest = hashlib.blake2b(repr(keys).encode(), digest_size=6).digest()
    return low + (high - low) * int.from_bytes(digest) / 2**48


def sample_boolean(probability: float, *keys: object) -> bool:
    return sample_uniform(0, 1, *keys) < probability


def sample_item(items: Sequence[Item], *keys: object) -> Item:
    return items[int(sample_uniform(0, len(items), *keys))]


def sample_smooth_noise(position: float, *keys: object) -> float:
    """Return a value in [-1, 1] that is independent at whole `position`s and interpolated between them."""
    index = math.floor(position)
    start, end = sample_uniform(-1, 1, index, *keys), sample_uniform(-1, 1, index + 1, *keys)
    return start + (end - start) * (position - index)
