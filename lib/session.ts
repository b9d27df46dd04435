import { jwtDecode } from 'jwt-decode';
import type { Role } from '@/domain';
import { type Session, useSession } from '@/store/session';
import type { Device } from './device/device';

export function sessionOf(token: string): Session {
  const { sub, role } = jwtDecode<{ sub: string; role: Role }>(token);
  return { token, viewer: { id: sub, role } };
}

/** Takes up the token that the device holds. If the keychain cannot be read, the token stays in it. */
export async function restoreSession({ tokens }: Device): Promise<void> {
  const current = useSession.getState().session ?? null;
  const stored = await tokens
    .read()
    .then((token) => (token ? sessionOf(token) : null))
    .catch(() => current);
  useSession.setState({ session: stored?.token === current?.token ? current : stored });
}

export async function beginSession({ tokens }: Device, token: string): Promise<void> {
  await tokens.write(token);
  useSession.setState({ session: sessionOf(token) });
}

/** Does nothing if that session is already over, as when a late 401 arrives for it. */
export async function endSession({ tokens, alerts }: Device, session: Session): Promise<void> {
  if (useSession.getState().session?.token !== session.token) return;
  useSession.setState({ session: null });
  await tokens.write(null);
  await alerts.dismissAll();
}
