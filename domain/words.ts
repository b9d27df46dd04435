/** The one name that each thing has, on screens and in notifications, mail and receipts. */
import type { FaultStatus } from './faults/fault';
import type {
  Condition,
  ContainerFace,
  DamageKind,
  MilestoneType,
  PhotoLabel,
  PhotoSource,
  RecordFacts,
} from './milestones/milestone';
import type { OrderKind, OrderStatus, Shelf, Whereabouts } from './orders/order';
import type { Role } from './people';
import type { OpType } from './prices';

export const ROLE_NAMES: Record<Role, string> = {
  customer: 'Customer',
  container_manager: 'Container manager',
  transport_manager: 'Transport manager',
  truck_driver: 'Truck driver',
  stacker_driver: 'Reach-stacker driver',
  admin: 'Admin',
};

export const KIND_NAMES: Record<OrderKind, string> = { yard: 'Yard', trucking: 'Trucking' };

export const OP_NAMES: Record<OpType, string> = {
  empty_storage: 'Empty storage',
  loaded_storage: 'Loaded storage',
  pickup_distribute: 'Pickup and distribution',
  storage_deliver: 'Storage and delivery',
};

export const STATUS_NAMES: Record<OrderStatus, string> = {
  submitted: 'Submitted',
  accepted: 'Accepted',
  quoted: 'Quoted',
  confirmed: 'Confirmed',
  assigned: 'Assigned',
  in_progress: 'In progress',
  completed: 'Completed',
  cancelled: 'Cancelled',
};

export const SHELF_NAMES: Record<Shelf, string> = {
  active: 'Active',
  in_yard: 'In yard',
  closed: 'Closed',
};

export const WHEREABOUTS_NAMES: Record<Whereabouts, string> = {
  expected: 'Expected',
  on_road: 'On the road',
  in_yard: 'In yard',
  left_yard: 'Left the yard',
  delivered: 'Delivered',
};

export const MILESTONE_NAMES: Record<MilestoneType, string> = {
  station_pickup: 'Station pickup',
  gate_in: 'Gate-in',
  gate_out: 'Gate-out',
  station_delivery: 'Station delivery',
  truck_load: 'Loading',
  truck_setdown: 'Set-down',
};

export const CONDITION_NAMES: Record<Condition, string> = {
  good: 'Good',
  damaged: 'Damaged',
  dirty: 'Dirty',
};

export const FACT_NAMES: Record<keyof RecordFacts, string> = {
  occurredAt: 'Time',
  condition: 'Condition',
  description: 'Description',
  sealNo: 'Seal number',
  truckPlate: 'Truck plate',
  yardSlot: 'Yard slot',
};

export const PHOTO_LABEL_NAMES: Record<PhotoLabel, string> = {
  doors: 'Doors, number',
  left: 'Left side',
  right: 'Right side',
  front: 'Front',
  seal: 'Seal or interior',
  damage: 'Damage',
  other: 'Other',
};

export const PHOTO_SOURCE_NAMES: Record<PhotoSource, string> = {
  camera: 'Camera',
  gallery: 'Gallery',
};

export const FACE_NAMES: Record<ContainerFace, string> = {
  doors: 'Doors',
  front: 'Front',
  left: 'Left side',
  right: 'Right side',
  roof: 'Roof',
  floor: 'Floor',
};

export const DAMAGE_NAMES: Record<DamageKind, string> = {
  dent: 'Dent',
  hole: 'Hole',
  crack: 'Crack',
  bent: 'Bent',
  rust: 'Rust',
  missing_part: 'Missing part',
  other: 'Other',
};

export const FAULT_STATUS_NAMES: Record<FaultStatus, string> = {
  open: 'Open',
  awaiting_customer: 'Awaiting customer',
  approved: 'Approved',
  rejected: 'Rejected',
  repaired: 'Repaired',
};

/** A milestone's name inside a sentence: "the gate-in". */
export function theMilestone(type: MilestoneType): string {
  return `the ${MILESTONE_NAMES[type].toLowerCase()}`;
}
