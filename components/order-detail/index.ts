export * from './OrderView';
