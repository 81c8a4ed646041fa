import { create } from 'zustand';
import type { Schemas } from '../services/apiTypes';
import type { ScopedStorage } from '../services/scopedStorage';

export interface Session {
  token: string;
  /** The user at sign-in. `useCurrentUser` returns the up-to-date one. */
  user: Schemas['User'];
  storage: ScopedStorage;
}

export type SessionEndReason = 'expired' | 'accountClosed' | 'accountSuspended';

interface SessionState {
  session: Session | null;
  /** Why the server ended the last session, for the Welcome screen. */
  endReason: SessionEndReason | null;
}

/** Only `services/session` writes to this store. */
export const useSessionStore = create<SessionState>(() => ({
  session: null,
  endReason: null,
}));

export function getSessionToken(): string | undefined {
  return useSessionStore.getState().session?.token;
}
