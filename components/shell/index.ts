export * from './ConnectionPill';
export * from './PendingSyncPill';
export * from './ScreenStack';
export * from './TabBar';
export * from './TabHeader';
export * from './tabs';
export * from './WorkspaceProvider';
