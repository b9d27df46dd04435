import { html, raw } from 'hono/html';
import {
  CONDITION_NAMES,
  CONTAINER_FACES,
  type Correction,
  DAMAGE_NAMES,
  type DamageMark,
  describeCorrection,
  FACE_NAMES,
  FACT_NAMES,
  formatContainerNo,
  formatYardTime,
  type Instant,
  type Milestone,
  type Order,
  type Photo,
  PHOTO_LABEL_NAMES,
  PHOTO_SOURCE_NAMES,
  serviceName,
  type Yard,
} from '@/domain';
import { RECEIPT_STYLE } from './style';

type Markup = ReturnType<typeof html>;

export interface Receipt {
  yard: Yard;
  order: Order;
  gateIn: Milestone;
  /** JPEG thumbnails, one for each of the record's photos. */
  thumbnails: Buffer[];
  issuedAt: Instant;
}

function fact(name: string, value: string | null): Markup {
  return html`<div>
    <dt>${name}</dt>
    <dd><bdi>${value || '—'}</bdi></dd>
  </div>`;
}

function markText({ kind, photoIndex }: DamageMark): string {
  return DAMAGE_NAMES[kind] + (photoIndex === null ? '' : ` (photo ${photoIndex + 1})`);
}

function drawing(marks: DamageMark[]): Markup {
  const faces = CONTAINER_FACES.map((face) => {
    const found = marks
      .filter((mark) => mark.face === face)
      .map(markText)
      .join(', ');
    return html`<div class="${found && 'marked'}" style="grid-area: ${face}">
      <b>${FACE_NAMES[face]}</b>${found}
    </div>`;
  });
  return html`<h2>Damage marks</h2>
    <div class="unfolded">${faces}</div>`;
}

function figure({ label, source, sha256 }: Photo, index: number, thumbnail?: Buffer): Markup {
  const caption = [
    index + 1,
    label && PHOTO_LABEL_NAMES[label],
    source && PHOTO_SOURCE_NAMES[source],
  ];
  return html`<figure>
    <img alt="Photo ${index + 1}" src="data:image/jpeg;base64,${thumbnail?.toString('base64')}" />
    <figcaption>${caption.filter(Boolean).join(' · ')}<code>${sha256}</code></figcaption>
  </figure>`;
}

function correctionEntry(correction: Correction, time: (instant: Instant) => string): Markup {
  const changes = describeCorrection(correction, time).map(
    ({ name, before, after }) =>
      html`<br />${name}: <del><bdi>${before}</bdi></del> → <bdi>${after}</bdi>`,
  );
  return html`<li>
    <b><bdi>${correction.byName}</bdi>, ${time(correction.at)}.</b>
    <bdi>${correction.reason}</bdi>${changes}
  </li>`;
}

/** One page that needs nothing else, so that any device can print it with its own fonts. */
export function receiptPage({ yard, order, gateIn, thumbnails, issuedAt }: Receipt): Markup {
  const time = (instant: Instant): string => formatYardTime(instant, yard.timeZone);
  const { condition, marks, photos, corrections, description } = gateIn;
  const correctionList = html`<h2>Corrections</h2>
    <ol>
      ${corrections.map((correction) => correctionEntry(correction, time))}
    </ol>`;

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Gate-in receipt ${order.reference}</title>
        ${raw(`<style>${RECEIPT_STYLE}</style>`)}
      </head>
      <body>
        <header><b>${yard.companyName}</b><span>Gate-in receipt · ${order.reference}</span></header>
        <div class="headline">
          <h1>${formatContainerNo(order.containerNo)}</h1>
          <span class="condition ${condition}">${condition && CONDITION_NAMES[condition]}</span>
        </div>
        <dl>
          ${[
            fact('Customer', order.customerName),
            fact('Container type', order.containerType),
            fact('Operation', serviceName(order)),
            fact('Gate-in time', time(gateIn.occurredAt)),
            fact('Received by the server', time(gateIn.receivedAt)),
            fact('Recorded by', gateIn.recordedByName),
            fact(FACT_NAMES.sealNo, gateIn.sealNo),
            fact(FACT_NAMES.truckPlate, gateIn.truckPlate),
            fact(FACT_NAMES.yardSlot, gateIn.yardSlot),
          ]}
        </dl>
        ${
          description &&
          html`<h2>Description</h2>
            <p dir="auto">${description}</p>`
        }
        ${marks.length > 0 && drawing(marks)}
        <h2>Photos</h2>
        <div class="photos">
          ${photos.map((photo, index) => figure(photo, index, thumbnails[index]))}
        </div>
        ${corrections.length > 0 && correctionList}
        <footer>
          Issued ${time(issuedAt)} with GateTally. Under each photo is the SHA-256 of its full-size
          file.
        </footer>
      </body>
    </html>`;
}
