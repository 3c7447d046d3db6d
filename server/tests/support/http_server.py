import socket
from contextlib import contextmanager
from threading import Thread

import uvicorn


@contextmanager
def serve_app(app):
    """Serve `app` on a free loopback port, and yield its base URL."""
    server = uvicorn.Server(uvicorn.Config(app, log_config=None, access_log=False))
    # The socket already listens, so a client can connect before the server has started.
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
        thread = Thread(target=server.run, args=([listener],))
        thread.start()
        try:
            yield f"http://127.0.0.1:{port}"
        finally:
            server.should_exit = True
            thread.join()
