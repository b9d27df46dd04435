import type { IconName } from '@/constants/signals';
import type { Role } from '@/domain';

export const TABS = {
  '(manager)/inbox': { label: 'Inbox', icon: 'inbox' },
  '(driver)/jobs': { label: 'Jobs', icon: 'assignment' },
  '(admin)/prices': { label: 'Prices', icon: 'sell' },
  '(admin)/people': { label: 'People', icon: 'group' },
  orders: { label: 'Orders', icon: 'view-week' },
  '(customer)/new-order': { label: 'New order', icon: 'add-circle-outline' },
  profile: { label: 'Profile', icon: 'person-outline' },
} satisfies Record<string, { label: string; icon: IconName }>;

export type TabName = keyof typeof TABS;

const MANAGER: TabName[] = ['(manager)/inbox', 'orders', 'profile'];
const DRIVER: TabName[] = ['(driver)/jobs', 'profile'];

export const TABS_OF: Record<Role, TabName[]> = {
  customer: ['orders', '(customer)/new-order', 'profile'],
  container_manager: MANAGER,
  transport_manager: MANAGER,
  truck_driver: DRIVER,
  stacker_driver: DRIVER,
  admin: ['(admin)/prices', '(admin)/people', 'orders', 'profile'],
};
