"""Groups rows into clients, and finds the member that each client already is."""

import hashlib
from collections.abc import Iterable, Iterator
from dataclasses import dataclass, field
from datetime import date
from itertools import product
from typing import NamedTuple

from plait.rules.imports.enums import CodePage, FingerprintKind
from plait.rules.imports.rows import MemberRow
from plait.rules.member_details import split_name


class ExistingMember(NamedTuple):
    name: str
    phone: str | None
    note: str
    is_guest: bool


class ExistingCard(NamedTuple):
    uses_total: int
    uses_left: int
    expires_at: date | None
    is_imported: bool


class StoredFingerprint(NamedTuple):
    user_id: str
    kind: FingerprintKind


@dataclass(frozen=True)
class ExistingRecords:
    """What a salon has before an import. A deleted account has fingerprints and no member."""

    members_by_id: dict[str, ExistingMember]
    fingerprints: dict[str, StoredFingerprint]
    # Keyed by user id and service id.
    cards: dict[tuple[str, str], list[ExistingCard]]


@dataclass(slots=True)
class Client:
    """One person in the file."""

    rows: list[MemberRow] = field(default_factory=list)
    fingerprints: dict[str, FingerprintKind] = field(default_factory=dict)
    user_id: str | None = None
    is_from_own_export: bool = False
    # A namesake who may hold this client's cards from an import that could not tell them apart.
    namesake_id: str | None = None


def build_fingerprint(name: str, qualifier: str | None = None) -> str:
    """`qualifier` is a phone or a client ID. Fingerprints are stored, so this cannot change."""
    parts = (qualifier or "", *split_name(name.casefold()))
    return hashlib.sha256("\n".join(parts).encode()).hexdigest()


def match_clients(
    rows: Iterable[MemberRow], existing: ExistingRecords, code_page: CodePage | None
) -> list[Client]:
    exported_clients: dict[str, Client] = {}
    other_rows = []
    for row in rows:
        # The salon's own member export has user ids as its client IDs.
        if (user_id := row.client_id) in existing.members_by_id:
            exported_client = Client(user_id=user_id, is_from_own_export=True)
            exported_clients.setdefault(user_id, exported_client).rows.append(row)
        else:
            other_rows.append(row)

    clients = _group_rows(other_rows)
    _match_fingerprints(clients, existing)
    if existing.fingerprints:
        _match_partial_fingerprints(clients, existing, code_page)
    _add_name_fingerprints(clients)
    return [*exported_clients.values(), *clients]


def _group_rows(rows: Iterable[MemberRow]) -> list[Client]:
    clients: list[Client] = []
    clients_by_fingerprint: dict[str, Client] = {}
    for row in rows:
        fingerprints = _build_row_fingerprints(row)
        client = next(filter(None, map(clients_by_fingerprint.get, fingerprints)), None)
        if client is None:
            clients.append(client := Client())
        client.rows.append(row)
        for fingerprint, kind in fingerprints.items():
            if clients_by_fingerprint.setdefault(fingerprint, client) is client:
                client.fingerprints[fingerprint] = kind
    return clients


def _build_row_fingerprints(row: MemberRow) -> dict[str, FingerprintKind]:
    fingerprints = {}
    # With the name, because two programs can give one client ID to different people.
    if row.client_id:
        fingerprints[build_fingerprint(row.name, f"id {row.client_id}")] = FingerprintKind.CLIENT_ID
    if row.phone:
        fingerprints[build_fingerprint(row.name, row.phone)] = FingerprintKind.PHONE
    return fingerprints or {build_fingerprint(row.name): FingerprintKind.NAME}


def _match_fingerprints(clients: list[Client], existing: ExistingRecords) -> None:
    # A name alone does not identify a guest whom staff added by hand.
    user_ids = {
        build_fingerprint(member.name, member.phone): user_id
        for user_id, member in existing.members_by_id.items()
        if member.phone
    }
    user_ids |= {key: stored.user_id for key, stored in existing.fingerprints.items()}
    for client in clients:
        client.user_id = next(filter(None, map(user_ids.get, client.fingerprints)), None)


def _match_partial_fingerprints(
    clients: list[Client], existing: ExistingRecords, code_page: CodePage | None
) -> None:
    """Match each guest who was imported with fewer details to at most one unmatched client."""
    matched_ids = {client.user_id for client in clients}
    stored_kinds = set(existing.fingerprints.values())
    for client in clients:
        user_id = next(_list_partial_matches(client.rows[0], existing, code_page), None)
        if user_id is None:
            continue
        if user_id in matched_ids:
            client.namesake_id = user_id
        elif client.user_id is None:
            member, phone = existing.members_by_id.get(user_id), client.rows[0].phone
            has_other_phone = member and member.phone and phone not in (None, member.phone)
            has_other_qualifier = any(
                (user_id, kind) in stored_kinds for kind in client.fingerprints.values()
            )
            if not (has_other_phone or has_other_qualifier):
                client.user_id = user_id
                matched_ids.add(user_id)


def _list_partial_matches(
    row: MemberRow, existing: ExistingRecords, code_page: CodePage | None
) -> Iterator[str]:
    if stored := existing.fingerprints.get(build_fingerprint(row.name)):
        yield stored.user_id
    # A legacy fingerprint can lack a part of the name, or have it in the Western code page.
    names = [row.name_cell]
    if code_page:
        names.append(row.name.encode(code_page, "replace").decode(CodePage.WESTERN, "replace"))
    for name, phone in product([name for name in names if name != row.name], (row.phone, None)):
        stored = existing.fingerprints.get(build_fingerprint(name, phone))
        if stored and stored.kind is FingerprintKind.LEGACY:
            yield stored.user_id


def _add_name_fingerprints(clients: list[Client]) -> None:
    """Let a later file without client IDs find the first client of each name who has no phone."""
    used_fingerprints = {fingerprint for client in clients for fingerprint in client.fingerprints}
    for client in clients:
        row = client.rows[0]
        if not row.phone and (fingerprint := build_fingerprint(row.name)) not in used_fingerprints:
            client.fingerprints[fingerprint] = FingerprintKind.NAME
            used_fingerprints.add(fingerprint)
