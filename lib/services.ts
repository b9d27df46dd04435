import { createContext, use } from 'react';
import { v4 as uuid } from 'uuid';
import type { Device } from './device/device';
import type { PushGateway } from './push-gateway';

/** What an entry point hands in. */
export interface Services {
  /** The API's base address, ending in /api. */
  apiUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  device: Device;
  pushGateway?: PushGateway;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('Screens render inside AppRoot');
  return services;
}

/** Hermes has no `crypto`, and a browser has no `randomUUID` over plain http. */
export function newId(device: Pick<Device, 'randomBytes'>): string {
  return uuid({ random: device.randomBytes(16) });
}
