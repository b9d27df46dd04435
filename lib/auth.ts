import { answerOf, createApi } from './api';
import { useServices } from './services';
import { beginSession } from './session';

export type CodeAddress = { email: string } | { phone: string };

export interface SignIn {
  withPassword: (form: { email: string; password: string }) => Promise<void>;
  requestCode: (address: CodeAddress) => Promise<unknown>;
  withCode: (
    form: CodeAddress & { code: string; displayName?: string; password?: string },
  ) => Promise<void>;
}

export function useSignIn(): SignIn {
  const services = useServices();
  const { auth } = createApi(services);
  const begin = ({ token }: { token: string }): Promise<void> =>
    beginSession(services.device, token);
  return {
    withPassword: (json) => answerOf(auth.login.$post({ json })).then(begin),
    requestCode: (json) => auth.otp.request.$post({ json }),
    withCode: (json) => answerOf(auth.otp.verify.$post({ json })).then(begin),
  };
}
