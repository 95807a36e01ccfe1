import pytest

from plait.models import metadata
from plait.models.members import Member
from plait.models.staff import Staff
from plait.models.voice import VoiceClip
from plait.services.accounts import auth
from plait.services.common.channels import get_access_channel
from tests.support.accounts import delete_account, register_push_token
from tests.support.factory import PIN
from tests.support.orders import issue_card, pay_order
from tests.support.salons import invite_staff
from tests.support.visit_notes import FORMULA, send_order_with_note
from tests.support.wallet import complete_counter_topup, use_counter_gateway

PERSONAL_VALUES = {
    "email": "yolanda@example.com",
    "name": "Quintessa",
    "phone": "+33 6 12 34 56 78",
    "hair_notes": "Henna in March",
    "salon_note": "Prefers mornings",
    "visit_note": FORMULA,
    "push_token": "ExpoPushToken[private]",
}


@pytest.fixture
def context(context):
    return use_counter_gateway(context)


@pytest.fixture
def customer(api, factory):
    customer = factory.create_customer(
        email=PERSONAL_VALUES["email"],
        display_name=PERSONAL_VALUES["name"],
        phone=PERSONAL_VALUES["phone"],
        balance_cents=6000,
    )
    hair_profile = {"length": "long", "scalp": "dry", "notes": PERSONAL_VALUES["hair_notes"]}
    api.put(customer, "/me/hair-profile", hair_profile)
    register_push_token(api, customer, PERSONAL_VALUES["push_token"])
    api.post(None, "/auth/code", {"email": customer.email})
    return customer


@pytest.fixture
def paid_order_id(api, factory, salon, customer):
    order_id = send_order_with_note(api, factory, salon, customer)["id"]
    pay_order(api, customer, order_id)
    return order_id


def find_stored_values(database):
    """Return the keys of `PERSONAL_VALUES` whose value occurs in any column of any table."""
    with database.read_engine.connect() as connection:
        dump = str(
            [
                tuple(row)
                for table in metadata.tables.values()
                for row in connection.execute(table.select())
            ]
        )
    return {key for key, value in PERSONAL_VALUES.items() if value in dump}


def test_no_table_holds_personal_data_after_deletion(
    api, database, factory, salon, customer, paid_order_id
):
    invite_staff(api, salon, customer.email)
    member = Member(salon_id=salon.id, user_id=customer.id, note=PERSONAL_VALUES["salon_note"])
    factory.run_transaction(lambda work: work.session.merge(member))
    assert find_stored_values(database) == set(PERSONAL_VALUES)

    delete_account(api, customer)

    assert find_stored_values(database) == set()


def test_salon_keeps_the_paid_order_without_the_name(api, salon, customer, paid_order_id):
    delete_account(api, customer)

    order = api.get(salon.owner, f"/orders/{paid_order_id}").json()

    assert (order["totalCents"], order["customerName"]) == (6000, "Deleted account")


def test_deletion_signs_out_every_device(api, factory, customer, published_channels):
    other_device = factory.create_auth_session(customer)

    delete_account(api, customer, PIN)

    assert api.get(other_device, "/me").status_code == 401
    assert get_access_channel(customer.id) in published_channels


def test_address_of_a_deleted_account_starts_a_new_account(api, context, customer):
    delete_account(api, customer, PIN)

    assert auth.create_auth_session(context, email=customer.email).user.id != customer.id


def test_deletion_deactivates_the_staff_row(api, factory, salon):
    stylist = factory.create_staff(salon)

    delete_account(api, stylist)

    assert not factory.get_row(Staff, stylist.staff_id).active


def test_deletion_removes_voice_recordings(api, context, factory, salon):
    stylist = factory.create_staff(salon)
    file_key = context.file_store.save_file(b"audio", "m4a")
    factory.insert_row(
        VoiceClip(
            staff_id=stylist.staff_id,
            file_key=file_key,
            duration_ms=1000,
            is_greeting=True,
            created_at=factory.now,
        )
    )

    delete_account(api, stylist)

    assert factory.list_rows(VoiceClip) == []
    assert context.file_store.get_path(file_key) is None


def test_deletion_erases_the_name_of_a_merged_and_linked_guest(
    api, database, factory, members, salon, customer
):
    guests = [factory.create_guest(salon, display_name=PERSONAL_VALUES["name"]) for _ in range(2)]
    issue_card(api, salon, guests[1]).raise_for_status()
    members.merge_guests(guests[0].id, guests[1].id).raise_for_status()
    members.link_guest(guests[0].id, customer).raise_for_status()

    delete_account(api, customer, PIN)

    assert "name" not in find_stored_values(database)


def test_deletion_erases_the_name_that_a_cashier_saw_on_a_topup(api, database, factory, customer):
    salon = factory.create_salon(credit_limit_cents=50_000)
    complete_counter_topup(api, salon, customer, 1000).raise_for_status()

    delete_account(api, customer, PIN)

    assert "name" not in find_stored_values(database)
