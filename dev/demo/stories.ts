import type { Condition, ContainerType, FaultStatus, OpType } from '@/domain';
import type { Login } from './logins';

/** One order of the demo yard, and how far it has got. */
export interface Story {
  by: Login;
  /** Ten characters get their check digit added. Eleven are taken as they are. */
  box: string;
  type: ContainerType;
  op: OpType | 'trucking';
  /** The planned time, in hours from now. */
  at: number;
  /** A number is how many milestones have been recorded. */
  upTo: 'submitted' | 'quoted' | 'agreed' | 'cancelled' | 'declined' | number;
  notes?: string;
  condition?: Condition;
  /** Where the fault of a Damaged gate-in stands. Left out, it is still a draft. */
  fault?: FaultStatus;
  released?: boolean;
}

type Line = [Login, string, ContainerType, Story['op'], number, Story['upTo'], Partial<Story>?];

const DAMAGED = { condition: 'damaged' } as const;

// prettier-ignore
const LINES: Line[] = [
  ['customer',  'TGHU481207',  '40GP', 'empty_storage',     -290, 1, { ...DAMAGED, fault: 'repaired', released: true }],
  ['exporter',  'MSKU730164',  '20GP', 'storage_deliver',   -170, 3],
  ['forwarder', 'CSNU602958',  '40HQ', 'loaded_storage',    -150, 1, { ...DAMAGED, fault: 'rejected' }],
  ['customer',  'HLBU229840',  '40HQ', 'trucking',           -75, 2],
  ['exporter',  'CMAU518733',  '20GP', 'pickup_distribute',  -52, 2, { condition: 'dirty' }],
  ['forwarder', 'OOLU884512',  '40GP', 'storage_deliver',    -49, 1, { ...DAMAGED, fault: 'approved' }],
  ['exporter',  'TCLU347019',  '20GP', 'empty_storage',      -46, 1, { ...DAMAGED, fault: 'open' }],
  ['customer',  'MRKU905126',  '40HQ', 'storage_deliver',    -27, 1, { ...DAMAGED, fault: 'awaiting_customer' }],
  ['forwarder', 'FCIU163588',  '20GP', 'loaded_storage',     -24, 'cancelled'],
  ['customer',  'SEGU457291',  '40GP', 'storage_deliver',     -9, 2],
  ['exporter',  'MSDU671403',  '40HQ', 'loaded_storage',      -4, 1, DAMAGED],
  ['forwarder', 'EGHU392675',  '45HQ', 'trucking',            -2, 1],
  ['customer',  'BMOU548360',  '20GP', 'pickup_distribute',   -1, 1],
  ['customer',  'MSKU204817',  '40HQ', 'loaded_storage',       1, 0, { notes: 'Glassware. Please keep it on the ground tier.' }],
  ['exporter',  'TRHU719552',  '20GP', 'storage_deliver',      3, 0],
  ['forwarder', 'ONEU083946',  '40GP', 'trucking',             5, 0],
  ['exporter',  'CAIU826104',  '40GP', 'pickup_distribute',    4, 'agreed'],
  ['forwarder', 'YMLU537728',  '20GP', 'empty_storage',       23, 'agreed'],
  ['exporter',  'HMMU640281',  '40HQ', 'trucking',            26, 'agreed'],
  ['customer',  'TEMU915437',  '40GP', 'trucking',            28, 'quoted'],
  ['customer',  'GESU372860',  '20GP', 'loaded_storage',       6, 'declined'],
  ['forwarder', 'CSLU158392',  '40HQ', 'trucking',            30, 'submitted', { notes: 'Dock 6 closes at 16:00.' }],
  ['forwarder', 'UETU590471',  '40HQ', 'empty_storage',       -1, 'submitted'],
  ['exporter',  'MEDU438926',  '20GP', 'loaded_storage',       1, 'submitted'],
  ['forwarder', 'CBHU705318',  '40GP', 'storage_deliver',      2, 'submitted'],
  ['customer',  'TGHU481207',  '40GP', 'loaded_storage',       3, 'submitted', { notes: 'Back from the repair, now loaded.' }],
  ['exporter',  'CMAU518733',  '20GP', 'empty_storage',        3, 'submitted'],
  ['forwarder', 'APZU3361940', '20GP', 'pickup_distribute',   22, 'submitted'],
  ['forwarder', 'YMLU537728',  '20GP', 'empty_storage',       24, 'submitted'],
  ['customer',  'NYKU862045',  '45HQ', 'empty_storage',       24, 'submitted'],
  ['exporter',  'SUDU297613',  '40HQ', 'storage_deliver',     72, 'submitted'],
];

export const STORIES: Story[] = LINES.map(([by, box, type, op, at, upTo, more]) => ({
  by,
  box,
  type,
  op,
  at,
  upTo,
  ...more,
}));
