import re
from inspect import signature

from tests.permissions.discovery import BUILDERS
from tests.permissions.entry import fill_placeholders, list_placeholders
from tests.permissions.table import STAFF, Caller

# The records that two customers of one company have in common.
COMPANY_RECORD_NAMES = ("company", *STAFF)


def get_record_name(placeholder):
    return re.match(r"\w+", placeholder)[0]


class Scenario:
    """The records of one company and one of its customers. Each is created on first use."""

    def __init__(self, factory, company_scenario=None, fixed_records=None):
        """With `company_scenario`, this is another customer of that scenario's company.

        `fixed_records` holds existing records by name, which replace the results of their builders.
        """
        self.fixed_records = fixed_records or {}
        self.factory = factory
        self.company_scenario = company_scenario
        self.records = {}

    async def get_record(self, name, caller=Caller.ADMIN):
        if name == "factory":
            return self.factory
        if name == "resources":
            return self.factory.resources
        if name == "caller":
            return await self.get_record(caller)
        if name in self.fixed_records:
            return self.fixed_records[name]
        if self.company_scenario and name in COMPANY_RECORD_NAMES:
            return await self.company_scenario.get_record(name)
        builder = BUILDERS[name]
        arguments = [await self.get_record(parameter, caller) for parameter in signature(builder).parameters]
        # The arguments are part of the key, so a record that depends on `caller` exists once for each.
        key = (name, *map(id, arguments))
        if key not in self.records:
            self.records[key] = await builder(*arguments)
        return self.records[key]

    async def create_all_records(self):
        for name in BUILDERS:
            await self.get_record(name)
        return self

    async def resolve_placeholders(self, placeholders, caller):
        values = {}
        for placeholder in placeholders:
            name = get_record_name(placeholder)
            values[placeholder] = f"{{{placeholder}}}".format_map({name: await self.get_record(name, caller)})
        return values

    async def build_request(self, entry, caller, overrides=None):
        """Return the arguments of `httpx.request`. `overrides` replaces the values of placeholders."""
        # A refused caller may be no member, so it sends the request of an allowed one.
        owner = caller if caller in entry.allowed_callers else entry.allowed_callers[0]
        values = await self.resolve_placeholders(list_placeholders(entry.templates), owner)
        request = fill_placeholders(entry.templates, values | (overrides or {}))
        headers = {}
        if caller is not Caller.ANONYMOUS:
            headers["Authorization"] = f"Bearer {await self.get_record('access_token', caller)}"
        return request | {
            "method": entry.method,
            "files": entry.files,
            "content": entry.content,
            "headers": headers,
        }

    def collect_identifiers(self):
        """Return the id and e-mail of every record that this scenario has created."""
        values = (getattr(record, name, None) for record in self.records.values() for name in ("id", "email"))
        return {str(value) for value in values if value}
