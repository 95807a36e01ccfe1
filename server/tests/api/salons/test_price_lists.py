from plait.models.audit import AuditEntry
from plait.models.staff import Staff
from tests.support.salons import SERVICE_REQUEST, list_audit_actions

SENIOR_PRICES = {"priceCents": 9500, "memberPriceCents": 7000}


def set_staff_prices(api, salon, changes):
    return api.patch(salon.owner, f"/services/{salon.service.id}", {"staffPrices": changes})


def get_public_service(api, salon):
    return api.get(None, f"/salons/{salon.id}").json()["services"][-1]


def update_tax_settings(api, salon, **fields):
    return api.patch(salon.owner, f"/salons/{salon.id}/tax", fields)


def test_salon_detail_has_the_from_flag_and_stylist_prices(api, salon, stylist):
    options = {"isFromPrice": True, "staffPrices": {stylist.staff_id: SENIOR_PRICES}}
    api.post(salon.owner, f"/salons/{salon.id}/services", SERVICE_REQUEST | options)

    service = get_public_service(api, salon)

    assert service["isFromPrice"] is True
    assert service["staffPrices"] == [{"staffId": stylist.staff_id, **SENIOR_PRICES}]


def test_salon_detail_omits_prices_of_deactivated_and_other_branch_staff(
    api, factory, salon, stylist
):
    other_branch_stylist = factory.create_staff(salon, branch=factory.create_branch(salon))
    staff_ids = [stylist.staff_id, other_branch_stylist.staff_id]
    set_staff_prices(api, salon, dict.fromkeys(staff_ids, SENIOR_PRICES)).raise_for_status()
    factory.update_row(Staff, stylist.staff_id, active=False)

    assert get_public_service(api, salon)["staffPrices"] == []


def test_join_preview_omits_a_deactivated_stylists_price_for_a_queued_service(
    api, factory, queue, salon, stylist
):
    set_staff_prices(api, salon, {stylist.staff_id: SENIOR_PRICES}).raise_for_status()
    factory.update_row(Staff, stylist.staff_id, active=False)
    queue.create_ticket()

    [service] = queue.get_preview()["services"]

    assert service["staffPrices"] == []


def test_null_removes_only_that_stylists_prices(api, salon, stylist):
    staff_ids = [stylist.staff_id, salon.owner.staff_id]
    set_staff_prices(api, salon, dict.fromkeys(staff_ids, SENIOR_PRICES))

    set_staff_prices(api, salon, {stylist.staff_id: None})

    [prices] = get_public_service(api, salon)["staffPrices"]
    assert prices["staffId"] == salon.owner.staff_id


def test_stylist_price_change_is_audited_with_the_stylist(api, factory, salon, stylist):
    set_staff_prices(api, salon, {stylist.staff_id: SENIOR_PRICES})

    set_staff_prices(api, salon, {stylist.staff_id: SENIOR_PRICES | {"priceCents": 9900}})

    assert [
        (entry.action, entry.previous_amount_cents, entry.amount_cents)
        for entry in factory.list_rows(AuditEntry, subject_user_id=stylist.id)
    ] == [
        ("price_changed", 8000, 9500),
        ("member_price_changed", 6000, 7000),
        ("price_changed", 9500, 9900),
    ]


def test_stylist_member_price_above_their_price_is_refused_with_staff_member_price_above_price(
    api, salon, stylist
):
    prices = {"priceCents": 9000, "memberPriceCents": 9001}

    response = set_staff_prices(api, salon, {stylist.staff_id: prices})

    assert response.json()["code"] == "staff_member_price_above_price"


def test_prices_for_another_salons_staff_are_refused_with_unknown_staff_price(api, factory, salon):
    other_owner = factory.create_salon().owner

    response = set_staff_prices(api, salon, {other_owner.staff_id: SENIOR_PRICES})

    assert response.json()["code"] == "unknown_staff_price"


def test_tax_update_keeps_omitted_fields_and_removes_null_ones(api, salon):
    update_tax_settings(api, salon, taxNumber="FR40303265045", taxRateBasisPoints=2000)

    update_tax_settings(api, salon, taxRateBasisPoints=None)

    settings = api.get(salon.owner, f"/salons/{salon.id}/tax").json()
    assert settings == {"taxNumber": "FR40303265045", "taxRateBasisPoints": None}


def test_repeated_tax_update_is_audited_once(api, factory, salon):
    for _ in range(2):
        update_tax_settings(api, salon, taxRateBasisPoints=550)

    assert list_audit_actions(factory) == ["tax_changed"]
