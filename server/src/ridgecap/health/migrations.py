from functools import cache
from pathlib import Path

from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Connection

MIGRATIONS_DIRECTORY = Path(__file__).parents[3] / "migrations"


@cache
def list_outdated_revisions() -> set[str]:
    scripts = ScriptDirectory(MIGRATIONS_DIRECTORY).walk_revisions()
    return {script.revision for script in scripts if not script.is_head}


def is_migrated(connection: Connection) -> bool:
    """An unknown revision is a newer release's, and this release keeps serving until it is replaced."""
    revision = MigrationContext.configure(connection).get_current_revision()
    return revision is not None and revision not in list_outdated_revisions()
