import type { ReactElement } from 'react';
import { NoticePanel, PillButton, ProblemLine, TextField } from '@/components/core';
import { LIMITS, readDisplayName, readForm, readNewPassword, readSignInCode } from '@/domain';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { type CodeAddress, useSignIn } from '@/lib/auth';

export type CodePurpose = 'sign-up' | 'reset' | 'phone';

interface CodeFormProps {
  purpose: CodePurpose;
  address: CodeAddress;
  onStartOver: () => void;
}

const VERBS: Record<CodePurpose, string> = {
  'sign-up': 'Create account',
  reset: 'Set password',
  phone: 'Sign in',
};
const UNASKED = { value: undefined };

export function CodeForm({ purpose, address, onStartOver }: CodeFormProps): ReactElement {
  const { withCode } = useSignIn();
  const byPhone = purpose === 'phone';
  const form = useCheckedForm({
    initial: { code: '', displayName: '', password: '' },
    read: ({ code, displayName, password }) =>
      readForm<{ code: string; displayName: string | undefined; password: string | undefined }>({
        code: readSignInCode(code),
        displayName:
          purpose === 'sign-up' || displayName.trim() ? readDisplayName(displayName) : UNASKED,
        password: byPhone ? UNASKED : readNewPassword(password),
      }),
    send: (entered) => withCode({ ...address, ...entered }),
  });

  return (
    <>
      <NoticePanel
        tone="blue"
        icon="mark-email-read"
        text={`We sent a code to ${'email' in address ? address.email : address.phone}.`}
      />
      <TextField
        label="Code"
        icon="pin"
        placeholder="6 digits"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={form.submit}
        {...form.field('code')}
      />
      {purpose !== 'reset' && (
        <TextField
          label="Your name"
          icon="person-outline"
          autoComplete="name"
          optional={byPhone}
          hint={byPhone ? 'Only used if this is your first time here.' : undefined}
          {...form.field('displayName')}
        />
      )}
      {!byPhone && (
        <TextField
          secret
          label="New password"
          icon="lock-outline"
          autoComplete="new-password"
          hint={`At least ${LIMITS.passwordMinLength} characters.`}
          onSubmitEditing={form.submit}
          {...form.field('password')}
        />
      )}
      <ProblemLine problem={form.failure} />
      <PillButton size="main" label={VERBS[purpose]} busy={form.busy} onPress={form.submit} />
      <PillButton look="link" label="No code? Send another" onPress={onStartOver} />
    </>
  );
}
