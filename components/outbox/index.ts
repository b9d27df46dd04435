export * from './OutboxList';
