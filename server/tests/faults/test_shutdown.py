"""Sends SIGTERM to a `plait serve` process of the test's own."""

import json
import os
import signal
import socket

import pytest
from websockets import ConnectionClosed
from websockets.sync.client import connect

from benchmarks.processes import HOST, run_plait
from dev.processes import wait_until
from tests.support.smtp import run_smtp_server

BODY = json.dumps({"email": "ines@example.com"})
REQUEST_HEAD = (
    "POST /auth/code HTTP/1.1\r\nHost: localhost\r\nContent-Type: application/json\r\n"
    f"Content-Length: {len(BODY)}\r\nExpect: 100-continue\r\n\r\n"
)


@pytest.fixture
def inbox():
    with run_smtp_server() as inbox:
        yield inbox


@pytest.fixture
def server(database, inbox):
    with run_plait(database.write_engine.url, environment={"SMTP_PORT": str(inbox.port)}) as server:
        yield server


def send_request_across_sigterm(server):
    """Send the headers before SIGTERM and the body after it, and return the response."""
    with socket.create_connection((HOST, server.port), timeout=60) as client:
        client.sendall(REQUEST_HEAD.encode())
        assert client.recv(1024).startswith(b"HTTP/1.1 100")
        os.kill(server.pid, signal.SIGTERM)
        wait_until(lambda: not server.is_listening())
        client.sendall(BODY.encode())
        return client.recv(1024)


def test_sigterm_closes_sockets_with_code_1012(server):
    with connect(f"ws://{server.address}/ws", proxy=None) as websocket:
        os.kill(server.pid, signal.SIGTERM)

        with pytest.raises(ConnectionClosed, match="1012"):
            websocket.recv(timeout=60)


def test_request_in_flight_at_sigterm_returns_204(server):
    assert send_request_across_sigterm(server).startswith(b"HTTP/1.1 204")


def test_email_queued_after_sigterm_is_delivered(inbox, server):
    send_request_across_sigterm(server)

    assert inbox.wait_for_message()["To"] == "ines@example.com"
