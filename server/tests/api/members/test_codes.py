def test_typed_member_code_makes_the_customer_a_member(members, customer):
    code = members.issue_code(customer).lower()
    assert members.list_names() == []

    members.scan_code(f"{code[:4]}-{code[4:]}")
    members.scan_code(code)

    assert members.list_names() == ["Inès Morel"]


def test_member_code_is_reused_until_its_renewal(members, customer, clock):
    code = members.issue_code(customer)
    clock.advance_time(seconds=119)

    assert members.issue_code(customer) == code


def test_member_code_still_works_just_after_its_renewal(members, customer, clock):
    code = members.issue_code(customer)
    clock.advance_time(minutes=2)

    assert members.issue_code(customer) != code
    assert members.scan_code(code).is_success


def test_member_code_expires_after_three_minutes(members, customer, clock):
    code = members.issue_code(customer)
    clock.advance_time(minutes=3)

    assert members.scan_code(code).json()["code"] == "invalid_member_code"
