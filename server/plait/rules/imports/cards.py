"""Finds the service card that each row already is. Files give their cards no identifier."""

from collections.abc import Callable
from functools import cache
from typing import NamedTuple

from plait.rules.imports.clients import Client, ExistingCard, ExistingRecords
from plait.rules.imports.rows import CardRow


class CardMatch(NamedTuple):
    existing_card: ExistingCard
    is_identical: bool


def _equals_imported_card(card: CardRow, existing_card: ExistingCard) -> bool:
    return (card.uses_left, card.expires_at) == (existing_card.uses_total, existing_card.expires_at)


def _equals_current_card(card: CardRow, existing_card: ExistingCard) -> bool:
    return (card.uses_left, card.expires_at) == (existing_card.uses_left, existing_card.expires_at)


class _MatchingPass(NamedTuple):
    matches_card: Callable[[CardRow, ExistingCard], bool]
    is_identical: bool
    searches_namesake: bool = False


# Best evidence first. Each pass covers every row before the next begins.
_MATCHING_PASSES = (
    _MatchingPass(_equals_imported_card, is_identical=True),
    _MatchingPass(_equals_current_card, is_identical=True),
    _MatchingPass(_equals_imported_card, is_identical=True, searches_namesake=True),
    _MatchingPass(lambda card, other: card.expires_at == other.expires_at, is_identical=False),
    _MatchingPass(lambda card, other: True, is_identical=False),
)


def match_cards(clients: list[Client], existing: ExistingRecords) -> dict[int, CardMatch]:
    """Pair rows one to one with their member's cards for the same service, by row number."""
    list_unmatched_cards = cache(lambda key: list(existing.cards.get(key, ())))
    card_rows = [
        (client, row.number, row.card)
        for client in clients
        if client.user_id or client.namesake_id
        for row in client.rows
        if row.card
    ]
    matches: dict[int, CardMatch] = {}
    for matches_card, is_identical, searches_namesake in _MATCHING_PASSES:
        for client, row_number, card in card_rows:
            if row_number in matches:
                continue
            holder_id = client.namesake_id if searches_namesake else client.user_id
            candidates = list_unmatched_cards((holder_id, card.service_id))
            for candidate in candidates:
                # No other program's file lists a card that was sold in Plait.
                is_listed = candidate.is_imported or client.is_from_own_export
                if is_listed and matches_card(card, candidate):
                    matches[row_number] = CardMatch(candidate, is_identical)
                    candidates.remove(candidate)
                    break
    return matches
