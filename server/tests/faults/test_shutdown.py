"""Sends SIGTERM to a `plait serve` process of the test's own."""

import json
import os
import signal
import socket

import pytest
from websockets import ConnectionClosed
from websockets.sync.client import connect

from benchmarks.processes import HOST, run_plait
from tests.support.smtp import run_smtp_server

BODY = json.dumps({"email": "ines@example.com"})
REQUEST_HEAD = (
    "POST /auth/code HTTP/1.1\r\nHost: localhost\r\nContent-Type: application/json\r\n"
    f"Content-Length: {len(BODY)}\r\nExpect: 100-continue\r\n\r\n"
)


def test_sigterm_closes_sockets_and_finishes_a_request_in_flight_with_its_email(database):
    with (
        run_smtp_server() as inbox,
        run_plait(database.write_engine.url, environment={"SMTP_PORT": str(inbox.port)}) as server,
        connect(f"ws://{server.address}/ws", proxy=None) as websocket,
        socket.create_connection((HOST, server.port), timeout=60) as client,
    ):
        client.sendall(REQUEST_HEAD.encode())
        assert client.recv(1024).startswith(b"HTTP/1.1 100")

        os.kill(server.pid, signal.SIGTERM)
        with pytest.raises(ConnectionClosed, match="1012"):
            websocket.recv(timeout=60)
        client.sendall(BODY.encode())

        assert client.recv(1024).startswith(b"HTTP/1.1 204")
        assert inbox.wait_for_message()["To"] == "ines@example.com"
