export * from './FaultEntry';
export * from './FaultList';
