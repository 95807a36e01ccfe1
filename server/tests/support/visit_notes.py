from tests.support.orders import send_order

FORMULA = "Roots 6N 30 g, 20 vol, 35 min."


def build_note(salon, user_id, text=FORMULA):
    return {"userId": user_id, "staffId": salon.owner.staff_id, "text": text}


def send_order_with_note(api, factory, salon, customer, **fields):
    factory.create_member(salon, customer)
    notes = [build_note(salon, customer.id)]
    return send_order(api, salon, customer, visitNotes=notes, **fields).raise_for_status().json()


def send_shared_order(api, salon, payer, ticket):
    """Bill another person's `ticket` to `payer`, with a note about that person."""
    fields = {
        "ticketIds": [ticket.id],
        "lines": [{"serviceId": salon.service.id, "ticketId": ticket.id}],
        "visitNotes": [build_note(salon, ticket.user_id)],
    }
    return send_order(api, salon, payer, **fields).raise_for_status().json()


def list_order_notes(api, account, order_id):
    return api.get(account, f"/orders/{order_id}/visit-notes").json()["notes"]


def list_own_notes(api, customer):
    return api.get(customer, "/me/visit-notes").json()["items"]


def list_member_notes(api, salon, user_id):
    path = f"/salons/{salon.id}/members/{user_id}/visit-notes"
    return api.get(salon.owner, path).json()["items"]


def share_note(api, customer, note):
    return api.put(customer, f"/me/visit-notes/{note['id']}/sharing", {"isShared": True})


def list_texts(notes):
    return [note["text"] for note in notes]
