"""Classifies the errors of the database driver."""

from pymysql.constants import CR, ER
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

# PyMySQL has no constants for ER_CANT_EXECUTE_IN_READ_ONLY_TRANSACTION and ER_READ_ONLY_MODE.
_READ_ONLY_ERROR_NUMBERS = (ER.OPTION_PREVENTS_STATEMENT, 1792, 1836)
_TRANSIENT_ERROR_NUMBERS = (
    *_READ_ONLY_ERROR_NUMBERS,
    ER.LOCK_DEADLOCK,
    ER.LOCK_WAIT_TIMEOUT,
    ER.CON_COUNT_ERROR,
    ER.SERVER_SHUTDOWN,
    ER.QUERY_INTERRUPTED,
    CR.CR_CONN_HOST_ERROR,
    CR.CR_SERVER_GONE_ERROR,
    CR.CR_SERVER_LOST,
)


def get_error_number(error: DBAPIError) -> object:
    """Return the MySQL error number of `error`, or None when the driver gave none."""
    return error.orig.args[0] if error.orig and error.orig.args else None


def is_transient_error(error: Exception) -> bool:
    """Return whether `error` reports a busy, read-only or unreachable database."""
    if isinstance(error, DBAPIError):
        return error.connection_invalidated or get_error_number(error) in _TRANSIENT_ERROR_NUMBERS
    return isinstance(error, PoolTimeoutError)
