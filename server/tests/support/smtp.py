from contextlib import contextmanager
from email import message_from_bytes, policy
from queue import Queue

from aiosmtpd.controller import Controller

from dev.processes import find_free_port


class SmtpInbox:
    def __init__(self):
        self.port = find_free_port()
        self._messages = Queue()
        self.recipient_reply = "250 OK"

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self._messages.put(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def list_messages(self):
        return list(self._messages.queue)

    def wait_for_message(self):
        return self._messages.get(timeout=30)


@contextmanager
def run_smtp_server():
    inbox = SmtpInbox()
    controller = Controller(
        inbox, hostname="127.0.0.1", port=inbox.port, server_hostname="localhost"
    )
    controller.start()
    try:
        yield inbox
    finally:
        controller.stop()
