#import "letterhead.typ": *
#import "line_table.typ": cell-inset, column-header, row-rule

// A HandoverCertificate of paperwork/handover_certificate.py.
#let data = json(bytes(sys.inputs.data))

#show: letterhead.with(
  company: data.heading.letterhead,
  title: "Handover certificate",
  reference: "Job " + data.heading.job_number,
  badge: status-pill("Signed", tones.success),
)

#summary-panel(
  columns: (1fr, 1fr),
  ("Customer", strong-text(wrappable-text(data.heading.customer_name))),
  ("Home", wrappable-text(data.heading.site_address)),
  ("Handed over", data.handover_date),
  ("Maintenance ends", strong-text(data.maintenance_ends_on)),
)

#text(size: 8.5pt, muted-text[
  Maintenance requests can be raised in the Ridgecap app up to and including #data.maintenance_ends_on.
  Statutory warranties may run longer.
])

#signature-panel("Handover accepted and signed by", data.signer_name, data.signed_at, data.signature)

#let checklist-cells(item) = (
  {
    wrappable-text(item.text)
    if item.not_applicable_reason != none [ \ #muted-text(wrappable-text(item.not_applicable_reason))]
  },
  muted-text(if item.done_on != none { item.done_on }),
  strong-text(if item.not_applicable_reason == none {
    text(fill: tones.success.text)[Done]
  } else {
    muted-text[Not applicable]
  }),
)

#let defect-status(defect) = if not defect.is_fixed {
  text(fill: tones.danger.text)[To be fixed]
} else {
  text(fill: tones.success.text, if defect.was_outstanding [Fixed after handover] else [Fixed])
}

#let defect-cells(defect) = (
  muted-text(wrappable-text(defect.area, max-length: 14)),
  {
    wrappable-text(defect.description)
    if defect.is_recorded_after_signing [ \ #muted-text[Recorded after signing]]
  },
  strong-text(defect-status(defect)),
)

#let status-table(columns, labels, rows) = table(
  columns: columns,
  align: (left, left, right),
  inset: cell-inset,
  stroke: none,
  column-header(labels),
  ..for cells in rows { (..cells, row-rule) },
)

#if data.checklist != () [
  = Handover checklist
  #status-table((1fr, auto, auto), ("Item", "Checked", "Result"), data.checklist.map(checklist-cells))
]

= Defects
#if data.defects == () {
  muted-text[No defects were recorded.]
} else {
  status-table((100pt, 1fr, auto), ("Area", "Defect", "Status"), data.defects.map(defect-cells))
}
