import re

from sqlalchemy import ColumnElement, and_, true

from ridgecap.common.text import normalize_for_search
from ridgecap.leads.models import Lead

PHONE_QUERY_PATTERN = re.compile(r"[\d\s()+-]+")


def build_search_condition(query: str) -> ColumnElement[bool]:
    """Match leads that contain every word of `query`, or its digits as one part of a phone number."""
    words = normalize_for_search(query).split()
    has_words = and_(true(), *(Lead.search_text.contains(word, autoescape=True) for word in words))
    # A stored number has a country code in place of the leading 0 that people type.
    digits = re.sub(r"\D", "", query).removeprefix("0")
    if digits and PHONE_QUERY_PATTERN.fullmatch(query):
        return has_words | Lead.search_text.contains(digits)
    return has_words
