// A dimensioned floor plan. Lengths are in metres.
#let data = json(bytes(sys.inputs.data))
#let metre = 29pt
#let alfresco-depth = if data.revision > 1 { 4.2 } else { 3.0 }

#set page(paper: "a4", flipped: true, margin: 20pt)
#set text(font: "Inter", size: 7pt, fill: rgb("#0F172A"))

#let place-at(x, y, body) = place(dx: 75pt + x * metre, dy: 75pt + y * metre, body)
#let format-length(length) = str(calc.round(length * 1000))

#let draw-room(name, x, y, width, depth, fill: white, stroke: 2.5pt) = place-at(x, y, rect(
  width: width * metre,
  height: depth * metre,
  fill: fill,
  stroke: stroke,
  align(center + horizon)[*#upper(name)* \ #format-length(width) × #format-length(depth)],
))

#let draw-window(x, y) = place-at(x, y - 0.08, rect(width: 1.6 * metre, height: 4.6pt, fill: white, stroke: 0.5pt))

#let draw-door(x, y) = place-at(x, y, {
  let size = 0.82 * metre
  place(line(length: size, stroke: 3.5pt + white))
  curve(stroke: 0.5pt, curve.line((0pt, size)), curve.quad((size, size), (size, 0pt)))
})

#let draw-dimension(x, length) = place-at(x, -1.2, rect(
  width: length * metre,
  stroke: (x: 0.4pt, bottom: 0.4pt),
  align(center, format-length(length)),
))

#let wet = rgb("#E0F2FE")
#draw-room("Alfresco", 18, 0, alfresco-depth, 4.6, fill: rgb("#F1F5F9"), stroke: (dash: "dashed"))
#draw-room("Main bedroom", 0, 0, 4.2, 4.6)
#draw-room("Ensuite", 4.2, 0, 2.4, 4.6, fill: wet)
#draw-room("Lounge", 6.6, 0, 4.2, 4.6)
#draw-room("Kitchen and living", 10.8, 0, 7.2, 6)
#draw-room("Entry", 0, 4.6, 10.8, 1.4)
#draw-room("Garage", 0, 6, 6, 5.8, fill: rgb("#F1F5F9"))
#draw-room("Laundry", 6, 6, 2.4, 4, fill: wet)
#draw-room("Bed 2", 8.4, 6, 3.4, 4)
#draw-room("Bath", 11.8, 6, 2.6, 4, fill: wet)
#draw-room("Bed 3", 14.4, 6, 3.6, 4)

#for x in (1.3, 4.6, 7.9, 12, 15.2) { draw-window(x, 0) }
#for x in (6.4, 9.3, 12.3, 15.4) { draw-window(x, 10) }
#for x in (4.8, 6.2, 8.6, 12, 14.6) { draw-door(x, 6) }
#for x in (3, 7) { draw-door(x, 4.6) }
#for (x, length) in ((0, 4.2), (4.2, 2.4), (6.6, 4.2), (10.8, 7.2), (18, alfresco-depth)) {
  draw-dimension(x, length)
}

#place(rect(width: 100%, height: 100%, stroke: 0.75pt))
#place(bottom, table(
  columns: (1fr, 1.6fr, 1fr, 1.2fr),
  inset: 10pt,
  stroke: 0.75pt,
  ..(
    ("Builder", data.company_name),
    ("New residence", data.address),
    ("Drawing", "Ground floor plan"),
    ("Revision " + str(data.revision), if data.revision > 1 [Alfresco extended] else [For construction]),
  ).map(((label, value)) => [#upper(label) \ #text(size: 11pt, weight: "semibold", value)]),
))
