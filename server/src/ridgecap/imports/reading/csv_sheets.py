import csv
import io
import math
import re
from collections.abc import Iterator
from functools import partial
from itertools import count

from charset_normalizer import from_bytes

from ridgecap.imports.reading.sheet import Cell, FileError, Sheet, SheetRow, clean_text

DELIMITERS = ",;\t|"
# Excel's own encodings, in order of preference. With more candidates, Windows-1252 text is often misread.
ENCODINGS = ["utf_8", "utf_16", "cp1252"]
MAX_LINE_COUNT = 200_000
MAX_UNCERTAIN_WORD_COUNT = 12
WORD = re.compile(r'[^\r\n ",;\t|]{1,40}')
DELIMITER_DECLARATION = re.compile(r'"?sep=([,;\t|])"?[,;\t]*(\r\n|\r|\n)', re.IGNORECASE)
# Binary data, or text that starts as PDF, RTF, JSON, XML or HTML does.
OTHER_FORMAT = re.compile(r"[\x00-\x08].?[\x00-\x08]|\A\s*(%PDF|\{|\[\s*[{\[]|<[?!a-z])", re.IGNORECASE)
# Exports write ="0412" or '0412, so that a spreadsheet keeps the value as text.
TEXT_GUARD = re.compile(r"""="(.*)"|'([-+=@\d].*)""", re.DOTALL)


def list_csv_sheets(content: bytes) -> list[Sheet]:
    """Return one reading of the file for each possible delimiter, the most frequent delimiter first."""
    # The library's own ranking and threshold can prefer Windows-1252 for valid UTF-8, such as "€90".
    matches = from_bytes(content, cp_isolation=ENCODINGS, threshold=math.inf, preemptive_behaviour=False)
    match = min(matches, key=lambda match: ENCODINGS.index(match.encoding), default=None)
    text = str(match).removeprefix("\ufeff")
    if match is None or OTHER_FORMAT.search(text[:1000]):
        raise FileError("import_not_spreadsheet", f"the file is neither XLSX nor CSV in one of {ENCODINGS}")
    if max(text.count("\n"), text.count("\r")) > MAX_LINE_COUNT:
        raise FileError("import_too_many_rows", f"the file has more than {MAX_LINE_COUNT} lines")
    if declaration := DELIMITER_DECLARATION.match(text):
        text, delimiters = text[declaration.end() :], [declaration[1]]
    else:
        delimiters = sorted(DELIMITERS, key=text.count, reverse=True)
    # Excel's MS-DOS and Macintosh encodings also decode as Windows-1252, to other characters.
    words = list_non_ascii_words(text) if match.encoding == "cp1252" else []
    return [Sheet(None, partial(iterate_rows, text, delimiter), words) for delimiter in delimiters]


def list_non_ascii_words(text: str) -> list[str]:
    """Return the first word that has each distinct non-ASCII character."""
    words = []
    seen_characters = set(map(chr, range(128)))
    for word in WORD.findall(text):
        if not seen_characters.issuperset(word):
            seen_characters.update(word)
            words.append(word)
    return words[:MAX_UNCERTAIN_WORD_COUNT]


def iterate_rows(text: str, delimiter: str) -> Iterator[SheetRow]:
    stream = io.StringIO(text, newline="")
    # Without `strict`, an unclosed quote would merge the rows after it into one cell.
    reader = csv.reader(stream, delimiter=delimiter, skipinitialspace=True, strict=True)
    for number in count(1):
        row_offset = stream.tell()
        try:
            cells = [convert_cell(cell) for cell in next(reader)]
        except StopIteration:
            return
        except csv.Error:
            stream.seek(row_offset)
            yield SheetRow(number, [clean_text(stream.readline())], has_unbalanced_quotes=True)
        else:
            if any(cells):
                yield SheetRow(number, cells)


def convert_cell(raw_text: str) -> Cell:
    if not raw_text:
        return ""
    text = clean_text(raw_text)
    guard = TEXT_GUARD.fullmatch(text)
    return guard[1] or guard[2] or "" if guard else text
