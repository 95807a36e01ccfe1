"""Fingerprints stored under schema 0005 lack the details that its importer did not read."""

import pytest

from plait.models.imports import ImportedRecord
from plait.rules.imports.clients import build_fingerprint
from tests.support.members import get_created_counts


@pytest.mark.parametrize(
    ("content", "stored_name"),
    [
        ("Name,Phone 1 - Value\nOdile Blanc,0612345678", "Odile Blanc"),
        ("Client ID,Name\n101,Odile Blanc", "Odile Blanc"),
        ("Nom;Prénom\nMartin;Martin", "Martin"),
        ("Name;Vorname\nMüller;Anna", "Müller"),
        ("Name,Mobile\nŁukasz Nowak,".encode("cp1250"), "£ukasz Nowak"),
    ],
)
def test_same_file_adds_no_guest(members, factory, salon, content, stored_name):
    guest = factory.create_guest(salon, display_name=stored_name)
    fingerprint = build_fingerprint(stored_name)
    factory.insert_row(ImportedRecord(salon_id=salon.id, fingerprint=fingerprint, user_id=guest.id))

    for _ in range(2):
        assert get_created_counts(members.import_file(content)) == (0, 0)
