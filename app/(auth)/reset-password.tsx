import type { ReactElement } from 'react';
import { CodeSignIn, Gatehouse } from '@/components/auth';

export default function ResetPasswordRoute(): ReactElement {
  return (
    <Gatehouse
      title="Set a new password"
      subtitle="We mail you a code, then you choose the password."
    >
      <CodeSignIn purpose="reset" />
    </Gatehouse>
  );
}
