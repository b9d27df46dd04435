export * from './Capture';
