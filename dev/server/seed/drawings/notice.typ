// A one-page contract summary, permit or certificate.
#let data = json(bytes(sys.inputs.data))

#set page(paper: "a4", margin: 22mm, footer: text(size: 8pt)[A fictional document for the demo company.])
#set text(font: "Inter", size: 10.5pt)

#text(size: 24pt, weight: "semibold", data.title)
#line(length: 100%, stroke: 1.5pt)
#table(
  columns: (130pt, 1fr),
  inset: (x: 0pt, y: 11pt),
  stroke: (bottom: 0.5pt + gray),
  ..data.details.pairs().map(((label, value)) => (text(weight: "semibold", label), value)).flatten(),
)
#v(12pt)
#data.statement
