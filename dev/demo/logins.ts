import type { Role } from '@/domain';

export const DEMO_PASSWORD = 'northquay';

export const LOGINS = {
  customer: { role: 'customer', email: 'customer@example.com', name: 'Harbourline Imports' },
  exporter: { role: 'customer', email: 'customer2@example.com', name: 'Okafor & Daughters Cocoa' },
  forwarder: {
    role: 'customer',
    email: 'customer3@example.com',
    name: '远洋货运 Yuanyang Freight',
  },
  manager: { role: 'container_manager', email: 'manager@example.com', name: 'Marta Kowalska' },
  colleague: { role: 'container_manager', email: 'manager2@example.com', name: 'Idris Bello' },
  transport: { role: 'transport_manager', email: 'transport@example.com', name: 'Tomás Ferreira' },
  stacker: { role: 'stacker_driver', email: 'stacker@example.com', name: 'Sven Lindqvist' },
  stacker2: { role: 'stacker_driver', email: 'stacker2@example.com', name: 'Amara Diallo' },
  trucker: { role: 'truck_driver', email: 'truck@example.com', name: 'Wei Chen' },
  trucker2: { role: 'truck_driver', email: 'truck2@example.com', name: 'Rosa Delgado' },
  admin: { role: 'admin', email: 'admin@example.com', name: 'Nadia Haddad' },
} satisfies Record<string, { role: Role; email: string; name: string }>;

export type Login = keyof typeof LOGINS;
