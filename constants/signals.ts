/** The colour and the icon that each state has, wherever it shows. */
import type MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { Condition, FaultStatus, MilestoneType, OrderStatus, Role } from '@/domain';
import type { Tone } from './design';

export type IconName = keyof typeof MaterialIcons.glyphMap;

export interface Signal {
  tone: Tone;
  icon: IconName;
}

export const STATUS_TONES: Record<OrderStatus, Tone> = {
  submitted: 'amber',
  quoted: 'gold',
  accepted: 'blue',
  confirmed: 'blue',
  assigned: 'blue',
  in_progress: 'gold',
  completed: 'mint',
  cancelled: 'grey',
};

export const CONDITION_SIGNALS: Record<Condition, Signal> = {
  good: { tone: 'mint', icon: 'verified' },
  damaged: { tone: 'rose', icon: 'report-problem' },
  dirty: { tone: 'amber', icon: 'water-drop' },
};

export const FAULT_TONES: Record<FaultStatus, Tone> = {
  open: 'blue',
  awaiting_customer: 'amber',
  approved: 'gold',
  rejected: 'grey',
  repaired: 'mint',
};

export const ROLE_TONES: Record<Role, Tone> = {
  customer: 'grey',
  container_manager: 'blue',
  transport_manager: 'blue',
  truck_driver: 'mint',
  stacker_driver: 'mint',
  admin: 'gold',
};

export const MILESTONE_ICONS: Record<MilestoneType, IconName> = {
  station_pickup: 'train',
  gate_in: 'login',
  gate_out: 'logout',
  station_delivery: 'place',
  truck_load: 'local-shipping',
  truck_setdown: 'place',
};
