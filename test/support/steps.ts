/** The API calls that many tests make on the way to what they check. */
import type { Caller } from './caller';
import { recordBy, yardOrder } from './yard';

export const times = <T>(count: number, make: (index: number) => Promise<T>) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));

export const idsOf = (items: { id: string }[]) => items.map(({ id }) => id);

export const place = (customer: Caller, form: object = yardOrder()) =>
  customer.ok('POST', '/orders', form);

export const view = (person: Caller, order) => person.ok('GET', `/orders/${order.id}`);

/** Posts to an order and returns the whole answer, whatever it is. */
export const attempt = (person: Caller, order, action: string, body = {}) =>
  person.call('POST', `/orders/${order.id}/${action}`, body);

/** The same for a step that must succeed. Returns the answer's body. */
export const perform = (person: Caller, order, action: string, body = {}) =>
  person.ok('POST', `/orders/${order.id}/${action}`, body);

export const record = async (author: Caller, order, type: string, overrides = {}) =>
  perform(author, order, 'milestones', await recordBy(author, type, overrides));

export const attemptRecord = async (author: Caller, order, type: string, overrides = {}) =>
  attempt(author, order, 'milestones', await recordBy(author, type, overrides));

/** Every page of a list. */
export async function listAll(person: Caller, path: string, query = {}) {
  const items = [];
  let cursor = '';
  do {
    const page = await person.ok('GET', `${path}?${new URLSearchParams({ ...query, cursor })}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

/** The titles of what a person was told about an order, oldest first. */
export async function toldOf(person: Caller, order) {
  const told = await listAll(person, '/notifications');
  return told
    .filter(({ orderId }) => orderId === order.id)
    .map(({ title }) => title)
    .reverse();
}

/** An order's activity as this person reads it. */
export async function storyOf(person: Caller, order) {
  return (await view(person, order)).activity.map(({ actorName, text }) => `${actorName} ${text}`);
}
