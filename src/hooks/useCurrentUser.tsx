import { useQuery } from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  type ReactNode,
} from 'react';
import { api } from '../services/api';
import type { Schemas } from '../services/apiTypes';
import type { ScopedStorage } from '../services/scopedStorage';
import { currentUserKey, setCurrentUser } from '../services/session';
import { writeQueue } from '../services/writeQueue';
import type { Session } from '../store/session';
import { usePendingWrites } from './usePendingWrites';

const SessionContext = createContext<Session | null>(null);
const CurrentUserContext = createContext<Schemas['User'] | null>(null);

interface CurrentUserProviderProps {
  session: Session;
  children: ReactNode;
}

export function CurrentUserProvider({
  session,
  children,
}: CurrentUserProviderProps) {
  const { data: serverUser = session.user } = useQuery({
    queryKey: currentUserKey,
    queryFn: ({ signal }) => api.get('/me', { signal }),
  });
  const pendingUpdates = usePendingWrites('patch', '/me');
  const user = useMemo(
    () =>
      pendingUpdates.reduce(
        (updatedUser, { body }) => ({ ...updatedUser, ...body }),
        serverUser,
      ),
    [pendingUpdates, serverUser],
  );
  useEffect(() => writeQueue.onSuccess('patch', '/me', setCurrentUser), []);
  return (
    <SessionContext value={session}>
      <CurrentUserContext value={user}>{children}</CurrentUserContext>
    </SessionContext>
  );
}

function requireSignedIn<Value>(value: Value | null): Value {
  if (!value) {
    throw new Error('This hook requires a CurrentUserProvider ancestor');
  }
  return value;
}

/** Returns the signed-in user, also offline. Only signed-in screens may call it. */
export function useCurrentUser(): Schemas['User'] {
  return requireSignedIn(useContext(CurrentUserContext));
}

/** Returns the signed-in user's storage, which `wipeLocalData` erases. A feature takes its own `createScope(name)`. */
export function useUserStorage(): ScopedStorage {
  return requireSignedIn(useContext(SessionContext)).storage;
}
