from plait.models.members import Member


def test_display_name_keeps_accents_and_emoji(api, customer):
    api.patch(customer, "/me", {"displayName": " Zoë 💇 "})

    assert api.get(customer, "/me").json()["displayName"] == "Zoë 💇"


def test_omitted_phone_is_kept(api, factory):
    customer = factory.create_customer(phone="06 12 34 56 78")

    assert api.patch(customer, "/me", {"displayName": "Zoë"}).json()["phone"] == "06 12 34 56 78"


def test_null_phone_removes_the_number(api, factory):
    customer = factory.create_customer(phone="06 12 34 56 78")

    assert api.patch(customer, "/me", {"phone": None}).json()["phone"] is None


def test_profile_change_updates_the_member_search_columns(api, factory, salon, customer):
    factory.create_member(salon, customer)

    api.patch(customer, "/me", {"displayName": "Zoë", "phone": "+1 (202) 555-0142"})

    member = factory.get_row(Member, (salon.id, customer.id))
    assert (member.display_name, member.phone_suffix) == ("Zoë", "0142")


def test_role_follows_the_active_salon_relationship(api, factory, salon):
    accounts = [salon.owner, factory.create_staff(salon), factory.create_staff(salon, active=False)]

    roles = [api.get(account, "/me").json()["role"] for account in accounts]

    assert roles == ["owner", "staff", "customer"]


def test_profile_update_grants_no_role(api, customer):
    user = api.patch(customer, "/me", {"isOperator": True, "role": "owner"}).json()

    assert (user["isOperator"], user["role"]) == (False, "customer")
