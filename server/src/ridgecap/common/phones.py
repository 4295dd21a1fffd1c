from typing import Any

import phonenumbers

from ridgecap.common.errors import RuleError


def parse_phone(text: str, country: str) -> str | None:
    """Return `text` in E.164, or None if it is not one valid number that E.164 can hold in full."""
    # phonenumbers converts letters to keypad digits, which would turn a typing error into a valid number.
    if any(character.isalpha() for character in text):
        return None
    try:
        number = phonenumbers.parse(text, country)
    except phonenumbers.NumberParseException:
        return None
    if number.extension or not phonenumbers.is_valid_number(number):
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def normalize_phone(text: str | None, country: str) -> str | None:
    if not text:
        return None
    phone = parse_phone(text, country)
    if phone is None:
        raise RuleError("invalid_phone", f"phone is not a valid number for country={country}", field="phone")
    return phone


def normalize_phone_field(values: dict[str, Any], country: str) -> dict[str, Any]:
    if "phone" not in values:
        return values
    return values | {"phone": normalize_phone(values["phone"], country)}
