"""The importer's two invariants, over generated pairs of files imported into one salon."""

import csv
from collections import Counter
from io import StringIO

from hypothesis import HealthCheck, Phase, given, settings, strategies

from plait.models.members import Member
from plait.models.orders import ServiceCard
from tests.support.api_client import select_fields
from tests.support.members import MemberDriver, build_workbook

# Few values for each column, so that rows and files share clients. The later ones are invalid.
VALUES_BY_HEADER = {
    "Client ID": ["", "101", "202"],
    "Name": ["Inès Morel", "Inès Morel", "Hugo", "Member", "Łukasz", "", "#REF!"],
    "Mobile": ["", "0199000001", "\\+33199000001", "0199000002 ::: 0199000003", "ask her"],
    "Note": ["", "Mornings", "Two\nlines", "N/A", "a" * 300, "b" * 300],
}
HEADER = [*VALUES_BY_HEADER, "Service", "Visits Left", "Expire On"]
CARDS = [
    [],
    ["Cut", "5"],
    ["Cut", "3", "15 mars 2029"],
    ["Cut", "0"],
    ["Cut", "10", "31/02/2029"],
    ["Massage", "2"],
]
OTHER_ROWS = [[], HEADER, ["---", "---"], ["Total: 3"], ["Page 1 of 2"]]
OUTCOMES = ("created", "skipped", "refused", "layout")
COUNT_NAMES = [f"{name}Count" for name in (*OUTCOMES, "added", "guest", "card")]

PROPERTY_SETTINGS = settings(
    max_examples=25,
    deadline=None,
    derandomize=True,
    database=None,
    # Shrinking repeats whole imports for minutes.
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)


@strategies.composite
def generate_client_row(draw):
    cells = [draw(strategies.sampled_from(values)) for values in VALUES_BY_HEADER.values()]
    return cells + draw(strategies.sampled_from(CARDS))


@strategies.composite
def generate_file(draw):
    """Return a file, and the numbers of its non-empty rows."""
    titles = draw(strategies.lists(strategies.sampled_from([[], ["Client list"]]), max_size=2))
    clients = draw(strategies.lists(generate_client_row(), min_size=4, max_size=12))
    other_rows = draw(strategies.lists(strategies.sampled_from(OTHER_ROWS), max_size=3))
    rows = [*titles, HEADER, *draw(strategies.permutations(clients + other_rows))]
    content = build_workbook(Clients=rows) if draw(strategies.booleans()) else build_csv(rows)
    return content, [number for number, row in enumerate(rows, start=1) if any(row)]


def build_csv(rows):
    output = StringIO()
    csv.writer(output).writerows(rows)
    return output.getvalue()


def count_saved_facts(factory, salon):
    members = {member.user_id: member for member in factory.list_rows(Member, salon_id=salon.id)}
    facts = Counter()
    for member in members.values():
        facts["guest"] += 1
        facts.update((member.display_name, line) for line in member.note.splitlines())
    for card in factory.list_rows(ServiceCard, salon_id=salon.id):
        expiry = card.expires_at and card.expires_at.isoformat()
        facts[members[card.user_id].display_name, card.uses_left, expiry] += 1
    return facts


def count_previewed_facts(preview):
    facts = Counter(guest=preview["guestCount"])
    for row in preview["createdRows"]:
        facts.update((row["name"], line) for line in row["note"].splitlines())
        if card := row["card"]:
            facts[row["name"], card["usesLeft"], card["expiresAt"]] += 1
    return facts


@PROPERTY_SETTINGS
@given(files=strategies.tuples(generate_file(), generate_file()))
def test_every_non_empty_row_has_exactly_one_outcome(api, factory, files):
    members = MemberDriver(api, factory.create_salon())

    for content, row_numbers in files:
        preview = members.preview_import(content)
        result = members.import_file(content)

        listed_rows = [row for outcome in OUTCOMES for row in preview[f"{outcome}Rows"]]
        assert sorted(row["rowNumber"] for row in listed_rows) == row_numbers
        assert sum(result[f"{outcome}Count"] for outcome in OUTCOMES) == len(row_numbers)


@PROPERTY_SETTINGS
@given(files=strategies.tuples(generate_file(), generate_file()))
def test_import_saves_exactly_what_the_preview_shows_and_only_once(api, factory, files):
    salon = factory.create_salon()
    members = MemberDriver(api, salon)

    for content, _ in files:
        preview = members.preview_import(content)
        expected_facts = count_saved_facts(factory, salon) + count_previewed_facts(preview)

        result = members.import_file(content)

        saved_members = factory.list_rows(Member, salon_id=salon.id)
        assert count_saved_facts(factory, salon) == expected_facts
        assert {(row["name"], row["phone"]) for row in preview["createdRows"]} <= {
            (member.display_name, member.guest_phone) for member in saved_members
        }
        assert select_fields(result, *COUNT_NAMES) == select_fields(preview, *COUNT_NAMES)
        assert members.preview_import(content)["createdRows"] == []
