export * from './PersonCard';
export * from './PriceTable';
export { RoleSheet } from './RoleSheet';
