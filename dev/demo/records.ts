import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import type { Backend } from '@/backend/backend';
import { storePhoto } from '@/backend/media/service';
import { receiveRecord } from '@/backend/milestones/service';
import type { Condition, MilestoneType, Order, PhotoLabel, RecordForm, User } from '@/domain';
import { drawContainer } from './pictures';

const FINDINGS: Record<Condition, Partial<RecordForm>> = {
  good: { description: 'Seal intact. No visible damage.' },
  dirty: { description: 'Needs washing. Mud along the bottom rail.' },
  damaged: {
    description: 'Damaged on arrival. About 40 cm across, not through the panel.',
    marks: [
      { face: 'left', kind: 'dent', photoIndex: 2 },
      { face: 'left', kind: 'rust', photoIndex: null },
    ],
  },
};

/** Photographs the container and records the milestone, as its driver would. */
export async function recordMove(
  backend: Backend,
  driver: User,
  order: Order,
  type: MilestoneType,
  condition: Condition = 'good',
): Promise<void> {
  const atGate = type === 'gate_in';
  const labels: PhotoLabel[] = atGate
    ? ['doors', 'left', condition === 'damaged' ? 'damage' : 'right']
    : ['doors', 'right'];
  const photoUrls = await Promise.all(
    labels.map(async (label) => {
      const picture = await drawContainer(order, label, condition);
      return (await storePhoto(backend, driver, (path) => writeFile(path, picture))).url;
    }),
  );
  const serial = order.containerNo.slice(4);
  await receiveRecord(backend, driver, order.id, {
    id: randomUUID(),
    type,
    occurredAt: backend.now(),
    photoUrls,
    photoDetails: labels.map((label) => ({ label, source: 'camera' })),
    description: 'Seal intact.',
    ...(atGate && {
      condition,
      ...FINDINGS[condition],
      sealNo: `NQ${Number(serial) * 3}`,
      truckPlate: `KT ${serial.slice(2, 6)}`,
      yardSlot: `B-${serial.slice(0, 2)}-1`,
    }),
  });
}
