import { type ReactElement, useState } from 'react';
import { CodeSignIn, Gatehouse, PasswordForm } from '@/components/auth';
import { PillButton } from '@/components/core';
import { useYardQuery } from '@/lib/yard';

export default function SignInRoute(): ReactElement {
  const yard = useYardQuery().data;
  const [byPhone, setByPhone] = useState(false);
  return (
    <Gatehouse subtitle="Every container, from order to gate">
      {byPhone ? <CodeSignIn purpose="phone" /> : <PasswordForm />}
      {yard?.phoneSignIn && (
        <PillButton
          look="plain"
          icon={byPhone ? 'mail-outline' : 'phone-iphone'}
          label={byPhone ? 'Use email instead' : 'Use a phone number instead'}
          onPress={() => setByPhone(!byPhone)}
        />
      )}
    </Gatehouse>
  );
}
