from dev.processes import find_free_port
from plait.database import connect_database
from plait.models import metadata


def connect_unreachable_database():
    return connect_database(f"mysql+pymysql://root@127.0.0.1:{find_free_port()}/plait")


def delete_all_rows(database):
    with database.write_engine.begin() as connection:
        connection.exec_driver_sql("SET foreign_key_checks = 0")
        for table in metadata.tables.values():
            connection.execute(table.delete())
        connection.exec_driver_sql("SET foreign_key_checks = 1")
