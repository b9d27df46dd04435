export * from './BoxHeading';
export * from './OrderShelves';
export * from './OrderTicket';
export * from './QuoteFigure';
export * from './StatusChip';
export * from './StopList';
export * from './StorageLine';
