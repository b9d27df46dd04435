import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { PillButton, ProblemLine, Row, TextField } from '@/components/core';
import { readChoice, readEmail, readForm } from '@/domain';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useSignIn } from '@/lib/auth';
import { EMAIL_FIELD } from './fields';

export function PasswordForm(): ReactElement {
  const form = useCheckedForm({
    initial: { email: '', password: '' },
    read: ({ email, password }) =>
      readForm<{ email: string; password: string }>({
        email: readEmail(email),
        password: readChoice(password || null, 'Enter your password'),
      }),
    send: useSignIn().withPassword,
  });

  return (
    <>
      <TextField {...EMAIL_FIELD} {...form.field('email')} />
      <TextField
        secret
        label="Password"
        icon="lock-outline"
        autoComplete="current-password"
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
      <ProblemLine problem={form.failure} />
      <PillButton size="main" label="Sign in" busy={form.busy} onPress={form.submit} />
      <Row wrap spread>
        <PillButton
          look="link"
          label="Forgot password"
          onPress={() => router.navigate('/reset-password')}
        />
        <PillButton
          look="link"
          label="Create an account"
          onPress={() => router.navigate('/sign-up')}
        />
      </Row>
    </>
  );
}
