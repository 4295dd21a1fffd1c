"""Create, migrate and seed the development databases. Running it again changes nothing."""

import asyncio

from dev.server.databases import create_database_if_missing, get_database_url, migrate_database
from dev.server.seed import seed_database
from dev.server.settings import DATA_DIRECTORY, create_dev_settings, get_broker_database_url
from dev.server.test_server import minimize_password_cost
from ridgecap.common.clock import get_system_time


def main() -> None:
    DATA_DIRECTORY.mkdir(exist_ok=True)
    create_database_if_missing(get_database_url())
    create_database_if_missing(get_broker_database_url())
    migrate_database(get_database_url())
    minimize_password_cost()
    asyncio.run(seed_database(create_dev_settings(), get_system_time()))


if __name__ == "__main__":
    main()
