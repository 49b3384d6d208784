import socket
import threading
from contextlib import contextmanager

import uvicorn


@contextmanager
def run_live_server(app):
    """Serve `app` on a free loopback port in a thread, and yield its base URL."""
    with socket.create_server(("127.0.0.1", 0), backlog=1024) as listener:
        server = uvicorn.Server(uvicorn.Config(app, log_config=None, loop="asyncio"))
        thread = threading.Thread(target=server.run, args=[[listener]])
        thread.start()
        try:
            yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            thread.join()
