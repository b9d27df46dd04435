export * from './OrderAgain';
export * from './OrderEntry';
