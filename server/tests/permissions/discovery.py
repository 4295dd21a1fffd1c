"""Loads every module in `entries/`. A module may define:

- `ENTRIES`: an `Entry` for each route of its subject.
- `HIDDEN_FROM_CUSTOMER`: routes to staff-only records of the customer's own quote or job.
- `create_<name>` coroutines, which create the record that `{<name>}` stands for in any module. Like
  a fixture, each takes `factory`, `resources`, `caller` and other records by parameter name. All of
  them run in one company, so none may change the state of another's record.
"""

from importlib import import_module
from inspect import getmembers, iscoroutinefunction
from pathlib import Path

MODULES = [
    import_module(f"tests.permissions.entries.{path.stem}")
    for path in sorted((Path(__file__).parent / "entries").glob("*.py"))
]


def collect_builders():
    builders = {}
    for module in MODULES:
        for function_name, function in getmembers(module, iscoroutinefunction):
            if function_name.startswith("create_") and function.__module__ == module.__name__:
                name = function_name.removeprefix("create_")
                assert name not in builders, f"{function_name} is defined in two modules"
                builders[name] = function
    return builders


BUILDERS = collect_builders()
ENTRIES = [entry for module in MODULES for entry in getattr(module, "ENTRIES", [])]
HIDDEN_FROM_CUSTOMER = [route for module in MODULES for route in getattr(module, "HIDDEN_FROM_CUSTOMER", [])]
