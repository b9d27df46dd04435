export * from './AppRoot';
export * from './LookProvider';
export * from './startApp';
