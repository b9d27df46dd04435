export * from './CodeSignIn';
export * from './Gatehouse';
export * from './PasswordForm';
