import re

from ridgecap.common.text import normalize_for_search

PHONE_QUERY_PATTERN = re.compile(r"[\d\s()+-]+")


def build_like_pattern(text: str) -> str:
    escaped_text = re.sub(r"[\\%_]", r"\\\g<0>", text)
    return f"%{escaped_text}%"


def list_word_patterns(search: str) -> list[str]:
    return [build_like_pattern(word) for word in normalize_for_search(search).split()]


def find_phone_pattern(search: str) -> str | None:
    # A stored number has a country code in place of the leading 0 that people type.
    digits = re.sub(r"\D", "", search).removeprefix("0")
    return build_like_pattern(digits) if digits and PHONE_QUERY_PATTERN.fullmatch(search) else None
