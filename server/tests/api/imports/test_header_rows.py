import pytest

from tests.support.members import list_issues

CLIENTS = "".join(
    f"Client {letter},{phone},{status}\n"
    for letter, phone, status in zip(
        "ABCDEF",
        ["0199000001", "0199000002", "", "", "0199000005", ""],
        ["New", "New", "Regular", "Member", "New", "New"],
        strict=True,
    )
)


@pytest.mark.parametrize("header", ["Guest Name,Contact No,Status", "Wer,Nummer,Status"])
def test_status_of_member_does_not_make_a_row_the_header(members, header):
    preview = members.preview_import(f"{header}\n{CLIENTS}", fields=["name", "phone"])

    assert (preview["headerRowNumber"], preview["guestCount"]) == (1, 6)


def test_first_row_with_a_phone_is_a_client(members):
    preview = members.preview_import(CLIENTS, fields=["name", "phone"])

    assert (preview["headerRowNumber"], preview["guestCount"]) == (None, 6)


def test_owner_chooses_the_header_row(members):
    content = f"Atelier Lune,January,2027\nWer,Nummer,Status\n{CLIENTS}"
    candidate = members.preview_import(content)["headerCandidates"][1]

    preview = members.preview_import(content, headerRowNumber=2, fields=["name"])

    assert candidate == {"rowNumber": 2, "text": "Wer, Nummer, Status"}
    assert preview["guestCount"] == 6


def test_titles_headers_and_footers_are_listed(members):
    content = "Client list\n\nName,Mobile\n---,---\nInès,\nName,Mobile\nHugo,\nTotal: 2\n"

    assert list_issues(members.preview_import(content)["layoutRows"]) == [
        (1, "title_row"),
        (3, "header_row"),
        (4, "divider_row"),
        (6, "repeated_header"),
        (8, "footer_row"),
    ]
