"""Run another API process on the database and files of dev.server.test_server.

When ready, it writes one line to standard output: {"apiUrl": ...}. It has no worker, so it sends no e-mail.
It exits when its standard input closes, so that it cannot outlive a killed test run.
"""

import argparse
import json
import os
import socket
import sys
from pathlib import Path

from dev.server.settings import HOST, SMTP_PORT, create_local_settings
from dev.server.test_server import create_test_app, minimize_password_cost, serve_in_thread


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, default=0, help="default: a free port")
    arguments = parser.parse_args()

    minimize_password_cost()
    settings = create_local_settings(
        database_url=os.environ["TEST_DATABASE_URL"],
        broker_url="memory://",
        storage_directory=Path(os.environ["TEST_STORAGE_DIRECTORY"]),
        smtp_port=SMTP_PORT,
    )
    with (
        socket.create_server((HOST, arguments.port)) as api_socket,
        serve_in_thread(create_test_app(settings), api_socket) as api_url,
    ):
        print(json.dumps({"apiUrl": api_url}), flush=True)
        sys.stdin.read()


if __name__ == "__main__":
    main()
