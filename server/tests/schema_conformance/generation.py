"""Generating requests from the OpenAPI document."""

import os

import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from schemathesis import GenerationMode

from tests.permissions.entry import list_placeholders
from tests.permissions.operations import DOCUMENT, PATH_TEMPLATES, normalize_route

SEED = int(os.environ.get("SCHEMA_SEED", "1"))
EXAMPLE_COUNT = int(os.environ.get("SCHEMA_EXAMPLE_COUNT", "8"))

SCHEMA = schemathesis.openapi.from_dict(DOCUMENT)


def draw_examples(strategy):
    """Return a list, so that requests and their random record ids have no effect on generation."""
    examples = []

    @seed(SEED)
    @settings(
        max_examples=EXAMPLE_COUNT,
        phases=[Phase.generate],
        database=None,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(strategy)
    def collect_example(example):
        examples.append(example)

    collect_example()
    return examples


def get_operation(entry):
    return SCHEMA[PATH_TEMPLATES[normalize_route(entry.path)]][entry.method]


def build_fixed_values(operation):
    """The sender replaces these values. Fixing them leaves every example to the query and body."""
    return {
        "path_parameters": dict.fromkeys(list_placeholders(operation.path), "unused"),
        "headers": dict.fromkeys(["Authorization", "Idempotency-Key"], "unused"),
    }


def build_empty_case(entry):
    operation = get_operation(entry)
    return operation.Case(**build_fixed_values(operation))


def has_input(entry):
    operation = get_operation(entry)
    return bool(operation.query or operation.body)


def generate_cases(entry):
    """Return cases whose query and body match the schema, then cases that violate it."""
    operation = get_operation(entry)
    return [
        case
        for mode in (GenerationMode.POSITIVE, GenerationMode.NEGATIVE)
        for case in draw_examples(operation.as_strategy(mode, **build_fixed_values(operation)))
    ]


def insert_real_values(generated, template, real):
    """Return `generated`, with the string of `real` wherever `template` has a placeholder."""
    if not list_placeholders(template) or not isinstance(generated, type(template)):
        return generated
    if isinstance(generated, dict):
        return {
            key: insert_real_values(value, template.get(key), real.get(key))
            for key, value in generated.items()
        }
    if isinstance(generated, list):
        return [insert_real_values(item, template[0], real[0]) for item in generated]
    return real
