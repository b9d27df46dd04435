import sharp from 'sharp';
import { type Condition, formatContainerNo, type OrderSummary, type PhotoLabel } from '@/domain';

type Box = Pick<OrderSummary, 'containerNo' | 'containerType'>;

const PAINTS = ['#9c3526', '#1f5793', '#1e6b4c', '#c2611b', '#59636e', '#7a2350'];
const LETTERING = 'fill="#f4f1e8" font-family="sans-serif" font-weight="700" text-anchor="end"';

function repeat(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

function panel(x: number, y: number, width: number, height: number, paint: string): string {
  const area = `x="${x}" y="${y}" width="${width}" height="${height}"`;
  return `<rect ${area} fill="${paint}"/><rect ${area} fill="url(#ribs)"/>
    <rect ${area} fill="url(#grime)" stroke="${paint}" stroke-width="18"/>
    <rect ${area} fill="none" stroke="#0005" stroke-width="18"/>`;
}

function dent(x: number, y: number, scale: number): string {
  return `<g transform="translate(${x} ${y}) scale(${scale}) rotate(-14)">
    <ellipse rx="95" ry="52" fill="url(#hollow)"/>
    <path d="M-78 8l38-15 22 12 34-18 58 9" fill="none" stroke="#2a1408" stroke-width="7" stroke-linejoin="round"/>
    <path d="M-76 13l37-14 22 12 34-18 55 9" fill="none" stroke="#d9d4c8" stroke-width="2.5"/>
    <path d="M-38 2l-14 62M-14 12l-9 40M20-4l-19 80" stroke="#6b2f0c" stroke-opacity=".6" stroke-width="6" stroke-linecap="round"/></g>`;
}

function doors(box: Box, paint: string): string {
  const rods = repeat(4, (rod) => {
    const x = 400 + rod * 110 + (rod > 1 ? 70 : 0);
    return `<path d="M${x} 130v640M${x} 590h${rod % 2 ? -64 : 64}" stroke="#c9ccd0" stroke-width="9"/>`;
  });
  return `${panel(300, 120, 600, 660, paint)}<path d="M600 129v642" stroke="#111" stroke-width="8"/>${rods}
    <rect x="612" y="180" width="276" height="92" fill="${paint}"/>
    <text x="880" y="216" font-size="33" ${LETTERING}>${formatContainerNo(box.containerNo)}</text>
    <text x="880" y="258" font-size="30" ${LETTERING}>${box.containerType}</text>
    <rect x="738" y="590" width="12" height="44" rx="5" fill="#f2c200"/>`;
}

function side(box: Box, paint: string): string {
  return `${panel(70, 300, 1060, 450, paint)}
    <text x="1090" y="376" font-size="46" ${LETTERING}>${formatContainerNo(box.containerNo)}</text>
    <text x="1090" y="426" font-size="36" ${LETTERING}>${box.containerType}</text>`;
}

/** Draws a container standing in a yard, from the angle that the label names. */
export function drawContainer(
  box: Box,
  label: PhotoLabel,
  condition: Condition = 'good',
): Promise<Buffer> {
  const paint = PAINTS[Number(box.containerNo.slice(-3)) % PAINTS.length] ?? 'grey';
  const stacks = repeat(11, (n) =>
    panel(
      (n % 4) * 330 - 60,
      500 - Math.floor(n / 4) * 140,
      305,
      118,
      PAINTS[(n * 5) % 6] ?? paint,
    ),
  );
  const mud = repeat(
    9,
    (n) =>
      `<ellipse cx="${190 + n * 104}" cy="${690 - (n % 3) * 22}" rx="110" ry="56" fill="url(#hollow)"/>`,
  );
  const wear = { good: '', damaged: dent(430, 560, 1.1), dirty: mud }[condition];
  const views: Partial<Record<PhotoLabel, string>> = {
    doors: doors(box, paint),
    left: side(box, paint) + wear,
    damage: `<g transform="scale(4)">${panel(-20, -20, 340, 270, paint)}</g>${dent(600, 400, 4.5)}`,
  };

  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900"><defs>
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#6f9fd0"/><stop offset=".7" stop-color="#dbe4ea"/></linearGradient>
    <linearGradient id="grime" x2="0" y2="1"><stop stop-color="#fff" stop-opacity=".1"/><stop offset="1" stop-opacity=".3"/></linearGradient>
    <radialGradient id="hollow"><stop stop-color="#21130a" stop-opacity=".8"/><stop offset="1" stop-color="#21130a" stop-opacity="0"/></radialGradient>
    <pattern id="ribs" width="40" height="10" patternUnits="userSpaceOnUse"><rect width="9" height="10" fill="#0004"/><rect x="22" width="6" height="10" fill="#fff2"/></pattern>
    </defs><rect width="1200" height="900" fill="url(#sky)"/><g opacity=".38">${stacks}</g>
    <rect y="628" width="1200" height="272" fill="#55585c"/><path d="M0 850l1200-30" stroke="#d8b62c" stroke-width="12"/>
    ${views[label] ?? side(box, paint)}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
