export * from './AlertSettings';
export * from './IdentityPanel';
export * from './LeavingRows';
