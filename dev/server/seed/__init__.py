"""Builds the demo company, Banksia Homes, by replaying the history in `data/` through the API."""

from dev.server.seed.runner import seed_database

__all__ = ["seed_database"]
