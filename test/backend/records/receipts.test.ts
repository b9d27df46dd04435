import { expect } from 'vitest';
import { gatedIn } from '../../support/gate-in';
import { test, wrongState } from '../fixture';

const receiptOf = async ({ customer }, order) =>
  String(await customer.ok('GET', `/orders/${order.id}/receipt`));

test('a receipt holds the whole record in the yard’s time, and needs nothing else to print', async ({
  ownYard,
}) => {
  const now = () => '2025-03-01T16:45:00.000Z';
  const yard = await ownYard({ env: { TIME_ZONE: 'Asia/Tokyo' }, outside: { now } });
  const { order, gateIn, correct } = await gatedIn(yard, {
    occurredAt: '2025-03-01T14:30:00Z',
    condition: 'damaged',
    marks: [{ face: 'roof', kind: 'hole', photoIndex: 0 }],
    description: 'ثقب في السقف',
    sealNo: 'SEAL-1',
    truckPlate: '品川 500',
    yardSlot: 'SLOT-9',
  });
  await correct({ sealNo: 'SEAL-7' });
  const page = await receiptOf(yard, order);

  const facts = [
    ['Test Yard', order.reference, order.containerNo.slice(4, 10), 'Cora Customer', 'Sam Stacker'],
    ['1 Mar 2025, 23:30 (Asia/Tokyo)', '2 Mar 2025, 01:45 (Asia/Tokyo)'],
    ['Damaged', 'Hole (photo 1)', 'ثقب في السقف', '品川 500', 'SLOT-9', gateIn.photos[0].sha256],
    ['SEAL-1', 'SEAL-7', 'Mona Manager', 'Checked on site'],
  ];
  expect(facts.flat().filter((fact) => !page.includes(fact))).toEqual([]);
  expect(page.match(/(src|href)="[^,"]*|url\(|@import|<script/g)).toEqual([
    'src="data:image/jpeg;base64',
  ]);
});

test('whatever people typed stays text on a receipt', async ({ ownYard }) => {
  const markup = `"'><X-Y>&LT;`;
  const yard = await ownYard({ env: { COMPANY_NAME: markup } });
  for (const person of [yard.customer, yard.stacker, yard.manager]) {
    await person.ok('PATCH', '/users/me', { displayName: markup });
  }
  const { order, correct } = await gatedIn(yard, {
    description: markup,
    sealNo: markup,
    truckPlate: markup,
    yardSlot: markup,
  });
  await correct({ description: `${markup}!`, reason: markup });

  const page = await receiptOf(yard, order);
  expect(page).toContain('&quot;&#39;&gt;&lt;X-Y&gt;&amp;LT;');
  expect(page).not.toMatch(/<X-Y|&LT;/);
});

test('there is no receipt without a standing gate-in', async ({ yard }) => {
  const { order, setAside } = await gatedIn(yard);
  await setAside();
  expect(await yard.manager.call('GET', `/orders/${order.id}/receipt`)).toMatchObject(wrongState());
});
