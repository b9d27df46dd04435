import fc from 'fast-check';
import { expect } from 'vitest';
import { place, view } from '../../support/steps';
import { truckingOrder, yardOrder } from '../../support/yard';
import { DENIED, test } from '../fixture';
import { movesOn, newOrder, officeOf, readersOf, SEQUENCES, statusOf, verdictOn } from './rulebook';

const STATUSES = { done: [200, 201], repeated: [200], refused: [400, 409], denied: [403] };
const ONWARD = /^(accept|quote|confirm|assign|record|release)/;

// Wholly random tries would rarely get past Submitted, so most are drawn from a narrower pool.
const POOLS = {
  any: () => true,
  untried: ({ situation, move }, seen) => !seen[move.name]?.has(situation),
  entitled: ({ verdict }) => verdict !== 'denied',
  possible: ({ verdict }) => verdict === 'done',
  onward: ({ verdict, move }) => verdict === 'done' && ONWARD.test(move.name),
};

const roll = fc.noBias(fc.nat());
const throws = fc.array(
  fc.tuple(fc.constantFrom(...Object.keys(POOLS), 'onward', 'untried', 'untried'), roll, roll),
  {
    minLength: 36,
    maxLength: 36,
  },
);

/** Picks a kind of move first, so that the kinds with many variants do not crowd out the rest. */
function choose(order, names: string[], seen, [pool, kindRoll, tryRoll]) {
  const all = movesOn(order).flatMap((move) =>
    names.map((who) => {
      const verdict = verdictOn(move, who);
      return {
        move,
        who,
        verdict,
        situation: verdict === 'denied' ? verdict : `${verdict} when ${statusOf(order)}`,
      };
    }),
  );
  const tries = [pool, 'entitled']
    .map((name) => all.filter((each) => POOLS[name](each, seen)))
    .find(({ length }) => length > 0);
  const kinds = [...new Set(tries.map(({ move }) => move.name))];
  const ofKind = tries.filter(({ move }) => move.name === kinds[kindRoll % kinds.length]);
  return ofKind[tryRoll % ofKind.length];
}

function expectedView(order, people, who: string) {
  const seat = (name: string | null) => name && { id: people[name].id };
  return {
    status: statusOf(order),
    quoteAmount: order.quote,
    releasedAt: order.released ? expect.any(String) : null,
    drivers: {
      stacker_driver: seat(order.seats.stacker_driver),
      truck_driver: seat(order.seats.truck_driver),
    },
    stepsDone: order.records.length,
    ...(officeOf(order).includes(who)
      ? { faults: order.faults }
      : { faults: order.faults.filter(({ draft }) => !draft), milestones: order.records }),
  };
}

test(
  'the server allows exactly what the rules allow, whoever tries what',
  { timeout: 180_000 },
  async ({ yard }) => {
    const { customer, manager, transport, stacker, trucker, admin } = yard;
    const people = {
      ...{ customer, manager, transport, stacker, trucker, admin },
      otherCustomer: await yard.addPerson('customer', 'Stan Stranger'),
      otherStacker: await yard.addPerson('stacker_driver', 'Rex Relief'),
      otherTrucker: await yard.addPerson('truck_driver', 'Rita Relief'),
    };
    const names = Object.keys(people);
    const photos = await Promise.all(names.map((name) => people[name].upload()));
    const verdictsSeen = {};

    async function play(service: string, dice) {
      let stored = await place(
        customer,
        service === 'trucking' ? truckingOrder() : yardOrder({ opType: service }),
      );
      const order = newOrder(stored.id, service);
      let triesAfterTheEnd = 6;

      for (const die of dice) {
        if (order.endedBy && triesAfterTheEnd-- === 0) return;
        const { move, who, verdict, situation } = choose(order, names, verdictsSeen, die);
        const story = `${who} tries "${move.name}" on ${service}, ${statusOf(order)}`;
        const answer = await people[who].call(
          ...move.request({ people, photo: photos[names.indexOf(who)] }),
        );
        expect(answer.status, story).toBeOneOf(STATUSES[verdict]);
        (verdictsSeen[move.name] ??= new Set()).add(verdict).add(situation);

        const before = stored;
        stored = await view(admin, order);
        if (verdict === 'done') {
          move.apply(answer.body);
          expect(stored.activity[before.activity.length].actorId, story).toBe(people[who].id);
        } else {
          expect(stored, story).toEqual(before);
        }
        expect(stored, story).toMatchObject(expectedView(order, people, 'admin'));
        // The server makes a draft's id.
        order.faults.forEach((fault, index) => (fault.id = stored.faults[index].id));

        expect(await people[who].call('GET', `/orders/${order.id}`), story).toMatchObject(
          readersOf(order).includes(who) ? { body: expectedView(order, people, who) } : DENIED,
        );
      }
    }

    const services = fc.constantFrom(...Object.keys(SEQUENCES), 'storage_deliver', 'trucking');
    await fc.assert(fc.asyncProperty(services, throws, play), {
      seed: 7,
      numRuns: 25,
      unbiased: true,
      endOnFailure: true,
    });

    const thinlyTried = Object.entries(verdictsSeen).filter(
      ([, seen]) => !['done', 'refused', 'denied'].every((verdict) => seen.has(verdict)),
    );
    expect(thinlyTried).toEqual([]);
  },
);
