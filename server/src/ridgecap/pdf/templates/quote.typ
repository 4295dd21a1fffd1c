#import "letterhead.typ": *
#import "line_table.typ": allowance-table, line-table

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

// An address that does not fit on one line breaks before its @.
#let email-text(address) = address.matches(regex("@?[^@]+")).map(part => box(wrappable-text(part.text))).join()

#summary-panel(
  columns: (1.2fr, 1fr),
  ("Prepared for", [#strong-text(wrappable-text(data.customer_name)) \ #email-text(data.customer_email)]),
  ("Site", if data.site_address in (none, "") { muted-text[To be confirmed] } else { wrappable-text(data.site_address) }),
  ("Date", data.dates.map(date => [#muted-text(date.label) #date.value]).join(linebreak())),
  // The totals follow the lines, which is often on a later page.
  ("Quoted price", text(size: 15pt, strong-text[#data.currency #data.total])),
)

#v(10pt)

#let notes = {
  set text(size: 8.5pt, fill: colours.muted-text)
  par[All amounts are in #data.currency.]
  if data.lines.allowances != () {
    par[The total includes the allowances that follow.]
  }
  if data.lines.has_rounding_difference {
    par[Line amounts are shown to two decimals. Each subtotal adds the exact amounts and is rounded once.]
  }
}

#let totals = {
  amount-row("Subtotal", data.subtotal)
  if data.discount != none {
    amount-row("Discount", data.discount)
  }
  total-banner("Total " + data.currency, data.total)
  for row in data.tax_rows {
    muted-text(amount-row(row.label, row.value))
  }
}

#line-table(data.lines, grid(columns: (1fr, 220pt), column-gutter: 40pt, notes, totals))

#if data.lines.allowances != () {
  heading[Allowances]
  block(sticky: true, muted-text[
    A prime cost is an allowance for a product that is still to be chosen. A provisional sum is an estimate
    for work that cannot be priced exactly yet. If the actual cost differs, the price is adjusted.
  ])
  allowance-table(data.lines.allowances)
}

#let scope-lists = (("Inclusions", data.inclusions), ("Exclusions", data.exclusions)).filter(
  ((_, entries)) => entries != (),
)

#let scope-list((title, entries)) = {
  heading(title)
  list(marker: text(fill: colours.primary)[•], spacing: 8pt, ..entries.map(wrappable-text))
}

#if scope-lists != () {
  block(above: 22pt, grid(columns: (1fr,) * scope-lists.len(), column-gutter: 24pt, ..scope-lists.map(scope-list)))
}

#if data.terms != () {
  heading[Terms]
  for paragraph in data.terms {
    par(wrappable-text(paragraph))
  }
}

#let signature-field(label) = stack(
  spacing: 6pt,
  v(30pt),
  line(length: 100%, stroke: 0.5pt + colours.muted-text),
  section-label(label),
)

#if data.acceptance != none {
  heading[Acceptance]
  block(width: 100%, fill: tones.success.fill, radius: 8pt, inset: 14pt, breakable: false, {
    text(fill: tones.success.text, wrappable-text(data.acceptance))
  })
} else if data.status == "sent" {
  heading[Acceptance]
  block(width: 100%, stroke: 0.75pt + colours.border, radius: 8pt, inset: 14pt, breakable: false, {
    par(muted-text[To accept, open Quotes in the Ridgecap app, or sign below and return this page.])
    par[I accept quote #data.reference, version #data.version, for #strong-text[#data.currency #data.total].]
    grid(columns: (2fr, 2fr, 1fr), column-gutter: 16pt, ..("Name", "Signature", "Date").map(signature-field))
  })
}
