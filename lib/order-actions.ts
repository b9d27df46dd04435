/** The calls that change orders. Each needs a connection, and none is queued. */
import type {
  Amount,
  CorrectionForm,
  DeclineForm,
  DriverRole,
  FaultForm,
  FaultUpdate,
  Milestone,
  Order,
  OrderTerms,
  QuoteForm,
  ReleaseForm,
} from '@/domain';
import { answerOf } from './api';
import { ORDERS, refetch, cacheOrder } from './order-cache';
import { useWorkspace } from './workspace';

export type DriverChoice = Partial<Record<DriverRole, string | null>>;

export interface AcceptOutcome {
  id: string;
  refusal: { message: string } | null;
}

export interface OrderActions {
  place: (form: OrderTerms & { id: string; expectedAmount?: Amount }) => Promise<Order>;
  accept: (id: string, drivers?: DriverChoice) => Promise<Order>;
  acceptMany: (ids: string[]) => Promise<AcceptOutcome[]>;
  assign: (id: string, drivers: DriverChoice) => Promise<Order>;
  decline: (id: string, form: DeclineForm) => Promise<Order>;
  quote: (id: string, form: QuoteForm) => Promise<Order>;
  confirm: (id: string, amount: Amount) => Promise<Order>;
  cancel: (id: string) => Promise<Order>;
  release: (id: string, form: ReleaseForm) => Promise<Order>;
  correct: (record: Milestone, form: CorrectionForm) => Promise<Order>;
  setAside: (record: Milestone, reason: string) => Promise<Order>;
  raiseFault: (id: string, form: FaultForm & { id: string }) => Promise<unknown>;
  updateFault: (faultId: string, update: FaultUpdate) => Promise<unknown>;
  discardFault: (faultId: string) => Promise<unknown>;
}

type Call<Body> = Promise<{ json: () => Promise<Body> }>;

export function useOrderActions(): OrderActions {
  const { api, queryClient } = useWorkspace();
  const one = api.orders[':id'];
  const records = one.milestones[':milestoneId'];

  // A refusal usually means that the screen is out of date, so it refetches too.
  function change<Body>(call: Call<Body>): Promise<Body> {
    return answerOf(call).finally(() => void refetch(queryClient, [ORDERS]));
  }

  async function changeOrder(call: Call<Order>): Promise<Order> {
    const order = await change(call);
    cacheOrder(queryClient, order);
    return order;
  }

  return {
    place: (json) => changeOrder(api.orders.$post({ json })),
    accept: (id, drivers) => changeOrder(one.accept.$post({ param: { id }, json: { drivers } })),
    acceptMany: async (ids) => (await change(api.orders.accept.$post({ json: { ids } }))).results,
    assign: (id, drivers) => changeOrder(one.assign.$post({ param: { id }, json: { drivers } })),
    decline: (id, json) => changeOrder(one.decline.$post({ param: { id }, json })),
    quote: (id, json) => changeOrder(one.quote.$post({ param: { id }, json })),
    confirm: (id, amount) => changeOrder(one.confirm.$post({ param: { id }, json: { amount } })),
    cancel: (id) => changeOrder(one.cancel.$post({ param: { id }, json: {} })),
    release: (id, json) => changeOrder(one.release.$post({ param: { id }, json })),
    correct: ({ orderId, id }, json) =>
      changeOrder(records.correct.$post({ param: { id: orderId, milestoneId: id }, json })),
    setAside: ({ orderId, id }, reason) =>
      changeOrder(
        records['set-aside'].$post({ param: { id: orderId, milestoneId: id }, json: { reason } }),
      ),
    raiseFault: (id, json) => change(one.faults.$post({ param: { id }, json })),
    updateFault: (id, json) => change(api.faults[':id'].$patch({ param: { id }, json })),
    discardFault: (id) => change(api.faults[':id'].$delete({ param: { id } })),
  };
}
