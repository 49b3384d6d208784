from datetime import UTC, datetime

from fastapi import APIRouter

from dev.airports.gates import SAMPLE_CHECKPOINT_NAME, SAMPLE_TERMINALS
from dev.randomness import sample_smooth_noise
from farewing.providers.security_waits import CheckpointWait, CheckpointWaits

MEASUREMENT_INTERVAL_SECONDS = 300
DEFAULT_CHECKPOINT_NAMES = ["Checkpoint A", "Checkpoint B"]

provider_router = APIRouter(tags=["security waits"])


def build_waits(iata: str) -> CheckpointWaits:
    timestamp = datetime.now(UTC).timestamp() // MEASUREMENT_INTERVAL_SECONDS * MEASUREMENT_INTERVAL_SECONDS
    terminal = SAMPLE_TERMINALS.get(iata)
    return CheckpointWaits(
        waits=[
            CheckpointWait(
                checkpoint=name,
                terminal=terminal.name if terminal else None,
                minutes=round(13 + 9 * sample_smooth_noise(timestamp / 3600, "security-wait", iata, name)),
                updated_at=datetime.fromtimestamp(timestamp, UTC),
            )
            for name in ([SAMPLE_CHECKPOINT_NAME] if terminal else DEFAULT_CHECKPOINT_NAMES)
        ]
    )


class FakeSecurityWaitProvider:
    async def fetch_waits(self, iata: str) -> CheckpointWaits:
        return build_waits(iata)


@provider_router.get("/security-waits/{iata}")
async def get_security_waits(iata: str) -> CheckpointWaits:
    """The current wait at each of the airport's checkpoints."""
    return build_waits(iata)
