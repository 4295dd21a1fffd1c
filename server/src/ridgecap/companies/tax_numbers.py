from stdnum.au import abn

from ridgecap.common.errors import RuleError


def check_tax_number(tax_number: str | None, country: str) -> None:
    if country == "AU" and tax_number and not abn.is_valid(tax_number):
        raise RuleError("invalid_abn", f"taxNumber={tax_number} is not a valid ABN", field="taxNumber")
