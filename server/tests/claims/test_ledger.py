from dataclasses import asdict
from decimal import Decimal

import pytest
from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python

from ridgecap.claims.ledger import (
    Ledger,
    LedgerClaim,
    LedgerPayment,
    calculate_adjustment,
    calculate_balances,
    calculate_progress_claim,
    calculate_totals,
    split_price,
)
from tests.support.vectors import load_vectors

VECTORS = load_vectors("ledger")


def parametrize_vectors(group):
    return pytest.mark.parametrize("vector", VECTORS[group], ids=lambda vector: vector["name"])


def parse_claim(claim):
    contract_amount, amount = Decimal(claim["contractAmount"]), Decimal(claim["amount"])
    return LedgerClaim(claim["id"], claim["isVoid"], contract_amount, claim["variationIds"], amount)


def parse_ledger(vector):
    ledger = vector["ledger"]
    return Ledger(
        contract_price=Decimal(ledger["contractPrice"]),
        variation_totals={key: Decimal(total) for key, total in ledger["variationTotals"].items()},
        claims=[parse_claim(claim) for claim in ledger["claims"]],
        payments=[LedgerPayment(item["claimId"], Decimal(item["amount"])) for item in ledger["payments"]],
    )


def to_json(result):
    return {to_camel(name): to_jsonable_python(value) for name, value in asdict(result).items()}


@parametrize_vectors("splits")
def test_split_price(vector):
    amounts = split_price(Decimal(vector["price"]), [Decimal(percent) for percent in vector["percents"]])

    assert to_jsonable_python(amounts) == vector["expected"]


@parametrize_vectors("ledgers")
def test_totals(vector):
    assert to_json(calculate_totals(parse_ledger(vector))) == vector["totals"]


@parametrize_vectors("ledgers")
def test_balances(vector):
    assert to_jsonable_python(calculate_balances(parse_ledger(vector))) == vector["balances"]


@parametrize_vectors("ledgers")
def test_progress_claim(vector):
    contract_amount = Decimal(vector["nextClaim"]["contractAmount"])

    assert to_json(calculate_progress_claim(parse_ledger(vector), contract_amount)) == vector["nextClaim"]


@parametrize_vectors("ledgers")
def test_adjustment(vector):
    assert str(calculate_adjustment(parse_ledger(vector)).amount) == vector["adjustment"]
