#import "letterhead.typ": *

// A QuoteDocument of quotes/document.py.
#let data = json(bytes(sys.inputs.data))

#let badges = (
  draft: status-pill("Draft", tones.neutral),
  sent: none,
  accepted: status-pill("Accepted", tones.success),
  declined: status-pill("Declined", tones.danger),
  superseded: status-pill("Superseded", tones.neutral),
)

#show: letterhead.with(
  company: data.letterhead,
  title: "Quote",
  reference: data.reference + " · Version " + str(data.version),
  badge: badges.at(data.status),
  watermark: if data.status in ("draft", "superseded") { data.status },
)

#summary-panel(
  ("Prepared for", [#strong-text(wrappable-text(data.customer_name)) \ #wrappable-text(data.customer_email)]),
  ("Site", if data.site_address in (none, "") { muted-text[To be confirmed] } else { wrappable-text(data.site_address) }),
  ("Date", data.dates.map(date => [#muted-text(date.label) #date.value]).join(linebreak())),
)

#v(10pt)

#let figure-text(body) = text(number-width: "tabular", body)

#table(
  columns: (auto, 1fr, auto, 56pt, auto, auto),
  align: (left, left, right, left, right, right),
  inset: (x: 7pt, y: 9pt),
  stroke: (_, row) => (bottom: if row == 0 { 1pt + colours.foreground } else { 0.5pt + colours.border }),
  table.header(..("No.", "Description", "Qty", "Unit", "Unit price", "Amount").map(section-label)),
  ..for (index, item) in data.items.enumerate(start: 1) {
    (
      muted-text(figure-text(str(index))),
      wrappable-text(item.description),
      figure-text(item.qty),
      muted-text(wrappable-text(item.unit, max-length: 9)),
      figure-text(item.unit_price),
      figure-text(item.amount),
    )
  },
)

#let amount-row(label, amount) = pad(x: 7pt)[#label #h(1fr) #figure-text(amount)]

#let notes = {
  set text(size: 8.5pt, fill: colours.muted-text)
  par[All amounts are in #data.currency.]
  if data.has_rounding_difference {
    par[Line amounts are shown to two decimals. The subtotal adds the exact amounts and is rounded once.]
  }
  if data.status == "sent" {
    par[To accept or decline this quote, open Quotes in the Ridgecap app.]
  }
}

#let totals = {
  amount-row("Subtotal", data.subtotal)
  if data.discount != none {
    amount-row("Discount", sym.minus + data.discount)
  }
  block(fill: colours.primary, radius: 6pt, inset: (y: 11pt), {
    set text(size: 12pt, weight: "semibold", fill: white)
    amount-row("Total " + data.currency, data.total)
  })
  if data.included_tax != none {
    muted-text(amount-row(data.included_tax.label, data.included_tax.value))
  }
}

#block(breakable: false, above: 18pt, grid(columns: (1fr, 220pt), column-gutter: 40pt, notes, totals))
