import gc

import uvicorn
from fastapi import FastAPI

from farewing.locations.service import get_location_index
from farewing.locations.town_database import prepare_town_database
from farewing.realtime.schemas import MAX_MESSAGE_BYTES

# A search allocates about 50,000 short-lived objects; the default threshold of 700 rescans them repeatedly.
GC_ALLOCATION_THRESHOLD = 50_000


def serve_app(app: FastAPI, host: str, port: int) -> None:
    """Load the reference data, exclude it from garbage collection, and serve until interrupted."""
    prepare_town_database()
    get_location_index()
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    uvicorn.run(
        app,
        host=host,
        port=port,
        access_log=False,
        log_config=None,
        ws_max_size=MAX_MESSAGE_BYTES,
        ws_per_message_deflate=False,
    )
