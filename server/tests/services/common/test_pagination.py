import pytest
from sqlalchemy import select

from plait.errors.base import InvalidCursorError
from plait.models.users import User
from plait.schemas.base import PageQuery
from plait.services.common.pagination import ALPHABETICAL, NEWEST_FIRST, fetch_page

SORT_ORDERS = {"created_at": NEWEST_FIRST, "display_name": ALPHABETICAL}


def fetch_names(factory, sort_column, cursor=None):
    return factory.run_transaction(
        lambda work: fetch_page(
            work,
            select(User),
            PageQuery(cursor=cursor, limit=2),
            sort_column=sort_column,
            sort_order=SORT_ORDERS[sort_column.key],
            id_column=User.id,
            build_item=lambda user: user.display_name,
        )
    )


@pytest.mark.parametrize(
    ("sort_column", "expected_names"),
    [(User.created_at, ["Émile", "Zoë", "anna"]), (User.display_name, ["anna", "Émile", "Zoë"])],
)
def test_pages_hold_each_row_once_in_order(factory, sort_column, expected_names):
    for name in ["anna", "Zoë", "Émile"]:
        factory.create_customer(display_name=name)

    first_page = fetch_names(factory, sort_column)
    last_page = fetch_names(factory, sort_column, first_page.next_cursor)

    assert first_page.items + last_page.items == expected_names
    assert last_page.next_cursor is None


@pytest.mark.parametrize("cursor", ["not base64", "é", "WzFd"])
def test_malformed_cursor_is_refused(factory, cursor):
    with pytest.raises(InvalidCursorError):
        fetch_names(factory, User.created_at, cursor)
