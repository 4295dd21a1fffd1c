// The page, masthead and building blocks that every document shares.

#let colours = (
  foreground: rgb("#0F172A"),
  muted-text: rgb("#5B6B82"),
  muted-fill: rgb("#F1F5F9"),
  border: rgb("#E2E8F0"),
  primary: rgb("#2563EB"),
)

#let tones = (
  neutral: (fill: rgb("#E2E8F0"), text: rgb("#1E293B")),
  success: (fill: rgb("#DCFCE7"), text: rgb("#166534")),
  danger: (fill: rgb("#FEE2E2"), text: rgb("#991B1B")),
)

#let muted-text(body) = text(fill: colours.muted-text, body)

#let strong-text(body) = text(weight: "semibold", body)

#let figure-text(body) = text(number-width: "tabular", body)

#let section-label(body) = text(size: 7.5pt, tracking: 0.3pt, strong-text(muted-text(upper(body))))

#let status-pill(label, tone) = box(
  fill: tone.fill,
  radius: 8pt,
  inset: (x: 8pt, y: 5pt),
  text(size: 8.5pt, fill: tone.text, strong-text(label)),
)

// Typst never breaks inside a word, so a long URL or product code would overrun its column.
// This splits each word longer than `max-length` into boxes. A zero-width space would alter copied text.
#let wrappable-text(value, max-length: 24) = {
  // Compiling the regex for every value would double the time of a long document.
  if value.split().all(word => word.len() <= max-length) {
    return value
  }
  show regex("[!-~\\p{Latin}\\p{Greek}\\p{Cyrillic}]{" + str(max-length + 1) + ",}"): word => {
    word.text.clusters().chunks(6).map(chunk => box(chunk.join())).join()
  }
  value
}

#let amount-row(label, amount) = pad(x: 7pt)[#label #h(1fr) #figure-text(amount)]

#let total-banner(label, amount) = block(fill: colours.primary, radius: 6pt, inset: (y: 11pt), {
  set text(size: 12pt, weight: "semibold", fill: white)
  amount-row(label, amount)
})

// A logo is 44 points high and at most 160 wide. Only a narrow one leaves room for the name beside it.
#let company-brand(company) = context {
  let name = text(size: 18pt, strong-text(wrappable-text(company.company_name, max-length: 16)))
  if company.logo == none {
    return name
  }
  let logo-image = image.with(bytes(company.logo), alt: "Logo")
  let logo-width = measure(logo-image(height: 44pt)).width
  let logo = logo-image(width: calc.min(logo-width, 160pt))
  if logo-width <= 66pt {
    grid(columns: 2, column-gutter: 12pt, align: horizon, logo, name)
  } else {
    stack(spacing: 14pt, logo, name)
  }
}

#let page-footer(company, title) = context {
  set text(size: 7.5pt, fill: colours.muted-text)
  grid(
    columns: (1fr, auto),
    column-gutter: 24pt,
    [#wrappable-text(company.company_name) · #title],
    [Page #counter(page).display() of #counter(page).final().first()],
  )
}

// `company` is a Letterhead of letterhead.py. `title` is the kind of document and `reference` identifies it.
#let letterhead(company: none, title: none, reference: none, badge: none, watermark: none, body) = {
  let full-title = title + " " + reference
  set document(title: full-title, author: company.company_name)
  set text(
    font: ("Inter", "Noto Sans SC", "Noto Sans KR", "Noto Sans Arabic", "Noto Sans Devanagari", "Noto Emoji"),
    size: 9.5pt,
    fill: colours.foreground,
    // Inter's contextual alternates would redraw "2400x1200" and "->".
    features: (calt: 0),
  )
  set par(leading: 0.7em)
  show heading: set text(size: 12pt, weight: "semibold")
  show heading: set block(above: 22pt, below: 12pt)
  set page(
    paper: "a4",
    margin: (x: 18mm, top: 20mm, bottom: 24mm),
    footer: page-footer(company, full-title),
    background: place(top, rect(width: 100%, height: 6pt, fill: colours.primary)),
    // In the background, tinted panels and rows would hide parts of it.
    foreground: if watermark != none {
      let fill = colours.foreground.transparentize(94%)
      rotate(-35deg, text(size: 76pt, fill: fill, strong-text(upper(watermark))))
    },
  )

  grid(
    columns: (1fr, auto),
    column-gutter: 32pt,
    row-gutter: 12pt,
    align: (left, right),
    grid.cell(align: left + horizon, company-brand(company)),
    grid.cell(align: right + horizon, text(size: 24pt, fill: colours.primary, strong-text(title))),

    muted-text(company.detail_lines.map(wrappable-text).join(linebreak())),
    stack(spacing: 10pt, text(size: 11pt, strong-text(reference)), badge),
  )
  v(14pt)
  body
}

// A tinted panel. Each positional argument is a (label, body) pair. `columns` defaults to one row of equal widths.
#let summary-panel(columns: none, ..sections) = block(
  fill: colours.muted-fill,
  radius: 8pt,
  inset: 14pt,
  grid(
    columns: if columns == none { (1fr,) * sections.pos().len() } else { columns },
    gutter: 16pt,
    ..sections.pos().map(((label, body)) => stack(spacing: 9pt, section-label(label), body)),
  ),
)

// `statement` precedes the signer's name.
#let signature-panel(statement, signer-name, signed-at, signature) = block(
  width: 100%,
  breakable: false,
  stroke: 0.75pt + colours.border,
  radius: 8pt,
  inset: (x: 14pt, y: 8pt),
  grid(
    columns: (1fr, 160pt),
    column-gutter: 24pt,
    align: horizon,
    [
      #statement #strong-text(wrappable-text(signer-name)) \
      #muted-text[in the Ridgecap app on #signed-at.]
    ],
    if signature != none {
      image(bytes(signature), width: 100%, height: 64pt, fit: "contain", alt: "Signature")
    },
  ),
)
