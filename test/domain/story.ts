/** People and orders for tests of the rules, each order made by the rules themselves. */
import { randomUUID } from 'node:crypto';
import {
  acceptOrder,
  assignDrivers,
  confirmQuote,
  placeOrder,
  quoteOrder,
  raiseFault,
  recordMilestone,
} from '@/domain';

export const NOW = '2027-03-10T09:00:00.000Z';
export const minutesOn = (minutes: number) =>
  new Date(Date.parse(NOW) + minutes * 60_000).toISOString();

const person = (role, displayName: string) => ({ id: randomUUID(), role, displayName });
export const customer = person('customer', 'Cora');
export const manager = person('container_manager', 'Mona');
export const transport = person('transport_manager', 'Theo');
export const stacker = person('stacker_driver', 'Sam');
export const trucker = person('truck_driver', 'Tess');
export const admin = person('admin', 'Ada');

const yard = { companyName: 'Test Yard', currency: 'EUR', timeZone: 'Europe/Berlin' };
export const by = (actor, now = NOW) => ({ actor, now, yard, newId: randomUUID });

export function submitted(service = 'empty_storage', overrides = {}) {
  const form = {
    ...(service === 'trucking'
      ? { kind: 'trucking', origin: 'Pier 4', destination: 'Eastgate' }
      : { kind: 'yard', opType: service, storageDays: 3, station: 'North' }),
    containerNo: 'CSQU3054383',
    containerType: '20GP',
    plannedTime: minutesOn(120),
    ...overrides,
  };
  const price = {
    containerType: '20GP',
    opType: service,
    basePrice: '100.00',
    perDayStorage: '5.00',
  };
  return placeOrder({ id: randomUUID(), reference: 'GT-10001' }, by(customer), form, [price]).order;
}

export function assigned(service = 'empty_storage') {
  if (service === 'trucking') {
    const quoted = quoteOrder(submitted(service), by(transport), { amount: '800' }).order;
    const confirmed = confirmQuote(quoted, by(customer), '800').order;
    return assignDrivers(confirmed, by(transport), { truck_driver: trucker }).order;
  }
  const truck_driver = service.endsWith('_storage') ? undefined : trucker;
  return acceptOrder(submitted(service), by(manager), { stacker_driver: stacker, truck_driver })
    .order;
}

/** An assigned order on which its manager has recorded these milestones. */
export function after(service: string, ...types) {
  const act = by(service === 'trucking' ? transport : manager);
  return types.reduce((order, type) => {
    const condition = type === 'gate_in' ? 'good' : null;
    const form = { id: randomUUID(), type, occurredAt: NOW, photoUrls: ['photo'], condition };
    return recordMilestone(order, act, form, new Map([['photo', 'digest']])).order;
  }, assigned(service));
}

export function withCostedFault(order) {
  const form = { id: randomUUID(), description: 'Bent door', photoUrls: [], estCost: '90' };
  return raiseFault(order, by(manager), form, new Map()).order;
}
