import pytest

from plait.models.imports import MemberImport
from tests.support.members import MemberDriver, list_issues

HEADER = "Name,Mobile,Note,Service,Visits Left,Expire On\n"


def build_expiry_file(*texts):
    return HEADER + "".join(f"Guest {index},,,Cut,4,{text}\n" for index, text in enumerate(texts))


def list_expiry_dates(preview):
    return [row["card"]["expiresAt"] for row in preview["createdRows"]]


def test_preview_writes_nothing(members, factory):
    assert members.preview_import("Name\nInès")["guestCount"] == 1
    assert (members.list_members(), factory.list_rows(MemberImport)) == ([], [])


@pytest.mark.parametrize(
    ("row", "reason"),
    [
        (",0612345678", "missing_name"),
        ("a" * 81, "name_too_long"),
        ("#REF!,0612345678", "formula_error"),
        ("Inès,," + "a" * 501, "note_too_long"),
        ("Inès,,,Massage,4", "unknown_service"),
        ("Inès,,,,4", "missing_service"),
        ("Inès,,,Cut,", "missing_uses"),
        *((f"Inès,,,Cut,{uses}", "invalid_uses") for uses in ["-1", "2.5", "1.000", "101"]),
        *(
            (f"Inès,,,Cut,4,{text}", "invalid_date")
            for text in ["31/02/2027", "March 2027", "2027", "270304", "1/1/1970", "soon"]
        ),
        ("Morel,Inès,0612345678,,Cut,4,2027-09-30", "extra_cells"),
    ],
)
def test_invalid_row_is_refused_with_its_reason(members, row, reason):
    assert list_issues(members.preview_import(HEADER + row)["refusedRows"]) == [(2, reason)]


def test_other_columns_are_listed_as_ignored(members):
    columns = members.preview_import("Name,Email,Account Balance\nInès,i@example.com,40")["columns"]

    assert [(column["field"], column["isCashBalance"]) for column in columns] == [
        ("name", False),
        (None, False),
        (None, True),
    ]


@pytest.mark.parametrize("header", ["Credits Remaining", "Package Balance", "Balance"])
def test_owner_matches_a_balance_column_to_visits_left(members, header):
    content = f"Name,Service,{header}\nInès,Cut,4"

    members.import_file(content, fields=["name", "service", "uses_left"])

    assert members.list_card_uses("Inès") == [4]


def test_other_columns_join_the_note_with_their_headers(members):
    content = "Name,Email,Notes,Gift Balance\nInès,i@example.com,Mornings,40.00"

    members.import_file(content, fields=["name", "note", "note", "note"])

    note = members.find_member("Inès")["note"]
    assert note == "Mornings\nEmail: i@example.com\nGift Balance: 40.00"


@pytest.mark.parametrize("text", ["ask her", "3.36123E+10", "0612"])
def test_unreadable_phone_goes_to_the_note(members, text):
    preview = members.preview_import(f"{HEADER}Inès,{text},Mornings")

    [row] = preview["createdRows"]
    assert (row["phone"], row["note"]) == (None, f"Mornings\nPhone: {text}")
    assert preview["unreadablePhoneCount"] == 1


def test_owner_corrects_the_matched_columns(members):
    content = "Kunde;Handy\nInès;0612345678"
    assert not members.preview_import(content)["isHeaderRecognized"]

    [row] = members.preview_import(content, fields=["name", "phone"])["createdRows"]

    assert (row["name"], row["phone"]) == ("Inès", "+33 6 12 34 56 78")


def test_file_without_a_header_keeps_its_first_row(members):
    assert members.preview_import("Inès\nHugo", hasHeader=False, fields=["name"])["guestCount"] == 2


def test_owner_matches_an_unknown_service(members, salon):
    content = HEADER + "Inès,,,10 cuts pack,4\nHugo,,,,2"
    names = members.preview_import(content)["unknownServiceNames"]

    preview = members.preview_import(content, serviceIds=dict.fromkeys(names, salon.service.id))

    assert (names, preview["cardCount"]) == (["10 cuts pack", ""], 2)


def test_service_of_another_salon_cannot_be_matched(members, factory):
    service_ids = {"Pack": factory.create_salon().service.id}

    assert (
        members.preview_import(HEADER + "Inès,,,Pack,4", serviceIds=service_ids)["cardCount"] == 0
    )


def test_used_up_card_gives_a_guest_without_a_card(members):
    preview = members.preview_import(HEADER + "Inès,,,Cut,0")

    assert (preview["guestCount"], preview["cardCount"]) == (1, 0)


@pytest.mark.parametrize(
    "other_dates", [[], ["2027-09-30", "05/05/2027"], ["30/09/2027", "09/30/2027"]]
)
def test_ambiguous_date_column_asks_for_its_order(members, other_dates):
    content = build_expiry_file("03/04/2027", *other_dates)

    assert members.preview_import(content)["ambiguousDate"] == {
        "text": "03/04/2027",
        "dayFirst": "2027-04-03",
        "monthFirst": "2027-03-04",
    }
    assert members.start_import(content).json()["code"] == "date_order_required"


@pytest.mark.parametrize(
    ("order", "expected"), [("day_first", "2027-04-03"), ("month_first", "2027-03-04")]
)
def test_chosen_order_applies_only_to_ambiguous_dates(members, order, expected):
    preview = members.preview_import(
        build_expiry_file("03/04/2027", "2027-01-02", "Never"), dateOrder=order
    )

    assert list_expiry_dates(preview) == [expected, "2027-01-02", None]


def test_one_unambiguous_date_decides_the_column(members):
    preview = members.preview_import(build_expiry_file("03/04/2027", "30/09/2027"))

    assert list_expiry_dates(preview) == ["2027-04-03", "2027-09-30"]


def test_two_names_on_one_phone_are_flagged(members):
    preview = members.preview_import(HEADER + "Inès,0612345678\nHugo,+33612345678\nOdile,")

    assert (preview["guestCount"], preview["possibleDuplicateCount"]) == (3, 2)


def test_every_template_column_is_matched(members):
    template = members.send_request("GET", "/imports/template").content

    preview = members.preview_import(template + b"Hugo,0612345678,Mornings,Cut,4,2027-09-30")

    assert all(column["field"] for column in preview["columns"])
    assert preview["cardCount"] == 1


def test_unknown_field_in_the_options_is_invalid_input(members):
    assert members.preview_import("Name\nInès", fields=["balance"])["code"] == "invalid_input"


def test_only_the_owner_imports(api, factory, salon):
    cashier = MemberDriver(api, salon, factory.create_staff(salon, is_cashier=True))

    assert cashier.preview_import("Name\nInès")["code"] == "owner_required"
    assert cashier.start_import("Name\nInès").json()["code"] == "owner_required"
