import type { Milestone, RecordForm } from '@/domain';
import { answerOf, type ApiClient, uploadPhoto } from '../api';

/** The calls that the outbox makes. */
export interface Courier {
  upload: (photo: Blob) => Promise<string>;
  record: (orderId: string, form: RecordForm) => Promise<unknown>;
  handIn: (orderId: string, form: RecordForm & { reason: string }) => Promise<unknown>;
  isReachable: () => Promise<boolean>;
}

export function createOutboxClient(
  api: ApiClient,
  onRecorded?: (record: Milestone) => Promise<void> | void,
): Courier {
  const order = api.orders[':id'];
  return {
    upload: (photo) => uploadPhoto(api, photo),
    record: (id, json) =>
      answerOf(order.milestones.$post({ param: { id }, json })).then(onRecorded),
    // The answer is read, as a Wi-Fi sign-in page or a proxy's holding page also says 200.
    handIn: (id, json) => answerOf(order['hand-ins'].$post({ param: { id }, json })),
    isReachable: () =>
      answerOf(api.health.$get()).then(
        ({ ok }) => ok,
        () => false,
      ),
  };
}
