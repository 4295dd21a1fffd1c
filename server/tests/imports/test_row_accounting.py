from hypothesis import given, settings
from hypothesis import strategies as st

from tests.support.spreadsheets import list_outcomes, parse_report

HEADERS = {
    "leads": "Name,Phone,Email,Follow up,Status",
    "priceList": "Description,Price,Code,Section,Type",
    "quoteLines": "Description,Qty,Rate,Total,Unit",
    "colourOptions": "Name,Category,Hex,Upgrade price,Other",
}
CELLS = st.text("0123456789.,-+$()%#/@ eE²٣'aCR", max_size=8)


@settings(deadline=None, derandomize=True)
@given(kind=st.sampled_from(list(HEADERS)), rows=st.lists(st.lists(CELLS, max_size=6), max_size=20))
def test_every_row_is_reported_once(kind, rows):
    lines = [",".join(f'"{cell}"' for cell in ["Tap", *cells]) for cells in rows]

    report = parse_report(kind, "\n".join([HEADERS[kind], *lines]))

    assert [number for number, *_ in list_outcomes(report)] == list(range(2, len(rows) + 2))
