import json

from dev.server.databases import PROJECT_DIRECTORY


def load_vectors(name):
    """Read test cases that the app's suite reads too."""
    return json.loads((PROJECT_DIRECTORY / "test-vectors" / f"{name}.json").read_text(encoding="utf-8"))
