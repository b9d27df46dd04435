import { type ReactElement, useState } from 'react';
import { PillButton, ProblemLine, TextField } from '@/components/core';
import { readEmail, readForm, readRequiredText } from '@/domain';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { type CodeAddress, useSignIn } from '@/lib/auth';
import { CodeForm, type CodePurpose } from './CodeForm';
import { EMAIL_FIELD, PHONE_FIELD } from './fields';

interface CodeSignInProps {
  purpose: CodePurpose;
}

/** Asks where to send a code, then for the code. */
export function CodeSignIn({ purpose }: CodeSignInProps): ReactElement {
  const { requestCode } = useSignIn();
  const [sentTo, setSentTo] = useState<CodeAddress | null>(null);
  const byPhone = purpose === 'phone';
  const form = useCheckedForm<{ email: string; phone: string }, CodeAddress>({
    initial: { email: '', phone: '' },
    read: ({ email, phone }) =>
      byPhone
        ? readForm<{ phone: string }>({ phone: readRequiredText(phone, 'Enter your phone number') })
        : readForm<{ email: string }>({ email: readEmail(email) }),
    send: (address) => requestCode(address).then(() => setSentTo(address)),
  });

  if (sentTo)
    return <CodeForm purpose={purpose} address={sentTo} onStartOver={() => setSentTo(null)} />;
  return (
    <>
      <TextField
        {...(byPhone ? PHONE_FIELD : EMAIL_FIELD)}
        {...form.field(byPhone ? 'phone' : 'email')}
        onSubmitEditing={form.submit}
      />
      <ProblemLine problem={form.failure} />
      <PillButton size="main" label="Send me a code" busy={form.busy} onPress={form.submit} />
    </>
  );
}
