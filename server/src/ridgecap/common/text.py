import re
import unicodedata

COMBINING_MARKS = re.compile("[\u0300-\u036f]")
# These have no Unicode decomposition.
ASCII_EQUIVALENTS = str.maketrans(
    "đłø\N{LATIN SMALL LETTER DOTLESS I}\N{RIGHT SINGLE QUOTATION MARK}", "dloi'"
)


def normalize_for_search(text: str) -> str:
    """Fold case, accents and whitespace, so that "nguyen" matches "Nguyễn"."""
    unaccented_text = COMBINING_MARKS.sub("", unicodedata.normalize("NFD", text))
    return " ".join(unaccented_text.lower().translate(ASCII_EQUIVALENTS).split())
