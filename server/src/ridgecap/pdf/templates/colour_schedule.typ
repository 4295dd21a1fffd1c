#import "letterhead.typ": *
#import "line_table.typ": column-header, row-rule

// A ColourSchedule of paperwork/colour_schedule.py.
#let data = json(bytes(sys.inputs.data))
#let is-final = data.finalised_on != none

#show: letterhead.with(
  company: data.heading.letterhead,
  title: "Colour schedule",
  reference: "Job " + data.heading.job_number,
  badge: if is-final { status-pill("Final", tones.success) } else { status-pill("Not final", tones.danger) },
  watermark: if not is-final { "Not final" },
)

#summary-panel(
  ("Customer", strong-text(wrappable-text(data.heading.customer_name))),
  ("Site", wrappable-text(data.heading.site_address)),
  if is-final { ("Confirmed on", data.finalised_on) } else { ("As at", data.printed_on) },
)

#if not is-final {
  block(width: 100%, fill: tones.danger.fill, radius: 8pt, inset: 12pt, text(fill: tones.danger.text)[
    #strong-text[These choices are not final.] Do not order or install anything that is not marked Confirmed.
  ])
}

#let sample-box(row) = box(
  width: 76pt,
  height: 32pt,
  radius: 5pt,
  clip: true,
  stroke: 0.5pt + colours.border,
  fill: if row.hex != none { rgb(row.hex) },
  if row.photo != none { image(bytes(row.photo), width: 100%, height: 100%, fit: "cover", alt: row.option) },
)

#let row-cells(row) = (
  muted-text(wrappable-text(row.category, max-length: 16)),
  if row.hex != none or row.photo != none { sample-box(row) } else { v(32pt) },
  if row.option == none { muted-text[Not chosen yet] } else { strong-text(wrappable-text(row.option)) },
  if row.is_final { status-pill("Confirmed", tones.success) } else { status-pill("Not final", tones.danger) },
)

#v(6pt)

#if data.rows == () {
  muted-text[This job has no colours to choose.]
} else {
  set table.cell(breakable: false)
  table(
    columns: (130pt, auto, 1fr, auto),
    align: (left + horizon, left + horizon, left + horizon, right + horizon),
    inset: (x, y) => (x: 7pt, y: if y == 0 { 7.5pt } else { 4.5pt }),
    stroke: none,
    column-header(("Item", "Sample", "Selection", "Status")),
    ..for row in data.rows { (..row-cells(row), row-rule) },
  )
  text(size: 8.5pt, muted-text[Colours vary on screens and in print. Order by name, not by the sample.])
}
