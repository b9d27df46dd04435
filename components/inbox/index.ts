export * from './Inbox';
