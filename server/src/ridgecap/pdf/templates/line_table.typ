// Priced lines in sections, with their totals. `lines` is a LineTable of quotes/line_table.py.

#import "letterhead.typ": *

#let kind-labels = (prime_cost: "Prime cost", provisional_sum: "Provisional sum", credit: "Credit")
#let cell-inset = (x: 7pt, y: 7.5pt)
#let row-rule = table.hline(stroke: 0.5pt + colours.border)

#let column-header(labels) = table.header(
  ..labels.map(section-label),
  table.hline(stroke: 1pt + colours.foreground),
)

#let describe-row(row, description) = {
  wrappable-text(description)
  if row.kind in kind-labels {
    let label = text(size: 7.5pt, fill: tones.neutral.text, strong-text(kind-labels.at(row.kind)))
    [ #box(fill: tones.neutral.fill, radius: 6pt, inset: (x: 5pt), outset: (y: 3pt), label)]
  }
}

#let price-cells(row) = if row.kind == "standard" and row.unit_price == "0.00" {
  ([], muted-text[Included])
} else {
  (figure-text(row.unit_price), figure-text(row.amount))
}

#let row-cells(row, description, has-prices) = (
  muted-text(figure-text(str(row.number))),
  description,
  figure-text(row.qty),
  muted-text(wrappable-text(row.unit, max-length: 9)),
  ..if has-prices { price-cells(row) },
)

// An unbreakable row span, in a column of no width, keeps `summary` on the same page as the last row.
// A description can be taller than a page, so the span covers at most its last 300 characters.
#let closing-cells(row, summary, has-prices, column-count) = {
  let tail = row.description.match(regex("(^|\\s)[^\\n]{1,300}$|[^\\n]{1,200}$"))
  let description = describe-row(row, tail.text.trim())
  let span = table.cell(rowspan: 2, breakable: false, inset: 0pt)[]
  if tail.start == 0 {
    (..row-cells(row, description, has-prices), span)
  } else {
    let head = wrappable-text(row.description.slice(0, tail.start))
    (..row-cells(row, head, has-prices), []).map(table.cell.with(inset: (bottom: 0pt)))
    ([], description, table.cell(colspan: column-count - 2)[], span)
  }
  (row-rule, table.cell(colspan: column-count, inset: (x: 0pt, top: 18pt, bottom: 0pt), summary))
}

#let section-header(section, column-count) = table.header(
  level: 2,
  repeat: false,
  table.cell(colspan: column-count + 1, fill: colours.muted-fill, strong-text(grid(
    columns: (1fr, auto),
    column-gutter: 16pt,
    if section.name == "" [Other items] else { wrappable-text(section.name) },
    figure-text[#section.subtotal],
  ))),
)

#let line-table(lines, summary) = {
  if lines.sections == () {
    return summary
  }
  let column-count = if lines.has_prices { 6 } else { 4 }
  let labels = ("No.", "Description", "Qty", "Unit", "Unit price", "Amount").slice(0, column-count)
  let has-sections = lines.sections.any(section => section.name != "")
  let last-number = lines.sections.last().rows.last().number
  table(
    columns: (..(auto, 1fr, auto, 56pt, auto, auto).slice(0, column-count), 0pt),
    align: (left, left, right, left, right, right),
    inset: cell-inset,
    stroke: none,
    column-header((..labels, "")),
    ..for section in lines.sections {
      if has-sections { (section-header(section, column-count),) }
      for row in section.rows {
        if row.number == last-number {
          closing-cells(row, summary, lines.has_prices, column-count)
        } else {
          (..row-cells(row, describe-row(row, row.description), lines.has_prices), [], row-rule)
        }
      }
    },
  )
}

#let allowance-table(rows) = table(
  columns: (auto, 1fr, 150pt, auto),
  align: (left, left, right, right),
  inset: cell-inset,
  stroke: none,
  column-header(("No.", "Allowance", "Rate", "Amount")),
  ..for row in rows {
    (
      muted-text(figure-text(str(row.number))),
      describe-row(row, row.description),
      muted-text(figure-text[#row.qty #wrappable-text(row.unit) × #row.unit_price]),
      figure-text(row.amount),
      row-rule,
    )
  },
)
