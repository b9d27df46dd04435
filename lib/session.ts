import { jwtDecode } from 'jwt-decode';
import type { Role } from '@/domain';
import { type Session, useSession } from '@/store/session';
import type { Device } from './device/device';

const KEYCHAIN_RETRY = 1_000;

export function sessionOf(token: string): Session {
  const { sub, role } = jwtDecode<{ sub: string; role: Role }>(token);
  return { token, viewer: { id: sub, role } };
}

function readableSession(token: string | null): Session | null {
  try {
    return token ? sessionOf(token) : null;
  } catch {
    return null;
  }
}

/**
 * Takes up the token that the device holds. A locked keychain is asked again until it answers,
 * since a driver with no signal could not sign in anew.
 */
export async function restoreSession(device: Device): Promise<void> {
  const current = (): Session | null => useSession.getState().session ?? null;
  const before = current();
  const stored = await device.tokens.read().then(readableSession, () => {
    if (!before) setTimeout(() => void restoreSession(device), KEYCHAIN_RETRY);
    return before;
  });
  if (current() !== before) return;
  useSession.setState({ session: stored?.token === before?.token ? before : stored });
}

export async function beginSession({ tokens }: Device, token: string): Promise<void> {
  await tokens.write(token);
  useSession.setState({ session: sessionOf(token) });
}

/** Does nothing if that session is already over, as when a late 401 arrives for it. */
export async function endSession({ tokens, alerts }: Device, session: Session): Promise<void> {
  if (useSession.getState().session?.token !== session.token) return;
  useSession.setState({ session: null });
  // The rest of leaving must go on whichever of these fails.
  await tokens.write(null).catch(console.warn);
  await alerts.dismissAll().catch(console.warn);
}
