export * from './ConditionField';
export * from './SetAsideRecords';
export * from './TagFields';
export * from './tags';
export * from './Timeline';
export * from './UnfoldedBox';
export * from './UnsentRecord';
