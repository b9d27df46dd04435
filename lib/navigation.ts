import { router } from 'expo-router';
import { isDriver, isManager, type MilestoneType, type Role } from '@/domain';

export function homeOf(role: Role): string {
  if (isManager(role)) return '/inbox';
  if (isDriver(role)) return '/jobs';
  return role === 'admin' ? '/prices' : '/orders';
}

export function orderPath(orderId: string): string {
  return `/order/${orderId}`;
}

/** A double tap opens a screen once. */
function open(path: string): void {
  router.push(path, { dangerouslySingular: true });
}

export function openOrder(orderId: string): void {
  open(orderPath(orderId));
}

export function openCapture(orderId: string, type: MilestoneType): void {
  open(`${orderPath(orderId)}/record/${type}`);
}

export function openFaultForm(orderId: string): void {
  open(`${orderPath(orderId)}/new-fault`);
}

/** `entryId` is a record's or a fault's. */
export function openPhotos(orderId: string, entryId: string, index: number): void {
  open(`${orderPath(orderId)}/photos/${entryId}?at=${index}`);
}

/** A screen opened from a link has nothing behind it, so it goes to its parent instead. */
export function goBack(parent = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}
