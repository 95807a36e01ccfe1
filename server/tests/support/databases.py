from plait.models import metadata


def delete_all_rows(database):
    with database.write_engine.begin() as connection:
        connection.exec_driver_sql("SET foreign_key_checks = 0")
        for table in metadata.tables.values():
            connection.execute(table.delete())
        connection.exec_driver_sql("SET foreign_key_checks = 1")
