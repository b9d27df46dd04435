export * from './PersonCard';
export * from './PriceTable';
