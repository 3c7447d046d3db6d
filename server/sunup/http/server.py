import gc

import uvicorn
from fastapi import FastAPI

# Longer than the 60 seconds for which common proxies reuse an idle connection.
KEEP_ALIVE_TIMEOUT_SEC = 75
SHUTDOWN_TIMEOUT_SEC = 10
# A client's only WebSocket message is its token.
MAX_WEBSOCKET_MESSAGE_BYTES = 4096


def serve_app(app: FastAPI, host: str, port: int) -> None:
    """Serve `app` until SIGINT or SIGTERM."""
    # Otherwise each full collection pauses requests to scan the imported modules.
    gc.freeze()
    uvicorn.run(
        app,
        host=host,
        port=port,
        # Uvicorn's own log would hold URLs and client addresses.
        log_config=None,
        access_log=False,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SEC,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SEC,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        # Compression costs memory for each connection, and the messages are tiny.
        ws_per_message_deflate=False,
    )
