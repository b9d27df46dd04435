export * from './columns';
export * from './notifications';
export * from './orders';
export * from './people';
export * from './records';
