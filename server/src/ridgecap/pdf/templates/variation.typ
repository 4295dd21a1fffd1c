#import "letterhead.typ": *
#import "line_table.typ": line-table

// A VariationDocument of variations/document.py.
#let data = json(bytes(sys.inputs.data))

#show: letterhead.with(
  company: data.letterhead,
  title: "Variation",
  reference: data.reference,
  badge: status-pill("Approved", tones.success),
)

#summary-panel(
  ("Customer", strong-text(wrappable-text(data.customer_name))),
  ("Site", wrappable-text(data.site_address)),
  ("Contract", [Quote #data.quote_reference]),
)

= Reason for the change
#for paragraph in data.reason {
  par(wrappable-text(paragraph))
}

#v(10pt)

#let notes = text(size: 8.5pt, fill: colours.muted-text, {
  par[All amounts are in #data.currency.]
  if data.lines.has_rounding_difference {
    par[The total adds the exact line amounts and is rounded once.]
  }
})

#let totals = {
  total-banner("Total " + data.currency, data.total)
  data.tax_rows.map(row => muted-text(amount-row(row.label, row.value))).join()
}

#line-table(data.lines, grid(columns: (1fr, 220pt), column-gutter: 40pt, notes, totals))

#block(breakable: false, above: 22pt, {
  summary-panel(
    ("Contract price before", figure-text[#data.currency #data.price_before]),
    ("Contract price after", strong-text(figure-text[#data.currency #data.price_after])),
    ("Extra working days", if data.extra_working_days == 0 [None] else [#data.extra_working_days]),
  )
  signature-panel("Approved and signed by", data.signer_name, data.signed_at, data.signature)
})
