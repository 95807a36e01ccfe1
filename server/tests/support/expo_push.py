import json

import httpx

from plait.integrations.expo_push import ExpoPushSender

UNREGISTERED = {"status": "error", "message": "Gone", "details": {"error": "DeviceNotRegistered"}}


class MockExpoServer:
    """An in-process Expo push API. It returns the queued replies first, then accepts everything."""

    def __init__(self):
        self.requests = []
        self.replies = []
        self.sleep_durations = []
        # The receipt of every id. None omits the ids, as Expo does until a receipt exists.
        self.receipt = {"status": "ok"}

    def create_sender(self, access_token=None):
        transport = httpx.MockTransport(self._handle_request)
        return ExpoPushSender(access_token, transport=transport, sleep=self.sleep_durations.append)

    def queue_reply(self, body, status=200):
        self.replies.append(httpx.Response(status, json=body))

    def queue_error(self, code, status):
        self.queue_reply({"errors": [{"code": code, "message": code}]}, status)

    def list_bodies(self, endpoint):
        path = f"/--/api/v2/push/{endpoint}"
        return [
            json.loads(request.content) for request in self.requests if request.url.path == path
        ]

    def list_recipients(self):
        return [message["to"] for body in self.list_bodies("send") for message in body]

    def _handle_request(self, request):
        self.requests.append(request)
        reply = self.replies.pop(0) if self.replies else self._build_success_reply(request)
        if isinstance(reply, Exception):
            raise reply
        return reply

    def _build_success_reply(self, request):
        body = json.loads(request.content)
        if request.url.path.endswith("/send"):
            data = [{"status": "ok", "id": f"receipt-{message['to']}"} for message in body]
        else:
            data = dict.fromkeys(body["ids"], self.receipt) if self.receipt else {}
        return httpx.Response(200, json={"data": data})
