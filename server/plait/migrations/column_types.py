"""Definitions that revisions share. Changing one would change the result of those revisions."""

from typing import Any

import sqlalchemy as sa
from sqlalchemy.dialects import mysql

ID = sa.String(36, collation="utf8mb4_bin")
TIMESTAMP = mysql.DATETIME(fsp=6)
TABLE_OPTIONS: dict[str, Any] = {
    "mysql_charset": "utf8mb4",
    "mysql_collate": "utf8mb4_unicode_520_ci",
}
