import { create } from 'zustand';
import type { Viewer } from '@/domain';

export interface Session {
  token: string;
  viewer: Viewer;
}

interface SessionState {
  /** Undefined until the device has been asked for a stored token. */
  session: Session | null | undefined;
  /** A link that was opened while signed out, to follow after signing in. */
  heldLink: string | null;
}

export const useSession = create<SessionState>(() => ({ session: undefined, heldLink: null }));
