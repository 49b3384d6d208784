"""The terminal and gate names of the sample layouts. Fake flights use the same names."""

from dataclasses import dataclass


@dataclass(frozen=True)
class SampleTerminal:
    name: str
    gates: tuple[str, ...]


def list_gates(prefix: str, first_number: int, last_number: int) -> tuple[str, ...]:
    return tuple(f"{prefix}{number}" for number in range(first_number, last_number + 1))


SAMPLE_CHECKPOINT_NAME = "Main checkpoint"

SAMPLE_TERMINALS = {
    "BOS": SampleTerminal("C", list_gates("C", 11, 20)),
    "LIS": SampleTerminal("1", list_gates("S", 11, 16) + list_gates("N", 41, 46)),
    "FCO": SampleTerminal("1", list_gates("A", 31, 45)),
    "BER": SampleTerminal("1", list_gates("A", 1, 6) + list_gates("B", 1, 6)),
    "SIN": SampleTerminal("3", list_gates("A", 1, 7) + list_gates("B", 1, 7)),
}
