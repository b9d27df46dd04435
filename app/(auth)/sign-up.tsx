import type { ReactElement } from 'react';
import { CodeSignIn, Gatehouse } from '@/components/auth';

export default function SignUpRoute(): ReactElement {
  return (
    <Gatehouse
      title="Create an account"
      subtitle="We mail you a code to prove the address is yours."
    >
      <CodeSignIn purpose="sign-up" />
    </Gatehouse>
  );
}
