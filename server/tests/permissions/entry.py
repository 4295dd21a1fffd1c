import re
from dataclasses import KW_ONLY, dataclass

from tests.permissions.table import Caller

# Put it in every text that a customer must not read.
STAFF_ONLY_TEXT = "STAFF-ONLY"

PLACEHOLDER_PATTERN = re.compile(r"\{([\w.\[\]]+)\}")


@dataclass(frozen=True)
class Entry:
    """A request that succeeds for each of `allowed_callers`.

    Its strings may hold `str.format` placeholders that name a record, such as `{job.id}`.
    """

    route: str
    allowed_callers: tuple[Caller, ...]
    _: KW_ONLY
    params: dict | None = None
    json: dict | None = None
    data: dict | None = None
    files: dict | None = None
    content: bytes | None = None
    # The answer to an id outside the caller's scope. A list filter answers an empty page instead.
    foreign_status: int = 404

    def __str__(self):
        return self.route

    @property
    def method(self):
        return self.route.split()[0]

    @property
    def path(self):
        return self.route.split()[1]

    @property
    def templates(self):
        return {"url": self.path, "params": self.params, "json": self.json, "data": self.data}


def list_placeholders(template):
    return list(dict.fromkeys(PLACEHOLDER_PATTERN.findall(repr(template))))


def list_references(template):
    """Return the placeholders that stand for an id or a file path."""
    return [name for name in list_placeholders(template) if name.endswith((".id", "_id", "path"))]


def fill_placeholders(template, values):
    if isinstance(template, dict):
        return {key: fill_placeholders(value, values) for key, value in template.items()}
    if isinstance(template, list):
        return [fill_placeholders(item, values) for item in template]
    if isinstance(template, str):
        return PLACEHOLDER_PATTERN.sub(lambda match: values[match[1]], template)
    return template
