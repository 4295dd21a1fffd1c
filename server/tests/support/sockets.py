import asyncio
import json
from contextlib import asynccontextmanager

import uvicorn

RECEIVE_TIMEOUT_SECONDS = 15


@asynccontextmanager
async def serve_app(app):
    """Serve `app` on a free loopback port, and yield the URL of its socket route."""
    config = uvicorn.Config(app, host="127.0.0.1", port=0, log_config=None, timeout_graceful_shutdown=1)
    with config.bind_socket() as listening_socket:
        listening_socket.listen()
        server = uvicorn.Server(config)
        server_task = asyncio.create_task(server.serve([listening_socket]))
        try:
            yield f"ws://127.0.0.1:{listening_socket.getsockname()[1]}/live"
        finally:
            server.should_exit = True
            await server_task


async def receive_message(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), RECEIVE_TIMEOUT_SECONDS))


async def receive_event(socket):
    while (message := await receive_message(socket))["type"] != "event":
        pass
    return message["event"]


async def wait_for_close_code(socket):
    await asyncio.wait_for(socket.wait_closed(), RECEIVE_TIMEOUT_SECONDS)
    return socket.close_code
