"""The arithmetic of a job's money. `test-vectors/ledger.json` holds the app to the same results."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from ridgecap.common.money import round_money

ZERO = Decimal("0.00")


@dataclass(frozen=True)
class LedgerClaim:
    id: UUID
    is_void: bool
    # The part of the original contract price that the claim covers.
    contract_amount: Decimal
    variation_ids: Sequence[UUID]
    amount: Decimal


@dataclass(frozen=True)
class LedgerPayment:
    claim_id: UUID
    # Negative for a refund.
    amount: Decimal


@dataclass(frozen=True)
class Ledger:
    contract_price: Decimal
    # The totals of the approved variations, by id.
    variation_totals: Mapping[UUID, Decimal]
    # In order of issue, without drafts.
    claims: Sequence[LedgerClaim]
    payments: Sequence[LedgerPayment]

    @property
    def issued_claims(self) -> list[LedgerClaim]:
        return [claim for claim in self.claims if not claim.is_void]


@dataclass(frozen=True)
class ClaimAmounts:
    """`amount` = `contract_amount` + the variations + `brought_forward` - `carried_forward`."""

    contract_amount: Decimal
    variation_ids: list[UUID]
    brought_forward: Decimal
    carried_forward: Decimal
    amount: Decimal


@dataclass(frozen=True)
class LedgerTotals:
    contract_price: Decimal
    variation_total: Decimal
    current_price: Decimal
    billed: Decimal
    unbilled: Decimal
    paid: Decimal
    # Negative while the customer is in credit.
    owing: Decimal


def sum_amounts(amounts: Iterable[Decimal]) -> Decimal:
    return sum(amounts, ZERO)


def split_price(price: Decimal, percents: Sequence[Decimal]) -> list[Decimal]:
    """`percents` total 100, or are empty. The last amount takes the rounding remainder."""
    amounts: list[Decimal] = []
    for percent in percents[:-1]:
        # Rounding up several shares of a few cents could otherwise exceed `price`.
        amounts.append(min(round_money(price * percent / 100), price - sum_amounts(amounts)))
    return [*amounts, price - sum_amounts(amounts)] if percents else []


def sum_variations(ledger: Ledger, variation_ids: Iterable[UUID]) -> Decimal:
    return sum_amounts(ledger.variation_totals[variation_id] for variation_id in variation_ids)


def list_unbilled_variation_ids(ledger: Ledger) -> list[UUID]:
    billed_ids = {variation_id for claim in ledger.issued_claims for variation_id in claim.variation_ids}
    return [variation_id for variation_id in ledger.variation_totals if variation_id not in billed_ids]


def calculate_brought_forward(ledger: Ledger) -> Decimal:
    """Return what the issued claims cover less what they billed. It is derived, so a void corrects it."""
    return sum_amounts(
        claim.contract_amount + sum_variations(ledger, claim.variation_ids) - claim.amount
        for claim in ledger.issued_claims
    )


def calculate_adjustment(ledger: Ledger) -> ClaimAmounts:
    """Return the claim that bills everything except instalments. A negative amount is a credit note."""
    variation_ids = list_unbilled_variation_ids(ledger)
    brought_forward = calculate_brought_forward(ledger)
    amount = sum_variations(ledger, variation_ids) + brought_forward
    return ClaimAmounts(ZERO, variation_ids, brought_forward, carried_forward=ZERO, amount=amount)


def calculate_progress_claim(ledger: Ledger, contract_amount: Decimal) -> ClaimAmounts:
    """Return the next claim for an instalment of `contract_amount`. An excess credit is carried forward."""
    adjustment = calculate_adjustment(ledger)
    subtotal = contract_amount + adjustment.amount
    return ClaimAmounts(
        contract_amount,
        adjustment.variation_ids,
        adjustment.brought_forward,
        carried_forward=min(ZERO, subtotal),
        amount=max(ZERO, subtotal),
    )


def calculate_totals(ledger: Ledger) -> LedgerTotals:
    variation_total = sum_amounts(ledger.variation_totals.values())
    current_price = ledger.contract_price + variation_total
    billed = sum_amounts(claim.amount for claim in ledger.issued_claims)
    paid = sum_amounts(payment.amount for payment in ledger.payments)
    return LedgerTotals(
        contract_price=ledger.contract_price,
        variation_total=variation_total,
        current_price=current_price,
        billed=billed,
        unbilled=current_price - billed,
        paid=paid,
        owing=billed - paid,
    )


def calculate_balances(ledger: Ledger) -> dict[UUID, Decimal]:
    """Return what is left to pay on each claim.

    Overpayments, credit notes and the payments of void claims settle the oldest claims first.
    """
    remainders = {claim.id: ZERO if claim.is_void else claim.amount for claim in ledger.claims}
    for payment in ledger.payments:
        remainders[payment.claim_id] -= payment.amount
    credit = sum_amounts(-remainder for remainder in remainders.values() if remainder < 0)
    balances = {}
    for claim_id, remainder in remainders.items():
        unpaid_amount = max(ZERO, remainder)
        applied_credit = min(credit, unpaid_amount)
        credit -= applied_credit
        balances[claim_id] = unpaid_amount - applied_credit
    return balances
