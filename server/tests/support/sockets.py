from contextlib import contextmanager


@contextmanager
def open_socket(api, account, **topic):
    """Yield an authenticated socket, subscribed to `topic` (such as `ticketId=...`) if given."""
    with api.client.websocket_connect("/ws") as socket:
        access_token = api.create_access_token(account) if account else "invalid"
        socket.send_json({"type": "auth", "accessToken": access_token})
        if topic:
            socket.send_json({"type": "subscribe", **topic})
        yield socket


def receive_until(socket, **expected_fields):
    """Return the first message with `expected_fields`. A heartbeat means that none is coming."""
    while True:
        message = socket.receive_json()
        if expected_fields.items() <= message.items():
            return message
        assert message["type"] != "heartbeat", f"No message had {expected_fields}"
