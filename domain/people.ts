import type { Instant } from './time';

export const ROLES = [
  'customer',
  'container_manager',
  'transport_manager',
  'truck_driver',
  'stacker_driver',
  'admin',
] as const;
export type Role = (typeof ROLES)[number];

export const DRIVER_ROLES = ['truck_driver', 'stacker_driver'] as const;
export type DriverRole = (typeof DRIVER_ROLES)[number];
export type ManagerRole = 'container_manager' | 'transport_manager';

/** All that the access rules need to know of someone, and all that their token says. */
export interface Viewer {
  id: string;
  role: Role;
}

export interface Person extends Viewer {
  displayName: string;
}

export interface User extends Person {
  email: string | null;
  phone: string | null;
  notificationsEnabled: boolean;
  /** The device token that a `PushGateway` registered, if any. */
  pushToken: string | null;
  createdAt: Instant;
}

export function isDriver(role: Role): role is DriverRole {
  return role === 'truck_driver' || role === 'stacker_driver';
}

export function isManager(role: Role): role is ManagerRole {
  return role === 'container_manager' || role === 'transport_manager';
}

/** The office also sees what is kept from the rest: draft faults and set-aside records. */
export function isOffice(role: Role): boolean {
  return isManager(role) || role === 'admin';
}
