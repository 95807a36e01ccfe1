from sqlalchemy import BigInteger, ColumnElement, SQLColumnExpression, cast, func


def build_integer_sum(column: SQLColumnExpression[int]) -> ColumnElement[int]:
    """Return SUM(`column`) as an integer. Plain SUM gives a DECIMAL, or NULL for no rows."""
    return cast(func.coalesce(func.sum(column), 0), BigInteger)
