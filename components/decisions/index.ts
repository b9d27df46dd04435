export * from './DecisionSheet';
