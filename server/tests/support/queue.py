"""Drives a salon's queue through the API."""


class QueueDriver:
    """Acts on one branch of `salon`. Staff actions default to its owner."""

    def __init__(self, api, factory, salon, branch=None):
        self._api = api
        self._factory = factory
        self._salon = salon
        self._branch = branch or salon.branch

    def join_queue(self, customer, *, idempotency_key=None, **fields):
        body = {"queueCode": self._branch.queue_code, "serviceId": self._salon.service.id} | fields
        return self._api.post(customer, "/tickets", body, idempotency_key=idempotency_key)

    def create_ticket(self, customer=None, **fields):
        """Return the payload of a waiting ticket, held by a new customer by default."""
        customer = customer or self._factory.create_customer()
        return self.join_queue(customer, **fields).raise_for_status().json()

    def create_called_ticket(self, customer=None, *, stylist=None, **fields):
        ticket = self.create_ticket(customer, **fields)
        return self.call_ticket(ticket, stylist).raise_for_status().json()

    def create_serving_ticket(self, customer=None, *, stylist=None, **fields):
        ticket = self.create_called_ticket(customer, stylist=stylist, **fields)
        return self.send_action(ticket, "serve").raise_for_status().json()

    def add_walk_in(self, **fields):
        body = {"serviceId": self._salon.service.id} | fields
        return self._api.post(self._salon.owner, f"/branches/{self._branch.id}/walk-ins", body)

    def send_action(self, ticket, action, *, actor=None, **fields):
        return self._api.post(actor or self._salon.owner, f"/queue/{ticket['id']}/{action}", fields)

    def call_ticket(self, ticket, stylist=None, *, action="call", **options):
        staff_id = (stylist or self._salon.owner).staff_id
        return self.send_action(ticket, action, colleagueStaffId=staff_id, **options)

    def set_shift(self, stylist, *, is_on_shift=True):
        path = f"/branches/{self._branch.id}/shifts/{stylist.staff_id}"
        return self._api.put(self._salon.owner, path, {"isOnShift": is_on_shift})

    def start_break(self, stylist, break_min):
        path = f"/branches/{self._branch.id}/breaks/{stylist.staff_id}"
        return self._api.put(self._salon.owner, path, {"breakMin": break_min})

    def update_ticket(self, ticket, **fields):
        return self._api.patch(self._salon.owner, f"/queue/{ticket['id']}", fields)

    def list_finished_tickets(self):
        path = f"/branches/{self._branch.id}/queue/finished"
        return self._api.get(self._salon.owner, path).json()["items"]

    def set_pause(self, *, paused):
        path = f"/branches/{self._branch.id}/pause"
        return self._api.put(self._salon.owner, path, {"paused": paused})

    def reload_ticket(self, ticket):
        return self._api.get(self._salon.owner, f"/tickets/{ticket['id']}").json()

    def get_console(self):
        return self._api.get(self._salon.owner, f"/branches/{self._branch.id}/queue").json()

    def get_preview(self, **params):
        path = f"/join/{self._branch.queue_code}"
        return self._api.get(self._salon.owner, path, params=params).json()
