#import "letterhead.typ": *
#import "line_table.typ": cell-inset, column-header, row-rule

// An InvoiceDocument of claims/document.py.
#let data = json(bytes(sys.inputs.data))
#let is-void = data.void_notice != none

#show: letterhead.with(
  company: data.letterhead,
  title: data.title,
  reference: data.reference,
  badge: if is-void { status-pill("Void", tones.danger) },
  watermark: if is-void { "void" },
)

#if is-void {
  block(width: 100%, fill: tones.danger.fill, radius: 8pt, inset: 14pt, {
    text(fill: tones.danger.text, wrappable-text(data.void_notice))
  })
}

#summary-panel(
  ("Billed to", strong-text(wrappable-text(data.buyer_name))),
  ("Site", wrappable-text(data.site_address)),
  ("Date", data.dates.map(date => [#muted-text(date.label) #date.value]).join(linebreak())),
)

#v(10pt)

#table(
  columns: (1fr, auto),
  align: (left, right),
  inset: cell-inset,
  stroke: none,
  column-header(("Description", "Amount")),
  ..for line in data.lines {
    (
      [#strong-text(wrappable-text(line.title)) \ #muted-text(wrappable-text(line.description))],
      figure-text(line.amount),
      row-rule,
    )
  },
)

#let notes = {
  set text(size: 8.5pt, fill: colours.muted-text)
  par[All amounts are in #data.currency.]
  if data.replaced_references != () {
    par[Replaces #data.replaced_references.join(", "). Anything already paid counts towards this total.]
  }
}

#let totals = {
  total-banner("Total " + data.currency, data.total)
  for row in data.tax_rows {
    muted-text(amount-row(row.label, row.value))
  }
}

#block(above: 14pt, breakable: false, grid(columns: (1fr, 220pt), column-gutter: 40pt, notes, totals))

#let detail-panel(label, rows, note: "") = block(
  width: 100%,
  stroke: 0.75pt + colours.border,
  radius: 8pt,
  inset: 14pt,
  {
    section-label(label)
    grid(
      columns: (auto, 1fr),
      align: (left, right),
      column-gutter: 12pt,
      row-gutter: 9pt,
      ..for row in rows { (muted-text(row.label), figure-text(wrappable-text(row.value))) },
    )
    if note != "" {
      par(text(size: 8.5pt, wrappable-text(note)))
    }
  },
)

#block(above: 28pt, breakable: false, grid(
  columns: (1fr, 1fr),
  column-gutter: 16pt,
  ..if data.bank_rows != () and not is-void { (detail-panel("How to pay", data.bank_rows, note: data.payment_instructions),) },
  detail-panel("Your contract", data.contract_rows),
))
