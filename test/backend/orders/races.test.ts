import { expect } from 'vitest';
import { attempt, perform, place, times, toldOf, view } from '../../support/steps';
import { truckingOrder } from '../../support/yard';
import { test as base, wrongState } from '../fixture';

const test = base.extend({
  rivals: [
    async ({ yard }, provide) =>
      provide({
        colleague: await yard.addPerson('container_manager', 'Cole League'),
        origins: [yard.url, (await yard.addServer()).url],
      }),
    { scope: 'file' },
  ],
});

/** Sends 20 decisions at once. `round` changes which of them leaves first. */
function race(yard, rivals, { order, round, servers, decline }) {
  const moves = [
    [yard.manager, 'accept'],
    [rivals.colleague, 'decline', decline],
    [yard.customer, 'cancel'],
    [rivals.colleague, 'accept'],
    [yard.manager, 'decline', decline],
  ];
  return times(20, async (turn) => {
    const [person, action, body] = moves[(turn + round) % moves.length];
    const answer = await attempt(person.at(rivals.origins[turn % servers]), order, action, body);
    return { ...answer, person, action, move: `${person.user.displayName} ${action}` };
  });
}

const DEEDS = {
  accept: 'accepted the order',
  decline: 'declined the order: “Full”',
  cancel: 'cancelled the order',
};
const NEWS = { accept: ['Order accepted'], decline: ['Order declined'], cancel: [] };

/** Checks the stored order against the answers, and returns the moves that won, first to last. */
async function expectAgreement(yard, order, answers) {
  const won = answers.filter(({ status }) => status === 200);
  const winners = [...new Map(won.map((answer) => [answer.move, answer])).values()];
  // When two moves win, the accept came first.
  winners.sort((a, b) => a.action.localeCompare(b.action));
  const actions = winners.map(({ action }) => action);

  expect(await view(yard.admin, order)).toMatchObject({
    status: actions.at(-1) === 'accept' ? 'accepted' : 'cancelled',
    activity: [
      {},
      ...winners.map(({ person, action }) => ({ actorId: person.id, text: DEEDS[action] })),
    ],
  });
  expect(await toldOf(yard.customer, order)).toEqual(actions.flatMap((action) => NEWS[action]));
  expect((await toldOf(yard.manager, order)).slice(1)).toEqual(
    actions.includes('cancel') ? ['Order cancelled'] : [],
  );

  const winnersNames = new RegExp(
    `^(${winners.map(({ person }) => person.user.displayName).join('|')}) already`,
  );
  for (const answer of answers.filter(({ status }) => status !== 200)) {
    expect(answer).toMatchObject(wrongState(expect.stringMatching(winnersNames)));
  }
  return winners;
}

test.for([1, 2])(
  'of 20 racing decisions on %i server(s) one wins, its repeats succeed, and the rest are told who',
  async (servers, { yard, rivals }) => {
    for (let round = 0; round < 10; round += 1) {
      const order = await place(yard.customer);
      const decline = { reason: 'Full', expectedStatus: 'submitted' };
      const answers = await race(yard, rivals, { order, round, servers, decline });
      const winners = await expectAgreement(yard, order, answers);
      expect(winners).toHaveLength(1);
      expect(answers.filter(({ status }) => status === 200)).toHaveLength(4);
    }
  },
);

test('a decline that names no status may follow a racing accept, and both are on record', async ({
  yard,
  rivals,
}) => {
  for (let round = 0; round < 10; round += 1) {
    const order = await place(yard.customer);
    const answers = await race(yard, rivals, {
      order,
      round,
      servers: 2,
      decline: { reason: 'Full' },
    });
    const actions = (await expectAgreement(yard, order, answers)).map(({ action }) => action);
    expect(actions).toBeOneOf([['accept', 'decline'], ['decline'], ['cancel']]);
  }
});

test('two managers accepting with different drivers leave one driver with the job', async ({
  yard,
  rivals,
}) => {
  const drivers = [yard.stacker, await yard.addPerson('stacker_driver', 'Sol Second')];
  const managers = [yard.manager, rivals.colleague.at(rivals.origins[1])];
  await times(5, async () => {
    const order = await place(yard.customer);
    const outcomes = await times(2, async (side) => {
      const { status } = await attempt(managers[side], order, 'accept', {
        driverId: drivers[side].id,
      });
      return [status, await toldOf(drivers[side], order)];
    });
    expect(outcomes.sort()).toEqual([
      [200, ['New job']],
      [409, []],
    ]);
  });
});

test('a quote raised at the moment of confirming is never the one confirmed', async ({
  yard,
  rivals,
}) => {
  const { customer, transport } = yard;
  await times(10, async () => {
    const order = await place(customer, truckingOrder());
    await perform(transport, order, 'quote', { amount: 800 });
    const answers = await Promise.all([
      attempt(customer, order, 'confirm', { amount: 800 }),
      attempt(transport.at(rivals.origins[1]), order, 'quote', { amount: 900 }),
    ]);
    const { status, quoteAmount } = await view(customer, order);
    expect([...answers.map((answer) => answer.status), status, quoteAmount]).toBeOneOf([
      [200, 409, 'confirmed', '800.00'],
      [409, 200, 'quoted', '900.00'],
    ]);
  });
});
