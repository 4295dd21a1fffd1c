"""Alembic environment. The URL is `DATABASE_URL`, unless the caller sets the `database_url` attribute."""

import importlib
import os
from pathlib import Path
from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import NullPool, create_engine

import ridgecap
from ridgecap.common.database import parse_database_url
from ridgecap.common.models import Base, PydanticJson


def import_models() -> None:
    for path in sorted(Path(ridgecap.__file__).parent.glob("*/models.py")):
        importlib.import_module(f"ridgecap.{path.parent.name}.models")


def render_item(kind: str, item: object, autogen_context: AutogenContext) -> str | Literal[False]:
    """Render PydanticJson as JSONB, so that no migration imports application code."""
    if kind == "type" and isinstance(item, PydanticJson):
        autogen_context.imports.add("from sqlalchemy.dialects import postgresql")
        return "postgresql.JSONB()"
    return False


def run_migrations() -> None:
    database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
    with create_engine(parse_database_url(database_url), poolclass=NullPool).connect() as connection:
        context.configure(connection=connection, target_metadata=Base.metadata, render_item=render_item)
        with context.begin_transaction():
            context.run_migrations()


import_models()
run_migrations()
