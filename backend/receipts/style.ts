/** Light, and legible in black and white: borders carry what backgrounds would, as printers drop those. */
export const RECEIPT_STYLE = `
@page { margin: 14mm }
* { box-sizing: border-box; margin: 0 }
body { max-width: 190mm; margin: auto; background: #fff; color: #141821; overflow-wrap: anywhere;
  font: 10pt/1.35 system-ui, sans-serif }
header, .headline { display: flex; justify-content: space-between; align-items: center; gap: 12pt }
header { padding-bottom: 6pt; border-bottom: 2pt solid #0066ff; font-size: 12pt }
h1 { margin: 10pt 0; font-size: 25pt; letter-spacing: 1pt }
h2, dt { color: #565b6b; font-size: 7.5pt; font-weight: 700; letter-spacing: .6pt; text-transform: uppercase }
h2 { margin: 11pt 0 4pt; break-after: avoid }
p { white-space: pre-wrap }
.condition { padding: 3pt 12pt; border: 1.5pt solid; border-radius: 20pt; font-size: 12pt; font-weight: 700 }
.good { color: #00704a } .dirty { color: #7a5c00 } .damaged { color: #b91c1c }
dl { display: grid; grid-template-columns: repeat(3, 1fr); gap: 7pt 12pt }
.unfolded { display: grid; grid-template: ". roof ." ". left ." "doors floor front" ". right ." / 1fr 3fr 1fr;
  gap: 2pt; break-inside: avoid }
.unfolded div { padding: 2pt 4pt; border: .75pt solid #9aa0b0; color: #565b6b; font-size: 8.5pt; text-align: center }
.unfolded b { margin: 0 4pt }
.unfolded .marked { border: 1.5pt solid; color: #b91c1c }
.photos { display: grid; grid-template-columns: repeat(3, 1fr); gap: 6pt }
.photos:has(figure:nth-child(4)) { grid-template-columns: repeat(5, 1fr) }
figure { font-size: 7.5pt; break-inside: avoid }
img { display: block; width: 100%; aspect-ratio: 4 / 3; margin-bottom: 2pt; border: .5pt solid #c9cdd8; object-fit: contain }
code { display: block; color: #565b6b; font-size: 6pt; line-height: 1.15 }
ol { padding-left: 14pt; font-size: 9pt }
footer { margin-top: 12pt; padding-top: 5pt; border-top: .5pt solid #c9cdd8; color: #565b6b; font-size: 7.5pt }
`;
