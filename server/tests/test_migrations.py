from io import StringIO

from alembic import command

from dev.server.databases import create_alembic_config


def test_migrations_match_models(database_url):
    config = create_alembic_config(database_url)
    config.stdout = StringIO()

    command.check(config)

    assert config.stdout.getvalue() == "No new upgrade operations detected.\n"
