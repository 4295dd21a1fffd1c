"""Create and migrate the development databases. Running it again changes nothing."""

from dev.server.databases import create_database_if_missing, get_database_url, migrate_database
from dev.server.settings import DATA_DIRECTORY, get_broker_database_url


def main() -> None:
    DATA_DIRECTORY.mkdir(exist_ok=True)
    create_database_if_missing(get_database_url())
    create_database_if_missing(get_broker_database_url())
    migrate_database(get_database_url())


if __name__ == "__main__":
    main()
