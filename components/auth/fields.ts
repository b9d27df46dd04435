export const EMAIL_FIELD = {
  label: 'Email',
  icon: 'mail-outline',
  placeholder: 'name@company.com',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export const PHONE_FIELD = {
  label: 'Phone number',
  icon: 'phone-iphone',
  inputMode: 'tel',
  autoComplete: 'tel',
} as const;
