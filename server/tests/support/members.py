"""Drives a salon's members and imports through the API."""

import json
from io import BytesIO

from xlsxwriter import Workbook


def build_workbook(date_1904=False, **rows_by_sheet_name):
    output = BytesIO()
    options = {"date_1904": date_1904, "default_date_format": "dd/mm/yyyy", "in_memory": True}
    with Workbook(output, options) as workbook:
        for sheet_name, rows in rows_by_sheet_name.items():
            sheet = workbook.add_worksheet(sheet_name)
            for row_index, row in enumerate(rows):
                sheet.write_row(row_index, 0, row)
    return output.getvalue()


def build_shared_string_workbook():
    """Return a small workbook whose 25,000 cells share one string of 32,000 characters."""
    return build_workbook(Clients=[["Name"], *[["a" * 32_000] * 100] * 250])


def get_created_counts(result):
    assert result["status"] == "succeeded"
    return result["guestCount"], result["cardCount"]


def list_issues(rows):
    return [(row["rowNumber"], row["reason"]) for row in rows]


class MemberDriver:
    """Acts as `actor`, which defaults to the owner of `salon`."""

    def __init__(self, api, salon, actor=None):
        self._api = api
        self._salon = salon
        self._actor = actor or salon.owner

    def send_request(self, method, path, body=None, **options):
        url = f"/salons/{self._salon.id}{path}"
        return self._api.send_request(method, self._actor, url, body, **options)

    def list_members(self, **query):
        return self.send_request("GET", "/members", params=query).json()["items"]

    def list_names(self, **query):
        return [member["displayName"] for member in self.list_members(**query)]

    def get_member(self, user_id):
        return self.send_request("GET", f"/members/{user_id}")

    def find_member(self, search):
        [summary] = self.list_members(search=search)
        return self.get_member(summary["userId"]).json()

    def issue_code(self, customer):
        return self._api.post(customer, "/me/member-code").json()["shortCode"]

    def scan_code(self, short_code):
        return self.send_request("POST", "/members", {"shortCode": short_code})

    def merge_guests(self, guest_id, duplicate_id, **options):
        body = {"duplicateId": duplicate_id}
        return self.send_request("POST", f"/guests/{guest_id}/merge", body, **options)

    def link_guest(self, guest_id, customer):
        body = {"shortCode": self.issue_code(customer)}
        return self.send_request("POST", f"/guests/{guest_id}/link", body)

    def preview_import(self, content, **options):
        return self._upload_file("/imports/preview", content, options).json()

    def start_import(self, content, **options):
        return self._upload_file("/imports", content, options)

    def get_import(self, import_id):
        return self.send_request("GET", f"/imports/{import_id}").json()

    def import_file(self, content, **options):
        started = self.start_import(content, **options).raise_for_status().json()
        return self.get_import(started["id"])

    def undo_import(self, import_id):
        return self.send_request("POST", f"/imports/{import_id}/undo").json()

    def list_card_uses(self, search):
        return sorted(card["usesLeft"] for card in self.find_member(search)["serviceCards"])

    def _upload_file(self, path, content, options):
        content = content.encode() if isinstance(content, str) else content
        files = {"file": ("clients.csv", content)}
        return self.send_request("POST", path, files=files, data={"options": json.dumps(options)})
