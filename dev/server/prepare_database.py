"""Creates the database that DATABASE_URL names, if it is missing, and migrates it.

Run it from server/, in the server's virtual environment.
"""

import os
import subprocess
import sys

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict


def prepare_database(database_url: str) -> None:
    database_name = conninfo_to_dict(database_url)["dbname"]
    with psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=5
    ) as connection:
        # Parallel test workers run this script at the same time.
        connection.execute("SELECT pg_advisory_lock(hashtext(%s))", [database_name])
        cursor = connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [database_name])
        if cursor.fetchone() is None:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(database_name)))
        subprocess.run(
            [sys.executable, "manage.py", "migrate"],
            env={**os.environ, "DATABASE_TIMEOUT_MS": "60000"},
            check=True,
        )


if __name__ == "__main__":
    try:
        prepare_database(os.environ["DATABASE_URL"])
    except psycopg.Error as error:
        sys.exit(str(error))
